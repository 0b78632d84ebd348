import type { Table } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import { type BandIncomeKey, getProvincialRates, listCombinedRateBands } from '@/engine/income-tax';
import { toDollars } from '@/engine/money';
import { asPercent } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/income-tax';
import { federalTaxTable } from '@/rates/federal-tax';
import { isProvisional, type Provenance } from '@/rates/provenance';
import { provincialTaxTable } from '@/rates/provincial-tax';

import { createTableCard, describeRange, type RateCard } from './cards';

function listBandRows(province: ProvinceCode, incomeKeys: readonly BandIncomeKey[]): Table['rows'] {
  return listCombinedRateBands(province).map(({ from, upTo, rates }) => ({
    label: describeRange(toDollars(from), upTo === null ? null : toDollars(upTo)),
    cells: incomeKeys.map((incomeKey) => asPercent(rates[incomeKey])),
  }));
}

/** The rules that move the combined rate of the lowest bands. */
function listLowIncomeRules(province: ProvinceCode): Provenance[] {
  if (province === 'QC') return [];
  const { taxReduction, individualReduction, familyReduction, familyTaxBenefit } =
    provincialTaxTable.provinces[province];
  return [taxReduction, individualReduction, familyReduction, familyTaxBenefit].filter((rule) => rule !== undefined);
}

export function listCombinedRateCards(province: ProvinceCode): RateCard[] {
  const provincialRates = getProvincialRates(province);
  const lowIncomeRules = listLowIncomeRules(province);
  const incomeTable = {
    title: messages.incomeAndGains,
    headings: [messages.taxableIncome, messages.ordinaryIncome, messages.capitalGains],
    rows: listBandRows(province, ['otherIncome', 'capitalGains']),
    note: lowIncomeRules.some(isProvisional)
      ? messages.provisionalBandsNote({ note: messages.combinedRatesNote })
      : messages.combinedRatesNote,
  };
  const dividendTable = {
    title: messages.dividends,
    headings: [messages.taxableIncome, messages.eligibleShort, messages.nonEligibleShort],
    rows: listBandRows(province, ['eligibleDividends', 'nonEligibleDividends']),
  };
  return [
    { content: incomeTable, provenances: [federalTaxTable.tax, provincialRates.tax, ...lowIncomeRules] },
    createTableCard(dividendTable, federalTaxTable.dividendCredit, provincialRates.dividendCredit),
  ];
}
