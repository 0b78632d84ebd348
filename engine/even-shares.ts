import { type Cents, multiplyCents, subtractCents } from './money';

/** The share at `index` when `total` is split `shareCount` ways. Shares differ by a cent at most and sum to `total`. */
export function getEvenShare(total: Cents, shareCount: number, index: number): Cents {
  return subtractCents(multiplyCents(total, (index + 1) / shareCount), multiplyCents(total, index / shareCount));
}
