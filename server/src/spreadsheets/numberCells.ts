import {
  countDecimals,
  MAX_AMOUNT,
  MONEY_DECIMALS,
  parseDecimal,
  scaleToInteger,
} from '@podyezd/domain';
import { CellFault } from './problems';

const PLAIN_NUMBER_PATTERN = /^-?\d+([.,]\d+)?$/;
const DECORATION_PATTERN = /руб(лей|ля|ль)?\.?|р\.?|rub|rur|[₽\s'’]|^\+/gi;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^[–—](.+)$|^(.+)-$/;

/** "1,234.56", "1.234,56" and "1,234,567": forms whose group separator is certain. */
const GROUPED_NUMBER_PATTERN =
  /^[-−]?\d{1,3}([.,])\d{3}(?:(?:\1\d{3})*(?!\1)[.,]\d+|(?:\1\d{3})+)$/;

/** "1,234" is either a thousand with a group separator or a number with three decimals. */
const AMBIGUOUS_NUMBER_PATTERN = /^[-−]?[1-9]\d{0,2}([.,])\d{3}$/;

function removeDecoration(text: string): string {
  if (PLAIN_NUMBER_PATTERN.test(text)) return text;
  const bareText = text
    .replace(DECORATION_PATTERN, '')
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2$3');
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(bareText)?.[1];
  return groupSeparator ? bareText.replaceAll(groupSeparator, '') : bareText;
}

/** The decimal separator of a money cell, or undefined when it has no kopecks. */
export function getDecimalSeparator(moneyText: string): string | undefined {
  return /([.,])\d{1,2}\D*$/.exec(moneyText)?.[1];
}

/**
 * Returns a canonical decimal string. A separator before exactly three digits is a decimal
 * separator only if `isDecimalSeparator` accepts it.
 */
export function parseDecimalCell(
  text: string,
  maxDecimals: number,
  isDecimalSeparator: (separator: string) => boolean,
): string | CellFault {
  const bareText = removeDecoration(text);
  const decimal = parseDecimal(bareText);
  if (decimal === null) return new CellFault('not_a_number');

  const separator = AMBIGUOUS_NUMBER_PATTERN.exec(bareText)?.[1];
  if (separator && !isDecimalSeparator(separator)) return new CellFault('ambiguous');

  if (countDecimals(decimal) > maxDecimals) return new CellFault('too_many_decimals');
  return Math.abs(Number(decimal)) > MAX_AMOUNT ? new CellFault('out_of_range') : decimal;
}

/** Returns the value as an integer of 10^-`decimals` units. */
export function parseScaledCell(
  text: string,
  decimals: number,
  isDecimalSeparator: (separator: string) => boolean,
): number | CellFault {
  const decimal = parseDecimalCell(text, decimals, isDecimalSeparator);
  if (decimal instanceof CellFault) return decimal;
  const scaled = scaleToInteger(decimal, decimals);
  return scaled === null || Math.abs(scaled) > MAX_AMOUNT ? new CellFault('out_of_range') : scaled;
}

export function parseMoneyCell(text: string): number | CellFault {
  return parseScaledCell(text, MONEY_DECIMALS, () => false);
}
