import { describe, expect, test } from 'vitest';
import { readingValueSchema } from './reading';
import { detectSpike, measureConsumption } from './readingRules';

describe('readingValueSchema', () => {
  test.each([
    ['00124,730', '124.73'],
    ['8 412', '8412'],
  ])('normalizes %j', (text, expected) => {
    expect(readingValueSchema.parse(text)).toBe(expected);
  });

  test.each(['1.2345', '-1', '1234567890', '1e3', ''])('rejects %j', (text) => {
    expect(readingValueSchema.safeParse(text).success).toBe(false);
  });
});

describe('measureConsumption', () => {
  const replacement = { kind: 'replacement', startValue: '0.2', oldFinalValue: '123' };
  const rollover = { kind: 'rollover', digitCount: 5 };

  test.each([
    ['a first reading', null, '120.5', null, null],
    ['an equal value', '120.5', '120.5', null, '0'],
    ['a replacement', '120.5', '1.8', replacement, '4.1'],
    [
      'a replacement without a final value',
      '120.5',
      '1.8',
      { ...replacement, oldFinalValue: null },
      '1.6',
    ],
    ['a rollover', '99990', '140', rollover, '150'],
  ])('measures %s', (_description, previousValue, value, dialChange, consumption) => {
    expect(measureConsumption(previousValue, value, dialChange)).toEqual({ ok: true, consumption });
  });

  test.each([
    ['reading_lower_than_previous', '120.5', '118', null],
    ['reading_lower_than_start', '120.5', '0.1', replacement],
    ['final_value_lower_than_previous', '124', '1.8', replacement],
    ['rollover_invalid', '199990', '140', rollover],
    ['rollover_invalid', '100', '140', rollover],
  ])('reports %s for %s to %s', (violation, previousValue, value, dialChange) => {
    expect(measureConsumption(previousValue, value, dialChange)).toEqual({ ok: false, violation });
  });
});

describe('detectSpike', () => {
  const january = { month: '2027-01', consumption: '4', isEstimated: false };
  const meter = { lastReading: { month: '2027-01', value: '104' }, history: [january] };

  test('exactly ten times the average is not a spike', () => {
    expect(detectSpike(meter, '2027-02', '40')).toBeNull();
  });

  test('more than ten times the average is a spike', () => {
    expect(detectSpike(meter, '2027-02', '40.001')).toEqual({
      monthlyRate: '40.001',
      average: '4',
    });
  });

  test('consumption after missed months is compared per month', () => {
    expect(detectSpike(meter, '2027-04', '120')).toBeNull();
  });

  test('a second reading in a month is added to the first', () => {
    const february = { month: '2027-02', consumption: '30', isEstimated: false };
    const reported = {
      lastReading: { month: '2027-02', value: '134' },
      history: [january, february],
    };
    expect(detectSpike(reported, '2027-02', '30')).toEqual({ monthlyRate: '60', average: '4' });
  });

  test.each([
    ['no history', []],
    ['a zero average', [{ ...january, consumption: '0' }]],
  ])('%s never yields a spike', (_description, history) => {
    expect(detectSpike({ ...meter, history }, '2027-02', '9999')).toBeNull();
  });
});
