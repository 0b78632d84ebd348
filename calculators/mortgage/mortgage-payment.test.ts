import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import type { LineChart } from '@/calculators/model';
import { toCents } from '@/engine/money';
import { PAYMENT_FREQUENCIES } from '@/engine/mortgage/repayment';
import { calculate, calculateReport, calculateValues } from '@/test/support/calculate';

const ID = 'mortgage-payment';
const PURCHASE = { price: 500_000, downPayment: '20%', rate: 5, amortizationYears: 25 };

describe('payment', () => {
  // Regular: 400,000 × i / (1 − (1 + i)^(−25n)), with i = 1.025^(2/n) − 1. Accelerated: 2,326.42 / 2 or / 4.
  test.each([
    ['monthly', 2326.42],
    ['semiMonthly', 1162.01],
    ['biweekly', 1072.54],
    ['weekly', 536.02],
    ['acceleratedBiweekly', 1163.21],
    ['acceleratedWeekly', 581.61],
  ])('%s is %d', (frequency, payment) => {
    expect(calculateValues(ID, { ...PURCHASE, frequency }).payment).toBe(payment);
  });

  test('a variable rate compounds monthly by default', () => {
    // i = 0.05 / 12
    expect(calculateValues(ID, { ...PURCHASE, rateType: 'variable' }).payment).toBe(2338.36);
  });

  test('a variable rate can compound semi-annually', () => {
    expect(calculateValues(ID, { ...PURCHASE, rateType: 'variable', variableCompounding: 'semiAnnual' }).payment).toBe(
      2326.42,
    );
  });

  test('the trigger rate is the rate at which the payment is all interest', () => {
    // 2,338.36 × 12 / 400,000
    expect(calculateValues(ID, { ...PURCHASE, rateType: 'variable' }).triggerRate).toBeCloseTo(7.015, 3);
  });

  test('at 0% the last payment takes the remainder', () => {
    // 400,000 − 299 × 1,333.33
    expect(calculateValues(ID, { ...PURCHASE, rate: 0 })).toMatchObject({
      payment: 1333.33,
      finalPayment: 1334.33,
      totalInterest: 0,
    });
  });

  test('the balance at term is within 50 cents of the FCAC example', () => {
    expect(calculateValues(ID, { basis: 'loan', loanAmount: 100_000, rate: 5 }).balanceAtTerm).toBeCloseTo(88_507.5, 0);
  });

  test('the premium is financed but its sales tax is not', () => {
    // 475,000 × 4% = 19,000; × 8% = 1,520
    expect(calculateValues(ID, { ...PURCHASE, downPayment: '5%', province: 'ON' })).toMatchObject({
      principal: 494_000,
      premiumTax: 1520,
    });
  });
});

describe('prepayments on 120,000 at 0% over 10 years', () => {
  const loan = { basis: 'loan', loanAmount: 120_000, rate: 0, amortizationYears: 10 };

  test.each([
    [{ extraPerPayment: 200 }, 100],
    [{ annualLumpSum: 12_000 }, 60],
    [{ lumpSum: 30_000, lumpSumYear: 2 }, 90],
  ])('%o ends after %d payments', (prepayments, paymentCount) => {
    expect(calculateValues(ID, { ...loan, ...prepayments })).toMatchObject({
      paymentCount,
      monthsSaved: 120 - paymentCount,
    });
  });

  test('a lump sum after the last payment is refused', () => {
    expect(calculate(ID, { ...loan, lumpSum: 1000, lumpSumYear: 10 }).errors).toHaveProperty('lumpSumYear');
  });
});

describe('refusals', () => {
  test('5% down on 1,600,000 says that insurance is unavailable and names the minimum', () => {
    expect(calculate(ID, { price: 1_600_000, downPayment: '5%' }).errors.downPayment).toMatch(
      /unavailable.+minimum is 20%: \$320,000/,
    );
  });

  test('a down payment below the minimum offers the minimum as a correction', () => {
    // 5% × 500,000 + 10% × 200,000
    const { calculation } = calculate(ID, { price: 700_000, downPayment: '5%' });
    expect(calculation?.rejection?.correction?.value).toEqual({ mode: 'amount', value: toCents(45_000) });
  });

  test('a down payment of the whole price is refused', () => {
    expect(calculate(ID, { downPayment: '100%' }).errors).toHaveProperty('downPayment');
  });

  test.each([0, 31])('an amortization of %d years is refused', (amortizationYears) => {
    expect(calculate(ID, { amortizationYears }).errors).toHaveProperty('amortizationYears');
  });
});

describe('schedule', () => {
  const loanArbitrary = fc.record({
    basis: fc.constant('loan'),
    loanAmount: fc.integer({ min: 100, max: 300_000_000 }).map((cents) => cents / 100),
    rate: fc.nat(1500).map((basisPoints) => basisPoints / 100),
    amortizationYears: fc.integer({ min: 1, max: 30 }),
    frequency: fc.constantFrom(...PAYMENT_FREQUENCIES),
    rateType: fc.constantFrom('fixed', 'variable'),
    extraPerPayment: fc.constantFrom(0, 125),
    annualLumpSum: fc.constantFrom(0, 10_000),
  });

  test('principal sums to the loan and the last balance is zero', () => {
    fc.assert(
      fc.property(loanArbitrary, (loan) => {
        const { rows } = calculateReport(ID, loan).buildSchedule!();
        expect(rows.reduce((total, row) => total + row.principal, 0)).toBe(toCents(loan.loanAmount));
        expect(rows.at(-1)?.balance).toBe(0);
      }),
    );
  });

  test('the card, chart and schedule agree to the cent', () => {
    fc.assert(
      fc.property(loanArbitrary, (loan) => {
        const values = calculateValues(ID, loan);
        const report = calculateReport(ID, loan);
        const { rows, periodsPerYear } = report.buildSchedule!();
        const [, ...chartBalances] = (report.buildCharts!()[0] as LineChart).series[0].values;
        const yearEndRows = rows.filter((_, index) => (index + 1) % periodsPerYear === 0 || index === rows.length - 1);

        // With prepayments, the chart continues at zero until the original payoff year.
        expect(chartBalances.slice(0, yearEndRows.length)).toEqual(yearEndRows.map((row) => row.balance));
        expect(toCents(values.balanceAtTerm)).toBe(chartBalances[4] ?? 0);
        expect(toCents(values.totalInterest)).toBe(rows.reduce((total, row) => total + row.interest, 0));
        expect(values.paymentCount).toBe(rows.length);
      }),
    );
  });

  test.each([
    ['monthly', ['2027-02-28', '2027-03-31']],
    ['semiMonthly', ['2027-02-15', '2027-02-28']],
    ['biweekly', ['2027-02-14', '2027-02-28']],
  ])('%s payments after a closing on January 31 fall on %j', (frequency, dates) => {
    const { rows } = calculateReport(ID, { frequency, closingDate: '2027-01-31' }).buildSchedule!();
    expect(rows.slice(0, 2).map((row) => row.date)).toEqual(dates);
  });
});
