import type { ProvinceCode } from '@/constants/provinces';
import { payrollRulesTable } from '@/rates/payroll-rules';

import type { Cents } from '../money';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

export type TerritorialPayrollTax = RatedAmount;

const PAYROLL_TAX_RATES: Partial<Record<ProvinceCode, number>> = payrollRulesTable.territorialPayrollTax.rates;

/** The Northwest Territories and Nunavut take this from the employee, on pay and taxable benefits. */
export function calculateTerritorialPayrollTax(province: ProvinceCode, base: Cents): TerritorialPayrollTax {
  const rate = PAYROLL_TAX_RATES[province] ?? 0;
  return createRatedAmount(rate, base);
}
