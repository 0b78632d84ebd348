import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { type Cents, getExcess, maxCents, multiplyCents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

export const MORTGAGE_TYPES = ['fixed', 'variable', 'open'] as const;

export interface EarlyRepayment {
  mortgageType: (typeof MORTGAGE_TYPES)[number];
  balance: Cents;
  /** The part of the balance that the lender accepts without a charge. */
  privilege: Cents;
  rate: number;
  monthsLeft: number;
  /** The lender's current rate for the term nearest `monthsLeft`. */
  lenderRate: number;
  /** The discount off the posted rate at signing, for lenders that deduct it from `lenderRate`. */
  discount: number;
  /** True once the Interest Act limits the charge to months of interest. */
  isChargeCapped: boolean;
}

export interface Penalty {
  chargedBalance: Cents;
  interestCharge: Cents;
  differential: { comparisonRate: number; rateGap: number; amount: Cents } | null;
  amount: Cents;
}

export function calculatePenalty(repayment: EarlyRepayment): Penalty {
  const { mortgageType, rate, monthsLeft } = repayment;
  const chargedBalance = mortgageType === 'open' ? ZERO_CENTS : getExcess(repayment.balance, repayment.privilege);
  const interestCharge = multiplyCents(
    chargedBalance,
    (rate * mortgageRulesTable.prepaymentCharge.monthsOfInterest) / MONTHS_PER_YEAR,
  );
  if (mortgageType !== 'fixed' || repayment.isChargeCapped)
    return { chargedBalance, interestCharge, differential: null, amount: interestCharge };

  const comparisonRate = Math.max(0, repayment.lenderRate - repayment.discount);
  const rateGap = Math.max(0, rate - comparisonRate);
  const differential = {
    comparisonRate,
    rateGap,
    amount: multiplyCents(chargedBalance, (rateGap * monthsLeft) / MONTHS_PER_YEAR),
  };
  return { chargedBalance, interestCharge, differential, amount: maxCents(interestCharge, differential.amount) };
}
