import type { ProvinceCode } from '@/constants/provinces';
import { payrollRulesTable } from '@/rates/payroll-rules';

import { type Cents, multiplyCents } from '../money';

export interface TerritorialPayrollTax {
  rate: number;
  base: Cents;
  amount: Cents;
}

const PAYROLL_TAX_RATES: Partial<Record<ProvinceCode, number>> = payrollRulesTable.territorialPayrollTax.rates;

/** The Northwest Territories and Nunavut take this from the employee, on pay and taxable benefits. */
export function computeTerritorialPayrollTax(province: ProvinceCode, base: Cents): TerritorialPayrollTax {
  const rate = PAYROLL_TAX_RATES[province] ?? 0;
  return { rate, base, amount: multiplyCents(base, rate) };
}
