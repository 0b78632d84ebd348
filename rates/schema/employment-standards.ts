import { z } from 'zod';

import type { Provenance } from '../provenance';
import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, rateSchema } from './common';
import { jurisdictionSchema } from './minimum-wage';

const countSchema = z.int().nonnegative();
const doubleTimeSchema = z.strictObject({ afterHours: countSchema, multiplier: z.number() }).optional();

const overtimeRuleSchema = createGroupSchema({
  from: isoDateSchema,
  dailyHours: countSchema.nullable(),
  /** The daily threshold on a four-day schedule. */
  compressedDailyHours: countSchema.optional(),
  weeklyHours: countSchema,
  multiplier: z.number(),
  doubleTime: doubleTimeSchema,
  isBasedOnMinimumWage: z.boolean(),
});

const vacationRuleSchema = createGroupSchema({
  from: isoDateSchema,
  tiers: z
    .array(
      z.strictObject({
        completedYears: countSchema,
        weeks: countSchema,
        numerator: countSchema,
        denominator: countSchema,
      }),
    )
    .refine((tiers) => tiers[0]?.completedYears === 0, 'the first tier must have completedYears: 0'),
});

const holidayPayRuleSchema = createGroupSchema({
  from: isoDateSchema,
  lookbackDays: countSchema,
  /** Null where the wages are divided by the days worked. */
  shareOfWages: rateSchema.nullable(),
  /** Whether steady hours earn a normal day's pay instead of the formula. */
  paysNormalDay: z.boolean(),
  endsBeforeHolidayWeek: z.boolean().optional(),
  includesVacationPay: z.boolean().optional(),
  includesOvertime: z.boolean(),
  workedMultiplier: z.number(),
  isAlsoPaidWhenWorked: z.boolean(),
  doubleTime: doubleTimeSchema,
  commission: z.strictObject({ divisor: countSchema, lookbackDays: countSchema }).optional(),
  eligibility: z.strictObject({
    daysEmployed: countSchema.optional(),
    daysWorkedInYear: countSchema.optional(),
    daysPaid: z.strictObject({ count: countSchema, outOf: countSchema }).optional(),
    usualWeekday: z.strictObject({ weeksWorked: countSchema, outOf: countSchema }).optional(),
    /** How many of the two scheduled shifts on either side of the holiday must be worked. */
    requiredAdjacentShifts: countSchema.max(2),
  }),
});

const noticeRuleSchema = createGroupSchema({
  from: isoDateSchema,
  mustExceedStep: z.boolean(),
  steps: z.array(z.strictObject({ months: countSchema, days: countSchema, weeks: countSchema })),
});

export type OvertimeRule = Omit<z.infer<typeof overtimeRuleSchema>, keyof Provenance>;
export type HolidayPayRule = Omit<z.infer<typeof holidayPayRuleSchema>, keyof Provenance>;

/** Each jurisdiction's versions of a rule, in ascending order of `from`. */
function createVersionsSchema<Rule extends z.ZodType>(ruleSchema: Rule) {
  return z.record(jurisdictionSchema, z.array(ruleSchema).min(1));
}

export const tableSchema = createTableSchema({
  firstCoveredDate: isoDateSchema,
  lastCoveredDate: isoDateSchema,
  overtime: createVersionsSchema(overtimeRuleSchema),
  vacation: createVersionsSchema(vacationRuleSchema),
  holidayPay: createVersionsSchema(holidayPayRuleSchema),
  notice: createVersionsSchema(noticeRuleSchema),
  federalSeverance: createGroupSchema({
    minServiceMonths: countSchema,
    daysPerYear: countSchema,
    minDays: countSchema,
  }),
  ontarioSeverance: createGroupSchema({
    minServiceMonths: countSchema,
    minEmployerPayroll: dollarsSchema,
    minEmployeesInClosure: countSchema,
    weeksPerYear: countSchema,
    maxWeeks: countSchema,
  }),
});
