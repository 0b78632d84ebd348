import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';

const pensionPlanSchema = createGroupSchema({
  exemption: dollarsSchema,
  ympe: dollarsSchema,
  yampe: dollarsSchema,
  baseRate: rateSchema,
  firstAdditionalRate: rateSchema,
  secondAdditionalRate: rateSchema,
  firstAge: z.int(),
  optOutAge: z.int(),
  lastAge: z.int(),
});

export const tableSchema = createTableSchema({
  cpp: pensionPlanSchema,
  qpp: pensionPlanSchema,
  ei: createGroupSchema({
    maxInsurable: dollarsSchema,
    rate: rateSchema,
    quebecRate: rateSchema,
    employerMultiple: z.number().positive(),
    refundedUpTo: dollarsSchema,
  }),
  qpip: createGroupSchema({
    maxInsurable: dollarsSchema,
    employeeRate: rateSchema,
    employerRate: rateSchema,
    selfEmployedRate: rateSchema,
    minEarnings: dollarsSchema,
  }),
  qpipDeduction: createGroupSchema({ selfEmployedShare: rateSchema }),
});
