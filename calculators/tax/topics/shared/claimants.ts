import { compareReturns, type Household, type ReturnComparison, type Taxpayer } from '@/engine/income-tax';
import { type Cents, toCents } from '@/engine/money';

import { type Claimant, getSaving } from './topic-report';

export interface Claim {
  claimant: Claimant;
  household: Household;
  comparison: ReturnComparison;
  saving: Cents;
}

/** The household's saving when `claimant` reports `amounts` on their return. */
export function evaluateClaim(baseline: Household, claimant: Claimant, amounts: Taxpayer): Claim {
  const household = { ...baseline, [claimant]: { ...baseline[claimant], ...amounts } };
  const comparison = compareReturns(baseline, household);
  return { claimant, household, comparison, saving: getSaving(comparison) };
}

/** Equivalent claims can differ by a few cents, because each return rounds its own lines. */
export function isMaterialAdvantage(advantage: Cents): boolean {
  return advantage > toCents(0.05);
}
