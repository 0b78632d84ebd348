import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createCentsArbitrary, provinceArbitrary } from '@/test/support/arbitraries';

import { getMaxPensionSplit } from '../income-tax';
import { multiplyCents, toCents } from '../money';
import { evaluatePensionSplit, findBestPensionSplit } from './pension-splitting';

const retireeArbitrary = fc.record({
  age: fc.integer({ min: 60, max: 85 }),
  pensionIncome: createCentsArbitrary(120_000),
  rrifIncome: createCentsArbitrary(40_000),
  oasPension: createCentsArbitrary(10_000),
  otherIncome: createCentsArbitrary(40_000),
});
const coupleArbitrary = fc.record({ province: provinceArbitrary, person: retireeArbitrary, spouse: retireeArbitrary });

test('the best split never costs more than no split', () => {
  fc.assert(
    fc.property(coupleArbitrary, (couple) => {
      expect(evaluatePensionSplit(couple, findBestPensionSplit(couple)).saving).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('the best split is within $20 of the best whole percentage in either direction', () => {
  const shares = Array.from({ length: 51 }, (_, index) => index / 50);
  fc.assert(
    fc.property(coupleArbitrary, (couple) => {
      const transfers = shares.flatMap((share) => [
        multiplyCents(getMaxPensionSplit(couple.person), share),
        multiplyCents(getMaxPensionSplit(couple.spouse), -share),
      ]);
      const scannedSaving = Math.max(...transfers.map((transfer) => evaluatePensionSplit(couple, transfer).saving));
      const { saving } = evaluatePensionSplit(couple, findBestPensionSplit(couple));
      expect(scannedSaving - saving).toBeLessThan(toCents(20));
    }),
    { numRuns: 30 },
  );
});
