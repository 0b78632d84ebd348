import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, rateSchema } from './common';

const limits = { salesLimit: dollarsSchema, creditRate: rateSchema, creditCeiling: dollarsSchema };

/**
 * Rows are where the business is established and columns where the sale is made, both in the order of `taxRates`.
 * A negative rate is a credit.
 */
const remittanceRatesSchema = z.array(z.array(z.number()).length(4)).length(4);

export const tableSchema = createTableSchema({
  federal: createGroupSchema({
    ...limits,
    resaleCostShare: rateSchema,
    taxRates: z.array(rateSchema).length(4),
    services: remittanceRatesSchema,
    resale: remittanceRatesSchema,
  }),
  quebec: createGroupSchema({ ...limits, services: rateSchema, resale: rateSchema }),
});
