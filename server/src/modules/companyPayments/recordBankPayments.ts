import { ApiError, getLocalDate, type BankPaymentInput } from '@podyezd/domain';
import { sql } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import { bindColumn } from '../../db/columns';
import { runTransaction, type Transaction } from '../../db/database';
import type { TeamCaller } from '../access/caller';
import { lockLedgers } from '../bills/ledgerLocks';
import { loadCompany } from '../companies/companySettings';
import type { CompanyRow } from '../companies/tables';
import { applyPaymentChanges } from '../payments/settlePayment';
import { paymentEvents, payments } from '../payments/tables';
import { getApartmentAccount } from '../register/apartmentAccounts';

export interface BankPayment {
  /** Null when `accountNumber` is not in the register. */
  apartmentId: string | null;
  accountNumber: string | null;
  amount: number;
  reference: string;
  /** An ISO date, with or without a time, in the company's time zone. */
  paidAt: string;
}

interface Entry {
  company: CompanyRow;
  actorId: string | null;
  action: 'entered' | 'imported';
  now: Date;
}

/** Credits the payments, skipping known references. Returns how many were new. */
export async function recordBankPayments(
  tx: Transaction,
  rows: BankPayment[],
  { company, actorId, action, now }: Entry,
): Promise<number> {
  await lockLedgers(
    tx,
    rows.flatMap((row) => row.apartmentId ?? []),
  );
  const inserted = await tx.execute<{ apartmentId: string | null }>(sql`
    with payment as (
      insert into ${payments} (
        kind, status, company_id, created_at,
        apartment_id, payer_account_number, amount, bank_reference, paid_at)
      select 'bank', 'succeeded', ${company.id}::uuid, ${now}::timestamptz,
        apartment_id, account_number, amount, reference, paid_at at time zone ${company.timeZone}
      from unnest(
        ${bindColumn(rows, 'apartmentId')}::uuid[],
        ${bindColumn(rows, 'accountNumber')}::text[],
        ${bindColumn(rows, 'amount')}::bigint[],
        ${bindColumn(rows, 'reference')}::text[],
        ${bindColumn(rows, 'paidAt')}::timestamp[]
      ) as row(apartment_id, account_number, amount, reference, paid_at)
      on conflict do nothing
      returning id, apartment_id
    ), event as (
      insert into ${paymentEvents} (payment_id, actor_id, action, at)
      select id, ${actorId}::uuid, ${action}, ${now}::timestamptz from payment
    )
    select apartment_id as "apartmentId" from payment`);
  await applyPaymentChanges(
    tx,
    inserted.rows.flatMap((row) => row.apartmentId ?? []),
    'newest',
  );
  return inserted.rows.length;
}

export function enterBankPayment(
  { db, clock }: DatabaseContext,
  caller: TeamCaller,
  input: BankPaymentInput,
): Promise<void> {
  const { apartmentId, amount, bankReference, paidOn } = input;
  const now = clock.now();
  return runTransaction(db, async (tx) => {
    const company = await loadCompany(tx, caller.companyId);
    const { accountNumber } = await getApartmentAccount(tx, company.id, apartmentId);
    if (paidOn > getLocalDate(now, company.timeZone)) throw new ApiError('date_in_future');

    const payment = {
      apartmentId,
      accountNumber,
      amount,
      reference: bankReference,
      paidAt: paidOn,
    };
    const newCount = await recordBankPayments(tx, [payment], {
      company,
      actorId: caller.id,
      action: 'entered',
      now,
    });
    if (newCount === 0) throw new ApiError('bank_reference_exists');
  });
}
