import { and, eq } from 'drizzle-orm';
import { runTransaction, type PoolDatabase } from '../../db/database';
import { requireRow } from '../../db/errors';
import { publishAccessChange, publishEvent } from '../../realtime/publish';
import { apartmentLinks } from './tables';

export function deleteLink(db: PoolDatabase, userId: string, linkId: string): Promise<void> {
  return runTransaction(db, async (tx) => {
    const link = requireRow(
      await tx
        .delete(apartmentLinks)
        .where(and(eq(apartmentLinks.id, linkId), eq(apartmentLinks.userId, userId)))
        .returning(),
    );
    await publishEvent(tx, [`staff:${link.companyId}`], { type: 'links.updated' });
    await publishAccessChange(tx, [userId]);
  });
}
