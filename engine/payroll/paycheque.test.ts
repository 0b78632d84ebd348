import { describe, expect, test } from 'vitest';

import { toCents, toDollars } from '../money';
import {
  calculateEmployerShares,
  calculatePaycheque,
  type Claim,
  EMPTY_YEAR_TO_DATE,
  type PayInput,
  type YearToDate,
} from '.';

const JANUARY = '2026-01-15';
const JULY = '2026-07-15';

/** Ontario, 1,000 a week, unless overridden. */
function calculateCheque(overrides: Partial<PayInput> = {}, payDate = JANUARY) {
  return calculatePaycheque({ province: 'ON', periodsPerYear: 52, wages: toCents(1000), ...overrides }, payDate);
}

function calculateLines(overrides: Partial<PayInput> = {}, payDate = JANUARY) {
  const { federalTax, provincialTax, payrollTax, contributions, netPay } = calculateCheque(overrides, payDate);
  const { cpp, cpp2, ei, qpip } = contributions;
  const lines = { federalTax, provincialTax, payrollTax, cpp, cpp2, ei, qpip, netPay: { amount: netPay } };
  return Object.fromEntries(Object.entries(lines).map(([key, { amount }]) => [key, toDollars(amount)]));
}

function createYearToDate(dollars: Partial<Record<keyof YearToDate, number>>): YearToDate {
  const entries = Object.entries(dollars).map(([key, amount]) => [key, toCents(amount)]);
  return { ...EMPTY_YEAR_TO_DATE, ...Object.fromEntries(entries) };
}

function createClaim(dollars: number): Claim {
  return { kind: 'amount', amount: toCents(dollars) };
}

describe('recorded government results', () => {
  test('PDOC: Ontario, 1,000 a week', () => {
    expect(calculateLines()).toMatchObject({
      federalTax: 81.61,
      provincialTax: 45.8,
      cpp: 55.5,
      ei: 16.3,
      netPay: 800.79,
    });
  });

  test('PDOC: the same cheque with a 2,500 bonus', () => {
    const lines = calculateLines({ bonus: toCents(2500) }, JULY);
    expect(lines).toMatchObject({ federalTax: 405.09, provincialTax: 165.05, cpp: 204.25, netPay: 2668.56 });
  });

  test('WebRAS and PDOC: Quebec, 1,516.32 in a 27-pay year', () => {
    const lines = calculateLines({ province: 'QC', periodsPerYear: 27, wages: toCents(1516.32) });
    expect(lines).toMatchObject({ cpp: 87.36, qpip: 6.52, ei: 19.71, provincialTax: 104.56, federalTax: 86.25 });
  });
});

describe('contributions', () => {
  test.each([
    { wages: 500, expected: 8.92 },
    { wages: 2000, expected: 98.18 },
  ])('an exact half cent of CPP on $wages rounds as PDOC does', ({ wages, expected }) => {
    expect(calculateLines({ periodsPerYear: 10, wages: toCents(wages) }).cpp).toBe(expected);
  });

  test('an exact half cent of EI rounds up', () => {
    expect(calculateLines({ wages: toCents(350) }).ei).toBe(5.71);
  });

  test('a fraction of a cent of QPP becomes one cent', () => {
    expect(calculateLines({ province: 'QC', wages: toCents(67.31) }).cpp).toBe(0.01);
  });

  test('a first cheque has no second-tier contribution, however high the salary', () => {
    expect(calculateLines({ wages: toCents(10_000) }).cpp2).toBe(0);
  });

  test('the second tier applies only to the part of a cheque past the ceiling', () => {
    // 4% × (74,000 + 1,000 − 74,600)
    expect(calculateLines({ yearToDate: createYearToDate({ pensionable: 74_000 }) }).cpp2).toBe(16);
  });

  test('EI continues past the insurable ceiling until the maximum premium is paid', () => {
    expect(calculateLines({ yearToDate: createYearToDate({ insurable: 70_000, ei: 1120 }) }).ei).toBe(3.07);
  });

  test('a 53-pay year lowers the exemption', () => {
    // 5.95% × (1,000 − 66.03)
    expect(calculateLines({ periodsPerYear: 53 }).cpp).toBe(55.57);
  });

  test('the CPP maximum is prorated by pensionable months', () => {
    // 4,230.45 × 9 / 12 − 3,135.86
    expect(calculateLines({ pensionableMonths: 9, yearToDate: createYearToDate({ cpp: 3135.86 }) }).cpp).toBe(36.98);
  });

  test('plan contributions and dues leave CPP and EI alone', () => {
    const lines = calculateLines({ planContributions: toCents(100), unionDues: toCents(20) });
    expect(lines).toMatchObject({ cpp: 55.5, ei: 16.3 });
  });

  test.each(['nonCashBenefits', 'employerRrsp'])('%s bears CPP but not EI', (key) => {
    expect(calculateLines({ [key]: toCents(100) })).toMatchObject({ cpp: 61.45, ei: 16.3 });
  });

  test('a Quebec employer matches QPP, pays 1.4 times EI and has its own QPIP rate', () => {
    // 6.3% × 932.70; 1.4 × 13.00; 0.602% × 1,000
    expect(calculateEmployerShares(calculateCheque({ province: 'QC' }))).toMatchObject({
      cpp: 5876,
      ei: 1820,
      qpip: 602,
    });
  });
});

