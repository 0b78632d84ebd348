import { type BarChart, defineCalculator, type Notice } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import {
  calculateOvertimePay,
  getOvertimeRule,
  type OvertimePay,
  type WorkWeek,
} from '@/engine/employment-standards/overtime';
import { roundHours } from '@/engine/employment-standards/paid-hours';
import { multiplyCents, subtractCents } from '@/engine/money';
import { calculateExtraPay, createJob, PAYROLL_YEAR, PAYROLL_YEAR_END } from '@/engine/payroll';
import { HOURS_PER_WEEK, WEEKS_PER_YEAR } from '@/engine/periods';
import { asMoney, asNumber, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/overtime';
import { standardsMessages } from '@/locales/calculators/pay/standards';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { hourlyRateInput } from './shared/pay-inputs';
import {
  asHours,
  coveredDateInput,
  createJurisdictionCondition,
  createMinimumWageNotices,
  createPaidHoursLine,
  getInJurisdiction,
  getJurisdiction,
  getJurisdictionName,
  jurisdictionInputs,
  JURISDICTIONS,
} from './shared/standards';
import { createPayChangeLines } from './shared/take-home-report';

const dayInput = { type: 'decimal', unit: 'hours', max: 24, halfWidth: true } as const;
const optionInput = { group: reportMessages.moreOptions, nullable: true } as const;

export const overtime = defineCalculator({
  id: 'overtime',
  inputs: {
    hourlyRate: hourlyRateInput,
    monday: { ...dayInput, label: messages.monday, example: 8 },
    tuesday: { ...dayInput, label: messages.tuesday, example: 10 },
    wednesday: { ...dayInput, label: messages.wednesday, example: 10 },
    thursday: { ...dayInput, label: messages.thursday, example: 13 },
    friday: { ...dayInput, label: messages.friday, example: 9 },
    saturday: { ...dayInput, label: messages.saturday },
    sunday: { ...dayInput, label: messages.sunday },
    ...jurisdictionInputs,
    compressedWeek: {
      type: 'switch',
      label: messages.compressedWeek,
      showWhen: createJurisdictionCondition(
        (code) => 'compressedDailyHours' in getOvertimeRule(code, PAYROLL_YEAR_END),
      ),
    },
    date: { ...coveredDateInput, label: messages.date, group: reportMessages.moreOptions, default: PAYROLL_YEAR_END },
    contractWeeklyHours: {
      ...optionInput,
      type: 'decimal',
      unit: 'hours',
      label: messages.contractWeeklyHours,
      help: messages.contractHelp,
      max: HOURS_PER_WEEK,
    },
    contractMultiplier: {
      ...optionInput,
      type: 'decimal',
      label: messages.contractMultiplier,
      help: messages.contractMultiplierHelp,
      min: 1,
      max: 5,
    },
    salary: { ...optionInput, type: 'money', label: messages.salary, help: messages.salaryHelp, profile: 'income' },
  },
  compute(values) {
    const { hourlyRate, province, date, monday, tuesday, wednesday, thursday, friday, saturday, sunday } = values;
    const week: WorkWeek = {
      jurisdiction: getJurisdiction(values),
      date,
      hourlyRate,
      hoursByDay: [monday, tuesday, wednesday, thursday, friday, saturday, sunday],
      isCompressed: values.compressedWeek,
      contractWeeklyHours: values.contractWeeklyHours,
      contractMultiplier: values.contractMultiplier,
    };
    const pay = calculateOvertimePay(week);
    const salary = values.salary ?? multiplyCents(pay.regular.amount, WEEKS_PER_YEAR);
    const change = calculateExtraPay(createJob({ province, salary }), subtractCents(pay.total, pay.regular.amount));

    const overtimePayLine = createMoneyLine(messages, 'overtimePay', change.grossChange);
    const weekTotalLine = createMoneyLine(messages, 'weekTotal', pay.total, { role: 'total' });
    const afterTaxLine = createMoneyLine(payMessages, 'afterTax', change.netChange, { role: 'total' });
    const overtimeHours = roundHours(pay.totalHours - pay.regular.hours);
    return {
      headline: overtimePayLine,
      summary: describeThresholds(pay, week),
      sideFigures: [
        afterTaxLine,
        { key: 'overtimeHours', label: messages.overtimeHours, figure: asHours(overtimeHours) },
        weekTotalLine,
      ],
      notices: [...createMinimumWageNotices(hourlyRate, values, date), ...createBasisNotices(pay, week)],
      sections: [
        {
          title: messages.weekSection({ hours: asHours(pay.totalHours) }),
          lines: [
            createPaidHoursLine('regularPay', messages.regularPay, pay.regular),
            createPaidHoursLine('overtimeRatePay', messages.overtimeRatePay, pay.overtime),
            createPaidHoursLine('doubleTimePay', standardsMessages.doubleTime, pay.doubleTime),
            weekTotalLine,
          ],
        },
        { title: messages.keptSection, lines: [overtimePayLine, ...createPayChangeLines(change), afterTaxLine] },
      ],
      links: [
        { calculatorId: 'paycheque', values: { province, grossPay: pay.total, periodsPerYear: '52', payDate: date } },
      ],
      assumptions: [
        standardsMessages.minimumsAssumption,
        messages.averagingAssumption,
        messages.taxAssumption({ salary: asShortMoney(salary), year: PAYROLL_YEAR }),
      ],
      estimatedInputs: { salary: asShortMoney(salary) },
      buildCharts: () => [createJurisdictionChart(week)],
    };
  },
});

function describeThresholds({ dailyThreshold, weeklyThreshold }: OvertimePay, { jurisdiction }: WorkWeek): Message {
  const params = { inJurisdiction: getInJurisdiction(jurisdiction), weekly: asHours(weeklyThreshold) };
  return dailyThreshold === null
    ? messages.weeklySummary(params)
    : messages.dailySummary({ ...params, daily: asHours(dailyThreshold) });
}

function createBasisNotices({ rule }: OvertimePay, { jurisdiction }: WorkWeek): Notice[] {
  if (!rule.isBasedOnMinimumWage) return [];
  const params = { multiplier: asNumber(rule.multiplier), inJurisdiction: getInJurisdiction(jurisdiction) };
  return [{ tone: 'info', message: messages.minimumWageBasis(params) }];
}

function createJurisdictionChart({
  jurisdiction: ownJurisdiction,
  date,
  hourlyRate,
  hoursByDay,
  isCompressed,
}: WorkWeek): BarChart {
  const bars = JURISDICTIONS.map((jurisdiction) => ({
    label: getJurisdictionName(jurisdiction),
    figure: asMoney(calculateOvertimePay({ jurisdiction, date, hourlyRate, hoursByDay, isCompressed }).total),
    highlighted: jurisdiction === ownJurisdiction,
  }));
  return { type: 'bars', title: messages.acrossCanada, bars: bars.sort((a, b) => b.figure.value - a.figure.value) };
}
