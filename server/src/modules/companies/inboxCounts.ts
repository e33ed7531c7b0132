import { MAX_INBOX_COUNT, type InboxCounts } from '@podyezd/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { DatabaseContext } from '../../context';
import { requireRow } from '../../db/errors';
import { chatThreads, threadHasMessages } from '../chat/tables';
import { apartmentLinks, linkIsPending } from '../linking/tables';
import { readingIsFromResident, readings } from '../meters/tables';
import { matchPaymentsWithProblem } from '../payments/paymentProblem';
import { payments } from '../payments/tables';
import { requests } from '../requests/tables';

export async function getInboxCounts(
  { db, clock }: DatabaseContext,
  companyId: string,
): Promise<InboxCounts> {
  const countRows = (table: PgTable & { companyId: PgColumn }, condition: SQL): SQL => sql`(
    select count(*)::int from (
      select from ${table} where ${table.companyId} = ${companyId} and ${condition}
      limit ${MAX_INBOX_COUNT}) as matches)`;

  const { rows } = await db.execute<InboxCounts>(sql`select
    ${countRows(apartmentLinks, linkIsPending)} as "linkCount",
    ${countRows(requests, eq(requests.status, 'new'))} as "requestCount",
    ${countRows(readings, sql`${readingIsFromResident} and ${readings.needsReview}`)} as "readingCount",
    ${countRows(payments, matchPaymentsWithProblem(clock.now()))} as "paymentCount",
    ${countRows(chatThreads, sql`${threadHasMessages} and ${chatThreads.isUnreadByStaff}`)} as "unreadThreadCount"`);
  return requireRow(rows);
}
