import type {
  CompanyPayment,
  CompanyPaymentQuery,
  Page,
  PageQuery,
  PaymentEvent,
} from '@podyezd/domain';
import { and, eq, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import type { DatabaseContext } from '../../context';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { defineKeyset, selectPage } from '../../db/pagination';
import { users } from '../accounts/tables';
import { matchPaymentsWithProblem } from '../payments/paymentProblem';
import { listPaymentRecords, toPayment } from '../payments/paymentRecords';
import { paymentEvents, payments } from '../payments/tables';

/** A resident's supplier payments are private, except those that staff have to resolve. */
export function matchCompanyPayments(companyId: string, now: Date): SQL | undefined {
  return and(
    eq(payments.companyId, companyId),
    or(
      ne(payments.kind, 'supplier'),
      isNotNull(payments.providerAmount),
      matchPaymentsWithProblem(now),
    ),
  );
}

async function selectCompanyPayments(
  context: DatabaseContext,
  companyId: string,
  condition?: SQL,
  cursor?: string,
): Promise<Page<CompanyPayment>> {
  const where = and(matchCompanyPayments(companyId, context.clock.now()), condition);
  const page = await listPaymentRecords(context, where, cursor);
  const items = page.items.map((record) => ({
    ...toPayment(record),
    problem: record.problem,
    providerAmount: record.payment.providerAmount,
    statedAccountNumber: record.payment.payerAccountNumber,
  }));
  return { ...page, items };
}

export function listCompanyPayments(
  context: DatabaseContext,
  companyId: string,
  { filter, cursor }: CompanyPaymentQuery,
): Promise<Page<CompanyPayment>> {
  const conditionByFilter = {
    all: undefined,
    problems: matchPaymentsWithProblem(context.clock.now()),
    card: eq(payments.kind, 'card'),
    bank: eq(payments.kind, 'bank'),
  };
  return selectCompanyPayments(context, companyId, conditionByFilter[filter], cursor);
}

export async function getCompanyPayment(
  context: DatabaseContext,
  companyId: string,
  paymentId: string,
): Promise<CompanyPayment> {
  return requireRow(
    (await selectCompanyPayments(context, companyId, eq(payments.id, paymentId))).items,
  );
}

const eventKeyset = defineKeyset('asc', paymentEvents.id);

export function listPaymentEvents(
  db: Database,
  paymentId: string,
  { cursor }: PageQuery,
): Promise<Page<PaymentEvent>> {
  const { id, action, detail, at } = paymentEvents;
  const selection = db
    .select({ id, action, detail, at, actorName: users.name, cursor: eventKeyset.cursor })
    .from(paymentEvents)
    .leftJoin(users, eq(users.id, paymentEvents.actorId));
  return selectPage(selection, {
    keyset: eventKeyset,
    cursor,
    where: eq(paymentEvents.paymentId, paymentId),
    toItem: (row) => ({ ...row, at: row.at.toISOString() }),
  });
}
