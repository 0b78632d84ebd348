import { type BarChart, defineCalculator, type Line, rejectInput, type Section } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createReturnLine } from '@/calculators/shared/return-lines';
import { findLine, getMedicalThreshold, type HouseholdReturn, type TaxReturn } from '@/engine/income-tax';
import { type Cents, getExcess, subtractCents, toCents } from '@/engine/money';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/medical-expenses';
import { topicMessages } from '@/locales/calculators/tax/topics';
import type { Message } from '@/locales/message';
import { federalTaxTable } from '@/rates/federal-tax';

import { type Claim, evaluateClaim, isMaterialAdvantage } from './shared/claimants';
import { earnerInputs, situationInputs, spouseInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import { createClaimantFigure, createCreditLine, createSavingSection } from './shared/topic-report';

export const medicalExpenses = defineCalculator({
  id: 'medical-expenses',
  inputs: {
    expenses: {
      type: 'money',
      label: messages.expenses,
      help: messages.expensesHelp({ year: federalTaxTable.taxYear }),
      example: 5000,
      quickValues: [1000, 2500, 5000, 10_000, 20_000],
    },
    reimbursed: { type: 'money', label: messages.reimbursed },
    ...earnerInputs,
    ...spouseInputs,
    ...situationInputs,
  },
  compute({ expenses, reimbursed, ...values }) {
    if (reimbursed > expenses) return rejectInput('reimbursed', topicMessages.exceedsExpenses);
    const outOfPocket = subtractCents(expenses, reimbursed);
    const baseline = toHousehold(values);
    const ownClaim = evaluateClaim(baseline, 'person', { medicalExpenses: outOfPocket });
    const spouseClaim = values.hasSpouse ? evaluateClaim(baseline, 'spouse', { medicalExpenses: outOfPocket }) : null;
    const [best, alternative] =
      spouseClaim && spouseClaim.saving > ownClaim.saving ? [spouseClaim, ownClaim] : [ownClaim, spouseClaim];
    const { after } = best.comparison;
    const claimantReturn = after[best.claimant] ?? after.person;

    return {
      headline: createMoneyLine(topicMessages, 'saving', best.saving),
      summary: getSummary(outOfPocket, best, alternative),
      sideFigures: [
        createMoneyLine(topicMessages, 'netCost', subtractCents(outOfPocket, best.saving)),
        ...(alternative ? [createClaimantFigure(best.claimant)] : []),
      ],
      sections: [
        createThresholdSection(outOfPocket, claimantReturn),
        { title: topicMessages.credits, lines: createCreditLines(after, claimantReturn) },
        createSavingSection(best.comparison),
      ],
      links: [createReturnLink(best.household)],
      assumptions: [
        messages.scopeAssumption,
        values.province === 'QC' ? messages.quebecAssumption : messages.provincialAssumption,
      ],
      buildCharts: () => (alternative && best.saving > 0 ? [createClaimantChart(best, alternative)] : []),
    };
  },
});

function getSummary(outOfPocket: Cents, best: Claim, alternative: Claim | null): Message {
  if (best.saving <= 0) return messages.noSavingSummary;
  if (!alternative) return messages.summary({ expenses: asShortMoney(outOfPocket) });
  const advantage = subtractCents(best.saving, alternative.saving);
  return isMaterialAdvantage(advantage)
    ? messages[`${best.claimant}Summary`]({ amount: asMoney(advantage) })
    : messages.eitherSummary;
}

function createThresholdSection(outOfPocket: Cents, { netIncome }: TaxReturn): Section {
  const { medical } = federalTaxTable;
  const threshold = getMedicalThreshold(medical, netIncome);
  const label = messages.thresholdRule({
    rate: asRate(medical.netIncomeRate),
    income: asMoney(netIncome),
    cap: asShortMoney(toCents(medical.thresholdCap)),
  });
  return {
    title: messages.federalClaim,
    lines: [
      createMoneyLine(messages, 'outOfPocket', outOfPocket),
      createMoneyLine(messages, 'threshold', threshold, {
        role: 'info',
        working: { steps: [{ label }], rateGroup: 'personalAmounts' },
      }),
      createMoneyLine(messages, 'claimable', getExcess(outOfPocket, threshold), { role: 'info' }),
    ],
  };
}

function createCreditLines({ person, spouse }: HouseholdReturn, claimantReturn: TaxReturn): Line[] {
  const taxReturns = spouse ? [person, spouse] : [person];
  // Quebec pools the family's expenses, so its credits can be on either return.
  const provincialClaimant =
    taxReturns.find(({ provincial }) => findLine(provincial, 'medicalCredit')) ?? claimantReturn;
  const supplements = taxReturns
    .flatMap(({ refundable }) => refundable.lines)
    .filter(({ id }) => id === 'medicalSupplement' || id === 'quebecMedicalCredit');
  return [
    createCreditLine(claimantReturn, 'federal', 'medicalCredit'),
    createCreditLine(provincialClaimant, 'provincial', 'medicalCredit'),
    ...supplements.map((line) => createReturnLine(line, person.province)),
  ];
}

function createClaimantChart(best: Claim, alternative: Claim): BarChart {
  return {
    type: 'bars',
    title: messages.savingByClaimant,
    bars: [best, alternative].map((claim) => ({
      label: topicMessages[claim.claimant],
      figure: asMoney(claim.saving),
      highlighted: claim === best,
    })),
  };
}
