export function sumBy<Value>(values: readonly Value[], getAmount: (value: Value) => number): number {
  return values.reduce((total, value) => total + getAmount(value), 0);
}

/** From `first` to `last`, inclusive. Empty when `last` is below `first`. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
