import { projectGrowth } from '../growth';
import { addCents, type Cents, getExcess, multiplyCents, roundToCents, subtractCents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { getYearEndBalance, type Repayment } from './repayment';

interface TenureScenario {
  price: Cents;
  /** The down payment and closing costs, which the renter invests instead. */
  cashNeeded: Cents;
  /** With monthly payments. */
  mortgage: Repayment;
  monthlyRent: Cents;
  /** Property tax, upkeep, insurance and condo fees in the first year. */
  monthlyOwnerCosts: Cents;
  yearCount: number;
  homeGrowth: number;
  rentGrowth: number;
  inflation: number;
  annualReturn: number;
  sellingCostRate: number;
}

interface TenureYear {
  homeValue: Cents;
  sellingCosts: Cents;
  mortgageBalance: Cents;
  ownerInvestments: Cents;
  ownerNetWorth: Cents;
  renterNetWorth: Cents;
}

export interface TenureComparison {
  years: readonly TenureYear[];
  lastYear: TenureYear;
  renterDeposits: Cents;
  renterGrowth: Cents;
  /** The year from which buying stays ahead until the end, or null if it ends behind. */
  breakEvenYear: number | null;
}

/** Both households spend the same each month: whichever has the lower housing cost invests the difference. */
export function compareTenures(scenario: TenureScenario): TenureComparison {
  const { mortgage, yearCount } = scenario;
  const monthlyCosts = Array.from({ length: yearCount * MONTHS_PER_YEAR }, (_, monthIndex) => {
    const yearIndex = Math.floor(monthIndex / MONTHS_PER_YEAR);
    const ownerCosts = scenario.monthlyOwnerCosts * (1 + scenario.inflation) ** yearIndex;
    return {
      owning: roundToCents(ownerCosts + (mortgage.rows[monthIndex]?.payment ?? 0)),
      renting: multiplyCents(scenario.monthlyRent, (1 + scenario.rentGrowth) ** yearIndex),
    };
  });
  const projectInvestments = (openingBalance: Cents, deposits: readonly Cents[]) =>
    projectGrowth({
      openingBalance,
      annualRate: scenario.annualReturn,
      periodsPerYear: MONTHS_PER_YEAR,
      periodCount: deposits.length,
      cashFlow: ({ periodIndex }) => ({ deposit: deposits[periodIndex] }),
    });
  const renter = projectInvestments(
    scenario.cashNeeded,
    monthlyCosts.map(({ owning, renting }) => getExcess(owning, renting)),
  );
  const owner = projectInvestments(
    ZERO_CENTS,
    monthlyCosts.map(({ owning, renting }) => getExcess(renting, owning)),
  );

  function getYear(year: number): TenureYear {
    const homeValue = multiplyCents(scenario.price, (1 + scenario.homeGrowth) ** year);
    const sellingCosts = multiplyCents(homeValue, scenario.sellingCostRate);
    const mortgageBalance = getYearEndBalance(mortgage, year);
    const ownerInvestments = owner.years[year - 1]?.closingBalance ?? ZERO_CENTS;
    const ownerNetWorth = subtractCents(addCents(homeValue, ownerInvestments), sellingCosts, mortgageBalance);
    const renterNetWorth = renter.years[year - 1]?.closingBalance ?? ZERO_CENTS;
    return { homeValue, sellingCosts, mortgageBalance, ownerInvestments, ownerNetWorth, renterNetWorth };
  }

  const years = Array.from({ length: yearCount }, (_, index) => getYear(index + 1));
  const lastYearBehind = years.map((year) => year.ownerNetWorth < year.renterNetWorth).lastIndexOf(true) + 1;
  return {
    years,
    lastYear: getYear(yearCount),
    renterDeposits: renter.deposits,
    renterGrowth: renter.growth,
    breakEvenYear: lastYearBehind === yearCount ? null : lastYearBehind + 1,
  };
}
