import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, provinceCodeSchema } from './common';

export const jurisdictionSchema = z.enum([...provinceCodeSchema.options, 'FED']);

export const tableSchema = createTableSchema({
  /** The day before the next round of increases, whose amounts are not in the table. */
  lastCoveredDate: isoDateSchema,
  jurisdictions: z.record(
    jurisdictionSchema,
    createGroupSchema({ steps: z.array(z.strictObject({ from: isoDateSchema, hourly: dollarsSchema })).min(1) }),
  ),
});
