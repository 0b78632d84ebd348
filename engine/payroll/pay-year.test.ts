import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';

import { divideCents, toCents } from '../money';
import {
  estimateYearToDate,
  findFinalContributionCheque,
  listPayDates,
  PAY_FREQUENCIES,
  projectPayYear,
  sumCheques,
} from '.';

const CPP_MAXIMUMS = { cpp: 4230.45, cpp2: 416, ei: 1123.07, qpip: 0, employerQpip: 0 };
const QUEBEC_MAXIMUMS = { cpp: 4479.3, cpp2: 416, ei: 895.7, qpip: 442.9, employerQpip: 620.06 };

const payYearArbitrary = fc
  .record({
    province: provinceArbitrary,
    salary: createCentsArbitrary(400_000),
    frequency: fc.constantFrom(...PAY_FREQUENCIES),
    knownPayDate: fc.constantFrom('2026-01-01', '2026-01-02', '2026-01-14'),
  })
  .map(({ province, salary, frequency, knownPayDate }) => {
    const payDates = listPayDates(2026, frequency, knownPayDate);
    return {
      payDates,
      terms: { province, periodsPerYear: payDates.length, wages: divideCents(salary, payDates.length) },
    };
  });

test('a year of cheques never passes a contribution maximum', () => {
  fc.assert(
    fc.property(payYearArbitrary, createCentsArbitrary(100_000), fc.nat(11), ({ terms, payDates }, bonus, index) => {
      const cheques = projectPayYear(terms, payDates, { [index]: { bonus } });
      const maximums = terms.province === 'QC' ? QUEBEC_MAXIMUMS : CPP_MAXIMUMS;
      for (const kind of ['cpp', 'cpp2', 'ei', 'qpip', 'employerQpip'] as const) {
        const total = sumCheques(cheques, ({ contributions }) => contributions[kind].amount);
        expect(total, kind).toBeLessThanOrEqual(toCents(maximums[kind]));
      }
    }),
  );
});

test('the estimated year to date equals the totals that the projection carries', () => {
  fc.assert(
    fc.property(payYearArbitrary, fc.nat(), ({ terms, payDates }, seed) => {
      const cheque = projectPayYear(terms, payDates)[seed % payDates.length];
      expect(estimateYearToDate(terms, cheque.payDate)).toEqual(cheque.input.yearToDate);
    }),
  );
});

test.each([
  // 4,230.45 / 220.84 = 19.2 cheques; 85,000 / 3,846.15 = 22.1; 1,123.07 / 62.69 = 17.9
  { kind: 'cpp', expected: '2026-09-25' },
  { kind: 'cpp2', expected: '2026-11-06' },
  { kind: 'ei', expected: '2026-08-28' },
] as const)('$kind on a biweekly salary of 100,000 ends on $expected', ({ kind, expected }) => {
  const terms = { province: 'ON', periodsPerYear: 26, wages: toCents(3846.15) } as const;
  const cheques = projectPayYear(terms, listPayDates(2026, 'biweekly', '2026-01-02'));
  expect(findFinalContributionCheque(cheques, kind)?.payDate).toBe(expected);
});

test.each([
  { frequency: 'biweekly', knownPayDate: '2026-01-01', expected: 27 },
  { frequency: 'weekly', knownPayDate: '2026-01-01', expected: 53 },
  { frequency: 'biweekly', knownPayDate: '2026-01-02', expected: 26 },
  { frequency: 'semiMonthly', knownPayDate: '2026-01-01', expected: 24 },
] as const)('$frequency pay from $knownPayDate has $expected dates', ({ frequency, knownPayDate, expected }) => {
  expect(listPayDates(2026, frequency, knownPayDate)).toHaveLength(expected);
});

test('pay dates are counted back from a date in a later year', () => {
  expect(listPayDates(2026, 'biweekly', '2027-01-08')[0]).toBe('2026-01-09');
});
