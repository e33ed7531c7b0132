import Big from 'big.js';
import { MONEY_DECIMALS } from './money';

/** Captures the sign, and the integer and fraction digits without their padding zeros. */
const DECIMAL_INPUT_PATTERN = /^([-−])?(?=[.,]?\d)0*([1-9]\d*)?(?:[.,](\d*[1-9])?0*)?$/;

/**
 * Converts typed input ("1 234,50", "007.5", "−3") to a canonical decimal string ("1234.5").
 * Returns null when `text` is not a number.
 */
export function parseDecimal(text: string): string | null {
  const match = DECIMAL_INPUT_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return null;
  const [, sign, integerPart = '0', fractionPart] = match;
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
  return sign && magnitude !== '0' ? `-${magnitude}` : magnitude;
}

export function countDecimals(decimal: string): number {
  const pointIndex = decimal.indexOf('.');
  return pointIndex === -1 ? 0 : decimal.length - pointIndex - 1;
}

/** Returns a canonical `decimal` × 10^`decimals`, or null when that is not a safe integer. */
export function scaleToInteger(decimal: string, decimals: number): number | null {
  // The exponent is applied while the digits are parsed, so no fraction is ever rounded.
  const scaled = Number(`${decimal}e${decimals}`);
  return countDecimals(decimal) <= decimals && Number.isSafeInteger(scaled) ? scaled : null;
}

/** Inverse of `scaleToInteger`, padded to `decimals` digits: (345000, 2) gives "3450.00". */
export function scaleToDecimal(integer: number, decimals: number): string {
  return new Big(integer).div(10 ** decimals).toFixed(decimals);
}

/** Converts typed roubles to kopecks. Returns null for a non-number or a fraction of a kopeck. */
export function parseMoney(text: string): number | null {
  const decimal = parseDecimal(text);
  return decimal === null ? null : scaleToInteger(decimal, MONEY_DECIMALS);
}
