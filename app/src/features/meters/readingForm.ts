import {
  dialChangeSchema,
  measureConsumption,
  readingValueSchema,
  type Measurement,
} from '@podyezd/domain';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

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

/** Applies the server's rules to the typed values. Null while they are incomplete. */
export function useMeasurement(
  form: ReadingForm,
  previousValue: string | null,
): Measurement | null {
  const values = readingFormSchema.safeParse(useWatch({ control: form.control })).data;
  return values ? measureConsumption(previousValue, values.value, values.dialChange) : null;
}
