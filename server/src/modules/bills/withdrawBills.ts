import { equalsAny } from '../../db/columns';
import type { Transaction } from '../../db/database';
import type { Channel } from '../../realtime/channels';
import { publishEvent } from '../../realtime/publish';
import { recalculateLedgers } from './ledger';
import { lockLedgers } from './ledgerLocks';
import { chargePeriods } from './tables';

/** The periods' payments stay, and move to each apartment's newest remaining period. */
export async function withdrawBills(
  tx: Transaction,
  periods: { id: string; apartmentId: string }[],
): Promise<void> {
  const apartmentIds = periods.map((period) => period.apartmentId);
  await lockLedgers(tx, apartmentIds);
  await tx.delete(chargePeriods).where(
    equalsAny(
      chargePeriods.id,
      periods.map((period) => period.id),
    ),
  );
  await recalculateLedgers(tx, apartmentIds);
  await publishEvent(
    tx,
    apartmentIds.map((id): Channel => `apartment:${id}`),
    { type: 'bills.updated' },
  );
}
