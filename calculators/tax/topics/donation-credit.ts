import { defineCalculator, type Notice, type Table } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { Household, TaxReturn } from '@/engine/income-tax';
import { type Cents, getRatio, multiplyCents, subtractCents } from '@/engine/money';
import { asDuration, asMoney, asPercent, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/donation-credit';
import { topicMessages } from '@/locales/calculators/tax/topics';
import { federalTaxTable } from '@/rates/federal-tax';

import { evaluateClaim, isMaterialAdvantage } from './shared/claimants';
import { householdInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import { createCreditLine, createSavingSection, listNetCostCharts } from './shared/topic-report';

const { netIncomeShare, carryForwardYears } = federalTaxTable.donationLimit;

export const donationCredit = defineCalculator({
  id: 'donation-credit',
  inputs: {
    donations: {
      type: 'money',
      label: messages.donations,
      help: messages.donationsHelp,
      example: 1000,
      quickValues: [100, 200, 500, 1000, 5000],
    },
    ...householdInputs,
  },
  compute({ donations, ...values }) {
    const baseline = toHousehold(values);
    const { household, comparison, saving } = evaluateClaim(baseline, 'person', { donations });
    const taxReturn = comparison.after.person;
    const netCost = subtractCents(donations, saving);

    return {
      headline: createMoneyLine(topicMessages, 'saving', saving),
      summary: messages.summary({ donations: asShortMoney(donations), cost: asMoney(netCost) }),
      sideFigures: [
        createMoneyLine(topicMessages, 'netCost', netCost),
        { key: 'creditRate', label: messages.creditRate, figure: asPercent(getRatio(saving, donations)) },
      ],
      notices: [...listCarryForwardNotices(donations, taxReturn), ...listSpouseNotices(baseline, donations, saving)],
      sections: [
        {
          title: topicMessages.credits,
          lines: [
            createCreditLine(taxReturn, 'federal', 'donationCredit'),
            createCreditLine(taxReturn, 'provincial', 'donationCredit'),
          ],
        },
        createSavingSection(comparison),
      ],
      links: [createReturnLink(household)],
      assumptions: [messages.scopeAssumption],
      buildCharts: () => listNetCostCharts(messages.whoPays, donations, saving),
      buildTables: () => (saving > 0 ? [createPoolingTable(baseline, donations, saving)] : []),
    };
  },
});

function listCarryForwardNotices(donations: Cents, { netIncome, federalTax }: TaxReturn): Notice[] {
  const years = carryForwardYears;
  if (donations > netIncome * netIncomeShare)
    return [{ tone: 'warning', message: messages.limitNotice({ share: asRate(netIncomeShare), years }) }];
  return donations > 0 && federalTax === 0 ? [{ tone: 'info', message: messages.noTaxNotice({ years }) }] : [];
}

function listSpouseNotices(baseline: Household, donations: Cents, ownSaving: Cents): Notice[] {
  if (!baseline.spouse) return [];
  const advantage = subtractCents(evaluateClaim(baseline, 'spouse', { donations }).saving, ownSaving);
  return isMaterialAdvantage(advantage)
    ? [{ tone: 'success', message: messages.spouseNotice({ amount: asMoney(advantage) }) }]
    : [];
}

function createPoolingTable(baseline: Household, yearlyDonations: Cents, yearlySaving: Cents): Table {
  const rows = Array.from({ length: carryForwardYears }, (_, index) => {
    const yearCount = index + 2;
    const separateSaving = multiplyCents(yearlySaving, yearCount);
    const pooledSaving = evaluateClaim(baseline, 'person', {
      donations: multiplyCents(yearlyDonations, yearCount),
    }).saving;
    return {
      label: asDuration(yearCount, 'years'),
      cells: [
        asMoney(separateSaving),
        asMoney(pooledSaving),
        asMoney(subtractCents(pooledSaving, separateSaving), { signed: true }),
      ],
    };
  });
  return {
    title: messages.pooling,
    headings: [messages.givingFor, messages.claimedYearly, messages.claimedOnce, messages.difference],
    rows,
    note: messages.poolingNote,
  };
}
