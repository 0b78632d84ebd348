import { createRateStep, defineCalculator, provinceInput, resolveAmount } from '@/calculators/model';
import { inflationInput } from '@/calculators/shared/growth-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { payFrequencyInput } from '@/calculators/shared/pay-frequency';
import { toTodaysDollars } from '@/engine/growth';
import { addCents, divideCents, getRatio, multiplyCents, subtractCents } from '@/engine/money';
import { calculatePayChange, calculateTakeHome } from '@/engine/payroll';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import { asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/raise';

import { createMoneyStep, createQuotientStep, createWorkingOption } from './shared/lines';
import { jobInputs, pickJobValues, rejectNegativePay, salaryInput, toJob } from './shared/pay-inputs';
import { createPayChangeLines, listJobAssumptions } from './shared/take-home-report';

export const raise = defineCalculator({
  id: 'raise',
  inputs: {
    salary: { ...salaryInput, label: messages.currentSalary },
    raise: {
      type: 'amountOrPercent',
      label: messages.raise,
      example: { mode: 'percent', value: 4 },
      percentOf: 'salary',
      quickPercents: [2, 3, 4, 5, 10],
    },
    province: provinceInput,
    frequency: payFrequencyInput,
    inflation: inflationInput,
    ...jobInputs,
  },
  compute(values) {
    const { salary, inflation, frequency } = values;
    const before = calculateTakeHome(toJob(values, salary));
    if (before.netPay < 0) return rejectNegativePay('salary', salary, before.netPay);
    const newSalary = addCents(salary, resolveAmount(values.raise, salary));
    const change = calculatePayChange(before.job, toJob(values, newSalary));
    const { grossChange, netChange } = change;
    const periodsPerYear = PERIODS_PER_YEAR[frequency];
    const perCheque = divideCents(netChange, periodsPerYear);
    // Deflating the salary before taxing it treats brackets and ceilings as rising with prices.
    const real = calculateTakeHome(toJob(values, toTodaysDollars(newSalary, inflation, 1)));
    const realGain = subtractCents(real.netPay, before.netPay);
    const raiseToKeepPace = multiplyCents(salary, inflation);

    const keptLine = createMoneyLine(messages, 'keptYearly', netChange, { role: 'total' });
    const perChequeLine = createMoneyLine(messages, 'keptPerCheque', perCheque, {
      role: 'info',
      ...createWorkingOption(createQuotientStep(netChange, periodsPerYear, perCheque)),
    });
    const realGainLine = createMoneyLine(messages, 'realGain', realGain, {
      role: 'info',
      ...createWorkingOption(
        createMoneyStep(messages.realSalary, real.job.salary),
        createMoneyStep(messages.realNet, real.netPay),
        createMoneyStep(messages.netBefore, before.netPay),
      ),
    });
    const paceLine = createMoneyLine(messages, 'raiseToKeepPace', raiseToKeepPace, {
      role: 'info',
      ...createWorkingOption(createRateStep(inflation, salary, raiseToKeepPace)),
    });
    const bars = [
      { label: messages.netBefore, figure: asMoney(before.netPay) },
      { label: messages.netAfter, figure: asMoney(addCents(before.netPay, netChange)), highlighted: true },
      { label: messages.realNet, figure: asMoney(real.netPay) },
    ];
    return {
      headline: keptLine,
      summary: messages.summary({ raise: asShortMoney(grossChange), salary: asShortMoney(newSalary) }),
      sideFigures: [
        perChequeLine,
        {
          key: 'shareKept',
          label: payMessages.shareKept,
          figure: asPercent(getRatio(netChange, grossChange), { decimals: 1 }),
        },
        realGainLine,
      ],
      notices: grossChange < raiseToKeepPace ? [{ tone: 'warning', message: messages.belowInflation }] : [],
      sections: [
        {
          title: messages.raiseSection,
          lines: [
            createMoneyLine(messages, 'raise', grossChange),
            ...createPayChangeLines(change),
            keptLine,
            perChequeLine,
          ],
        },
        { title: messages.inflationSection, lines: [paceLine, realGainLine], note: messages.indexingNote },
      ],
      links: [{ calculatorId: 'take-home-pay', values: { ...pickJobValues(values), salary: newSalary, frequency } }],
      assumptions: listJobAssumptions(before.job),
      buildCharts: () => [{ type: 'bars', title: payMessages.netYearly, bars }],
    };
  },
});
