import type { ProvinceCode } from '@/constants/provinces';
import { corporateTaxTable } from '@/rates/corporate-tax';

import { addCalendarMonths, countDaysBetween, createIsoDate, type IsoDate } from '../dates';
import { addCents, type Cents, getExcess, minCents, multiplyCents, toCents, toDollars, ZERO_CENTS } from '../money';
import { sumAmounts } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

export const CALENDAR_YEAR_START = createIsoDate(corporateTaxTable.taxYear, 1, 1);

/** A Canadian-controlled private corporation in one province, with a 12-month fiscal year. */
export interface Corporation {
  province: ProvinceCode;
  activeIncome: Cents;
  /** Matters in Quebec only. */
  paidHours: number;
  /** Interest, rent and taxable capital gains. */
  investmentIncome?: Cents;
  yearStart?: IsoDate;
  /** Like `taxableCapital`, that of the associated group in the previous year. */
  priorPassiveIncome?: Cents;
  taxableCapital?: Cents;
}

interface JurisdictionTax {
  businessLimit: Cents;
  /** The small business, general and investment parts. */
  parts: RatedAmount[];
  amount: Cents;
}

export interface CorporateTax {
  federal: JurisdictionTax;
  provincial: JurisdictionTax;
  totalTax: Cents;
  /** The part of the federal tax that is refunded as taxable dividends are paid. */
  refundableTax: RatedAmount;
  /** The year's addition to the general rate income pool. */
  eligibleDividendRoom: Cents;
}

/** How far `value` is through the range, from 0 to 1. */
function getRangeShare(value: number, { from, to }: { from: number; to: number }): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

/** Only the greater of the two reductions applies. */
function getBusinessLimit(
  fullLimit: number,
  { priorPassiveIncome = ZERO_CENTS, taxableCapital = ZERO_CENTS }: Corporation,
): Cents {
  const reduction = Math.max(
    getRangeShare(toDollars(priorPassiveIncome), corporateTaxTable.passiveIncomeReduction),
    getRangeShare(toDollars(taxableCapital), corporateTaxTable.taxableCapitalReduction),
  );
  return multiplyCents(toCents(fullLimit), 1 - reduction);
}

function getSmallRateForYear({ province, yearStart = CALENDAR_YEAR_START }: Corporation): number {
  const { small } = corporateTaxTable.provincial.rates[province];
  const change = corporateTaxTable.smallRateChanges.find((candidate) => candidate.province === province);
  if (!change) return small;
  if (!change.prorated) return yearStart >= change.effectiveDate ? change.rate : small;

  const dayCount = countDaysBetween(yearStart, addCalendarMonths(yearStart, MONTHS_PER_YEAR));
  const oldRateShare = getRangeShare(countDaysBetween(yearStart, change.effectiveDate), { from: 0, to: dayCount });
  return small * oldRateShare + change.rate * (1 - oldRateShare);
}

function applyRates(
  { activeIncome, investmentIncome = ZERO_CENTS }: Corporation,
  businessLimit: Cents,
  rates: Record<'small' | 'general' | 'investment', number>,
): JurisdictionTax {
  const parts = [
    createRatedAmount(rates.small, minCents(activeIncome, businessLimit)),
    createRatedAmount(rates.general, getExcess(activeIncome, businessLimit)),
    createRatedAmount(rates.investment, investmentIncome),
  ];
  return { businessLimit, parts, amount: sumAmounts(parts) };
}

function calculateProvincialTax(corporation: Corporation): JurisdictionTax {
  const { province, paidHours } = corporation;
  const { general, limit } = corporateTaxTable.provincial.rates[province];
  const ignoresPassiveIncome = corporateTaxTable.passiveIncomeExemptions.provinces.includes(province);
  const businessLimit = getBusinessLimit(
    limit,
    ignoresPassiveIncome ? { ...corporation, priorPassiveIncome: ZERO_CENTS } : corporation,
  );
  const deductionShare = province === 'QC' ? getRangeShare(paidHours, corporateTaxTable.quebecPaidHours) : 1;
  const small = getSmallRateForYear(corporation) * deductionShare + general * (1 - deductionShare);
  return applyRates(corporation, businessLimit, { small, general, investment: general });
}

export function calculateCorporateTax(corporation: Corporation): CorporateTax {
  const { activeIncome, investmentIncome = ZERO_CENTS } = corporation;
  const { small, general, limit } = corporateTaxTable.federal;
  const { federalRate, refundableRate, eligibleDividendFactor } = corporateTaxTable.investmentIncome;
  const federal = applyRates(corporation, getBusinessLimit(limit, corporation), {
    small,
    general,
    investment: federalRate,
  });
  const provincial = calculateProvincialTax(corporation);
  return {
    federal,
    provincial,
    totalTax: addCents(federal.amount, provincial.amount),
    refundableTax: createRatedAmount(refundableRate, investmentIncome),
    eligibleDividendRoom: multiplyCents(getExcess(activeIncome, federal.businessLimit), eligibleDividendFactor),
  };
}
