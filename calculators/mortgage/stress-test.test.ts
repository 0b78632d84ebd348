import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const ID = 'stress-test';
// The qualifying payment on 400,000 at 7% over 25 years is 2,801.66, so housing costs are 3,351.66.
const APPLICATION = {
  income: 120_000,
  price: 500_000,
  downPayment: '$100000',
  rate: 5,
  propertyTax: '$4800',
  heating: 150,
};

test.each([
  [3, 5.25],
  [3.25, 5.25],
  [3.26, 5.26],
  [4.84, 6.84],
])('a rate of %d qualifies at %d', (rate, qualifyingRate) => {
  expect(calculateValues(ID, { rate }).qualifyingRate).toBe(qualifyingRate);
});

describe('monthly costs', () => {
  test('count half of condo fees and all of site rent', () => {
    expect(calculateValues(ID, { ...APPLICATION, condoFees: 500, siteRent: 100 }).housingCosts).toBe(3701.66);
  });

  test('count 3% of card balances towards TDS only', () => {
    const { gds, tds } = calculateValues(ID, { ...APPLICATION, cardBalances: 10_000, debtPayments: 400 });
    expect([gds, tds]).toEqual([33.5166, 40.5166]);
  });

  test('start with estimates for property tax and heating', () => {
    expect(calculateValues(ID, { price: 600_000 })).toMatchObject({ monthlyPropertyTax: 500, heating: 150 });
  });

  test('include the premium in the qualifying payment', () => {
    // 2,801.66 × 494,000 / 400,000
    expect(calculateValues(ID, { ...APPLICATION, downPayment: '5%' }).qualifyingPayment).toBeCloseTo(3460.05, 1);
  });
});

test('income adds the co-borrower and the counted share of rent', () => {
  expect(
    calculateValues(ID, { income: 60_000, coBorrowerIncome: 48_000, rentalIncome: 1000, rentalIncomeShare: 80 })
      .monthlyIncome,
  ).toBe(9800);
});

test('no income at all is refused', () => {
  expect(calculate(ID, { income: 0 }).errors).toHaveProperty('income');
});

// 39% × 10,000 − 3,351.66 = 548.34; 44% × 10,000 − 3,351.66 = 1,048.34
test.each([
  [{ siteRent: 548.34 }, 'pass'],
  [{ siteRent: 548.35 }, 'fail'],
  [{ debtPayments: 1048.34 }, 'pass'],
  [{ debtPayments: 1048.35 }, 'fail'],
])('at the limit, %o gives %s', (costs, result) => {
  expect(calculateValues(ID, { ...APPLICATION, ...costs }).result).toBe(result);
});

describe('a failure', () => {
  test('names the binding limit', () => {
    expect(calculate(ID, { ...APPLICATION, debtPayments: 1500 }).text).toContain(
      '$451.66 a month over the limit on total debt (TDS)',
    );
  });

  test('offers no debt reduction when housing costs alone are too high', () => {
    expect(calculateValues(ID, { ...APPLICATION, income: 90_000, debtPayments: 1500 })).not.toHaveProperty(
      'requiredDebtReduction',
    );
  });

  test('caused by card balances says how much of them to repay', () => {
    // 40,000 − 1,048.34 / 3% = 5,055.33
    const values = calculateValues(ID, { ...APPLICATION, cardBalances: 40_000 });
    expect([values.requiredCardRepayment, values.requiredDebtReduction]).toEqual([5056, undefined]);
  });

  test('that neither cards nor loans can fix alone combines the two', () => {
    // 1,200 + 3% × 40,000 − 1,048.34 = 1,351.66 over, of which the cards are 1,200
    const values = calculateValues(ID, { ...APPLICATION, cardBalances: 40_000, debtPayments: 1200 });
    expect(values.requiredReductionAfterCards).toBe(151.66);
  });

  test('keeps a down payment entered as a percentage when it lowers the price', () => {
    // (39% × 7,500 − 550) / 2,801.66 × 400,000 / 80%
    expect(calculateValues(ID, { ...APPLICATION, income: 90_000, downPayment: '20%' }).maxPrice).toBeCloseTo(
      423_856,
      -1,
    );
  });

  test('lists only remedies that pass when entered', () => {
    const applicationArbitrary = fc.record({
      income: fc.integer({ min: 20_000, max: 200_000 }),
      price: fc.integer({ min: 500_000, max: 1_200_000 }),
      debtPayments: fc.nat(3000),
      cardBalances: fc.nat(80_000),
      downPayment: fc.constantFrom('$100000', '10%', '20%'),
    });
    fc.assert(
      fc.property(applicationArbitrary, (application) => {
        const values = calculateValues(ID, application);
        fc.pre(values.result === 'fail');
        const reducePayments = (amount: number) => ({ debtPayments: (application.debtPayments - amount).toFixed(2) });
        const remedies = [
          { income: values.requiredIncome },
          values.requiredDownPayment && { downPayment: `$${values.requiredDownPayment}` },
          values.requiredDebtReduction && reducePayments(values.requiredDebtReduction),
          values.requiredCardRepayment && { cardBalances: application.cardBalances - values.requiredCardRepayment },
          values.requiredReductionAfterCards && {
            ...reducePayments(values.requiredReductionAfterCards),
            cardBalances: 0,
          },
          values.maxPrice && { price: values.maxPrice },
        ];
        for (const remedy of remedies.filter(Boolean))
          expect(calculateValues(ID, { ...application, ...remedy }).result).toBe('pass');
      }),
      { numRuns: 50 },
    );
  });
});

describe('an existing owner', () => {
  test('is exempt at renewal, and is assessed at the contract rate', () => {
    expect(calculateValues(ID, { purpose: 'renewal', loanAmount: 400_000, rate: 5 })).toMatchObject({
      result: 'exempt',
      qualifyingPayment: 2326.42,
    });
  });

  test('is told the largest refinance that passes', () => {
    // (39% × 7,500 − 550) / 2,801.66 × 400,000
    expect(
      calculateValues(ID, { ...APPLICATION, purpose: 'refinance', loanAmount: 400_000, income: 90_000 }).maxPrincipal,
    ).toBe(339_084);
  });

  test('is never offered a refinance above 80% of the home value', () => {
    expect(calculateValues(ID, { ...APPLICATION, purpose: 'refinance', loanAmount: 300_000 }).maxPrincipal).toBe(
      400_000,
    );
  });

  test('cannot refinance above 80% of the home value', () => {
    expect(calculate(ID, { purpose: 'refinance', price: 500_000, loanAmount: 400_001 }).errors).toHaveProperty(
      'loanAmount',
    );
  });
});
