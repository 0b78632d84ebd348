import type { Calculator } from '@/calculators/model';

export const payCalculators: readonly Calculator[] = [];
