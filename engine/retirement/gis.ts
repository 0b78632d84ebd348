import { oldAgeSecurityTable } from '@/rates/old-age-security';

import type { Taxpayer } from '../income-tax';
import { addCents, type Cents, getExcess, minCents, subtractCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { findSmallestInteger } from '../solver';
import type { BenefitQuarter } from './oas';

const { single, couple, allowanceFirstAge, allowanceLossPerStep, spouseOffsetDivisor } = oldAgeSecurityTable.incomeTest;

/** The upper bound of the search for the income at which a benefit ends. */
const MAX_INCOME_LIMIT = toCents(200_000);

type GisSituation =
  'single' | 'spouseHasOas' | 'spouseHasAllowance' | 'spouseNoOas' | 'allowance' | 'survivorAllowance';

export interface GisClaim {
  quarter: BenefitQuarter;
  situation: GisSituation;
  /** What a partial OAS pension lacks of the full one, per month. The supplement makes it up. */
  missingOas: Cents;
}

/** One income-tested part of a benefit, per month. */
interface GisPart {
  kind: 'pensionEquivalent' | 'supplement' | 'topUp';
  maximum: Cents;
  reduction: Cents;
}

export interface GisBenefit {
  parts: GisPart[];
  maximum: Cents;
  reduction: Cents;
  monthly: Cents;
}

/** In dollars: each full `step` of yearly income above `threshold` takes `lossPerStep` off the monthly amount. */
interface IncomeTest {
  step: number;
  threshold?: number;
  lossPerStep?: number;
}

/** The situation of an OAS pensioner. A spouse of Allowance age is taken to claim it. */
export function getPensionerSituation(spouse: Taxpayer | null | undefined): GisSituation {
  if (!spouse) return 'single';
  if (spouse.oasPension) return 'spouseHasOas';
  const age = spouse.age ?? 0;
  const isAllowanceAge = age >= allowanceFirstAge && age < oldAgeSecurityTable.pensionRules.firstAge;
  return isAllowanceAge ? 'spouseHasAllowance' : 'spouseNoOas';
}

/** `income` is yearly, for both spouses together, without OAS and after the earnings exemption. */
export function calculateGis(claim: GisClaim, income: Cents): GisBenefit {
  const parts = listParts(claim, income);
  const maximum = sumCents(parts.map((part) => part.maximum));
  const reduction = sumCents(parts.map((part) => part.reduction));
  return { parts, maximum, reduction, monthly: subtractCents(maximum, reduction) };
}

/** The lowest income at which nothing is paid. */
export function findGisIncomeLimit(claim: GisClaim): Cents {
  const isBenefitZero = (income: Cents) => calculateGis(claim, income).monthly === 0;
  return findSmallestInteger(ZERO_CENTS, MAX_INCOME_LIMIT, isBenefitZero) ?? MAX_INCOME_LIMIT;
}

function applyIncomeTest(kind: GisPart['kind'], maximum: Cents, income: Cents, test: IncomeTest): GisPart {
  const { step, threshold = 0, lossPerStep = 1 } = test;
  const stepCount = Math.floor(getExcess(income, toCents(threshold)) / toCents(step));
  return { kind, maximum, reduction: minCents(maximum, toCents(stepCount * lossPerStep)) };
}

/** The couple's income, in dollars, that uses up one full OAS pension at `lossPerStep`. */
function getPensionOffset(quarter: BenefitQuarter, lossPerStep: number): number {
  return couple.step * Math.ceil(quarter.pension / lossPerStep);
}

function listParts(claim: GisClaim, income: Cents): GisPart[] {
  const { quarter, situation, missingOas } = claim;
  const singleSupplement = addCents(toCents(quarter.gisSingle - quarter.topUpSingle), missingOas);
  const coupleSupplement = addCents(toCents(quarter.gisCouple - quarter.topUpCouple), missingOas);

  switch (situation) {
    case 'single':
      return [
        applyIncomeTest('supplement', singleSupplement, income, single),
        calculateTopUp(quarter.topUpSingle, income, single),
      ];
    case 'spouseHasOas':
      return [
        applyIncomeTest('supplement', coupleSupplement, income, couple),
        calculateTopUp(quarter.topUpCouple, income, couple),
      ];
    case 'spouseNoOas': {
      const threshold = getPensionOffset(quarter, spouseOffsetDivisor);
      return [
        applyIncomeTest('supplement', singleSupplement, income, { step: couple.step, threshold }),
        calculateTopUp(quarter.topUpSingle, income, couple),
      ];
    }
    case 'spouseHasAllowance':
      if (calculateGis({ ...claim, situation: 'allowance' }, income).monthly === 0) {
        return listParts({ ...claim, situation: 'spouseNoOas' }, income);
      }
      return [
        calculateAllowanceSpouseSupplement(claim, coupleSupplement, income),
        calculateTopUp(quarter.topUpCouple, income, couple),
      ];
    case 'allowance':
      return listAllowanceParts(quarter, income, {
        total: quarter.allowance,
        topUp: quarter.topUpCouple,
        steps: couple,
      });
    case 'survivorAllowance':
      return listAllowanceParts(quarter, income, {
        total: quarter.survivorAllowance,
        topUp: quarter.topUpSingle,
        steps: single,
      });
  }
}

function calculateTopUp(maxDollars: number, income: Cents, steps: typeof single): GisPart {
  const test = { step: steps.topUpStep, threshold: steps.topUpThreshold };
  return applyIncomeTest('topUp', toCents(maxDollars), income, test);
}

/** Income uses up the part that stands in for OAS before it reduces the supplement. */
function listAllowanceParts(
  quarter: BenefitQuarter,
  income: Cents,
  { total, topUp, steps }: { total: number; topUp: number; steps: typeof single },
): GisPart[] {
  const pensionTest = { step: couple.step, lossPerStep: allowanceLossPerStep };
  const supplementTest = { step: steps.step, threshold: getPensionOffset(quarter, allowanceLossPerStep) };
  return [
    applyIncomeTest('pensionEquivalent', toCents(quarter.pension), income, pensionTest),
    applyIncomeTest('supplement', toCents(total - quarter.pension - topUp), income, supplementTest),
    calculateTopUp(topUp, income, steps),
  ];
}

/** Falls in step with the spouse's Allowance, down to a floor that holds until that Allowance ends. */
function calculateAllowanceSpouseSupplement(claim: GisClaim, maximum: Cents, income: Cents): GisPart {
  const { quarter } = claim;
  const threshold = getPensionOffset(quarter, allowanceLossPerStep);
  const part = applyIncomeTest('supplement', maximum, income, { step: couple.step, threshold });
  const singlePremium = quarter.gisSingle - quarter.topUpSingle - (quarter.gisCouple - quarter.topUpCouple);
  const offsetStepCount = (threshold - getPensionOffset(quarter, spouseOffsetDivisor)) / couple.step;
  const floor = addCents(toCents(singlePremium - offsetStepCount), claim.missingOas);
  return { ...part, reduction: minCents(part.reduction, subtractCents(maximum, floor)) };
}
