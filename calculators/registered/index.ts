import type { Calculator } from '@/calculators/model';

import { fhsa } from './fhsa';
import { homeBuyersPlan } from './home-buyers-plan';
import { resp } from './resp';
import { rrspGrowth } from './rrsp-growth';
import { rrspRoom } from './rrsp-room';
import { rrspVsTfsa } from './rrsp-vs-tfsa';
import { rrspWithdrawal } from './rrsp-withdrawal';
import { tfsaGrowth } from './tfsa-growth';
import { tfsaRoom } from './tfsa-room';

export const registeredCalculators: readonly Calculator[] = [
  rrspGrowth,
  tfsaGrowth,
  resp,
  fhsa,
  rrspVsTfsa,
  rrspRoom,
  tfsaRoom,
  rrspWithdrawal,
  homeBuyersPlan,
];
