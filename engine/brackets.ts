import { toCents } from './money';

/** A marginal bracket as rate tables store it: `upTo` is inclusive, in dollars, and null for the top bracket. */
export interface Bracket {
  upTo: number | null;
  rate: number;
}

/** The part of an amount that falls in one bracket. Amounts are in cents and unrounded. */
export interface BracketSlice {
  rate: number;
  base: number;
  amount: number;
}

export function splitIntoBrackets(cents: number, brackets: readonly Bracket[]): BracketSlice[] {
  const slices: BracketSlice[] = [];
  let lowerBound = 0;
  for (const { upTo, rate } of brackets) {
    if (cents <= lowerBound) break;
    const upperBound = upTo === null ? Infinity : toCents(upTo);
    const base = Math.min(cents, upperBound) - lowerBound;
    slices.push({ rate, base, amount: base * rate });
    lowerBound = upperBound;
  }
  return slices;
}

/** The unrounded total of the slices, in cents. */
export function sumBracketSlices(slices: readonly BracketSlice[]): number {
  return slices.reduce((total, slice) => total + slice.amount, 0);
}
