import type { Calculator } from '@/calculators/model';

import { cppPension } from './cpp-pension';
import { cppStartAge } from './cpp-start-age';
import { gis } from './gis';
import { oasClawback } from './oas-clawback';
import { oasPension } from './oas-pension';
import { pensionSplitting } from './pension-splitting';
import { retirementIncome } from './retirement-income';
import { retirementSavings } from './retirement-savings';
import { rrifMinimum } from './rrif-minimum';

export const retirementCalculators: readonly Calculator[] = [
  cppPension,
  cppStartAge,
  oasPension,
  oasClawback,
  gis,
  rrifMinimum,
  retirementIncome,
  retirementSavings,
  pensionSplitting,
];
