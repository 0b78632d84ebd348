import { z } from 'zod';

import { bracketsSchema, createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';

/** `notchRate` applies to payroll above the exemption. Past `notchUpTo`, `fullRate` applies to all of it. */
const notchedTaxSchema = createGroupSchema({
  exemption: dollarsSchema,
  notchUpTo: dollarsSchema,
  notchRate: rateSchema,
  fullRate: rateSchema,
});
const slidingRateSchema = z.strictObject({ intercept: rateSchema, perMillion: rateSchema });

export const tableSchema = createTableSchema({
  /** Not marginal: the payroll before the exemption selects one rate. */
  ontario: createGroupSchema({ exemption: dollarsSchema, rateByPayroll: bracketsSchema }),
  ontarioExemptionLimit: createGroupSchema({ maxPayroll: dollarsSchema }),
  britishColumbia: notchedTaxSchema,
  manitoba: notchedTaxSchema,
  newfoundland: createGroupSchema({ exemption: dollarsSchema, rate: rateSchema }),
  quebecHealthFund: createGroupSchema({
    lowPayroll: dollarsSchema,
    highPayroll: dollarsSchema,
    general: slidingRateSchema,
    primary: slidingRateSchema,
  }),
  quebecLabourStandards: createGroupSchema({ rate: rateSchema, maxPayPerEmployee: dollarsSchema }),
});
