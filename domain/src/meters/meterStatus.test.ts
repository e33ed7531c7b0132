import { expect, test } from 'vitest';
import { findMeterTariff, getVerificationStatus } from './meterStatus';

test.each([
  ['2026-12-31', 'expired'],
  ['2027-01-01', 'expiring'],
  ['2027-03-02', 'expiring'],
  ['2027-03-03', 'valid'],
])('on 2027-01-01 a verification until %s is %s', (verifiedUntil, expected) => {
  expect(getVerificationStatus(verifiedUntil, '2027-01-01')).toBe(expected);
});

test('findMeterTariff ignores common-area lines', () => {
  const lines = [
    { service: 'Электроэнергия на СОИ', tariff: 183647, unit: 'м2' },
    { service: 'Электроэнергия, день', tariff: 837000, unit: 'кВт·ч' },
  ];
  expect(findMeterTariff('electricity_day', lines)).toBe(837000);
});

test('findMeterTariff ignores a tariff in another unit', () => {
  expect(
    findMeterTariff('heat', [{ service: 'Отопление', tariff: 4500000, unit: 'м²' }]),
  ).toBeNull();
});
