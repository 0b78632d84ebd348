import type { DateInput, NumberInput } from './inputs';

export const MAX_TEXT_LENGTH = 64;
export const MAX_LIST_ROWS = 100;
export const MAX_PROJECTION_YEARS = 100;
export const MAX_DOLLARS = 1_000_000_000;

const MAX_PERCENT = 100;
const MAX_QUANTITY = 1_000_000_000;
const DEFAULT_MAXIMUMS = { money: MAX_DOLLARS, percent: MAX_PERCENT, integer: MAX_QUANTITY, decimal: MAX_QUANTITY };

/** In declared units: dollars and percentage points. */
export function getNumberRange(input: NumberInput): { min: number; max: number } {
  return { min: input.min ?? 0, max: input.max ?? DEFAULT_MAXIMUMS[input.type] };
}

export function getDateRange(input: DateInput): { min: string; max: string } {
  return { min: input.min ?? '1900-01-01', max: input.max ?? '2199-12-31' };
}
