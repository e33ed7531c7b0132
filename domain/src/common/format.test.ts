import { expect, test } from 'vitest';
import { formatMoney, formatTariff } from './format';

test.each([
  [345000, 'ru', '3\u00a0450,00\u00a0₽'],
  [345000, 'en', '3,450.00\u00a0₽'],
  [-56823, 'en', '−568.23\u00a0₽'],
  [123456789, 'en', '1,234,567.89\u00a0₽'],
] as const)('formatMoney(%i, %s) is %s', (kopecks, language, expected) => {
  expect(formatMoney(kopecks, language)).toBe(expected);
});

test.each([
  [8500000, '85.00\u00a0₽'],
  [791350, '7.9135\u00a0₽'],
  [183647, '1.83647\u00a0₽'],
])('formatTariff(%i) is %s', (tariff, expected) => {
  expect(formatTariff(tariff, 'en')).toBe(expected);
});
