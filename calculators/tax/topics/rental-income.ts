import { createRateStep, defineCalculator, type Line } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addAmounts, compareReturns } from '@/engine/income-tax';
import { negateCents, subtractCents, sumCents } from '@/engine/money';
import { calculateRentalStatement, type RentalProperty, type RentalStatement } from '@/engine/rental-income';
import { asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/rental-income';
import { topicMessages } from '@/locales/calculators/tax/topics';

import { householdInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import {
  createAddedTaxSection,
  createKeptFigures,
  createSavingSection,
  getSaving,
  listKeptCharts,
} from './shared/topic-report';

const SHARED_EXPENSE_KEYS = ['mortgageInterest', 'propertyTax', 'insurance', 'utilities', 'maintenance'] as const;
const EXPENSE_LINE = { role: 'subtract', hideWhenZero: true } as const;

export const rentalIncome = defineCalculator({
  id: 'rental-income',
  inputs: {
    rent: {
      type: 'money',
      label: messages.rent,
      example: 24_000,
      quickValues: [12_000, 18_000, 24_000, 36_000, 48_000],
    },
    mortgageInterest: {
      type: 'money',
      label: messages.mortgageInterest,
      help: messages.mortgageInterestHelp,
      example: 11_000,
    },
    propertyTax: { type: 'money', label: messages.propertyTax, example: 3500 },
    insurance: { type: 'money', label: messages.insurance, group: messages.otherExpenses },
    utilities: { type: 'money', label: messages.utilities, group: messages.otherExpenses },
    maintenance: { type: 'money', label: messages.maintenance, group: messages.otherExpenses },
    directExpenses: {
      type: 'money',
      label: messages.directExpenses,
      help: messages.directExpensesHelp,
      group: messages.otherExpenses,
    },
    rentedShare: {
      type: 'percent',
      label: messages.rentedShare,
      help: messages.rentedShareHelp,
      default: 100,
      quickValues: [25, 33, 50, 67, 100],
      group: messages.shares,
    },
    ownershipShare: {
      type: 'percent',
      label: topicMessages.ownershipShare,
      default: 100,
      quickValues: [50, 100],
      group: messages.shares,
    },
    ...householdInputs,
  },
  compute(values) {
    const property = { ...values, sharedExpenses: sumCents(SHARED_EXPENSE_KEYS.map((key) => values[key])) };
    const statement = calculateRentalStatement(property);
    const { ownerIncome } = statement;
    const baseline = toHousehold(values);
    const household = addAmounts(baseline, { rentalIncome: ownerIncome });
    const comparison = compareReturns(baseline, household);
    const tax = comparison.change.netCharges;
    const isLoss = ownerIncome < 0;

    return {
      headline: isLoss
        ? createMoneyLine(topicMessages, 'saving', getSaving(comparison))
        : createMoneyLine(messages, 'tax', tax),
      summary: isLoss
        ? messages.lossSummary({ loss: asShortMoney(negateCents(ownerIncome)) })
        : messages.summary({ income: asShortMoney(ownerIncome) }),
      sideFigures: [createMoneyLine(messages, 'netRent', ownerIncome), ...createKeptFigures(ownerIncome, tax)],
      sections: [
        {
          title: messages.statement,
          lines: [
            createMoneyLine(messages, 'rent', values.rent),
            ...SHARED_EXPENSE_KEYS.map((key) => createMoneyLine(messages, key, values[key], EXPENSE_LINE)),
            ...createShareLines(property, statement),
          ],
        },
        isLoss ? createSavingSection(comparison) : createAddedTaxSection(comparison),
      ],
      links: [createReturnLink(household)],
      assumptions: [messages.marketRentAssumption, messages.depreciationAssumption, topicMessages.benefitsAssumption],
      buildCharts: () => listKeptCharts(messages.whereNetRentGoes, ownerIncome, tax),
    };
  },
});

function createShareLines(property: RentalProperty, statement: RentalStatement): Line[] {
  const { personalShare, personalPortion, propertyIncome, ownerIncome } = statement;
  const personalStep = createRateStep(personalShare, property.sharedExpenses, personalPortion);
  const ownerStep = createRateStep(property.ownershipShare, propertyIncome, ownerIncome);
  return [
    createMoneyLine(messages, 'personalPortion', personalPortion, {
      hideWhenZero: true,
      working: { steps: [personalStep] },
    }),
    createMoneyLine(messages, 'directExpenses', property.directExpenses, EXPENSE_LINE),
    createMoneyLine(topicMessages, 'otherOwnersShare', subtractCents(ownerIncome, propertyIncome), {
      hideWhenZero: true,
    }),
    createMoneyLine(messages, 'netRent', ownerIncome, {
      role: 'total',
      working: property.ownershipShare < 1 ? { steps: [ownerStep] } : undefined,
    }),
  ];
}
