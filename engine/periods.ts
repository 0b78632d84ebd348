export const MONTHS_PER_YEAR = 12;
export const WEEKS_PER_YEAR = 52;
export const DAYS_PER_YEAR = 365;
export const DAYS_PER_WEEK = 7;
export const WORKDAYS_PER_WEEK = 5;
export const HOURS_PER_DAY = 24;
export const HOURS_PER_WEEK = HOURS_PER_DAY * DAYS_PER_WEEK;

/** Nominal counts. A calendar year can hold 53 weekly or 27 biweekly dates. */
export const PERIODS_PER_YEAR = {
  yearly: 1,
  semiAnnually: 2,
  quarterly: 4,
  monthly: MONTHS_PER_YEAR,
  semiMonthly: 24,
  biweekly: 26,
  weekly: WEEKS_PER_YEAR,
  daily: DAYS_PER_YEAR,
} as const;
