declare const centsBrand: unique symbol;

/** An integer number of cents. Arithmetic yields `number`, so each result passes through a function below. */
export type Cents = number & { readonly [centsBrand]: true };

export const ZERO_CENTS = 0 as Cents;

/** $1 trillion. Above it, a double cannot resolve the fraction of a cent that rounding depends on. */
const MAX_CENTS = 1e14;

export class AmountOverflowError extends RangeError {
  constructor(cents: number) {
    super(`amount of ${cents} cents exceeds the limit of ${MAX_CENTS}`);
    this.name = 'AmountOverflowError';
  }
}

/** Bounds the binary representation error of cents × a decimal rate, so that 199.5 is never seen as 199.49999. */
function getRoundingTolerance(cents: number): number {
  return 1e-7 + Math.abs(cents) * 2 * Number.EPSILON;
}

function checkRange(cents: number): Cents {
  if (Number.isNaN(cents)) throw new TypeError('amount is NaN');
  if (Math.abs(cents) > MAX_CENTS) throw new AmountOverflowError(cents);
  return (cents === 0 ? 0 : cents) as Cents;
}

/** Rounds fractional cents half away from zero. */
export function roundToCents(fractionalCents: number): Cents {
  if (Number.isInteger(fractionalCents)) return checkRange(fractionalCents);
  const magnitude = Math.floor(Math.abs(fractionalCents) + 0.5 + getRoundingTolerance(fractionalCents));
  return checkRange(fractionalCents < 0 ? -magnitude : magnitude);
}

export function floorToCents(fractionalCents: number): Cents {
  return checkRange(Math.floor(checkRange(fractionalCents) + getRoundingTolerance(fractionalCents)));
}

export function ceilToCents(fractionalCents: number): Cents {
  return checkRange(Math.ceil(checkRange(fractionalCents) - getRoundingTolerance(fractionalCents)));
}

export function floorToDollars(fractionalCents: number): Cents {
  return toCents(Math.floor(toDollars(fractionalCents)));
}

export function ceilToDollars(fractionalCents: number): Cents {
  return toCents(Math.ceil(toDollars(ceilToCents(fractionalCents))));
}

/** Rounds to cents, and replaces a negative amount with zero. */
export function floorAtZero(fractionalCents: number): Cents {
  return fractionalCents > 0 ? roundToCents(fractionalCents) : ZERO_CENTS;
}

/** The absolute value, rounded to cents. */
export function getMagnitude(fractionalCents: number): Cents {
  return roundToCents(Math.abs(fractionalCents));
}

export function toCents(dollars: number): Cents {
  return roundToCents(dollars * 100);
}

export function toDollars(cents: number): number {
  return cents / 100;
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return checkRange(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export function sumAmounts(items: readonly { amount: Cents }[]): Cents {
  return sumCents(items.map(({ amount }) => amount));
}

export function addCents(...amounts: Cents[]): Cents {
  return sumCents(amounts);
}

export function subtractCents(minuend: Cents, ...subtrahends: Cents[]): Cents {
  return checkRange(minuend - sumCents(subtrahends));
}

export function negateCents(amount: Cents): Cents {
  return checkRange(-amount);
}

export function multiplyCents(amount: Cents, factor: number): Cents {
  return roundToCents(amount * factor);
}

export function divideCents(amount: Cents, divisor: number): Cents {
  return roundToCents(amount / divisor);
}

export function minCents(first: Cents, ...others: Cents[]): Cents {
  return Math.min(first, ...others) as Cents;
}

export function maxCents(first: Cents, ...others: Cents[]): Cents {
  return Math.max(first, ...others) as Cents;
}

/** The part of `amount` above `threshold`, or zero. */
export function getExcess(amount: Cents, threshold: Cents): Cents {
  return Math.max(0, amount - threshold) as Cents;
}

/** `part / whole`, or zero when `whole` is zero. */
export function getRatio(part: number, whole: number): number {
  return whole === 0 ? 0 : part / whole;
}
