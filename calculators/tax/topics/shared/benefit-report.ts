import { createRateStep, defineInputs, type Line, type LineChart, type Working } from '@/calculators/model';
import { sampleAxis } from '@/calculators/shared/chart-values';
import type { IncomeTest } from '@/engine/family-benefits';
import { type Cents, maxCents, toCents } from '@/engine/money';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { benefitMessages } from '@/locales/calculators/tax/benefits';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { familyBenefitsTable } from '@/rates/family-benefits';

const { from, to, incomeYear } = familyBenefitsTable.paymentPeriod;
const DEFAULT_INTERVAL_COUNT = 40;

export const benefitInputs = defineInputs({
  familyNetIncome: {
    type: 'money',
    label: benefitMessages.familyNetIncomeInYear({ year: incomeYear }),
    help: benefitMessages.familyNetIncomeHelp,
    profile: 'familyIncome',
  },
  hasSpouse: { type: 'switch', label: inputMessages.hasSpouse, profile: 'hasSpouse' },
  sharedCustody: { type: 'switch', label: benefitMessages.sharedCustody, help: benefitMessages.sharedCustodyHelp },
});

export const childCountInput = { type: 'integer', max: 20, step: 1 } as const;
export const paymentPeriodBadge = benefitMessages.period({
  from: asDate(from, 'monthYear'),
  to: asDate(to, 'monthYear'),
});
export const filingAssumption = benefitMessages.filingAssumption({ year: incomeYear });

export function createIncomeTestWorking(test: IncomeTest): Working {
  const threshold = asShortMoney(test.threshold);
  const isLimited = test.fixedAmount + test.variableAmount > test.limit;
  return {
    steps: [
      { label: benefitMessages.incomeOver({ threshold }), figure: asMoney(test.excessIncome) },
      createRateStep(test.rate, test.excessIncome, test.variableAmount),
      ...(test.fixedAmount > 0
        ? [{ label: benefitMessages.reductionUpTo({ threshold }), figure: asMoney(test.fixedAmount) }]
        : []),
      ...(isLimited ? [{ label: benefitMessages.limitedTo, figure: asMoney(test.limit) }] : []),
    ],
    rateGroup: 'familyBenefits',
  };
}

export function createReductionLine(key: string, test: IncomeTest, label = benefitMessages.incomeReduction): Line {
  return {
    key,
    label,
    figure: asMoney(test.amount),
    role: 'subtract',
    hideWhenZero: true,
    working: createIncomeTestWorking(test),
  };
}

export function createSharedCustodyLine(key: string, reduction: Cents): Line {
  return {
    key,
    label: benefitMessages.sharedCustody,
    figure: asMoney(reduction),
    role: 'subtract',
    hideWhenZero: true,
  };
}

export function createPerPersonWorking(personCount: number, dollarsEach: number, amount: Cents): Working {
  const label = reportMessages.product({ left: personCount, right: asShortMoney(toCents(dollarsEach)) });
  return { steps: [{ label, figure: asMoney(amount) }], rateGroup: 'familyBenefits' };
}

/** Plots from zero to `maxDollars`, or further when `familyNetIncome` would be off the chart. */
export function createBenefitCurve(
  familyNetIncome: Cents,
  maxDollars: number,
  benefits: readonly { label: Message; getYearlyAmount: (income: Cents) => Cents }[],
  intervalCount = DEFAULT_INTERVAL_COUNT,
): LineChart {
  const incomes = sampleAxis(maxCents(toCents(maxDollars), familyNetIncome), intervalCount, familyNetIncome);
  return {
    type: 'line',
    title: benefitMessages.byFamilyIncome,
    xAxis: { unit: 'money', label: benefitMessages.familyNetIncome },
    yUnit: 'money',
    xValues: incomes,
    series: benefits.map(({ label, getYearlyAmount }) => ({ label, values: incomes.map(getYearlyAmount) })),
    marker: { x: familyNetIncome, label: benefitMessages.you },
  };
}
