import { createOptions, defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { salaryInput } from '@/calculators/pay/shared/pay-inputs';
import { PAYROLL_YEAR, PAYROLL_YEAR_START } from '@/engine/payroll';
import { asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/ei-benefits';
import { reportMessages } from '@/locales/report';
import { eiBenefitsTable } from '@/rates/ei-benefits';

const IS_REGULAR = { kind: 'regular' } as const;
const { longTenured } = eiBenefitsTable.temporaryMeasures;

/** The insurable maximum is known for the payroll year and the one after it. */
export const claimDateInput = {
  type: 'date',
  label: messages.claimDate,
  default: `${PAYROLL_YEAR}-10-04`,
  min: PAYROLL_YEAR_START,
  max: `${PAYROLL_YEAR + 1}-12-31`,
  todayShortcut: true,
} as const;

export const eiBenefitInputs = defineInputs({
  kind: {
    type: 'choice',
    label: messages.kind,
    options: createOptions(['regular', 'sickness'], messages),
    default: 'regular',
  },
  earningsVary: { type: 'switch', label: messages.earningsVary },
  salary: { ...salaryInput, example: 60_000, showWhen: { earningsVary: false } },
  weeklyEarnings: { type: 'money', label: messages.weeklyEarnings, example: 1000, showWhen: { earningsVary: true } },
  insurableHours: {
    type: 'integer',
    label: messages.insurableHours,
    help: messages.insurableHoursHelp,
    default: 1820,
    max: 8784,
    quickValues: [600, 900, 1200, 1500, 1820],
  },
  unemploymentRate: {
    type: 'percent',
    label: messages.unemploymentRate,
    help: messages.unemploymentRateHelp,
    default: 7,
    quickValues: [6, 7, 8, 10, 14],
    showWhen: [IS_REGULAR, { earningsVary: true }],
  },
  claimDate: claimDateInput,
  longTenured: {
    type: 'switch',
    label: messages.longTenured,
    help: messages.longTenuredHelp({ ...longTenured, premiumShare: asRate(longTenured.premiumShare) }),
    group: reportMessages.moreOptions,
    showWhen: IS_REGULAR,
  },
  earningsOnClaim: { type: 'money', label: messages.earningsOnClaim, group: reportMessages.moreOptions },
  otherIncome: {
    type: 'money',
    label: messages.otherIncome,
    help: messages.otherIncomeHelp,
    group: messages.taxGroup,
    nullable: true,
  },
  province: { ...provinceInput, group: messages.taxGroup },
  hadEarlierClaim: {
    type: 'switch',
    label: messages.hadEarlierClaim,
    help: messages.hadEarlierClaimHelp,
    group: messages.taxGroup,
    showWhen: IS_REGULAR,
  },
});

export type EiBenefitValues = ValuesOf<typeof eiBenefitInputs>;
