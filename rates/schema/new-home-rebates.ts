import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, rateSchema } from './common';

const dateRangeSchema = z.strictObject({ from: isoDateSchema, to: isoDateSchema });
const phaseOutShape = { fullUpTo: dollarsSchema, nilAt: dollarsSchema };
/** `max` includes the ordinary rebate of the same tax. */
const programShape = { share: rateSchema, max: dollarsSchema };
const phasedProgramShape = { ...programShape, phaseOut: z.strictObject(phaseOutShape) };

export const tableSchema = createTableSchema({
  agreementDates: dateRangeSchema,
  federal: createGroupSchema(phasedProgramShape),
  federalFirstTime: createGroupSchema({ ...phasedProgramShape, agreements: dateRangeSchema }),
  ontario: createGroupSchema(programShape),
  ontarioFirstTime: createGroupSchema(phasedProgramShape),
  ontarioEnhanced: createGroupSchema({ ...phasedProgramShape, agreements: dateRangeSchema }),
  ontarioPayment: createGroupSchema(programShape),
  ontarioPaymentPhaseOut: createGroupSchema(phaseOutShape),
  quebec: createGroupSchema(phasedProgramShape),
  novaScotia: createGroupSchema(programShape),
});
