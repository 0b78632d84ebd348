import { z } from 'zod';

import { createGroupSchema, createTableSchema, isoDateSchema, rateSchema } from './common';

const classSchema = z.string().regex(/^\d+(\.\d)?$/);
const multiplierSchema = createGroupSchema({ multiplier: z.number().positive() });

export const tableSchema = createTableSchema({
  /** Declining-balance classes only. */
  classes: createGroupSchema({ rates: z.record(classSchema, rateSchema), closedToAdditions: z.array(classSchema) }),
  halfYearRule: multiplierSchema,
  acceleratedIncentive: multiplierSchema,
  fullWriteOff: createGroupSchema({ classes: z.array(classSchema) }),
  proposedWriteOff: createGroupSchema({ acquiredFrom: isoDateSchema, excludedClasses: z.array(classSchema) }),
});
