import { z } from 'zod';

import { createGroupSchema, createTableSchema, dollarsSchema, isoDateSchema, provinceCodeSchema } from './common';

const emissionSchema = createGroupSchema({ kgPerLitre: z.number().positive() });
const incentiveShape = { amountByYear: z.record(z.string().regex(/^\d{4}$/), dollarsSchema), maxPrice: dollarsSchema };

export const tableSchema = createTableSchema({
  electricity: createGroupSchema({ asOf: isoDateSchema, dollarsPerKwh: z.record(provinceCodeSchema, dollarsSchema) }),
  gasoline: createGroupSchema({ dollarsPerLitre: dollarsSchema }),
  emissions: z.strictObject({ gasoline: emissionSchema, diesel: emissionSchema }),
  federalEvIncentive: createGroupSchema({ ...incentiveShape, from: isoDateSchema, until: isoDateSchema }),
  quebecEvIncentive: createGroupSchema(incentiveShape),
});
