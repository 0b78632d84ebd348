import { federalTaxTable } from '@/rates/federal-tax';
import { quebecTaxTable } from '@/rates/quebec-tax';

import { applyMaximum, applyPhaseOut, applyRate, createTerm, type Derivation, ZERO_DERIVATION } from '../../derivation';
import { toCents } from '../../money';
import { sumBy } from '../../numbers';
import { calculateMedicalSupplement, calculateWorkCredit } from '../credit-formulas';
import { countChildrenUnder, getFamilyType, selectAdult } from '../family';
import type { Ledger } from '../ledger';
import { getChildCareLimit, getWorkIncome, isAdult } from '../rules';
import { isFullTimeStudent } from '../workers-benefit';
import { getQuebecTaxpayer, type QuebecFamily } from './family';
import { calculateFamilyMedicalAmount } from './family-amounts';

function calculateChildCareCredit({ household, children, quebecIncome }: QuebecFamily): Derivation {
  if (!household.unsubsidizedChildCare) return ZERO_DERIVATION;
  const { ratesByFamilyIncome, limitsByAge } = quebecTaxTable.childCareCredit;
  const limit = getChildCareLimit(children, { limitsByAge, disabilityLimit: quebecTaxTable.childCareDisability.limit });
  const band = ratesByFamilyIncome.find(({ upTo }) => upTo === null || quebecIncome <= toCents(upTo));
  return applyRate(band?.rate ?? 0, applyMaximum(createTerm('expenses', household.unsubsidizedChildCare), limit));
}

function calculateWorkPremium(family: QuebecFamily): Derivation {
  const { filers } = family;
  const hasChildren = countChildrenUnder(family, federalTaxTable.ages.adult) > 0;
  const isEligible = hasChildren || filers.some(({ taxpayer }) => isAdult(taxpayer) && !isFullTimeStudent(taxpayer));
  if (!isEligible) return ZERO_DERIVATION;

  const { byFamilyType, reductionRate } = quebecTaxTable.workPremium;
  const { floor, rate, threshold } = byFamilyType[getFamilyType(filers.length, hasChildren)];
  const workIncome = Math.min(
    sumBy(filers, (filer) => getWorkIncome(getQuebecTaxpayer(filer))),
    toCents(threshold),
  );
  return calculateWorkCredit({ floor, rate, threshold, reductionRate }, workIncome, family.quebecIncome);
}

function calculateSeniorAssistance({ filers, quebecIncome }: QuebecFamily): Derivation {
  const { minimumAge, perSenior, threshold, coupleThreshold, reductionRate } = quebecTaxTable.seniorAssistance;
  const seniorCount = filers.filter(({ taxpayer }) => (taxpayer.age ?? 0) >= minimumAge).length;
  return applyPhaseOut(createTerm('fullAmount', seniorCount * toCents(perSenior)), quebecIncome, {
    threshold: filers.length === 2 ? coupleThreshold : threshold,
    reductionRate,
  });
}

/** Each of these credits is calculated once for the household. */
export function postQuebecRefundable(refundable: Ledger, family: QuebecFamily): void {
  const mainEarner = selectAdult(family.filers, ({ taxpayer }) => getWorkIncome(taxpayer));
  const medicalAmount = calculateFamilyMedicalAmount(family).amount;
  refundable.add('quebecChildCareCredit', calculateChildCareCredit(family));
  refundable.add('workPremium', calculateWorkPremium(family));
  refundable.add(
    'quebecMedicalCredit',
    calculateMedicalSupplement(
      quebecTaxTable.medicalSupplement,
      mainEarner.taxpayer,
      medicalAmount,
      family.quebecIncome,
    ),
  );
  refundable.add('seniorAssistance', calculateSeniorAssistance(family));
}
