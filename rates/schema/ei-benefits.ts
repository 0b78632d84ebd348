import { z } from 'zod';

import { createGroupSchema, createTableSchema, isoDateSchema, rateSchema } from './common';

const parentalWeeksSchema = z.strictObject({ oneParentWeeks: z.int(), sharedWeeks: z.int() });

export const tableSchema = createTableSchema({
  rates: createGroupSchema({ standard: rateSchema, extendedParental: rateSchema }),
  regular: createGroupSchema({
    hourSteps: z.array(z.int()),
    regions: z.array(
      z.strictObject({
        unemploymentUpTo: rateSchema.nullable(),
        hoursRequired: z.int(),
        bestWeeks: z.int(),
        weeksByHourStep: z.array(z.int()),
      }),
    ),
  }).refine(
    ({ hourSteps, regions }) => regions.every(({ weeksByHourStep }) => weeksByHourStep.length === hourSteps.length),
    'weeksByHourStep must have one entry for each of hourSteps',
  ),
  special: createGroupSchema({
    hoursRequired: z.int(),
    sicknessWeeks: z.int(),
    maternityWeeks: z.int(),
    standardParental: parentalWeeksSchema,
    extendedParental: parentalWeeksSchema,
  }),
  claim: createGroupSchema({
    waitingWeeks: z.int(),
    earningsDeductionRate: rateSchema,
    earningsThresholdRate: rateSchema,
  }),
  temporaryMeasures: createGroupSchema({
    lastClaimDate: isoDateSchema,
    longTenuredExtraWeeks: z.int(),
    longTenured: z.strictObject({
      benefitWeeksUnder: z.int(),
      benefitYears: z.int(),
      premiumShare: rateSchema,
      premiumYears: z.int(),
      outOfYears: z.int(),
    }),
  }),
  waitingWeekWaiver: createGroupSchema({ lastClaimDate: isoDateSchema }),
});
