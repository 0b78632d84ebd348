import type { Section, Table } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { isProvisional, type Provenance } from '@/rates/provenance';
import { RATE_GROUP_IDS, type RateGroupId } from '@/rates/rate-groups';

import { listAccountLimitCards } from './accounts';
import { listFamilyBenefitCards, listOldAgeSecurityCards } from './benefits';
import type { RateCard } from './cards';
import { listCombinedRateCards } from './combined-rates';
import { listEmploymentInsuranceCards, listParentalInsuranceCards, listPensionPlanCards } from './contributions';
import { listDividendAndGainCards, listFederalBracketCards, listProvincialBracketCards } from './income-tax';
import { listKeyDateCards } from './key-dates';
import { listMortgageRuleCards } from './mortgage';
import { listMinimumWageCards, listWithholdingCards } from './payroll';
import { listPersonalAmountCards } from './personal-amounts';
import { listSalesTaxCards } from './sales-tax';

interface RateGroup {
  cards: readonly (Section | Table)[];
  sources: readonly Provenance['source'][];
  hasProvisionalFigure: boolean;
}

const CARD_BUILDERS: Record<RateGroupId, (province: ProvinceCode) => RateCard[]> = {
  federalBrackets: listFederalBracketCards,
  provincialBrackets: listProvincialBracketCards,
  combinedRates: listCombinedRateCards,
  personalAmounts: listPersonalAmountCards,
  dividendsAndGains: listDividendAndGainCards,
  pensionPlan: listPensionPlanCards,
  employmentInsurance: listEmploymentInsuranceCards,
  parentalInsurance: listParentalInsuranceCards,
  payrollWithholding: listWithholdingCards,
  familyBenefits: listFamilyBenefitCards,
  salesTax: listSalesTaxCards,
  accountLimits: listAccountLimitCards,
  oldAgeSecurity: listOldAgeSecurityCards,
  mortgageRules: listMortgageRuleCards,
  minimumWage: listMinimumWageCards,
  keyDates: listKeyDateCards,
};

export function buildRateGroup(id: RateGroupId, province: ProvinceCode): RateGroup {
  const cards = CARD_BUILDERS[id](province);
  const provenances = cards.flatMap((card) => card.provenances);
  const sourcesByText = new Map(provenances.map(({ source }) => [source.en, source]));
  return {
    cards: cards.map(({ content }) => content),
    sources: [...sourcesByText.values()],
    hasProvisionalFigure: provenances.some(isProvisional),
  };
}

/** The groups of the rates screen that apply in `province`. */
export function listRateGroupIds(province: ProvinceCode): RateGroupId[] {
  return RATE_GROUP_IDS.filter((id) => id !== 'parentalInsurance' || province === 'QC');
}
