import { getInputWording, isConditionMet } from '@/calculators/model/conditions';
import type { Inputs, InputValues } from '@/calculators/model/inputs';
import { type Calculation, RESULT_ERROR_KEY } from '@/calculators/model/run-calculator';
import type { Formatter } from '@/lib/formatter';
import { inputErrors } from '@/locales/input-errors';
import type { Message } from '@/locales/message';
import { calculatorMessages } from '@/locales/screens/calculator';

const BLANK_ERRORS = [inputErrors.required, inputErrors.requiredDate, inputErrors.tooFewRows({ count: 1 })];

/** The labels of the visible inputs among `keys`, in form order. */
export function joinInputLabels(
  inputs: Inputs,
  keys: readonly string[],
  values: InputValues,
  formatter: Formatter,
): string {
  const getValue = (key: string) => values[key];
  return Object.entries(inputs)
    .filter(([key, input]) => keys.includes(key) && isConditionMet(input.showWhen, getValue))
    .map(([, input]) => formatter.formatMessage(getInputWording(input, getValue).label))
    .join(', ');
}

/** Names the fields that block the result, since they may be off screen. */
export function describeProblem(
  inputs: Inputs,
  { errors, values, report }: Calculation,
  formatter: Formatter,
): Message | null {
  if (report) return null;
  const inputKeys = Object.keys(errors).map((key) => key.split('.')[0] ?? key);
  const fields = joinInputLabels(inputs, inputKeys, values, formatter);
  const isOnlyBlank = Object.values(errors).every((error) => BLANK_ERRORS.some(({ key }) => key === error.key));
  return (
    errors[RESULT_ERROR_KEY] ??
    (isOnlyBlank ? calculatorMessages.fillIn({ fields }) : calculatorMessages.check({ fields }))
  );
}
