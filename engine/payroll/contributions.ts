// CPP or QPP, EI and QPIP for one pay period. Letters in comments are the variables of the CRA's guide T4127.
import {
  addCents,
  type Cents,
  floorToCents,
  getExcess,
  getRatio,
  maxCents,
  multiplyCents,
  roundToCents,
  toDollars,
  ZERO_CENTS,
} from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import type { ContributionRates, PensionRates, PremiumRates } from './contribution-rates';
import type { PayInput, YearToDate } from './pay-input';

export interface Contribution {
  rate: number;
  /** The earnings that `rate` applies to. */
  base: Cents;
  uncappedAmount: Cents;
  annualMaximum: Cents;
  /** What is left of `annualMaximum` before this cheque. */
  remainingRoom: Cents;
  amount: Cents;
}

export interface Contributions {
  pensionable: Cents;
  insurable: Cents;
  exemption: Cents;
  /** Second-tier contributions start when the year's pensionable earnings pass this. */
  pensionCeiling: Cents;
  cpp: Contribution;
  cpp2: Contribution;
  ei: Contribution;
  qpip: Contribution;
  employerQpip: Contribution;
}

const NO_CONTRIBUTION: Contribution = {
  rate: 0,
  base: ZERO_CENTS,
  uncappedAmount: ZERO_CENTS,
  annualMaximum: ZERO_CENTS,
  remainingRoom: ZERO_CENTS,
  amount: ZERO_CENTS,
};

type Multiply = (base: Cents, rate: number) => Cents;

/**
 * The CRA's online calculator multiplies CPP in floating-point dollars and rounds the shortest decimal form, so an
 * exact half cent goes either way: 150 × 0.0595 prints as 8.924999999999999, and 1650 × 0.0595 as 98.175.
 */
const multiplyAsDouble: Multiply = (base, rate) => {
  const [dollars = '', decimals = ''] = String(toDollars(base) * rate).split('.');
  return roundToCents(Number(dollars + decimals.padEnd(3, '0').slice(0, 3)) / 10);
};

/** Revenu Québec raises an amount between zero and one cent to one cent. */
const multiplyWithMinimumCent: Multiply = (base, rate) => roundToCents(base > 0 ? Math.max(1, base * rate) : 0);

function createContribution(
  base: Cents,
  { rate, maximum }: Pick<PremiumRates, 'rate' | 'maximum'>,
  paidToDate: Cents,
  multiply: Multiply,
): Contribution {
  const uncappedAmount = multiply(base, rate);
  const remainingRoom = getExcess(maximum, paidToDate);
  const amount = uncappedAmount < remainingRoom ? uncappedAmount : remainingRoom;
  return { rate, base, uncappedAmount, annualMaximum: maximum, remainingRoom, amount };
}

export function prorateByPensionableMonths(amount: Cents, { pensionableMonths }: PayInput): Cents {
  return pensionableMonths === MONTHS_PER_YEAR ? amount : multiplyCents(amount, pensionableMonths / MONTHS_PER_YEAR);
}

/** I: the period's regular income for federal tax. */
export function getRegularIncome({ wages, nonCashBenefits, employerRrsp }: PayInput): Cents {
  return roundToCents(wages + nonCashBenefits + employerRrsp);
}

/** The period's regular income for CPP or QPP, and for Quebec tax. */
export function getRegularPensionableIncome(input: PayInput): Cents {
  const income = getRegularIncome(input);
  return input.province === 'QC' ? addCents(income, input.quebecOnlyBenefits) : income;
}

/** The bonus for CPP or QPP, and for Quebec tax. Quebec treats pay in lieu of notice as a retiring allowance instead. */
export function getPensionableBonus({ province, bonus, isPayInLieu }: PayInput): Cents {
  return province === 'QC' && isPayInLieu ? ZERO_CENTS : bonus;
}

function getPeriodExemption({ periodsPerYear }: PayInput, pension: PensionRates): Cents {
  return floorToCents(pension.exemption / periodsPerYear);
}

