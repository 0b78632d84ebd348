import type { Calculator } from '@/calculators/model';

import { adjustedCostBase } from './adjusted-cost-base';
import { canadaChildBenefit } from './canada-child-benefit';
import { groceriesBenefit } from './groceries-benefit';
import { lateFiling } from './late-filing';
import { salesTax } from './sales-tax';
import { taxInstalments } from './tax-instalments';

export const taxTopicCalculators: readonly Calculator[] = [
  salesTax,
  adjustedCostBase,
  canadaChildBenefit,
  groceriesBenefit,
  taxInstalments,
  lateFiling,
];
