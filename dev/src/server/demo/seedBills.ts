import {
  addMonths,
  calculateCost,
  sumAmounts,
  type ChargeLineInput,
  type Month,
} from '@podyezd/domain';
import type { StorageContext } from '@podyezd/server/context';
import { runTransaction, type Transaction } from '@podyezd/server/db/database';
import { publishBills } from '@podyezd/server/modules/bills/publishBills';
import { recordBankPayments } from '@podyezd/server/modules/companyPayments/recordBankPayments';
import { applyPaymentChanges } from '@podyezd/server/modules/payments/settlePayment';
import { payments } from '@podyezd/server/modules/payments/tables';
import { getPlannedTariff, getPlannedVolume, HISTORY_LENGTH, type MeterPlan } from './meterPlans';
import type { DemoCompany, DemoHousehold } from './seedCompany';
import { backdateTo, getPastMonth } from './seedContext';

export interface HouseholdPlan {
  household: DemoHousehold;
  area: string;
  meters: MeterPlan[];
  paymentMethod: 'card' | 'bank';
  isNewestBillPaid: boolean;
}

const MAINTENANCE_TARIFF = 3846000;

// With these three amounts, the main household's newest bill totals 3,450.00.
const UNDERPAYMENT = 21829;
const PENALTY = 142;
const RECALCULATION_LINE = {
  service: 'Recalculation: cold water',
  tariff: null,
  volume: null,
  unit: null,
  amount: 4760,
};

function buildLines(
  { area, meters }: HouseholdPlan,
  month: Month,
  monthsAgo: number,
): ChargeLineInput[] {
  const meteredServices = meters.map((plan) => ({
    ...plan,
    volume: getPlannedVolume(plan, month, monthsAgo),
  }));
  const maintenance = {
    service: 'Building maintenance',
    unit: 'm²',
    tariff: MAINTENANCE_TARIFF,
    volume: area,
  };
  return [maintenance, ...meteredServices].map(
    ({ service, unit, volume, tariff: newestTariff }) => {
      const tariff = getPlannedTariff(newestTariff, monthsAgo);
      return { service, tariff, volume, unit, amount: calculateCost(tariff, volume) };
    },
  );
}

async function payBill(
  tx: Transaction,
  { company, staff }: DemoCompany,
  plan: HouseholdPlan,
  amount: number,
  paidAt: Date,
): Promise<void> {
  const { apartmentId, accountNumber, resident } = plan.household;
  const reference = `${paidAt.getTime() / 100_000}${accountNumber.slice(-3)}`;
  if (plan.paymentMethod === 'bank') {
    const payment = { apartmentId, accountNumber, amount, reference, paidAt: paidAt.toISOString() };
    await recordBankPayments(tx, [payment], {
      company,
      actorId: staff.id,
      action: 'imported',
      now: paidAt,
    });
    return;
  }
  await tx.insert(payments).values({
    kind: 'card',
    status: 'succeeded',
    companyId: company.id,
    apartmentId,
    userId: resident.id,
    amount,
    payee: company.bankDetails,
    providerRef: reference,
    cardLast4: '4242',
    createdAt: paidAt,
    paidAt,
  });
  await applyPaymentChanges(tx, [apartmentId]);
}

export function seedBills(
  context: StorageContext,
  demo: DemoCompany,
  plans: HouseholdPlan[],
): Promise<void> {
  return runTransaction(context.db, async (tx) => {
    for (let monthsAgo = HISTORY_LENGTH; monthsAgo >= 1; monthsAgo--) {
      const month = getPastMonth(context, monthsAgo);
      const getTimeInNextMonth = (day: number): Date =>
        backdateTo(context, addMonths(month, 1), day).clock.now();

      for (const plan of plans) {
        const isMain = plan.household === demo.households.main;
        const hasExtras = isMain && monthsAgo === 1;
        const lines = [
          ...buildLines(plan, month, monthsAgo),
          ...(hasExtras ? [RECALCULATION_LINE] : []),
        ];
        const draft = {
          apartmentId: plan.household.apartmentId,
          lines,
          penalties: hasExtras ? PENALTY : 0,
        };
        await publishBills(tx, [draft], { month, importId: null, now: getTimeInNextMonth(3) });

        const amount = sumAmounts(lines) - (isMain && monthsAgo === 2 ? UNDERPAYMENT : 0);
        if (monthsAgo > 1 || plan.isNewestBillPaid)
          await payBill(tx, demo, plan, amount, getTimeInNextMonth(9));
      }
    }
  });
}
