import { employmentStandardsTable } from '@/rates/employment-standards';

import type { IsoDate } from '../dates';
import { findLastStep, getVersionInForce, type Jurisdiction } from './jurisdiction';

export interface VacationTier {
  completedYears: number;
  weeks: number;
  /** The share of gross wages. Saskatchewan's is a number of fifty-seconds. */
  rate: number;
}

export function listVacationTiers(jurisdiction: Jurisdiction, date: IsoDate): VacationTier[] {
  const { tiers } = getVersionInForce(employmentStandardsTable.vacation[jurisdiction], date);
  return tiers.map(({ numerator, denominator, ...tier }) => ({ ...tier, rate: numerator / denominator }));
}

export function getVacationTier(jurisdiction: Jurisdiction, date: IsoDate, completedYears: number): VacationTier {
  const tier = findLastStep(listVacationTiers(jurisdiction, date), (step) => step.completedYears <= completedYears);
  if (!tier) throw new RangeError(`no vacation tier covers completedYears ${completedYears}`);
  return tier;
}
