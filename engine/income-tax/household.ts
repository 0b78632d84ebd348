import type { ProvinceCode } from '@/constants/provinces';

import type { Earner } from '../contributions';
import type { Cents } from '../money';

/** One adult's figures for the year. An omitted amount is zero. */
export interface Taxpayer extends Earner {
  interestIncome?: Cents;
  /** Dividends are the cash received, before the gross-up. */
  eligibleDividends?: Cents;
  nonEligibleDividends?: Cents;
  /** The year's whole gains less its losses, before the inclusion rate. */
  capitalGains?: Cents;
  /** Net of expenses; negative for a loss. */
  rentalIncome?: Cents;
  /** Fully taxed, with no contribution or credit attached. Includes RRSP withdrawals. */
  otherIncome?: Cents;
  /** A workplace pension, which is eligible pension income at any age. */
  pensionIncome?: Cents;
  /** RRIF, LIF and annuity income, which is eligible pension income for seniors. */
  rrifIncome?: Cents;
  cppBenefits?: Cents;
  oasPension?: Cents;
  gisBenefits?: Cents;
  /** Regular EI benefits that are subject to repayment. */
  eiRegularBenefits?: Cents;
  /** Special EI benefits, a first claim's regular benefits, and QPIP benefits. */
  eiOtherBenefits?: Cents;
  /** Social assistance and workers' compensation. */
  socialBenefits?: Cents;

  rppContributions?: Cents;
  /** Deducted as given: the caller checks contribution room. */
  rrspDeduction?: Cents;
  fhsaDeduction?: Cents;
  /** Pension income moved to the spouse's return. The engine applies the legal maximum. */
  pensionSplit?: Cents;
  unionDues?: Cents;
  movingExpenses?: Cents;
  employmentExpenses?: Cents;
  carryingCharges?: Cents;
  otherDeductions?: Cents;
  nonCapitalLosses?: Cents;
  /** Capital losses of other years, before the inclusion rate. */
  capitalLosses?: Cents;
  /** The part of `capitalGains` claimed under the lifetime exemption. */
  exemptCapitalGains?: Cents;
  northernDeduction?: Cents;

  hasDisability?: boolean;
  isFirstHomeBuyer?: boolean;
  /** Pay from one's own company does not earn Quebec's career extension credit. */
  hasRelatedEmployer?: boolean;
  tuition?: Cents;
  fullTimeStudyMonths?: number;
  partTimeStudyMonths?: number;
  tuitionCarriedForward?: Cents;
  provincialTuitionCarriedForward?: Cents;
  tuitionFromChild?: Cents;
  studentLoanInterest?: Cents;
  /** The family's expenses that this adult claims. */
  medicalExpenses?: Cents;
  donations?: Cents;
  /** Months under Quebec's public prescription drug plan. */
  drugPlanMonths?: number;

  /** T4 box 22 and the like. Federal tax only in Quebec. */
  taxWithheld?: Cents | null;
  quebecTaxWithheld?: Cents | null;
  instalments?: Cents;
  quebecInstalments?: Cents;
  workersBenefitAdvances?: Cents;
}

export interface Child {
  /** On December 31. */
  age: number;
  hasDisability?: boolean;
}

export interface Household {
  province: ProvinceCode;
  person: Taxpayer;
  /** `{}` is a spouse with no income. */
  spouse?: Taxpayer | null;
  children?: readonly Child[];
  /** Deducted by the spouse with the lower net income. */
  childCareExpenses?: Cents;
  /** The part of `childCareExpenses` that earns Quebec's refundable credit. */
  unsubsidizedChildCare?: Cents;
  /** For Quebec's living-alone amount. */
  livesAlone?: boolean;
}
