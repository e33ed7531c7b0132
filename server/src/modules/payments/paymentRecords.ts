import {
  isOpenPayment,
  type Apartment,
  type Month,
  type Page,
  type Payment,
  type PaymentProblem,
} from '@podyezd/domain';
import { eq, type SQL } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import { chargePeriods } from '../bills/tables';
import { companies } from '../companies/tables';
import { apartmentColumns } from '../register/apartmentColumns';
import { apartments, buildings } from '../register/tables';
import { selectPaymentProblem } from './paymentProblem';
import { payments, type PaymentRow } from './tables';

/** A payment row with the joined values that its representations need. */
export interface PaymentRecord {
  payment: PaymentRow;
  apartment: Apartment | null;
  period: Month | null;
  payerName: string | null;
  companyName: string;
  timeZone: string;
  problem: PaymentProblem | null;
}

/** Identifies the payer's own requests, whose responses include the card sheet's address. */
export interface PaymentViewer {
  userId: string;
  origin: string;
}

const keyset = defineKeyset('desc', payments.number);
const { addressText, ...ownApartmentColumns } = apartmentColumns;

export function listPaymentRecords(
  { db, clock }: DatabaseContext,
  where: SQL | undefined,
  cursor?: string,
): Promise<Page<PaymentRecord>> {
  const selection = db
    .select({
      payment: payments,
      apartment: ownApartmentColumns,
      addressText,
      period: chargePeriods.period,
      payerName: users.name,
      companyName: companies.name,
      timeZone: companies.timeZone,
      problem: selectPaymentProblem(clock.now()),
      cursor: keyset.cursor,
    })
    .from(payments)
    .innerJoin(companies, eq(companies.id, payments.companyId))
    .leftJoin(apartments, eq(apartments.id, payments.apartmentId))
    .leftJoin(buildings, eq(buildings.id, apartments.buildingId))
    .leftJoin(chargePeriods, eq(chargePeriods.id, payments.periodId))
    .leftJoin(users, eq(users.id, payments.userId));
  return selectPage(selection, {
    keyset,
    cursor,
    where,
    toItem: (row) => ({
      ...row,
      apartment: row.apartment && { ...row.apartment, addressText: row.addressText ?? '' },
    }),
  });
}

export async function loadPaymentRecord(
  context: DatabaseContext,
  paymentId: string,
): Promise<PaymentRecord> {
  return requireRow((await listPaymentRecords(context, eq(payments.id, paymentId))).items);
}

export function toPayment(record: PaymentRecord, viewer?: PaymentViewer): Payment {
  const { payment, apartment, period, payerName } = record;
  const isPayer = viewer !== undefined && viewer.userId === payment.userId;
  const hasSheet =
    isPayer &&
    isOpenPayment(payment) &&
    payment.formUrl !== null &&
    payment.providerAmount === null;
  return {
    id: payment.id,
    number: payment.number,
    kind: payment.kind,
    userId: payment.userId,
    payerName,
    apartment,
    periodId: payment.periodId,
    period,
    supplierPayload: isPayer ? payment.supplierPayload : null,
    payeeName: payment.payee?.name ?? record.companyName,
    payeeAccount: payment.payee?.account ?? null,
    purpose: payment.purpose,
    amount: payment.amount,
    currency: 'RUB',
    status: payment.status,
    failureReason: payment.failureReason,
    providerRef: payment.providerRef,
    bankReference: payment.bankReference,
    cardLast4: payment.cardLast4,
    idempotencyKey: isPayer ? payment.idempotencyKey : null,
    sheetUrl: hasSheet ? `${viewer.origin}/pay/${payment.sheetToken}` : null,
    createdAt: payment.createdAt.toISOString(),
    paidAt: payment.paidAt?.toISOString() ?? null,
    voidedAt: payment.voidedAt?.toISOString() ?? null,
    voidReason: payment.voidReason,
  };
}
