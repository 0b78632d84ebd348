import {
  createOptions,
  createRateStep,
  defineCalculator,
  defineInputs,
  type Line,
  type LineChart,
  provinceInput,
  rejectInput,
  type Section,
  type ValuesOf,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getCalendarYear } from '@/engine/dates';
import {
  type Family,
  getMaxShareableWeeks,
  type LeaveBlock,
  type LeavePlan,
  planEiLeave,
  planQpipLeave,
} from '@/engine/employment-benefits/parental-leave';
import { toCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { asDuration, asMoney, asShortMoney } from '@/lib/figure';
import { messages as eiMessages } from '@/locales/calculators/pay/ei-benefits';
import { messages } from '@/locales/calculators/pay/parental-leave';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { eiBenefitsTable } from '@/rates/ei-benefits';
import { qpipBenefitsTable } from '@/rates/qpip-benefits';

import { claimDateInput } from './ei-benefits/inputs';
import { createProductStep, prefixKeys, withSteps } from './shared/lines';
import { OUTSIDE_QUEBEC, salaryInput } from './shared/pay-inputs';

interface NamedPlan extends LeavePlan {
  option: 'standard' | 'extended' | 'basic' | 'special';
}

const inputs = defineInputs({
  salary: {
    ...salaryInput,
    label: messages.birthParentSalary,
    variants: [{ when: { arrival: 'adoption' }, label: messages.firstParentSalary }],
    example: 60_000,
  },
  otherSalary: {
    type: 'money',
    label: messages.otherSalary,
    help: messages.otherSalaryHelp,
    profile: 'spouseIncome',
    showWhen: { soleParent: false },
  },
  otherWeeks: {
    type: 'integer',
    label: messages.otherWeeks,
    help: messages.otherWeeksHelp,
    unit: 'weeks',
    nullable: true,
    showWhen: { otherSalary: { atLeast: 1 } },
  },
  province: provinceInput,
  arrival: {
    type: 'choice',
    label: messages.arrival,
    options: createOptions(['birth', 'multipleBirth', 'adoption'], messages),
    default: 'birth',
  },
  soleParent: {
    type: 'switch',
    label: messages.soleParent,
    help: messages.soleParentHelp,
    showWhen: { province: 'QC' },
  },
  claimDate: { ...claimDateInput, showWhen: OUTSIDE_QUEBEC },
});

type Values = ValuesOf<typeof inputs>;

export const parentalLeave = defineCalculator({
  id: 'parental-leave',
  inputs,
  compute(values) {
    const isQuebec = values.province === 'QC';
    const maxWeeks = getMaxShareableWeeks(isQuebec ? 'qpip' : 'ei');
    if ((values.otherWeeks ?? 0) > maxWeeks)
      return rejectInput('otherWeeks', messages.tooManyWeeks({ weeks: maxWeeks }));
    const plans = planLeave(values);
    const [usual, alternative] = plans;

    return {
      headline: { key: `${usual.option}Total`, label: messages[usual.option], figure: asMoney(usual.total) },
      summary: (isQuebec ? messages.qpipSummary : messages.eiSummary)({
        weeks: asDuration(usual.weeks, 'weeks'),
        otherTotal: asShortMoney(alternative.total),
        otherWeeks: asDuration(alternative.weeks, 'weeks'),
      }),
      sideFigures: [
        ...usual.blocks.slice(0, 1).map(({ weekly }) => createMoneyLine(messages, 'firstWeekly', weekly.amount)),
        { key: `${usual.option}Weeks`, label: eiMessages.weeks, figure: asDuration(usual.weeks, 'weeks') },
      ],
      badge: eiMessages.badge({ year: isQuebec ? PAYROLL_YEAR : getCalendarYear(values.claimDate) }),
      sections: plans.map(createPlanSection),
      links: [{ calculatorId: 'take-home-pay', values: { province: values.province, salary: values.salary } }],
      assumptions: listAssumptions(isQuebec),
      buildCharts: () => [createWeeklyChart(plans)],
    };
  },
});

function planLeave({
  province,
  salary,
  otherSalary,
  otherWeeks,
  arrival,
  soleParent,
  claimDate,
}: Values): [NamedPlan, NamedPlan] {
  const family: Family = {
    annualEarnings: { first: salary, second: otherSalary },
    arrival,
    isSoleParent: soleParent,
    secondParentWeeks: otherWeeks,
  };
  return province === 'QC'
    ? [
        { option: 'basic', ...planQpipLeave(family, 'basic') },
        { option: 'special', ...planQpipLeave(family, 'special') },
      ]
    : [
        { option: 'standard', ...planEiLeave(family, 'standard', claimDate) },
        { option: 'extended', ...planEiLeave(family, 'extended', claimDate) },
      ];
}

function createBlockLine({ parent, kind, weeks, weekly, total }: LeaveBlock, index: number): Line {
  const duration = asDuration(weeks, 'weeks');
  return {
    key: `block${index + 1}`,
    label: parent === 'first' ? messages[kind] : messages.forOtherParent({ kind: messages[kind] }),
    figure: asMoney(total),
    note: messages.weeksAt({ weeks: duration, weekly: asShortMoney(weekly.amount) }),
    ...withSteps(
      {
        label: weekly.isCapped ? eiMessages.atMaximum : eiMessages.insuredEarnings,
        figure: asMoney(weekly.insuredEarnings),
      },
      createRateStep(weekly.rate, weekly.insuredEarnings, weekly.amount),
      createProductStep(duration, weekly.amount, total),
    ),
  };
}

function createPlanSection({ option, blocks, weeks, total }: NamedPlan): Section {
  const lines: Line[] = [
    ...blocks.map(createBlockLine),
    createMoneyLine(reportMessages, 'total', total, { role: 'total' }),
    { key: 'weeks', label: eiMessages.weeksOfBenefits, figure: asDuration(weeks, 'weeks') },
  ];
  return { title: messages[option], lines: prefixKeys(option, lines) };
}

function createWeeklyChart(plans: readonly NamedPlan[]): LineChart {
  const xValues = Array.from({ length: Math.max(1, ...plans.map(({ weeks }) => weeks)) + 1 }, (_, index) => index + 1);
  const series = plans.map(({ option, blocks }) => {
    const payments = blocks.flatMap(({ weeks, weekly }) => Array.from({ length: weeks }, () => weekly.amount));
    return { label: messages[option], values: xValues.map((week) => payments[week - 1] ?? 0) };
  });
  return {
    type: 'line',
    title: messages.weeklyChart,
    xAxis: { unit: 'number', label: messages.week },
    yUnit: 'money',
    xValues,
    series,
    stepped: true,
    marker: { x: 1, label: messages.start },
  };
}

function listAssumptions(isQuebec: boolean): Message[] {
  const minEarnings = asShortMoney(toCents(qpipBenefitsTable.plans.minEarnings));
  return isQuebec
    ? [messages.taxableAssumption, messages.qpipAssumption({ minEarnings }), messages.qpipOrderAssumption]
    : [
        messages.taxableAssumption,
        messages.eiAssumption({ hours: eiBenefitsTable.special.hoursRequired }),
        eiMessages.supplementAssumption,
      ];
}
