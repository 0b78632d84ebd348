import { asNumber, asText, type Figure, type NumericFigure } from '@/lib/figure';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { unitSymbols } from '@/locales/calculators/everyday/units';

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

export function asMeasure(value: number, unit: keyof typeof unitSymbols, maxDecimals = 2): NumericFigure {
  return asNumber(value, { maxDecimals, suffix: unitSymbols[unit] });
}

/** Figures that are read as one, such as "5 ft 9 in". Its value is theirs, joined by spaces. */
export function joinFigures(first: Figure, ...others: Figure[]): Figure {
  return others.reduce(
    (joined, next) => asText(`${joined.value} ${next.value}`, everydayMessages.pair({ first: joined, second: next })),
    first,
  );
}
