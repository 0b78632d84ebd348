import type { Message } from '@/locales/message';

import type { ChoiceInput, ChoiceOption, Condition, Input, InputValue, ValueTest } from './inputs';

export type ValueLookup = (key: string) => InputValue | undefined;

function matchesTest(test: ValueTest, value: InputValue | undefined): boolean {
  if (typeof test !== 'object') return test === value;
  if ('length' in test) return test.some((candidate) => candidate === value);
  if ('not' in test) return test.not.every((candidate) => candidate !== value);
  return typeof value === 'number' && value >= (test.atLeast ?? -Infinity) && value <= (test.atMost ?? Infinity);
}

export function isConditionMet(condition: Condition | undefined, getValue: ValueLookup): boolean {
  if (!condition) return true;
  const alternatives: readonly Readonly<Record<string, ValueTest>>[] = Array.isArray(condition)
    ? condition
    : [condition];
  return alternatives.some((tests) => Object.entries(tests).every(([key, test]) => matchesTest(test, getValue(key))));
}

export function getVisibleOptions(input: ChoiceInput, getValue: ValueLookup): ChoiceOption[] {
  return input.options.filter((option) => isConditionMet(option.showWhen, getValue));
}

export function getInputWording(input: Input, getValue: ValueLookup): { label: Message; help: Message | undefined } {
  const variant = input.variants?.find(({ when }) => isConditionMet(when, getValue));
  return { label: variant?.label ?? input.label, help: variant?.help ?? input.help };
}
