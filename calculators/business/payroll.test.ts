import { expect, test } from 'vitest';

import { calculateReport, calculateValues } from '@/test/support/calculate';
import { followLink } from '@/test/support/follow-link';

test('an Ontario employer adds CPP and 1.4 times the EI premium', () => {
  // 60,000 + 5.95% × 56,500 + 1.4 × 1.63% × 60,000
  expect(calculateValues('payroll', { province: 'ON', salary: 60_000 }).yearlyCost).toBe(64_730.95);
});

test('a Quebec employer adds QPP, QPIP, the health services fund and labour standards', () => {
  const values = calculateValues('payroll', { province: 'QC', salary: 60_000 });
  expect(values).toMatchObject({ cpp: 3559.5, ei: 1092, qpip: 361.2, healthFund: 990, labourStandards: 36 });
});

test.each([
  { province: 'ON', salary: 1_000_000, payrollTax: 0 },
  { province: 'ON', salary: 1_200_000, payrollTax: 3900 }, // 1.95% × 200,000
  { province: 'ON', salary: 6_000_000, payrollTax: 117_000 }, // no exemption
  { province: 'BC', salary: 1_200_000, payrollTax: 11_700 }, // 5.85% × 200,000
  { province: 'BC', salary: 2_000_000, payrollTax: 39_000 }, // 1.95% of all
  { province: 'MB', salary: 3_000_000, payrollTax: 21_500 }, // 4.3% × 500,000
  { province: 'NL', salary: 3_000_000, payrollTax: 20_000 }, // 2% × 1,000,000
  { province: 'AB', salary: 3_000_000, payrollTax: 0 },
])('a payroll of $salary owes $payrollTax in $province', ({ payrollTax, ...inputs }) => {
  expect(calculateValues('payroll', inputs).payrollTax).toBe(payrollTax);
});

test('an employee is charged the payroll tax that their salary adds', () => {
  // 1.95% × (980,000 + 60,000 − 1,000,000)
  expect(calculateValues('payroll', { province: 'ON', salary: 60_000, otherPayroll: 980_000 }).payrollTax).toBe(780);
});

test.each([
  { isPrimarySector: false, healthFund: 72_600 }, // 1.2662 + 3 × 0.3838 = 2.42%
  { isPrimarySector: true, healthFund: 64_200 }, // 0.8074 + 3 × 0.4426 = 2.14%
])(
  'the health services fund rate is rounded when isPrimarySector is $isPrimarySector',
  ({ isPrimarySector, healthFund }) => {
    expect(calculateValues('payroll', { province: 'QC', salary: 3_000_000, isPrimarySector }).healthFund).toBe(
      healthFund,
    );
  },
);

test('a remittance holds both shares of CPP and EI', () => {
  // 2 × 5.95% × (2,000 − 134.61); 32.60 + 1.4 × 32.60
  expect(calculateValues('payroll', { province: 'ON', salary: 52_000 })).toMatchObject({
    craCpp: 221.98,
    craEi: 78.24,
  });
});

test('QPP goes to Revenu Québec', () => {
  // 2 × 6.3% × (2,000 − 134.61)
  expect(calculateValues('payroll', { province: 'QC', salary: 52_000 }).revenuQuebecCpp).toBe(235.04);
});

test('Nunavut’s payroll tax goes to the territory', () => {
  expect(calculateValues('payroll', { province: 'NU', salary: 52_000 }).territoryTotal).toBe(40);
});

test.each(['BC', 'QC', 'NU'])('the linked paycheque has the same net pay in %s', (province) => {
  const report = calculateReport('payroll', {
    province,
    frequency: 'semiMonthly',
    isEiExempt: true,
    payDate: '2026-08-14',
  });
  const netPay = report.sideFigures!.find(({ key }) => key === 'netPay')!;
  expect(followLink(report, 'paycheque').headline.figure.value).toBe(netPay.figure.value);
});
