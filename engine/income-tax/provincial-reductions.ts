// Reductions of provincial tax for people with low incomes.
import type { ProvincialRates } from '@/rates/provincial-tax';

import {
  applyMaximum,
  applyPhaseOut,
  applyRate,
  createTerm,
  type Derivation,
  sumDerivations,
  ZERO_DERIVATION,
} from '../derivation';
import { toCents } from '../money';
import {
  countChildrenUnder,
  countDisabledChildren,
  countOtherChildren,
  type Family,
  type Filer,
  hasEligibleDependant,
  selectAdult,
} from './family';
import { isSenior } from './rules';

type Rule<Name extends keyof ProvincialRates> = NonNullable<ProvincialRates[Name]>;

/** Ontario. Only the spouse with the higher net income counts dependants. */
export function calculateTaxReduction(
  rule: Rule<'taxReduction'>,
  family: Family,
  filer: Filer,
  tax: number,
): Derivation {
  const forDependants =
    filer === selectAdult(family.filers, (adult) => adult.netIncome)
      ? rule.perChild * countChildrenUnder(family, rule.childUnderAge) +
        rule.perDisability * countDisabledChildren(family)
      : 0;
  const ceiling = applyRate(rule.multiplier, toCents(rule.basic + forDependants));
  return ceiling.amount > tax ? sumDerivations([ceiling, createTerm('regularTax', -tax)]) : ZERO_DERIVATION;
}

/** Ontario's LIFT credit, reduced by own or family income, whichever takes more. */
export function calculateLiftCredit(rule: Rule<'liftCredit'>, family: Family, filer: Filer): Derivation {
  const fullCredit = applyMaximum(applyRate(rule.rate, filer.taxpayer.employmentIncome ?? 0), toCents(rule.max));
  const onOwnIncome = applyPhaseOut(fullCredit, filer.netIncome, rule);
  const onFamilyIncome = applyPhaseOut(fullCredit, family.netIncome, {
    threshold: rule.familyThreshold,
    reductionRate: rule.reductionRate,
  });
  return onFamilyIncome.amount < onOwnIncome.amount ? onFamilyIncome : onOwnIncome;
}

/** British Columbia. */
export function calculateIndividualReduction(rule: Rule<'individualReduction'>, filer: Filer): Derivation {
  return applyPhaseOut(createTerm('fullAmount', toCents(rule.max)), filer.netIncome, rule);
}

/** The Atlantic provinces: one reduction for the whole family. */
export function calculateFamilyReduction(rule: Rule<'familyReduction'>, family: Family): Derivation {
  const hasPartner = family.filers.length === 2 || hasEligibleDependant(family);
  const seniorCount = family.filers.filter(({ taxpayer }) => isSenior(taxpayer)).length;
  const fullAmount =
    rule.basic +
    (hasPartner ? rule.partner : 0) +
    rule.perChild * countOtherChildren(family, rule.childUnderAge) +
    rule.perSenior * seniorCount;
  return applyPhaseOut(createTerm('fullAmount', toCents(fullAmount)), family.netIncome, {
    threshold: hasPartner ? rule.familyThreshold : rule.threshold,
    reductionRate: rule.reductionRate,
  });
}

/** Nova Scotia: all or nothing. */
export function getSeniorCredit(rule: Rule<'seniorCredit'>, { taxpayer, taxableIncome }: Filer): number {
  return isSenior(taxpayer) && taxableIncome < toCents(rule.taxableIncomeUnder) ? toCents(rule.amount) : 0;
}
