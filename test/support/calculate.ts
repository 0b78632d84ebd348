import { expect } from 'vitest';

import { answerRequest, type CalcRequest } from '@/dev/calc/answer-request';
import type { RequestInputs } from '@/dev/calc/request-inputs';

export const TEST_TODAY = '2027-01-07';

type Options = Pick<CalcRequest, 'language' | 'today'>;

/** Runs a calculator as `npm run calc` does: inputs and values are in dollars and percentage points. */
export function calculate(calculator: string, inputs: RequestInputs = {}, options: Options = {}) {
  return answerRequest({ calculator, inputs, today: TEST_TODAY, ...options });
}

/** The report's figures by key. Fails the test when an input is rejected. */
export function calculateValues(calculator: string, inputs: RequestInputs = {}, options: Options = {}) {
  const { values, errors } = calculate(calculator, inputs, options);
  expect(errors).toEqual({});
  return values as Record<string, any>;
}

/** The whole report, in cents and fractions. Fails the test when an input is rejected. */
export function calculateReport(calculator: string, inputs: RequestInputs = {}, options: Options = {}) {
  const { calculation, errors } = calculate(calculator, inputs, options);
  expect(errors).toEqual({});
  return calculation!.report!;
}
