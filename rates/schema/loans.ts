import { z } from 'zod';

import {
  createGroupSchema,
  createTableSchema,
  dollarsSchema,
  isoDateSchema,
  provinceCodeSchema,
  rateSchema,
} from './common';

export const tableSchema = createTableSchema({
  prime: createGroupSchema({ rate: rateSchema, effectiveDate: isoDateSchema }),
  criminalRate: createGroupSchema({ maxApr: rateSchema }),
  cardPaymentFloor: createGroupSchema({ amount: dollarsSchema }),
  quebecCardMinimum: createGroupSchema({ shareOfBalance: rateSchema }),
  federalStudentLoan: createGroupSchema({ rate: rateSchema }),
  studentLoanTerms: createGroupSchema({
    defaultMonths: z.int(),
    maxMonths: z.int(),
    withoutFederalLoan: z.array(provinceCodeSchema),
    withoutProvincialLoan: z.array(provinceCodeSchema),
  }),
  provincialStudentLoans: z.record(
    provinceCodeSchema,
    createGroupSchema({
      /** Null for an interest-free loan. */
      marginOverPrime: z.number().nullable(),
      /** The loan is interest-free only for residents. */
      requiresResidence: z.boolean(),
    }),
  ),
});
