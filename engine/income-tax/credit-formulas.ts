// Credit formulas that several jurisdictions share, each with its own figures.
import type { federalTaxTable } from '@/rates/federal-tax';
import type { CreditRates } from '@/rates/provincial-tax';

import {
  applyMaximum,
  applyPhaseOut,
  applyRate,
  applyRateAbove,
  createTerm,
  type Derivation,
  sumDerivations,
  ZERO_DERIVATION,
} from '../derivation';
import { toCents } from '../money';
import type { Taxpayer } from './household';
import { getWorkIncome, grossUpDividend, isAdult } from './rules';

export function calculateDonationCredit(
  { firstTier, firstRate, rate, top }: CreditRates['donations'],
  donations: number,
  taxableIncome: number,
): Derivation {
  if (donations === 0) return ZERO_DERIVATION;
  const firstPart = Math.min(donations, toCents(firstTier));
  const topPart = top ? Math.min(donations - firstPart, Math.max(0, taxableIncome - toCents(top.threshold))) : 0;
  return sumDerivations([
    applyRate(firstRate, firstPart),
    applyRate(rate, donations - firstPart - topPart),
    applyRate(top?.rate ?? rate, topPart),
  ]);
}

export function calculateDividendCredit(rates: CreditRates['dividendCredit'], taxpayer: Taxpayer): Derivation {
  return sumDerivations([
    applyRate(rates.eligible, grossUpDividend('eligible', taxpayer.eligibleDividends).amount),
    applyRate(rates.nonEligible, grossUpDividend('nonEligible', taxpayer.nonEligibleDividends).amount),
  ]);
}

export function calculateMedicalAmount(expenses: number, threshold: number): Derivation {
  if (expenses <= threshold) return ZERO_DERIVATION;
  return sumDerivations([createTerm('expenses', expenses), createTerm('medicalThreshold', -threshold)]);
}

export function calculateMedicalSupplement(
  rule: typeof federalTaxTable.medicalSupplement,
  taxpayer: Taxpayer,
  medicalAmount: number,
  familyIncome: number,
): Derivation {
  if (medicalAmount === 0 || !isAdult(taxpayer) || getWorkIncome(taxpayer) < toCents(rule.minWorkIncome))
    return ZERO_DERIVATION;
  return applyPhaseOut(applyMaximum(applyRate(rule.rate, medicalAmount), toCents(rule.max)), familyIncome, rule);
}

/** A credit that grows with work income above a floor, then shrinks with `testedIncome`. */
export function calculateWorkCredit(
  rule: Record<'floor' | 'rate' | 'threshold' | 'reductionRate', number> & { max?: number },
  workIncome: number,
  testedIncome: number,
): Derivation {
  return applyPhaseOut(
    applyRateAbove(workIncome, { rate: rule.rate, threshold: rule.floor, max: rule.max }),
    testedIncome,
    rule,
  );
}
