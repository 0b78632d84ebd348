import {
  type BarChart,
  defineCalculator,
  type Line,
  provinceInput,
  rejectInput,
  type Section,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { payFrequencyInput } from '@/calculators/shared/pay-frequency';
import { joinKey } from '@/calculators/shared/return-lines';
import { addCents, type Cents, multiplyCents, subtractCents } from '@/engine/money';
import {
  type BonusEffect,
  calculateBonusEffect,
  calculateExtraPay,
  CONTRIBUTION_KINDS,
  type Job,
  listPayDates,
  PAYROLL_YEAR,
  PAYROLL_YEAR_END,
  PAYROLL_YEAR_START,
  toPayTerms,
} from '@/engine/payroll';
import { asDate, asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/bonus';
import { payMessages } from '@/locales/calculators/pay/common';

import { getDeductionLabels } from './shared/deduction-labels';
import { createMoneyStep, createRefundLine, createWorkingOption, OPTIONAL_DEDUCTION } from './shared/lines';
import {
  firstPayDateInput,
  jobInputs,
  pickJobValues,
  rejectNegativePay,
  salaryInput,
  toJob,
} from './shared/pay-inputs';
import { createPayChangeLines, listJobAssumptions } from './shared/take-home-report';

const CHARTED_RRSP_SHARES = [0, 0.25, 0.5, 0.75, 1];

export const bonus = defineCalculator({
  id: 'bonus',
  inputs: {
    bonus: { type: 'money', label: messages.bonus, example: 10_000, quickValues: [1000, 2500, 5000, 10_000, 25_000] },
    salary: { ...salaryInput, help: messages.salaryHelp },
    province: provinceInput,
    bonusRrsp: { type: 'money', label: payMessages.sentToRrsp, help: messages.bonusRrspHelp },
    bonusDate: {
      type: 'date',
      label: messages.bonusDate,
      default: `${PAYROLL_YEAR}-03-13`,
      min: PAYROLL_YEAR_START,
      max: PAYROLL_YEAR_END,
    },
    frequency: { ...payFrequencyInput, group: messages.scheduleGroup },
    firstPayDate: { ...firstPayDateInput, group: messages.scheduleGroup },
    ...jobInputs,
  },
  compute(values) {
    const { bonus: amount, bonusRrsp, salary, frequency, firstPayDate } = values;
    if (bonusRrsp > amount)
      return rejectInput('bonusRrsp', payMessages.rrspExceedsPayment({ amount: asShortMoney(amount) }));
    const job = toJob(values, salary);
    const payDates = listPayDates(PAYROLL_YEAR, frequency, firstPayDate);
    const effect = calculateBonusEffect(toPayTerms(job, payDates.length), payDates, values.bonusDate, {
      bonus: amount,
      bonusRrsp,
    });
    const { regularCheque, netNow, laterChange } = effect;
    if (regularCheque.netPay < 0)
      return rejectNegativePay('salary', salary, multiplyCents(regularCheque.netPay, payDates.length));

    const change = calculateExtraPay(job, amount, bonusRrsp);
    const bonusLine = createMoneyLine(messages, 'bonus', amount);
    const netNowLine = createMoneyLine(messages, 'netNow', netNow);
    const netFinalLine = createMoneyLine(messages, 'netFinal', change.netChange, { role: 'total' });
    return {
      headline: netFinalLine,
      summary: messages.summary({
        now: asMoney(netNow),
        date: asDate(regularCheque.payDate),
        final: asMoney(change.netChange),
      }),
      sideFigures: [
        netNowLine,
        createMoneyLine(messages, 'taxWithheld', effect.taxWithheld),
        createMoneyLine(messages, 'finalTax', change.comparison.change.totalTax),
      ],
      notices: netNow < 0 ? [{ tone: 'warning', message: messages.smallerChequeWarning }] : [],
      sections: [
        createChequeSection(effect, bonusLine, { ...netNowLine, role: 'total' }),
        { title: payMessages.finalSection, lines: [bonusLine, ...createPayChangeLines(change), netFinalLine] },
        {
          title: messages.reconciliationSection,
          lines: [
            netNowLine,
            createMoneyLine(payMessages, 'laterCheques', laterChange, {
              note: messages.laterChequesNote,
              hideWhenZero: true,
            }),
            createRefundLine(subtractCents(change.netChange, netNow, laterChange)),
            netFinalLine,
          ],
        },
      ],
      links: [{ calculatorId: 'take-home-pay', values: { ...pickJobValues(values), salary, frequency, firstPayDate } }],
      assumptions: [messages.methodAssumption, ...listJobAssumptions({ ...job, rrsp: addCents(job.rrsp, bonusRrsp) })],
      buildCharts: () => [createRrspChart(job, amount, bonusRrsp)],
    };
  },
});

function createChequeSection({ regularCheque, bonusCheque }: BonusEffect, bonusLine: Line, totalLine: Line): Section {
  const labels = { ...getDeductionLabels(bonusCheque.input.province), payrollTax: payMessages.payrollTax };
  const withBonus = { ...bonusCheque, ...bonusCheque.contributions };
  const withoutBonus = { ...regularCheque, ...regularCheque.contributions };
  const deductionLines = (['federalTax', 'provincialTax', ...CONTRIBUTION_KINDS, 'payrollTax'] as const).map(
    (kind): Line => ({
      key: joinKey('withheld', kind),
      label: labels[kind],
      figure: asMoney(subtractCents(withBonus[kind].amount, withoutBonus[kind].amount)),
      ...OPTIONAL_DEDUCTION,
      ...createWorkingOption(
        createMoneyStep(messages.withBonus, withBonus[kind].amount),
        createMoneyStep(messages.withoutBonus, withoutBonus[kind].amount),
      ),
    }),
  );
  const rrspLine = createMoneyLine(payMessages, 'sentToRrsp', bonusCheque.input.bonusRrsp, OPTIONAL_DEDUCTION);
  return { title: payMessages.withheldSection, lines: [bonusLine, ...deductionLines, rrspLine, totalLine] };
}

function createRrspChart(job: Job, amount: Cents, chosenRrsp: Cents): BarChart {
  const bars = CHARTED_RRSP_SHARES.map((share) => {
    const rrsp = multiplyCents(amount, share);
    const kept = addCents(calculateExtraPay(job, amount, rrsp).netChange, rrsp);
    return {
      label: messages.shareToRrsp({ share: asRate(share) }),
      figure: asMoney(kept),
      highlighted: rrsp === chosenRrsp,
    };
  });
  return { type: 'bars', title: messages.rrspChart, bars };
}
