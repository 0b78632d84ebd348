import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { calculatePresentValue } from '../amortization';
import {
  addCents,
  ceilToDollars,
  type Cents,
  divideCents,
  floorToCents,
  floorToDollars,
  getRatio,
  minCents,
  multiplyCents,
  subtractCents,
} from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { calculatePaymentPlan, type MortgageTerms, type PaymentPlan } from './repayment';

const { stressTest, debtService } = mortgageRulesTable;

export interface Household {
  annualIncome: Cents;
  annualPropertyTax: Cents;
  monthlyHeating: Cents;
  monthlyCondoFees: Cents;
  monthlySiteRent: Cents;
  monthlyDebtPayments: Cents;
  /** Credit cards and unsecured lines of credit. */
  revolvingBalances: Cents;
}

export type MonthlyTerms = Omit<MortgageTerms, 'frequency'>;

export interface DebtServiceRatio {
  name: 'gds' | 'tds';
  monthlyCosts: Cents;
  ratio: number;
  limit: number;
  /** The monthly costs that the limit allows. */
  allowance: Cents;
  /** Negative when the limit is exceeded. */
  margin: Cents;
}

export interface Assessment {
  household: Household;
  /** The rate and payment that the ratios were tested at. */
  plan: PaymentPlan;
  monthlyIncome: Cents;
  monthlyPropertyTax: Cents;
  countedCondoFees: Cents;
  revolvingPayment: Cents;
  gds: DebtServiceRatio;
  tds: DebtServiceRatio;
  /** The ratio with the smaller margin. */
  binding: DebtServiceRatio;
  passes: boolean;
}

export interface DebtReduction {
  /** `paymentsAfterBalances` is the cut in monthly payments still needed once all revolving balances are repaid. */
  kind: 'payments' | 'balances' | 'paymentsAfterBalances';
  amount: Cents;
}

export function getQualifyingRate(contractRate: number): { bufferedRate: number; rate: number } {
  const bufferedRate = contractRate + stressTest.buffer;
  return { bufferedRate, rate: Math.max(bufferedRate, stressTest.floor) };
}

function measureRatio(name: DebtServiceRatio['name'], monthlyCosts: Cents, annualIncome: Cents): DebtServiceRatio {
  const limit = name === 'gds' ? debtService.maxGds : debtService.maxTds;
  const allowance = floorToCents((annualIncome * limit) / MONTHS_PER_YEAR);
  const ratio = getRatio(monthlyCosts * MONTHS_PER_YEAR, annualIncome);
  return { name, monthlyCosts, ratio, limit, allowance, margin: subtractCents(allowance, monthlyCosts) };
}

/** Tests both ratios at the rate in `terms`. */
export function assessDebtService(terms: MonthlyTerms, household: Household): Assessment {
  const plan = calculatePaymentPlan({ ...terms, frequency: 'monthly' });
  const monthlyPropertyTax = divideCents(household.annualPropertyTax, MONTHS_PER_YEAR);
  const countedCondoFees = multiplyCents(household.monthlyCondoFees, debtService.condoFeeShare);
  const revolvingPayment = multiplyCents(household.revolvingBalances, debtService.revolvingBalanceShare);
  const housingCosts = addCents(
    plan.payment,
    monthlyPropertyTax,
    household.monthlyHeating,
    countedCondoFees,
    household.monthlySiteRent,
  );
  const totalCosts = addCents(housingCosts, household.monthlyDebtPayments, revolvingPayment);

  const gds = measureRatio('gds', housingCosts, household.annualIncome);
  const tds = measureRatio('tds', totalCosts, household.annualIncome);
  const binding = tds.margin < gds.margin ? tds : gds;
  return {
    household,
    plan,
    monthlyIncome: divideCents(household.annualIncome, MONTHS_PER_YEAR),
    monthlyPropertyTax,
    countedCondoFees,
    revolvingPayment,
    gds,
    tds,
    binding,
    passes: binding.margin >= 0,
  };
}

export function runStressTest(terms: MonthlyTerms, household: Household): Assessment {
  return assessDebtService({ ...terms, rate: getQualifyingRate(terms.rate).rate }, household);
}

/** The lowest annual income, in whole dollars, that meets both limits. */
export function calculateRequiredIncome({ gds, tds }: Assessment): Cents {
  return ceilToDollars(MONTHS_PER_YEAR * Math.max(gds.monthlyCosts / gds.limit, tds.monthlyCosts / tds.limit));
}

/** Each reduction passes on its own. Empty when none is needed, or when housing costs alone fail. */
export function listDebtReductions({ passes, household, revolvingPayment, gds, tds }: Assessment): DebtReduction[] {
  if (passes || gds.margin < 0) return [];
  const { monthlyDebtPayments, revolvingBalances } = household;
  const excess = subtractCents(tds.monthlyCosts, tds.allowance);
  const reductions: DebtReduction[] = [];
  if (excess <= monthlyDebtPayments) reductions.push({ kind: 'payments', amount: excess });
  if (excess <= revolvingPayment) {
    const maxBalances = (revolvingPayment - excess) / debtService.revolvingBalanceShare;
    const amount = minCents(ceilToDollars(revolvingBalances - maxBalances), revolvingBalances);
    reductions.push({ kind: 'balances', amount });
  }
  return reductions.length > 0
    ? reductions
    : [{ kind: 'paymentsAfterBalances', amount: subtractCents(excess, revolvingPayment) }];
}

/** The largest principal up to `loanLimit`, in whole dollars, that passes. Null when other costs leave no room. */
export function calculateMaxPrincipal({ plan, binding }: Assessment, loanLimit: Cents): Cents | null {
  const maxPayment = addCents(plan.payment, binding.margin);
  if (maxPayment <= 0) return null;
  const presentValue = calculatePresentValue(maxPayment, plan.periodicRate, plan.periodCount);
  return floorToDollars(Math.min(presentValue, loanLimit));
}
