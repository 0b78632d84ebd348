// A year's contributions across several employers, each of which withholds as if it were the only one.
import type { ProvinceCode } from '@/constants/provinces';
import { contributionsTable } from '@/rates/contributions';

import {
  calculateContributions,
  calculateEmployerContributions,
  calculatePensionTiers,
  calculatePremiumsOnPay,
  type Earner,
  getPensionPlan,
  type PensionTiers,
} from './contributions';
import { applyMaximum, roundDerivation, sumDerivations } from './derivation';
import { addCents, type Cents, roundToCents, sumCents, toCents } from './money';

export const CONTRIBUTION_KEYS = ['cpp', 'ei', 'qpip'] as const;

export type ContributionKey = (typeof CONTRIBUTION_KEYS)[number];
export type ContributionYear = ReturnType<typeof calculateContributionYear>;

/** The levels of pay at which a contribution starts, changes rate or stops. */
export function listContributionThresholds(province: ProvinceCode): Cents[] {
  const { exemption, ympe, yampe } = getPensionPlan(province);
  return [exemption, ympe, yampe, contributionsTable.ei.maxInsurable, contributionsTable.qpip.maxInsurable].map(
    toCents,
  );
}

/** A contribution that falls short of the amount due fills the first tier before the second. */
function allocateToTiers(contribution: Cents, due: PensionTiers): PensionTiers {
  const firstTier = roundDerivation(applyMaximum(due.firstTier, contribution, 'withheld'), roundToCents);
  const secondTier = roundDerivation(
    applyMaximum(due.secondTier, contribution - firstTier.amount, 'withheld'),
    roundToCents,
  );
  return { firstTier, secondTier };
}

export function calculateContributionYear(province: ProvinceCode, payByEmployer: readonly Cents[], earner: Earner) {
  const jobs = payByEmployer.map((employmentIncome) => ({ ...earner, employmentIncome }));
  const employerShares = jobs.map((job) => calculateEmployerContributions(province, job));
  const sumEmployerShares = (key: ContributionKey) =>
    roundDerivation(sumDerivations(employerShares.map((share) => share[key])), roundToCents);
  const sumPremiums = (key: 'ei' | 'qpip') =>
    sumCents(jobs.map((job) => roundToCents(calculatePremiumsOnPay(province, job)[key].amount)));

  const employer = { cpp: sumEmployerShares('cpp'), ei: sumEmployerShares('ei'), qpip: sumEmployerShares('qpip') };
  // An employer matches the pension contribution that it withholds.
  const withheld = { cpp: employer.cpp.amount, ei: sumPremiums('ei'), qpip: sumPremiums('qpip') };
  const wholeYear = {
    ...earner,
    employmentIncome: sumCents(payByEmployer),
    cppWithheld: withheld.cpp,
    eiWithheld: withheld.ei,
    qpipWithheld: withheld.qpip,
  };
  const own = calculateContributions(province, wholeYear);
  const onEmployment = { cpp: own.cppOnEmployment, ei: own.ei, qpip: own.qpipOnEmployment };
  const totals = {
    cpp: addCents(own.cppOnEmployment.amount, own.cppOnSelfEmployment.amount),
    ei: own.ei.amount,
    qpip: addCents(own.qpipOnEmployment.amount, own.qpipOnSelfEmployment.amount),
  };

  return {
    own,
    onEmployment,
    tiers: allocateToTiers(own.cppOnEmployment.amount, calculatePensionTiers(province, wholeYear, 'employment')),
    totals,
    total: addCents(totals.cpp, totals.ei, totals.qpip),
    withheld,
    refund: sumCents(CONTRIBUTION_KEYS.map((key) => onEmployment[key].overpayment)),
    employer,
    employerTotal: sumCents(employerShares.map(({ total }) => total)),
  };
}
