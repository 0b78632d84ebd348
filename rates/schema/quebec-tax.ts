import { z } from 'zod';

import { bracketsSchema, createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';
import {
  cappedTierSchema,
  familyTypeSchema,
  jurisdictionShape,
  limitsByAgeSchema,
  maxGroupSchema,
  medicalSupplementSchema,
  phaseOutShape,
  rateGroupSchema,
  thresholdRateShape,
  workCreditShape,
} from './income-tax-groups';

const drugScaleSchema = z.strictObject({
  exemptionsByChildCount: z.array(dollarsSchema).min(1),
  brackets: bracketsSchema,
});

export const tableSchema = createTableSchema({
  ...jurisdictionShape,
  scheduleB: createGroupSchema({
    livingAlone: dollarsSchema,
    age: dollarsSchema,
    retirementIncomeMax: dollarsSchema,
    retirementIncomeMultiplier: z.number().positive(),
    ...phaseOutShape,
  }),
  workersDeduction: createGroupSchema({ rate: rateSchema, max: dollarsSchema }),
  careerExtension: createGroupSchema({ minimumAge: z.int(), ...workCreditShape }),
  medical: createGroupSchema({ rate: rateSchema, familyIncomeRate: rateSchema }),
  tuition: createGroupSchema({ rate: rateSchema, feesMustExceed: dollarsSchema }),
  unionDues: rateGroupSchema,
  studentLoanInterest: rateGroupSchema,
  minimumTax: createGroupSchema({ rate: rateSchema, exemption: dollarsSchema }),
  healthFund: createGroupSchema({ tiers: z.array(cappedTierSchema) }),
  drugPremiumLimit: maxGroupSchema,
  drugPremiumScale: createGroupSchema({ single: drugScaleSchema, couple: drugScaleSchema }),
  childCareCredit: createGroupSchema({ ratesByFamilyIncome: bracketsSchema, limitsByAge: limitsByAgeSchema }),
  childCareDisability: createGroupSchema({ limit: dollarsSchema }),
  workPremium: createGroupSchema({
    reductionRate: rateSchema,
    byFamilyType: z.record(familyTypeSchema, z.strictObject({ floor: dollarsSchema, ...thresholdRateShape })),
  }),
  medicalSupplement: medicalSupplementSchema,
  seniorAssistance: createGroupSchema({
    minimumAge: z.int(),
    perSenior: dollarsSchema,
    coupleThreshold: dollarsSchema,
    ...phaseOutShape,
  }),
});
