import type { DatabaseContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { requireRow } from '../../db/errors';
import { findOrCreateUser } from '../accounts/profile';
import { normalizeContact } from '../auth/contact';
import { assertKnownTimeZone } from './companySettings';
import { companies, type CompanyRow } from './tables';
import { joinTeam } from './team';

export async function appointAdministrator(
  tx: Transaction,
  companyId: string,
  contact: string,
  now: Date,
): Promise<void> {
  const user = await findOrCreateUser(tx, { authId: normalizeContact(contact), createdAt: now });
  await joinTeam(tx, { companyId, userId: user.id, teamRole: 'admin' });
}

export function createCompany(
  { db, clock }: DatabaseContext,
  values: Pick<CompanyRow, 'name' | 'supportEmail' | 'timeZone'>,
  adminContact: string,
): Promise<CompanyRow> {
  assertKnownTimeZone(values.timeZone);
  return runTransaction(db, async (tx) => {
    const company = requireRow(await tx.insert(companies).values(values).returning());
    await appointAdministrator(tx, company.id, adminContact, clock.now());
    return company;
  });
}
