import { z } from 'zod';

import { createGroupSchema, createTableSchema } from './common';

const sizesSchema = z.record(z.string(), z.number().positive());

export const tableSchema = createTableSchema({
  canadian: createGroupSchema({
    metres: sizesSchema,
    squareMetres: sizesSchema,
    kilograms: sizesSchema,
    litres: sizesSchema,
  }),
  usAndKitchen: createGroupSchema({ litres: sizesSchema }),
});
