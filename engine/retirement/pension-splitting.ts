import { federalTaxTable } from '@/rates/federal-tax';
import { provincialTaxTable } from '@/rates/provincial-tax';

import {
  calculateOasRepayment,
  calculateReturn,
  compareReturns,
  getMaxPensionSplit,
  type Household,
  type HouseholdReturn,
  type ReturnComparison,
  skipRounding,
  type Taxpayer,
  type TaxReturn,
} from '../income-tax';
import { type Cents, getExcess, getMagnitude, negateCents, roundToCents, toCents, ZERO_CENTS } from '../money';
import { findPiecewiseMinimum } from './piecewise-minimum';

export type Couple = Household & { spouse: Taxpayer };

export interface PensionSplit extends ReturnComparison {
  transferor: 'person' | 'spouse';
  amount: Cents;
  saving: Cents;
}

const INTERVALS_PER_DIRECTION = 7;
const PENSION_AMOUNT = toCents(federalTaxTable.pensionAmount.max);
const RESOLUTION = toCents(10);

/** A nominal cost per dollar moved, so that the smallest of several equally good transfers wins. */
const TIE_BREAK_RATE = 0.0001;

/** A positive `transfer` moves pension income from `person` to `spouse`, and a negative one the other way. */
export function applyPensionSplit(couple: Couple, transfer: Cents): Couple {
  return {
    ...couple,
    person: { ...couple.person, pensionSplit: getExcess(transfer, ZERO_CENTS) },
    spouse: { ...couple.spouse, pensionSplit: getExcess(ZERO_CENTS, transfer) },
  };
}

export function evaluatePensionSplit(couple: Couple, transfer: Cents): PensionSplit {
  const comparison = compareReturns(couple, applyPensionSplit(couple, transfer));
  return {
    ...comparison,
    transferor: transfer < 0 ? 'spouse' : 'person',
    amount: getMagnitude(transfer),
    saving: negateCents(comparison.change.netCharges),
  };
}

/** The transfer, to the nearest `RESOLUTION`, with the lowest combined tax and repayments. */
export function findBestPensionSplit(couple: Couple): Cents {
  // Without rounding, the charges are exactly piecewise linear in the transfer.
  const unsplitReturns = calculateReturn(couple, skipRounding);
  const getCost = (transfer: number) => {
    const returns =
      transfer === 0
        ? unsplitReturns
        : calculateReturn(applyPensionSplit(couple, roundToCents(transfer)), skipRounding);
    return returns.household.netCharges + Math.abs(transfer) * TIE_BREAK_RATE;
  };
  return roundToCents(findPiecewiseMinimum(getCost, createSearchGrid(couple, unsplitReturns), RESOLUTION));
}

/** Evenly spaced transfers, plus those where the pension credit or the health premium makes a narrow minimum. */
function createSearchGrid(couple: Couple, { person, spouse }: HouseholdReturn): number[] {
  const min = negateCents(getMaxPensionSplit(couple.spouse));
  const max = getMaxPensionSplit(couple.person);
  const intervalCount = INTERVALS_PER_DIRECTION * (min < 0 && max > 0 ? 2 : 1);
  const step = (max - min) / intervalCount;
  const transfers = [
    ...Array.from({ length: intervalCount - 1 }, (_, index) => min + (index + 1) * step),
    PENSION_AMOUNT,
    -PENSION_AMOUNT,
    ...listHealthPremiumGaps(couple.person, person).map((gap) => -gap),
    ...(spouse ? listHealthPremiumGaps(couple.spouse, spouse) : []),
  ]
    .map((transfer) => Math.round(transfer / RESOLUTION) * RESOLUTION)
    .filter((transfer) => transfer > min && transfer < max);
  return [...new Set([min, 0, max, ...transfers])].sort((a, b) => a - b);
}

/** The changes in income that bring taxable income to each step of the province's health premium. */
function listHealthPremiumGaps({ oasPension = ZERO_CENTS }: Taxpayer, taxReturn: TaxReturn): number[] {
  const { province, taxableIncome, oasRepayment } = taxReturn;
  if (province === 'QC') return [];
  return (provincialTaxTable.provinces[province].healthPremium?.tiers ?? []).map((tier) => {
    const threshold = toCents(tier.threshold);
    return threshold + calculateOasRepayment(threshold, oasPension).amount - (taxableIncome + oasRepayment);
  });
}