/** C: the first-tier contribution on `pensionable`. */
export function calculateFirstTier(pensionable: Cents, input: PayInput, pension: PensionRates): Contribution {
  if (input.isCppExempt) return NO_CONTRIBUTION;
  return createContribution(
    getExcess(pensionable, getPeriodExemption(input, pension)),
    { rate: pension.rate, maximum: prorateByPensionableMonths(pension.maximum, input) },
    input.yearToDate.cpp,
    input.province === 'QC' ? multiplyWithMinimumCent : multiplyAsDouble,
  );
}

/** C2: applies to the part of this cheque that takes the year's earnings past `ceiling`. */
function calculateSecondTier(pensionable: Cents, ceiling: Cents, input: PayInput, pension: PensionRates): Contribution {
  if (input.isCppExempt) return NO_CONTRIBUTION;
  const { yearToDate } = input;
  return createContribution(
    getExcess(addCents(yearToDate.pensionable, pensionable), maxCents(yearToDate.pensionable, ceiling)),
    { rate: pension.secondRate, maximum: prorateByPensionableMonths(pension.secondMaximum, input) },
    yearToDate.cpp2,
    multiplyCents,
  );
}

export function calculateEiPremium(insurable: Cents, input: PayInput, ei: PremiumRates): Contribution {
  return input.isEiExempt ? NO_CONTRIBUTION : createContribution(insurable, ei, input.yearToDate.ei, multiplyCents);
}

export function calculateChequeContributions(input: PayInput, { pension, ei, qpip }: ContributionRates): Contributions {
  const pensionable = addCents(getRegularPensionableIncome(input), getPensionableBonus(input));
  const insurable = addCents(input.wages, input.bonus);
  const pensionCeiling = prorateByPensionableMonths(pension.ceiling, input);
  const calculateQpip = (rates: PremiumRates | undefined, paidToDate: Cents) =>
    rates && !input.isQpipExempt
      ? createContribution(insurable, rates, paidToDate, multiplyWithMinimumCent)
      : NO_CONTRIBUTION;

  return {
    pensionable,
    insurable,
    exemption: getPeriodExemption(input, pension),
    pensionCeiling,
    cpp: calculateFirstTier(pensionable, input, pension),
    cpp2: calculateSecondTier(pensionable, pensionCeiling, input, pension),
    ei: calculateEiPremium(insurable, input, ei),
    qpip: calculateQpip(qpip?.employee, input.yearToDate.qpip),
    employerQpip: calculateQpip(qpip?.employer, input.yearToDate.employerQpip),
  };
}

export function advanceYearToDate(yearToDate: YearToDate, contributions: Contributions): YearToDate {
  return {
    pensionable: addCents(yearToDate.pensionable, contributions.pensionable),
    insurable: addCents(yearToDate.insurable, contributions.insurable),
    cpp: addCents(yearToDate.cpp, contributions.cpp.amount),
    cpp2: addCents(yearToDate.cpp2, contributions.cpp2.amount),
    ei: addCents(yearToDate.ei, contributions.ei.amount),
    qpip: addCents(yearToDate.qpip, contributions.qpip.amount),
    employerQpip: addCents(yearToDate.employerQpip, contributions.employerQpip.amount),
  };
}

/** F5A and F5B: the enhanced contributions, which come off income, split between regular pay and the bonus. */
export interface PensionDeduction {
  regular: Cents;
  bonus: Cents;
}

export function splitPensionDeduction(
  { cpp, cpp2 }: Contributions,
  input: PayInput,
  pension: PensionRates,
): PensionDeduction {
  const deduction = addCents(multiplyCents(cpp.amount, pension.firstAdditionalRate / pension.rate), cpp2.amount);
  const bonus = getPensionableBonus(input);
  if (bonus === 0) return { regular: deduction, bonus: ZERO_CENTS };
  const regularIncome = getRegularPensionableIncome(input);
  const bonusPerPeriod = bonus / input.bonusPeriodCount;
  return {
    regular: multiplyCents(deduction, getRatio(regularIncome, regularIncome + bonusPerPeriod)),
    bonus: multiplyCents(deduction, getRatio(bonusPerPeriod, regularIncome + bonusPerPeriod)),
  };
}
