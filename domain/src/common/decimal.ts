import Big from 'big.js';
import { MONEY_DECIMALS } from './money';

const DECIMAL_INPUT_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Converts typed input ("1 234,50", "007.5", "−3") to a canonical decimal string ("1234.5").
 * Returns null when `text` is not a number.
 */
export function parseDecimal(text: string): string | null {
  const compactText = text.replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return DECIMAL_INPUT_PATTERN.test(compactText) ? new Big(compactText).toFixed() : null;
}

/** Returns `decimal` × 10^`decimals`, or null when that is not a safe integer. */
export function scaleToInteger(decimal: string, decimals: number): number | null {
  const scaledText = new Big(decimal).times(10 ** decimals).toFixed();
  const scaled = Number(scaledText);
  return !scaledText.includes('.') && Number.isSafeInteger(scaled) ? scaled : null;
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
