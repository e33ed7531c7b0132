import { z } from 'zod';
import { createTextSchema, idSchema, moneySchema } from '../common';
import {
  accountNumberSchema,
  apartmentNumberSchema,
  apartmentSchema,
  MAX_ADDRESS_LENGTH,
} from '../linking';

export const buildingInputSchema = z.object({
  addressText: createTextSchema(3, MAX_ADDRESS_LENGTH),
});
export type BuildingInput = z.infer<typeof buildingInputSchema>;

export const apartmentInputSchema = z.object({
  buildingId: idSchema,
  number: apartmentNumberSchema,
  accountNumber: accountNumberSchema,
  /** Debt before the first bill; negative for a credit. */
  openingBalance: moneySchema,
});
export type ApartmentInput = z.infer<typeof apartmentInputSchema>;

export const apartmentAccountSchema = z
  .object({ ...apartmentSchema.shape, openingBalance: z.int(), balance: z.int() })
  .meta({ id: 'ApartmentAccount' });
export type ApartmentAccount = z.infer<typeof apartmentAccountSchema>;
