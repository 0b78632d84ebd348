import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, rateSchema } from './common';

const penaltyScaleSchema = z.strictObject({ baseRate: rateSchema, monthlyRate: rateSchema, maxMonths: z.int() });

export const tableSchema = createTableSchema({
  deadlines: createGroupSchema({ filing: isoDateSchema, selfEmployedFiling: isoDateSchema, payment: isoDateSchema }),
  lateFilingPenalty: createGroupSchema({ first: penaltyScaleSchema, repeat: penaltyScaleSchema }),
  overdueInterest: createGroupSchema({ rate: rateSchema, validUntil: isoDateSchema }),
  instalmentThresholds: createGroupSchema({ general: dollarsSchema, quebecResident: dollarsSchema }),
  instalmentDates: createGroupSchema({ monthDays: z.array(z.string().regex(/^\d\d-\d\d$/)).length(4) }),
  quebec: createGroupSchema({
    lateFilingPenalty: penaltyScaleSchema,
    overdueInterestRate: rateSchema,
    instalmentThreshold: dollarsSchema,
  }),
});
