import type { Calculator } from '@/calculators/model';

import { budget } from './budget';
import { carLease } from './car-lease';
import { carLoan } from './car-loan';
import { compoundInterest } from './compound-interest';
import { creditCardPayoff } from './credit-card-payoff';
import { debtPayoff } from './debt-payoff';
import { dividendIncome } from './dividend-income';
import { emergencyFund } from './emergency-fund';
import { gic } from './gic';
import { investmentFees } from './investment-fees';
import { lineOfCredit } from './line-of-credit';
import { loanComparison } from './loan-comparison';
import { netWorth } from './net-worth';
import { personalLoan } from './personal-loan';
import { rateOfReturn } from './rate-of-return';
import { savingsGoal } from './savings-goal';
import { studentLoan } from './student-loan';

export const loanCalculators: readonly Calculator[] = [
  carLoan,
  carLease,
  personalLoan,
  studentLoan,
  creditCardPayoff,
  lineOfCredit,
  debtPayoff,
  loanComparison,
  compoundInterest,
  gic,
  dividendIncome,
  netWorth,
  budget,
  savingsGoal,
  emergencyFund,
  investmentFees,
  rateOfReturn,
];
