import Big from 'big.js';
import { MONEY_DECIMALS, TARIFF_DECIMALS } from '../common';

const KOPECKS_PER_TARIFF_UNIT = new Big(10).pow(MONEY_DECIMALS - TARIFF_DECIMALS);

/** Returns `tariff` × `volume` in kopecks, rounded half up. */
export function calculateCost(tariff: number, volume: string): number {
  return Number(new Big(volume).times(tariff).times(KOPECKS_PER_TARIFF_UNIT).round().toFixed());
}
