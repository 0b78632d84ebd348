import { federalTaxTable } from '@/rates/federal-tax';
import type { CreditRates } from '@/rates/provincial-tax';

import type { Rounder } from '../derivation';
import { toCents, ZERO_CENTS } from '../money';
import type { Taxpayer } from './household';
import type { TuitionUse } from './tax-return';

export const NO_TUITION: TuitionUse = { used: ZERO_CENTS, transferable: ZERO_CENTS, unused: ZERO_CENTS };

function getStudyMonthsAmount(rule: CreditRates['educationAmount'], taxpayer: Taxpayer): number {
  if (!rule) return 0;
  const { fullTimeStudyMonths = 0, partTimeStudyMonths = 0 } = taxpayer;
  return toCents(rule.perFullTimeMonth * fullTimeStudyMonths + rule.perPartTimeMonth * partTimeStudyMonths);
}

/** This year's eligible fees, plus the monthly amounts of the provinces that still have them. */
export function getCurrentTuitionAmount(rates: CreditRates, taxpayer: Taxpayer): number {
  const fees = taxpayer.tuition ?? 0;
  const areFeesEligible =
    rates.tuition.creditsCurrentFees && fees > toCents(federalTaxTable.tuitionLimits.feesMustExceed);
  return (
    (areFeesEligible ? fees : 0) +
    getStudyMonthsAmount(rates.educationAmount, taxpayer) +
    getStudyMonthsAmount(rates.textbookAmount, taxpayer)
  );
}

/** Schedule 11. The student must use up to `needed`, taking amounts carried forward before this year's. */
export function allocateTuition(
  { current, carried, needed }: Record<'current' | 'carried' | 'needed', number>,
  round: Rounder,
): TuitionUse {
  if (current + carried === 0) return NO_TUITION;
  const used = round(Math.min(current + carried, Math.max(0, needed)));
  const currentUsed = Math.max(0, used - carried);
  const transferLimit = Math.min(current, toCents(federalTaxTable.tuitionLimits.transferMax));
  return {
    used,
    transferable: round(Math.max(0, transferLimit - currentUsed)),
    unused: round(current + carried - used),
  };
}
