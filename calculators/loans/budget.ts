import { defineCalculator, type Table } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addCents, type Cents, getExcess, getRatio, multiplyCents, subtractCents, sumCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asPercent, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/budget';

const NEED_KEYS = ['housing', 'groceries', 'transport', 'bills', 'debtPayments', 'otherNeeds'] as const;
const OUTFLOW_KEYS = [...NEED_KEYS, 'wants', 'savings'] as const;

/** The common 50/30/20 rule of thumb. */
const GUIDELINE = [
  { category: 'needs', share: 0.5 },
  { category: 'wants', share: 0.3 },
  { category: 'savings', share: 0.2 },
] as const;

type CategoryTotals = Record<(typeof GUIDELINE)[number]['category'], Cents>;

const expenseInput = { type: 'money', halfWidth: true } as const;

export const budget = defineCalculator({
  id: 'budget',
  inputs: {
    monthlyIncome: {
      type: 'money',
      label: messages.monthlyIncome,
      help: messages.monthlyIncomeHelp,
      example: 5000,
      min: 1,
    },
    housing: { ...expenseInput, label: messages.housing, example: 1800 },
    groceries: { ...expenseInput, label: messages.groceries, example: 600 },
    transport: { ...expenseInput, label: messages.transport, example: 400 },
    bills: { ...expenseInput, label: messages.bills, example: 350 },
    debtPayments: { ...expenseInput, label: messages.debtPayments },
    otherNeeds: { ...expenseInput, label: messages.otherNeeds },
    wants: { type: 'money', label: messages.wants, help: messages.wantsHelp, example: 900 },
    savings: { type: 'money', label: messages.savings, example: 500 },
  },
  compute(values) {
    const { monthlyIncome, wants, savings } = values;
    const needs = sumCents(NEED_KEYS.map((key) => values[key]));
    const totals = { needs, wants, savings };
    const outflows = addCents(needs, wants, savings);
    const leftOver = subtractCents(monthlyIncome, outflows);
    const headline = createMoneyLine(messages, 'leftOver', leftOver, { role: 'total' });

    return {
      headline,
      summary:
        leftOver < 0
          ? messages.deficitSummary({ amount: asShortMoney(getExcess(outflows, monthlyIncome)) })
          : messages.surplusSummary({
              amount: asShortMoney(multiplyCents(addCents(leftOver, savings), MONTHS_PER_YEAR)),
            }),
      sideFigures: GUIDELINE.map(({ category }) => ({
        key: `${category}Share`,
        label: messages[category],
        figure: asPercent(getRatio(totals[category], monthlyIncome), { decimals: 0 }),
      })),
      badge: null,
      sections: [
        {
          title: messages.eachMonth,
          lines: [
            createMoneyLine(messages, 'monthlyIncome', monthlyIncome),
            ...OUTFLOW_KEYS.map((key) =>
              createMoneyLine(messages, key, values[key], { role: 'subtract', hideWhenZero: true }),
            ),
            headline,
          ],
        },
      ],
      links: [{ calculatorId: 'emergency-fund', values: { monthlyExpenses: needs, monthlySaving: savings } }],
      buildTables: () => [createGuidelineTable(totals, monthlyIncome)],
    };
  },
});

function createGuidelineTable(totals: CategoryTotals, monthlyIncome: Cents): Table {
  return {
    title: messages.guidelineTable,
    headings: [messages.category, messages.you, messages.guideline],
    rows: GUIDELINE.map(({ category, share }) => ({
      label: messages.categoryShare({ category: messages[category], share: asRate(share) }),
      cells: [asMoney(totals[category]), asMoney(multiplyCents(monthlyIncome, share))],
    })),
    note: messages.guidelineNote,
  };
}
