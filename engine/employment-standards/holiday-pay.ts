import { employmentStandardsTable, type HolidayPayRule } from '@/rates/employment-standards';

import type { IsoDate } from '../dates';
import { addCents, type Cents, getRatio, multiplyCents, roundToCents, ZERO_CENTS } from '../money';
import { getVersionInForce, type Jurisdiction } from './jurisdiction';
import { calculatePaidHours, type PaidHours, roundHours, sumHoursAbove } from './paid-hours';

interface HolidayInput {
  hourlyRate: Cents;
  /** Null when the hours vary from day to day. */
  normalDayHours: number | null;
  lookbackWages: Cents;
  lookbackDaysWorked: number;
  isPaidByCommission: boolean;
  hoursWorkedOnHoliday: number;
}

export type DayPay =
  | ({ method: 'normalDay' } & PaidHours)
  | { method: 'share'; wages: Cents; share: number; amount: Cents }
  | { method: 'average'; wages: Cents; divisor: number; amount: Cents };

interface HolidayPay {
  /** What the holiday pays when it is taken off. */
  dayPay: DayPay;
  holidayPay: Cents;
  worked: PaidHours;
  doubleTime: PaidHours;
  total: Cents;
}

export function getHolidayPayRule(jurisdiction: Jurisdiction, date: IsoDate): HolidayPayRule {
  return getVersionInForce<HolidayPayRule>(employmentStandardsTable.holidayPay[jurisdiction], date);
}

function calculateDayPay(rule: HolidayPayRule, input: HolidayInput): DayPay {
  const { lookbackWages: wages, normalDayHours } = input;
  const calculateAverageDayPay = (divisor: number): DayPay => ({
    method: 'average',
    wages,
    divisor,
    amount: roundToCents(getRatio(wages, divisor)),
  });
  if (rule.commission && input.isPaidByCommission) return calculateAverageDayPay(rule.commission.divisor);
  if (rule.paysNormalDay && normalDayHours !== null) {
    return { method: 'normalDay', ...calculatePaidHours(normalDayHours, input.hourlyRate) };
  }
  if (rule.shareOfWages === null) return calculateAverageDayPay(input.lookbackDaysWorked);
  return { method: 'share', wages, share: rule.shareOfWages, amount: multiplyCents(wages, rule.shareOfWages) };
}

export function calculateHolidayPay(rule: HolidayPayRule, input: HolidayInput): HolidayPay {
  const { hourlyRate, hoursWorkedOnHoliday } = input;
  const dayPay = calculateDayPay(rule, input);
  const doubleTimeHours = sumHoursAbove([hoursWorkedOnHoliday], rule.doubleTime?.afterHours ?? Infinity);
  const hours = roundHours(hoursWorkedOnHoliday - doubleTimeHours);
  // Where the premium replaces holiday pay, a shift shorter than usual earns straight time plus holiday pay instead.
  const isShortShift = !rule.isAlsoPaidWhenWorked && hours * hourlyRate < dayPay.amount;

  const worked = calculatePaidHours(hours, hourlyRate, isShortShift ? 1 : rule.workedMultiplier);
  const doubleTime = calculatePaidHours(doubleTimeHours, hourlyRate, rule.doubleTime?.multiplier);
  const holidayPay = rule.isAlsoPaidWhenWorked || isShortShift ? dayPay.amount : ZERO_CENTS;
  return { dayPay, holidayPay, worked, doubleTime, total: addCents(holidayPay, worked.amount, doubleTime.amount) };
}
