// A year's CPP or QPP, EI and QPIP. Throughout, `cpp` means QPP in Quebec.
import type { ProvinceCode } from '@/constants/provinces';
import { contributionsTable } from '@/rates/contributions';

import {
  applyMaximum,
  applyRate,
  applyRateAbove,
  type Derivation,
  roundDerivation,
  type Rounder,
  sumDerivations,
  ZERO_DERIVATION,
} from './derivation';
import { addCents, type Cents, getRatio, roundToCents, toCents, toDollars } from './money';
import { MONTHS_PER_YEAR } from './periods';

export interface Earner {
  /** On December 31. Omitted for an adult of working age. */
  age?: number | null;
  employmentIncome?: Cents;
  /** RL-1 box A, which also holds benefits that only Quebec taxes. Defaults to `employmentIncome`. */
  quebecEmploymentIncome?: Cents | null;
  /** Net of expenses; negative for a loss. */
  selfEmploymentIncome?: Cents;
  /** Fewer than 12 in the year that contributions start or stop; 0 for someone exempt or opted out. */
  pensionableMonths?: number;
  isEiExempt?: boolean;
  /** Both tiers, from all employers. Omitted or null when exactly the amount due was withheld. */
  cppWithheld?: Cents | null;
  eiWithheld?: Cents | null;
  qpipWithheld?: Cents | null;
}

interface EmployeeContribution extends Derivation<Cents> {
  /** The amount withheld above the amount due, which the return refunds. */
  overpayment: Cents;
}

export interface Contributions {
  cppOnEmployment: EmployeeContribution;
  cppOnSelfEmployment: Derivation<Cents>;
  ei: EmployeeContribution;
  qpipOnEmployment: EmployeeContribution;
  qpipOnSelfEmployment: Derivation<Cents>;
  deductions: Record<'enhancedCpp' | 'selfEmployedCpp' | 'selfEmployedQpip', Derivation<Cents>>;
  /** The parts that earn a non-refundable credit instead of a deduction. */
  cppCreditAmount: number;
  qpipCreditAmount: number;
}

export interface PensionTiers {
  firstTier: Derivation<Cents>;
  secondTier: Derivation<Cents>;
}

/** The self-employed pay the employee's share and the employer's. */
const SELF_EMPLOYED_SHARE_COUNT = 2;

export function getPensionPlan(province: ProvinceCode) {
  return province === 'QC' ? contributionsTable.qpp : contributionsTable.cpp;
}

/** Employment income uses up the exemption and the ceilings before self-employment income does. */
export function calculatePensionTiers(
  province: ProvinceCode,
  earner: Earner,
  source: 'employment' | 'selfEmployment',
  round: Rounder = roundToCents,
): PensionTiers {
  const plan = getPensionPlan(province);
  const { selfEmploymentIncome = 0, pensionableMonths = MONTHS_PER_YEAR } = earner;
  const employmentIncome = (province === 'QC' ? earner.quebecEmploymentIncome : null) ?? earner.employmentIncome ?? 0;
  const age = earner.age ?? plan.firstAge;
  const isEmployment = source === 'employment';
  const lowerBound = isEmployment ? 0 : employmentIncome;
  const upperBound = isEmployment ? employmentIncome : employmentIncome + selfEmploymentIncome;
  if (upperBound <= lowerBound || age < plan.firstAge || age > plan.lastAge) {
    return { firstTier: ZERO_DERIVATION, secondTier: ZERO_DERIVATION };
  }

  const yearShare = pensionableMonths / MONTHS_PER_YEAR;
  const shareCount = isEmployment ? 1 : SELF_EMPLOYED_SHARE_COUNT;
  const calculateTier = (rate: number, floor: number, ceiling: number) => {
    const earnings = Math.min(upperBound, toCents(ceiling * yearShare));
    const threshold = Math.max(toDollars(lowerBound), floor * yearShare);
    return roundDerivation(applyRateAbove(earnings, { rate: rate * shareCount, threshold }), round);
  };
  return {
    firstTier: calculateTier(plan.baseRate + plan.firstAdditionalRate, plan.exemption, plan.ympe),
    secondTier: calculateTier(plan.secondAdditionalRate, plan.ympe, plan.yampe),
  };
}

/** What one employer withholds on a year's pay, before any refund on the return. */
export function calculatePremiumsOnPay(province: ProvinceCode, earner: Earner): Record<'ei' | 'qpip', Derivation> {
  const { ei, qpip } = contributionsTable;
  const pay = earner.employmentIncome ?? 0;
  const eiRate = province === 'QC' ? ei.quebecRate : ei.rate;
  return {
    ei: earner.isEiExempt ? ZERO_DERIVATION : applyRate(eiRate, Math.min(pay, toCents(ei.maxInsurable))),
    qpip: province === 'QC' ? applyRate(qpip.employeeRate, Math.min(pay, toCents(qpip.maxInsurable))) : ZERO_DERIVATION,
  };
}

