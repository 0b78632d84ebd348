import type { Calculator } from '@/calculators/model';

export const everydayCalculators: readonly Calculator[] = [];
