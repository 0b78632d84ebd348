import type { ProvinceCode } from '@/constants/provinces';

import { calculatePensionTiers, calculatePremiumsOnPay } from '../contributions';
import { type Cents, getExcess, roundToCents, ZERO_CENTS } from '../money';
import { calculateReturn } from './calculate-return';
import type { Taxpayer } from './household';
import { getLineAmount } from './tax-return';

type Withholding = Record<
  'taxWithheld' | 'quebecTaxWithheld' | 'cppWithheld' | 'cpp2Withheld' | 'eiWithheld' | 'qpipWithheld',
  Cents
>;

/** What the slips of one full-year employer would show: the tax and contributions due on the pay alone. */
export function estimateWithholding(
  province: ProvinceCode,
  taxpayer: Taxpayer,
  firstTierWithheld: Cents | null,
): Withholding {
  const { age, pensionableMonths, employmentIncome, quebecEmploymentIncome, rppContributions, unionDues } = taxpayer;
  const person = { age, pensionableMonths, employmentIncome, quebecEmploymentIncome, rppContributions, unionDues };
  const { federalTax, provincial } = calculateReturn({ province, person }).person;
  const { firstTier, secondTier } = calculatePensionTiers(province, person, 'employment');
  const { ei, qpip } = calculatePremiumsOnPay(province, person);
  // The payroll formulas leave out Ontario's LIFT credit and Quebec's credit for dues.
  const provincialTax =
    provincial.total + getLineAmount(provincial, 'liftCredit') + getLineAmount(provincial, 'unionDuesCredit');
  return {
    taxWithheld: province === 'QC' ? federalTax : roundToCents(federalTax + provincialTax),
    quebecTaxWithheld: province === 'QC' ? roundToCents(provincialTax) : ZERO_CENTS,
    cppWithheld: firstTier.amount,
    // Too much in the first tier means several employers, none of which may have reached the second.
    cpp2Withheld: getExcess(secondTier.amount, getExcess(firstTierWithheld ?? ZERO_CENTS, firstTier.amount)),
    eiWithheld: roundToCents(ei.amount),
    qpipWithheld: roundToCents(qpip.amount),
  };
}
