import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { splitIntoBrackets, sumBracketSlices } from '../brackets';
import { getLineAmount, type TaxReturn } from '../income-tax';
import { addCents, type Cents, roundToCents, subtractCents, sumCents } from '../money';

const { earningsExemption } = oldAgeSecurityTable.incomeTest;

export interface GisIncome {
  earnings: Cents;
  exemptEarnings: Cents;
  testedIncome: Cents;
}

/** Each spouse has an exemption of their own on work income. */
export function calculateGisIncome(otherIncome: Cents, earningsByPerson: readonly Cents[]): GisIncome {
  const earnings = sumCents(earningsByPerson);
  const exemptEarnings = sumCents(
    earningsByPerson.map((amount) => roundToCents(sumBracketSlices(splitIntoBrackets(amount, earningsExemption)))),
  );
  return { earnings, exemptEarnings, testedIncome: subtractCents(addCents(otherIncome, earnings), exemptEarnings) };
}

/** One person's income as the income test sorts it, from a return that claims no deductions. */
export function getGisIncomeSources(taxReturn: TaxReturn): { otherIncome: Cents; earnings: Cents } {
  const { total } = taxReturn.income;
  const employmentIncome = getLineAmount(total, 'employmentIncome');
  return {
    otherIncome: subtractCents(
      total.total,
      employmentIncome,
      getLineAmount(total, 'oasPension'),
      getLineAmount(total, 'gisBenefits'),
    ),
    earnings: subtractCents(employmentIncome, taxReturn.cpp, taxReturn.ei),
  };
}
