// Schedule B: amounts that are calculated once for the household.
import { quebecTaxTable } from '@/rates/quebec-tax';

import { applyPhaseOut, createTerm, type Derivation, sumDerivations } from '../../derivation';
import { toCents } from '../../money';
import { sumBy } from '../../numbers';
import { calculateMedicalAmount } from '../credit-formulas';
import { isSenior } from '../rules';
import { getLineAmount } from '../tax-return';
import type { QuebecFamily, QuebecFiler } from './family';

const { scheduleB, medical } = quebecTaxTable;

function getRetirementIncomeAmount({ quebec }: QuebecFiler): number {
  const { total, net } = quebec.income;
  const retirementIncome =
    getLineAmount(total, 'pensionIncome') +
    getLineAmount(total, 'splitPensionReceived') -
    getLineAmount(net, 'splitPensionGiven');
  return Math.min(retirementIncome * scheduleB.retirementIncomeMultiplier, toCents(scheduleB.retirementIncomeMax));
}

/** The living-alone, age and retirement income amounts are pooled, then reduced once. */
export function calculateScheduleBAmount({ filers, household, quebecIncome }: QuebecFamily): Derivation {
  const pool = sumDerivations([
    createTerm('livingAloneAmount', household.livesAlone && filers.length === 1 ? toCents(scheduleB.livingAlone) : 0),
    createTerm(
      'ageAmount',
      sumBy(filers, ({ taxpayer }) => (isSenior(taxpayer) ? toCents(scheduleB.age) : 0)),
    ),
    createTerm('retirementIncomeAmount', sumBy(filers, getRetirementIncomeAmount)),
  ]);
  return applyPhaseOut(pool, quebecIncome, scheduleB);
}

export function calculateFamilyMedicalAmount({ filers, quebecIncome, round }: QuebecFamily): Derivation {
  return calculateMedicalAmount(
    sumBy(filers, (filer) => filer.medicalExpenses),
    round(quebecIncome * medical.familyIncomeRate),
  );
}
