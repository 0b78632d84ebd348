import { z } from 'zod';

import {
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';

const rates = { small: rateSchema, general: rateSchema, limit: dollarsSchema };
const phaseRangeSchema = createGroupSchema({ from: z.number(), to: z.number() });

export const tableSchema = createTableSchema({
  federal: createGroupSchema(rates),
  /** As of January 1. */
  provincial: createGroupSchema({ rates: z.record(provinceCodeSchema, z.strictObject(rates)) }),
  /** At most one per province. A change that is not prorated applies to fiscal years that begin on or after it. */
  smallRateChanges: z.array(
    createGroupSchema({
      province: provinceCodeSchema,
      rate: rateSchema,
      effectiveDate: isoDateSchema,
      prorated: z.boolean(),
    }),
  ),
  passiveIncomeReduction: phaseRangeSchema,
  passiveIncomeExemptions: createGroupSchema({ provinces: z.array(provinceCodeSchema) }),
  taxableCapitalReduction: phaseRangeSchema,
  quebecPaidHours: phaseRangeSchema,
  investmentIncome: createGroupSchema({
    federalRate: rateSchema,
    refundableRate: rateSchema,
    eligibleDividendFactor: rateSchema,
  }),
});
