import type { IsoDate } from '../dates';
import { type Cents, minCents, multiplyCents, toCents } from '../money';

/** The last edition in force on `date`. `editions` ascend by `from`. */
export function getEditionInForce<Edition extends { from: IsoDate }>(
  editions: readonly Edition[],
  date: IsoDate,
): Edition {
  const edition = editions.filter(({ from }) => from <= date).at(-1);
  if (!edition) throw new RangeError(`no edition is in force on ${date}`);
  return edition;
}

/** In dollars. */
export interface PhaseOut {
  fullUpTo: number;
  nilAt: number;
}

/** 1 up to `fullUpTo`, falling linearly to 0 at `nilAt`. */
export function getPhaseOutFactor(value: Cents, { fullUpTo, nilAt }: PhaseOut): number {
  return Math.min(1, Math.max(0, (toCents(nilAt) - value) / toCents(nilAt - fullUpTo)));
}

/** A rebate or exemption: `amount` is `fullAmount` × `factor`. */
export interface Relief {
  eligibleTax: Cents;
  /** `eligibleTax`, limited to the program's maximum. */
  fullAmount: Cents;
  factor: number;
  amount: Cents;
}

export function calculateRelief(eligibleTax: Cents, maxDollars: number | null, factor = 1): Relief {
  const fullAmount = maxDollars === null ? eligibleTax : minCents(eligibleTax, toCents(maxDollars));
  return { eligibleTax, fullAmount, factor, amount: multiplyCents(fullAmount, factor) };
}
