import { z } from 'zod';

import { createGroupSchema, createTableSchema, isoDateSchema, rateSchema } from './common';

const indexSchema = z.number().positive();

export const tableSchema = createTableSchema({
  annual: createGroupSchema({ firstYear: z.int(), averages: z.array(indexSchema) }),
  latestMonth: createGroupSchema({ date: isoDateSchema, index: indexSchema, indexYearEarlier: indexSchema }),
  inflationTarget: createGroupSchema({ rate: rateSchema }),
}).refine(
  ({ annual, latestMonth }) => latestMonth.date.startsWith(String(annual.firstYear + annual.averages.length)),
  'latestMonth must be in the year after the last annual average',
);
