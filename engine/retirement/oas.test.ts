import { expect, test } from 'vitest';

import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { toCents } from '../money';
import { calculateOasPension, FULL_OAS_CLAIM } from './oas';

test.each(oldAgeSecurityTable.quarters)('the increase at 75 reproduces the table amount for $id', (quarter) => {
  expect(calculateOasPension(quarter, { ...FULL_OAS_CLAIM, age75plus: true }).monthly).toBe(
    toCents(quarter.pensionFrom75),
  );
});
