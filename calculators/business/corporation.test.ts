import fc from 'fast-check';
import { expect, test } from 'vitest';

import { provinceArbitrary } from '@/test/support/arbitraries';
import { calculate, calculateValues } from '@/test/support/calculate';

test('Ontario’s small business rate is weighted by days', () => {
  // 9% + (181 × 3.2% + 184 × 2.2%) / 365
  expect(calculateValues('corporate-tax', { province: 'ON', activeIncome: 100_000 }).corporateTax).toBe(11_695.89);
});

test.each([
  { paidHours: 2080, yearStart: '2026-01-01', provincialTax: 11_500 },
  { paidHours: 5250, yearStart: '2026-01-01', provincialTax: 7350 },
  { paidHours: 5500, yearStart: '2026-04-29', provincialTax: 3200 },
  { paidHours: 5500, yearStart: '2026-04-30', provincialTax: 2200 },
])('Quebec charges $provincialTax with $paidHours hours in a year from $yearStart', ({ provincialTax, ...inputs }) => {
  expect(calculateValues('corporate-tax', { province: 'QC', activeIncome: 100_000, ...inputs }).provincialTax).toBe(
    provincialTax,
  );
});

test('income between the two business limits pays the federal general and provincial small rates', () => {
  // 9% × 500,000 + 15% × 100,000; 1% × 600,000
  const values = calculateValues('corporate-tax', { province: 'SK', activeIncome: 600_000 });
  expect(values).toMatchObject({ federalTax: 60_000, provincialTax: 6000 });
});

test('only the greater reduction of the business limit applies', () => {
  // Reductions of 50% and 25% leave 250,000 at 11%, and the rest at 23%.
  const inputs = { province: 'AB', activeIncome: 500_000, priorPassiveIncome: 100_000, taxableCapital: 20_000_000 };
  expect(calculateValues('corporate-tax', inputs).corporateTax).toBe(85_000);
});

test('passive income does not reduce Ontario’s business limit', () => {
  const values = calculateValues('corporate-tax', {
    province: 'ON',
    activeIncome: 100_000,
    priorPassiveIncome: 150_000,
  });
  expect(values).toMatchObject({ federalTax: 15_000, provincialTax: 2695.89 });
});

test('investment income pays 38⅔% federally and the provincial general rate', () => {
  const values = calculateValues('corporate-tax', { province: 'AB', activeIncome: 0, investmentIncome: 3000 });
  expect(values).toMatchObject({ federalTax: 1160, provincialTax: 240, refundableTax: 920 });
});

test('a fiscal year that begins after the tax year is rejected', () => {
  expect(calculate('corporate-tax', { yearStart: '2027-01-01' }).errors).toHaveProperty('yearStart');
});

test('an owner’s salary is the profit less the employer’s CPP, with no EI', () => {
  // 100,000 − 4,230.45 − 416; RRSP room is 18% of it.
  const values = calculateValues('salary-vs-dividend', { province: 'AB', profit: 100_000 });
  expect(values).toMatchObject({ allSalaryGrossSalary: 95_353.55, allSalaryRrspRoom: 17_163.64 });
});

test('a small dividend bears corporate tax only', () => {
  // 30,000 × (1 − 11%) = 26,700. Grossed up to 30,705, its basic and dividend credits exceed the federal tax.
  // Alberta: 8% × (30,705 − 22,769) = 634.88, below its dividend credit of 2.18%.
  expect(calculateValues('salary-vs-dividend', { province: 'AB', profit: 30_000 }).allDividendsKept).toBe(26_700);
});

test('a salary uses the whole profit, to within rounding', () => {
  fc.assert(
    fc.property(provinceArbitrary, fc.integer({ min: 1, max: 900_000 }), (province, profit) => {
      expect(calculateValues('salary-vs-dividend', { province, profit }).allSalaryDividendsPaid).toBeLessThan(0.05);
    }),
    { numRuns: 40 },
  );
});

test('a company retains the profit left after salary, CPP and corporate tax', () => {
  // (202,500 − 2,500 − 100,000 − 4,646.45) × (1 − 11%)
  expect(calculateValues('incorporation', { province: 'AB', profit: 202_500, salary: 100_000 }).retained).toBe(
    84_864.66,
  );
});

test('an owner’s salary pays Nunavut’s payroll tax', () => {
  expect(calculateValues('incorporation', { province: 'NU', salary: 70_000 }).territorialPayrollTax).toBe(1400);
});

test('a salary that the profit cannot cover is rejected', () => {
  expect(calculate('incorporation', { profit: 70_000, salary: 70_000 }).errors).toHaveProperty('salary');
});

test('the summary describes the mix when the mix leaves the most', () => {
  const { text } = calculate('salary-vs-dividend', { province: 'AB', profit: 150_000, salary: 3500 });
  expect(text).toContain('Most cash this year: Mix\nThis mix leaves you');
});
