import { getOutstandingAmount, type Home } from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../db/database';
import { requireRow } from '../../db/errors';
import type { ApartmentAccess } from '../access/apartmentAccess';
import { findNewestPeriod } from '../bills/readPeriods';
import { chatThreads } from '../chat/tables';
import { companies } from '../companies/tables';
import { getWindowState } from '../meters/meterAccess';
import { selectReportCounts } from '../meters/meterColumns';
import { meters } from '../meters/tables';
import { listHomeNotices } from '../notices/readNotices';

const getCountsQuery = definePreparedQuery((db) =>
  db
    .select({
      hasBankDetails: sql<boolean>`${companies.bankDetails} is not null`,
      reportCounts: selectReportCounts(
        eq(meters.apartmentId, sql.placeholder('apartmentId')),
        sql.placeholder('month'),
      ),
      unreadMessageCount: sql<number>`coalesce(${chatThreads.lastSequence} - ${chatThreads.residentReadSequence}, 0)`,
    })
    .from(companies)
    .leftJoin(chatThreads, eq(chatThreads.apartmentId, sql.placeholder('apartmentId')))
    .where(eq(companies.id, sql.placeholder('companyId')))
    .prepare('load_home_counts'),
);

export async function getHome(
  { db, clock, cardProvider }: ServerContext,
  apartment: ApartmentAccess,
): Promise<Home> {
  const now = clock.now();
  const { month } = getWindowState(apartment, now).current;
  const [bill, notices, countRows] = await Promise.all([
    findNewestPeriod(db, apartment),
    listHomeNotices(db, apartment.buildingId, now),
    getCountsQuery(db).execute({
      apartmentId: apartment.id,
      companyId: apartment.companyId,
      month,
    }),
  ]);
  const { hasBankDetails, reportCounts, unreadMessageCount } = requireRow(countRows);
  return {
    amountDue: bill ? getOutstandingAmount(bill) : 0,
    bill,
    isCardPaymentAvailable: cardProvider !== null && hasBankDetails,
    readings: { month, ...reportCounts },
    notices,
    unreadMessageCount,
  };
}
