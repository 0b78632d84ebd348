// Form 428 of every province and territory but Quebec. A step applies where the province's table has its group.
import type { ProvincialRates } from '@/rates/provincial-tax';

import {
  applyCappedTiers,
  applyRate,
  applyRateAbove,
  type Derivation,
  sumDerivations,
  ZERO_DERIVATION,
} from '../derivation';
import { toCents } from '../money';
import type { BasicTax } from './basic-tax';
import { calculateDividendCredit } from './credit-formulas';
import { type Adults, type Family, type Filer, selectAdult } from './family';
import type { Assessment } from './federal-tax';
import {
  calculateFamilyReduction,
  calculateIndividualReduction,
  calculateLiftCredit,
  calculateTaxReduction,
  getSeniorCredit,
} from './provincial-reductions';
import { createProvincialRefundable } from './provincial-refundable';
import { getLineAmount } from './tax-return';

/** The surtax on the part of provincial tax between `fromTax` and `toTax`. */
function calculateSurtax({ surtax }: ProvincialRates, fromTax: number, toTax: number): Derivation {
  if (!surtax || toTax === fromTax) return ZERO_DERIVATION;
  return sumDerivations(
    surtax.tiers.map((tier) =>
      fromTax > toCents(tier.threshold) ? applyRate(tier.rate, toTax - fromTax) : applyRateAbove(toTax, tier),
    ),
  );
}

export function assessProvincialTax(
  rates: ProvincialRates,
  family: Family,
  filer: Filer,
  basic: BasicTax,
  federal: Assessment,
): Assessment {
  const { taxReduction, liftCredit, individualReduction, supplementalCredit, healthPremium } = rates;
  const { ledger: tax, personalCredits, tuition } = basic;

  // Ontario's surtax comes before its dividend credit.
  const basicTax = tax.total;
  tax.add('surtax', calculateSurtax(rates, 0, basicTax));
  tax.deduct('dividendCredit', calculateDividendCredit(rates.dividendCredit, filer.taxpayer));
  const additionalTax = applyRate(rates.minimumTax.federalShare, getLineAmount(federal.tax, 'minimumTax'));
  const additionalSurtax = calculateSurtax(rates, basicTax, basicTax + additionalTax.amount);
  const minimumTax = tax.add('minimumTax', sumDerivations([additionalTax, additionalSurtax]));

  if (taxReduction && minimumTax === 0) {
    tax.deduct('taxReduction', calculateTaxReduction(taxReduction, family, filer, tax.total));
  }
  if (liftCredit) tax.deduct('liftCredit', calculateLiftCredit(liftCredit, family, filer));
  if (individualReduction) tax.deduct('taxReduction', calculateIndividualReduction(individualReduction, filer));
  if (supplementalCredit) {
    const creditsWithoutTuition = personalCredits - tuition.used * rates.tax.creditRate;
    tax.deduct('supplementalCredit', applyRateAbove(creditsWithoutTuition, supplementalCredit));
  }
  if (healthPremium) tax.add('healthPremium', applyCappedTiers(filer.taxableIncome, healthPremium.tiers));

  return { tax, refundable: createProvincialRefundable(rates, family, filer), tuition };
}

/** The last steps of the Atlantic forms, which need the tax of both spouses. */
export function postFamilyReductions(
  { familyReduction, seniorCredit }: ProvincialRates,
  family: Family,
  adults: Adults<{ filer: Filer; provincial: Assessment }>,
): void {
  const getLaterCredit = (filer: Filer) => (seniorCredit ? getSeniorCredit(seniorCredit, filer) : 0);
  if (familyReduction) {
    const reduction = calculateFamilyReduction(familyReduction, family);
    const claimant = selectAdult(adults, ({ filer, provincial }) => provincial.tax.total - getLaterCredit(filer));
    const unused = family.round(reduction.amount) - claimant.provincial.tax.deduct('taxReduction', reduction);
    const spouse = adults.find((adult) => adult !== claimant);
    if (familyReduction.isTransferable) spouse?.provincial.tax.deduct('taxReduction', unused);
  }
  for (const { filer, provincial } of adults) provincial.tax.deduct('seniorCredit', getLaterCredit(filer));
}
