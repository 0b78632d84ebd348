import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  rateSchema,
} from './common';

const limitsSchema = z.array(z.strictObject({ year: z.int(), amount: dollarsSchema }));

const basicGrantShape = {
  rate: rateSchema,
  annualRoom: dollarsSchema,
  annualMaxWithCatchUp: dollarsSchema,
  lifetimeMax: dollarsSchema,
  lastAge: z.int(),
};

/** The tier that family income falls in sets one rate for the whole of `maxContribution`. */
const additionalGrantSchema = createGroupSchema({ maxContribution: dollarsSchema, tiers: bracketsSchema });

export const tableSchema = createTableSchema({
  rrsp: createGroupSchema({ earnedIncomeRate: rateSchema, limits: limitsSchema, lastAge: z.int() }),
  rrspDeadline: createGroupSchema({ date: isoDateSchema }),
  rrspExcess: createGroupSchema({ cushion: dollarsSchema, monthlyTaxRate: rateSchema }),
  tfsa: createGroupSchema({ limits: limitsSchema, firstAge: z.int(), excessMonthlyTaxRate: rateSchema }),
  fhsa: createGroupSchema({
    firstYear: z.int(),
    annualLimit: dollarsSchema,
    lifetimeLimit: dollarsSchema,
    maxCarryForward: dollarsSchema,
    maxYearsOpen: z.int(),
    lastAge: z.int(),
  }),
  homeBuyersPlan: createGroupSchema({
    limit: dollarsSchema,
    repaymentYears: z.int(),
    yearsToFirstRepayment: z.int(),
    extendedGrace: z.strictObject({ firstYear: z.int(), lastYear: z.int(), yearsToFirstRepayment: z.int() }),
  }),
  resp: createGroupSchema({ lifetimeLimit: dollarsSchema }),
  cesg: createGroupSchema({
    ...basicGrantShape,
    lateStart: z.strictObject({ age: z.int(), minTotal: dollarsSchema, minPerYear: dollarsSchema, minYears: z.int() }),
  }),
  additionalCesg: additionalGrantSchema,
  qesi: createGroupSchema(basicGrantShape),
  additionalQesi: additionalGrantSchema,
});
