import { z } from 'zod';

import {
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  pricePhaseOutShape,
  rateSchema,
} from './common';

const dateRangeSchema = z.strictObject({ from: isoDateSchema, to: isoDateSchema });
/** `max` includes the ordinary rebate of the same tax. */
const programShape = { share: rateSchema, max: dollarsSchema };
const phasedProgramShape = { ...programShape, phaseOut: z.strictObject(pricePhaseOutShape) };

export const tableSchema = createTableSchema({
  agreementDates: dateRangeSchema,
  federal: createGroupSchema(phasedProgramShape),
  federalFirstTime: createGroupSchema({ ...phasedProgramShape, agreements: dateRangeSchema }),
  ontario: createGroupSchema(programShape),
  ontarioFirstTime: createGroupSchema(phasedProgramShape),
  ontarioEnhanced: createGroupSchema({ ...phasedProgramShape, agreements: dateRangeSchema }),
  ontarioPayment: createGroupSchema(programShape),
  ontarioPaymentPhaseOut: createGroupSchema(pricePhaseOutShape),
  quebec: createGroupSchema(phasedProgramShape),
  novaScotia: createGroupSchema(programShape),
});
