import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, provinceCodeSchema, rateSchema } from './common';

/** Not marginal: the last band that the price reaches applies to the whole taxable amount. */
const bandsSchema = z.array(z.strictObject({ from: dollarsSchema, rate: rateSchema }));
const bandGroupSchema = createGroupSchema({ dealer: bandsSchema, private: bandsSchema });

export const tableSchema = createTableSchema({
  luxuryTax: createGroupSchema({ threshold: dollarsSchema, rateOnPrice: rateSchema, rateOnExcess: rateSchema }),
  bcPassenger: bandGroupSchema,
  bcZeroEmission: bandGroupSchema,
  bcNonPassenger: bandGroupSchema,
  /** PST charged at this rate or more is part of the GST base. */
  gstOnPst: createGroupSchema({ fromPstRate: rateSchema }),
  privateSale: createGroupSchema({
    rates: z.record(provinceCodeSchema.exclude(['BC']), rateSchema),
    saskatchewanExemptUpTo: dollarsSchema,
  }),
});
