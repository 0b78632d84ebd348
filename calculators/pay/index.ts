import type { Calculator } from '@/calculators/model';

import { bonus } from './bonus';
import { contractorRate } from './contractor-rate';
import { eiBenefits } from './ei-benefits';
import { holidayPay } from './holiday-pay';
import { hourlySalary } from './hourly-salary';
import { jobOffers } from './job-offers';
import { netToGross } from './net-to-gross';
import { overtime } from './overtime';
import { parentalLeave } from './parental-leave';
import { paycheque } from './paycheque';
import { raise } from './raise';
import { secondJob } from './second-job';
import { selfEmployment } from './self-employment';
import { severance } from './severance';
import { takeHomePay } from './take-home-pay';
import { vacationPay } from './vacation-pay';

export const payCalculators: readonly Calculator[] = [
  takeHomePay,
  paycheque,
  netToGross,
  hourlySalary,
  overtime,
  vacationPay,
  holidayPay,
  bonus,
  raise,
  selfEmployment,
  contractorRate,
  jobOffers,
  secondJob,
  severance,
  eiBenefits,
  parentalLeave,
];
