import type { ProvinceCode } from '@/constants/provinces';
import { filingTable } from '@/rates/filing';

import { calculateReturn, getLineAmount, type ReturnPart, type TaxReturn } from './income-tax';
import { getFederalInstalmentThreshold } from './instalments';
import { addCents, type Cents, subtractCents, sumCents, toCents, ZERO_CENTS } from './money';

interface SoleProprietor {
  province: ProvinceCode;
  /** Negative for a loss. */
  profit: Cents;
  salary: Cents;
  otherIncome: Cents;
  rrspDeduction: Cents;
  age: number | null;
  drugPlanMonths: number;
}

export interface SelfEmploymentYear {
  taxReturn: TaxReturn;
  /** Tax and contributions on the salary alone, which the employer is taken to have withheld. */
  withheld: Record<'tax' | 'contributions', Cents>;
  /** What each government's instalment test looks at. */
  netTaxOwing: Record<'federal' | 'quebec', Cents>;
  /** Paid by instalments too, but outside the test. */
  contributionsPayable: Cents;
  exceedsInstalmentThreshold: boolean;
}

function sumContributionsPayable(balance: ReturnPart): Cents {
  const lineIds = ['cppPayable', 'qpipPayable', 'healthFund', 'drugPremium'] as const;
  return sumCents(lineIds.map((id) => getLineAmount(balance, id)));
}

function getNetTaxOwing(balance: ReturnPart | undefined): Cents {
  return balance ? subtractCents(balance.total, sumContributionsPayable(balance)) : ZERO_CENTS;
}

export function calculateSelfEmploymentYear({
  province,
  profit,
  salary,
  ...person
}: SoleProprietor): SelfEmploymentYear {
  const salaryOnly = calculateReturn({ province, person: { age: person.age, employmentIncome: salary } }).person;
  const taxWithheld =
    province === 'QC'
      ? { taxWithheld: salaryOnly.federalTax, quebecTaxWithheld: salaryOnly.provincialTax }
      : { taxWithheld: salaryOnly.totalTax };
  const taxReturn = calculateReturn({
    province,
    person: { ...person, ...taxWithheld, employmentIncome: salary, selfEmploymentIncome: profit },
  }).person;

  const netTaxOwing = { federal: getNetTaxOwing(taxReturn.balance), quebec: getNetTaxOwing(taxReturn.quebec?.balance) };
  return {
    taxReturn,
    withheld: {
      tax: salaryOnly.totalTax,
      contributions: addCents(salaryOnly.cpp, salaryOnly.ei, taxReturn.contributions.qpipOnEmployment.amount),
    },
    netTaxOwing,
    contributionsPayable: sumContributionsPayable(taxReturn.quebec?.balance ?? taxReturn.balance),
    exceedsInstalmentThreshold:
      netTaxOwing.federal > getFederalInstalmentThreshold(province) ||
      netTaxOwing.quebec > toCents(filingTable.quebec.instalmentThreshold),
  };
}
