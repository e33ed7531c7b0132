import {
  DECIMAL_SEPARATORS,
  formatDecimal,
  MONEY_DECIMALS,
  parseDecimal,
  scaleToDecimal,
  scaleToInteger,
  type Language,
} from '@podyezd/domain';
import { z } from 'zod';

/** Parses typed text into an integer of 10^-`decimals` units. */
export function createScaledNumberSchema(decimals: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => {
      const decimal = parseDecimal(text);
      const scaled = decimal === null ? null : scaleToInteger(decimal, decimals);
      // "1,200" may mean a thousand, so surplus zero decimals are rejected too.
      const typedDecimals = /[.,](\d*)$/.exec(text)?.[1]?.length ?? 0;
      if (scaled === null || typedDecimals > decimals) context.addIssue(`decimals:${decimals}`);
      return scaled ?? 0;
    });
}

export const moneyTextSchema = createScaledNumberSchema(MONEY_DECIMALS);

/** Formats a decimal for an input field: with the language's separator and without grouping. */
export function toInputText(decimal: string, language: Language): string {
  return decimal.replace('.', DECIMAL_SEPARATORS[language]);
}

/** Groups thousands with spaces in both languages, because a typed comma is a decimal separator. */
export function toMoneyInputText(kopecks: number, language: Language): string {
  const groupedText = formatDecimal(scaleToDecimal(kopecks, MONEY_DECIMALS), 'ru');
  return groupedText.replace(DECIMAL_SEPARATORS.ru, DECIMAL_SEPARATORS[language]);
}
