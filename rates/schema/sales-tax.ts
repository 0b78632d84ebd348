import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, provinceCodeSchema, rateSchema } from './common';

export const tableSchema = createTableSchema({
  rates: createGroupSchema({
    federal: rateSchema,
    provinces: z.record(
      provinceCodeSchema,
      z.strictObject({ gst: rateSchema, hst: rateSchema, pst: rateSchema, qst: rateSchema }),
    ),
  }),
  cashRounding: createGroupSchema({ nearest: dollarsSchema }),
  smallSupplier: createGroupSchema({ threshold: dollarsSchema }),
});
