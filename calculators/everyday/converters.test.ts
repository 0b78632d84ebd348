import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { ChoiceInput } from '@/calculators/model/inputs';
import { convertUnits, type Unit } from '@/engine/everyday/units';
import { calculate, calculateValues } from '@/test/support/calculate';

import * as converters from './converters';

test.each([
  { id: 'length', amount: 1, from: 'mile', to: 'foot', expected: 5280 },
  { id: 'weight', amount: 1, from: 'stone', to: 'kilogram', expected: 6.35029 },
  { id: 'temperature', amount: -40, from: 'celsius', to: 'fahrenheit', expected: -40 },
  { id: 'temperature', amount: 212, from: 'fahrenheit', to: 'kelvin', expected: 373.15 },
  { id: 'temperature', amount: -459.67, from: 'fahrenheit', to: 'kelvin', expected: 0 },
  { id: 'area', amount: 1, from: 'acre', to: 'squareFoot', expected: 43_560 },
  { id: 'area', amount: 1, from: 'squareMile', to: 'acre', expected: 640 },
  { id: 'volume', amount: 1, from: 'imperialGallon', to: 'litre', expected: 4.54609 },
  { id: 'volume', amount: 1, from: 'usGallon', to: 'usCup', expected: 16 },
  { id: 'volume', amount: 1, from: 'cup', to: 'millilitre', expected: 250 },
  { id: 'speed', amount: 60, from: 'milesPerHour', to: 'feetPerSecond', expected: 88 },
  { id: 'fuel-economy', amount: 10, from: 'litresPer100Km', to: 'imperialMpg', expected: 28.24809 },
  { id: 'fuel-economy', amount: 10, from: 'usMpg', to: 'litresPer100Km', expected: 23.52146 },
])('$amount $from is $expected $to', ({ id, expected, ...inputs }) => {
  expect(calculateValues(id, inputs).converted).toBeCloseTo(expected, 5);
});

test.each(Object.values(converters))('$id conversions round-trip', ({ inputs }) => {
  const unitArbitrary = fc.constantFrom(...(inputs.from as ChoiceInput).options.map(({ value }) => value as Unit));
  const amountArbitrary = fc.double({ min: 0.1, max: 1e6, noNaN: true });
  fc.assert(
    fc.property(amountArbitrary, unitArbitrary, unitArbitrary, (amount, from, to) => {
      const converted = convertUnits(amount, from, to).value;
      expect(convertUnits(converted, to, from).value / amount).toBeCloseTo(1, 8);
    }),
  );
});

test('reads feet with inches', () => {
  expect(calculateValues('length', { amount: 5, from: 'foot', minorAmount: 9, to: 'centimetre' }).converted).toBe(
    175.26,
  );
});

test('carries rounded inches into feet', () => {
  // 182.87 cm is 71.996 inches.
  expect(calculateValues('length', { amount: 182.87 }).compound).toBe('6 0');
});

test('keeps the significant digits of a small result', () => {
  expect(calculate('length', { amount: 1, from: 'millimetre', to: 'mile' }).text).toContain('0.000000621371');
});

test.each([
  { amount: '-273.16', from: 'celsius' },
  { amount: '−459.68', from: 'fahrenheit' },
  { amount: '-0.01', from: 'kelvin' },
])('rejects $amount $from as below absolute zero', (inputs) => {
  expect(calculate('temperature', inputs).errors.amount).toContain('absolute zero');
});
