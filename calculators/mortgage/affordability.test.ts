import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUYER_HISTORIES } from '@/engine/mortgage/buyer';
import { calculate, calculateValues } from '@/test/support/calculate';

const ID = 'affordability';

test('income limits the price to the present value of the largest payment', () => {
  // 39% × 7,500 − 400 − 150 = 2,375. At 7%, the payment on 339,085 is 2,375.0048, which rounds to that.
  expect(calculateValues(ID, { income: 90_000, downPayment: 200_000, rate: 5, propertyTax: '$4800' }).maxPrice).toBe(
    539_085,
  );
});

test.each([
  [20_000, 400_000],
  [50_000, 750_000],
  [200_000, 1_499_999],
  [400_000, 2_000_000],
])('with ample income, %d down buys at most %d', (downPayment, maxPrice) => {
  const { values, text } = calculate(ID, { income: 1_000_000, downPayment });
  expect(values.maxPrice).toBe(maxPrice);
  expect(text).toContain('Your down payment sets the limit');
});

test('a repeat buyer who asks for 30 years gets an insured loan over 25 when that buys more', () => {
  const { values, text } = calculate(ID, { income: 1_000_000, downPayment: 50_000, amortizationYears: 30 });
  expect(values.maxPrice).toBe(750_000);
  expect(text).toMatch(/This price uses 25\syears/);
});

test('debts above the TDS limit leave no mortgage', () => {
  expect(calculateValues(ID, { income: 60_000, debtPayments: 2200 }).result).toBe('noMortgage');
});

test('take-home pay is the annual net divided by 12', () => {
  // 80,000 in Ontario keeps 60,302.62.
  expect(calculateValues(ID, { income: 80_000, province: 'ON' }).takeHomePay).toBe(5025.22);
});

test('the highest price passes the stress test, and a price 1,000 higher does not', () => {
  const applicantArbitrary = fc.record({
    income: fc.integer({ min: 40_000, max: 500_000 }),
    downPayment: fc.integer({ min: 5000, max: 500_000 }),
    rate: fc.nat(900).map((basisPoints) => basisPoints / 100),
    amortizationYears: fc.constantFrom(10, 25, 30),
    buyer: fc.constantFrom(...BUYER_HISTORIES),
    debtPayments: fc.nat(1500),
    condoFees: fc.nat(800),
    propertyTax: fc.constantFrom('1%', '$4000'),
  });
  fc.assert(
    fc.property(applicantArbitrary, (applicant) => {
      const { maxPrice } = calculateValues(ID, applicant);
      fc.pre(maxPrice !== undefined);
      const passesStressTest = (price: number) =>
        [applicant.amortizationYears, Math.min(25, applicant.amortizationYears)].some((amortizationYears) => {
          const application = { ...applicant, price, amortizationYears, downPayment: `$${applicant.downPayment}` };
          return calculate('stress-test', application).values.result === 'pass';
        });
      expect([passesStressTest(maxPrice), passesStressTest(maxPrice + 1000)]).toEqual([true, false]);
    }),
  );
});
