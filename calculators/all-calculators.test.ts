import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PROVINCE_CODES } from '@/constants/provinces';
import { calculate, calculateReport, TEST_TODAY } from '@/test/support/calculate';
import { createInputsArbitrary } from '@/test/support/input-arbitraries';
import { findRejectedLinkValues, findReportDefects, findTextDefects } from '@/test/support/report-checks';

import { CATALOGUE } from './catalogue';
import type { Inputs } from './model/inputs';
import { RESULT_ERROR_KEY, runCalculator } from './model/run-calculator';
import { isConditionMet } from './model/conditions';
import { findCalculator } from './registry';

const SWEEP_RUN_COUNT = Number(process.env.SWEEP_RUNS ?? 40);

function listUnknownConditionKeys(inputs: Inputs): string[] {
  return Object.values(inputs).flatMap((input) => {
    const options = input.type === 'choice' ? input.options : [];
    const conditions = [
      input.showWhen,
      ...options.map((option) => option.showWhen),
      ...(input.variants ?? []).map((variant) => variant.when),
    ];
    const unknownKeys = conditions
      .flat()
      .flatMap((tests) => Object.keys(tests ?? {}))
      .filter((key) => !(key in inputs));
    return input.type === 'list' ? [...unknownKeys, ...listUnknownConditionKeys(input.columns)] : unknownKeys;
  });
}

describe.each(CATALOGUE.map((entry) => entry.id))('%s', (id) => {
  const calculator = findCalculator(id)!;
  const context = { today: TEST_TODAY, province: 'ON', numberFormat: 'en' } as const;

  test('opens on a sound report in every province', () => {
    for (const province of PROVINCE_CODES) {
      const { report, errors } = runCalculator(calculator, {}, { ...context, province });
      expect(errors, province).toEqual({});
      expect(findReportDefects(report!), province).toEqual([]);
    }
  });

  test('opens on a report whatever the date', () => {
    for (const today of ['2026-01-01', '2026-07-15', '2027-12-31', '2028-02-29', '2031-06-01']) {
      expect(runCalculator(calculator, {}, { ...context, today }).errors, today).toEqual({});
    }
  });

  test('has both translations of every input text', () => {
    expect(findTextDefects(calculator.inputs)).toEqual([]);
  });

  test('has conditions that name its own inputs', () => {
    expect(listUnknownConditionKeys(calculator.inputs)).toEqual([]);
  });

  test('links onward with values that the target accepts', () => {
    expect(findRejectedLinkValues(calculateReport(id))).toEqual([]);
  });

  test('reads its stored values back unchanged in the other number format', () => {
    const { values } = runCalculator(calculator, {}, context);
    const storedValues = JSON.parse(JSON.stringify(values));
    expect(runCalculator(calculator, storedValues, { ...context, numberFormat: 'fr' }).values).toEqual(values);
  });

  test('answers random and extreme inputs with a sound report or a visible error', () => {
    fc.assert(
      fc.property(createInputsArbitrary(calculator.inputs), (inputs) => {
        const { report, errors, values } = calculate(id, inputs).calculation!;
        const invisibleErrorKeys = Object.keys(errors).filter((key) => {
          const input = calculator.inputs[key.split('.')[0]];
          return key !== RESULT_ERROR_KEY && !(input && isConditionMet(input.showWhen, (name) => values[name]));
        });
        expect(report ? findReportDefects(report) : [...findTextDefects(errors), ...invisibleErrorKeys]).toEqual([]);
      }),
      { numRuns: SWEEP_RUN_COUNT },
    );
  });
});
