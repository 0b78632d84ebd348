import { defineCalculator, isRejection, type Notice } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { calculateReturn } from '@/engine/income-tax';
import { findClearingContribution } from '@/engine/income-tax/rrsp-plan';
import type { Cents } from '@/engine/money';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { messages } from '@/locales/calculators/tax/tax-return';
import { shortProvinceNames } from '@/locales/province-phrases';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createAverageRateLine } from './shared/rate-lines';
import { readHousehold } from './shared/read-household';
import { returnInputs } from './shared/return-inputs';
import { listWorkersBenefitAssumptions } from './shared/return-notes';
import { createHeadlineAndSummary } from './tax-return-headline';
import { createReturnLinks } from './tax-return-links';
import { createFamilyBenefitsSection, createHouseholdSections } from './tax-return-sections';
import { listMinimumTaxNotices } from './topics/shared/topic-report';

const RRSP_DEADLINE = registeredAccountsTable.rrspDeadline.date;

export const taxReturn = defineCalculator({
  id: 'tax-return',
  inputs: returnInputs,
  compute(values, { today }) {
    const reading = readHousehold(values);
    if (isRejection(reading)) return reading;

    const result = calculateReturn(reading.household);
    const { person, spouse, household } = result;
    const returns = spouse ? [person, spouse] : [person];
    const canContribute = today <= RRSP_DEADLINE && (values.age ?? 0) < registeredAccountsTable.rrsp.lastAge;
    const clearingContribution = canContribute ? findClearingContribution(reading.household, result) : null;
    const { headline, summary } = createHeadlineAndSummary(values, reading, household);
    const hasChildren = values.children.length > 0;

    return {
      headline,
      summary: values.hasSpouse ? messages.coupleSummary({ summary }) : summary,
      sideFigures: [
        { key: 'householdFederalTax', label: returnLineNames.federalTax, figure: asMoney(household.federalTax) },
        {
          key: 'householdProvincialTax',
          label: messages.provincialTax({ province: shortProvinceNames[values.province] }),
          figure: asMoney(household.provincialTax),
        },
        createAverageRateLine(household),
      ],
      notices: [...listRrspNotices(clearingContribution), ...returns.flatMap(listMinimumTaxNotices)],
      sections: [
        ...createHouseholdSections(result, reading),
        ...(hasChildren ? [createFamilyBenefitsSection(reading.household, household)] : []),
      ],
      links: createReturnLinks(values, result, clearingContribution),
      assumptions: [
        messages.residencyAssumption,
        messages.contributionsAssumption({ contributions: getContributionLabels(values.province).all }),
        ...(hasChildren ? [messages.childrenAssumption] : []),
        ...listWorkersBenefitAssumptions(returns),
        messages.exclusionsAssumption,
      ],
      estimatedInputs: reading.estimatedInputs,
    };
  },
});

function listRrspNotices(clearingContribution: Cents | null): Notice[] {
  if (clearingContribution === null) return [];
  const message = messages.rrspNotice({ amount: asShortMoney(clearingContribution), date: asDate(RRSP_DEADLINE) });
  return [{ tone: 'info', message }];
}
