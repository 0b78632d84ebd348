import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  rateSchema,
} from './common';

/** Benefits are monthly maximums, top-ups included. Income limits are yearly. */
const quarterSchema = createGroupSchema({
  id: z.string().regex(/^\d{4}-Q[1-4]$/),
  from: isoDateSchema,
  to: isoDateSchema,
  incomeYear: z.int(),
  pension: dollarsSchema,
  pensionFrom75: dollarsSchema,
  gisSingle: dollarsSchema,
  gisCouple: dollarsSchema,
  allowance: dollarsSchema,
  survivorAllowance: dollarsSchema,
  topUpSingle: dollarsSchema,
  topUpCouple: dollarsSchema,
  incomeLimits: z.record(
    z.enum(['single', 'spouseHasOas', 'spouseNoOas', 'allowance', 'survivorAllowance']),
    dollarsSchema,
  ),
});

/** Each full step of yearly income takes one dollar off the monthly benefit. */
const incomeStepsSchema = z.strictObject({
  step: dollarsSchema,
  topUpThreshold: dollarsSchema,
  topUpStep: dollarsSchema,
});

export const tableSchema = createTableSchema({
  quarters: z.array(quarterSchema).min(1),
  pensionRules: createGroupSchema({
    firstAge: z.int(),
    deferralMonthlyRate: rateSchema,
    maxDeferralMonths: z.int(),
    increaseAge: z.int(),
    increaseRate: rateSchema,
    fullResidenceYears: z.int(),
    minResidenceYears: z.int(),
    minResidenceYearsAbroad: z.int(),
  }),
  recoveryTax: createGroupSchema({ threshold: dollarsSchema, rate: rateSchema }),
  incomeTest: createGroupSchema({
    earningsExemption: bracketsSchema,
    single: incomeStepsSchema,
    couple: incomeStepsSchema,
    allowanceLossPerStep: dollarsSchema,
    spouseOffsetDivisor: z.int(),
    allowanceFirstAge: z.int(),
  }),
});
