import type { Calculator } from '@/calculators/model';

import { adjustedCostBase } from './adjusted-cost-base';
import { canadaChildBenefit } from './canada-child-benefit';
import { capitalGains } from './capital-gains';
import { childCareDeduction } from './child-care-deduction';
import { dividendTax } from './dividend-tax';
import { donationCredit } from './donation-credit';
import { groceriesBenefit } from './groceries-benefit';
import { homeSale } from './home-sale';
import { lateFiling } from './late-filing';
import { medicalExpenses } from './medical-expenses';
import { rentalIncome } from './rental-income';
import { salesTax } from './sales-tax';
import { taxInstalments } from './tax-instalments';
import { tuitionCredit } from './tuition-credit';
import { workersBenefit } from './workers-benefit';

export const taxTopicCalculators: readonly Calculator[] = [
  salesTax,
  capitalGains,
  dividendTax,
  adjustedCostBase,
  homeSale,
  rentalIncome,
  donationCredit,
  medicalExpenses,
  childCareDeduction,
  tuitionCredit,
  canadaChildBenefit,
  groceriesBenefit,
  workersBenefit,
  taxInstalments,
  lateFiling,
];
