import type { Calculator } from '@/calculators/model';

import { cppEi } from './cpp-ei';
import { incomeTax } from './income-tax';
import { marginalRate } from './marginal-rate';
import { provinceComparison } from './province-comparison';
import { rrspTaxSavings } from './rrsp-tax-savings';
import { taxReturn } from './tax-return';

export const taxCalculators: readonly Calculator[] = [
  incomeTax,
  taxReturn,
  marginalRate,
  provinceComparison,
  rrspTaxSavings,
  cppEi,
];
