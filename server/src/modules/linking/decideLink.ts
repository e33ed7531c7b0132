import { ApiError, type Apartment, type LinkDecision } from '@podyezd/domain';
import { and, eq, ne } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { publishAccessChange, publishEvent } from '../../realtime/publish';
import type { TeamCaller } from '../access/caller';
import { publishAlert } from '../alerts/publishAlert';
import { chatThreads } from '../chat/tables';
import { apartments } from '../register/tables';
import { getLink } from './listLinks';
import { apartmentLinks, linkIsApproved } from './tables';

async function announceDecision(
  tx: Transaction,
  userIds: string[],
  apartment: Apartment,
  change: LinkDecision['status'],
): Promise<void> {
  const alert = {
    kind: 'link',
    change,
    addressText: apartment.addressText,
    apartmentNumber: apartment.number,
  } as const;
  await publishAlert(
    tx,
    { scope: 'user', ids: userIds },
    { type: 'links.updated', alert, actorId: null },
  );
  await publishAccessChange(tx, userIds);
}

async function changeOccupants(
  tx: Transaction,
  apartment: Apartment,
  approvedLinkId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(apartments)
    .set({ occupancyStartedAt: now })
    .where(eq(apartments.id, apartment.id));
  await tx
    .update(chatThreads)
    .set({ residentReadSequence: chatThreads.lastSequence })
    .where(eq(chatThreads.apartmentId, apartment.id));
  const revokedLinks = await tx
    .update(apartmentLinks)
    .set({ status: 'revoked' })
    .where(
      and(
        eq(apartmentLinks.apartmentId, apartment.id),
        linkIsApproved,
        ne(apartmentLinks.id, approvedLinkId),
      ),
    )
    .returning();
  await announceDecision(
    tx,
    revokedLinks.map((link) => link.userId),
    apartment,
    'revoked',
  );
}

export function decideLink(
  { db, clock }: DatabaseContext,
  caller: TeamCaller,
  linkId: string,
  decision: LinkDecision,
): Promise<void> {
  const { status, isOccupantChange } = decision;
  return runTransaction(db, async (tx) => {
    const matchesLink = and(
      eq(apartmentLinks.id, linkId),
      eq(apartmentLinks.companyId, caller.companyId),
    );
    const link = requireRow(
      await tx.select().from(apartmentLinks).where(matchesLink).for('update'),
    );
    const expectedStatus = status === 'revoked' ? 'approved' : 'pending';
    if (link.status !== expectedStatus) throw new ApiError('link_already_decided');

    await tx.update(apartmentLinks).set({ status }).where(matchesLink);
    const { apartment } = await getLink(tx, linkId);
    if (status === 'approved' && isOccupantChange)
      await changeOccupants(tx, apartment, linkId, clock.now());
    await publishEvent(tx, [`staff:${caller.companyId}`], { type: 'links.updated' });
    await announceDecision(tx, [link.userId], apartment, status);
  });
}
