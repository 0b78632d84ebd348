import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { type Cents, multiplyCents, toCents, toDollars } from '../money';
import { findLargestInteger, findSmallestInteger } from '../solver';
import {
  calculateFinancing,
  type FinancingViolation,
  findFinancingViolation,
  getMaxInsuredAmortization,
  type Purchase,
} from './financing';
import { type Assessment, type DebtServiceRatio, type Household, runStressTest } from './qualification';
import type { Compounding } from './repayment';

const LOWEST_DOWN_PAYMENT_RATE = Math.min(...mortgageRulesTable.insured.minimumDownPayment.map(({ rate }) => rate));

export interface Applicant {
  rate: number;
  compounding: Compounding;
  /** A function of the price, because property tax may be a percentage of it. */
  getHousehold: (price: Cents) => Household;
}

type PriceConstraint = FinancingViolation | DebtServiceRatio['name'];

export interface MaxPurchase {
  purchase: Purchase;
  /** The constraint that one more dollar would violate. */
  constraint: PriceConstraint | null;
}

export function assessPurchase(purchase: Purchase, { rate, compounding, getHousehold }: Applicant): Assessment {
  const { principal } = calculateFinancing(purchase);
  return runStressTest(
    { principal, rate, compounding, amortizationYears: purchase.amortizationYears },
    getHousehold(purchase.price),
  );
}

function findViolatedConstraint(purchase: Purchase, applicant: Applicant): PriceConstraint | null {
  const violation = findFinancingViolation(purchase);
  if (violation) return violation;
  const { passes, binding } = assessPurchase(purchase, applicant);
  return passes ? null : binding.name;
}

/** The highest price that passes, in whole dollars. Null when no mortgage passes. */
export function findMaxPrice(offer: Omit<Purchase, 'price'>, applicant: Applicant): Cents | null {
  const minDollars = Math.floor(toDollars(offer.downPayment)) + 1;
  const dollars = findLargestInteger(
    minDollars,
    Math.ceil(minDollars / LOWEST_DOWN_PAYMENT_RATE),
    (candidate) => findViolatedConstraint({ ...offer, price: toCents(candidate) }, applicant) === null,
  );
  return dollars === null ? null : toCents(dollars);
}

/** As `findMaxPrice`, up to `priceLimit`, for a down payment that is `downPaymentShare` of the price. */
export function findMaxPriceAtShare(
  offer: Omit<Purchase, 'price' | 'downPayment'>,
  applicant: Applicant,
  downPaymentShare: number,
  priceLimit: Cents,
): Cents | null {
  const dollars = findLargestInteger(1, toDollars(priceLimit), (candidate) => {
    const price = toCents(candidate);
    const downPayment = multiplyCents(price, downPaymentShare);
    return findViolatedConstraint({ ...offer, price, downPayment }, applicant) === null;
  });
  return dollars === null ? null : toCents(dollars);
}

/** The lowest down payment that passes, in whole dollars. Null when no mortgage passes. */
export function findMinPassingDownPayment(purchase: Purchase, applicant: Applicant): Cents | null {
  const dollars = findSmallestInteger(
    0,
    Math.ceil(toDollars(purchase.price)) - 1,
    (candidate) => findViolatedConstraint({ ...purchase, downPayment: toCents(candidate) }, applicant) === null,
  );
  return dollars === null ? null : toCents(dollars);
}

/**
 * The most expensive purchase that passes.
 * Its amortization is shorter than the offer's when only an insured loan reaches that price.
 */
export function findMaxPurchase(offer: Omit<Purchase, 'price'>, applicant: Applicant): MaxPurchase | null {
  const insuredYears = Math.min(offer.amortizationYears, getMaxInsuredAmortization(offer));
  let purchase: Purchase | null = null;
  for (const amortizationYears of new Set([offer.amortizationYears, insuredYears])) {
    const price = findMaxPrice({ ...offer, amortizationYears }, applicant);
    if (price !== null && (!purchase || price > purchase.price)) purchase = { ...offer, amortizationYears, price };
  }
  if (!purchase) return null;
  const nextPrice = toCents(toDollars(purchase.price) + 1);
  return { purchase, constraint: findViolatedConstraint({ ...purchase, price: nextPrice }, applicant) };
}
