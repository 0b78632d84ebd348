import { defineInputs, type ValuesOf } from '@/calculators/model';
import { hourlyRateInput } from '@/calculators/pay/shared/pay-inputs';
import {
  createFormerRuleInput,
  createJurisdictionCondition,
  getRuleDate,
  jurisdictionInputs,
} from '@/calculators/pay/shared/standards';
import { getHolidayPayRule } from '@/engine/employment-standards/holiday-pay';
import { messages } from '@/locales/calculators/pay/holiday-pay';
import { reportMessages } from '@/locales/report';
import { employmentStandardsTable, type HolidayPayRule } from '@/rates/employment-standards';

/** Holds where the rule in force satisfies `predicate`, when `otherTests` hold too. */
function createRuleCondition(predicate: (rule: HolidayPayRule) => boolean, otherTests: Record<string, boolean> = {}) {
  return [false, true].flatMap((formerRule) =>
    createJurisdictionCondition((jurisdiction) => predicate(getHolidayPayRule(jurisdiction, getRuleDate(formerRule))), {
      formerRule,
      ...otherTests,
    }),
  );
}

export function getLookbackDays(rule: HolidayPayRule, paidByCommission: boolean): number {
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

export const holidayPayInputs = defineInputs({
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
  salary: {
    type: 'money',
    label: messages.salary,
    help: messages.salaryHelp,
    group: reportMessages.moreOptions,
    nullable: true,
    profile: 'income',
  },
});

export type HolidayPayValues = ValuesOf<typeof holidayPayInputs>;
