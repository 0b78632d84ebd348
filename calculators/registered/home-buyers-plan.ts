import { defineCalculator, type Line, provinceInput, type Table } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { addAmounts, compareReturns, type Household } from '@/engine/income-tax';
import { divideCents, toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { getFirstHbpRepaymentYear, type HbpRepayment, listHbpRepayments } from '@/engine/registered/home-buyers-plan';
import { asCalendarYear, asDuration, asMoney, asShortMoney } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/registered/home-buyers-plan';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

const {
  homeBuyersPlan: { limit, repaymentYears },
  taxYear,
} = registeredAccountsTable;
const showWhen = { plannedRepayment: { atLeast: 0 } };

export const homeBuyersPlan = defineCalculator({
  id: 'home-buyers-plan',
  inputs: {
    withdrawal: {
      type: 'money',
      label: messages.withdrawal,
      help: messages.withdrawalHelp({ limit: asShortMoney(toCents(limit)) }),
      max: limit,
      example: 30_000,
      quickValues: [15_000, 30_000, 45_000, limit],
    },
    withdrawalYear: {
      type: 'integer',
      label: messages.withdrawalYear,
      unit: 'calendarYear',
      min: 2010,
      max: 2050,
      default: taxYear,
      step: 1,
    },
    plannedRepayment: {
      type: 'money',
      label: messages.plannedRepayment,
      help: messages.plannedRepaymentHelp,
      nullable: true,
    },
    employmentIncome: { ...employmentIncomeInput, showWhen },
    province: { ...provinceInput, showWhen },
  },
  compute({ withdrawal, withdrawalYear, plannedRepayment, employmentIncome, province }) {
    const firstYear = getFirstHbpRepaymentYear(withdrawalYear);
    const repayments = listHbpRepayments(withdrawal, plannedRepayment);
    const [first] = repayments;
    const quotient = reportMessages.quotient({ left: asMoney(withdrawal), right: asDuration(repaymentYears, 'years') });
    const minimumLine = createMoneyLine(messages, 'minimum', first.minimum, {
      working: { steps: [{ label: quotient, figure: asMoney(first.minimum) }], rateGroup: 'accountLimits' },
    });

    return {
      headline: minimumLine,
      summary: messages.summary({ year: firstYear }),
      sideFigures: [
        createMoneyLine(messages, 'monthly', divideCents(first.minimum, MONTHS_PER_YEAR)),
        { key: 'firstYear', label: messages.firstYear, figure: asCalendarYear(firstYear) },
        { key: 'lastYear', label: messages.lastYear, figure: asCalendarYear(firstYear + repayments.length - 1) },
      ],
      badge: null,
      sections: [
        {
          title: messages.firstRepayment({ year: firstYear }),
          lines: [minimumLine, ...createShortfallLines(first, { province, person: { employmentIncome } })],
        },
      ],
      assumptions: [messages.repaymentAssumption, messages.eligibilityAssumption],
      estimatedInputs: { plannedRepayment: asShortMoney(first.minimum) },
      buildTables: () => [createRepaymentTable(repayments, firstYear)],
    };
  },
});

function createShortfallLines({ repaid, shortfall }: HbpRepayment, household: Household): Line[] {
  if (shortfall === 0) return [];
  const comparison = compareReturns(household, addAmounts(household, { otherIncome: shortfall }));
  const steps = createDifferenceLines(comparison, { direction: 'cost' }).filter(({ figure }) => figure.value !== 0);
  return [
    createMoneyLine(messages, 'repaid', repaid, { role: 'subtract' }),
    createMoneyLine(messages, 'shortfall', shortfall, { role: 'total' }),
    createMoneyLine(messages, 'taxOnShortfall', comparison.change.netCharges, {
      role: 'info',
      note: messages.taxYearNote({ year: taxYear }),
      working: steps.length > 0 ? { steps } : undefined,
    }),
  ];
}

function createRepaymentTable(repayments: readonly HbpRepayment[], firstYear: number): Table {
  const columns = repayments.some(({ shortfall }) => shortfall > 0)
    ? (['repaid', 'shortfall'] as const)
    : (['repaid'] as const);
  return {
    title: growthMessages.yearByYear,
    headings: [reportMessages.year, ...columns.map((column) => messages[column]), growthMessages.balance],
    rows: repayments.map((repayment, index) => ({
      label: asCalendarYear(firstYear + index),
      cells: [...columns.map((column) => repayment[column]), repayment.closingBalance].map((amount) =>
        asMoney(amount, { decimals: 0 }),
      ),
    })),
  };
}
