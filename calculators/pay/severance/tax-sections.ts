import { createRateStep, type Line, type Section, type WorkingStep } from '@/calculators/model';
import {
  createMoneyStep,
  createPayrollTaxLine,
  createWorkingOption,
  OPTIONAL_DEDUCTION,
} from '@/calculators/pay/shared/lines';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { addCents, type Cents, subtractCents, sumAmounts } from '@/engine/money';
import type { TerminationTax } from '@/engine/payroll/termination-tax';
import type { RatedAmount } from '@/engine/rated-amount';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/severance';

function createFlatTaxSteps(taxes: readonly RatedAmount[]): WorkingStep[] {
  return taxes.map(({ rate, base, amount }) => createRateStep(rate, base, amount));
}

/** What is withheld from the payment, beside what is finally owed on it. */
export function createTaxSections(
  tax: TerminationTax,
  payment: Cents,
  sentToRrsp: Cents,
): { totals: Line[]; sections: Section[] } {
  const { regularCheque, chequeWithPayInLieu, flatTaxes, comparison, payrollTax } = tax;
  const addedDeductions = subtractCents(chequeWithPayInLieu.totalDeductions, regularCheque.totalDeductions);
  const withheldOnNotice = addCents(addedDeductions, sumAmounts(flatTaxes.onPayInLieu));
  const withheldOnAllowance = sumAmounts(flatTaxes.onAllowance);
  const netNow = subtractCents(payment, withheldOnNotice, withheldOnAllowance, sentToRrsp);
  const netFinal = subtractCents(payment, comparison.change.netCharges, payrollTax.amount, sentToRrsp);

  const paymentLine = createMoneyLine(messages, 'payment', payment);
  const rrspLine = createMoneyLine(payMessages, 'sentToRrsp', sentToRrsp, OPTIONAL_DEDUCTION);
  const netNowLine = createMoneyLine(messages, 'netNow', netNow, { role: 'total' });
  const netFinalLine = createMoneyLine(messages, 'netFinal', netFinal, { role: 'total' });
  const withheldLines = [
    createMoneyLine(messages, 'withheldOnNotice', withheldOnNotice, {
      ...OPTIONAL_DEDUCTION,
      ...createWorkingOption(
        createMoneyStep(messages.deductionsWith, chequeWithPayInLieu.totalDeductions),
        createMoneyStep(messages.deductionsWithout, regularCheque.totalDeductions),
        ...createFlatTaxSteps(flatTaxes.onPayInLieu),
      ),
    }),
    createMoneyLine(messages, 'withheldOnAllowance', withheldOnAllowance, {
      ...OPTIONAL_DEDUCTION,
      working: { steps: createFlatTaxSteps(flatTaxes.onAllowance), rateGroup: 'payrollWithholding' },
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
