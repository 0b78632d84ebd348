// Groups that the federal, provincial and Quebec tables have in common.
import { z } from 'zod';

import { bracketsSchema, createGroupSchema, dollarsSchema, rateSchema } from './common';

export const thresholdRateShape = { threshold: dollarsSchema, rate: rateSchema };
export const phaseOutShape = { threshold: dollarsSchema, reductionRate: rateSchema };
export const workCreditShape = { floor: dollarsSchema, rate: rateSchema, max: dollarsSchema, ...phaseOutShape };

export const cappedTierSchema = z.strictObject({ ...thresholdRateShape, max: dollarsSchema });
export const familyTypeSchema = z.enum(['single', 'singleParent', 'couple', 'coupleWithChildren']);
export const limitsByAgeSchema = z.array(z.strictObject({ maxAge: z.int(), limit: dollarsSchema }));

export const maxGroupSchema = createGroupSchema({ max: dollarsSchema });
export const amountGroupSchema = createGroupSchema({ amount: dollarsSchema });
export const rateGroupSchema = createGroupSchema({ rate: rateSchema });
export const dividendGroupSchema = createGroupSchema({ eligible: rateSchema, nonEligible: rateSchema });
export const medicalSupplementSchema = createGroupSchema({
  rate: rateSchema,
  max: dollarsSchema,
  minWorkIncome: dollarsSchema,
  ...phaseOutShape,
});

export const jurisdictionShape = {
  tax: createGroupSchema({ brackets: bracketsSchema, creditRate: rateSchema }),
  basicAmount: createGroupSchema({
    max: dollarsSchema,
    phaseOut: z.strictObject({ from: dollarsSchema, to: dollarsSchema, min: dollarsSchema }).optional(),
  }),
  disabilityAmount: amountGroupSchema,
  homeBuyersAmount: maxGroupSchema.optional(),
  donations: createGroupSchema({
    firstTier: dollarsSchema,
    firstRate: rateSchema,
    rate: rateSchema,
    top: z.strictObject(thresholdRateShape).optional(),
  }),
  dividendCredit: dividendGroupSchema,
};

/** The jurisdictions whose tax is calculated on the T1: all but Quebec. */
export const t1JurisdictionShape = {
  ...jurisdictionShape,
  spouseAmount: createGroupSchema({ max: dollarsSchema, zeroAtIncome: dollarsSchema, followsBasicAmount: z.boolean() }),
  ageAmount: createGroupSchema({ max: dollarsSchema, ...phaseOutShape }),
  pensionAmount: maxGroupSchema,
  employmentAmount: maxGroupSchema.optional(),
  childDisability: createGroupSchema({
    supplement: dollarsSchema,
    careThreshold: dollarsSchema,
    caregiverAmount: dollarsSchema,
  }).optional(),
  medical: createGroupSchema({ netIncomeRate: rateSchema, thresholdCap: dollarsSchema }),
  tuition: createGroupSchema({ creditsCurrentFees: z.boolean() }),
};
