import fc from 'fast-check';

import { getDeclaredValue } from '@/calculators/model/initial-values';
import type { Input, Inputs, NumberInput } from '@/calculators/model/inputs';
import { getDateRange, getNumberRange, MAX_LIST_ROWS } from '@/calculators/model/limits';
import { toNumberInput } from '@/calculators/model/number-units';
import { addCalendarDays, countDaysBetween } from '@/engine/dates';

import { provinceArbitrary } from './arbitraries';
import { TEST_TODAY } from './calculate';

/** Mostly values near the declared one, so that rules across fields often pass, and sometimes the extremes. */
function createNumberArbitrary(input: NumberInput): fc.Arbitrary<number> {
  const { min, max } = getNumberRange(input);
  const scale = input.type === 'integer' ? 1 : 100;
  const createRange = (upperBound: number) =>
    fc.integer({ min: Math.ceil(min * scale), max: Math.floor(upperBound * scale) }).map((value) => value / scale);
  const typical = Math.abs(Number(getDeclaredValue(input))) || (input.type === 'money' ? 10_000 : 10);
  return fc.oneof(
    { weight: 6, arbitrary: createRange(Math.min(max, Math.max(min + 1, typical * 3))) },
    { weight: 1, arbitrary: createRange(max) },
    { weight: 2, arbitrary: fc.constantFrom(min, max, Math.ceil(min * scale + 1) / scale) },
  );
}

function createValueArbitrary(input: Input): fc.Arbitrary<unknown> {
  switch (input.type) {
    case 'list': {
      const rowArbitrary = createInputsArbitrary(input.columns);
      return fc.array(rowArbitrary, { minLength: input.minRows ?? 0, maxLength: input.maxRows ?? MAX_LIST_ROWS });
    }
    case 'amountOrPercent':
      return fc.oneof(
        createNumberArbitrary(toNumberInput(input, 'amount')),
        createNumberArbitrary(toNumberInput(input, 'percent')).map((percent) => `${percent}%`),
      );
    case 'date': {
      const { min, max } = getDateRange(input);
      return fc.oneof(
        fc.constantFrom(min, max),
        fc.nat(countDaysBetween(min, max)).map((dayCount) => addCalendarDays(min, dayCount)),
        fc.integer({ min: -400, max: 400 }).map((dayCount) => addCalendarDays(TEST_TODAY, dayCount)),
      );
    }
    case 'choice':
      return fc.constantFrom(...input.options.map((option) => option.value));
    case 'province':
      return provinceArbitrary;
    case 'switch':
      return fc.boolean();
    case 'text':
      return fc.constantFrom('', 'Visa', 'Prêt « auto »');
    default:
      return createNumberArbitrary(input);
  }
}

/** Request inputs for any calculator. Each key is sometimes left at its initial value. */
export function createInputsArbitrary(inputs: Inputs): fc.Arbitrary<Record<string, unknown>> {
  const arbitraries = Object.entries(inputs).map(([key, input]) => [
    key,
    fc.option(createValueArbitrary(input), { nil: undefined, freq: 2 }),
  ]);
  return fc.record(Object.fromEntries(arbitraries));
}
