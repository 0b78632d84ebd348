import { defineInputs, type Notice } from '@/calculators/model';
import { getCalendarYear } from '@/engine/dates';
import { type BenefitQuarter, LATEST_BENEFIT_QUARTER } from '@/engine/retirement/oas';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';
import { oldAgeSecurityTable } from '@/rates/old-age-security';
import { isProvisional } from '@/rates/provenance';

const { quarters, pensionRules } = oldAgeSecurityTable;
const QUARTER_NAMES = ['Q1', 'Q2', 'Q3', 'Q4'] as const;

export function getQuarterLabel({ id, from }: BenefitQuarter): Message {
  const name = QUARTER_NAMES.find((candidate) => id.endsWith(candidate));
  if (!name) throw new RangeError(`quarter id ${id} does not end in Q1 to Q4`);
  return retirementMessages[name]({ year: getCalendarYear(from) });
}

export function createQuarterNotices(quarter: BenefitQuarter): Notice[] {
  return isProvisional(quarter) ? [{ tone: 'info', message: retirementMessages.estimatedQuarterNotice }] : [];
}

export const oasInputs = defineInputs({
  quarter: {
    type: 'choice',
    label: retirementMessages.quarter,
    options: quarters.map((quarter) => ({ value: quarter.id, label: getQuarterLabel(quarter) })),
    default: LATEST_BENEFIT_QUARTER.id,
  },
  residenceYears: {
    type: 'integer',
    label: retirementMessages.residenceYears({ age: pensionRules.firstAge }),
    unit: 'years',
    max: pensionRules.firstAge,
    default: pensionRules.fullResidenceYears,
  },
  age75plus: { type: 'switch', label: retirementMessages.ageOrOlder({ age: pensionRules.increaseAge }) },
});
