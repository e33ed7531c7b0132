import type { ServiceKind } from '@podyezd/domain';
import type { Appearance } from '@/shared/components/ui';

/** A meter's type is also a service kind, so bills and meters share their accent colors. */
export const SERVICE_APPEARANCES: Record<ServiceKind, Appearance> = {
  maintenance: { icon: 'business', tone: 'green' },
  cold_water: { icon: 'water', tone: 'cyan' },
  hot_water: { icon: 'water', tone: 'rose' },
  sewerage: { icon: 'funnel', tone: 'blue' },
  electricity_day: { icon: 'flash', tone: 'amber' },
  electricity_night: { icon: 'moon', tone: 'violet' },
  gas: { icon: 'flame', tone: 'rose' },
  heat: { icon: 'thermometer', tone: 'amber' },
  waste: { icon: 'trash', tone: 'green' },
  capital_repair: { icon: 'hammer', tone: 'violet' },
  intercom: { icon: 'keypad', tone: 'blue' },
  common_area: { icon: 'bulb', tone: 'amber' },
  recalculation: { icon: 'swap-vertical', tone: 'neutral' },
  other: { icon: 'receipt', tone: 'neutral' },
};
