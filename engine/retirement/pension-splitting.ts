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

export interface PensionSplitSearch {
  bestTransfer: Cents;
  /** Every transfer evaluated. The returns are unrounded, so a saving can differ from the reported one by a few cents. */
  savingsByTransfer: ReadonlyMap<Cents, Cents>;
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

/** Finds the transfer, to the nearest `RESOLUTION`, with the lowest combined tax and repayments. */
export function searchPensionSplits(couple: Couple): PensionSplitSearch {
  // Without rounding, the charges are exactly piecewise linear in the transfer.
  const unsplitReturns = calculateReturn(couple, skipRounding);
  const savingsByTransfer = new Map<Cents, Cents>();
  const evaluateCost = (x: number) => {
    const transfer = roundToCents(x);
    const { household } =
      transfer === 0 ? unsplitReturns : calculateReturn(applyPensionSplit(couple, transfer), skipRounding);
    savingsByTransfer.set(transfer, roundToCents(unsplitReturns.household.netCharges - household.netCharges));
    return household.netCharges + Math.abs(transfer) * TIE_BREAK_RATE;
  };
  const bestTransfer = findPiecewiseMinimum(evaluateCost, createSearchGrid(couple, unsplitReturns), RESOLUTION);
  return { bestTransfer: roundToCents(bestTransfer), savingsByTransfer };
}

export function findBestPensionSplit(couple: Couple): Cents {
  return searchPensionSplits(couple).bestTransfer;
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
