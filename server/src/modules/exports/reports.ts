import {
  addMonths,
  type ExportKind,
  type Language,
  type MeterType,
  type Month,
} from '@podyezd/domain';
import { sql, type SQL } from 'drizzle-orm';
import { chargePeriods } from '../bills/tables';
import type { CompanyRow } from '../companies/tables';
import { meters, readings } from '../meters/tables';
import { paymentIsCredited, payments } from '../payments/tables';
import { apartments, buildings } from '../register/tables';

/** A header in each language, and the expression of its cells: `text` or `float`. */
export type ReportColumn = Record<Language, string> & { value: SQL };

export interface Report {
  columns: ReportColumn[];
  /** The query from its FROM clause on. */
  source: SQL;
}

export interface ReportScope {
  company: CompanyRow;
  month: Month;
  language: Language;
}

/** Amounts have at most 15 significant digits, so their shortest float form prints them exactly. */
function toRoubles(kopecks: SQL): SQL {
  return sql`((${kopecks}) / 100.0)::float`;
}

function translateValue(value: SQL, labels: Record<string, string>): SQL {
  return sql`${JSON.stringify(labels)}::jsonb ->> ${value}`;
}

const APARTMENT_COLUMNS: ReportColumn[] = [
  { ru: 'Лицевой счёт', en: 'Account', value: sql`${apartments.accountNumber}` },
  { ru: 'Адрес', en: 'Address', value: sql`${buildings.addressText}` },
  { ru: 'Квартира', en: 'Apartment', value: sql`${apartments.number}` },
];

const METER_TYPE_LABELS: Record<Language, Record<MeterType, string>> = {
  ru: {
    cold_water: 'Холодная вода',
    hot_water: 'Горячая вода',
    electricity_day: 'Электроэнергия, день',
    electricity_night: 'Электроэнергия, ночь',
    gas: 'Газ',
    heat: 'Отопление',
  },
  en: {
    cold_water: 'Cold water',
    hot_water: 'Hot water',
    electricity_day: 'Electricity, day',
    electricity_night: 'Electricity, night',
    gas: 'Gas',
    heat: 'Heating',
  },
};

/** Consumption is the whole difference between the two readings; it is never spread over months. */
function buildReadingsReport({ company, month, language }: ReportScope): Report {
  const getMonthIndex = (value: SQL): SQL =>
    sql`(left(${value}, 4)::int * 12 + right(${value}, 2)::int)`;
  return {
    columns: [
      ...APARTMENT_COLUMNS,
      {
        ru: 'Тип счётчика',
        en: 'Meter type',
        value: translateValue(sql`${meters.type}`, METER_TYPE_LABELS[language]),
      },
      { ru: 'Заводской номер', en: 'Serial', value: sql`coalesce(later.serial, ${meters.serial})` },
      { ru: 'Предыдущее показание', en: 'Previous reading', value: sql`previous.value::float` },
      { ru: 'Показание', en: 'Reading', value: sql`reported.value::float` },
      { ru: 'Расход', en: 'Consumption', value: sql`reported.consumption::float` },
      {
        ru: 'За месяцев',
        en: 'Months covered',
        value: sql`${getMonthIndex(sql`reported.month`)} - ${getMonthIndex(sql`previous.month`)}`,
      },
      { ru: 'Заменённый счётчик', en: 'Replaced serial', value: sql`reported.replaced_serial` },
    ],
    source: sql`
      from ${apartments}
      join ${buildings} on ${buildings.id} = ${apartments.buildingId}
      join ${meters} on ${meters.apartmentId} = ${apartments.id}
      left join lateral (
        select month, (array_agg(value order by sequence desc))[1] as value, sum(consumption) as consumption,
          min(replaced_device ->> 'serial') as replaced_serial
        from ${readings} where meter_id = ${meters.id} and month = ${month} and status = 'accepted'
        group by month) as reported on true
      left join lateral (
        select value, month from ${readings}
        where meter_id = ${meters.id} and month < ${month} and status = 'accepted'
        order by month desc, sequence desc limit 1) as previous on true
      left join lateral (
        select replaced_device ->> 'serial' as serial from ${readings}
        where meter_id = ${meters.id} and month > ${month} and status = 'accepted' and replaced_device is not null
        order by month, sequence limit 1) as later on true
      where ${apartments.companyId} = ${company.id} and (${meters.retiredAt} is null or reported.month is not null)
      order by ${apartments.accountNumber}, ${meters.type}, ${meters.serial}`,
  };
}

