import { z } from 'zod';

import { createGroupSchema, createTableSchema } from './common';

export const tableSchema = createTableSchema({
  superficialLoss: createGroupSchema({ windowDays: z.int() }),
  principalResidence: createGroupSchema({ bonusYears: z.int(), flippedIfHeldUnderDays: z.int() }),
});
