import type { Line, Section } from '@/calculators/model';
import { getDeductionLabels } from '@/calculators/pay/shared/deduction-labels';
import { createPayrollTaxLine, createProductStep, OPTIONAL_DEDUCTION } from '@/calculators/pay/shared/lines';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addCents } from '@/engine/money';
import {
  advanceYearToDate,
  calculateEmployerShares,
  CONTRIBUTION_KINDS,
  EMPLOYER_EI_MULTIPLE,
  type Paycheque,
} from '@/engine/payroll';
import { asMoney, asNumber, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/paycheque';
import { inputMessages } from '@/locales/calculators/pay/paycheque-inputs';
import { reportMessages } from '@/locales/report';

import type { PaychequeValues } from './inputs';
import { createCappedRateSteps, createContributionWorking, createTaxWorking } from './workings';

export function createChequeSection(cheque: Paycheque, values: PaychequeValues): Section {
  const labels = getDeductionLabels(values.province);
  const taxLines = (['federalTax', 'provincialTax'] as const).map((kind) => {
    const { amount, onBonus } = cheque[kind];
    return createMoneyLine(labels, kind, amount, {
      role: 'subtract',
      note: onBonus ? messages.includesBonusTax({ amount: asMoney(onBonus.amount) }) : undefined,
      working: createTaxWorking(kind, cheque),
    });
  });
  const contributionLines = CONTRIBUTION_KINDS.map((kind) =>
    createMoneyLine(labels, kind, cheque.contributions[kind].amount, {
      role: 'subtract',
      hideWhenZero: kind === 'cpp2' || (kind === 'qpip' && values.province !== 'QC'),
      working: createContributionWorking(kind, cheque),
    }),
  );
  return {
    title: messages.chequeSection,
    lines: [
      createMoneyLine(payMessages, 'grossPay', values.grossPay),
      createMoneyLine(inputMessages, 'cashTaxableBenefits', values.cashTaxableBenefits, { hideWhenZero: true }),
      createMoneyLine(inputMessages, 'bonus', values.bonus, { hideWhenZero: true }),
      ...taxLines,
      createMoneyLine(inputMessages, 'additionalTax', values.additionalTax, OPTIONAL_DEDUCTION),
      ...contributionLines,
      { ...createPayrollTaxLine(cheque.payrollTax), note: messages.notInPdoc },
      createMoneyLine(payMessages, 'rrsp', addCents(values.rrsp, values.bonusRrsp), OPTIONAL_DEDUCTION),
      createMoneyLine(payMessages, 'rpp', values.rpp, OPTIONAL_DEDUCTION),
      createMoneyLine(payMessages, 'unionDues', values.unionDues, OPTIONAL_DEDUCTION),
      createMoneyLine(payMessages, 'afterTaxDeductions', values.afterTaxDeductions, OPTIONAL_DEDUCTION),
      createMoneyLine(payMessages, 'netPay', cheque.netPay, { role: 'total' }),
    ],
  };
}

export function createYearToDateSection({ input, contributions }: Paycheque): Section {
  const labels = getDeductionLabels(input.province);
  const totals = advanceYearToDate(input.yearToDate, contributions);
  const lines = CONTRIBUTION_KINDS.filter((kind) => contributions[kind].rate > 0).map((kind) =>
    createMoneyLine(labels, kind, totals[kind], {
      role: 'info',
      note: messages.ofMaximum({ maximum: asShortMoney(contributions[kind].annualMaximum) }),
    }),
  );
  const earningsLine = createMoneyLine(inputMessages, 'ytdInsurable', totals.insurable, { role: 'info' });
  return { title: messages.yearToDateSection, lines: [earningsLine, ...prefixKeys('ytd', lines)] };
}

export function createEmployerSection(cheque: Paycheque): Section {
  const { ei, employerQpip } = cheque.contributions;
  const labels = getDeductionLabels(cheque.input.province);
  const shares = calculateEmployerShares(cheque);
  const lines: Line[] = [
    createMoneyLine(labels, 'cpp', shares.cpp, { note: messages.sameAsYours }),
    createMoneyLine(labels, 'cpp2', shares.cpp2, { note: messages.sameAsYours, hideWhenZero: true }),
    createMoneyLine(labels, 'ei', shares.ei, {
      working: {
        steps: [createProductStep(asNumber(EMPLOYER_EI_MULTIPLE), ei.amount, shares.ei)],
        rateGroup: 'employmentInsurance',
      },
    }),
    createMoneyLine(labels, 'qpip', shares.qpip, {
      hideWhenZero: true,
      working: { steps: createCappedRateSteps(employerQpip), rateGroup: 'parentalInsurance' },
    }),
    createMoneyLine(reportMessages, 'total', shares.total, { role: 'total' }),
  ];
  return { title: messages.employerSection, lines: prefixKeys('employer', lines) };
}
