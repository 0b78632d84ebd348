import { expect, test } from 'vitest';

import type { RequestInputs } from '@/dev/calc/request-inputs';
import { listInstalmentDates } from '@/engine/instalments';
import { calculateValues } from '@/test/support/calculate';

const calculateInstalments = (inputs: RequestInputs) =>
  calculateValues('tax-instalments', { province: 'ON', owingTaxYear: 8000, owingPreviousYear: 6000, ...inputs });

test('reminders start from the amount of two years ago and catch up in September', () => {
  // 6,000 / 4, then (8,000 − 3,000) / 2
  expect(calculateInstalments({})).toMatchObject({
    federalInstalment1: 1500,
    federalInstalment3: 2500,
    total: 8000,
    nextDate: '2027-03-15',
  });
});

test('the prior-year method pays four equal amounts', () => {
  expect(calculateInstalments({ method: 'priorYear' })).toMatchObject({
    federalInstalment1: 2000,
    federalInstalment4: 2000,
  });
});

test('the current-year method follows the estimate', () => {
  expect(calculateInstalments({ method: 'currentYear', owingNextYear: 5000.01 }).total).toBe(5000.01);
});

test('nothing is due when the estimate equals the threshold', () => {
  expect(calculateInstalments({ owingNextYear: 3000 })).toMatchObject({ required: false, total: 0 });
});

test('CPP does not count toward the threshold', () => {
  expect(calculateInstalments({ owingTaxYear: 2900, cppPayableTaxYear: 4000 }).total).toBe(0);
});

test('CPP is part of the payments', () => {
  expect(calculateInstalments({ cppPayableTaxYear: 4000 }).total).toBe(12_000);
});

test('each government applies its own 1,800 threshold in Quebec', () => {
  const values = calculateInstalments({ province: 'QC', owingTaxYear: 1900, quebecOwingTaxYear: 1800 });
  expect(values).toMatchObject({ federalRequired: true, quebecRequired: false });
});

test('a due date on a Sunday moves to Monday', () => {
  expect(listInstalmentDates(2026)[0]).toBe('2026-03-16');
});
