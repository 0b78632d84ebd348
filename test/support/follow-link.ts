import { expect } from 'vitest';

import type { Report } from '@/calculators/model';
import { createOpeningDraft } from '@/calculators/model/opening-draft';
import { runCalculator } from '@/calculators/model/run-calculator';
import { findCalculator } from '@/calculators/registry';

import { TEST_TODAY } from './calculate';

/** Opens a link as the screen does, with every example cleared. */
export function followLink(report: Report, calculatorId: string): Report {
  const calculator = findCalculator(calculatorId)!;
  const { values } = report.links!.find((link) => link.calculatorId === calculatorId)!;
  const draft = createOpeningDraft(calculator.inputs, {}, { values, hasUserFigures: true });
  const calculation = runCalculator(calculator, draft, { today: TEST_TODAY, province: 'BC', numberFormat: 'en' });
  expect(calculation.errors).toEqual({});
  return calculation.report!;
}
