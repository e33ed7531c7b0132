import { z } from 'zod';
import { createTextSchema, idSchema } from '../common';
import { companySchema } from '../companies';

export const ACCOUNT_NUMBER_PATTERN = /^(?=.*\d)[\p{L}\d][\p{L}\d/._-]{0,31}$/u;

/** Bills print account numbers in groups ("7014 0057"); they are stored without whitespace. */
export function normalizeAccountNumber(text: string): string {
  return text.replace(/[\s№]/g, '').toUpperCase();
}

export const accountNumberSchema = z
  .string()
  .max(64)
  .overwrite(normalizeAccountNumber)
  .regex(ACCOUNT_NUMBER_PATTERN, 'account_number_invalid');

export const MAX_ADDRESS_LENGTH = 200;
export const MAX_APARTMENT_NUMBER_LENGTH = 20;
export const apartmentNumberSchema = createTextSchema(1, MAX_APARTMENT_NUMBER_LENGTH);

export const buildingSchema = z
  .object({ id: idSchema, companyId: idSchema, addressText: z.string(), companyName: z.string() })
  .meta({ id: 'Building' });
export type Building = z.infer<typeof buildingSchema>;

export const apartmentSchema = z
  .object({
    id: idSchema,
    buildingId: idSchema,
    addressText: z.string(),
    number: z.string(),
    accountNumber: z.string(),
  })
  .meta({ id: 'Apartment' });
export type Apartment = z.infer<typeof apartmentSchema>;

/** An apartment for which the caller has an approved link. */
export const linkedApartmentSchema = z
  .object({ ...apartmentSchema.shape, company: companySchema })
  .meta({ id: 'LinkedApartment' });
export type LinkedApartment = z.infer<typeof linkedApartmentSchema>;
