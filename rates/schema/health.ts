import { z } from 'zod';

import { createGroupSchema, createTableSchema } from './common';

const bySexSchema = z.strictObject({ female: z.number(), male: z.number() });

export const tableSchema = createTableSchema({
  bmi: createGroupSchema({
    classStarts: z.record(z.string(), z.number().nonnegative()),
    minAge: z.int(),
    olderAdultAge: z.int(),
  }),
  waist: createGroupSchema({ increasedRiskFromCm: bySexSchema }),
  calories: createGroupSchema({
    perKg: z.number(),
    perCm: z.number(),
    perYearOfAge: z.number(),
    constant: bySexSchema,
    minStudiedAge: z.int(),
    maxStudiedAge: z.int(),
    activityFactors: z.record(z.string(), z.number().min(1)),
  }),
  calorieGoals: createGroupSchema({ minimumPerDay: bySexSchema, dailyCaloriesPerWeeklyPound: z.int() }),
  pregnancy: createGroupSchema({ daysFromLastPeriod: z.int(), daysFromConception: z.int(), assumedCycleDays: z.int() }),
  trimesters: createGroupSchema({ secondFromWeek: z.int(), thirdFromWeek: z.int() }),
});
