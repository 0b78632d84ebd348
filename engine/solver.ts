/**
 * Binary search for the smallest integer in [min, max] that satisfies `predicate`, or null if `max` does not.
 * `predicate` must be false below some value and true from it on.
 */
export function findSmallestInteger<Value extends number>(
  min: Value,
  max: Value,
  predicate: (candidate: Value) => boolean,
): Value | null {
  if (!predicate(max)) return null;
  let low: number = min;
  let high = max;
  while (low < high) {
    const middle = Math.floor((low + high) / 2) as Value;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** The largest integer in [min, max] that satisfies `predicate`, or null if `min` does not. */
export function findLargestInteger<Value extends number>(
  min: Value,
  max: Value,
  predicate: (candidate: Value) => boolean,
): Value | null {
  const firstFailure = findSmallestInteger(min, max, (candidate) => !predicate(candidate));
  if (firstFailure === null) return max;
  return firstFailure === min ? null : ((firstFailure - 1) as Value);
}