/** The return does not collect a shortfall in withholding, so the contribution is at most what was withheld. */
function settleWithholding(due: Derivation, withheld: Cents | null | undefined, round: Rounder): EmployeeContribution {
  const roundedDue = roundDerivation(due, round);
  const paid = withheld ?? roundedDue.amount;
  const { amount, operands } = applyMaximum(roundedDue, paid, 'withheld');
  return { amount: round(amount), operands, overpayment: round(paid - amount) };
}

function calculatePensionContributions(province: ProvinceCode, earner: Earner, round: Rounder) {
  const { baseRate, firstAdditionalRate } = getPensionPlan(province);
  const firstTierRate = baseRate + firstAdditionalRate;

  const onPay = calculatePensionTiers(province, earner, 'employment', round);
  const onEmployment = settleWithholding(
    sumDerivations([onPay.firstTier, onPay.secondTier]),
    earner.cppWithheld,
    round,
  );
  const firstTierPaid = Math.min(onEmployment.amount, onPay.firstTier.amount);
  const baseOnEmployment = round(firstTierPaid * getRatio(baseRate, firstTierRate));

  const onProfit = calculatePensionTiers(province, earner, 'selfEmployment', round);
  const onSelfEmployment = roundDerivation(sumDerivations([onProfit.firstTier, onProfit.secondTier]), round);
  const baseOnSelfEmployment = round(
    onProfit.firstTier.amount * getRatio(baseRate, SELF_EMPLOYED_SHARE_COUNT * firstTierRate),
  );
  return { onEmployment, baseOnEmployment, onSelfEmployment, baseOnSelfEmployment };
}

/** Everything but the employee's base contribution is deductible. */
function getPensionDeduction(contribution: Derivation, base: Cents, round: Rounder): Derivation<Cents> {
  if (contribution.amount === 0) return ZERO_DERIVATION;
  return {
    amount: round(contribution.amount - base),
    operands: [...contribution.operands, { kind: 'term', id: 'basePensionPlan', amount: -base }],
  };
}

export function calculateContributions(
  province: ProvinceCode,
  earner: Earner,
  round: Rounder = roundToCents,
): Contributions {
  const { ei, qpip, qpipDeduction } = contributionsTable;
  const pay = earner.employmentIncome ?? 0;
  const profit = Math.max(0, earner.selfEmploymentIncome ?? 0);
  const pension = calculatePensionContributions(province, earner, round);
  const premiums = calculatePremiumsOnPay(province, earner);

  const owesQpip = province === 'QC' && pay + profit >= toCents(qpip.minEarnings);
  const insurableProfit = owesQpip ? Math.min(profit, toCents(qpip.maxInsurable) - pay) : 0;
  const qpipOnEmployment = settleWithholding(owesQpip ? premiums.qpip : ZERO_DERIVATION, earner.qpipWithheld, round);
  const qpipOnSelfEmployment = roundDerivation(applyRate(qpip.selfEmployedRate, insurableProfit), round);
  const selfEmployedQpip = roundDerivation(
    applyRate(qpipDeduction.selfEmployedShare, qpipOnSelfEmployment.amount),
    round,
  );

  return {
    cppOnEmployment: pension.onEmployment,
    cppOnSelfEmployment: pension.onSelfEmployment,
    ei: settleWithholding(applyMaximum(premiums.ei, pay - toCents(ei.refundedUpTo)), earner.eiWithheld, round),
    qpipOnEmployment,
    qpipOnSelfEmployment,
    deductions: {
      enhancedCpp: getPensionDeduction(pension.onEmployment, pension.baseOnEmployment, round),
      selfEmployedCpp: getPensionDeduction(pension.onSelfEmployment, pension.baseOnSelfEmployment, round),
      selfEmployedQpip,
    },
    cppCreditAmount: pension.baseOnEmployment + pension.baseOnSelfEmployment,
    qpipCreditAmount: qpipOnEmployment.amount + qpipOnSelfEmployment.amount - selfEmployedQpip.amount,
  };
}

/** One employer's share on a year's `employmentIncome`. */
export function calculateEmployerContributions(
  province: ProvinceCode,
  earner: Earner,
): Record<'cpp' | 'ei' | 'qpip', Derivation<Cents>> & { total: Cents } {
  const rates = contributionsTable;
  const { firstTier, secondTier } = calculatePensionTiers(province, earner, 'employment');
  const employeeEi = roundToCents(calculatePremiumsOnPay(province, earner).ei.amount);
  const qpipEarnings = province === 'QC' ? Math.min(earner.employmentIncome ?? 0, toCents(rates.qpip.maxInsurable)) : 0;

  const cpp = roundDerivation(sumDerivations([firstTier, secondTier]), roundToCents);
  const ei = roundDerivation(applyRate(rates.ei.employerMultiple, employeeEi), roundToCents);
  const qpip = roundDerivation(applyRate(rates.qpip.employerRate, qpipEarnings), roundToCents);
  return { cpp, ei, qpip, total: addCents(cpp.amount, ei.amount, qpip.amount) };
}
