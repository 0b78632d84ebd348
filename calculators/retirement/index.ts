import type { Calculator } from '@/calculators/model';

export const retirementCalculators: readonly Calculator[] = [];
