import type { Calculator } from '@/calculators/model';

export const registeredCalculators: readonly Calculator[] = [];
