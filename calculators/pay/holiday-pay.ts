import { createRateStep, defineCalculator, defineInputs, type Line, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { computeHolidayPay, type DayPay, getHolidayPayRule } from '@/engine/employment-standards/holiday-pay';
import { addCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { asMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/holiday-pay';
import { standardsMessages } from '@/locales/calculators/pay/standards';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { employmentStandardsTable, type HolidayPayRule } from '@/rates/employment-standards';

import { createQuotientStep, withSteps } from './shared/lines';
import { hourlyRateInput } from './shared/pay-inputs';
import {
  asHours,
  createFormerRuleInput,
  createJurisdictionCondition,
  createPaidHoursLine,
  getInJurisdiction,
  getJurisdiction,
  getRuleDate,
  jurisdictionInputs,
} from './shared/standards';

/** Holds where the rule in force satisfies `predicate`, when `otherTests` hold too. */
function createRuleCondition(predicate: (rule: HolidayPayRule) => boolean, otherTests: Record<string, boolean> = {}) {
  return [false, true].flatMap((formerRule) =>
    createJurisdictionCondition((jurisdiction) => predicate(getHolidayPayRule(jurisdiction, getRuleDate(formerRule))), {
      formerRule,
      ...otherTests,
    }),
  );
}

function getLookbackDays(rule: HolidayPayRule, paidByCommission: boolean): number {
  return (paidByCommission ? rule.commission : undefined)?.lookbackDays ?? rule.lookbackDays;
}

/** One label for each length of look-back period. */
function createWagesVariants() {
  const rules: HolidayPayRule[] = Object.values(employmentStandardsTable.holidayPay).flat();
  return [true, false].flatMap((paidByCommission) =>
    [...new Set(rules.map((rule) => getLookbackDays(rule, paidByCommission)))].map((days) => ({
      when: createRuleCondition((rule) => getLookbackDays(rule, paidByCommission) === days, { paidByCommission }),
      label: messages.wagesInDays({ days }),
    })),
  );
}

const inputs = defineInputs({
  ...jurisdictionInputs,
  formerRule: createFormerRuleInput(employmentStandardsTable.holidayPay),
  steadyHours: {
    type: 'switch',
    label: messages.steadyHours,
    showWhen: createRuleCondition((rule) => rule.paysNormalDay),
  },
  paidByCommission: {
    type: 'switch',
    label: messages.paidByCommission,
    showWhen: createRuleCondition((rule) => 'commission' in rule),
  },
  wages: {
    type: 'money',
    label: messages.wages,
    variants: createWagesVariants(),
    example: 4000,
    quickValues: [1000, 2000, 3000, 4000, 5000],
    showWhen: { steadyHours: false },
  },
  daysWorked: {
    type: 'integer',
    label: messages.daysWorked,
    example: 15,
    min: 1,
    max: 31,
    step: 1,
    showWhen: createRuleCondition((rule) => rule.shareOfWages === null, { steadyHours: false }),
  },
  overtimePay: {
    type: 'money',
    label: messages.overtimePay,
    showWhen: createRuleCondition((rule) => rule.includesOvertime, { steadyHours: false }),
  },
  normalDayHours: {
    type: 'decimal',
    label: messages.normalDayHours,
    unit: 'hours',
    default: 8,
    max: 24,
    showWhen: { steadyHours: true },
  },
  hoursWorked: { type: 'decimal', label: messages.hoursWorked, unit: 'hours', max: 24, quickValues: [0, 4, 8, 10, 12] },
  hourlyRate: { ...hourlyRateInput, showWhen: [{ steadyHours: true }, { hoursWorked: { atLeast: Number.MIN_VALUE } }] },
});

export const holidayPay = defineCalculator({
  id: 'holiday-pay',
  inputs,
  compute(values) {
    const { hoursWorked, daysWorked } = values;
    const jurisdiction = getJurisdiction(values);
    const rule = getHolidayPayRule(jurisdiction, getRuleDate(values.formerRule));
    if (daysWorked > rule.lookbackDays)
      return rejectInput('daysWorked', messages.tooManyDays({ days: rule.lookbackDays }));
    const pay = computeHolidayPay(rule, {
      hourlyRate: values.hourlyRate,
      normalDayHours: values.steadyHours ? values.normalDayHours : null,
      lookbackWages: addCents(values.wages, values.overtimePay),
      lookbackDaysWorked: daysWorked,
      isPaidByCommission: values.paidByCommission,
      hoursWorkedOnHoliday: hoursWorked,
    });

    const inJurisdiction = getInJurisdiction(jurisdiction);
    const totalLine = createMoneyLine(messages, 'total', pay.total, { role: 'total' });
    const isReplacedByPremium = pay.holidayPay !== pay.dayPay.amount;
    const holidayPayLine = isReplacedByPremium
      ? createMoneyLine(messages, 'holidayPay', pay.holidayPay, { note: messages.replacedByPremium })
      : createDayPayLine(pay.dayPay);
    return {
      headline: totalLine,
      summary:
        hoursWorked > 0
          ? messages.workedSummary({ hours: asHours(hoursWorked), inJurisdiction, dayOff: asMoney(pay.dayPay.amount) })
          : messages.dayOffSummary({ inJurisdiction }),
      badge: standardsMessages.rulesBadge({ year: PAYROLL_YEAR }),
      notices: listWageInstructions(rule).map((message) => ({ tone: 'info', message })),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            holidayPayLine,
            createPaidHoursLine('workedPay', messages.workedPay, pay.worked),
            createPaidHoursLine('doubleTimePay', standardsMessages.doubleTime, pay.doubleTime),
            totalLine,
          ],
        },
      ],
      links: [
        {
          calculatorId: 'holidays',
          values: { province: values.province, federallyRegulated: values.federallyRegulated },
        },
      ],
      assumptions: [
        ...describeEligibility(rule),
        messages.substituteDayAssumption,
        standardsMessages.minimumsAssumption,
      ],
    };
  },
});

function createDayPayLine(dayPay: DayPay): Line {
  const note = messages[dayPay.method];
  if (dayPay.method === 'normalDay') return { ...createPaidHoursLine('holidayPay', messages.holidayPay, dayPay), note };
  const { wages, amount } = dayPay;
  const step =
    dayPay.method === 'share'
      ? createRateStep(dayPay.share, wages, amount)
      : createQuotientStep(wages, dayPay.divisor, amount);
  return createMoneyLine(messages, 'holidayPay', amount, { note, ...withSteps(step) });
}

function listWageInstructions({ endsBeforeHolidayWeek, includesVacationPay }: HolidayPayRule): Message[] {
  return [
    ...(endsBeforeHolidayWeek ? [messages.endsBeforeHolidayWeek] : []),
    ...(includesVacationPay ? [messages.includesVacationPay] : []),
  ];
}

function describeEligibility({ eligibility }: HolidayPayRule): Message[] {
  const { daysEmployed, daysWorkedInYear, daysPaid, usualWeekday, requiredAdjacentShifts } = eligibility;
  return [
    ...(daysEmployed ? [messages.needsDaysEmployed({ days: daysEmployed })] : []),
    ...(daysWorkedInYear ? [messages.needsDaysWorked({ days: daysWorkedInYear })] : []),
    ...(daysPaid ? [messages.needsDaysPaid({ days: daysPaid.count, outOf: daysPaid.outOf })] : []),
    ...(usualWeekday ? [messages.needsUsualWeekday(usualWeekday)] : []),
    ...(requiredAdjacentShifts > 0
      ? [requiredAdjacentShifts === 1 ? messages.needsEitherShift : messages.needsBothShifts]
      : []),
  ];
}
