import { expect, test } from 'vitest';

import { calculateValues } from '@/test/support/calculate';

const ID = 'mortgage-prepayment';
const MORTGAGE = { balance: 100_000, rate: 5, amortizationYears: 25, extraPerPayment: 0 };

test('an extra 100 a month ends the mortgage after 226 payments', () => {
  // ceil(−ln(1 − 100,000 × i / 681.60) / ln(1 + i)), with i = 1.025^(1/6) − 1
  expect(calculateValues(ID, { ...MORTGAGE, extraPerPayment: 100 })).toMatchObject({
    paymentCount: 226,
    monthsSaved: 74,
  });
});

test('a lump sum of the whole balance leaves one month of interest', () => {
  // 100,000 × i
  expect(calculateValues(ID, { ...MORTGAGE, lumpSum: 100_000 })).toMatchObject({
    paymentCount: 1,
    totalInterest: 412.39,
  });
});

test('no prepayment saves nothing', () => {
  expect(calculateValues(ID, MORTGAGE)).toMatchObject({ interestSaved: 0, monthsSaved: 0 });
});
