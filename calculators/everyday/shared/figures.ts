import { asNumber, type NumericFigure } from '@/lib/figure';

const MAX_DECIMALS = 20;

/** The decimals that show `digitCount` significant digits. Whole digits are never dropped. */
export function countDecimalsToShow(value: number, digitCount: number): number {
  if (value === 0) return 0;
  const wholeDigitCount = Math.floor(Math.log10(Math.abs(value))) + 1;
  return Math.min(MAX_DECIMALS, Math.max(0, digitCount - wholeDigitCount));
}

export function asSignificant(value: number, digitCount: number): NumericFigure {
  return asNumber(value, { maxDecimals: countDecimalsToShow(value, digitCount) });
}
