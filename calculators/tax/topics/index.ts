import type { Calculator } from '@/calculators/model';

import { salesTax } from './sales-tax';

export const taxTopicCalculators: readonly Calculator[] = [salesTax];
