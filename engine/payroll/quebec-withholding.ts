// Quebec income tax on one cheque, by Revenu Québec's guide TP-1015.F. Letters in comments are the guide's variables.
import { payrollRulesTable } from '@/rates/payroll-rules';
import { quebecTaxTable } from '@/rates/quebec-tax';
import type { WithholdingFormula } from '@/rates/withholding';

import { addCents, type Cents, divideCents, floorAtZero, getExcess, roundToCents, toCents, ZERO_CENTS } from '../money';
import { calculateAnnualTax } from './annual-tax';
import { getPensionableBonus, getRegularPensionableIncome, type PensionDeduction } from './contributions';
import { applyBonusRate, type BonusTax, createWithholding, type TaxWithholding } from './cra-withholding';
import type { PayInput } from './pay-input';
import { findTier } from './tiers';

const { bracketConstants, labourFundCredit, smallBonus } = payrollRulesTable.quebecFormula;

export const QUEBEC_FORMULA: WithholdingFormula = {
  brackets: quebecTaxTable.tax.brackets.map((bracket, index) => {
    const constant = bracketConstants[index];
    if (constant === undefined) throw new RangeError(`bracketConstants has no entry for Quebec bracket ${index}`);
    return { ...bracket, constant };
  }),
  creditRate: quebecTaxTable.tax.creditRate,
  basicAmount: quebecTaxTable.basicAmount,
  labourFundCredit,
};

/** H */
export function calculateWorkersDeduction(input: PayInput): Cents {
  const { rate, max } = quebecTaxTable.workersDeduction;
  return roundToCents(Math.min(rate * getRegularPensionableIncome(input), toCents(max) / input.periodsPerYear));
}

/** The guide's second method: the rate of the bracket that the year's income reaches with the bonus. */
function calculateBonusTax(input: PayInput, taxableIncome: Cents, pensionDeduction: Cents): BonusTax | null {
  const { bonusRrsp, earlierBonuses, earlierBonusDeductions } = input;
  const bonus = getPensionableBonus(input);
  if (bonus === 0) return null;
  const annualPay = input.periodsPerYear * getRegularPensionableIncome(input) + earlierBonuses + bonus;
  if (annualPay <= toCents(smallBonus.annualPayUpTo))
    return applyBonusRate(getExcess(bonus, bonusRrsp), smallBonus.rate);

  const taxableBonus = floorAtZero(bonus - bonusRrsp - pensionDeduction);
  const incomeWithBonuses = addCents(taxableIncome, getExcess(earlierBonuses, earlierBonusDeductions), taxableBonus);
  return applyBonusRate(taxableBonus, findTier(QUEBEC_FORMULA.brackets, incomeWithBonuses).rate);
}

/** Union dues do not lower Quebec withholding, and contributions earn no credit. */
export function calculateQuebecWithholding(input: PayInput, pensionDeduction: PensionDeduction): TaxWithholding {
  const periodDeductions =
    input.planContributions + input.employerRrsp + calculateWorkersDeduction(input) + pensionDeduction.regular;
  const annualDeductions = input.annualNorthernDeduction + input.annualAuthorizedDeductions;
  const taxableIncome = floorAtZero(
    input.periodsPerYear * (getRegularPensionableIncome(input) - periodDeductions) - annualDeductions,
  );
  const annual = calculateAnnualTax(QUEBEC_FORMULA, input.provincialClaim, {
    taxableIncome,
    netIncome: taxableIncome,
    employmentIncome: ZERO_CENTS,
    creditableContributions: [],
    labourFundPurchases: input.annualLabourFundPurchases,
    dependantCount: 0,
  });
  const onBonus = calculateBonusTax(input, taxableIncome, pensionDeduction.bonus);
  return createWithholding(annual, divideCents(annual.total, input.periodsPerYear), onBonus);
}
