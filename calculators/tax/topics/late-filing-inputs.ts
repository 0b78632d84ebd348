import { defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { addCalendarMonths, createIsoDate, type IsoDate } from '@/engine/dates';
import type { LateReturn } from '@/engine/late-filing';
import { asDate, asRate } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/late-filing';
import type { TaxAuthority } from '@/locales/calculators/tax/tax-authorities';
import { reportMessages } from '@/locales/report';
import { filingTable } from '@/rates/filing';

export interface AuthorityReturn extends LateReturn {
  authority: TaxAuthority;
}

const { taxYear, deadlines, lateFilingPenalty, overdueInterest, quebec } = filingTable;
const MAX_YEARS_LATE = 10;
const dateInput = {
  type: 'date',
  min: createIsoDate(taxYear + 1, 1, 1),
  max: createIsoDate(taxYear + 1 + MAX_YEARS_LATE, 12, 31),
} as const;

function createInterestRateInput(rate: number) {
  const help = messages.interestRateHelp({ rate: asRate(rate), date: asDate(overdueInterest.validUntil) });
  return { type: 'percent', help, default: Number((rate * 100).toFixed(2)), max: 30 } as const;
}

export const lateFilingInputs = defineInputs({
  balance: {
    type: 'money',
    label: messages.balance,
    variants: [{ when: IN_QUEBEC, label: messages.federalBalance }],
    example: 3000,
    quickValues: [500, 1000, 3000, 5000, 10_000],
  },
  quebecBalance: { type: 'money', label: messages.quebecBalance, showWhen: IN_QUEBEC },
  province: provinceInput,
  filingDate: { ...dateInput, label: messages.filingDate, example: addCalendarMonths(deadlines.selfEmployedFiling, 2) },
  paymentDate: { ...dateInput, label: messages.paymentDate, help: messages.paymentDateHelp },
  selfEmployed: {
    type: 'switch',
    label: messages.selfEmployed,
    help: messages.selfEmployedHelp({
      filing: asDate(deadlines.selfEmployedFiling),
      payment: asDate(deadlines.payment),
    }),
  },
  interestRate: {
    ...createInterestRateInput(overdueInterest.rate),
    label: messages.interestRate,
    variants: [{ when: IN_QUEBEC, label: messages.federalInterestRate }],
  },
  quebecInterestRate: {
    ...createInterestRateInput(quebec.overdueInterestRate),
    label: messages.quebecInterestRate,
    showWhen: IN_QUEBEC,
  },
  repeatPenalty: {
    type: 'switch',
    label: messages.repeatPenalty,
    help: messages.repeatPenaltyHelp,
    group: reportMessages.moreOptions,
  },
});

export function getFilingDeadline(isSelfEmployed: boolean): IsoDate {
  return isSelfEmployed ? deadlines.selfEmployedFiling : deadlines.filing;
}

export function listLateReturns(values: ValuesOf<typeof lateFilingInputs>): AuthorityReturn[] {
  const dates = {
    filingDeadline: getFilingDeadline(values.selfEmployed),
    filingDate: values.filingDate,
    paymentDate: values.paymentDate ?? values.filingDate,
  };
  const federalReturn: AuthorityReturn = {
    ...dates,
    authority: 'federal',
    balance: values.balance,
    annualInterestRate: values.interestRate,
    penaltyScale: values.repeatPenalty ? lateFilingPenalty.repeat : lateFilingPenalty.first,
  };
  const quebecReturn: AuthorityReturn = {
    ...dates,
    authority: 'quebec',
    balance: values.quebecBalance,
    annualInterestRate: values.quebecInterestRate,
    penaltyScale: quebec.lateFilingPenalty,
  };
  return values.province === 'QC' ? [federalReturn, quebecReturn] : [federalReturn];
}
