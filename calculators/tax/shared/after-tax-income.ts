import { createRateStep, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import type { ProvinceCode } from '@/constants/provinces';
import { calculateReturn, type Taxpayer } from '@/engine/income-tax';
import { subtractCents, ZERO_CENTS } from '@/engine/money';
import { calculateTerritorialPayrollTax } from '@/engine/payroll/territorial-tax';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/tax/income-tax';

export type YearResult = ReturnType<typeof calculateYear>;

/** The territories' payroll tax is not on the return, but it does come out of pay. */
export function calculateYear(province: ProvinceCode, person: Taxpayer) {
  const taxReturn = calculateReturn({ province, person }).person;
  const payrollTax = calculateTerritorialPayrollTax(province, person.employmentIncome ?? ZERO_CENTS);
  return {
    province,
    taxReturn,
    payrollTax,
    afterTaxIncome: subtractCents(taxReturn.afterTaxIncome, payrollTax.amount),
  };
}

export function createAfterTaxLines({ taxReturn, payrollTax, afterTaxIncome }: YearResult): Line[] {
  return [
    createMoneyLine(messages, 'cashIncome', taxReturn.cashIncome),
    ...createChargeLines(taxReturn, 'subtract'),
    createMoneyLine(payMessages, 'payrollTax', payrollTax.amount, {
      role: 'subtract',
      hideWhenZero: true,
      working: { steps: [createRateStep(payrollTax.rate, payrollTax.base, payrollTax.amount)] },
    }),
    createMoneyLine(messages, 'afterTaxIncome', afterTaxIncome, { role: 'total' }),
  ];
}
