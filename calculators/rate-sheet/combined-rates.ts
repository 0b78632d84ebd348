import type { Table } from '@/calculators/model';
import type { ProvinceCode } from '@/constants/provinces';
import {
  type AmountKey,
  createOrdinaryHousehold,
  getMarginalRate,
  getProvincialRates,
  listCombinedRateBands,
} from '@/engine/income-tax';
import { addCents, toCents, toDollars } from '@/engine/money';
import { asPercent } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/income-tax';
import { federalTaxTable } from '@/rates/federal-tax';

import { createTableCard, describeRange, type RateCard } from './cards';

function listBandRows(province: ProvinceCode, incomeKeys: readonly AmountKey[]): Table['rows'] {
  return listCombinedRateBands(province).map(({ from, upTo }) => {
    const household = createOrdinaryHousehold(province, addCents(from, toCents(1)));
    return {
      label: describeRange(toDollars(from), upTo === null ? null : toDollars(upTo)),
      cells: incomeKeys.map((incomeKey) => asPercent(getMarginalRate(household, incomeKey).combined)),
    };
  });
}

export function listCombinedRateCards(province: ProvinceCode): RateCard[] {
  const provincialRates = getProvincialRates(province);
  const incomeTable = {
    title: messages.incomeAndGains,
    headings: [messages.taxableIncome, messages.ordinaryIncome, messages.capitalGains],
    rows: listBandRows(province, ['otherIncome', 'capitalGains']),
    note: messages.combinedRatesNote,
  };
  const dividendTable = {
    title: messages.dividends,
    headings: [messages.taxableIncome, messages.eligibleShort, messages.nonEligibleShort],
    rows: listBandRows(province, ['eligibleDividends', 'nonEligibleDividends']),
  };
  return [
    createTableCard(incomeTable, federalTaxTable.tax, provincialRates.tax),
    createTableCard(dividendTable, federalTaxTable.dividendCredit, provincialRates.dividendCredit),
  ];
}
