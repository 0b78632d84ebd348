import {
  createRateStep,
  defineCalculator,
  type Line,
  provinceInput,
  rejectInput,
  type Table,
} from '@/calculators/model';
import { annualReturnInput, createGrowthChart } from '@/calculators/shared/growth-report';
import { createWithheldLine } from '@/calculators/shared/plan-withholding-lines';
import type { ProvinceCode } from '@/constants/provinces';
import type { GrowthProjection } from '@/engine/growth';
import { type Cents, divideCents, maxCents, subtractCents } from '@/engine/money';
import { calculateLumpSumWithholding } from '@/engine/payroll/lump-sum';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { calculateRrifMinimum, getRrifFactor, projectRrif, type RrifPlan } from '@/engine/retirement/rrif';
import { asMoney, asNumber, asPercent } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { withholdingMessages } from '@/locales/calculators/plan-withholding';
import { messages } from '@/locales/calculators/retirement/rrif-minimum';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import { reportMessages } from '@/locales/report';

const LAST_PROJECTED_AGE = 100;
const MIN_PROJECTED_YEARS = 5;
const ageInput = { type: 'integer', min: 18, max: 110 } as const;
const group = reportMessages.moreOptions;

export const rrifMinimum = defineCalculator({
  id: 'rrif-minimum',
  inputs: {
    balance: {
      type: 'money',
      label: messages.balance,
      variants: [{ when: { isOpeningYear: true }, label: messages.openingBalance }],
      example: 300_000,
      quickValues: [100_000, 250_000, 500_000, 1_000_000],
    },
    age: { ...ageInput, label: messages.age, example: 71, step: 1, profile: 'age' },
    annualReturn: annualReturnInput,
    spouseAge: { ...ageInput, label: messages.spouseAge, help: messages.spouseAgeHelp, nullable: true, group },
    isOpeningYear: { type: 'switch', label: messages.isOpeningYear, group },
    plannedWithdrawal: {
      type: 'money',
      label: messages.plannedWithdrawal,
      help: messages.plannedWithdrawalHelp,
      group,
    },
    province: { ...provinceInput, showWhen: { plannedWithdrawal: { atLeast: 1 } }, group },
  },
  compute({ age, spouseAge, annualReturn, province, ...values }) {
    const plan: RrifPlan = { ...values, factorAge: spouseAge ?? age, annualRate: annualReturn };
    if (plan.plannedWithdrawal > plan.balance) return rejectInput('plannedWithdrawal', messages.withdrawalTooHigh);
    const factor = getRrifFactor(plan, 0);
    const minimum = calculateRrifMinimum(plan, 0, plan.balance);
    const withdrawal = maxCents(minimum, plan.plannedWithdrawal);
    const yearCount = Math.max(MIN_PROJECTED_YEARS, LAST_PROJECTED_AGE - age);
    const minimumLine: Line = {
      key: 'minimum',
      label: messages.minimum,
      figure: asMoney(minimum),
      working: { steps: [createRateStep(factor, plan.balance, minimum)] },
    };

    return {
      headline: minimumLine,
      summary: plan.isOpeningYear ? messages.openingYearSummary : messages.summary,
      sideFigures: [
        { key: 'monthly', label: retirementMessages.perMonth, figure: asMoney(divideCents(minimum, MONTHS_PER_YEAR)) },
        { key: 'factor', label: messages.factor, figure: asPercent(factor) },
      ],
      badge: null,
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [minimumLine, ...(withdrawal > minimum ? createExcessLines(withdrawal, minimum, province) : [])],
        },
      ],
      links: [{ calculatorId: 'retirement-income', values: { province, rrifIncome: withdrawal, age: age + 1 } }],
      assumptions: [growthMessages.futureDollarsAssumption, messages.timingAssumption, messages.lifAssumption],
      buildCharts: () => [createGrowthChart(projectRrif(plan, yearCount), { startAge: age })],
      buildTables: () => [createWithdrawalTable(plan, projectRrif(plan, yearCount), age)],
    };
  },
});

function createExcessLines(withdrawal: Cents, minimum: Cents, province: ProvinceCode): Line[] {
  const excess = subtractCents(withdrawal, minimum);
  const withholding = calculateLumpSumWithholding(excess, province, 'registeredPlan');
  return [
    { key: 'excess', label: messages.excess, figure: asMoney(excess) },
    createWithheldLine(withholding, excess),
    {
      key: 'cashReceived',
      label: withholdingMessages.cashReceived,
      figure: asMoney(subtractCents(withdrawal, withholding.total)),
      role: 'total',
    },
  ];
}

function createWithdrawalTable(plan: RrifPlan, { years }: GrowthProjection, firstAge: number): Table {
  return {
    title: growthMessages.yearByYear,
    headings: [reportMessages.age, messages.factor, messages.withdrawal, messages.closingBalance],
    rows: years.map(({ withdrawals, closingBalance }, yearIndex) => ({
      label: asNumber(firstAge + yearIndex),
      cells: [
        asPercent(getRrifFactor(plan, yearIndex)),
        asMoney(withdrawals, { decimals: 0 }),
        asMoney(closingBalance, { decimals: 0 }),
      ],
    })),
  };
}
