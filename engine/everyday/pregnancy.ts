import { healthTable } from '@/rates/health';

import { addCalendarDays, type IsoDate } from '../dates';
import { DAYS_PER_WEEK } from '../periods';

const { daysFromLastPeriod, daysFromConception, assumedCycleDays } = healthTable.pregnancy;
const { secondFromWeek, thirdFromWeek } = healthTable.trimesters;

const DAYS_TO_DUE_DATE = { lastPeriod: daysFromLastPeriod, conception: daysFromConception, knownDueDate: 0 };

export type Pregnancy = ReturnType<typeof calculatePregnancyDates>;

export function calculatePregnancyDates(method: keyof typeof DAYS_TO_DUE_DATE, date: IsoDate, cycleDays: number) {
  const standardDays = DAYS_TO_DUE_DATE[method];
  const cycleAdjustment = method === 'lastPeriod' ? cycleDays - assumedCycleDays : 0;
  const dueDate = addCalendarDays(date, standardDays + cycleAdjustment);
  const gestationStart = addCalendarDays(dueDate, -daysFromLastPeriod);
  return {
    standardDays,
    cycleAdjustment,
    gestationStart,
    secondTrimesterStart: addCalendarDays(gestationStart, DAYS_PER_WEEK * secondFromWeek),
    thirdTrimesterStart: addCalendarDays(gestationStart, DAYS_PER_WEEK * thirdFromWeek),
    dueDate,
  };
}
