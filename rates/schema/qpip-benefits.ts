import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';

const blockSchema = z.strictObject({ weeks: z.int(), rate: rateSchema });

const planSchema = z.strictObject({
  maternity: blockSchema,
  paternity: blockSchema,
  /** Shareable weeks, in the order that they are paid. */
  parental: z.array(blockSchema),
  sharingBonus: z.strictObject({ weeks: z.int(), minWeeksEach: z.int() }),
});

const extraWeeksSchema = z.strictObject({
  multipleBirthWeeks: z.int(),
  soleParentWeeks: z.int(),
  adoptionWeeks: z.int(),
  adoptionWelcomeWeeks: z.int(),
  rate: rateSchema,
});

export const tableSchema = createTableSchema({
  plans: createGroupSchema({ minEarnings: dollarsSchema, basic: planSchema, special: planSchema }),
  extraWeeks: createGroupSchema({ basic: extraWeeksSchema, special: extraWeeksSchema }),
  sharingBonusRates: createGroupSchema({ basic: rateSchema, special: rateSchema }),
  /** For benefits that start in the year after `taxYear`. */
  nextYear: createGroupSchema({ maxInsurable: dollarsSchema }),
});
