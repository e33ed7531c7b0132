import { expect, test } from 'vitest';
import { parseDecimal, parseMoney, scaleToDecimal } from './decimal';

test.each([
  ['120,5', '120.5'],
  ['00120.500', '120.5'],
  [' 1\u00a0234,50 ', '1234.5'],
  ['−3', '-3'],
  [',5', '0.5'],
  ['12,', '12'],
  ['-0', '0'],
])('parseDecimal normalizes %j to %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '-', ',', '1,2,3', '1,234.5', '1e3', 'abc'])('parseDecimal rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['3 450,00', 345000],
  ['1.15', 115],
  ['19.99', 1999],
  ['-1103.1', -110310],
])('parseMoney converts %j to %i kopecks', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['1.005', '99999999999999999'])('parseMoney rejects %j', (text) => {
  expect(parseMoney(text)).toBeNull();
});

test('scaleToDecimal pads the fraction', () => {
  expect(scaleToDecimal(-5, 2)).toBe('-0.05');
});
