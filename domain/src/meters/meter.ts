import { z } from 'zod';
import { idSchema, isoDateSchema, monthSchema, timestampSchema } from '../common';
import { apartmentSchema } from '../linking';
import { readingSchema, readingValueSchema, serialSchema } from './reading';

export const METER_TYPES = [
  'cold_water',
  'hot_water',
  'electricity_day',
  'electricity_night',
  'gas',
  'heat',
] as const;
export type MeterType = (typeof METER_TYPES)[number];

export const METER_UNITS = {
  cold_water: 'm3',
  hot_water: 'm3',
  electricity_day: 'kWh',
  electricity_night: 'kWh',
  gas: 'm3',
  heat: 'Gcal',
} as const satisfies Record<MeterType, string>;
export type MeterUnit = (typeof METER_UNITS)[MeterType];

export const monthlyConsumptionSchema = z.object({
  month: monthSchema,
  consumption: z.string(),
  /** The month had no reading and received a share of a later one. */
  isEstimated: z.boolean(),
  hasReplacement: z.boolean(),
});
export type MonthlyConsumption = z.infer<typeof monthlyConsumptionSchema>;

export const meterSummarySchema = z.object({
  id: idSchema,
  apartmentId: idSchema,
  type: z.enum(METER_TYPES),
  serial: z.string(),
  unit: z.enum(METER_UNITS),
  verifiedUntil: isoDateSchema.nullable(),
  retiredAt: timestampSchema.nullable(),
  /** An `electricity_day` meter in an apartment without a night meter. */
  isSingleRate: z.boolean(),
});
export type MeterSummary = z.infer<typeof meterSummarySchema>;

export const meterSchema = meterSummarySchema
  .extend({
    /** The newest accepted reading. */
    lastReading: readingSchema.nullable(),
    /** A pending or rejected reading that is newer than `lastReading`. */
    unacceptedReading: readingSchema.nullable(),
    /** Up to 24 consecutive months, oldest first. */
    history: z.array(monthlyConsumptionSchema),
    /** From the matching line of the newest bill. */
    tariff: z.int().nullable(),
  })
  .meta({ id: 'Meter' });
export type Meter = z.infer<typeof meterSchema>;

const meterDetailsSchema = z.object({
  serial: serialSchema,
  verifiedUntil: isoDateSchema.nullable(),
});

export const meterUpdateSchema = meterDetailsSchema.extend({ isRetired: z.boolean() });
export type MeterUpdate = z.infer<typeof meterUpdateSchema>;

export const meterInputSchema = meterDetailsSchema.extend({
  type: z.enum(METER_TYPES),
  initialValue: readingValueSchema.nullable(),
});
export type MeterInput = z.infer<typeof meterInputSchema>;

/** A reading as staff see it. */
export const companyReadingSchema = z.object({
  ...readingSchema.shape,
  needsReview: z.boolean(),
  previousValue: z.string().nullable(),
  meter: meterSummarySchema,
  apartment: apartmentSchema,
});
export type CompanyReading = z.infer<typeof companyReadingSchema>;

export const buildingProgressSchema = z.object({
  id: idSchema,
  addressText: z.string(),
  meterCount: z.int(),
  reportedCount: z.int(),
});
export type BuildingProgress = z.infer<typeof buildingProgressSchema>;

export const unreportedMeterSchema = meterSummarySchema.extend({ apartment: apartmentSchema });
export type UnreportedMeter = z.infer<typeof unreportedMeterSchema>;
