import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

test('the tax owed is that of the person’s bracket, not the rate withheld', () => {
  // 10,000 × (20.5% + 10%), of which 20% is withheld.
  const values = calculateValues('rrsp-withdrawal', { amount: 10_000, employmentIncome: 90_000, province: 'AB' });
  expect(values).toMatchObject({ withheld: 2000, taxOwed: 3050, balanceOwing: 1050, amountKept: 6950 });
});

test('Quebec withholds 14% on top of the reduced federal rate', () => {
  expect(calculateValues('rrsp-withdrawal', { amount: 20_000, province: 'QC' }).withheld).toBe(5800);
});

test('a withdrawal below the basic personal amounts is refunded in full', () => {
  const values = calculateValues('rrsp-withdrawal', { amount: 5000, employmentIncome: 0, province: 'AB' });
  expect(values).toMatchObject({ taxOwed: 0, balanceOwing: -500 });
});

test('a withdrawal above the OAS threshold adds 15% of clawback', () => {
  const inputs = { amount: 10_000, employmentIncome: 0, otherIncome: 100_000, age: 70, oasPension: 9000 };
  expect(calculateValues('rrsp-withdrawal', inputs).oasRepayment).toBe(1500);
});
