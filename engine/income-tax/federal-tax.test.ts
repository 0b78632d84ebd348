import { describe, expect, test } from 'vitest';

import { calculateSingleReturn, getLineDollars } from '@/test/support/tax-returns';

import { toCents } from '../money';
import { calculateReturn } from './calculate-return';

describe('credits', () => {
  test('the basic amount phases out on net income, not taxable income', () => {
    // Halfway through the phase-out: 14% × (16,452 − 1,623 / 2)
    const { federal } = calculateSingleReturn('AB', {
      otherIncome: toCents(219_961),
      nonCapitalLosses: toCents(100_000),
    });
    expect(getLineDollars(federal, 'basicCredit')).toBe(2189.67);
  });

  test('the age amount shrinks by 15% of income above its threshold', () => {
    // 14% × (9,208 − 15% × 10,000)
    const { federal } = calculateSingleReturn('AB', { age: 65, otherIncome: toCents(56_432) });
    expect(getLineDollars(federal, 'ageCredit')).toBe(1079.12);
  });

  test('business income earns no employment amount', () => {
    // 14% × 4.95% × 46,500
    const { federal } = calculateSingleReturn('AB', { selfEmploymentIncome: toCents(50_000) });
    expect(getLineDollars(federal, 'payrollCredits')).toBe(322.25);
  });

  test.each([
    { key: 'pensionIncome', age: 58, credit: 280 },
    { key: 'rrifIncome', age: 64, credit: 0 },
    { key: 'rrifIncome', age: 65, credit: 280 },
    { key: 'cppBenefits', age: 70, credit: 0 },
    { key: 'otherIncome', age: 70, credit: 0 },
  ])('$key at age $age earns a pension credit of $credit', ({ key, age, credit }) => {
    const { federal } = calculateSingleReturn('AB', { age, [key]: toCents(50_000) });
    expect(getLineDollars(federal, 'pensionCredit')).toBe(credit);
  });

  test('donations earn 33% only against income in the top bracket', () => {
    // 14% × 200 + 33% × 1,000 + 29% × 3,800
    const { federal } = calculateSingleReturn('AB', { otherIncome: toCents(259_482), donations: toCents(5000) });
    expect(getLineDollars(federal, 'donationCredit')).toBe(1460);
  });

  test('the medical threshold is capped', () => {
    // 14% × (5,000 − 2,890)
    const { federal } = calculateSingleReturn('AB', { otherIncome: toCents(150_000), medicalExpenses: toCents(5000) });
    expect(getLineDollars(federal, 'medicalCredit')).toBe(295.4);
  });

  test('credit amounts above the first bracket earn the top-up credit', () => {
    // 7.14% × (14% × (16,452 + 60,000) − 8,193.22)
    const { federal } = calculateSingleReturn('AB', {
      otherIncome: toCents(150_000),
      medicalExpenses: toCents(62_890),
    });
    expect(getLineDollars(federal, 'topUpCredit')).toBe(179.22);
  });

  test('a student uses tuition carried forward first', () => {
    // 3,000 of income is uncovered: 1,000 carried forward, then 2,000 of this year's fees.
    const { tuition } = calculateSingleReturn('BC', {
      otherIncome: toCents(19_452),
      tuition: toCents(8000),
      tuitionCarriedForward: toCents(1000),
    });
    expect(tuition.federal).toEqual({ used: toCents(3000), transferable: toCents(3000), unused: toCents(6000) });
  });
});

describe('families', () => {
  const earner = { otherIncome: toCents(90_000) };

  test('the spouse amount is reduced by the spouse’s net income', () => {
    // 14% × (16,452 − 6,452)
    const { federal } = calculateSingleReturn('AB', earner, { spouse: { otherIncome: toCents(6452) } });
    expect(getLineDollars(federal, 'spouseCredit')).toBe(1400);
  });

  test('a single parent claims one eligible dependant', () => {
    const { federal } = calculateSingleReturn('AB', earner, { children: [{ age: 4 }, { age: 9 }] });
    expect(getLineDollars(federal, 'dependantCredit')).toBe(2303.28);
  });

  test('a spouse transfers the age and pension amounts that they cannot use', () => {
    // 14% × (9,208 + 2,000 − (20,000 − 16,452))
    const { federal } = calculateSingleReturn('AB', earner, { spouse: { age: 70, pensionIncome: toCents(20_000) } });
    expect(getLineDollars(federal, 'spouseTransfer')).toBe(1072.4);
  });

  test('the lower earner deducts child care, up to two-thirds of earned income', () => {
    const { person, spouse } = calculateReturn({
      province: 'AB',
      person: earner,
      spouse: { employmentIncome: toCents(9000) },
      children: [{ age: 3 }],
      childCareExpenses: toCents(10_000),
    });
    expect(getLineDollars(person.income.net, 'childCareDeduction')).toBe(0);
    expect(getLineDollars(spouse!.income.net, 'childCareDeduction')).toBe(6000);
  });

  test('a pension split is limited to half of eligible pension income', () => {
    const { person, spouse } = calculateReturn({
      province: 'AB',
      person: { pensionIncome: toCents(60_000), pensionSplit: toCents(50_000) },
      spouse: {},
    });
    expect([person.netIncome, spouse!.netIncome]).toEqual([toCents(30_000), toCents(30_000)]);
  });

  test('split RRIF income earns no pension credit for a spouse under 65', () => {
    const { spouse } = calculateReturn({
      province: 'AB',
      person: { age: 72, rrifIncome: toCents(60_000), pensionSplit: toCents(30_000) },
      spouse: { age: 60 },
    });
    expect(getLineDollars(spouse!.federal, 'pensionCredit')).toBe(0);
  });
});

