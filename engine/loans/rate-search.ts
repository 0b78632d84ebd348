import { findSmallestInteger } from '../solver';

const STEPS_PER_UNIT = 1e8;

/** 100,000% a year. */
const MAX_RATE = 1000;

/** The smallest yearly rate from `minRate` that satisfies a monotonic `predicate`, or null if `MAX_RATE` does not. */
export function findSmallestRate(minRate: number, predicate: (rate: number) => boolean): number | null {
  const stepCount = findSmallestInteger(minRate * STEPS_PER_UNIT, MAX_RATE * STEPS_PER_UNIT, (candidate) =>
    predicate(candidate / STEPS_PER_UNIT),
  );
  return stepCount === null ? null : stepCount / STEPS_PER_UNIT;
}
