import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { oldAgeSecurityTable } from '@/rates/old-age-security';
import { createCentsArbitrary } from '@/test/support/arbitraries';

import { addCents, toCents, ZERO_CENTS } from '../money';
import { calculateGis, findGisIncomeLimit } from './gis';

const SITUATIONS = ['single', 'spouseHasOas', 'spouseNoOas', 'allowance', 'survivorAllowance'] as const;

describe.each(oldAgeSecurityTable.quarters)('$id', (quarter) => {
  test.each(SITUATIONS)('the formula for %s ends at the income limit of the table', (situation) => {
    expect(findGisIncomeLimit({ quarter, situation, missingOas: ZERO_CENTS })).toBe(
      toCents(quarter.incomeLimits[situation]),
    );
  });
});

test('more income never raises the benefit or makes it negative', () => {
  const claimArbitrary = fc.record({
    quarter: fc.constantFrom(...oldAgeSecurityTable.quarters),
    situation: fc.constantFrom(...SITUATIONS, 'spouseHasAllowance'),
    missingOas: createCentsArbitrary(630),
  });
  fc.assert(
    fc.property(claimArbitrary, createCentsArbitrary(70_000), createCentsArbitrary(5000), (claim, income, increase) => {
      const { monthly } = calculateGis(claim, addCents(income, increase));
      expect(monthly).toBeLessThanOrEqual(calculateGis(claim, income).monthly);
      expect(monthly).toBeGreaterThanOrEqual(0);
    }),
  );
});
