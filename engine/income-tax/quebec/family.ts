// The TP-1's income lines and levies. Quebec's net income differs from the federal one.
import { federalTaxTable } from '@/rates/federal-tax';
import { quebecTaxTable } from '@/rates/quebec-tax';

import {
  applyBrackets,
  applyCappedTiers,
  applyMaximum,
  applyRate,
  type Derivation,
  prorateByMonths,
  roundDerivation,
  type Rounder,
  ZERO_DERIVATION,
} from '../../derivation';
import { type Cents, toCents } from '../../money';
import { sumBy } from '../../numbers';
import { countChildrenUnder, type Family, type Filer, mapAdults, selectAdult } from '../family';
import type { Taxpayer } from '../household';
import {
  createTaxableIncome,
  createTotalIncome,
  getPensionSplit,
  openNetIncome,
  postCommonDeductions,
} from '../income-lines';
import type { LineId } from '../line-ids';
import { getWorkIncome, isAdult, isSenior } from '../rules';
import { getLineAmount, type IncomeParts } from '../tax-return';

export interface QuebecFiler extends Filer {
  quebec: { income: IncomeParts; healthFund: Derivation<Cents>; drugPremium: Derivation<Cents> };
}

export interface QuebecFamily extends Family<QuebecFiler> {
  /** Both spouses' line 275. */
  quebecIncome: number;
}

const HEALTH_FUND_EXCLUSIONS: readonly LineId[] = [
  'employmentIncome',
  'oasPension',
  'gisBenefits',
  'socialBenefits',
  'taxableDividends',
];

/** The figures as the TP-1 takes them, with employment income from the RL-1. */
export function getQuebecTaxpayer({ taxpayer }: Filer): Taxpayer {
  const { quebecEmploymentIncome: employmentIncome = null } = taxpayer;
  return employmentIncome === null ? taxpayer : { ...taxpayer, employmentIncome };
}

/** Quebec allows the split only when the spouse who gives up the income is a senior. */
function getQuebecPensionSplit(filer: Filer | undefined): number {
  return filer && isSenior(filer.taxpayer) ? getPensionSplit(filer.taxpayer) : 0;
}

function calculateIncome(filer: Filer, spouse: Filer | undefined, round: Rounder): IncomeParts {
  const taxpayer = getQuebecTaxpayer(filer);
  const { rate, max } = quebecTaxTable.workersDeduction;
  const total = createTotalIncome(taxpayer, getQuebecPensionSplit(spouse), round);
  const net = openNetIncome(total, round);
  net.deduct('workersDeduction', applyMaximum(applyRate(rate, getWorkIncome(taxpayer)), toCents(max)));
  postCommonDeductions(net, taxpayer, filer.contributions);
  if (spouse) net.deduct('splitPensionGiven', getQuebecPensionSplit(filer));
  net.deduct('northernDeduction', getLineAmount(filer.income.taxable, 'northernDeduction'));
  net.deduct('repaymentDeduction', filer.eiRepayment.amount + filer.oasRepayment.amount);
  return { total, net, taxable: createTaxableIncome(taxpayer, { total, net }, filer.exemptBenefits, round) };
}

/** Schedule F. Dividends count at their cash value, and deductions in full even when net income is zero. */
function calculateHealthFund(filer: Filer, { total }: IncomeParts, hasSpouse: boolean): Derivation {
  const { eligibleDividends = 0, nonEligibleDividends = 0, carryingCharges = 0 } = filer.taxpayer;
  const { selfEmployedCpp, selfEmployedQpip } = filer.contributions.deductions;
  const excluded = sumBy(total.lines, ({ id, amount }) => (HEALTH_FUND_EXCLUSIONS.includes(id) ? amount : 0));
  const splitPensionGiven = hasSpouse ? getQuebecPensionSplit(filer) : 0;
  const deductions = selfEmployedCpp.amount + selfEmployedQpip.amount + carryingCharges + splitPensionGiven;
  const base = total.total - excluded + eligibleDividends + nonEligibleDividends - deductions;
  return applyCappedTiers(base, quebecTaxTable.healthFund.tiers);
}

/** Schedule K. */
function calculateDrugPremium(family: Family, { taxpayer }: Filer, familyIncome: number): Derivation {
  if (!taxpayer.drugPlanMonths || !isAdult(taxpayer)) return ZERO_DERIVATION;
  const { exemptionsByChildCount, brackets } =
    quebecTaxTable.drugPremiumScale[family.filers.length === 2 ? 'couple' : 'single'];
  const childCount = countChildrenUnder(family, federalTaxTable.ages.adult);
  const exemption = exemptionsByChildCount[Math.min(childCount, exemptionsByChildCount.length - 1)] ?? 0;
  const yearlyPremium = applyMaximum(
    applyBrackets(familyIncome - toCents(exemption), brackets),
    toCents(quebecTaxTable.drugPremiumLimit.max),
  );
  return prorateByMonths(yearlyPremium, taxpayer.drugPlanMonths);
}

export function createQuebecFamily(family: Family): QuebecFamily {
  const { round } = family;
  const incomes = mapAdults(family.filers, (filer, spouse) => ({
    filer,
    income: calculateIncome(filer, spouse, round),
  }));
  const quebecIncome = sumBy(incomes, ({ income }) => income.net.total);
  const filers = mapAdults(incomes, ({ filer, income }, spouse) => ({
    ...filer,
    quebec: {
      income,
      healthFund: roundDerivation(calculateHealthFund(filer, income, spouse !== undefined), round),
      drugPremium: roundDerivation(calculateDrugPremium(family, filer, quebecIncome), round),
    },
  }));

  // Drug premiums are medical expenses on both returns. They join the larger claim, or else go to the lower earner.
  const medicalClaimant = selectAdult(filers, ({ medicalExpenses, netIncome }) =>
    medicalExpenses > 0 ? medicalExpenses : -netIncome,
  );
  medicalClaimant.medicalExpenses += sumBy(filers, ({ quebec }) => quebec.drugPremium.amount);
  return { ...family, filers, quebecIncome };
}