function buildPaymentsReport({ company, month, language }: ReportScope): Report {
  const getMonthStart = (value: Month): SQL =>
    sql`(${`${value}-01`}::timestamp at time zone ${company.timeZone})`;
  const kindLabels = { ru: { card: 'Карта', bank: 'Банк' }, en: { card: 'Card', bank: 'Bank' } }[
    language
  ];
  return {
    columns: [
      { ru: 'Номер', en: 'Number', value: sql`${payments.number}::float` },
      {
        ru: 'Дата',
        en: 'Date',
        value: sql`to_char(paid_at at time zone ${company.timeZone}, 'DD.MM.YYYY HH24:MI')`,
      },
      ...APARTMENT_COLUMNS,
      {
        ru: 'Сумма',
        en: 'Amount',
        value: toRoubles(sql`case when voided_at is null then amount else 0 end`),
      },
      { ru: 'Способ', en: 'Method', value: translateValue(sql`kind`, kindLabels) },
      { ru: 'Номер операции', en: 'Reference', value: sql`coalesce(bank_reference, provider_ref)` },
      {
        ru: 'Зачтён в период',
        en: 'Credited to',
        value: sql`(select period from ${chargePeriods} where id = period_id and voided_at is null)`,
      },
      {
        ru: 'Аннулировано',
        en: 'Voided',
        value: toRoubles(sql`case when voided_at is not null then amount end`),
      },
      { ru: 'Причина', en: 'Void reason', value: sql`void_reason` },
    ],
    source: sql`
      from ${payments}
      left join ${apartments} on ${apartments.id} = ${payments.apartmentId}
      left join ${buildings} on ${buildings.id} = ${apartments.buildingId}
      where ${payments.companyId} = ${company.id} and kind <> 'supplier'
        and paid_at >= ${getMonthStart(month)} and paid_at < ${getMonthStart(addMonths(month, 1))}
      order by paid_at, ${payments.number}`,
  };
}

/** An account without a bill for the month carries its earlier balance unchanged. */
function buildBalancesReport({ company, month }: ReportScope): Report {
  const isBilled = sql`bill.period = ${month}`;
  const carriedDebt = sql`case when ${isBilled} then bill.carried_debt else coalesce(bill.total - bill.paid, opening_balance) end`;
  const getBilledAmount = (column: SQL): SQL =>
    sql`case when ${isBilled} then ${column} else 0 end`;
  return {
    columns: [
      ...APARTMENT_COLUMNS,
      { ru: 'Сальдо на начало', en: 'Carried over', value: toRoubles(carriedDebt) },
      { ru: 'Начислено', en: 'Charged', value: toRoubles(getBilledAmount(sql`bill.charged`)) },
      { ru: 'Пени', en: 'Penalties', value: toRoubles(getBilledAmount(sql`bill.penalties`)) },
      {
        ru: 'Оплачено',
        en: 'Paid',
        value: toRoubles(sql`${getBilledAmount(sql`bill.paid`)} + unallocated.amount`),
      },
      {
        ru: 'Сальдо на конец',
        en: 'Balance',
        value: toRoubles(
          sql`coalesce(bill.total - bill.paid, opening_balance) - unallocated.amount`,
        ),
      },
    ],
    source: sql`
      from ${apartments}
      join ${buildings} on ${buildings.id} = ${apartments.buildingId}
      left join lateral (
        select * from ${chargePeriods} where apartment_id = ${apartments.id} and period <= ${month}
        order by period desc limit 1) as bill on true
      cross join lateral (
        select coalesce(sum(amount), 0) as amount from ${payments}
        where bill.id is null and apartment_id = ${apartments.id} and period_id is null and ${paymentIsCredited}
      ) as unallocated
      where ${apartments.companyId} = ${company.id}
      order by ${apartments.accountNumber}`,
  };
}

export const REPORT_BUILDERS: Record<ExportKind, (scope: ReportScope) => Report> = {
  readings: buildReadingsReport,
  payments: buildPaymentsReport,
  balances: buildBalancesReport,
};
