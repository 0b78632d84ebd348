import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

function getMonthly(inputs: Record<string, number | boolean>): number {
  return calculateValues('oas-pension', { quarter: '2026-Q4', ...inputs }).monthly;
}

test('deferring to 70 pays the published 1,037.00', () => {
  expect(getMonthly({ monthsDeferred: 60 })).toBe(1037);
});

test('the increase at 75 applies to a deferred partial pension', () => {
  // 762.50 × 20/40 × 1.36 × 1.10
  expect(getMonthly({ residenceYears: 20, monthsDeferred: 60, age75plus: true })).toBe(570.35);
});

test('years beyond 40 add nothing', () => {
  expect(getMonthly({ residenceYears: 47 })).toBe(762.5);
});

test.each([
  { residenceYears: 9, livesAbroad: false },
  { residenceYears: 19, livesAbroad: true },
])('$residenceYears years pay nothing when livesAbroad is $livesAbroad', (inputs) => {
  expect(getMonthly(inputs)).toBe(0);
});

test('waiting earns years of residence when they pay more than the deferral increase', () => {
  // 15/40 exceeds 10/40 × 1.36.
  expect(getMonthly({ residenceYears: 10, monthsDeferred: 60 })).toBe(285.94);
});

test('a quarter with derived amounts is named and marked as an estimate', () => {
  const { text } = calculate('oas-pension', { quarter: '2027-Q1' });
  expect(text).toContain('January to March 2027');
  expect(text).toContain('estimated from the announced increase');
});
