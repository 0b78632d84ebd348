import { z } from 'zod';

import {
  bracketsSchema,
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  rateSchema,
} from './common';

const stepsSchema = z
  .array(z.strictObject({ upTo: dollarsSchema.nullable(), fee: dollarsSchema, rate: rateSchema.optional() }))
  .refine((steps) => steps.at(-1)?.upTo === null, 'the last step must have upTo: null');

const tariffSchema = z.union([
  dollarsSchema,
  z.strictObject({ base: dollarsSchema, above: dollarsSchema, unit: dollarsSchema, perUnit: dollarsSchema }),
  z.strictObject({ brackets: bracketsSchema, min: dollarsSchema, roundValueUpTo: dollarsSchema.optional() }),
  z.strictObject({ steps: stepsSchema }),
]);

const tariffGroupSchema = createGroupSchema({ title: tariffSchema, mortgage: tariffSchema });
const rangeSchema = z.strictObject({ low: dollarsSchema, high: dollarsSchema });

export const tableSchema = createTableSchema({
  alberta: tariffGroupSchema,
  manitoba: tariffGroupSchema,
  newBrunswick: tariffGroupSchema,
  newfoundlandAndLabrador: createGroupSchema({ perDocument: tariffSchema }),
  newfoundlandAndLabradorMortgageCap: createGroupSchema({ max: dollarsSchema }),
  northwestTerritories: tariffGroupSchema,
  nunavut: tariffGroupSchema,
  saskatchewan: createGroupSchema({ title: tariffSchema }),
  saskatchewanMortgage: createGroupSchema({
    editions: z.array(z.strictObject({ from: isoDateSchema, steps: stepsSchema })),
  }),
  toronto: createGroupSchema({ administrationFeeBeforeTax: dollarsSchema }),
  yukon: createGroupSchema({ title: tariffSchema, assurance: tariffSchema }),
  yukonMortgage: createGroupSchema({ steps: stepsSchema }),
  typicalServiceFees: createGroupSchema({ legal: rangeSchema, titleInsurance: rangeSchema, inspection: rangeSchema }),
});
