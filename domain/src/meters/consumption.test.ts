import { expect, test } from 'vitest';
import { addMonths } from '../common';
import { getAverageConsumption, spreadConsumption } from './consumption';

function spreadFromJanuaryToApril(consumption: string) {
  return spreadConsumption([
    { month: '2027-01', consumption: null, hasReplacement: false },
    { month: '2027-04', consumption, hasReplacement: false },
  ]);
}

test('100 in January and 130 in April is three months of 10, two of them estimated', () => {
  expect(spreadFromJanuaryToApril('30')).toMatchObject([
    { month: '2027-02', consumption: '10', isEstimated: true },
    { month: '2027-03', consumption: '10', isEstimated: true },
    { month: '2027-04', consumption: '10', isEstimated: false },
  ]);
});

test('the reported month takes the remainder', () => {
  const shares = spreadFromJanuaryToApril('20').map((entry) => entry.consumption);
  expect(shares).toEqual(['6.666', '6.666', '6.668']);
});

test('the average covers the last 12 months only', () => {
  const history = Array.from({ length: 13 }, (_, index) => ({
    month: addMonths('2026-01', index),
    consumption: index === 0 ? '1000' : '4',
  }));
  expect(getAverageConsumption(history)).toBe('4');
});

test('an empty history has no average', () => {
  expect(getAverageConsumption([])).toBeNull();
});
