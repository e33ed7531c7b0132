import type { MeterType, Month } from '@podyezd/domain';

export const HISTORY_LENGTH = 14;

export interface MeterPlan {
  type: MeterType;
  service: string;
  unit: string;
  tariff: number;
  /** The consumption of the newest billed month; earlier months vary around it. */
  volume: number;
  decimals: number;
  /** The relative difference between January and the yearly mean. */
  seasonality: number;
  lastValue: number;
  /** No reading was submitted this many months ago. */
  missedMonthsAgo?: number;
  replacedMonthsAgo?: number;
}

export const METER_PLANS = {
  coldWater: {
    type: 'cold_water',
    service: 'Cold water',
    unit: 'm³',
    tariff: 5240000,
    volume: 4.5,
    decimals: 1,
    seasonality: -0.12,
    lastValue: 120.5,
  },
  hotWater: {
    type: 'hot_water',
    service: 'Hot water',
    unit: 'm³',
    tariff: 24800000,
    volume: 2.8,
    decimals: 1,
    seasonality: 0.28,
    lastValue: 184.3,
    missedMonthsAgo: 3,
    replacedMonthsAgo: 5,
  },
  dayPower: {
    type: 'electricity_day',
    service: 'Electricity, day',
    unit: 'kWh',
    tariff: 680000,
    volume: 78,
    decimals: 0,
    seasonality: 0.2,
    lastValue: 8412,
  },
  nightPower: {
    type: 'electricity_night',
    service: 'Electricity, night',
    unit: 'kWh',
    tariff: 360000,
    volume: 35,
    decimals: 0,
    seasonality: 0.15,
    lastValue: 3106,
  },
  singleRatePower: {
    type: 'electricity_day',
    service: 'Electricity',
    unit: 'kWh',
    tariff: 590000,
    volume: 64,
    decimals: 0,
    seasonality: 0.2,
    lastValue: 15230,
  },
  gas: {
    type: 'gas',
    service: 'Gas',
    unit: 'm³',
    tariff: 847312,
    volume: 9.2,
    decimals: 1,
    seasonality: 0.1,
    lastValue: 642.8,
  },
  heat: {
    type: 'heat',
    service: 'Heating',
    unit: 'Gcal',
    tariff: 341258000,
    volume: 0.41,
    decimals: 3,
    seasonality: 1,
    lastValue: 31.274,
  },
} satisfies Record<string, MeterPlan>;

const EARLIER_VOLUME_RATIO = 0.88;
const EARLIER_TARIFF_RATIO = 0.95;

export function getPlannedVolume(plan: MeterPlan, month: Month, monthsAgo: number): string {
  if (monthsAgo === 1) return String(plan.volume);
  // A missed month equals the one after it, so the even spread of the readings matches the bills.
  const monthIndex = Number(month.slice(5)) - (monthsAgo === plan.missedMonthsAgo ? 0 : 1);
  const seasonFactor = 1 + plan.seasonality * Math.cos((monthIndex / 12) * 2 * Math.PI);
  return String(Number((plan.volume * EARLIER_VOLUME_RATIO * seasonFactor).toFixed(plan.decimals)));
}

/** Tariffs rose in the newest month, which gives the bill explanation a tariff part. */
export function getPlannedTariff(tariff: number, monthsAgo: number): number {
  return monthsAgo === 1 ? tariff : Math.round((tariff * EARLIER_TARIFF_RATIO) / 1000) * 1000;
}
