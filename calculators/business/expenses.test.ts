import { expect, test } from 'vitest';

import { calculate, calculateValues } from '@/test/support/calculate';

const VEHICLE_YEAR = { businessKm: 15_000, personalKm: 5000, fuel: 3000, insurance: 2000, repairs: 1000 };
const COMPANY_CAR = { situation: 'companyCar', vehicleCost: 50_000 };
const WORK_SPACE = { province: 'AB', workArea: 100, homeArea: 1000, rent: 18_000, utilities: 3000, income: 90_000 };

test('the self-employed deduct the business share of costs, and parking in full', () => {
  // 75% × 6,000 + 200
  expect(calculateValues('vehicle-expenses', { ...VEHICLE_YEAR, parking: 200 }).deduction).toBe(4700);
});

test('vehicle loan interest is limited by the day', () => {
  // 350 × 365 / 30
  expect(calculateValues('vehicle-expenses', { interest: 6000 }).interest).toBe(4258.33);
});

test.each([
  { listPrice: 45_000, allowed: 15_123.17 }, // 1,100 × 1.13 × 365 / 30
  { listPrice: 90_000, allowed: 9176.47 }, // 18,000 × 39,000 / (0.85 × 90,000)
])('lease payments of 18,000 on a list price of $listPrice are limited to $allowed', ({ listPrice, allowed }) => {
  const inputs = { province: 'ON', ownership: 'leased', leasePayments: 18_000, listPrice };
  expect(calculateValues('vehicle-expenses', inputs).leasePayments).toBe(allowed);
});

test.each([
  { province: 'ON', allowance: 5660 }, // 5,000 × 0.73 + 3,000 × 0.67
  { province: 'YT', allowance: 5980 }, // 5,000 × 0.77 + 3,000 × 0.71
])('the allowance for 8,000 km is $allowance in $province', ({ province, allowance }) => {
  expect(
    calculateValues('vehicle-expenses', { situation: 'allowance', businessKm: 8000, province }).taxFreeAllowance,
  ).toBe(allowance);
});

test('a company car used half for work carries the full standby charge', () => {
  // 2% × 50,000 × 12 + 0.34 × 10,000
  expect(
    calculateValues('vehicle-expenses', { ...COMPANY_CAR, businessKm: 10_000, personalKm: 10_000 }).taxableBenefit,
  ).toBe(15_400);
});

test('a company car used mostly for work gets both reductions', () => {
  // 12,000 × 10,002 / 20,004 = 6,000, plus half of it instead of 3,400.68
  expect(
    calculateValues('vehicle-expenses', { ...COMPANY_CAR, businessKm: 20_000, personalKm: 10_002 }).taxableBenefit,
  ).toBe(9000);
});

test('an employee saves the marginal rate on the work share of home costs', () => {
  // 10% × 21,000; × (20.5% + 10%)
  expect(calculateValues('home-office', { ...WORK_SPACE, worker: 'employee' })).toMatchObject({
    deduction: 2100,
    savings: 640.5,
  });
});

test('a shared space is prorated by the hours of the week', () => {
  // 2,100 × 42 / 168
  expect(calculateValues('home-office', { ...WORK_SPACE, isShared: true, weeklyHours: 42 }).deduction).toBe(525);
});

test.each([
  { worker: 'selfEmployed', deduction: 3100 },
  { worker: 'employee', deduction: 2100 },
])('with mortgage interest, the $worker deduction is $deduction', ({ worker, deduction }) => {
  expect(calculateValues('home-office', { ...WORK_SPACE, worker, mortgageInterest: 10_000 }).deduction).toBe(deduction);
});

test('home office costs above the income carry forward', () => {
  expect(calculateValues('home-office', { ...WORK_SPACE, income: 1500 })).toMatchObject({
    deduction: 1500,
    carriedForward: 600,
  });
});

test('no saving is shown for the self-employed in Quebec, whose deduction differs', () => {
  expect(calculateValues('home-office', { ...WORK_SPACE, province: 'QC' })).not.toHaveProperty('savings');
});

test('a work space larger than the home is rejected', () => {
  expect(calculate('home-office', { workArea: 200, homeArea: 100 }).errors).toHaveProperty('workArea');
});

test('the CRA’s business-use-of-home example gives its published 1,330', () => {
  const costs = { rent: 0, utilities: 2500, maintenance: 350, mortgageInterest: 8000, taxAndInsurance: 2450 };
  expect(calculateValues('home-office', { ...costs, workArea: 18, homeArea: 180, income: 7100 }).deduction).toBe(1330);
});
