import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';

const perKmRatesSchema = z.strictObject({ firstTier: dollarsSchema, secondTier: dollarsSchema });

export const tableSchema = createTableSchema({
  /** Costs and the lease limit are before sales tax. */
  deductionLimits: createGroupSchema({
    passengerCost: dollarsSchema,
    zeroEmissionCost: dollarsSchema,
    monthlyLease: dollarsSchema,
    monthlyInterest: dollarsSchema,
  }),
  limitFormulas: createGroupSchema({ daysPerMonth: z.int(), listPriceShare: rateSchema }),
  allowance: createGroupSchema({ firstTierKm: z.int(), provinces: perKmRatesSchema, territories: perKmRatesSchema }),
  operatingBenefit: createGroupSchema({ perPersonalKm: dollarsSchema }),
  operatingBenefitElection: createGroupSchema({ shareOfStandbyCharge: rateSchema }),
  standbyCharge: createGroupSchema({
    monthlyRateOfCost: rateSchema,
    leaseShare: z.strictObject({ numerator: z.int(), denominator: z.int() }),
  }),
  reducedStandbyCharge: createGroupSchema({ businessShareAbove: rateSchema, personalKmPerMonth: z.int() }),
});
