import { expect, test } from 'vitest';

import type { LineChart } from '@/calculators/model';
import { calculateReport, calculateValues } from '@/test/support/calculate';

const WORKER = { province: 'ON', employmentIncome: 20_000 };

test('the benefit phases in above 3,000 of work income', () => {
  // 27% × 2,000
  expect(calculateValues('workers-benefit', { ...WORKER, employmentIncome: 5000 }).yearly).toBe(540);
});

test('the benefit phases out on net income', () => {
  // Net income is 30,000 less 265 of enhanced CPP: 1,665 − 15% × (29,735 − 27,392)
  expect(calculateValues('workers-benefit', { ...WORKER, employmentIncome: 30_000 }).yearly).toBe(1313.55);
});

test('a single parent gets the family maximum', () => {
  expect(calculateValues('workers-benefit', { ...WORKER, hasChildren: true }).yearly).toBe(2869);
});

test('the disability supplement adds to the basic benefit', () => {
  expect(calculateValues('workers-benefit', { ...WORKER, hasDisability: true }).yearly).toBe(1665 + 860);
});

test('a full-time student with no child gets nothing', () => {
  expect(calculateValues('workers-benefit', { ...WORKER, fullTimeStudyMonths: 8 }).yearly).toBe(0);
});

test('Quebec has its own maximum', () => {
  expect(calculateValues('workers-benefit', { province: 'QC', employmentIncome: 14_000 }).yearly).toBe(3882.18);
});

test('advances come off the amount paid with the return', () => {
  expect(calculateValues('workers-benefit', { ...WORKER, advances: 800 }).paidWithReturn).toBe(865);
});

test.each(
  ['ON', 'QC', 'AB', 'NU'].flatMap((province) => [
    { province },
    { province, hasSpouse: true, hasChildren: true },
    { province, hasDisability: true },
  ]),
)('the chart runs to the end of the phase-out for %o', (inputs) => {
  const [chart] = calculateReport('workers-benefit', inputs).buildCharts!() as LineChart[];
  expect(chart!.series[0]!.values.at(-1)).toBe(0);
});
