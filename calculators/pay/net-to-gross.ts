import { createOptions, defineCalculator, provinceInput, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { divideCents, getRatio, multiplyCents } from '@/engine/money';
import { calculateTakeHome, findGrossForNet } from '@/engine/payroll';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asPercent, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/net-to-gross';
import { inProvince } from '@/locales/province-phrases';
import { reportMessages } from '@/locales/report';

import { hoursPerWeekInput, jobInputs, pickJobValues, toJob } from './shared/pay-inputs';
import {
  AVERAGING_PERIODS,
  createPayDonut,
  createPeriodTable,
  createTakeHomeLines,
  getTakeHomeShares,
  listJobAssumptions,
  PERIOD_COUNTS,
} from './shared/take-home-report';

export const netToGross = defineCalculator({
  id: 'net-to-gross',
  inputs: {
    netPay: {
      type: 'money',
      label: messages.netPay,
      example: 60_000,
      quickValues: [30_000, 45_000, 60_000, 80_000, 100_000],
    },
    period: {
      type: 'choice',
      label: payMessages.period,
      options: createOptions(AVERAGING_PERIODS, payMessages),
      default: 'year',
    },
    province: provinceInput,
    ...jobInputs,
    hoursPerWeek: { ...hoursPerWeekInput, group: reportMessages.moreOptions },
  },
  compute(values) {
    const { province } = values;
    const targetNet = multiplyCents(values.netPay, PERIOD_COUNTS[values.period]);
    const salary = findGrossForNet(targetNet, (candidate) => calculateTakeHome(toJob(values, candidate)).netPay);
    if (salary === null) return rejectInput('netPay', messages.unreachable);
    const takeHome = calculateTakeHome(toJob(values, salary));

    return {
      headline: createMoneyLine(messages, 'salary', salary),
      summary: messages.summary({ net: asShortMoney(targetNet), inProvince: inProvince[province] }),
      sideFigures: [
        createMoneyLine(payMessages, 'month', divideCents(salary, PERIOD_COUNTS.month)),
        createMoneyLine(payMessages, 'hourlyRate', divideCents(salary, values.hoursPerWeek * WEEKS_PER_YEAR)),
        {
          key: 'shareKept',
          label: payMessages.shareKept,
          figure: asPercent(getRatio(takeHome.netPay, salary), { decimals: 1 }),
        },
      ],
      sections: [{ title: payMessages.yearSection, lines: createTakeHomeLines(takeHome) }],
      links: [{ calculatorId: 'take-home-pay', values: { ...pickJobValues(values), salary } }],
      assumptions: [messages.averageAssumption, ...listJobAssumptions(takeHome.job)],
      buildCharts: () => [createPayDonut(getTakeHomeShares(takeHome), salary, province)],
      buildTables: () => [createPeriodTable(takeHome)],
    };
  },
});