describe('benefit repayments', () => {
  const pensioner = { age: 70, oasPension: toCents(9000), otherIncome: toCents(86_323) };

  test('the dividend gross-up counts towards the OAS repayment', () => {
    // 15% × 1.38 × 10,000
    expect(calculateSingleReturn('AB', { ...pensioner, eligibleDividends: toCents(10_000) }).oasRepayment).toBe(
      toCents(2070),
    );
  });

  test('capital losses of other years do not reduce the OAS repayment', () => {
    const result = calculateSingleReturn('AB', {
      ...pensioner,
      capitalGains: toCents(20_000),
      capitalLosses: toCents(20_000),
    });
    expect(result.oasRepayment).toBe(toCents(1500));
  });

  test('the OAS repayment is deducted from income and added to the balance', () => {
    const result = calculateSingleReturn('AB', { ...pensioner, interestIncome: toCents(10_000) });
    expect(result.netIncome).toBe(toCents(105_323 - 1500));
    expect(result.balanceOwing - result.totalTax).toBe(toCents(1500));
  });

  test('EI is repaid before OAS', () => {
    // EI: 30% × 10,000. OAS: 15% × (10,000 − 3,000).
    const result = calculateSingleReturn('AB', { ...pensioner, eiRegularBenefits: toCents(10_000) });
    expect([result.eiRepayment, result.oasRepayment]).toEqual([toCents(3000), toCents(1050)]);
  });
});

describe('minimum tax', () => {
  test('counts a capital gain in full', () => {
    // 20.5% × (1,000,000 − 181,440) − 50% × 14% × 14,829
    expect(calculateSingleReturn('AB', { capitalGains: toCents(1_000_000) }).federalTax).toBe(toCents(166_766.77));
  });

  test('counts 30% of a gain under the lifetime exemption', () => {
    // 20.5% × (300,000 − 181,440) − 1,038.03, and Alberta adds 35% of that.
    const result = calculateSingleReturn('AB', {
      capitalGains: toCents(1_000_000),
      exemptCapitalGains: toCents(1_000_000),
    });
    expect([result.federalTax, result.provincialTax]).toEqual([toCents(23_266.77), toCents(8143.37)]);
  });
});

describe('refundable credits', () => {
  test.each([
    // 27% × (5,000 − 3,000)
    { pay: 5000, benefit: 540 },
    { pay: 20_000, benefit: 1665 },
    // 1,665 − 15% × (30,000 − 265 − 27,392)
    { pay: 30_000, benefit: 1313.55 },
  ])('the workers benefit on pay of $pay is $benefit', ({ pay, benefit }) => {
    const { refundable } = calculateSingleReturn('ON', { employmentIncome: toCents(pay) });
    expect(getLineDollars(refundable, 'workersBenefit')).toBe(benefit);
  });

  test.each([{ age: 18 }, { fullTimeStudyMonths: 4 }])('there is no workers benefit with %o', (facts) => {
    expect(calculateSingleReturn('ON', { employmentIncome: toCents(20_000), ...facts }).refundableCredits).toBe(0);
  });

  test('the medical supplement is 25% of the medical amount', () => {
    // 25% × (2,595.05 − 3% × 19,835)
    const { refundable } = calculateSingleReturn('ON', {
      employmentIncome: toCents(20_000),
      medicalExpenses: toCents(2595.05),
    });
    expect(getLineDollars(refundable, 'medicalSupplement')).toBe(500);
  });
});
