import type { Calculator } from '@/calculators/model';

import { currency } from './currency';

export const everydayCalculators: readonly Calculator[] = [currency];
