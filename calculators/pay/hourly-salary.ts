import {
  createOptions,
  defineCalculator,
  type Line,
  provinceInput,
  rejectInput,
  type Rejection,
  type Report,
  type Table,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getMinimumWage } from '@/engine/employment-standards/minimum-wage';
import { type Cents, divideCents, multiplyCents } from '@/engine/money';
import { calculateTakeHome, createJob, PAYROLL_YEAR_END } from '@/engine/payroll';
import { HOURS_PER_DAY, WEEKS_PER_YEAR } from '@/engine/periods';
import { asDate, asDuration, asMoney, asNumber } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/hourly-salary';

import { createMoneyStep, createProductStep, createQuotientStep, createWorkingOption } from './shared/lines';
import { hourlyRateInput, hoursPerWeekInput } from './shared/pay-inputs';
import { asHours, createMinimumWageNotices } from './shared/standards';
import { listJobAssumptions, PERIOD_COUNTS } from './shared/take-home-report';

const PERIODS = ['hour', 'day', 'week', 'twoWeeks', 'month', 'year'] as const;
const RESULT_KEYS = {
  hour: 'hourly',
  day: 'daily',
  week: 'weekly',
  twoWeeks: 'biweekly',
  month: 'monthly',
  year: 'yearly',
};

type Period = (typeof PERIODS)[number];

export const hourlySalary = defineCalculator({
  id: 'hourly-salary',
  inputs: {
    amount: { type: 'money', label: payMessages.grossPay, example: 25, quickValues: hourlyRateInput.quickValues },
    period: {
      type: 'choice',
      label: payMessages.period,
      options: createOptions(PERIODS, payMessages),
      default: 'hour',
    },
    hoursPerWeek: { ...hoursPerWeekInput, quickValues: [20, 30, 35, 37.5, 40] },
    daysPerWeek: { type: 'decimal', label: messages.daysPerWeek, default: 5, min: 1, max: 7, halfWidth: true },
    unpaidWeeks: { type: 'decimal', label: messages.unpaidWeeks, max: WEEKS_PER_YEAR - 1, halfWidth: true },
    province: provinceInput,
  },
  compute({ amount, period, hoursPerWeek, daysPerWeek, unpaidWeeks, province }): Report | Rejection {
    if (hoursPerWeek > daysPerWeek * HOURS_PER_DAY) return rejectInput('hoursPerWeek', messages.tooManyHours);
    const paidWeeks = WEEKS_PER_YEAR - unpaidWeeks;
    const counts: Record<Period, number> = {
      ...PERIOD_COUNTS,
      twoWeeks: paidWeeks / 2,
      week: paidWeeks,
      day: paidWeeks * daysPerWeek,
      hour: paidWeeks * hoursPerWeek,
    };
    const salary = multiplyCents(amount, counts[period]);
    const { job, netPay } = calculateTakeHome(createJob({ province, salary }));

    const yearlyStep = createProductStep(asNumber(counts[period]), amount, salary);
    const createPeriodLine = (target: Period): Line => {
      const pay = divideCents(salary, counts[target]);
      const step = target === 'year' ? yearlyStep : createQuotientStep(salary, asNumber(counts[target]), pay);
      const line: Line = { key: RESULT_KEYS[target], label: payMessages[target], figure: asMoney(pay), role: 'info' };
      return target === period ? line : { ...line, ...createWorkingOption(step) };
    };
    const minimumWage = getMinimumWage(province, PAYROLL_YEAR_END);
    const minimumWageLine = createMoneyLine(messages, 'minimumWage', minimumWage, {
      role: 'info',
      working: {
        steps: [createMoneyStep(messages.generalRate({ date: asDate(PAYROLL_YEAR_END) }), minimumWage)],
        rateGroup: 'minimumWage',
      },
    });

    return {
      headline:
        period === 'hour' || period === 'day'
          ? { ...createPeriodLine('year'), label: payMessages.salary }
          : { ...createPeriodLine('hour'), label: payMessages.hourlyRate },
      summary: messages.summary({
        hours: asHours(hoursPerWeek),
        weeks: asDuration(paidWeeks, 'weeks', { maxDecimals: 2 }),
      }),
      sideFigures: [
        createPeriodLine('week'),
        createPeriodLine('month'),
        createMoneyLine(messages, 'netYearly', netPay),
      ],
      notices: createMinimumWageNotices(divideCents(salary, counts.hour), { province }, PAYROLL_YEAR_END),
      sections: [
        {
          title: payMessages.grossPay,
          lines: [...PERIODS.map(createPeriodLine), minimumWageLine],
          note: unpaidWeeks > 0 ? messages.unpaidWeeksNote : undefined,
        },
      ],
      links: [
        { calculatorId: 'take-home-pay', values: { province, salary } },
        { calculatorId: 'contractor-rate', values: { province, salary, hoursPerWeek } },
      ],
      assumptions: [messages.overtimeAssumption, ...listJobAssumptions(job)],
      buildTables: () => [createAfterTaxTable(salary, netPay, counts, period)],
    };
  },
});

function createAfterTaxTable(
  salary: Cents,
  netPay: Cents,
  counts: Record<Period, number>,
  enteredPeriod: Period,
): Table {
  return {
    title: payMessages.afterTax,
    headings: [payMessages.period, payMessages.grossPay, payMessages.netPay],
    rows: PERIODS.map((period) => ({
      label: payMessages[period],
      cells: [salary, netPay].map((total) => asMoney(divideCents(total, counts[period]))),
      highlighted: period === enteredPeriod,
    })),
  };
}
