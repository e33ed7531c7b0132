import {
  chargeLineInputSchema,
  moneySchema,
  parseDecimal,
  scaleToDecimal,
  TARIFF_DECIMALS,
  type ChargePeriod,
  type Language,
} from '@podyezd/domain';
import Big from 'big.js';
import { z } from 'zod';
import {
  createScaledNumberSchema,
  moneyTextSchema,
  toInputText,
  toMoneyInputText,
} from '@/shared/forms/fieldSchemas';

const lineFormSchema = chargeLineInputSchema.extend({
  tariff: createScaledNumberSchema(TARIFF_DECIMALS)
    .nullable()
    .pipe(chargeLineInputSchema.shape.tariff),
  volume: z
    .string()
    .overwrite((text) => parseDecimal(text) ?? text)
    .nullable()
    .pipe(chargeLineInputSchema.shape.volume),
  amount: moneyTextSchema.pipe(moneySchema),
});

export const billFormSchema = z.object({
  lines: z.array(lineFormSchema),
  penalties: moneyTextSchema.pipe(moneySchema),
});
export type BillFormValues = z.input<typeof billFormSchema>;

export const EMPTY_LINE: BillFormValues['lines'][number] = {
  service: '',
  tariff: null,
  volume: null,
  unit: null,
  amount: '',
};

export function toBillFormValues(
  bill: ChargePeriod | undefined,
  language: Language,
): BillFormValues {
  const lines = bill?.lines.map(({ service, tariff, volume, unit, amount }) => ({
    service,
    unit,
    tariff:
      tariff === null
        ? null
        : toInputText(new Big(scaleToDecimal(tariff, TARIFF_DECIMALS)).toFixed(), language),
    volume: volume && toInputText(volume, language),
    amount: toMoneyInputText(amount, language),
  }));
  return {
    lines: lines ?? [EMPTY_LINE],
    penalties: toMoneyInputText(bill?.penalties ?? 0, language),
  };
}
