import type { Calculator } from '@/calculators/model';

export const mortgageCalculators: readonly Calculator[] = [];
