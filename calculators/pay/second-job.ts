import { defineCalculator, type Line, provinceInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { DEFAULT_PAY_DATE, payFrequencyInput } from '@/calculators/shared/pay-frequency';
import { createChargeLines } from '@/calculators/shared/return-charges';
import type { ProvinceCode } from '@/constants/provinces';
import type { TaxReturn } from '@/engine/income-tax';
import {
  ceilToCents,
  type Cents,
  divideCents,
  floorAtZero,
  getMagnitude,
  subtractCents,
  sumAmounts,
  sumCents,
  ZERO_CENTS,
} from '@/engine/money';
import { type Claim, listPayDates, PAYROLL_YEAR } from '@/engine/payroll';
import { calculateReturnFromSlips, calculateYearSlip, WITHHELD_KINDS, type YearSlip } from '@/engine/payroll/two-jobs';
import { asMoney, asNumber } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/second-job';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { reportMessages } from '@/locales/report';

import { getDeductionLabels } from './shared/deduction-labels';
import { createMoneyStep, createQuotientStep, createWorkingOption } from './shared/lines';
import { salaryInput } from './shared/pay-inputs';

interface ExtraTax {
  key: 'extraOnTd1' | 'extraOnQuebecForm';
  shortfall: Cents;
  amount: Cents;
}

export const secondJob = defineCalculator({
  id: 'second-job',
  inputs: {
    salary: { ...salaryInput, label: messages.salary, example: 60_000 },
    secondSalary: {
      type: 'money',
      label: messages.secondSalary,
      example: 15_000,
      quickValues: [5000, 10_000, 15_000, 25_000, 40_000],
    },
    province: provinceInput,
    frequency: { ...payFrequencyInput, label: messages.frequency },
    claimsBasicTwice: {
      type: 'switch',
      label: messages.claimsBasicTwice,
      help: messages.claimsBasicTwiceHelp,
      default: true,
    },
    paysLeft: {
      type: 'integer',
      label: messages.paysLeft,
      help: messages.paysLeftHelp,
      group: reportMessages.moreOptions,
      min: 1,
      max: 53,
      nullable: true,
    },
    rrspDeduction: { type: 'money', label: returnLineNames.rrspDeduction, group: reportMessages.moreOptions },
  },
  compute({ salary, secondSalary, province, frequency, claimsBasicTwice, paysLeft, rrspDeduction }) {
    const payDates = listPayDates(PAYROLL_YEAR, frequency, DEFAULT_PAY_DATE);
    const secondClaim: Claim = claimsBasicTwice ? { kind: 'basic' } : { kind: 'amount', amount: ZERO_CENTS };
    const mainSlip = calculateYearSlip(province, salary, payDates, { kind: 'basic' });
    const secondSlip = calculateYearSlip(province, secondSalary, payDates, secondClaim);
    const taxReturn = calculateReturnFromSlips(province, mainSlip, secondSlip, rrspDeduction);
    const { balanceOwing, netCharges } = taxReturn;
    const payCount = paysLeft ?? payDates.length;
    const extraTaxes = listExtraTaxes(taxReturn, payCount);
    const extraPerPay = sumAmounts(extraTaxes);
    const totalDue = { key: 'totalDue', label: messages.totalDue, figure: asMoney(netCharges) };
    const totalWithheld = { label: messages.totalWithheld, figure: asMoney(subtractCents(netCharges, balanceOwing)) };

    const chequeValues = {
      province,
      grossPay: divideCents(secondSalary, payDates.length),
      periodsPerYear: String(payDates.length),
      additionalTax: extraPerPay,
      ...(claimsBasicTwice ? {} : { federalClaim: 0, provincialClaim: 0 }),
    };
    return {
      headline: createMoneyLine(messages, balanceOwing < 0 ? 'refund' : 'balanceOwing', getMagnitude(balanceOwing)),
      summary: balanceOwing > 0 ? messages.owingSummary({ extra: asMoney(extraPerPay) }) : messages.coveredSummary,
      sideFigures: [createMoneyLine(messages, 'extraPerPay', extraPerPay), totalDue],
      sections: [
        {
          title: messages.returnSection,
          lines: [
            ...createChargeLines(taxReturn),
            createWithheldLine('withheldMain', mainSlip, province),
            createWithheldLine('withheldSecond', secondSlip, province),
            createMoneyLine(messages, 'balanceOwing', balanceOwing, {
              role: 'total',
              note: balanceOwing < 0 ? payMessages.negativeIsRefund : undefined,
            }),
          ],
          note: messages.reasonNote,
        },
        {
          title: messages.extraSection,
          lines: extraTaxes.map(({ key, shortfall, amount }) =>
            createMoneyLine(messages, key, amount, {
              hideWhenZero: true,
              ...createWorkingOption(createQuotientStep(shortfall, payCount, amount)),
            }),
          ),
        },
      ],
      links: [{ calculatorId: 'paycheque', values: chequeValues, label: messages.chequeLink }],
      assumptions: [
        messages.wholeYearAssumption,
        payMessages.singleAssumption,
        ...(province === 'QC' ? [payMessages.drugPlanAssumption] : []),
      ],
      estimatedInputs: { paysLeft: asNumber(payDates.length) },
      buildCharts: () => [{ type: 'bars', title: payMessages.netCharges, bars: [totalDue, totalWithheld] }],
    };
  },
});

/** A Quebec resident settles with each government separately, through its own form. */
function listExtraTaxes({ balance, quebec }: TaxReturn, payCount: number): ExtraTax[] {
  const calculateExtraTax = (key: ExtraTax['key'], total: Cents): ExtraTax => {
    const shortfall = floorAtZero(total);
    return { key, shortfall, amount: ceilToCents(shortfall / payCount) };
  };
  return [
    calculateExtraTax('extraOnTd1', balance.total),
    ...(quebec ? [calculateExtraTax('extraOnQuebecForm', quebec.balance.total)] : []),
  ];
}

function createWithheldLine(key: 'withheldMain' | 'withheldSecond', slip: YearSlip, province: ProvinceCode): Line {
  const labels = getDeductionLabels(province);
  const steps = WITHHELD_KINDS.filter((kind) => kind !== 'qpip' || province === 'QC').map((kind) =>
    createMoneyStep(labels[kind], slip[kind]),
  );
  return createMoneyLine(messages, key, sumCents(WITHHELD_KINDS.map((kind) => slip[kind])), {
    role: 'subtract',
    working: { steps, rateGroup: 'payrollWithholding' },
  });
}
