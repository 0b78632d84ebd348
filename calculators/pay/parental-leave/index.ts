import {
  createRateStep,
  defineCalculator,
  type Line,
  type LineChart,
  rejectInput,
  type Section,
} from '@/calculators/model';
import { createMoneyStep, createProductStep, createWorkingOption } from '@/calculators/pay/shared/lines';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getCalendarYear } from '@/engine/dates';
import { type LeaveYear, listLeaveYears } from '@/engine/employment-benefits/leave-tax';
import {
  type Family,
  getMaxShareableWeeks,
  type LeaveBlock,
  type LeavePlan,
  listWeeklyPayments,
  planEiLeave,
  planQpipLeave,
} from '@/engine/employment-benefits/parental-leave';
import { type Cents, subtractCents, sumCents, toCents } from '@/engine/money';
import { listIntegers } from '@/engine/numbers';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { asDuration, asMoney, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages as eiMessages } from '@/locales/calculators/pay/ei-benefits';
import { messages } from '@/locales/calculators/pay/parental-leave';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { eiBenefitsTable } from '@/rates/ei-benefits';
import { qpipBenefitsTable } from '@/rates/qpip-benefits';

import { parentalLeaveInputs, type ParentalLeaveValues } from './inputs';

interface NamedPlan extends LeavePlan {
  option: 'standard' | 'extended' | 'basic' | 'special';
  years: LeaveYear[];
  tax: Cents;
  afterTax: Cents;
}

export const parentalLeave = defineCalculator({
  id: 'parental-leave',
  inputs: parentalLeaveInputs,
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
        ...prefixKeys(usual.option, [createMoneyLine(payMessages, 'afterTax', usual.afterTax)]),
      ],
      badge: eiMessages.badge({ year: getCalendarYear(values.claimDate) }),
      sections: plans.map(createPlanSection),
      links: [{ calculatorId: 'take-home-pay', values: { province: values.province, salary: values.salary } }],
      assumptions: [...listAssumptions(isQuebec), messages.taxAssumption({ year: PAYROLL_YEAR })],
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
}: ParentalLeaveValues): [NamedPlan, NamedPlan] {
  const family: Family = {
    annualEarnings: { first: salary, second: otherSalary },
    arrival,
    isSoleParent: soleParent,
    secondParentWeeks: otherWeeks,
  };
  const addTax = (option: NamedPlan['option'], plan: LeavePlan): NamedPlan => {
    const years = listLeaveYears(plan, family, province, claimDate);
    const tax = sumCents(years.map((year) => year.tax));
    return { ...plan, option, years, tax, afterTax: subtractCents(plan.total, tax) };
  };
  return province === 'QC'
    ? [
        addTax('basic', planQpipLeave(family, 'basic', claimDate)),
        addTax('special', planQpipLeave(family, 'special', claimDate)),
      ]
    : [
        addTax('standard', planEiLeave(family, 'standard', claimDate)),
        addTax('extended', planEiLeave(family, 'extended', claimDate)),
      ];
}

function createBlockLine({ parent, kind, weeks, weekly, total }: LeaveBlock, index: number): Line {
  const duration = asDuration(weeks, 'weeks');
  return {
    key: `block${index + 1}`,
    label: parent === 'first' ? messages[kind] : messages.forOtherParent({ kind: messages[kind] }),
    figure: asMoney(total),
    note: messages.weeksAt({ weeks: duration, weekly: asShortMoney(weekly.amount) }),
    ...createWorkingOption(
      {
        label: weekly.isCapped ? eiMessages.atMaximum : eiMessages.insuredEarnings,
        figure: asMoney(weekly.insuredEarnings),
      },
      createRateStep(weekly.rate, weekly.insuredEarnings, weekly.amount),
      createProductStep(duration, weekly.amount, total),
    ),
  };
}

function createTaxLine({ years, tax }: NamedPlan): Line {
  const steps = years.map(({ parent, year, benefits, tax: yearTax }) => {
    const label = messages.taxInYear({ benefits: asShortMoney(benefits), year });
    return createMoneyStep(parent === 'first' ? label : messages.forOtherParent({ kind: label }), yearTax);
  });
  return createMoneyLine(messages, 'tax', tax, {
    role: 'subtract',
    ...(steps.length > 0 ? createWorkingOption(...steps) : {}),
  });
}

function createPlanSection(plan: NamedPlan): Section {
  const { option, blocks, weeks, total, afterTax } = plan;
  const lines: Line[] = [
    ...blocks.map(createBlockLine),
    createMoneyLine(reportMessages, 'total', total, { role: 'total' }),
    createTaxLine(plan),
    createMoneyLine(payMessages, 'afterTax', afterTax, { role: 'total' }),
    { key: 'weeks', label: eiMessages.weeksOfBenefits, figure: asDuration(weeks, 'weeks') },
  ];
  return { title: messages[option], lines: prefixKeys(option, lines) };
}

function createWeeklyChart(plans: readonly NamedPlan[]): LineChart {
  const xValues = listIntegers(1, Math.max(1, ...plans.map(({ weeks }) => weeks)) + 1);
  const series = plans.map((plan) => {
    const payments = listWeeklyPayments(plan);
    return { label: messages[plan.option], values: xValues.map((week) => payments[week - 1]?.amount ?? 0) };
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
