import { differenceInMonths } from 'date-fns/differenceInMonths';

import { employmentStandardsTable } from '@/rates/employment-standards';

import { addCalendarDays, addCalendarMonths, type IsoDate, toUtcDate } from '../dates';
import { MONTHS_PER_YEAR, WORKDAYS_PER_WEEK } from '../periods';
import { findLastStep, getVersionInForce, type Jurisdiction } from './jurisdiction';

interface Employment {
  jurisdiction: Jurisdiction;
  startDate: IsoDate;
  /** The last day employed, which counts as service. */
  endDate: IsoDate;
  /** Whether the employer is large enough to owe Ontario's severance pay. */
  isLargeEmployer: boolean;
}

export interface TerminationEntitlement {
  serviceMonths: number;
  noticeWeeks: number;
  severanceWeeks: number;
}

export function getNoticeRule(jurisdiction: Jurisdiction, date: IsoDate) {
  return getVersionInForce(employmentStandardsTable.notice[jurisdiction], date);
}

function getSeveranceWeeks({ jurisdiction, isLargeEmployer }: Employment, serviceMonths: number): number {
  const { federalSeverance: federal, ontarioSeverance: ontario } = employmentStandardsTable;
  const serviceYears = serviceMonths / MONTHS_PER_YEAR;
  if (jurisdiction === 'FED' && serviceMonths >= federal.minServiceMonths) {
    return Math.max(federal.minDays, federal.daysPerYear * Math.floor(serviceYears)) / WORKDAYS_PER_WEEK;
  }
  if (jurisdiction === 'ON' && isLargeEmployer && serviceMonths >= ontario.minServiceMonths) {
    return Math.min(ontario.maxWeeks, ontario.weeksPerYear * serviceYears);
  }
  return 0;
}

export function calculateTerminationEntitlement(employment: Employment): TerminationEntitlement {
  const { jurisdiction, startDate, endDate } = employment;
  const serviceEnd = addCalendarDays(endDate, 1);
  const serviceMonths = differenceInMonths(toUtcDate(serviceEnd), toUtcDate(startDate));
  const { steps, mustExceedStep } = getNoticeRule(jurisdiction, endDate);
  const step = findLastStep(steps, ({ months, days }) => {
    const stepDate = addCalendarDays(addCalendarMonths(startDate, months), days);
    return mustExceedStep ? serviceEnd > stepDate : serviceEnd >= stepDate;
  });
  return { serviceMonths, noticeWeeks: step?.weeks ?? 0, severanceWeeks: getSeveranceWeeks(employment, serviceMonths) };
}
