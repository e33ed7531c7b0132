import { getServiceKind, type ChargeLineInput } from '../bills';
import { countDaysBetween, normalizeSearchText, type IsoDate, type Month } from '../common';
import { METER_UNITS, type Meter, type MeterType, type MeterUnit } from './meter';

const VERIFICATION_WARNING_DAYS = 60;

const UNIT_PATTERNS: Record<MeterUnit, RegExp> = {
  m3: /[мm] [3³]|куб|cub/,
  kWh: /квт|kw/,
  Gcal: /гкал|gcal/,
};

export type ReportStatus = 'due' | 'sent' | 'pending' | 'rejected' | 'retired';

export function getReportStatus(meter: Meter, month: Month): ReportStatus {
  const { lastReading, unacceptedReading } = meter;
  if (meter.retiredAt) return 'retired';
  if (unacceptedReading?.status === 'pending') return 'pending';
  if (unacceptedReading && unacceptedReading.month >= month) return 'rejected';
  return lastReading && lastReading.month >= month ? 'sent' : 'due';
}

export type VerificationStatus = 'valid' | 'expiring' | 'expired';

export function getVerificationStatus(verifiedUntil: IsoDate, today: IsoDate): VerificationStatus {
  const remainingDays = countDaysBetween(today, verifiedUntil);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= VERIFICATION_WARNING_DAYS ? 'expiring' : 'valid';
}

/** Returns null unless the lines of the meter's service and unit agree on one tariff. */
export function findMeterTariff(type: MeterType, lines: readonly ChargeLineInput[]): number | null {
  const unitPattern = UNIT_PATTERNS[METER_UNITS[type]];
  const tariffs = lines
    .filter((line) => line.tariff !== null && getServiceKind(line.service) === type)
    .filter((line) => line.unit === null || unitPattern.test(normalizeSearchText(line.unit)))
    .map((line) => line.tariff);
  return new Set(tariffs).size === 1 ? (tariffs[0] ?? null) : null;
}
