import type { Correction } from '@/calculators/model';
import { getInputWording, getVisibleOptions, isConditionMet } from '@/calculators/model/conditions';
import type { Draft, DraftEntry } from '@/calculators/model/draft';
import { getInitialEntry, isRequired } from '@/calculators/model/initial-values';
import type { ChoiceInput, ChoiceOption, Input, Inputs, InputValue } from '@/calculators/model/inputs';
import type { InputErrors, ReadContext } from '@/calculators/model/read-inputs';
import type { Calculation } from '@/calculators/model/run-calculator';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';

/** All that one field renders from. A field re-renders only when its state differs. */
export interface FieldState {
  key: string;
  input: Input;
  label: Message;
  help: Message | undefined;
  entry: DraftEntry;
  /** What `entry` was read as. */
  value: InputValue;
  isInitial: boolean;
  /** True for a required field that opened blank and is still untouched. It is asked for, not shown as an error. */
  isAwaitingEntry: boolean;
  error: Message | undefined;
  correction: Correction | undefined;
  estimate: Figure | undefined;
  /** A choice's visible options. */
  options: readonly ChoiceOption[];
  /** The value of the input that `swapWith` or `percentOf` names. */
  relatedValue: InputValue | undefined;
  /** A list's errors, keyed `<row index>.<column key>`. */
  cellErrors: InputErrors | undefined;
}

/** The errors whose keys start with `<prefix>.`, with that prefix removed. */
export function getNestedErrors(errors: InputErrors, prefix: string | number): InputErrors {
  const start = `${prefix}.`;
  const nested = Object.entries(errors).filter(([key]) => key.startsWith(start));
  return Object.fromEntries(nested.map(([key, error]) => [key.slice(start.length), error]));
}

export function isBlockingResult({ error, isAwaitingEntry, cellErrors = {} }: FieldState): boolean {
  return isAwaitingEntry || error !== undefined || Object.keys(cellErrors).length > 0;
}

function getRelatedKey(input: Input): string | undefined {
  if (input.type === 'choice') return input.swapWith;
  return input.type === 'amountOrPercent' ? input.percentOf : undefined;
}

/** The option that was read, which differs from `entry` when that option is hidden. Null for an unknown `entry`. */
function getSelectedOption(input: ChoiceInput, entry: DraftEntry, value: InputValue = null): DraftEntry {
  return input.options.some((option) => option.value === entry) ? value : null;
}

/** The state of each visible field, in declaration order. */
export function listFieldStates(
  inputs: Inputs,
  draft: Draft,
  calculation: Calculation,
  context: ReadContext,
): FieldState[] {
  const { values, errors, report, rejection } = calculation;
  const getValue = (key: string) => values[key];

  return Object.entries(inputs)
    .filter(([, input]) => isConditionMet(input.showWhen, getValue))
    .map(([key, input]) => {
      const draftEntry = draft[key];
      const entry = draftEntry === undefined ? getInitialEntry(input, context) : draftEntry;
      const relatedKey = getRelatedKey(input);
      const isAwaitingEntry = draftEntry === null && isRequired(input);
      return {
        key,
        input,
        ...getInputWording(input, getValue),
        entry: input.type === 'choice' ? getSelectedOption(input, entry, values[key]) : entry,
        value: values[key] ?? null,
        isInitial: draftEntry === undefined,
        isAwaitingEntry,
        error: isAwaitingEntry ? undefined : errors[key],
        correction: rejection?.rejectedKey === key ? rejection.correction : undefined,
        estimate: report?.estimatedInputs?.[key],
        options: input.type === 'choice' ? getVisibleOptions(input, getValue) : [],
        relatedValue: relatedKey === undefined ? undefined : values[relatedKey],
        cellErrors: input.type === 'list' ? getNestedErrors(errors, key) : undefined,
      };
    });
}
