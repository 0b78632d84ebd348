// The annual tax formula of the CRA's guide T4127, with the rounding of its online calculator.
import type { WithholdingFormula } from '@/rates/withholding';

import { calculateBasicAmount } from '../income-tax';
import {
  type Cents,
  floorAtZero,
  getExcess,
  minCents,
  multiplyCents,
  roundToCents,
  toCents,
  ZERO_CENTS,
} from '../money';
import { sumBy } from '../numbers';
import type { Claim } from './pay-input';
import { findTier } from './tiers';

/** A year's figures, extrapolated from one cheque. */
export interface AnnualBasis {
  /** A */
  taxableIncome: Cents;
  /** A + HD, which the basic amount phases out on. */
  netIncome: Cents;
  employmentIncome: Cents;
  /** Base CPP or QPP, EI and QPIP. The credit on each is rounded on its own. */
  creditableContributions: readonly Cents[];
  labourFundPurchases: Cents;
  dependantCount: number;
}

/** The operands of one government's annual tax. Those that do not apply are zero. */
export interface AnnualTax {
  taxableIncome: Cents;
  rate: number;
  taxAtRate: Cents;
  bracketConstant: Cents;
  creditRate: number;
  claimAmount: Cents;
  personalCredit: Cents;
  contributionCredit: Cents;
  employmentCredit: Cents;
  supplementalCredit: Cents;
  surtax: Cents;
  reduction: Cents;
  labourFundCredit: Cents;
  abatement: Cents;
  healthPremium: Cents;
  total: Cents;
}

interface Adjustments {
  abatementRate?: number;
  healthPremium?: Cents;
}

/** False for a claim code whose table the edition lacks. */
export function isClaimSupported(claim: Claim, formula: WithholdingFormula): boolean {
  return claim.kind !== 'code' || formula.claimByCode?.[claim.code] !== undefined;
}

function getClaimAmount(claim: Claim, formula: WithholdingFormula, netIncome: Cents): Cents {
  if (claim.kind === 'amount') {
    const { supersededBasicAmount, basicAmount } = formula;
    const isSuperseded = supersededBasicAmount !== undefined && claim.amount === toCents(supersededBasicAmount);
    return isSuperseded ? toCents(basicAmount.max) : claim.amount;
  }
  if (claim.kind !== 'code') return roundToCents(calculateBasicAmount(formula.basicAmount, netIncome).amount);
  const dollars = formula.claimByCode?.[claim.code];
  if (dollars === undefined) throw new RangeError(`claim code ${claim.code} is not in the edition's table`);
  return toCents(dollars);
}

/** S: Ontario's and British Columbia's reductions of `tax`. */
function calculateReduction(formula: WithholdingFormula, tax: Cents, basis: AnnualBasis): Cents {
  const { familyReduction, lowIncomeReduction } = formula;
  if (familyReduction) {
    const { basic, perDependant, multiple } = familyReduction;
    return minCents(tax, getExcess(toCents(multiple * (basic + perDependant * basis.dependantCount)), tax));
  }
  if (!lowIncomeReduction || basis.taxableIncome > toCents(lowIncomeReduction.incomeLimit)) return ZERO_CENTS;
  const { amount, threshold, rate } = lowIncomeReduction;
  const phaseOut = multiplyCents(getExcess(basis.taxableIncome, toCents(threshold)), rate);
  return minCents(tax, getExcess(toCents(amount), phaseOut));
}

function applyRateAbove(cents: number, { threshold, rate }: { threshold: number; rate: number }): Cents {
  return floorAtZero((cents - toCents(threshold)) * rate);
}

/** K1, K2, K4 and K5. */
function calculateCredits(formula: WithholdingFormula, claimAmount: Cents, basis: AnnualBasis) {
  const { creditRate, employmentAmount, supplementalCredit } = formula;
  const personal = multiplyCents(claimAmount, creditRate);
  const contribution = roundToCents(
    basis.creditableContributions.reduce<number>((total, amount) => total + multiplyCents(amount, creditRate), 0),
  );
  const employment = employmentAmount
    ? roundToCents(Math.min(basis.employmentIncome, toCents(employmentAmount)) * creditRate)
    : ZERO_CENTS;
  const supplemental = supplementalCredit ? applyRateAbove(personal + contribution, supplementalCredit) : ZERO_CENTS;
  return {
    personal,
    contribution,
    employment,
    supplemental,
    total: personal + contribution + employment + supplemental,
  };
}

/** T1 for the federal formula, T2 for a provincial one, and Y for Quebec's. */
export function calculateAnnualTax(
  formula: WithholdingFormula,
  claim: Claim,
  basis: AnnualBasis,
  { abatementRate = 0, healthPremium = ZERO_CENTS }: Adjustments = {},
): AnnualTax {
  const { rate, constant } = findTier(formula.brackets, basis.taxableIncome);
  const taxAtRate = multiplyCents(basis.taxableIncome, rate);
  const bracketConstant = toCents(constant);
  const claimAmount = getClaimAmount(claim, formula, basis.netIncome);
  const credits = calculateCredits(formula, claimAmount, basis);

  const basicTax = claim.kind === 'exempt' ? ZERO_CENTS : floorAtZero(taxAtRate - bracketConstant - credits.total);
  const surtax = floorAtZero(sumBy(formula.surtaxes ?? [], (tier) => applyRateAbove(basicTax, tier)));
  const reduction = calculateReduction(formula, roundToCents(basicTax + surtax), basis);
  const abatement = floorAtZero(basicTax * abatementRate);
  const fund = formula.labourFundCredit;
  const labourFundCredit = floorAtZero(fund ? Math.min(toCents(fund.max), basis.labourFundPurchases * fund.rate) : 0);

  return {
    taxableIncome: basis.taxableIncome,
    rate,
    taxAtRate,
    bracketConstant,
    creditRate: formula.creditRate,
    claimAmount,
    personalCredit: credits.personal,
    contributionCredit: credits.contribution,
    employmentCredit: credits.employment,
    supplementalCredit: credits.supplemental,
    surtax,
    reduction,
    labourFundCredit,
    abatement,
    healthPremium,
    total: floorAtZero(basicTax + surtax + healthPremium - reduction - labourFundCredit - abatement),
  };
}
