import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';

// 1,000 a week.
const SALARY = 52_000;

test.each([
  // 50 × 550; 15 × 550 + 61 × 330
  { family: 'one parent', inputs: {}, expected: { standardTotal: 27_500, extendedTotal: 28_380 } },
  { family: 'two parents', inputs: { otherSalary: SALARY }, expected: { standardWeeks: 55, extendedWeeks: 84 } },
  { family: 'an adoption', inputs: { arrival: 'adoption' }, expected: { standardWeeks: 35, extendedWeeks: 61 } },
  // 50 × 729; 15 × 729 + 61 × 437
  { family: 'a high earner', inputs: { salary: 120_000 }, expected: { standardTotal: 36_450, extendedTotal: 37_592 } },
])('EI for $family', ({ inputs, expected }) => {
  expect(calculateValues('parental-leave', { province: 'ON', salary: SALARY, ...inputs })).toMatchObject(expected);
});

test.each([
  // 25 × 700 + 25 × 550; 40 × 750
  { family: 'one parent', inputs: {}, expected: { basicTotal: 31_250, specialTotal: 30_000 } },
  { family: 'two parents', inputs: { otherSalary: SALARY }, expected: { basicWeeks: 55, specialWeeks: 43 } },
  {
    family: 'parents who share 8 weeks',
    inputs: { otherSalary: SALARY, otherWeeks: 8 },
    expected: { basicWeeks: 59, specialWeeks: 46 },
  },
  {
    family: 'parents who share 7 weeks',
    inputs: { otherSalary: SALARY, otherWeeks: 7 },
    expected: { basicWeeks: 55, specialWeeks: 46 },
  },
  {
    family: 'a sole parent of twins',
    inputs: { soleParent: true, arrival: 'multipleBirth' },
    expected: { basicWeeks: 60, specialWeeks: 46 },
  },
  // 70% × 103,000 / 52
  { family: 'a high earner', inputs: { salary: 120_000 }, expected: { firstWeekly: 1386.54 } },
  // 70% × 106,000 / 52
  {
    family: 'a high earner in 2027',
    inputs: { salary: 120_000, claimDate: '2027-01-10' },
    expected: { firstWeekly: 1426.92 },
  },
  { family: 'income under 2,000', inputs: { salary: 1999 }, expected: { basicTotal: 0 } },
])('QPIP for $family', ({ inputs, expected }) => {
  expect(calculateValues('parental-leave', { province: 'QC', salary: SALARY, ...inputs })).toMatchObject(expected);
});

test('benefits are taxed on top of the pay for the rest of the year', () => {
  // 17 weeks × 5,000 uses up CPP and EI, and 35 × 729 more stays in the 20.5% and 10% brackets: 25,515 × 30.5%
  const inputs = { province: 'AB', salary: 260_000, arrival: 'adoption', claimDate: '2026-02-01' };
  expect(calculateValues('parental-leave', inputs).standardTax).toBeCloseTo(7782.08, 1);
});

test('a leave that spans New Year is taxed in both years', () => {
  const inputs = { province: 'AB', salary: 104_000, arrival: 'adoption', claimDate: '2026-10-04' };
  const { working } = calculateReport('parental-leave', inputs).sections[0].lines.find(
    ({ key }) => key === 'standardTax',
  )!;
  // 2026 holds 12 weeks, on top of 80,000 of pay: 30.5% × 12 × 729
  expect(working!.steps).toMatchObject([{ figure: { value: 266_814 } }, {}]);
});
