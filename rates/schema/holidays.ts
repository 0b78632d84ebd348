import { z } from 'zod';

import { PROVINCE_CODES } from '@/constants/provinces';

import { createGroupSchema, createTableSchema } from './common';

const monthDaysSchema = z.record(
  z.string(),
  z.strictObject({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) }),
);

export const tableSchema = createTableSchema({
  dates: createGroupSchema({
    fixed: monthDaysSchema,
    // The third Monday of a month is the Monday on or after its 15th.
    mondayOnOrAfter: monthDaysSchema,
  }),
  paidHolidays: createGroupSchema({
    byJurisdiction: z.record(z.enum([...PROVINCE_CODES, 'FED']), z.array(z.string())),
  }),
});
