import { describe, expect, test } from 'vitest';

import { calculateReport } from '@/test/support/calculate';
import { followLink } from '@/test/support/follow-link';

describe.each(['ON', 'QC'])('a couple near the OAS threshold in %s', (province) => {
  const inputs = {
    province,
    hasDrugPlan: true,
    age: 76,
    cppBenefits: 14_000,
    pensionIncome: 48_000,
    rrifIncome: 22_000,
    eligibleDividends: 6000,
    otherIncome: 1500,
    hasSpouse: true,
    spouseAge: 68,
    spouseOasReceived: 7000,
    spouseCppBenefits: 6000,
    spouseEmploymentIncome: 12_000,
    spouseCapitalGains: 3000,
  };

  test.each([
    { path: ['pension-splitting'] },
    { path: ['oas-clawback', 'pension-splitting'] },
    { path: ['pension-splitting', 'oas-clawback', 'pension-splitting'] },
  ])('loses no figure on the way through $path', ({ path }) => {
    const report = [...path, 'retirement-income'].reduce(followLink, calculateReport('retirement-income', inputs));
    expect(report.headline).toEqual(calculateReport('retirement-income', { ...inputs, splitPension: true }).headline);
  });

  test('has grossed-up dividends counted in the clawback', () => {
    // 15% × (9,899.46 + 14,000 + 48,000 + 22,000 + 6,000 × 1.38 + 1,500 − 95,323)
    const report = followLink(calculateReport('retirement-income', inputs), 'oas-clawback');
    expect(report.headline.figure.value).toBe(125_347);
  });
});

test('a net income with listed sources leaves the clawback as other income', () => {
  const inputs = { netIncome: 100_000, oasReceived: 9000, pensionIncome: 80_000, hasSpouse: true };
  expect(calculateReport('oas-clawback', inputs).links![0]!.values).toMatchObject({
    netIncome: 0,
    otherIncome: 1_100_000,
  });
});
