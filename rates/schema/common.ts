// Schemas are imported by tests only, so that zod stays out of the app bundle.
import { z } from 'zod';

import { PROVINCE_CODES } from '@/constants/provinces';

import { CONFIDENCE_LEVELS } from '../provenance';

export const dollarsSchema = z.number().nonnegative();
export const rateSchema = z.number().min(0).max(1);
export const isoDateSchema = z.iso.date();
export const provinceCodeSchema = z.enum(PROVINCE_CODES);
export const pricePhaseOutShape = { fullUpTo: dollarsSchema, nilAt: dollarsSchema };

export const bracketsSchema = z
  .array(z.strictObject({ upTo: dollarsSchema.nullable(), rate: rateSchema }))
  .refine((brackets) => brackets.at(-1)?.upTo === null, 'the last bracket must have upTo: null')
  .refine((brackets) => {
    const ceilings = brackets.map(({ upTo }) => upTo ?? Infinity);
    return ceilings.every((ceiling, index) => ceiling > (ceilings[index - 1] ?? 0));
  }, 'bracket ceilings must ascend');

/** A group of figures with the official document behind it. */
export function createGroupSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject({
    ...shape,
    source: z.strictObject({ en: z.string().min(1), fr: z.string().min(1) }),
    confidence: z.enum(CONFIDENCE_LEVELS),
  });
}

/** The top level of a JSON file under rates/<year>/. */
export function createTableSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.strictObject({ version: z.string().regex(/^\d{4}\.\d+$/), taxYear: z.int(), ...shape });
}
