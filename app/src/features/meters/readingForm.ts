import {
  dialChangeSchema,
  measureConsumption,
  readingValueSchema,
  type Language,
  type Measurement,
  type Reading,
} from '@podyezd/domain';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { toInputText } from '@/shared/forms/fieldSchemas';

export const readingFormSchema = z.object({
  value: readingValueSchema,
  dialChange: dialChangeSchema.nullable(),
});
export type ReadingFormValues = z.infer<typeof readingFormSchema>;
export type ReadingForm = UseFormReturn<
  z.input<typeof readingFormSchema>,
  unknown,
  ReadingFormValues
>;

export function toReadingFormValues(
  { value, dialChange }: Reading,
  language: Language,
): ReadingFormValues {
  const toText = (decimal: string): string => toInputText(decimal, language);
  if (dialChange?.kind !== 'replacement') return { value: toText(value), dialChange };
  const { startValue, oldFinalValue } = dialChange;
  return {
    value: toText(value),
    dialChange: {
      ...dialChange,
      startValue: toText(startValue),
      oldFinalValue: oldFinalValue && toText(oldFinalValue),
    },
  };
}

/** Applies the server's rules to the typed values. Null while they are incomplete. */
export function useMeasurement(
  form: ReadingForm,
  previousValue: string | null,
): Measurement | null {
  const values = readingFormSchema.safeParse(useWatch({ control: form.control })).data;
  return values ? measureConsumption(previousValue, values.value, values.dialChange) : null;
}
