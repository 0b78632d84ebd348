import type { CalendarSpan } from '@/engine/everyday/calendar-span';
import { DAYS_PER_WEEK } from '@/engine/periods';
import { asDuration, asYearsAndMonths, type Figure, type NumericFigure } from '@/lib/figure';

import { joinFigures } from './figures';

export function asDays(dayCount: number): NumericFigure {
  return asDuration(dayCount, 'days');
}

/** Leaves out whichever part is zero. */
function appendDays(wholeUnits: NumericFigure, dayCount: number): Figure {
  if (wholeUnits.value === 0) return asDays(dayCount);
  return dayCount === 0 ? wholeUnits : joinFigures(wholeUnits, asDays(dayCount));
}

export function asCalendarSpan({ months, days }: CalendarSpan): Figure {
  return appendDays(asYearsAndMonths(months), days);
}

export function asWeeksAndDays(dayCount: number): Figure {
  return appendDays(asDuration(Math.floor(dayCount / DAYS_PER_WEEK), 'weeks'), dayCount % DAYS_PER_WEEK);
}
