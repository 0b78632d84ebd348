import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test.each([
  { rule: 'Ontario pays 4% before five years', inputs: { province: 'ON', yearsOfService: 4 }, expected: 2080 },
  { rule: 'Ontario pays 6% from five years', inputs: { province: 'ON', yearsOfService: 5 }, expected: 3120 },
  { rule: 'Quebec pays 6% from three years', inputs: { province: 'QC', yearsOfService: 3 }, expected: 3120 },
  { rule: 'Saskatchewan pays 3/52, not 6%', inputs: { province: 'SK' }, expected: 3000 },
  {
    rule: 'federal rules pay 8% from ten years',
    inputs: { federallyRegulated: true, yearsOfService: 10 },
    expected: 4160,
  },
  {
    rule: 'Prince Edward Island now pays 6% at six years',
    inputs: { province: 'PE', yearsOfService: 6 },
    expected: 3120,
  },
  {
    rule: 'Prince Edward Island formerly paid 4%',
    inputs: { province: 'PE', yearsOfService: 6, formerRule: true },
    expected: 2080,
  },
  { rule: 'a higher contract rate applies', inputs: { province: 'ON', contractRate: 8 }, expected: 4160 },
  { rule: 'a lower contract rate does not', inputs: { province: 'ON', contractRate: 2 }, expected: 2080 },
  { rule: 'pay already received comes off', inputs: { province: 'ON', alreadyPaid: 1000 }, expected: 1080 },
])('$rule', ({ inputs, expected }) => {
  expect(calculateValues('vacation-pay', { wages: 52_000, ...inputs }).vacationPay).toBe(expected);
});

test('vacation pay is taxed on top of the wages', () => {
  // 4,000 × (1 − 20.5% − 10%)
  expect(calculateValues('vacation-pay', { province: 'AB', wages: 100_000 }).afterTax).toBe(2780);
});
