import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';
import {
  amountGroupSchema,
  cappedTierSchema,
  phaseOutShape,
  t1JurisdictionShape,
  thresholdRateShape,
} from './income-tax-groups';

const studyMonthsSchema = createGroupSchema({ perFullTimeMonth: dollarsSchema, perPartTimeMonth: dollarsSchema });
const dependantsShape = { basic: dollarsSchema, perChild: dollarsSchema, childUnderAge: z.int() };
// `partner` is the amount for a spouse or, without one, for an eligible dependant.
const familyShape = { ...dependantsShape, partner: dollarsSchema, perSenior: dollarsSchema };

/** A province has a rule when it has the rule's group. */
export const provinceSchema = z.strictObject({
  ...t1JurisdictionShape,
  minimumTax: createGroupSchema({ federalShare: rateSchema }),
  educationAmount: studyMonthsSchema.optional(),
  textbookAmount: studyMonthsSchema.optional(),
  seniorSupplement: amountGroupSchema.optional(),
  childAmount: createGroupSchema({
    perChild: dollarsSchema,
    underAge: z.int(),
    excludesEligibleDependant: z.boolean(),
    isTransferable: z.boolean(),
  }).optional(),
  childCareAmount: createGroupSchema({ shareOfDeduction: rateSchema }).optional(),
  familyTaxBenefit: createGroupSchema({
    ...familyShape,
    perDisability: dollarsSchema,
    reductionRate: rateSchema,
  }).optional(),
  supplementalCredit: createGroupSchema(thresholdRateShape).optional(),
  individualReduction: createGroupSchema({ max: dollarsSchema, ...phaseOutShape }).optional(),
  familyReduction: createGroupSchema({
    ...familyShape,
    ...phaseOutShape,
    familyThreshold: dollarsSchema,
    isTransferable: z.boolean(),
  }).optional(),
  seniorCredit: createGroupSchema({ amount: dollarsSchema, taxableIncomeUnder: dollarsSchema }).optional(),
  surtax: createGroupSchema({ tiers: z.array(z.strictObject(thresholdRateShape)) }).optional(),
  taxReduction: createGroupSchema({ ...dependantsShape, perDisability: dollarsSchema, multiplier: z.int() }).optional(),
  liftCredit: createGroupSchema({
    rate: rateSchema,
    max: dollarsSchema,
    familyThreshold: dollarsSchema,
    ...phaseOutShape,
  }).optional(),
  healthPremium: createGroupSchema({ tiers: z.array(cappedTierSchema) }).optional(),
  careCredit: createGroupSchema({
    maxRate: rateSchema,
    dropPerStep: rateSchema,
    maxIncome: dollarsSchema,
    bands: z.array(z.strictObject({ ...thresholdRateShape, step: dollarsSchema })),
  }).optional(),
  costOfLivingCredit: createGroupSchema({
    brackets: bracketsSchema,
    max: dollarsSchema,
    minimumPerAdult: dollarsSchema,
    singleParent: cappedTierSchema.optional(),
  }).optional(),
});

export const tableSchema = createTableSchema({
  provinces: z.record(provinceCodeSchema.exclude(['QC']), provinceSchema),
});
