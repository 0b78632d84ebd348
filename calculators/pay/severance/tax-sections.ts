import { createRateStep, type Line, type Section } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { type Cents, subtractCents } from '@/engine/money';
import type { TerminationTax } from '@/engine/payroll/termination-tax';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/severance';

import { createMoneyStep, createPayrollTaxLine, OPTIONAL_DEDUCTION, withSteps } from '../shared/lines';

/** What is withheld from the payment, beside what is finally owed on it. */
export function createTaxSections(
  tax: TerminationTax,
  payment: Cents,
  sentToRrsp: Cents,
): { totals: Line[]; sections: Section[] } {
  const { regularCheque, chequeWithPayInLieu, allowanceInCash, allowanceWithholding, comparison, payrollTax } = tax;
  const withheldOnNotice = subtractCents(chequeWithPayInLieu.totalDeductions, regularCheque.totalDeductions);
  const netNow = subtractCents(payment, withheldOnNotice, allowanceWithholding.total, sentToRrsp);
  const netFinal = subtractCents(payment, comparison.change.netCharges, payrollTax.amount, sentToRrsp);
  const allowanceSteps = [allowanceWithholding.federal, allowanceWithholding.quebec].flatMap((part) =>
    part ? [createRateStep(part.rate, allowanceInCash, part.amount)] : [],
  );

  const paymentLine = createMoneyLine(messages, 'payment', payment);
  const rrspLine = createMoneyLine(payMessages, 'sentToRrsp', sentToRrsp, OPTIONAL_DEDUCTION);
  const netNowLine = createMoneyLine(messages, 'netNow', netNow, { role: 'total' });
  const netFinalLine = createMoneyLine(messages, 'netFinal', netFinal, { role: 'total' });
  const withheldLines = [
    createMoneyLine(messages, 'withheldOnNotice', withheldOnNotice, {
      ...OPTIONAL_DEDUCTION,
      ...withSteps(
        createMoneyStep(messages.deductionsWith, chequeWithPayInLieu.totalDeductions),
        createMoneyStep(messages.deductionsWithout, regularCheque.totalDeductions),
      ),
    }),
    createMoneyLine(messages, 'withheldOnAllowance', allowanceWithholding.total, {
      ...OPTIONAL_DEDUCTION,
      working: { steps: allowanceSteps, rateGroup: 'payrollWithholding' },
    }),
  ];
  const owedLines = [
    ...createDifferenceLines(comparison, { direction: 'cost', role: 'subtract' }),
    createPayrollTaxLine(payrollTax),
  ];
  return {
    totals: [netNowLine, netFinalLine],
    sections: [
      { title: payMessages.withheldSection, lines: [paymentLine, ...withheldLines, rrspLine, netNowLine] },
      { title: payMessages.finalSection, lines: [paymentLine, ...owedLines, rrspLine, netFinalLine] },
    ],
  };
}
