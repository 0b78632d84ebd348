import { calculatePayment, calculatePresentValue, getPeriodicRate } from '../amortization';
import { type GrowthProjection, projectGrowth } from '../growth';
import {
  addCents,
  ceilToCents,
  type Cents,
  divideCents,
  getExcess,
  negateCents,
  subtractCents,
  toCents,
  ZERO_CENTS,
} from '../money';
import { MONTHS_PER_YEAR } from '../periods';

/** Amounts are monthly and in today's dollars, except `savings`. Ages are whole years. */
export interface RetirementPlan {
  age: number;
  retirementAge: number;
  lifespan: number;
  savings: Cents;
  contribution: Cents;
  /** After tax. */
  spending: Cents;
  /** Before tax, paid from `pensionAge` or retirement, whichever is later. */
  pensions: Cents;
  pensionAge: number;
  /** The average rate on pensions and withdrawals. Below 1. */
  taxRate: number;
  annualReturn: number;
  inflation: number;
}

export interface RetirementOutlook {
  realRate: number;
  grossIncome: Cents;
  /** Once pensions are paid. Until then, savings cover all of `grossIncome`. */
  withdrawal: Cents;
  requiredSavings: Cents;
  projectedSavings: Cents;
  /** The extra monthly contribution that closes the shortfall. Null without one, or with no time left to save. */
  extraContribution: Cents | null;
  /** The age at which savings run out, or null if they last to `lifespan`. */
  depletionAge: number | null;
  projection: GrowthProjection;
}

export function calculateRetirementOutlook(plan: RetirementPlan): RetirementOutlook {
  const { age, retirementAge, lifespan } = plan;
  const realRate = (1 + plan.annualReturn) / (1 + plan.inflation) - 1;
  const grossIncome = divideCents(plan.spending, 1 - plan.taxRate);
  const withdrawal = getExcess(grossIncome, plan.pensions);
  const requiredSavings = calculateRequiredSavings(plan, { realRate, grossIncome, withdrawal });

  const growthTerms = { openingBalance: plan.savings, annualRate: realRate, periodsPerYear: MONTHS_PER_YEAR };
  const projection = projectGrowth({
    ...growthTerms,
    periodCount: (lifespan - age) * MONTHS_PER_YEAR,
    cashFlow: ({ yearIndex }) => {
      if (age + yearIndex < retirementAge) return { deposit: plan.contribution };
      return { withdrawal: age + yearIndex < plan.pensionAge ? grossIncome : withdrawal };
    },
  });
  const { years, shortfallPeriodIndex } = projection;
  const savingYears = retirementAge - age;
  const canSaveMore = savingYears > 0 && shortfallPeriodIndex !== null;

  return {
    realRate,
    grossIncome,
    withdrawal,
    requiredSavings,
    projectedSavings: years[savingYears - 1]?.closingBalance ?? plan.savings,
    extraContribution: canSaveMore
      ? getExcess(calculateRequiredContribution(plan, requiredSavings, realRate), plan.contribution)
      : null,
    depletionAge: shortfallPeriodIndex === null ? null : age + Math.floor(shortfallPeriodIndex / MONTHS_PER_YEAR),
    projection,
  };
}

/** The present value at retirement of every withdrawal. */
function calculateRequiredSavings(
  { retirementAge, pensionAge, lifespan }: RetirementPlan,
  { realRate, grossIncome, withdrawal }: Pick<RetirementOutlook, 'realRate' | 'grossIncome' | 'withdrawal'>,
): Cents {
  const monthlyRate = getPeriodicRate(realRate, 1, MONTHS_PER_YEAR);
  const yearsBeforePensions = Math.max(0, Math.min(pensionAge, lifespan) - retirementAge);
  // Withdrawals are negative cash flows, so rounding their value down never leaves the last one short.
  return subtractCents(
    ZERO_CENTS,
    calculatePresentValue(negateCents(withdrawal), monthlyRate, (lifespan - retirementAge) * MONTHS_PER_YEAR),
    calculatePresentValue(subtractCents(withdrawal, grossIncome), monthlyRate, yearsBeforePensions * MONTHS_PER_YEAR),
  );
}

/** Rounded up, so that it does reach `requiredSavings`. */
function calculateRequiredContribution(plan: RetirementPlan, requiredSavings: Cents, realRate: number): Cents {
  const yearCount = plan.retirementAge - plan.age;
  const monthlyRate = getPeriodicRate(realRate, 1, MONTHS_PER_YEAR);
  const shortfallToday = getExcess(ceilToCents(requiredSavings / (1 + realRate) ** yearCount), plan.savings);
  const contribution = calculatePayment(shortfallToday, monthlyRate, yearCount * MONTHS_PER_YEAR);
  const isSufficient = calculatePresentValue(contribution, monthlyRate, yearCount * MONTHS_PER_YEAR) >= shortfallToday;
  return isSufficient ? contribution : addCents(contribution, toCents(0.01));
}
