import { DateTime } from 'luxon';
import { scaleToDecimal } from './decimal';
import { MONEY_DECIMALS, TARIFF_DECIMALS } from './money';
import type { Month } from './month';
import type { Language } from './schemas';

const NO_BREAK_SPACE = '\u00a0';
const GROUP_SEPARATORS: Record<Language, string> = { ru: NO_BREAK_SPACE, en: ',' };

export const DECIMAL_SEPARATORS: Record<Language, string> = { ru: ',', en: '.' };
export const PRODUCT_NAMES: Record<Language, string> = { ru: 'Подъезд', en: 'Podyezd' };

/** Localizes a decimal string. Intl.NumberFormat on Hermes would convert it to a float first. */
export function formatDecimal(decimal: string, language: Language): string {
  const [integerPart = '', fractionPart] = decimal.replace('-', '−').split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
  return fractionPart
    ? `${groupedPart}${DECIMAL_SEPARATORS[language]}${fractionPart}`
    : groupedPart;
}

export function formatMoney(kopecks: number, language: Language): string {
  return `${formatDecimal(scaleToDecimal(kopecks, MONEY_DECIMALS), language)}${NO_BREAK_SPACE}₽`;
}

/** Shows two to five decimals. */
export function formatTariff(tariff: number, language: Language): string {
  const decimal = scaleToDecimal(tariff, TARIFF_DECIMALS).replace(/0{1,3}$/, '');
  return `${formatDecimal(decimal, language)}${NO_BREAK_SPACE}₽`;
}

/** "октябрь 2026", "October 2026". */
export function formatMonth(month: Month, language: Language): string {
  return DateTime.fromISO(month, { locale: language }).toFormat('LLLL yyyy');
}
