import { addCents, type Cents, divideCents, roundToCents, subtractCents, sumCents } from './money';

/** The money that moves in one period. All amounts are positive. */
interface CashFlow {
  deposit?: Cents;
  /** Money added by someone else, such as a government grant. */
  grant?: Cents;
  /** Limited to the balance. */
  withdrawal?: Cents;
}

/** Indexes count from 0. */
interface GrowthPeriod {
  periodIndex: number;
  yearIndex: number;
  indexInYear: number;
  yearOpeningBalance: Cents;
}

export interface GrowthPlan {
  openingBalance: Cents;
  /** Nominal, and above -100%. With the default compounding it is the effective yearly return. */
  annualRate: number;
  /** Defaults to 1. */
  compoundingsPerYear?: number;
  /** How often money moves. */
  periodsPerYear: number;
  periodCount: number;
  /** When in the period money moves. Defaults to `end`. */
  timing?: 'start' | 'end';
  /** A function is called once per period, in order. */
  cashFlow?: CashFlow | ((period: GrowthPeriod) => CashFlow);
}

/** closingBalance = openingBalance + deposits + grants + growth − withdrawals, to the cent. */
interface GrowthTotals {
  openingBalance: Cents;
  deposits: Cents;
  grants: Cents;
  growth: Cents;
  withdrawals: Cents;
  closingBalance: Cents;
}

export interface GrowthProjection extends GrowthTotals {
  /** The last year is partial when `periodCount` is not a multiple of `periodsPerYear`. */
  years: GrowthTotals[];
  /** The index of the first period whose withdrawal exceeded the balance, or null. */
  shortfallPeriodIndex: number | null;
}

export function getEffectiveAnnualRate(annualRate: number, compoundingsPerYear: number): number {
  return (1 + annualRate / compoundingsPerYear) ** compoundingsPerYear - 1;
}

/** The balance is carried unrounded and rounded at each year's end, so the result matches the closed formulas. */
export function projectGrowth(plan: GrowthPlan): GrowthProjection {
  const { openingBalance, periodsPerYear, periodCount, timing = 'end', cashFlow = {} } = plan;
  const growthFactor =
    (1 + getEffectiveAnnualRate(plan.annualRate, plan.compoundingsPerYear ?? 1)) ** (1 / periodsPerYear);
  const years: GrowthTotals[] = [];
  let shortfallPeriodIndex: number | null = null;
  let balance: number = openingBalance;

  for (let yearIndex = 0; yearIndex * periodsPerYear < periodCount; yearIndex++) {
    const yearOpeningBalance = roundToCents(balance);
    const firstIndex = yearIndex * periodsPerYear;
    const flows = { deposits: 0, grants: 0, withdrawals: 0 };

    for (
      let periodIndex = firstIndex;
      periodIndex < Math.min(periodCount, firstIndex + periodsPerYear);
      periodIndex++
    ) {
      const flow =
        typeof cashFlow === 'function'
          ? cashFlow({ periodIndex, yearIndex, indexInYear: periodIndex - firstIndex, yearOpeningBalance })
          : cashFlow;
      const { deposit = 0, grant = 0, withdrawal = 0 } = flow;

      if (timing === 'end') balance *= growthFactor;
      balance += deposit + grant;
      const withdrawn = withdrawal > balance ? roundToCents(balance) : withdrawal;
      if (withdrawn < withdrawal) shortfallPeriodIndex ??= periodIndex;
      balance = Math.max(0, balance - withdrawal);
      if (timing === 'start') balance *= growthFactor;

      flows.deposits += deposit;
      flows.grants += grant;
      flows.withdrawals += withdrawn;
    }
    years.push(createTotals(yearOpeningBalance, flows, roundToCents(balance)));
  }

  const totalFlows = {
    deposits: sumCents(years.map((year) => year.deposits)),
    grants: sumCents(years.map((year) => year.grants)),
    withdrawals: sumCents(years.map((year) => year.withdrawals)),
  };
  return { ...createTotals(openingBalance, totalFlows, roundToCents(balance)), years, shortfallPeriodIndex };
}

function createTotals(
  openingBalance: Cents,
  flows: Record<'deposits' | 'grants' | 'withdrawals', number>,
  closingBalance: Cents,
): GrowthTotals {
  const deposits = roundToCents(flows.deposits);
  const grants = roundToCents(flows.grants);
  const withdrawals = roundToCents(flows.withdrawals);
  const growth = subtractCents(addCents(closingBalance, withdrawals), openingBalance, deposits, grants);
  return { openingBalance, deposits, grants, growth, withdrawals, closingBalance };
}

/** What `amount`, received `yearCount` years from now, would buy today. */
export function toTodaysDollars(amount: Cents, inflationRate: number, yearCount: number): Cents {
  return divideCents(amount, (1 + inflationRate) ** yearCount);
}

/** What costs `amount` today will cost in `yearCount` years. */
export function toFutureDollars(amount: Cents, inflationRate: number, yearCount: number): Cents {
  return roundToCents(amount * (1 + inflationRate) ** yearCount);
}
