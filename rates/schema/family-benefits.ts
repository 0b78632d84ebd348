import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, rateSchema } from './common';

const rangeSchema = z.strictObject({ max: dollarsSchema, min: dollarsSchema });

export const tableSchema = createTableSchema({
  paymentPeriod: z.strictObject({ from: isoDateSchema, to: isoDateSchema, incomeYear: z.int() }),
  childBenefit: createGroupSchema({
    perChildUnder6: dollarsSchema,
    perChild6To17: dollarsSchema,
    firstThreshold: dollarsSchema,
    secondThreshold: dollarsSchema,
    reductions: z
      .array(
        z.strictObject({
          minChildCount: z.int(),
          firstRate: rateSchema,
          atSecondThreshold: dollarsSchema,
          secondRate: rateSchema,
        }),
      )
      .refine(
        (rows) => rows.every((row, index) => row.minChildCount === index + 1),
        'minChildCount must count up from 1',
      ),
  }),
  childBenefitPayments: createGroupSchema({ sharedCustodyShare: rateSchema, lumpSumIfYearlyUnder: dollarsSchema }),
  childDisabilityBenefit: createGroupSchema({
    perChild: dollarsSchema,
    threshold: dollarsSchema,
    rateOneChild: rateSchema,
    rateSeveralChildren: rateSchema,
  }),
  groceriesBenefit: createGroupSchema({
    perAdult: dollarsSchema,
    perChild: dollarsSchema,
    childUnderAge: z.int(),
    singleSupplement: z.strictObject({ max: dollarsSchema, threshold: dollarsSchema, rate: rateSchema }),
    threshold: dollarsSchema,
    reductionRate: rateSchema,
  }),
  groceriesBenefitPayments: createGroupSchema({
    months: z.array(isoDateSchema).length(4),
    sharedCustodyShare: rateSchema,
    lumpSumIfQuarterlyUnder: dollarsSchema,
  }),
  proposedGroceriesSupplement: createGroupSchema({ shareOfYearlyAmount: rateSchema, paymentYear: z.int() }),
  quebecFamilyAllowance: createGroupSchema({
    perChild: rangeSchema,
    singleParent: rangeSchema,
    thresholdCouple: dollarsSchema,
    thresholdSingle: dollarsSchema,
    reductionRate: rateSchema,
    schoolSupplies: z.strictObject({ perChild: dollarsSchema, minAge: z.int(), maxAge: z.int() }),
  }),
  quebecHandicappedChildSupplement: createGroupSchema({ monthly: dollarsSchema }),
  quebecSharedCustody: createGroupSchema({ share: rateSchema }),
});
