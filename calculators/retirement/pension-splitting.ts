import { defineCalculator, isRejection, type LineChart, provinceInput, type Table } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { getEligiblePensionIncome, getMaxPensionSplit, type HouseholdReturn } from '@/engine/income-tax';
import { type Cents, getMagnitude, getRatio, ZERO_CENTS } from '@/engine/money';
import { getClawbackIncome } from '@/engine/retirement/oas-clawback';
import {
  type Couple,
  evaluatePensionSplit,
  type PensionSplit,
  type PensionSplitSearch,
  searchPensionSplits,
} from '@/engine/retirement/pension-splitting';
import { asMoney, asPercent, asRate, asShortMoney } from '@/lib/figure';
import { householdMessages } from '@/locales/calculators/retirement/household';
import { messages } from '@/locales/calculators/retirement/pension-splitting';
import type { Message } from '@/locales/message';
import { federalTaxTable } from '@/rates/federal-tax';

import { createCouple, createNetIncomeNotices, getEstimatedOas } from './shared/household';
import { createSpouseInputs, drugPlanInput, retireeInputs } from './shared/household-inputs';
import { createOasClawbackLink, createRetirementIncomeLink } from './shared/household-links';

const seniorAge = federalTaxTable.ages.senior;

export const pensionSplitting = defineCalculator({
  id: 'pension-splitting',
  inputs: {
    province: provinceInput,
    ...retireeInputs,
    age: { ...retireeInputs.age, profile: 'age' },
    pensionIncome: { ...retireeInputs.pensionIncome, example: 95_000 },
    ...createSpouseInputs(retireeInputs, { group: householdMessages.spouseMoreIncome }),
    hasDrugPlan: drugPlanInput,
  },
  compute(values) {
    const couple = createCouple(values);
    if (isRejection(couple)) return couple;

    const search = searchPensionSplits(couple);
    const split = evaluatePensionSplit(couple, search.bestTransfer);
    const share = getRatio(split.amount, getEligiblePensionIncome(couple[split.transferor]));
    const savingLine = createMoneyLine(householdMessages, 'splitSaving', split.saving, { role: 'total' });

    return {
      headline: savingLine,
      summary: createSummary(couple, split),
      sideFigures: [
        { key: 'transfer', label: messages.transfer, figure: asShortMoney(split.amount) },
        { key: 'share', label: messages.share, figure: asPercent(share, { maxDecimals: 1 }) },
      ],
      notices: createNetIncomeNotices(values),
      sections: [
        { title: messages.savings, lines: [...createDifferenceLines(split, { direction: 'saving' }), savingLine] },
      ],
      links: [
        createRetirementIncomeLink(values, { hasSpouse: true, splitPension: true }),
        createOasClawbackLink(values, split.before),
      ],
      assumptions: [
        messages.eligibilityAssumption({ share: asRate(federalTaxTable.pensionSplitting.maxShare), age: seniorAge }),
        ...(values.province === 'QC' ? [messages.quebecAssumption({ age: seniorAge })] : []),
        householdMessages.creditsAssumption,
      ],
      estimatedInputs: getEstimatedOas(values),
      buildCharts: () => (split.amount > 0 ? [createSavingChart(search, split)] : []),
      buildTables: () => (split.amount > 0 ? [createComparisonTable(split)] : []),
    };
  },
});

function createSummary({ person, spouse }: Couple, { amount, transferor }: PensionSplit): Message {
  if (getMaxPensionSplit(person) === 0 && getMaxPensionSplit(spouse) === 0)
    return messages.ineligibleSummary({ age: seniorAge });
  if (amount === 0) return messages.noGainSummary;
  const createMessage = transferor === 'person' ? messages.toSpouseSummary : messages.fromSpouseSummary;
  return createMessage({ amount: asShortMoney(amount) });
}

function createSavingChart({ bestTransfer, savingsByTransfer }: PensionSplitSearch, best: PensionSplit): LineChart {
  const points = [...savingsByTransfer]
    .filter(([transfer]) => transfer === 0 || Math.sign(transfer) === Math.sign(bestTransfer))
    .map(([transfer, saving]) => (transfer === bestTransfer ? best : { amount: getMagnitude(transfer), saving }))
    .sort((a, b) => a.amount - b.amount);
  return {
    type: 'line',
    title: messages.savingByAmount,
    xAxis: { unit: 'money', label: messages.transfer },
    yUnit: 'money',
    xValues: points.map(({ amount }) => amount),
    series: [{ label: householdMessages.splitSaving, values: points.map(({ saving }) => saving) }],
    marker: { x: best.amount, label: messages.best },
  };
}

function createComparisonTable({ before, after }: PensionSplit): Table {
  const createRow = (label: Message, getAmount: (returns: HouseholdReturn) => Cents) => ({
    label,
    cells: [before, after].map((returns) => asMoney(getAmount(returns), { decimals: 0 })),
  });
  return {
    title: messages.comparison,
    headings: [messages.item, messages.before, messages.after],
    rows: [
      createRow(messages.ownNetIncome, ({ person }) => getClawbackIncome(person)),
      createRow(messages.spouseNetIncome, ({ spouse }) => (spouse ? getClawbackIncome(spouse) : ZERO_CENTS)),
      createRow(messages.totalTax, ({ household }) => household.totalTax),
      createRow(householdMessages.clawback, ({ household }) => household.oasRepayment),
      { ...createRow(messages.afterTaxIncome, ({ household }) => household.afterTaxIncome), highlighted: true },
    ],
  };
}
