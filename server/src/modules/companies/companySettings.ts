import { ApiError, type Company, type CompanySettings } from '@podyezd/domain';
import { eq } from 'drizzle-orm';
import { IANAZone } from 'luxon';
import type { DatabaseContext } from '../../context';
import type { Database } from '../../db/database';
import { requireRow } from '../../db/errors';
import { companies, type CompanyRow } from './tables';

export function toCompany(row: CompanyRow, now: Date): Company {
  return { ...row, utcOffsetMinutes: IANAZone.create(row.timeZone).offset(now.getTime()) };
}

export async function loadCompany(db: Database, companyId: string): Promise<CompanyRow> {
  return requireRow(await db.select().from(companies).where(eq(companies.id, companyId)));
}

export function assertKnownTimeZone(timeZone: string): void {
  if (!IANAZone.isValidZone(timeZone)) throw new ApiError('time_zone_unknown', { timeZone });
}

export async function updateCompanySettings(
  { db, clock }: DatabaseContext,
  companyId: string,
  settings: CompanySettings,
): Promise<Company> {
  assertKnownTimeZone(settings.timeZone);
  const rows = await db
    .update(companies)
    .set(settings)
    .where(eq(companies.id, companyId))
    .returning();
  return toCompany(requireRow(rows), clock.now());
}
