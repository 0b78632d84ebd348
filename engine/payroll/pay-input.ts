import type { ProvinceCode } from '@/constants/provinces';

import { type Cents, ZERO_CENTS } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

/** What the employee claimed on a TD1 or TP-1015.3 form. `basic` also applies when no form was filed. */
export type Claim =
  { kind: 'basic' } | { kind: 'exempt' } | { kind: 'amount'; amount: Cents } | { kind: 'code'; code: number };

/** Totals with this employer for the calendar year. */
export interface YearToDate {
  pensionable: Cents;
  insurable: Cents;
  cpp: Cents;
  cpp2: Cents;
  ei: Cents;
  qpip: Cents;
  employerQpip: Cents;
}

/** Amounts are for one pay period unless their name says otherwise. `cpp` stands for QPP in Quebec. */
export interface PayInput {
  /** The province of employment. */
  province: ProvinceCode;
  periodsPerYear: number;
  /** Salary, overtime, vacation pay and taxable benefits paid in cash. */
  wages: Cents;
  /** Taxable and pensionable but not insurable, like `employerRrsp`. */
  nonCashBenefits: Cents;
  /** Employer-paid health premiums, which count for Quebec tax and QPP only. */
  quebecOnlyBenefits: Cents;
  /** A bonus or retroactive pay. */
  bonus: Cents;
  /** The number of pay periods that retroactive pay covers; 1 for a bonus. */
  bonusPeriodCount: number;
  /** True when `bonus` is pay in lieu of notice. */
  isPayInLieu: boolean;
  bonusRrsp: Cents;
  earlierBonuses: Cents;
  /** The plan contributions and enhanced CPP that were taken from `earlierBonuses`. */
  earlierBonusDeductions: Cents;
  /** The employee's RRSP, RPP, PRPP and FHSA contributions. */
  planContributions: Cents;
  employerRrsp: Cents;
  unionDues: Cents;
  additionalTax: Cents;
  afterTaxDeductions: Cents;
  annualNorthernDeduction: Cents;
  annualAuthorizedDeductions: Cents;
  annualLabourFundPurchases: Cents;
  federalClaim: Claim;
  provincialClaim: Claim;
  /** For Ontario's tax reduction. */
  dependantCount: number;
  isCppExempt: boolean;
  isEiExempt: boolean;
  isQpipExempt: boolean;
  pensionableMonths: number;
  /** Before this cheque. */
  yearToDate: YearToDate;
}

export type PayTerms = Pick<PayInput, 'province' | 'periodsPerYear' | 'wages'> & Partial<PayInput>;

export const EMPTY_YEAR_TO_DATE: YearToDate = {
  pensionable: ZERO_CENTS,
  insurable: ZERO_CENTS,
  cpp: ZERO_CENTS,
  cpp2: ZERO_CENTS,
  ei: ZERO_CENTS,
  qpip: ZERO_CENTS,
  employerQpip: ZERO_CENTS,
};

const DEFAULT_TERMS: Omit<PayInput, 'province' | 'periodsPerYear' | 'wages'> = {
  nonCashBenefits: ZERO_CENTS,
  quebecOnlyBenefits: ZERO_CENTS,
  bonus: ZERO_CENTS,
  bonusPeriodCount: 1,
  isPayInLieu: false,
  bonusRrsp: ZERO_CENTS,
  earlierBonuses: ZERO_CENTS,
  earlierBonusDeductions: ZERO_CENTS,
  planContributions: ZERO_CENTS,
  employerRrsp: ZERO_CENTS,
  unionDues: ZERO_CENTS,
  additionalTax: ZERO_CENTS,
  afterTaxDeductions: ZERO_CENTS,
  annualNorthernDeduction: ZERO_CENTS,
  annualAuthorizedDeductions: ZERO_CENTS,
  annualLabourFundPurchases: ZERO_CENTS,
  federalClaim: { kind: 'basic' },
  provincialClaim: { kind: 'basic' },
  dependantCount: 0,
  isCppExempt: false,
  isEiExempt: false,
  isQpipExempt: false,
  pensionableMonths: MONTHS_PER_YEAR,
  yearToDate: EMPTY_YEAR_TO_DATE,
};

export function createPayInput(terms: PayTerms): PayInput {
  return { ...DEFAULT_TERMS, ...terms };
}