describe('income tax', () => {
  test('a TD1 amount is not phased out, unlike claim code 1', () => {
    const wages = toCents(4000);
    expect(calculateLines({ wages, federalClaim: createClaim(16_452) }).federalTax).toBe(786.13);
    expect(calculateLines({ wages }).federalTax).toBe(787.52);
  });

  test('claim code 2 uses the midpoint of its range', () => {
    // (4,243.87 − 14% × (17,868.50 − 16,452)) / 52
    expect(calculateLines({ federalClaim: { kind: 'code', code: 2 } }).federalTax).toBe(77.8);
  });

  test('claim code E still withholds the Ontario Health Premium', () => {
    // 600 / 52
    const exempt = { kind: 'exempt' } as const;
    expect(calculateLines({ federalClaim: exempt, provincialClaim: exempt })).toMatchObject({
      federalTax: 0,
      provincialTax: 11.54,
    });
  });

  test('Ontario dependants can reduce provincial tax to the health premium', () => {
    // The reduction, 2 × (300 + 2 × 554), is more than twice the basic tax. 300 / 52 remains.
    expect(calculateLines({ wages: toCents(600), dependantCount: 2 }).provincialTax).toBe(5.77);
  });

  test('a bonus is withheld at a flat 15% when annual income stays within 5,000', () => {
    const { federalTax, provincialTax } = calculateLines({ wages: toCents(50), bonus: toCents(1000) });
    expect(federalTax + provincialTax).toBe(150);
  });

  test('Quebec withholds 7% of a bonus when annual pay stays within the basic amount', () => {
    expect(calculateLines({ province: 'QC', wages: toCents(300), bonus: toCents(1000) }).provincialTax).toBe(70);
  });

  test('the published whole-dollar constant makes tax decrease just above a bracket threshold', () => {
    // 10.8% × 47,000 = 5,076.00; 12.75% × 47,000.10 − 917 = 5,075.51
    const getAnnualTax = (wages: number) =>
      calculateCheque({ province: 'MB', periodsPerYear: 10, wages: toCents(wages), isCppExempt: true }).provincialTax
        .annual.total;
    expect(getAnnualTax(4700.01) - getAnnualTax(4700)).toBe(-49);
  });

  test('an employer-paid health plan raises Quebec taxable income but not federal', () => {
    // 52 × (1,050 − 27.88)
    const { federalTax, provincialTax } = calculateCheque({
      province: 'QC',
      quebecOnlyBenefits: toCents(50),
      isCppExempt: true,
    });
    expect(federalTax.annual.taxableIncome).toBe(toCents(52_000));
    expect(provincialTax.annual.taxableIncome).toBe(toCents(53_150.24));
  });

  test('the QPP deduction follows the formula where the guide’s example prints 71.24', () => {
    // 95.94 / 6.3 + 56.00
    const yearToDate = createYearToDate({ pensionable: 72_000, cpp: 4383.36 });
    const cheque = calculateCheque({ province: 'QC', periodsPerYear: 26, wages: toCents(4000), yearToDate });
    expect(cheque.pensionDeduction.regular).toBe(toCents(71.23));
  });

  test('union dues do not lower Quebec tax', () => {
    const withDues = calculateLines({ province: 'QC', unionDues: toCents(30) });
    expect(withDues.provincialTax).toBe(calculateLines({ province: 'QC' }).provincialTax);
  });

  test('the labour-sponsored fund credit stops at its yearly maximum', () => {
    // (4,243.87 − 750) / 52
    expect(calculateLines({ annualLabourFundPurchases: toCents(8000) }).federalTax).toBe(67.19);
  });

  test.each(['NT', 'NU'] as const)('%s takes a 2% payroll tax', (province) => {
    expect(calculateLines({ province }).payrollTax).toBe(20);
  });
});

describe('editions', () => {
  test.each([
    { payDate: '2026-06-30', expected: 0.0506 },
    { payDate: '2026-07-01', expected: 0.0614 },
    { payDate: '2027-01-01', expected: 0.056 },
  ])('British Columbia’s lowest rate on $payDate is $expected', ({ payDate, expected }) => {
    const { annual } = calculateCheque({ province: 'BC', wages: toCents(900) }, payDate).provincialTax;
    expect(annual).toMatchObject({ rate: expected, creditRate: expected });
  });

  test.each([
    { wages: 4495.2, expected: 115 },
    { wages: 4495.21, expected: 0 },
  ])('British Columbia’s July reduction is $expected at ten pays of $wages', ({ wages, expected }) => {
    const cheque = calculateCheque(
      { province: 'BC', periodsPerYear: 10, wages: toCents(wages), isCppExempt: true },
      JULY,
    );
    expect(cheque.provincialTax.annual.reduction).toBe(toCents(expected));
  });

  test('Newfoundland and Labrador’s January basic claim rises in July without a new form', () => {
    const cheque = calculateCheque({ province: 'NL', provincialClaim: createClaim(11_188) }, JULY);
    expect(cheque.provincialTax.annual.claimAmount).toBe(toCents(15_000));
  });

  test('Prince Edward Island’s 19% rate starts at 142,520, not 142,250', () => {
    const cheque = calculateCheque({ province: 'PE', periodsPerYear: 10, wages: toCents(14_240), isCppExempt: true });
    expect(cheque.provincialTax.annual.rate).toBe(0.1762);
  });

  test('January 2027 has its own CPP and EI rates, and credits a 4.75 / 5.75 share of CPP', () => {
    // CPP 5.75% × 932.70. Federal: (7,212.08 − 2,363.06 − 14% × 2,303.76 − 14% × 852.80 − 215.60) / 52
    expect(calculateLines({}, '2027-01-08')).toMatchObject({ cpp: 53.63, ei: 16.4, federalTax: 80.61 });
  });

  test('Quebec has no 2027 edition', () => {
    expect(() => calculateCheque({ province: 'QC' }, '2027-01-08')).toThrow(RangeError);
  });
});
