import { employmentStandardsTable, type OvertimeRule } from '@/rates/employment-standards';

import type { IsoDate } from '../dates';
import { addCents, type Cents, maxCents, multiplyCents } from '../money';
import { getVersionInForce, type Jurisdiction } from './jurisdiction';
import { getMinimumWage } from './minimum-wage';
import { calculatePaidHours, type PaidHours, roundHours, sumHoursAbove } from './paid-hours';

export interface WorkWeek {
  jurisdiction: Jurisdiction;
  date: IsoDate;
  hourlyRate: Cents;
  hoursByDay: readonly number[];
  isCompressed?: boolean;
  /** A contract's terms apply only where they are better than the law's. */
  contractWeeklyHours?: number | null;
  contractMultiplier?: number | null;
}

export interface OvertimePay {
  rule: OvertimeRule;
  dailyThreshold: number | null;
  weeklyThreshold: number;
  totalHours: number;
  regular: PaidHours;
  overtime: PaidHours;
  doubleTime: PaidHours;
  total: Cents;
}

export function getOvertimeRule(jurisdiction: Jurisdiction, date: IsoDate): OvertimeRule {
  return getVersionInForce<OvertimeRule>(employmentStandardsTable.overtime[jurisdiction], date);
}

function calculateOvertimeHours(hours: number, week: WorkWeek, rule: OvertimeRule): PaidHours {
  const { jurisdiction, date, hourlyRate, contractMultiplier } = week;
  const statutory = rule.isBasedOnMinimumWage
    ? calculatePaidHours(
        hours,
        maxCents(hourlyRate, multiplyCents(getMinimumWage(jurisdiction, date), rule.multiplier)),
      )
    : calculatePaidHours(hours, hourlyRate, rule.multiplier);
  const contractual = calculatePaidHours(hours, hourlyRate, contractMultiplier ?? 1);
  return contractual.amount > statutory.amount ? contractual : statutory;
}

/** An hour counts once: the week's overtime is the greater of the daily and the weekly excess. */
export function calculateOvertimePay(week: WorkWeek): OvertimePay {
  const { hoursByDay, hourlyRate } = week;
  const rule = getOvertimeRule(week.jurisdiction, week.date);
  const dailyThreshold = (week.isCompressed ? rule.compressedDailyHours : undefined) ?? rule.dailyHours;
  const weeklyThreshold = Math.min(rule.weeklyHours, week.contractWeeklyHours ?? Infinity);

  const totalHours = sumHoursAbove(hoursByDay, 0);
  const excessHours = Math.max(sumHoursAbove(hoursByDay, dailyThreshold ?? Infinity), totalHours - weeklyThreshold);
  const doubleTimeHours = sumHoursAbove(hoursByDay, rule.doubleTime?.afterHours ?? Infinity);
  const doubleTimeMultiplier = Math.max(rule.doubleTime?.multiplier ?? 1, week.contractMultiplier ?? 1);

  const regular = calculatePaidHours(roundHours(totalHours - excessHours), hourlyRate);
  const overtime = calculateOvertimeHours(roundHours(excessHours - doubleTimeHours), week, rule);
  const doubleTime = calculatePaidHours(doubleTimeHours, hourlyRate, doubleTimeMultiplier);
  const total = addCents(regular.amount, overtime.amount, doubleTime.amount);
  return { rule, dailyThreshold, weeklyThreshold, totalHours, regular, overtime, doubleTime, total };
}
