import type { Calculator } from '@/calculators/model';

export const taxCalculators: readonly Calculator[] = [];
