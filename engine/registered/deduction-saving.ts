import type { ProvinceCode } from '@/constants/provinces';

import { addAmounts, compareReturns, type ReturnComparison } from '../income-tax';
import { type Cents, negateCents } from '../money';

export interface DeductionSaving extends ReturnComparison {
  saving: Cents;
}

/** What deducting `amount` saves an employee who has no spouse and no other income. */
export function calculateDeductionSaving(
  { province, employmentIncome }: { province: ProvinceCode; employmentIncome: Cents },
  deduction: 'rrspDeduction' | 'fhsaDeduction',
  amount: Cents,
): DeductionSaving {
  const household = { province, person: { employmentIncome } };
  const comparison = compareReturns(household, addAmounts(household, { [deduction]: amount }));
  return { ...comparison, saving: negateCents(comparison.change.netCharges) };
}
