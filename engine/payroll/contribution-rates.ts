// The contribution tables in the form that the payroll formulas use: cents, combined rates and annual maximums.
import type { ProvinceCode } from '@/constants/provinces';
import { contributionsTable } from '@/rates/contributions';
import { type ContributionFigures, withholdingTables } from '@/rates/withholding';

import { getPensionPlan } from '../contributions';
import { type Cents, toCents } from '../money';

export interface PremiumRates {
  rate: number;
  ceiling: Cents;
  maximum: Cents;
}

/** `rate` and `maximum` cover the first tier: the base and first additional contributions together. */
export interface PensionRates extends PremiumRates {
  exemption: Cents;
  baseRate: number;
  baseMaximum: Cents;
  firstAdditionalRate: number;
  secondRate: number;
  secondMaximum: Cents;
}

export interface ContributionRates {
  pension: PensionRates;
  ei: PremiumRates;
  qpip: Record<'employee' | 'employer', PremiumRates> | null;
}

function createPremiumRates(rate: number, maxInsurable: number): PremiumRates {
  return { rate, ceiling: toCents(maxInsurable), maximum: toCents(rate * maxInsurable) };
}

function createPensionRates(plan: ContributionFigures['cpp']): PensionRates {
  const { exemption, ympe, yampe, baseRate, firstAdditionalRate, secondAdditionalRate } = plan;
  // The sum must be the same double as the published rate, because CPP rounding depends on its last bit.
  const rate = Number((baseRate + firstAdditionalRate).toFixed(6));
  return {
    rate,
    ceiling: toCents(ympe),
    maximum: toCents(rate * (ympe - exemption)),
    exemption: toCents(exemption),
    baseRate,
    baseMaximum: toCents(baseRate * (ympe - exemption)),
    firstAdditionalRate,
    secondRate: secondAdditionalRate,
    secondMaximum: toCents(secondAdditionalRate * (yampe - ympe)),
  };
}

const { ei, qpip } = contributionsTable;

export const EMPLOYER_EI_MULTIPLE = ei.employerMultiple;

export const QPIP_RATES = {
  employee: createPremiumRates(qpip.employeeRate, qpip.maxInsurable),
  employer: createPremiumRates(qpip.employerRate, qpip.maxInsurable),
};

/** `laterYear` holds the figures, outside Quebec, of an edition dated after the contributions table. */
export function createContributionRates(province: ProvinceCode, laterYear?: ContributionFigures): ContributionRates {
  if (province === 'QC') {
    const pension = createPensionRates(getPensionPlan(province));
    return { pension, ei: createPremiumRates(ei.quebecRate, ei.maxInsurable), qpip: QPIP_RATES };
  }
  const figures = laterYear ?? contributionsTable;
  const pension = createPensionRates(figures.cpp);
  return { pension, ei: createPremiumRates(figures.ei.rate, figures.ei.maxInsurable), qpip: null };
}

export function getMaxInsurableEarnings(year: number): Cents {
  const table = withholdingTables.find(({ taxYear }) => taxYear === year);
  if (!table) throw new RangeError(`no table has the maximum insurable earnings for year ${year}`);
  return toCents(('contributions' in table ? table.contributions : contributionsTable).ei.maxInsurable);
}
