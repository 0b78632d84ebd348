import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test.each([
  { rule: '55% of earnings', inputs: { salary: 52_000 }, expected: 550 },
  { rule: 'half a dollar rounds up', inputs: { earningsVary: true, weeklyEarnings: 910 }, expected: 501 },
  { rule: 'the 2026 maximum', inputs: { salary: 100_000 }, expected: 729 },
  { rule: 'the 2027 maximum', inputs: { salary: 100_000, claimDate: '2027-01-03' }, expected: 749 },
  { rule: 'half of earnings on claim come off', inputs: { salary: 52_000, earningsOnClaim: 300 }, expected: 400 },
  { rule: 'earnings past 90% come off in full', inputs: { salary: 52_000, earningsOnClaim: 950 }, expected: 50 },
  { rule: 'nothing without enough hours', inputs: { insurableHours: 664, unemploymentRate: 7 }, expected: 0 },
])('weekly benefit: $rule', ({ inputs, expected }) => {
  expect(calculateValues('ei-benefits', inputs).weeklyBenefit).toBe(expected);
});

test.each([
  { inputs: { insurableHours: 700, unemploymentRate: 6 }, expected: 14 },
  { inputs: { insurableHours: 700, unemploymentRate: 6.1 }, expected: 16 },
  { inputs: { insurableHours: 2000, unemploymentRate: 7 }, expected: 38 },
  { inputs: { insurableHours: 420, unemploymentRate: 17 }, expected: 32 },
  { inputs: { kind: 'sickness', insurableHours: 600 }, expected: 26 },
  { inputs: { kind: 'sickness', insurableHours: 599 }, expected: 0 },
  { inputs: { longTenured: true, claimDate: '2026-10-10' }, expected: 58 },
  { inputs: { longTenured: true, claimDate: '2026-10-11' }, expected: 38 },
])('a claim with $inputs lasts $expected weeks', ({ inputs, expected }) => {
  expect(calculateValues('ei-benefits', inputs).weeks).toBe(expected);
});

test.each([
  // 30% × 12 weeks × 729
  { hadEarlierClaim: true, expected: 2624.4 },
  { hadEarlierClaim: false, expected: 0 },
])('a high earner with hadEarlierClaim $hadEarlierClaim repays $expected', ({ hadEarlierClaim, expected }) => {
  expect(
    calculateValues('ei-benefits', { salary: 150_000, claimDate: '2026-10-04', hadEarlierClaim }).eiRepayment,
  ).toBe(expected);
});
