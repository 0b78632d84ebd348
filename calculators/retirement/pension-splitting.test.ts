import { expect, test } from 'vitest';

import type { LineChart } from '@/calculators/model';
import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const couple = { province: 'AB', age: 60, spouseAge: 60, pensionIncome: 150_000, spouseOtherIncome: 40_000 };
const swappedCouple = {
  ...couple,
  pensionIncome: 0,
  otherIncome: 40_000,
  spousePensionIncome: 150_000,
  spouseOtherIncome: 0,
};

test('the best split is the smallest that puts both spouses in the same bracket', () => {
  // 150,000 − 117,045 = 32,955 saves 36%, or 11,863.80, and costs the spouse
  // 14% × 18,523 + 20.5% × 14,432 + 8% × 21,200 + 10% × 11,755 − 14% × 2,000 − 8% × 1,753 = 8,003.04.
  const { transfer, splitSaving } = calculateValues('pension-splitting', couple);
  expect(transfer).toBe(32_960);
  expect(splitSaving).toBeCloseTo(3860.76, 1);
});

test('the split runs from the spouse when the spouse has the pension', () => {
  expect(calculate('pension-splitting', swappedCouple).text).toContain('$32,960 of your spouse’s pension income');
});

test.each([
  ['user', couple],
  ['spouse', swappedCouple],
])('the chart ascends from zero to half of the %s’s pension, through the best split', (_transferor, inputs) => {
  const report = calculateReport('pension-splitting', inputs);
  const { xValues, series } = report.buildCharts!()[0] as LineChart;
  expect(xValues).toEqual([...xValues].sort((a, b) => a - b));
  expect([xValues[0], xValues.at(-1)]).toEqual([0, 7_500_000]);
  expect(report.headline.figure).toMatchObject({ value: series[0]!.values[xValues.indexOf(3_296_000)] });
});

test('at most half of the pension is split', () => {
  const values = calculateValues('pension-splitting', { ...couple, pensionIncome: 20_001, otherIncome: 200_000 });
  expect(values.transfer).toBe(10_000.5);
});

test('RRIF income cannot be split before 65', () => {
  expect(calculateValues('pension-splitting', { ...couple, pensionIncome: 0, rrifIncome: 150_000 }).splitSaving).toBe(
    0,
  );
});

test('a split before 65 leaves Quebec tax unchanged', () => {
  const values = calculateValues('pension-splitting', { ...couple, province: 'QC' });
  expect(values.federalTax).toBeGreaterThan(0);
  expect(values.provincialTax).toBe(0);
});

test('the best split can stop at a step of Ontario’s health premium', () => {
  // The spouse reaches 72,000 at 72,000 − 39,800 − 9,000 − 7,100.
  const person = { age: 60, pensionIncome: 106_900, rrifIncome: 7500, cppBenefits: 14_100 };
  const spouse = { spouseAge: 76, spouseRrifIncome: 39_800, spouseOasReceived: 9000, spouseCppBenefits: 7100 };
  expect(calculateValues('pension-splitting', { province: 'ON', ...person, ...spouse }).transfer).toBe(16_100);
});
