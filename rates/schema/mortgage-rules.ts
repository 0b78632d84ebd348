import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';

const countSchema = z.int().positive();

export const tableSchema = createTableSchema({
  closingDates: z.strictObject({ from: isoDateSchema, to: isoDateSchema }),
  insured: createGroupSchema({
    priceLimit: dollarsSchema.describe('exclusive'),
    minimumDownPayment: bracketsSchema,
    maxAmortizationYears: countSchema,
    extendedAmortizationYears: countSchema,
    firstTimeLookbackYears: countSchema,
  }),
  uninsured: createGroupSchema({ minimumDownPaymentRate: rateSchema }),
  lenderLimits: createGroupSchema({ maxAmortizationYears: countSchema, refinanceMaxLoanToValue: rateSchema }),
  premium: createGroupSchema({
    tiers: z.array(z.strictObject({ ltvUpTo: rateSchema, rate: rateSchema })).nonempty(),
    borrowedDownPayment: z.strictObject({ ltvAbove: rateSchema, rate: rateSchema }),
    extendedAmortizationSurcharge: rateSchema,
  }),
  premiumTax: createGroupSchema({
    rates: z.array(z.strictObject({ province: provinceCodeSchema, from: isoDateSchema, rate: rateSchema })),
  }),
  stressTest: createGroupSchema({ buffer: rateSchema, floor: rateSchema }),
  debtService: createGroupSchema({
    maxGds: rateSchema,
    maxTds: rateSchema,
    condoFeeShare: rateSchema,
    revolvingBalanceShare: rateSchema,
  }),
  heatingEstimate: createGroupSchema({ monthly: dollarsSchema, monthlyForCondo: dollarsSchema }),
  fixedCompounding: createGroupSchema({ timesPerYear: countSchema }),
  prepaymentCharge: createGroupSchema({ monthsOfInterest: countSchema, rateDifferentialEndsAfterYears: countSchema }),
  heloc: createGroupSchema({ maxRevolvingLoanToValue: rateSchema, maxCombinedLoanToValue: rateSchema }),
});
