import { z } from 'zod';

import { createGroupSchema, createTableSchema } from './common';

const numbersSchema = z.record(z.string(), z.string().min(1));

export const tableSchema = createTableSchema({
  t4: createGroupSchema({ boxes: numbersSchema }),
  rl1: createGroupSchema({ boxes: numbersSchema }),
  t1: createGroupSchema({
    lines: numbersSchema,
    payrollCreditLines: z.strictObject({ first: z.string(), last: z.string() }),
  }),
  tp1: createGroupSchema({ lines: numbersSchema }),
});
