import { normalizeSearchText, type ImportField } from '@podyezd/domain';
import { createProblem, FileError } from './problems';

/** Matched against the header text after `normalizeHeader`. */
const HEADER_PATTERNS: Record<ImportField, RegExp> = {
  account:
    /^(номер|n|no)?(лс|лсчет|лицсчет|лицевойсчет|лицевогосчета|счет)$|^(personal)?account(number|no|id)?$/,
  service: /^(вид|наименование|название)?услуг[аи]?$|^service(name)?$/,
  tariff: /^(тариф|цена|ставка|tariff|rate|price)$/,
  volume: /^(объем(потребления|услуги?)?|колво|количество|расход|volume|quantity|qty)$/,
  unit: /^(ед|едизм(ерения)?|единиц[аы](измерения)?|units?)$/,
  amount: /^(сумма(начислени[яй]|платежа|оплаты)?|начислен(о|ие)|amount|sum|charged?)$/,
  recalculation: /^(сумма)?(перерасчет[аы]?|корректировк[аи])$|^(recalculation|adjustment)s?$/,
  penalties: /^(сумма|начислено)?пен[ия]$|^penalt(y|ies)$/,
  period: /^((расчетный)?(период|месяц)|period|month)$/,
  address: /^(адрес(дома)?|(building)?address|building)$/,
  apartment: /^(номер)?(кв|квартир[аы]|помещени[ея])$|^(apartment|apt|flat)(number|no)?$/,
  opening_balance: /^((входящее|начальное)?сальдо|долг|задолженность|(opening)?balance|debt)$/,
  meter_type: /^((тип|вид)(счетчика|пу|прибора|ресурса|услуги)?|услуга|ресурс|(meter)?type)$/,
  serial: /^((заводской|серийный|зав)(номер)?|(номер)?(счетчика|пу)|serial(number|no)?)$/,
  verified_until: /^(повер(ка|ен)до|(дата)?следующ(ая|ей)поверк[аи]|срокповерки|verifieduntil)$/,
  reading: /^(последн[еи]е|текущ[еи]е)?показани[ея]$|^(last)?reading$/,
  reading_date: /^(дата(показани[яй])?|(reading)?date)$/,
  date: /^(дата(платежа|оплаты|операции)?|(payment)?date|paid(at|on))$/,
  reference:
    /^(номер|код|id)?(операции|платежа|документа)$|^(reference|ref|operation|transaction(id)?)$/,
};

export interface ColumnSet {
  required: ImportField[];
  optional: ImportField[];
}

export interface Header {
  cells: string[];
  indexByField: Map<ImportField, number>;
}

/** "Сумма, руб." becomes "сумма", and "№ л/с" becomes "лс". */
function normalizeHeader(cell: string): string {
  return normalizeSearchText(cell)
    .replace(/ (в |in )?(руб\S*|р|rub\S*)( .*)?$/, '')
    .replaceAll(' ', '');
}

function matchFields(
  cells: string[],
  { required, optional }: ColumnSet,
): (ImportField | undefined)[] {
  const fields = [...required, ...optional];
  return cells
    .map(normalizeHeader)
    .map((text) => fields.find((field) => HEADER_PATTERNS[field].test(text)));
}

/** The number of recognized columns, or 0 when there are too few for `cells` to be a header. */
export function scoreHeader(cells: string[], columns: ColumnSet): number {
  const fieldCount = new Set(matchFields(cells, columns).filter(Boolean)).size;
  return fieldCount >= 2 ? fieldCount : 0;
}

export function parseHeader(cells: string[], rowNumber: number, columns: ColumnSet): Header {
  const indexByField = new Map<ImportField, number>();
  for (const [index, field] of matchFields(cells, columns).entries()) {
    if (!field) continue;
    if (indexByField.has(field))
      throw new FileError(
        createProblem(rowNumber, 'column_repeated', { field, value: cells[index] }),
      );
    indexByField.set(field, index);
  }

  const missingFields = columns.required.filter((field) => !indexByField.has(field));
  if (missingFields.length > 0) {
    throw new FileError(
      ...missingFields.map((field) => createProblem(rowNumber, 'column_missing', { field })),
    );
  }
  return { cells: cells.slice(0, cells.findLastIndex(Boolean) + 1), indexByField };
}
