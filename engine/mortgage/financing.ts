import type { ProvinceCode } from '@/constants/provinces';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { type BracketSlice, splitIntoBrackets, sumBracketSlices } from '../brackets';
import type { IsoDate } from '../dates';
import { addCents, type Cents, getRatio, multiplyCents, roundToCents, subtractCents, toCents } from '../money';
import { type BuyerHistory, meetsLookbackTest } from './buyer';
import { getEditionInForce } from './rule-tables';

const { insured, uninsured, premium: premiumRules, premiumTax } = mortgageRulesTable;

export interface Purchase {
  price: Cents;
  downPayment: Cents;
  amortizationYears: number;
  buyer: BuyerHistory;
  newBuild: boolean;
  borrowedDownPayment: boolean;
}

export type FinancingViolation = 'noLoan' | 'uninsurable' | 'belowMinimumDown' | 'amortizationTooLong';

export interface Financing {
  baseLoan: Cents;
  loanToValue: number;
  isInsured: boolean;
  tierRate: number;
  surchargeRate: number;
  premiumRate: number;
  premium: Cents;
  /** The base loan plus the premium. */
  principal: Cents;
}

export interface PremiumTax {
  rate: number;
  amount: Cents;
}

export function isInsurablePrice(price: Cents): boolean {
  return price < toCents(insured.priceLimit);
}

export function calculateMinimumDownPayment(price: Cents): { amount: Cents; slices: BracketSlice[] } {
  const brackets = isInsurablePrice(price)
    ? insured.minimumDownPayment
    : [{ upTo: null, rate: uninsured.minimumDownPaymentRate }];
  const slices = splitIntoBrackets(price, brackets);
  return { amount: roundToCents(sumBracketSlices(slices)), slices };
}

/** The smallest down payment that needs no default insurance. */
export function calculateUninsuredDownPayment(price: Cents): Cents {
  return multiplyCents(price, uninsured.minimumDownPaymentRate);
}

export function getMaxInsuredAmortization({ buyer, newBuild }: Pick<Purchase, 'buyer' | 'newBuild'>): number {
  return newBuild || meetsLookbackTest(buyer) ? insured.extendedAmortizationYears : insured.maxAmortizationYears;
}

function needsInsurance({ price, downPayment }: Purchase): boolean {
  return downPayment < calculateUninsuredDownPayment(price);
}

export function findFinancingViolation(purchase: Purchase): FinancingViolation | null {
  const { price, downPayment, amortizationYears } = purchase;
  if (downPayment >= price) return 'noLoan';
  if (!needsInsurance(purchase)) return null;
  if (!isInsurablePrice(price)) return 'uninsurable';
  if (downPayment < calculateMinimumDownPayment(price).amount) return 'belowMinimumDown';
  return amortizationYears > getMaxInsuredAmortization(purchase) ? 'amortizationTooLong' : null;
}

function getTierRate({ price, downPayment, borrowedDownPayment }: Purchase): number {
  // Compared in cents, so that a down payment entered as 10% is in the 90% tier at any price.
  const isWithinLimit = (maxLoanToValue: number) => downPayment >= multiplyCents(price, 1 - maxLoanToValue);
  if (borrowedDownPayment && !isWithinLimit(premiumRules.borrowedDownPayment.ltvAbove))
    return premiumRules.borrowedDownPayment.rate;
  const tier = premiumRules.tiers.find(({ ltvUpTo }) => isWithinLimit(ltvUpTo));
  if (!tier) throw new RangeError(`downPayment of ${downPayment} cents is below every premium tier`);
  return tier.rate;
}

/** `purchase` must have no violation. */
export function calculateFinancing(purchase: Purchase): Financing {
  const baseLoan = subtractCents(purchase.price, purchase.downPayment);
  const isInsured = needsInsurance(purchase);
  const isExtended = isInsured && purchase.amortizationYears > insured.maxAmortizationYears;
  const tierRate = isInsured ? getTierRate(purchase) : 0;
  const surchargeRate = isExtended ? premiumRules.extendedAmortizationSurcharge : 0;
  const premiumRate = tierRate + surchargeRate;
  const premium = multiplyCents(baseLoan, premiumRate);
  const loanToValue = getRatio(baseLoan, purchase.price);
  return {
    baseLoan,
    loanToValue,
    isInsured,
    tierRate,
    surchargeRate,
    premiumRate,
    premium,
    principal: addCents(baseLoan, premium),
  };
}

/** Paid in cash at closing; it cannot be added to the loan. */
export function calculatePremiumTax(premium: Cents, province: ProvinceCode, closingDate: IsoDate): PremiumTax {
  const editions = premiumTax.rates.filter((edition) => edition.province === province);
  const rate = editions.length > 0 ? getEditionInForce(editions, closingDate).rate : 0;
  return { rate, amount: multiplyCents(premium, rate) };
}
