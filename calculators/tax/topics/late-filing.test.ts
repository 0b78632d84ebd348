import { expect, test } from 'vitest';

import type { RequestInputs } from '@/dev/calc/request-inputs';
import { calculateValues } from '@/test/support/calculate';

const calculateCharges = (inputs: RequestInputs) =>
  calculateValues('late-filing', { province: 'ON', balance: 10_000, ...inputs });

test.each([
  { filingDate: '2027-04-30', penalty: 0 },
  { filingDate: '2027-05-01', penalty: 500 },
  { filingDate: '2027-05-30', penalty: 500 },
  { filingDate: '2027-05-31', penalty: 600 },
  { filingDate: '2030-01-01', penalty: 1700 },
])('filing on $filingDate has a penalty of $penalty', ({ filingDate, penalty }) => {
  expect(calculateCharges({ filingDate }).penalty).toBe(penalty);
});

test('the repeat penalty reaches half the balance', () => {
  // 10% + 20 × 2%
  expect(calculateCharges({ filingDate: '2030-01-01', repeatPenalty: true }).penalty).toBe(5000);
});

test('a self-employed person who files on June 15 pays interest from May 1 and no penalty', () => {
  // 10,000 × ((1 + 0.07 / 365)^46 − 1)
  expect(calculateCharges({ filingDate: '2027-06-15', selfEmployed: true })).toMatchObject({
    penalty: 0,
    interest: 88.6,
  });
});

test('a balance paid on time has no charge however late the return is', () => {
  expect(calculateCharges({ filingDate: '2027-12-01', paymentDate: '2027-04-30' }).cost).toBe(0);
});

test('Revenu Québec charges its own penalty, without the federal repeat scale', () => {
  const values = calculateCharges({
    province: 'QC',
    quebecBalance: 4000,
    filingDate: '2027-07-10',
    repeatPenalty: true,
  });
  expect(values).toMatchObject({ federalPenalty: 1400, quebecPenalty: 280 });
});

test('interest on the penalty runs from the filing deadline rather than the payment deadline', () => {
  // 500 × ((1 + 0.07 / 365)^20 − 1), for June 16 to July 5
  expect(calculateCharges({ filingDate: '2027-07-05', selfEmployed: true }).federalPenaltyInterest).toBe(1.92);
});
