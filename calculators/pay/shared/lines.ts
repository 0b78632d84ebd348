import { createRateStep, type Line, type Working, type WorkingStep } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { Cents } from '@/engine/money';
import type { TerritorialPayrollTax } from '@/engine/payroll';
import { asMoney, type Figure } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

/** Options for a deduction that most people do not have. */
export const OPTIONAL_DEDUCTION = { role: 'subtract', hideWhenZero: true } as const;

export function createMoneyStep(label: Message, amount: Cents): WorkingStep {
  return { label, figure: asMoney(amount) };
}

export function createProductStep(factor: Figure | number, amount: Cents, product: Cents): WorkingStep {
  return createMoneyStep(reportMessages.product({ left: factor, right: asMoney(amount) }), product);
}

export function createQuotientStep(dividend: Cents, divisor: Figure | number, quotient: Cents): WorkingStep {
  return createMoneyStep(reportMessages.quotient({ left: asMoney(dividend), right: divisor }), quotient);
}

/** Line options for a working that links to no rate group. */
export function createWorkingOption(...steps: WorkingStep[]): { working: Working } {
  return { working: { steps } };
}

export function createPayrollTaxLine({ rate, base, amount }: TerritorialPayrollTax): Line {
  return createMoneyLine(payMessages, 'payrollTax', amount, {
    ...OPTIONAL_DEDUCTION,
    working: { steps: [createRateStep(rate, base, amount)], rateGroup: 'payrollWithholding' },
  });
}

/** `refund` is negative for a balance owing. */
export function createRefundLine(refund: Cents, options?: { working: Working }): Line {
  const label = refund < 0 ? payMessages.balanceOwing : payMessages.refund;
  return { key: 'refund', label, figure: asMoney(refund), ...options };
}
