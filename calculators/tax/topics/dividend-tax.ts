import { type BarChart, defineCalculator, type Section } from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import {
  addAmounts,
  calculateReturn,
  compareReturns,
  findLine,
  getLineAmount,
  type Household,
  type ReturnComparison,
  type TaxReturn,
} from '@/engine/income-tax';
import { addCents, type Cents, getRatio, subtractCents, toCents, toDollars } from '@/engine/money';
import { findSmallestInteger } from '@/engine/solver';
import { asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/dividend-tax';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { topicMessages } from '@/locales/calculators/tax/topics';

import { householdInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import {
  createAddedTaxSection,
  createCreditLine,
  createKeptFigures,
  listMinimumTaxNotices,
} from './shared/topic-report';

const INCOME_KINDS = ['eligibleDividends', 'nonEligibleDividends', 'capitalGains', 'interestIncome'] as const;
/** Bounds the search for the equivalent interest: enough for a tax rate of 90%. */
const MAX_INTEREST_MULTIPLE = 10;

export const dividendTax = defineCalculator({
  id: 'dividend-tax',
  inputs: {
    eligibleDividends: {
      type: 'money',
      label: messages.eligibleDividends,
      help: inputMessages.eligibleDividendsHelp,
      example: 5000,
      quickValues: [1000, 5000, 10_000, 25_000, 50_000],
    },
    nonEligibleDividends: {
      type: 'money',
      label: messages.nonEligibleDividends,
      help: inputMessages.nonEligibleDividendsHelp,
    },
    ...householdInputs,
  },
  compute({ eligibleDividends, nonEligibleDividends, ...values }) {
    const dividends = addCents(eligibleDividends, nonEligibleDividends);
    const baseline = toHousehold(values);
    const household = addAmounts(baseline, { eligibleDividends, nonEligibleDividends });
    const comparison = compareReturns(baseline, household);
    const tax = comparison.change.netCharges;
    const interest = findEquivalentInterest(baseline, comparison);

    return {
      headline: createMoneyLine(messages, 'tax', tax),
      summary:
        interest === null ? topicMessages.differenceNote : messages.summary({ interest: asShortMoney(interest) }),
      sideFigures: [
        ...createKeptFigures(dividends, tax),
        ...(interest === null
          ? []
          : [{ key: 'equivalentInterest', label: messages.equivalentInterest, figure: asShortMoney(interest) }]),
      ],
      notices:
        tax < 0
          ? [{ tone: 'success', message: messages.negativeTaxNotice }]
          : listMinimumTaxNotices(comparison.after.person),
      sections: [createGrossUpSection(dividends, comparison.after.person), createAddedTaxSection(comparison)],
      links: [createReturnLink(household)],
      assumptions: [messages.scopeAssumption, topicMessages.benefitsAssumption],
      buildCharts: () => [createIncomeKindChart(baseline, dividends)],
    };
  },
});

/** The whole dollars of interest that leave the same after-tax income as the dividends. */
function findEquivalentInterest(baseline: Household, { before, change }: ReturnComparison): Cents | null {
  const getKept = (dollars: number) =>
    calculateReturn(addAmounts(baseline, { interestIncome: toCents(dollars) })).household.afterTaxIncome -
    before.household.afterTaxIncome;
  const isEnough = (dollars: number) => getKept(dollars) >= change.afterTaxIncome;
  const targetDollars = Math.max(0, toDollars(change.afterTaxIncome));

  // Within one tax bracket this estimate is exact, which saves the search.
  const estimate = Math.max(0, Math.ceil(targetDollars * getRatio(change.afterTaxIncome, getKept(targetDollars))));
  const maxDollars = Math.ceil(targetDollars * MAX_INTEREST_MULTIPLE);
  if (estimate <= maxDollars && isEnough(estimate) && !isEnough(estimate - 1)) return toCents(estimate);

  const dollars = findSmallestInteger<number>(0, maxDollars, isEnough);
  return dollars === null ? null : toCents(dollars);
}

function createGrossUpSection(dividends: Cents, taxReturn: TaxReturn): Section {
  const { total } = taxReturn.income;
  const taxableDividends = getLineAmount(total, 'taxableDividends');
  const working = createWorking(findLine(total, 'taxableDividends'), 'dividendsAndGains');
  return {
    title: messages.grossUpAndCredits,
    lines: [
      createMoneyLine(messages, 'dividends', dividends),
      createMoneyLine(messages, 'grossUp', subtractCents(taxableDividends, dividends)),
      createMoneyLine(messages, 'taxableDividends', taxableDividends, { role: 'total', working }),
      createCreditLine(taxReturn, 'federal', 'dividendCredit'),
      createCreditLine(taxReturn, 'provincial', 'dividendCredit'),
    ],
  };
}

function createIncomeKindChart(baseline: Household, amount: Cents): BarChart {
  return {
    type: 'bars',
    title: messages.keptByKind({ amount: asShortMoney(amount) }),
    bars: INCOME_KINDS.map((kind) => ({
      label: messages[kind],
      figure: asMoney(compareReturns(baseline, addAmounts(baseline, { [kind]: amount })).change.afterTaxIncome),
    })),
  };
}
