import Big from 'big.js';
import { normalizeSearchText, sumAmounts } from '../common';
import { calculateCost } from './cost';
import type { ChargeLineInput } from './schemas';
import { getServiceKind } from './serviceKind';

export const CHANGE_CAUSES = ['consumption', 'tariff', 'recalculation'] as const;
export type ChangeCause = (typeof CHANGE_CAUSES)[number];

/** Kopecks by cause; the three causes sum to `amount`. */
export type ChangeParts = Record<ChangeCause | 'amount', number>;

export interface ServiceChange extends ChangeParts {
  service: string;
  presence: 'both' | 'added' | 'removed';
}

export interface BillChange extends ChangeParts {
  /** Services whose amount or causes changed, largest change first. */
  services: ServiceChange[];
}

/** Two line amounts and two parts are each rounded by up to half a kopeck. */
const MAX_ROUNDING_ERROR = 2;

function getPricing(lines: ChargeLineInput[]): { tariff: number; volume: string } | null {
  const [line] = lines;
  if (lines.length !== 1 || !line || getServiceKind(line.service) === 'recalculation') return null;
  const { tariff, volume } = line;
  return tariff === null || volume === null ? null : { tariff, volume };
}

function splitChange(previousLines: ChargeLineInput[], lines: ChargeLineInput[]): ChangeParts {
  const amount = sumAmounts(lines) - sumAmounts(previousLines);
  const previous = getPricing(previousLines);
  const current = getPricing(lines);
  if (!previous || !current) return { amount, tariff: 0, consumption: 0, recalculation: amount };

  const volumeChange = new Big(current.volume).minus(previous.volume).toFixed();
  const tariff = calculateCost(current.tariff - previous.tariff, current.volume);
  const consumption = calculateCost(previous.tariff, volumeChange);
  const remainder = amount - tariff - consumption;
  const parts = { amount, tariff, consumption, recalculation: 0 };

  // A rounding remainder joins an existing part instead of appearing as a 0.01 recalculation.
  const isRoundingError = Math.abs(remainder) <= MAX_ROUNDING_ERROR;
  if (isRoundingError && consumption !== 0) return { ...parts, consumption: amount - tariff };
  if (isRoundingError && tariff !== 0) return { ...parts, tariff: amount };
  return { ...parts, recalculation: remainder };
}

/** Splits the difference between two bills' lines by service and cause. */
export function explainBillChange(
  previousLines: readonly ChargeLineInput[],
  currentLines: readonly ChargeLineInput[],
): BillChange {
  const serviceByKey = new Map(
    [...previousLines, ...currentLines].map(({ service }) => [
      normalizeSearchText(service),
      service,
    ]),
  );
  const services = [...serviceByKey]
    .map(([key, service]): ServiceChange => {
      const previous = previousLines.filter((line) => normalizeSearchText(line.service) === key);
      const current = currentLines.filter((line) => normalizeSearchText(line.service) === key);
      const parts = splitChange(previous, current);
      if (previous.length === 0) return { ...parts, service, presence: 'added' };
      return { ...parts, service, presence: current.length === 0 ? 'removed' : 'both' };
    })
    .filter((change) => CHANGE_CAUSES.some((cause) => change[cause] !== 0))
    .sort((left, right) => Math.abs(right.amount) - Math.abs(left.amount));

  const sumPart = (part: keyof ChangeParts): number =>
    services.reduce((sum, change) => sum + change[part], 0);
  return {
    amount: sumPart('amount'),
    tariff: sumPart('tariff'),
    consumption: sumPart('consumption'),
    recalculation: sumPart('recalculation'),
    services,
  };
}
