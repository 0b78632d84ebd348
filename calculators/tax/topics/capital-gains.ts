import { defineCalculator, defineInputs, type Section, type ValuesOf } from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createReturnLine } from '@/calculators/shared/return-lines';
import {
  addAmounts,
  compareReturns,
  findLine,
  getLineAmount,
  type IncomeParts,
  type TaxReturn,
} from '@/engine/income-tax';
import { type Cents, getExcess, minCents, negateCents, subtractCents, toCents, ZERO_CENTS } from '@/engine/money';
import { asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/capital-gains';
import { topicMessages } from '@/locales/calculators/tax/topics';
import type { Message } from '@/locales/message';
import { federalTaxTable } from '@/rates/federal-tax';

import { householdInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import { createAddedTaxSection, createKeptFigures, listKeptCharts, listMinimumTaxNotices } from './shared/topic-report';

const { maxGain } = federalTaxTable.lifetimeExemption;
const group = messages.lossesAndExemption;

const inputs = defineInputs({
  proceeds: {
    type: 'money',
    label: messages.proceeds,
    example: 50_000,
    quickValues: [10_000, 50_000, 100_000, 250_000, 500_000],
  },
  cost: { type: 'money', label: messages.cost, help: messages.costHelp, example: 30_000 },
  sellingCosts: { type: 'money', label: messages.sellingCosts, help: messages.sellingCostsHelp },
  ...householdInputs,
  currentLosses: { type: 'money', label: messages.currentLosses, group },
  earlierLosses: { type: 'money', label: messages.earlierLosses, help: messages.earlierLossesHelp, group },
  isExemptProperty: {
    type: 'switch',
    label: messages.isExemptProperty,
    help: messages.exemptionHelp({ limit: asShortMoney(toCents(maxGain)) }),
    group,
  },
  exemptionUsed: {
    type: 'money',
    label: messages.exemptionUsed,
    max: maxGain,
    showWhen: { isExemptProperty: true },
    group,
  },
});

export const capitalGains = defineCalculator({
  id: 'capital-gains',
  inputs,
  compute(values) {
    const gain = subtractCents(values.proceeds, values.cost, values.sellingCosts, values.currentLosses);
    const reportedGain = getExcess(gain, ZERO_CENTS);
    const exemptionRoom = values.isExemptProperty ? getExcess(toCents(maxGain), values.exemptionUsed) : ZERO_CENTS;
    const baseline = toHousehold(values);
    const household = addAmounts(baseline, {
      capitalGains: reportedGain,
      capitalLosses: values.earlierLosses,
      exemptCapitalGains: minCents(reportedGain, exemptionRoom),
    });
    const comparison = compareReturns(baseline, household);
    const tax = comparison.change.netCharges;

    return {
      headline: createMoneyLine(messages, 'tax', tax),
      summary: getSummary(gain, comparison.after.person),
      sideFigures: [createMoneyLine(messages, 'gain', gain), ...(gain > 0 ? createKeptFigures(gain, tax) : [])],
      notices: listMinimumTaxNotices(comparison.after.person),
      sections: [
        createGainSection(values, gain),
        createTaxableSection(comparison.after.person),
        createAddedTaxSection(comparison),
      ],
      links: [createReturnLink(household)],
      assumptions: [
        messages.scopeAssumption,
        ...(values.isExemptProperty ? [messages.exemptionAssumption] : []),
        topicMessages.benefitsAssumption,
      ],
      buildCharts: () => listKeptCharts(messages.whereTheGainGoes, gain, tax),
    };
  },
});

/** The taxable gain, less losses of other years and the lifetime exemption. */
function getAddedIncome({ total, taxable }: IncomeParts): Cents {
  return subtractCents(getLineAmount(total, 'taxableCapitalGains'), ...taxable.lines.map(({ amount }) => amount));
}

function getSummary(gain: Cents, { income }: TaxReturn): Message {
  if (gain === 0) return messages.noGainSummary;
  if (gain < 0) return messages.lossSummary({ loss: asShortMoney(negateCents(gain)) });
  if (income.taxable.lines.length > 0)
    return messages.deductionSummary({ amount: asShortMoney(getAddedIncome(income)) });
  return messages.summary({ gain: asShortMoney(gain), rate: asRate(federalTaxTable.capitalGains.inclusionRate) });
}

function createGainSection(values: ValuesOf<typeof inputs>, gain: Cents): Section {
  return {
    title: messages.capitalGain,
    lines: [
      createMoneyLine(messages, 'proceeds', values.proceeds),
      createMoneyLine(messages, 'cost', values.cost, { role: 'subtract' }),
      createMoneyLine(messages, 'sellingCosts', values.sellingCosts, { role: 'subtract', hideWhenZero: true }),
      createMoneyLine(messages, 'currentLosses', values.currentLosses, { role: 'subtract', hideWhenZero: true }),
      createMoneyLine(messages, 'gain', gain, { role: 'total' }),
    ],
  };
}

function createTaxableSection({ income, province }: TaxReturn): Section {
  const taxableGain = getLineAmount(income.total, 'taxableCapitalGains');
  const working = createWorking(findLine(income.total, 'taxableCapitalGains'), 'dividendsAndGains');
  const deductions = income.taxable.lines;
  return {
    title: messages.taxablePart,
    lines: [
      createMoneyLine(messages, 'taxableGain', taxableGain, { working }),
      ...deductions.map((line) => createReturnLine(line, province)),
      ...(deductions.length > 0
        ? [createMoneyLine(messages, 'addedIncome', getAddedIncome(income), { role: 'total' })]
        : []),
    ],
  };
}
