import {
  ApiError,
  normalizeAccountNumber,
  parseSupplierQr,
  type SupplierCode,
  type SupplierCodeStatus,
} from '@podyezd/domain';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { hashText } from '../../crypto';
import type { Database } from '../../db/database';
import { matchApartmentsOfResident } from '../access/apartmentAccess';
import { chargePeriods } from '../bills/tables';
import { companies } from '../companies/tables';
import { apartments } from '../register/tables';
import { payments } from './tables';

export function requireSupplierCode(payload: string): SupplierCode {
  const result = parseSupplierQr(payload);
  if (!result.ok) throw new ApiError('supplier_code_invalid', { reason: result.reason });
  return result;
}

/** Hashes ASCII letters and digits only, since scanners garble the rest in different ways. */
export function hashSupplierPayload(payload: string): string {
  return hashText(payload.replace(/[^A-Za-z\d]/g, '').toLowerCase());
}

/** Finds the user's apartment whose company is the payee and whose account number the code states. */
export async function findOwnBill(
  db: Database,
  userId: string,
  code: SupplierCode,
): Promise<SupplierCodeStatus['ownBill']> {
  const candidates = await db
    .select({
      apartmentId: apartments.id,
      accountNumber: apartments.accountNumber,
      bankDetails: companies.bankDetails,
      periodId: sql<string | null>`(
        select id from ${chargePeriods} where apartment_id = ${apartments.id} order by period desc limit 1)`,
    })
    .from(apartments)
    .innerJoin(companies, eq(companies.id, apartments.companyId))
    .where(matchApartmentsOfResident(userId));

  const statedAccounts = code.payerAccount
    ? [code.payerAccount]
    : (code.purpose?.split(/[\s,;:]+/) ?? []);
  const match = candidates.find(
    ({ bankDetails, accountNumber }) =>
      bankDetails?.account === code.account &&
      bankDetails.bic === code.bic &&
      statedAccounts.map(normalizeAccountNumber).includes(accountNumber),
  );
  return match ? { apartmentId: match.apartmentId, periodId: match.periodId } : null;
}

export async function getSupplierCodeStatus(
  db: Database,
  userId: string,
  payload: string,
): Promise<SupplierCodeStatus> {
  const ownBill = await findOwnBill(db, userId, requireSupplierCode(payload));
  const [previous] = await db
    .select({ id: payments.id, amount: payments.amount, createdAt: payments.createdAt })
    .from(payments)
    .where(
      and(
        eq(payments.userId, userId),
        eq(payments.supplierCodeHash, hashSupplierPayload(payload)),
        inArray(payments.status, ['processing', 'succeeded']),
        isNull(payments.voidedAt),
      ),
    )
    .orderBy(desc(payments.number))
    .limit(1);
  return {
    ownBill,
    previousPayment: previous ? { ...previous, createdAt: previous.createdAt.toISOString() } : null,
  };
}
