import { calculateReturn, type TaxReturn } from '../income-tax';
import { type Cents, getExcess, minCents, subtractCents, ZERO_CENTS } from '../money';
import { calculateTerritorialPayrollTax } from '../payroll';
import type { RatedAmount } from '../rated-amount';
import { findLargestInteger } from '../solver';
import { calculateCorporateTax, type CorporateTax, type Corporation } from './corporate-tax';
import { calculateEmployerCost } from './employer-cost';

/** A corporation whose only shareholder is also its only employee. */
interface OwnerCompany extends Pick<Corporation, 'province' | 'paidHours'> {
  /** Before the owner's pay and corporate tax. */
  profit: Cents;
}

export interface OwnerPay {
  salary: Cents;
  employerCost: Cents;
  corporateTax: CorporateTax;
  /** The profit left after the salary, its costs and corporate tax. */
  surplus: Cents;
  personalReturn: TaxReturn;
  territorialPayrollTax: RatedAmount;
  /** The owner's cash after everything that they pay personally. */
  kept: Cents;
}

/** An owner who controls the company is not insurable under EI. */
function calculateSalaryCost({ province }: OwnerCompany, salary: Cents): Cents {
  return calculateEmployerCost({ province, salary, isEiExempt: true }).total;
}

/** The largest salary that the profit covers, with the employer's contributions. */
export function findLargestSalary(company: OwnerCompany): Cents {
  const isAffordable = (salary: Cents) => salary + calculateSalaryCost(company, salary) <= company.profit;
  return findLargestInteger(ZERO_CENTS, company.profit, isAffordable) ?? ZERO_CENTS;
}

/** `salary` must not exceed `findLargestSalary(company)`. */
export function calculateOwnerPay(
  company: OwnerCompany,
  salary: Cents,
  surplusUse: 'dividends' | 'retained',
): OwnerPay {
  const { province, paidHours, profit } = company;
  const employerCost = calculateSalaryCost(company, salary);
  const activeIncome = subtractCents(profit, salary, employerCost);
  const corporateTax = calculateCorporateTax({ province, paidHours, activeIncome });
  const surplus = subtractCents(activeIncome, corporateTax.totalTax);
  const dividends = surplusUse === 'dividends' ? surplus : ZERO_CENTS;
  const { person: personalReturn } = calculateReturn({
    province,
    person: {
      employmentIncome: salary,
      isEiExempt: true,
      eligibleDividends: minCents(dividends, corporateTax.eligibleDividendRoom),
      nonEligibleDividends: getExcess(dividends, corporateTax.eligibleDividendRoom),
    },
  });
  const territorialPayrollTax = calculateTerritorialPayrollTax(province, salary);
  const kept = subtractCents(personalReturn.afterTaxIncome, territorialPayrollTax.amount);
  return { salary, employerCost, corporateTax, surplus, personalReturn, territorialPayrollTax, kept };
}
