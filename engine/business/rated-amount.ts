import { type Cents, multiplyCents, sumCents } from '@/engine/money';

/** `rate × base`, with the operands kept for the working. */
export interface RatedAmount {
  rate: number;
  base: Cents;
  amount: Cents;
}

export function createRatedAmount(rate: number, base: Cents): RatedAmount {
  return { rate, base, amount: multiplyCents(base, rate) };
}

export function sumAmounts(parts: readonly { amount: Cents }[]): Cents {
  return sumCents(parts.map(({ amount }) => amount));
}
