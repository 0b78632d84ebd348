import type { z } from 'zod';

import type { ProvinceCode } from '@/constants/provinces';

import table from './2026/provincial-tax.json';
import type { provinceSchema } from './schema/provincial-tax';

/** JSON imports widen string literals. */
type Widened<Value> = Value extends string ? string : { [Key in keyof Value]: Widened<Value[Key]> };

export type ProvincialRates = Widened<z.infer<typeof provinceSchema>>;

/** The groups behind non-refundable credits. The federal table has this shape too. */
export type CreditRates = Omit<ProvincialRates, 'minimumTax'>;

export const provincialTaxTable: { provinces: Record<Exclude<ProvinceCode, 'QC'>, ProvincialRates> } = table;
