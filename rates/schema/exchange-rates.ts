import { z } from 'zod';

import { createGroupSchema, createTableSchema, isoDateSchema } from './common';

export const tableSchema = createTableSchema({
  daily: createGroupSchema({
    asOf: isoDateSchema,
    cadPerUnit: z.record(z.string().regex(/^[A-Z]{3}$/), z.number().positive()),
  }),
});
