import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const RECENT_WORK = { wages: 3000, daysWorked: 15, hourlyRate: 25 };

test.each([
  { rule: 'Ontario pays a twentieth of four weeks', inputs: { province: 'ON' }, expected: 150 },
  { rule: 'Ontario adds time and a half when worked', inputs: { province: 'ON', hoursWorked: 8 }, expected: 450 },
  { rule: 'Quebec adds straight time when worked', inputs: { province: 'QC', hoursWorked: 8 }, expected: 350 },
  { rule: 'Quebec pays a sixtieth of commission', inputs: { province: 'QC', paidByCommission: true }, expected: 50 },
  { rule: 'Alberta divides by the days worked', inputs: { province: 'AB' }, expected: 200 },
  { rule: 'British Columbia doubles the 13th hour', inputs: { province: 'BC', hoursWorked: 13 }, expected: 700 },
  {
    rule: 'Manitoba pays a normal day on steady hours',
    inputs: { province: 'MB', steadyHours: true, normalDayHours: 7 },
    expected: 175,
  },
  { rule: 'Yukon pays a tenth, overtime included', inputs: { province: 'YT', overtimePay: 200 }, expected: 320 },
  {
    rule: 'Newfoundland and Labrador pays double time instead',
    inputs: { province: 'NL', hoursWorked: 10 },
    expected: 500,
  },
  {
    rule: 'a short shift there earns straight time plus the day',
    inputs: { province: 'NL', hoursWorked: 2 },
    expected: 250,
  },
  { rule: 'Prince Edward Island now pays a twentieth', inputs: { province: 'PE' }, expected: 150 },
  {
    rule: 'Prince Edward Island formerly divided by days',
    inputs: { province: 'PE', formerRule: true },
    expected: 200,
  },
])('$rule', ({ inputs, expected }) => {
  expect(calculateValues('holiday-pay', { ...RECENT_WORK, ...inputs }).total).toBe(expected);
});

test.each([
  { inputs: { province: 'BC' }, expected: 30 },
  { inputs: { province: 'YT' }, expected: 14 },
  { inputs: { province: 'BC', federallyRegulated: true }, expected: 28 },
  { inputs: { province: 'QC', paidByCommission: true }, expected: 84 },
])('the wages field asks for $expected days with $inputs', ({ inputs, expected }) => {
  expect(calculate('holiday-pay', inputs).text).toContain(`Wages in the ${expected} days before`);
});

test('the day is taxed on top of a year of the recent wages', () => {
  // 13 × 8,000 is past the CPP and EI ceilings: 8,000 / 20 × (1 − 30.5%)
  expect(calculateValues('holiday-pay', { province: 'AB', wages: 8000, daysWorked: 20 }).afterTax).toBe(278);
});
