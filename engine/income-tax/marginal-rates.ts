// Marginal rates as published tables define them: income tax and benefit repayments, without contributions,
// refundable credits, Ontario's health premium or Quebec's levies.
import type { ProvinceCode } from '@/constants/provinces';
import { federalTaxTable } from '@/rates/federal-tax';
import { type CreditRates, provincialTaxTable } from '@/rates/provincial-tax';
import { quebecTaxTable } from '@/rates/quebec-tax';

import type { Rounder } from '../derivation';
import { addCents, type Cents, roundToCents, toCents, toDollars, ZERO_CENTS } from '../money';
import { findSmallestInteger } from '../solver';
import { calculateReturn } from './calculate-return';
import { addAmounts, type AmountKey } from './compare-returns';
import type { Household } from './household';
import { getLineAmount } from './tax-return';

export interface MarginalRate {
  federal: number;
  provincial: number;
  /** `federal + provincial`. */
  combined: number;
  /** Ontario's health premium or Quebec's health services fund, which `combined` leaves out. */
  healthLevy: number;
}

export const INVESTMENT_INCOME_KEYS = ['capitalGains', 'eligibleDividends', 'nonEligibleDividends'] as const;

export type BandIncomeKey = 'otherIncome' | (typeof INVESTMENT_INCOME_KEYS)[number];

/** A range of ordinary taxable income with one combined rate. `upTo` is null for the top band. */
interface CombinedRateBand {
  from: Cents;
  upTo: Cents | null;
  /** The combined rate on the next dollar of each kind of income. */
  rates: Record<BandIncomeKey, number>;
}

const ONE_DOLLAR = toCents(1);
/** Far above floating-point error, and far below the effect of any change of rate on one dollar. */
const LINEARITY_TOLERANCE_CENTS = 0.01;
const RATE_PRECISION = 1e8;

export const skipRounding: Rounder = (fractionalCents) => fractionalCents as Cents;
const bandsByProvince = new Map<ProvinceCode, readonly CombinedRateBand[]>();

/** The groups that all 13 tables have. */
export function getProvincialRates(
  province: ProvinceCode,
): Pick<CreditRates, 'tax' | 'basicAmount' | 'disabilityAmount' | 'donations' | 'dividendCredit'> {
  return province === 'QC' ? quebecTaxTable : provincialTaxTable.provinces[province];
}

function calculateExactTax(household: Household): MarginalRate {
  const { person, household: totals } = calculateReturn(household, skipRounding);
  const healthPremium = getLineAmount(person.provincial, 'healthPremium');
  const federal = totals.federalTax + totals.oasRepayment + totals.eiRepayment;
  const provincial = totals.provincialTax - healthPremium;
  return { federal, provincial, combined: federal + provincial, healthLevy: healthPremium + totals.healthFund };
}

/** The household's tax on the person's next dollar of `incomeKey`. It can be negative for eligible dividends. */
export function getMarginalRate(household: Household, incomeKey: AmountKey = 'otherIncome'): MarginalRate {
  const before = calculateExactTax(household);
  const after = calculateExactTax(addAmounts(household, { [incomeKey]: ONE_DOLLAR }));
  // Adding zero turns a negative zero into zero.
  const getRate = (key: keyof MarginalRate) =>
    Math.round(((after[key] - before[key]) / ONE_DOLLAR) * RATE_PRECISION) / RATE_PRECISION + 0;
  return {
    federal: getRate('federal'),
    provincial: getRate('provincial'),
    combined: getRate('combined'),
    healthLevy: getRate('healthLevy'),
  };
}

/** The single person that published tables assume: ordinary income and the basic personal amount only. */
export function createOrdinaryHousehold(province: ProvinceCode, taxableIncome: Cents): Household {
  return { province, person: { otherIncome: taxableIncome } };
}

/** In dollars. No combined rate changes above it. */
function getHighestThreshold(province: ProvinceCode): number {
  const thresholds = [federalTaxTable, getProvincialRates(province)].flatMap(({ tax, basicAmount }) => [
    basicAmount.phaseOut?.to ?? 0,
    ...tax.brackets.map(({ upTo }) => upTo ?? 0),
  ]);
  return Math.max(...thresholds);
}

/**
 * The whole-dollar taxable income at which the combined rate next changes, or null in the top band.
 * Tax is piecewise linear in income, so this is the last dollar that stays on the current line.
 */
export function findNextRateChange(province: ProvinceCode, taxableIncome: Cents): Cents | null {
  const getTax = (dollars: number) => calculateExactTax(createOrdinaryHousehold(province, toCents(dollars))).combined;
  const start = Math.floor(toDollars(taxableIncome));
  const startTax = getTax(start);
  let slope = getTax(start + 1) - startTax;

  const firstDollarOffLine = findSmallestInteger(
    start + 1,
    Math.max(start, getHighestThreshold(province)) + 1,
    (dollars) => {
      const distance = dollars - start;
      const increase = getTax(dollars) - startTax;
      const isOffLine = Math.abs(increase - slope * distance) > LINEARITY_TOLERANCE_CENTS;
      // A longer run of the same line measures its slope with less floating-point error.
      if (!isOffLine) slope = increase / distance;
      return isOffLine;
    },
  );
  return firstDollarOffLine === null ? null : toCents(firstDollarOffLine - 1);
}

/** The combined rate just above `threshold`. Its first dollar is skipped, because a rate can change within it. */
export function getRateAbove(province: ProvinceCode, threshold: Cents, incomeKey?: AmountKey): number {
  return getMarginalRate(createOrdinaryHousehold(province, addCents(threshold, ONE_DOLLAR)), incomeKey).combined;
}

function createRateBand(province: ProvinceCode, from: Cents, upTo: Cents | null): CombinedRateBand {
  // At a band's lower edge, tax can be too small to absorb the dividend credit.
  const midpoint = roundToCents((from + (upTo ?? from)) / 2);
  const rates = {
    otherIncome: getRateAbove(province, from),
    capitalGains: getRateAbove(province, midpoint, 'capitalGains'),
    eligibleDividends: getRateAbove(province, midpoint, 'eligibleDividends'),
    nonEligibleDividends: getRateAbove(province, midpoint, 'nonEligibleDividends'),
  };
  return { from, upTo, rates };
}

/** Cached by province. The first call runs a few hundred returns; defer it. */
export function listCombinedRateBands(province: ProvinceCode): readonly CombinedRateBand[] {
  const cachedBands = bandsByProvince.get(province);
  if (cachedBands) return cachedBands;

  const bands: CombinedRateBand[] = [];
  let from: Cents | null = ZERO_CENTS;
  while (from !== null) {
    const upTo = findNextRateChange(province, addCents(from, ONE_DOLLAR));
    bands.push(createRateBand(province, from, upTo));
    from = upTo;
  }
  bandsByProvince.set(province, bands);
  return bands;
}
