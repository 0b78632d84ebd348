import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { getCalendarYear } from '../dates';
import { addCents, type Cents, multiplyCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

const { quarters, pensionRules, taxYear } = oldAgeSecurityTable;

const MONTHS_PER_QUARTER = 3;

export type BenefitQuarter = (typeof quarters)[number];

export interface OasClaim {
  /** Whole years in Canada from age 18 to the first pension age. */
  residenceYears: number;
  monthsDeferred: number;
  age75plus: boolean;
  livesAbroad: boolean;
}

/** The residence and the deferral that the pension is paid on. */
interface OasBasis {
  creditedYears: number;
  creditedMonths: number;
}

export interface OasPension extends OasBasis {
  fullPension: Cents;
  partialPension: Cents;
  deferredPension: Cents;
  ageIncrease: Cents;
  monthly: Cents;
}

export const LATEST_BENEFIT_QUARTER = quarters.reduce((latest, quarter) =>
  quarter.from > latest.from ? quarter : latest,
);

export const FULL_OAS_CLAIM: OasClaim = {
  residenceYears: pensionRules.fullResidenceYears,
  monthsDeferred: 0,
  age75plus: false,
  livesAbroad: false,
};

export function getBenefitQuarter(quarterId: string): BenefitQuarter {
  const quarter = quarters.find(({ id }) => id === quarterId);
  if (!quarter) throw new RangeError(`no OAS amounts for quarter ${quarterId}`);
  return quarter;
}

export function getMinResidenceYears(livesAbroad: boolean): number {
  return livesAbroad ? pensionRules.minResidenceYearsAbroad : pensionRules.minResidenceYears;
}

function getPensionFactor({ creditedYears, creditedMonths }: OasBasis): number {
  return (creditedYears / pensionRules.fullResidenceYears) * (1 + pensionRules.deferralMonthlyRate * creditedMonths);
}

/** Waiting earns either the deferral increase or more years of residence, whichever pays more, and never both. */
function selectBasis({ residenceYears, monthsDeferred, livesAbroad }: OasClaim): OasBasis {
  const minYears = getMinResidenceYears(livesAbroad);
  const extraYears = livesAbroad ? 0 : Math.floor(monthsDeferred / MONTHS_PER_YEAR);
  const yearsAtStart = Math.min(residenceYears + extraYears, pensionRules.fullResidenceYears);
  if (yearsAtStart < minYears) return { creditedYears: 0, creditedMonths: 0 };

  // Deferral counts only from the month in which the person first qualifies.
  const yearsToQualify = Math.max(0, minYears - residenceYears);
  const withDeferral = {
    creditedYears: Math.min(residenceYears + yearsToQualify, pensionRules.fullResidenceYears),
    creditedMonths: monthsDeferred - yearsToQualify * MONTHS_PER_YEAR,
  };
  const withExtraYears = { creditedYears: yearsAtStart, creditedMonths: 0 };
  return getPensionFactor(withExtraYears) > getPensionFactor(withDeferral) ? withExtraYears : withDeferral;
}

export function calculateOasPension(quarter: BenefitQuarter, claim: OasClaim): OasPension {
  const basis = selectBasis(claim);
  const fullPension = toCents(quarter.pension);
  const partialPension = multiplyCents(fullPension, getPensionFactor({ ...basis, creditedMonths: 0 }));
  const deferredPension = multiplyCents(fullPension, getPensionFactor(basis));
  const ageIncrease = claim.age75plus ? multiplyCents(deferredPension, pensionRules.increaseRate) : ZERO_CENTS;
  return {
    ...basis,
    fullPension,
    partialPension,
    deferredPension,
    ageIncrease,
    monthly: addCents(deferredPension, ageIncrease),
  };
}

/** The pension for the whole tax year: three payments at each of its quarterly rates. */
export function calculateAnnualOas(claim: OasClaim): Cents {
  const monthlyAmounts = quarters
    .filter((quarter) => getCalendarYear(quarter.from) === taxYear)
    .map((quarter) => calculateOasPension(quarter, claim).monthly);
  return multiplyCents(sumCents(monthlyAmounts), MONTHS_PER_QUARTER);
}

/** Zero below the first pension age. */
export function getFullAnnualOas(age: number): Cents {
  if (age < pensionRules.firstAge) return ZERO_CENTS;
  return calculateAnnualOas({ ...FULL_OAS_CLAIM, age75plus: age >= pensionRules.increaseAge });
}
