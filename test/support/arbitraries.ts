import fc from 'fast-check';

import { PROVINCE_CODES } from '@/constants/provinces';
import type { Cents } from '@/engine/money';

export const provinceArbitrary = fc.constantFrom(...PROVINCE_CODES);

export function createCentsArbitrary(maxDollars: number, minDollars = 0) {
  return fc.integer({ min: minDollars * 100, max: maxDollars * 100 }) as fc.Arbitrary<Cents>;
}
