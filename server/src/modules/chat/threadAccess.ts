import type { ChatSide } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { requireApartmentAccess, type ApartmentAccess } from '../access/apartmentAccess';
import type { Caller } from '../access/caller';
import { chatThreads } from './tables';

export const READ_SEQUENCE_KEYS = {
  resident: 'residentReadSequence',
  staff: 'staffReadSequence',
} as const;

export async function requireThreadAccess(
  db: Database,
  caller: Caller,
  threadId: string,
  requestedSide?: ChatSide,
): Promise<{ apartment: ApartmentAccess; side: ChatSide }> {
  const { apartmentId } = requireRow(
    await db
      .select({ apartmentId: chatThreads.apartmentId })
      .from(chatThreads)
      .where(eq(chatThreads.id, threadId)),
  );
  const apartment = await requireApartmentAccess(db, caller, apartmentId, requestedSide);
  return { apartment, side: requestedSide ?? (apartment.isResident ? 'resident' : 'staff') };
}
