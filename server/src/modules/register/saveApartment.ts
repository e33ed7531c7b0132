import type { ApartmentAccount, ApartmentInput } from '@podyezd/domain';
import { and, eq } from 'drizzle-orm';
import { runTransaction, type Database, type PoolDatabase } from '../../db/database';
import { rejectDuplicate, requireRow } from '../../db/errors';
import { publishEvent } from '../../realtime/publish';
import { recalculateLedgers } from '../bills/ledger';
import { getApartmentAccount } from './apartmentAccounts';
import { buildApartmentSearchText } from './apartmentSearchText';
import { requireBuilding } from './buildings';
import { apartments } from './tables';

async function buildApartmentValues(
  db: Database,
  companyId: string,
  input: ApartmentInput,
): Promise<typeof apartments.$inferInsert> {
  const { addressText } = await requireBuilding(db, companyId, input.buildingId);
  return { ...input, companyId, searchText: buildApartmentSearchText({ ...input, addressText }) };
}

export async function createApartment(
  db: Database,
  companyId: string,
  input: ApartmentInput,
): Promise<ApartmentAccount> {
  const values = await buildApartmentValues(db, companyId, input);
  const rows = await rejectDuplicate(
    'account_number_exists',
    db.insert(apartments).values(values).returning({ id: apartments.id }),
  );
  return getApartmentAccount(db, companyId, requireRow(rows).id);
}

export function updateApartment(
  db: PoolDatabase,
  companyId: string,
  apartmentId: string,
  input: ApartmentInput,
): Promise<ApartmentAccount> {
  return runTransaction(db, async (tx) => {
    // The update takes the apartment's ledger lock.
    const update = tx
      .update(apartments)
      .set(await buildApartmentValues(tx, companyId, input))
      .where(and(eq(apartments.id, apartmentId), eq(apartments.companyId, companyId)))
      .returning({ id: apartments.id });
    requireRow(await rejectDuplicate('account_number_exists', update));
    await recalculateLedgers(tx, [apartmentId]);
    // The building may have changed, and with it the residents' notice channel.
    await publishEvent(tx, [`apartment:${apartmentId}`], { type: 'access.changed' });
    return getApartmentAccount(tx, companyId, apartmentId);
  });
}
