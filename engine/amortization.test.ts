import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  amortizeLoan,
  buildLedger,
  calculatePayment,
  calculatePayoff,
  calculatePresentValue,
  getAnnualRate,
  getPeriodicRate,
  sumLedgerRows,
} from './amortization';
import { type Cents, maxCents, multiplyCents, roundToCents, toCents, ZERO_CENTS } from './money';

describe('getPeriodicRate', () => {
  test('compounds six monthly periods to half of a semi-annual rate', () => {
    expect((1 + getPeriodicRate(0.05, 2, 12)) ** 6).toBeCloseTo(1.025, 12);
  });

  test('is inverted by getAnnualRate', () => {
    expect(getAnnualRate(getPeriodicRate(0.0475, 2, 26), 2, 26)).toBeCloseTo(0.0475, 12);
  });
});

describe('calculatePayment', () => {
  test('matches the FCAC example of $100,000 at 5% over 25 years', () => {
    expect(calculatePayment(toCents(100_000), getPeriodicRate(0.05, 2, 12), 300)).toBe(toCents(581.6));
  });

  test('divides the principal evenly at a rate of zero', () => {
    expect(calculatePayment(toCents(120_000), 0, 120)).toBe(toCents(1000));
  });

  test('stays finite at a rate too small to change 1 + rate', () => {
    expect(calculatePayment(toCents(120_000), 1e-20, 120)).toBe(toCents(1000));
  });
});

describe('calculatePresentValue', () => {
  test('discounts each payment', () => {
    // 121 / 1.1 + 121 / 1.21
    expect(calculatePresentValue(toCents(121), 0.1, 2)).toBe(toCents(210));
  });
});

describe('buildLedger', () => {
  test('applies a prepayment to principal and reduces the last payment', () => {
    const getPrepayment = (paymentNumber: number) => (paymentNumber === 1 ? toCents(300) : ZERO_CENTS);
    const { rows } = buildLedger(
      { principal: toCents(1000), periodicRate: 0.01, payment: toCents(400), getPrepayment },
      3,
    );
    expect(rows).toEqual([
      { payment: 70_000, interest: 1000, principal: 69_000, balance: 31_000 },
      { payment: 31_310, interest: 310, principal: 31_000, balance: 0 },
    ]);
  });

  test('repays exactly the principal within the period count', () => {
    const principals = fc.integer({ min: 1, max: 1e11 }).map(roundToCents);
    const rates = fc.double({ min: 0, max: 0.05, noNaN: true });
    fc.assert(
      fc.property(principals, rates, fc.integer({ min: 1, max: 1560 }), (principal, periodicRate, periodCount) => {
        const { rows, totalInterest, totalPaid } = amortizeLoan(principal, periodicRate, periodCount);
        expect(rows.length).toBeLessThanOrEqual(periodCount);
        expect(sumLedgerRows(rows)).toEqual({ payment: totalPaid, interest: totalInterest, principal, balance: 0 });
      }),
    );
  });
});

describe('calculatePayoff', () => {
  test('takes 72 months for $1,000 at 19.9% paying 5%, as the Office de la protection du consommateur publishes', () => {
    const getMinimumPayment = (openingBalance: Cents) => maxCents(toCents(10), multiplyCents(openingBalance, 0.05));
    const payoff = calculatePayoff(
      { principal: toCents(1000), periodicRate: 0.199 / 12, payment: getMinimumPayment },
      12,
    );
    expect(payoff).toHaveProperty('rows.length', 72);
  });

  test('reports a payment equal to the interest as never paid off', () => {
    const payoff = calculatePayoff({ principal: toCents(10_000), periodicRate: 0.02, payment: toCents(200) }, 12);
    expect(payoff).toEqual({ outcome: 'neverPaidOff', firstInterest: toCents(200) });
  });

  test.each([
    [1200, 'paidOff'],
    [1201, 'exceedsLimit'],
  ])('reports $%d at $1 a month as %s', (dollars, outcome) => {
    expect(calculatePayoff({ principal: toCents(dollars), periodicRate: 0, payment: toCents(1) }, 12).outcome).toBe(
      outcome,
    );
  });
});
