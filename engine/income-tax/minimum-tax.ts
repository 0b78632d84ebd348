import { federalTaxTable } from '@/rates/federal-tax';

import { applyRateAbove, createTerm, type Derivation, sumDerivations, ZERO_DERIVATION } from '../derivation';
import { sumBy } from '../numbers';
import type { Taxpayer } from './household';
import type { LineId } from './line-ids';
import { getLineAmount, type IncomeParts, type ReturnPart } from './tax-return';

const { inclusionRate } = federalTaxTable.capitalGains;
const { gainsInclusionRate, donationCreditShare } = federalTaxTable.minimumTax;
const { creditShare, deductionShare, lossShare, exemptGainsInclusionRate } = federalTaxTable.minimumTaxAdjustments;

/** The share of each line that is added to taxable income. Capital lines are stated at the inclusion rate. */
const ADD_BACK_SHARES: Partial<Record<LineId, number>> = {
  taxableCapitalGains: gainsInclusionRate / inclusionRate - 1,
  capitalLosses: 1 - lossShare / inclusionRate,
  capitalGainsDeduction: 1 - (gainsInclusionRate - exemptGainsInclusionRate) / inclusionRate,
  nonCapitalLosses: 1 - lossShare,
  childCareDeduction: 1 - deductionShare,
  movingExpenses: 1 - deductionShare,
  carryingCharges: 1 - deductionShare,
  employmentExpenses: 1 - deductionShare,
  enhancedCppDeduction: 1 - deductionShare,
  selfEmployedCppDeduction: 1 - deductionShare,
  northernDeduction: 1 - deductionShare,
  // The loss that the zero floor on net income left out still offsets the untaxed part of a gain.
  unusedLoss: -1,
};

function sumAddBacks({ lines }: ReturnPart): number {
  return sumBy(lines, ({ id, amount }) => amount * (ADD_BACK_SHARES[id] ?? 0));
}

function getAdjustedTaxableIncome(taxpayer: Taxpayer, { total, net, taxable }: IncomeParts): number {
  const cashDividends = (taxpayer.eligibleDividends ?? 0) + (taxpayer.nonEligibleDividends ?? 0);
  const grossUp = getLineAmount(total, 'taxableDividends') - cashDividends;
  return taxable.total - grossUp + sumAddBacks(total) + sumAddBacks(net) + sumAddBacks(taxable);
}

/** The excess of the alternative minimum tax over the regular tax in `regular.ledger`. */
export function calculateAdditionalTax(
  rule: { rate: number; exemption: number },
  taxpayer: Taxpayer,
  income: IncomeParts,
  regular: { ledger: ReturnPart; personalCredits: number; donationCredit: number },
): Derivation {
  const adjustedIncome = getAdjustedTaxableIncome(taxpayer, income);
  const grossMinimum = applyRateAbove(adjustedIncome, { rate: rule.rate, threshold: rule.exemption });
  const allowedCredits = regular.personalCredits * creditShare + regular.donationCredit * donationCreditShare;
  if (grossMinimum.amount - allowedCredits <= regular.ledger.total) return ZERO_DERIVATION;

  const { amount, operands } = sumDerivations([
    grossMinimum,
    createTerm('allowedCredits', -allowedCredits),
    createTerm('regularTax', -regular.ledger.total),
  ]);
  return { amount, operands: [{ kind: 'term', id: 'adjustedTaxableIncome', amount: adjustedIncome }, ...operands] };
}
