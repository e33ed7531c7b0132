import { getLastClosedMonth, getReadingWindowState, type ImportProblem } from '@podyezd/domain';
import { eq, sql } from 'drizzle-orm';
import { bindColumn, equalsAny } from '../../../db/columns';
import { createProblem } from '../../../spreadsheets/problems';
import { getWindowState } from '../../meters/meterAccess';
import { selectNewestReadingId } from '../../meters/meterColumns';
import { meters, readings } from '../../meters/tables';
import { findApartmentIds, lookUpAccounts } from '../accountLookup';
import {
  createEmptyTotals,
  StalePreviewError,
  type Importer,
  type ImportReview,
  type ImportRun,
  type RowGroup,
} from '../importer';
import { checkRepeatedRows } from '../repeatedRows';
import { createMetersParser, type MeterFileRow } from './metersParser';

interface StoredMeter {
  serial: string;
  lastValue: string | null;
}

/** Also matches serials of replaced devices, so that an old file does not add a meter again. */
async function loadMeterFinder(
  run: ImportRun,
  apartmentIds: Map<string, string>,
): Promise<(data: MeterFileRow) => StoredMeter | undefined> {
  const replacedSerials = sql<string[]>`array(
    select replaced_device ->> 'serial' from ${readings} as replacement
    where meter_id = ${meters.id} and status = 'accepted' and replaced_device is not null)`;
  const rows = await run.tx
    .select({
      apartmentId: meters.apartmentId,
      type: meters.type,
      serial: meters.serial,
      replacedSerials,
      lastValue: readings.value,
    })
    .from(meters)
    .leftJoin(
      readings,
      eq(readings.id, selectNewestReadingId(sql`status in ('accepted', 'pending')`)),
    )
    .where(equalsAny(meters.apartmentId, [...apartmentIds.values()]));
  const meterByKey = new Map(
    rows.flatMap((row) =>
      [...row.replacedSerials, row.serial].map((serial) => [
        `${row.apartmentId} ${row.type} ${serial}`,
        row,
      ]),
    ),
  );
  return ({ account, type, serial }) =>
    meterByKey.get(`${apartmentIds.get(account)} ${type} ${serial}`);
}

function createReview(run: ImportRun): ImportReview<MeterFileRow> {
  const totals = createEmptyTotals();
  const accounts = new Set<string>();
  return {
    async reviewGroups(groups) {
      const lookup = await lookUpAccounts(
        run,
        groups.map(([{ data }]) => data.account),
      );
      const findStoredMeter = await loadMeterFinder(run, lookup.apartmentIds);
      const problems: ImportProblem[] = [];
      for (const group of groups) {
        const [{ row, data }] = group;
        const { account, serial, reading } = data;
        const storedMeter = findStoredMeter(data);
        accounts.add(account);
        totals[storedMeter ? 'existingRecordCount' : 'newRecordCount']++;
        problems.push(...checkRepeatedRows(group, 'serial', serial));
        if (!lookup.apartmentIds.has(account))
          problems.push(lookup.createUnknownAccountProblem(row, account));
        if (reading && storedMeter?.lastValue && storedMeter.lastValue !== reading) {
          problems.push(
            createProblem(row, 'kept_unchanged', {
              field: 'reading',
              account,
              value: reading,
              hint: storedMeter.lastValue,
            }),
          );
        }
      }
      return problems;
    },
    getTotals: async () => ({ ...totals, accountCount: accounts.size }),
  };
}

async function publishGroups(run: ImportRun, groups: RowGroup<MeterFileRow>[]): Promise<number> {
  const { tx, company, now } = run;
  const apartmentIds = await findApartmentIds(
    run,
    groups.map(([{ data }]) => data.account),
  );
  const findStoredMeter = await loadMeterFinder(run, apartmentIds);
  const defaultMonth = getLastClosedMonth(getWindowState(company, now));

  const rows = groups.flatMap(([{ data }]) => {
    const apartmentId = apartmentIds.get(data.account);
    if (!apartmentId) throw new StalePreviewError();
    const storedMeter = findStoredMeter(data);
    if (storedMeter && storedMeter.serial !== data.serial) return [];
    const month = data.readingDate
      ? getReadingWindowState(company, data.readingDate).current.month
      : defaultMonth;
    return { ...data, apartmentId, month, reading: storedMeter?.lastValue ? null : data.reading };
  });
  const listedMeters = sql`unnest(
    ${bindColumn(rows, 'apartmentId')}::uuid[],
    ${bindColumn(rows, 'type')}::text[],
    ${bindColumn(rows, 'serial')}::text[],
    ${bindColumn(rows, 'verifiedUntil')}::date[],
    ${bindColumn(rows, 'reading')}::numeric[],
    ${bindColumn(rows, 'readingDate')}::date[],
    ${bindColumn(rows, 'month')}::text[]
  ) as listed(apartment_id, type, serial, verified_until, reading, reading_date, month)`;

  const { rowCount } = await tx.execute(sql`
    insert into ${meters} as stored (apartment_id, type, serial, verified_until)
    select apartment_id, type, serial, verified_until from ${listedMeters}
    on conflict (apartment_id, type, serial) do update set verified_until = excluded.verified_until
      where excluded.verified_until <> coalesce(stored.verified_until, '-infinity')`);
  await tx.execute(sql`
    insert into ${readings} (meter_id, company_id, month, value, status, source, submitted_at)
    select
      (select id from ${meters}
       where (apartment_id, type, serial) = (listed.apartment_id, listed.type, listed.serial)),
      ${company.id}::uuid, month, reading, 'accepted', 'register',
      coalesce((reading_date + time '12:00') at time zone ${company.timeZone}, ${now})
    from ${listedMeters} where reading is not null`);
  return rowCount ?? 0;
}

export const metersImporter: Importer<MeterFileRow> = {
  template: {
    ru: [
      [
        'Лицевой счёт',
        'Тип счётчика',
        'Заводской номер',
        'Поверка до',
        'Показание',
        'Дата показания',
      ],
      ['0070140057', 'Холодная вода', '20481937', '28.12.2030', '120,5', '20.10.2026'],
    ],
    en: [
      ['Account', 'Meter type', 'Serial', 'Verified until', 'Reading', 'Reading date'],
      ['0070140057', 'Cold water', '20481937', '2030-12-28', '120.5', '2026-10-20'],
    ],
  },
  createParser: createMetersParser,
  getGroupKey: ({ account, type, serial }) => `${account} ${type} ${serial}`,
  createReview,
  publishGroups,
};
