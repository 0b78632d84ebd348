import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';

export const tableSchema = createTableSchema({
  quebecFormula: createGroupSchema({
    /** One for each bracket of the Quebec return. */
    bracketConstants: z.array(dollarsSchema),
    labourFundCredit: z.strictObject({ rate: rateSchema, max: dollarsSchema }),
    smallBonus: z.strictObject({ annualPayUpTo: dollarsSchema, rate: rateSchema }),
  }),
  smallBonus: createGroupSchema({ annualIncomeUpTo: dollarsSchema, combinedRate: rateSchema, federalRate: rateSchema }),
  federalLumpSum: createGroupSchema({ outsideQuebec: bracketsSchema, inQuebec: bracketsSchema }),
  quebecLumpSum: createGroupSchema({ registeredPlanRate: rateSchema, otherPayments: bracketsSchema }),
  territorialPayrollTax: createGroupSchema({ rates: z.partialRecord(provinceCodeSchema, rateSchema) }),
});
