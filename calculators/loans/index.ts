import type { Calculator } from '@/calculators/model';

export const loanCalculators: readonly Calculator[] = [];
