import { describe, expect, test } from 'vitest';

import type { RequestInputs } from '@/dev/calc/request-inputs';
import { calculateReport } from '@/test/support/calculate';

function getLinkValues(sourceId: string, targetId: string, inputs: RequestInputs) {
  return calculateReport(sourceId, inputs).links!.find(({ calculatorId }) => calculatorId === targetId)!.values;
}

test('a refinance is stress-tested at the new rate', () => {
  expect(getLinkValues('refinance', 'stress-test', { rate: 6, newRate: 4 }).rate).toBe(0.04);
});

describe('closing costs', () => {
  const RATE = { rate: 4.2, rateType: 'variable' };
  const EXPECTED = { rate: 0.042, rateType: 'variable' };

  test('receive the rate from the stress test', () => {
    expect(getLinkValues('stress-test', 'closing-costs', RATE)).toMatchObject(EXPECTED);
  });

  test('pass the rate on to the payment', () => {
    expect(getLinkValues('closing-costs', 'mortgage-payment', RATE)).toMatchObject(EXPECTED);
  });

  test('do not pass on a blank rate', () => {
    expect(getLinkValues('closing-costs', 'mortgage-payment', {})).not.toHaveProperty('rate');
  });
});

describe('the amortization carried to a renewal after 5 of 25 years', () => {
  const LOAN = { basis: 'loan', loanAmount: 300_000, rate: 0, amortizationYears: 25, termYears: 5 };
  const getYearsLeft = (inputs: RequestInputs) =>
    getLinkValues('mortgage-payment', 'mortgage-renewal', { ...LOAN, ...inputs }).amortizationYears;

  test.each(['monthly', 'semiMonthly', 'biweekly', 'weekly'])('is 20 years with %s payments', (frequency) => {
    expect(getYearsLeft({ rate: 5, frequency })).toBe(20);
  });

  test('is shortened by prepayments', () => {
    // (300,000 − 60 × 1,000 − 60,000) / 12,000
    expect(getYearsLeft({ lumpSum: 60_000 })).toBe(15);
  });

  test('is shortened by accelerated payments', () => {
    // (300,000 − 130 × 500) / 12,000
    expect(getYearsLeft({ frequency: 'acceleratedBiweekly' })).toBe(19.58);
  });
});
