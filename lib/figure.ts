import type { IsoDate } from '@/engine/dates';
import type { Cents } from '@/engine/money';
import type { Message } from '@/locales/message';

export type DurationUnit = 'years' | 'months' | 'weeks' | 'days' | 'hours';

/**
 * `money` is in cents, `unitPrice` in dollars, `percent` a fraction (0.05 is 5%) and `yearsAndMonths` in months.
 */
export type NumericUnit =
  'money' | 'unitPrice' | 'percent' | 'number' | 'calendarYear' | 'yearsAndMonths' | DurationUnit;

interface NumberDisplay {
  /** A fixed number of decimals. */
  decimals?: number;
  /** At most this many decimals, without trailing zeros. */
  maxDecimals?: number;
  /** Shows "+" before a positive value. */
  signed?: boolean;
  /** A unit symbol after the value, such as "km". */
  suffix?: Message;
  /** An ISO 4217 code that replaces the dollar sign. */
  currency?: string;
}

export interface NumericFigure extends NumberDisplay {
  unit: NumericUnit;
  value: number;
}

/** long: March 15, 2026 · short: Mar 15, 2026 · weekday: Sunday, March 15, 2026 · monthYear · monthDay: Mar 15 */
export type DateStyle = 'long' | 'short' | 'weekday' | 'monthYear' | 'monthDay';

interface DateFigure {
  unit: 'date';
  value: IsoDate;
  style: DateStyle;
}

/** A verdict or class. `value` is its language-independent code. */
interface TextFigure {
  unit: 'text';
  value: string | boolean;
  message: Message;
}

/** A value with its unit. Reports hold figures, never formatted text. */
export type Figure = NumericFigure | DateFigure | TextFigure;

export function asMoney(value: Cents, display?: NumberDisplay): NumericFigure {
  return { unit: 'money', value, ...display };
}

/** Money for a sentence or a limit: "$400,000", with cents only when there are some. */
export function asShortMoney(value: Cents): NumericFigure {
  return { unit: 'money', value, decimals: value % 100 === 0 ? 0 : 2 };
}

export function asUnitPrice(dollars: number, display?: NumberDisplay): NumericFigure {
  return { unit: 'unitPrice', value: dollars, ...display };
}

/** A computed percentage, with two decimals: "17.66%". */
export function asPercent(fraction: number, display?: NumberDisplay): NumericFigure {
  return { unit: 'percent', value: fraction, ...display };
}

/** A quoted or statutory rate, with the decimals that it has: "14%", "9.975%". */
export function asRate(fraction: number): NumericFigure {
  return { unit: 'percent', value: fraction, maxDecimals: 4 };
}

export function asNumber(value: number, display?: NumberDisplay): NumericFigure {
  return { unit: 'number', value, ...display };
}

export function asCalendarYear(year: number): NumericFigure {
  return { unit: 'calendarYear', value: year };
}

export function asDuration(value: number, unit: DurationUnit, display?: NumberDisplay): NumericFigure {
  return { unit, value, ...display };
}

export function asYearsAndMonths(monthCount: number): NumericFigure {
  return { unit: 'yearsAndMonths', value: monthCount };
}

export function asDate(value: IsoDate, style: DateStyle = 'long'): DateFigure {
  return { unit: 'date', value, style };
}

export function asText(value: string | boolean, message: Message): TextFigure {
  return { unit: 'text', value, message };
}
