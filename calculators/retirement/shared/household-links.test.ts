import { describe, expect, test } from 'vitest';

import type { Report } from '@/calculators/model';
import { createOpeningDraft } from '@/calculators/model/opening-draft';
import { runCalculator } from '@/calculators/model/run-calculator';
import { findCalculator } from '@/calculators/registry';
import { calculateReport, TEST_TODAY } from '@/test/support/calculate';

/** Opens a link as the screen does, with every example cleared. */
function followLink(report: Report, calculatorId: string): Report {
  const calculator = findCalculator(calculatorId)!;
  const { values } = report.links!.find((link) => link.calculatorId === calculatorId)!;
  const draft = createOpeningDraft(calculator.inputs, {}, { values, hasUserFigures: true });
  const calculation = runCalculator(calculator, draft, { today: TEST_TODAY, province: 'BC', numberFormat: 'en' });
  expect(calculation.errors).toEqual({});
  return calculation.report!;
}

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
