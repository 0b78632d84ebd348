import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const inputs = { province: 'ON', frequency: 'yearly', annualReturn: 0 };

test('the CESG is 20% of contributions', () => {
  expect(calculateValues('resp', { ...inputs, contribution: 1000 })).toMatchObject({
    cesg: 3600,
    finalBalance: 21_600,
  });
});

test('the CESG stops at 500 a year and 7,200 in all', () => {
  expect(calculateValues('resp', { ...inputs, contribution: 2700 })).toMatchObject({
    firstYearGrants: 500,
    cesg: 7200,
  });
});

test('an older child gets no catch-up unless unused room is entered', () => {
  // Eight years, from age 10 to 17.
  expect(calculateValues('resp', { ...inputs, childAge: 10, contribution: 5000 }).cesg).toBe(4000);
});

test('catch-up stops at 1,000 a year', () => {
  const values = calculateValues('resp', { ...inputs, childAge: 10, contribution: 10_000, cesgUnusedRoom: 5000 });
  expect(values.firstYearGrants).toBe(1000);
});

test('more unused room than the child’s age allows is rejected', () => {
  expect(calculate('resp', { ...inputs, childAge: 2, cesgUnusedRoom: 1001 }).errors).toHaveProperty('cesgUnusedRoom');
});

test.each([
  { familyIncome: 58_523, firstYearGrants: 600 },
  { familyIncome: 117_045, firstYearGrants: 550 },
  { familyIncome: 117_046, firstYearGrants: 500 },
])('a family income of $familyIncome earns $firstYearGrants on 2,500', ({ familyIncome, firstYearGrants }) => {
  expect(calculateValues('resp', { ...inputs, contribution: 2500, familyIncome }).firstYearGrants).toBe(
    firstYearGrants,
  );
});

test('Quebec adds the QESI, up to 3,600', () => {
  const values = calculateValues('resp', { ...inputs, province: 'QC', contribution: 2500 });
  expect(values).toMatchObject({ firstYearGrants: 750, qesi: 3600, totalGrants: 10_800 });
});

test.each([
  { pastContributions: 400, pastContributionYears: 3, cesg: 0 },
  { pastContributions: 2000, pastContributionYears: 1, cesg: 1000 },
  { pastContributions: 400, pastContributionYears: 4, cesg: 1000 },
])(
  'a child of 16 with $pastContributions saved over $pastContributionYears years gets $cesg',
  ({ cesg, ...history }) => {
    expect(calculateValues('resp', { ...inputs, childAge: 16, contribution: 2500, ...history }).cesg).toBe(cesg);
  },
);

test('grants grow with the contributions', () => {
  // 3,000 × (1.05^3 − 1) / 0.05
  expect(calculateValues('resp', { ...inputs, childAge: 15, contribution: 2500, annualReturn: 5 }).finalBalance).toBe(
    9457.5,
  );
});
