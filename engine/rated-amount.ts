import { type Cents, multiplyCents } from './money';

/** `rate × base`, with the operands kept for the working. */
export interface RatedAmount {
  rate: number;
  base: Cents;
  amount: Cents;
}

export function createRatedAmount(rate: number, base: Cents): RatedAmount {
  return { rate, base, amount: multiplyCents(base, rate) };
}
