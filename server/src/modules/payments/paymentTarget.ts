import { ApiError, formatMonth, getOutstandingAmount, type PaymentInput } from '@podyezd/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import type { Caller } from '../access/caller';
import { findNewestPeriod, requirePeriodAccess } from '../bills/readPeriods';
import { loadCompany } from '../companies/companySettings';
import { apartmentLinks, linkIsApproved } from '../linking/tables';
import { getApartmentAccount } from '../register/apartmentAccounts';
import { findOwnBill, hashSupplierPayload, requireSupplierCode } from './supplierCodes';
import { payments } from './tables';

/** What a card payment pays: an apartment's bill or a supplier's code. */
export interface PaymentTarget {
  values: Omit<typeof payments.$inferInsert, 'amount' | 'status' | 'createdAt'>;
  /** Matches the other payments of the same target. */
  siblingCondition: SQL | undefined;
  /** Resolves to null for a supplier code without a sum. */
  getOutstanding(db: Database): Promise<number | null>;
}

async function resolveBillTarget(
  db: Database,
  caller: Caller,
  periodId: string,
): Promise<PaymentTarget> {
  const { period, apartment } = await requirePeriodAccess(db, caller, periodId, 'resident');
  const { id: apartmentId, companyId } = apartment;
  const { bankDetails } = await loadCompany(db, companyId);
  if (!bankDetails) throw new ApiError('card_payment_not_configured');

  const { accountNumber } = await getApartmentAccount(db, companyId, apartmentId);
  const month = formatMonth(period.period, caller.language);
  const purpose = {
    ru: `Оплата ЖКУ за ${month}, л/с ${accountNumber}`,
    en: `Housing and utilities for ${month}, account ${accountNumber}`,
  }[caller.language];
  return {
    values: {
      kind: 'card',
      companyId,
      apartmentId,
      periodId,
      payee: bankDetails,
      purpose,
      payerAccountNumber: accountNumber,
    },
    siblingCondition: eq(payments.apartmentId, apartmentId),
    getOutstanding: async (database) =>
      getOutstandingAmount((await findNewestPeriod(database, apartment)) ?? period),
  };
}

async function resolveSupplierTarget(
  db: Database,
  caller: Caller,
  supplierPayload: string,
  payeeName?: string,
): Promise<PaymentTarget> {
  const code = requireSupplierCode(supplierPayload);
  const { account, bankName, bic, correspondentAccount, taxId } = code;
  const name = code.name ?? payeeName;
  if (!name) throw new ApiError('payee_name_required');

  // Paying it as a supplier would take the money without crediting the bill.
  const ownBill = await findOwnBill(db, caller.id, code);
  if (ownBill) throw new ApiError('supplier_code_is_own_bill', ownBill);

  const [link] = await db
    .select()
    .from(apartmentLinks)
    .where(and(eq(apartmentLinks.userId, caller.id), linkIsApproved))
    .orderBy(apartmentLinks.createdAt)
    .limit(1);
  if (!link) throw new ApiError('apartment_link_required');

  const supplierCodeHash = hashSupplierPayload(supplierPayload);
  return {
    values: {
      kind: 'supplier',
      companyId: link.companyId,
      payee: { name, account, bankName, bic, correspondentAccount, taxId },
      purpose: code.purpose,
      payerAccountNumber: code.payerAccount,
      supplierPayload,
      supplierCodeHash,
    },
    siblingCondition: and(
      eq(payments.userId, caller.id),
      eq(payments.supplierCodeHash, supplierCodeHash),
    ),
    getOutstanding: async () => code.amount,
  };
}

export function resolvePaymentTarget(
  db: Database,
  caller: Caller,
  input: PaymentInput,
): Promise<PaymentTarget> {
  return input.periodId
    ? resolveBillTarget(db, caller, input.periodId)
    : resolveSupplierTarget(db, caller, input.supplierPayload ?? '', input.payeeName);
}
