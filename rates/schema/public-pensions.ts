import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, rateSchema } from './common';

export const tableSchema = createTableSchema({
  retirementPension: createGroupSchema({ maxMonthlyAt65: dollarsSchema }),
  averageCpp: createGroupSchema({ monthlyAt65: dollarsSchema, asOf: isoDateSchema }),
  cppTiming: createGroupSchema({
    earliestAge: z.int(),
    normalAge: z.int(),
    latestAge: z.int(),
    earlyMonthlyRate: rateSchema,
    lateMonthlyRate: rateSchema,
  }),
  cppFormula: createGroupSchema({
    firstAge: z.int(),
    averageEarningsCeiling: dollarsSchema,
    baseRate: rateSchema,
    dropOutRate: rateSchema,
    enhancementMonths: z.int(),
    firstEnhancement: z.strictObject({
      rate: rateSchema,
      phaseIn: z.array(z.strictObject({ fromYear: z.int(), share: rateSchema })),
    }),
    secondEnhancement: z.strictObject({
      rate: rateSchema,
      pastCeilings: z.array(z.strictObject({ year: z.int(), ympe: dollarsSchema, yampe: dollarsSchema })),
    }),
  }),
  qpp: createGroupSchema({
    latestAge: z.int(),
    minEarlyMonthlyRate: rateSchema,
    maxEarlyMonthlyRate: rateSchema,
    lateMonthlyRate: rateSchema,
    maxBaseMonthlyAt65: dollarsSchema,
    dropOutRate: rateSchema,
  }),
});
