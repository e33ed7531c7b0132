import { eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { runTransaction } from '../../db/database';
import { publishAccessChange } from '../../realtime/publish';
import type { Caller } from '../access/caller';
import { invitations } from '../companies/tables';
import { setTeamRole } from '../companies/team';
import { payments } from '../payments/tables';
import { requests } from '../requests/tables';
import { redactPersonalText } from './redactPersonalText';
import { users } from './tables';

/** Foreign keys delete the user's sessions, links and support messages, and anonymize the rest. */
export function deleteAccount({ db, clock }: DatabaseContext, caller: Caller): Promise<void> {
  const { id: userId, companyId } = caller;
  return runTransaction(db, async (tx) => {
    await redactPersonalText(tx, caller);
    if (companyId) await setTeamRole(tx, { companyId, userId, teamRole: null, now: clock.now() });
    await tx.delete(invitations).where(eq(invitations.contact, caller.authId));
    await tx.update(requests).set({ contactPhone: null }).where(eq(requests.createdBy, userId));
    // Supplier codes often contain the payer's name and address.
    await tx
      .update(payments)
      .set({ supplierPayload: null, purpose: null })
      .where(eq(payments.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
    await publishAccessChange(tx, [userId]);
  });
}
