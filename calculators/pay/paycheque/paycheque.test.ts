import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getVisibleSections } from '@/calculators/model/report-content';
import { createFormatter } from '@/lib/formatter';
import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';
import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

// PDOC gives federal tax 81.61, Ontario tax 45.80, CPP 55.50, EI 16.30 and net pay 800.79.
const WEEKLY_CHEQUE = { province: 'ON', payDate: '2026-01-15', periodsPerYear: 52, grossPay: 1000 };

function createDollarsArbitrary(max: number, min = 0) {
  return createCentsArbitrary(max, min).map((cents) => cents / 100);
}

test('gross pay less the lines shown is net pay', () => {
  const inputsArbitrary = fc.record({
    province: provinceArbitrary,
    periodsPerYear: fc.constantFrom(12, 24, 26, 27, 52),
    payDate: fc.constantFrom('2026-01-15', '2026-07-15', '2026-11-20'),
    samePaySinceJanuary: fc.boolean(),
    grossPay: createDollarsArbitrary(20_000, 1000),
    bonus: createDollarsArbitrary(20_000),
    rrsp: createDollarsArbitrary(200),
    unionDues: createDollarsArbitrary(100),
    additionalTax: createDollarsArbitrary(100),
    nonCashBenefits: createDollarsArbitrary(100),
  });
  fc.assert(
    fc.property(inputsArbitrary, (inputs) => {
      const report = calculateReport('paycheque', inputs);
      const deductionLines = getVisibleSections(report)[0].lines.filter(({ role }) => role === 'subtract');
      const deductions = deductionLines.reduce((total, { figure }) => total + Number(figure.value), 0);
      expect(report.headline.figure.value).toBe(Math.round((inputs.grossPay + inputs.bonus) * 100) - deductions);
    }),
  );
});

test('the same pay since January finds the cheque that finishes CPP and starts the second tier', () => {
  // 4,230.45 − 19 × 220.84; 4% × (20 × 3,846.15 − 74,600)
  const inputs = { province: 'ON', grossPay: 3846.15, payDate: '2026-09-25', samePaySinceJanuary: true };
  expect(calculateValues('paycheque', inputs)).toMatchObject({ cpp: 34.49, cpp2: 92.92, ei: 0 });
});

test('a late cheque without year-to-date amounts warns that a maximum may apply', () => {
  expect(calculate('paycheque', { grossPay: 4000, payDate: '2026-12-18' }).text).toContain('reached its maximum');
});

test('deductions larger than the pay are refused', () => {
  expect(calculate('paycheque', { grossPay: 500, rrsp: 600 }).errors).toHaveProperty('grossPay');
});

describe('pay dates', () => {
  test('opens on 2026', () => {
    expect(calculate('paycheque').text).toContain('Tax year 2026');
  });

  test('a 2027 date is badged as provisional', () => {
    expect(calculate('paycheque', { province: 'ON', payDate: '2027-01-08' }).text).toContain('2027, provisional');
  });

  test.each([
    { province: 'ON', payDate: '2025-12-31', expected: /^December\s31,\s2025/ },
    { province: 'ON', payDate: '2027-07-01', expected: /^July\s1,\s2027/ },
    { province: 'QC', payDate: '2027-01-08', expected: /^January\s8,\s2027/ },
  ])('$payDate is refused by name in $province', ({ province, payDate, expected }) => {
    expect(calculate('paycheque', { province, payDate }).errors.payDate).toMatch(expected);
  });

  test('the link to the whole year counts back from a 2027 date to the first pay date of 2026', () => {
    // 26 × 14 days earlier.
    const { links } = calculateReport('paycheque', { province: 'ON', payDate: '2027-01-08' });
    expect(links![0].values).toMatchObject({ firstPayDate: '2026-01-09' });
  });

  test('a claim code with no 2027 table is refused', () => {
    const { errors } = calculate('paycheque', { province: 'ON', payDate: '2027-01-08', federalClaimCode: 3 });
    expect(errors).toHaveProperty('federalClaimCode');
  });
});

describe('comparing a stub', () => {
  test.each([
    { stub: { stubCpp: 55.51 }, expected: 'round differently' },
    { stub: { stubFederalTax: 127.41 }, expected: 'both income taxes on one line' },
    { stub: { stubFederalTax: 106.61, additionalTax: 25 }, expected: 'includes the extra tax' },
    { stub: { stubCpp: 61.45 }, expected: 'about $100 more in earnings' },
    { stub: { stubEi: 0 }, expected: 'reached the year’s maximum' },
    // (4,243.87 + 2,303.28) / 52
    { stub: { stubFederalTax: 125.91 }, expected: 'no personal amount claimed' },
    { stub: { stubFederalTax: 81.61, payDate: '2027-01-08' }, expected: 'what the previous rates give' },
    { stub: { stubCpp: 55.5, payDate: '2027-01-08' }, expected: 'what the previous rates give' },
    { stub: { stubFederalTax: 127.41, payDate: '2027-01-08' }, expected: 'what the previous rates give' },
    // 5.95% × (1,000 − 3,500 / 53)
    { stub: { stubCpp: 55.57 }, expected: 'a year with 53 pay dates' },
    { stub: { stubNetPay: 775.79 }, expected: '$25.00 of other deductions' },
    { stub: { stubFederalTax: 91.61, stubNetPay: 790.79 }, expected: 'The differences above explain it' },
  ])('$stub is explained by "$expected"', ({ stub, expected }) => {
    const { note } = calculateReport('paycheque', { ...WEEKLY_CHEQUE, ...stub }).sections[0].lines.at(-1)!;
    expect(createFormatter('en').formatMessage(note!)).toContain(expected);
  });

  test('a correct stub is confirmed', () => {
    const stub = { stubFederalTax: 81.61, stubCpp: 55.5, stubNetPay: 800.79 };
    expect(calculate('paycheque', { ...WEEKLY_CHEQUE, ...stub }).text).toContain('Every line you entered matches');
  });

  test('a single income tax line is compared with both taxes', () => {
    // 132.41 − (81.61 + 45.80)
    expect(calculateValues('paycheque', { ...WEEKLY_CHEQUE, stubFederalTax: 132.41 }).federalTaxDifference).toBe(5);
  });

  test('federal tax is compared alone when provincial tax is entered too', () => {
    const stub = { stubFederalTax: 127.41, stubProvincialTax: 45.8 };
    expect(calculateValues('paycheque', { ...WEEKLY_CHEQUE, ...stub }).federalTaxDifference).toBe(45.8);
  });

  test('only the line that differs shows a difference', () => {
    const values = calculateValues('paycheque', { ...WEEKLY_CHEQUE, stubProvincialTax: 50.8, stubCpp: 55.5 });
    expect(values).toMatchObject({ provincialTaxDifference: 5, cppDifference: 'match' });
  });
});
