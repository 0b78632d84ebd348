import type { Calculator } from '@/calculators/model';

export const businessCalculators: readonly Calculator[] = [];
