import { z } from 'zod';

import { createGroupSchema, createTableSchema, rateSchema } from './common';

export const tableSchema = createTableSchema({
  minimum: createGroupSchema({
    /** Below the first age of `factors`, the factor is 1 / (earlyFactorAge − age). */
    earlyFactorAge: z.int(),
    factors: z.array(z.strictObject({ age: z.int(), factor: rateSchema })),
  }),
});
