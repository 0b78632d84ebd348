import { z } from 'zod';

import type { Provenance } from '../provenance';
import {
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';

const thresholdRateSchema = z.strictObject({ threshold: dollarsSchema, rate: rateSchema });

const formulaSchema = createGroupSchema({
  brackets: z.array(z.strictObject({ upTo: dollarsSchema.nullable(), rate: rateSchema, constant: dollarsSchema })),
  creditRate: rateSchema,
  basicAmount: z.strictObject({
    max: dollarsSchema,
    phaseOut: z.strictObject({ from: dollarsSchema, to: dollarsSchema, min: dollarsSchema }).optional(),
  }),
  /** A claim of exactly this amount is raised to `basicAmount` without a new TD1. */
  supersededBasicAmount: dollarsSchema.optional(),
  employmentAmount: dollarsSchema.optional(),
  /** Indexed by claim code. */
  claimByCode: z.array(dollarsSchema).length(11).optional(),
  labourFundCredit: z.strictObject({ rate: rateSchema, max: dollarsSchema }).optional(),
  supplementalCredit: thresholdRateSchema.optional(),
  surtaxes: z.array(thresholdRateSchema).optional(),
  familyReduction: z.strictObject({ basic: dollarsSchema, perDependant: dollarsSchema, multiple: z.int() }).optional(),
  lowIncomeReduction: thresholdRateSchema.extend({ amount: dollarsSchema, incomeLimit: dollarsSchema }).optional(),
});

export type WithholdingFormula = Omit<z.infer<typeof formulaSchema>, keyof Provenance>;

/** A mid-year edition lists only the formulas that it replaces. */
export const tableSchema = createTableSchema({
  firstPayDate: isoDateSchema,
  lastPayDate: isoDateSchema,
  /** True until results of the CRA's online calculator have been compared with the edition. */
  isProvisional: z.boolean(),
  federal: formulaSchema.optional(),
  provinces: z.partialRecord(provinceCodeSchema.exclude(['QC']), formulaSchema),
  /** Only for a year that has no contributions table of its own. */
  contributions: createGroupSchema({
    cpp: z.strictObject({
      exemption: dollarsSchema,
      ympe: dollarsSchema,
      yampe: dollarsSchema,
      baseRate: rateSchema,
      firstAdditionalRate: rateSchema,
      secondAdditionalRate: rateSchema,
    }),
    ei: z.strictObject({ maxInsurable: dollarsSchema, rate: rateSchema }),
  }).optional(),
});

export type ContributionFigures = Omit<NonNullable<z.infer<typeof tableSchema>['contributions']>, keyof Provenance>;
