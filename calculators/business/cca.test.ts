import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

test.each([
  { rule: 'the accelerated incentive', inputs: { assetClass: '8' }, allowance: 3000 },
  { rule: 'the half-year rule', inputs: { assetClass: '8', isFromRelatedPerson: true }, allowance: 1000 },
  { rule: 'a full write-off', inputs: { assetClass: '50' }, allowance: 10_000 },
  { rule: 'the proposed write-off', inputs: { assetClass: '8', usesProposedWriteOff: true }, allowance: 10_000 },
  { rule: 'an exclusion from the proposal', inputs: { assetClass: '1', usesProposedWriteOff: true }, allowance: 600 },
])('additions of 10,000 allow $allowance under $rule', ({ inputs, allowance }) => {
  const values = calculateValues('cca', { additions: 10_000, ...inputs });
  expect(values).toMatchObject({ allowance, closingBalance: 10_000 - allowance });
});

test('disposals reduce the additions that earn the incentive', () => {
  // 20% × (26,000 + 0.5 × 6,000)
  expect(calculateValues('cca', { openingBalance: 20_000, additions: 10_000, disposals: 4000 }).allowance).toBe(5800);
});

test('disposals above the balance are recaptured', () => {
  const values = calculateValues('cca', { openingBalance: 3000, additions: 0, disposals: 5000 });
  expect(values).toMatchObject({ recapture: 2000, allowance: 0, closingBalance: 0 });
});

test('the balance of an empty class is a terminal loss', () => {
  const values = calculateValues('cca', { openingBalance: 5000, additions: 0, disposals: 3000, isClassEmpty: true });
  expect(values).toMatchObject({ terminalLoss: 2000, allowance: 0, closingBalance: 0 });
});

test('a class 10.1 vehicle costs the ceiling plus tax on the ceiling', () => {
  // 39,000 × 1.13 = 44,070; × 45%
  const values = calculateValues('cca', { assetClass: '10.1', additions: 70_000, unrecoverableTaxRate: 13 });
  expect(values).toMatchObject({ capitalCost: 44_070, allowance: 19_831.5 });
});

test('selling a class 10.1 vehicle allows half a year and no terminal loss', () => {
  const values = calculateValues('cca', {
    assetClass: '10.1',
    additions: 0,
    openingBalance: 20_000,
    isClassEmpty: true,
  });
  expect(values).toMatchObject({ allowance: 3000, terminalLoss: 0, closingBalance: 0 });
});

test('the allowance never exceeds the undepreciated cost', () => {
  const dollarsArbitrary = fc.integer({ min: 0, max: 100_000 });
  const inputsArbitrary = fc.record({
    assetClass: fc.constantFrom('1', '10.1', '12', '16', '50', '54'),
    openingBalance: dollarsArbitrary,
    additions: dollarsArbitrary,
    disposals: dollarsArbitrary,
  });
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      expect(calculateValues('cca', inputs).closingBalance).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('a class 10 addition above the passenger vehicle ceiling points to class 10.1', () => {
  expect(calculate('cca', { assetClass: '10', additions: 39_001 }).text).toContain('belongs in class 10.1');
});
