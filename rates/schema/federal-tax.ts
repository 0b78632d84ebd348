import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';
import {
  dividendGroupSchema,
  familyTypeSchema,
  limitsByAgeSchema,
  medicalSupplementSchema,
  rateGroupSchema,
  t1JurisdictionShape,
  thresholdRateShape,
  workCreditShape,
} from './income-tax-groups';

const workCreditsSchema = z.record(familyTypeSchema, z.strictObject(workCreditShape));

export const tableSchema = createTableSchema({
  ...t1JurisdictionShape,
  ages: createGroupSchema({ adult: z.int(), senior: z.int() }),
  dividendGrossUp: dividendGroupSchema,
  capitalGains: createGroupSchema({ inclusionRate: rateSchema }),
  lifetimeExemption: createGroupSchema({ maxGain: dollarsSchema }),
  pensionSplitting: createGroupSchema({ maxShare: rateSchema }),
  childCare: createGroupSchema({
    limitsByAge: limitsByAgeSchema,
    disabilityLimit: dollarsSchema,
    earnedIncomeShare: z.strictObject({ numerator: z.int(), denominator: z.int() }),
  }),
  northernResidents: createGroupSchema({ perDay: dollarsSchema, perDaySoleClaimant: dollarsSchema }),
  northernResidentsLimit: createGroupSchema({ netIncomeShare: rateSchema }),
  eiRepayment: createGroupSchema(thresholdRateShape),
  tuitionLimits: createGroupSchema({ feesMustExceed: dollarsSchema, transferMax: dollarsSchema }),
  donationLimit: createGroupSchema({ netIncomeShare: rateSchema, carryForwardYears: z.int() }),
  topUpCredit: createGroupSchema(thresholdRateShape),
  minimumTax: createGroupSchema({
    rate: rateSchema,
    exemption: dollarsSchema,
    gainsInclusionRate: rateSchema,
    donationCreditShare: rateSchema,
    carryForwardYears: z.int(),
  }),
  minimumTaxAdjustments: createGroupSchema({
    creditShare: rateSchema,
    deductionShare: rateSchema,
    lossShare: rateSchema,
    exemptGainsInclusionRate: rateSchema,
  }),
  workersBenefitEligibility: createGroupSchema({ minimumAge: z.int(), maxStudyWeeks: z.int() }),
  workersBenefit: z.record(
    z.enum(['standard', 'AB', 'NU', 'QC']),
    createGroupSchema({
      secondEarnerExemption: dollarsSchema,
      sharedDisabilityReductionRate: rateSchema,
      basic: workCreditsSchema,
      disability: workCreditsSchema,
    }),
  ),
  medicalSupplement: medicalSupplementSchema,
  quebecAbatement: rateGroupSchema,
});
