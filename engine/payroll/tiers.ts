import type { Bracket } from '../brackets';
import { type Cents, toDollars } from '../money';

/** The tier that `amount` falls in, for rules that apply one rate to the whole amount. */
export function findTier<Tier extends Bracket>(tiers: readonly Tier[], amount: Cents): Tier {
  const dollars = toDollars(amount);
  const tier = tiers.find(({ upTo }) => upTo === null || dollars <= upTo);
  if (!tier) throw new RangeError(`no tier covers ${dollars} dollars; the last tier must have upTo: null`);
  return tier;
}
