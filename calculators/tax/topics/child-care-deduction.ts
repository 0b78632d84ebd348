import { defineCalculator, type Line, type Notice, rejectInput, type Section } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { createReturnLine } from '@/calculators/shared/return-lines';
import { calculateFamilyBenefits } from '@/calculators/tax/shared/family-benefits';
import {
  compareReturns,
  getChildCareIncomeLimit,
  getChildCareLimit,
  getLineAmount,
  getWorkIncome,
  type Household,
  type HouseholdReturn,
  type ReturnComparison,
  type TaxReturn,
} from '@/engine/income-tax';
import { type Cents, roundToCents, subtractCents } from '@/engine/money';
import { asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/child-care-deduction';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { topicMessages } from '@/locales/calculators/tax/topics';
import type { Message } from '@/locales/message';
import { federalTaxTable } from '@/rates/federal-tax';

import { earnerInputs, situationInputs, spouseInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import {
  type Claimant,
  createClaimantFigure,
  createSavingSection,
  getSaving,
  listNetCostCharts,
} from './shared/topic-report';

export const childCareDeduction = defineCalculator({
  id: 'child-care-deduction',
  inputs: {
    expenses: {
      type: 'money',
      label: messages.expenses,
      help: messages.expensesHelp,
      example: 9000,
      quickValues: [2500, 5000, 9000, 15_000, 20_000],
    },
    unsubsidizedExpenses: {
      type: 'money',
      label: inputMessages.unsubsidizedChildCare,
      help: inputMessages.unsubsidizedChildCareHelp,
      showWhen: IN_QUEBEC,
    },
    ...earnerInputs,
    ...spouseInputs,
    children: {
      type: 'list',
      label: messages.children,
      rowLabel: inputMessages.child,
      addLabel: inputMessages.addChild,
      minRows: 1,
      maxRows: 12,
      columns: {
        age: {
          type: 'integer',
          label: inputMessages.age({ year: federalTaxTable.taxYear }),
          max: 18,
          step: 1,
          example: 3,
        },
        hasDisability: { type: 'switch', label: inputMessages.hasDisability },
      },
      example: [{ age: 3 }],
    },
    ...situationInputs,
  },
  compute({ expenses, unsubsidizedExpenses, children, ...values }) {
    if (unsubsidizedExpenses > expenses) return rejectInput('unsubsidizedExpenses', topicMessages.exceedsExpenses);
    const baseline = { ...toHousehold(values), children };
    const household = { ...baseline, childCareExpenses: expenses, unsubsidizedChildCare: unsubsidizedExpenses };
    const comparison = compareReturns(baseline, household);
    const { before, after } = comparison;
    const claimant = findLowerEarner(before);
    const deduction = getLineAmount((after[claimant] ?? after.person).income.net, 'childCareDeduction');
    const saving = getSaving(comparison);
    const creditLines = listProvincialCreditLines(after);

    return {
      headline: createMoneyLine(topicMessages, 'saving', saving),
      summary: getSummary(deduction, values.hasSpouse ? claimant : null),
      sideFigures: [
        createMoneyLine(messages, 'deduction', deduction),
        createMoneyLine(topicMessages, 'netCost', subtractCents(expenses, saving)),
        ...(values.hasSpouse ? [createClaimantFigure(claimant)] : []),
      ],
      notices: [
        ...(values.province === 'QC' ? [{ tone: 'info', message: messages.quebecNotice } as const] : []),
        ...listChildBenefitNotices(household, comparison),
      ],
      sections: [
        createLimitSection(household, claimant, expenses, deduction),
        ...(creditLines.length > 0 ? [{ title: topicMessages.credits, lines: creditLines }] : []),
        createSavingSection(comparison),
      ],
      links: [createReturnLink(household)],
      assumptions: [messages.purposeAssumption, messages.exceptionsAssumption],
      buildCharts: () => listNetCostCharts(messages.whoPays, expenses, saving),
    };
  },
});

function findLowerEarner({ person, spouse }: HouseholdReturn): Claimant {
  const getIncomeBeforeRepayment = ({ netIncome, oasRepayment }: TaxReturn) => netIncome + oasRepayment;
  return spouse && getIncomeBeforeRepayment(spouse) < getIncomeBeforeRepayment(person) ? 'spouse' : 'person';
}

/** `claimant` is null for a single parent. */
function getSummary(deduction: Cents, claimant: Claimant | null): Message {
  if (deduction === 0) return messages.noDeductionSummary;
  return messages[`${claimant ?? 'single'}Summary`]({ amount: asShortMoney(deduction) });
}

function createLimitSection(household: Household, claimant: Claimant, expenses: Cents, deduction: Cents): Section {
  const { children = [] } = household;
  const earnedIncome = roundToCents(getWorkIncome(household[claimant] ?? {}));
  const incomeLimit = roundToCents(getChildCareIncomeLimit(earnedIncome));
  const incomeStep = {
    label: messages.incomeLimitRule({ ...federalTaxTable.childCare.earnedIncomeShare, income: asMoney(earnedIncome) }),
    figure: asMoney(incomeLimit),
  };
  const childSteps = children.map((child, index) => ({
    label: messages.childNumber({ number: index + 1 }),
    figure: asMoney(getChildCareLimit([child])),
  }));
  return {
    title: messages.allowedDeduction,
    lines: [
      createMoneyLine(messages, 'expenses', expenses, { role: 'info' }),
      createMoneyLine(messages, 'childLimit', getChildCareLimit(children), {
        role: 'info',
        working: { steps: childSteps },
      }),
      createMoneyLine(messages, 'incomeLimit', incomeLimit, { role: 'info', working: { steps: [incomeStep] } }),
      createMoneyLine(messages, 'deduction', deduction, { note: messages.leastOfThree }),
    ],
  };
}

function listProvincialCreditLines({ person, spouse }: HouseholdReturn): Line[] {
  return [...person.refundable.lines, ...(spouse?.refundable.lines ?? [])]
    .filter(({ id }) => id === 'careCredit' || id === 'quebecChildCareCredit')
    .map((line) => createReturnLine(line, person.province));
}

function listChildBenefitNotices(household: Household, { before, after }: ReturnComparison): Notice[] {
  const getBenefit = (returns: HouseholdReturn) => calculateFamilyBenefits(household, returns.household).childBenefit;
  const increase = subtractCents(getBenefit(after), getBenefit(before));
  return increase > 0
    ? [{ tone: 'success', message: messages.childBenefitNotice({ amount: asMoney(increase, { decimals: 0 }) }) }]
    : [];
}
