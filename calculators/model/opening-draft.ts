import { isConditionMet } from './conditions';
import type { Draft } from './draft';
import { hasExample } from './initial-values';
import type { Input, Inputs, InputValues } from './inputs';

export interface CarriedFigures {
  /** The link's values, by the target's input keys. */
  values: InputValues;
  /** False when the values are only the examples of the calculator that sent them. */
  hasUserFigures: boolean;
  /** From `collectEnteredFigures`, over every calculator in the chain of links. */
  earlierFigures?: InputValues;
}

/** Two inputs ask the same question only when key, type and label all match. */
function getQuestionId(key: string, input: Input): string {
  return JSON.stringify([key, input.type, input.label]);
}

/** The personal figures that the user entered, so that they survive a link through a calculator that lacks them. */
export function collectEnteredFigures(inputs: Inputs, draft: Draft, values: InputValues): InputValues {
  return Object.fromEntries(
    Object.entries(getVisibleValues(inputs, values)).flatMap(([key, value]) => {
      const input = inputs[key];
      return input && hasExample(input) && draft[key] !== undefined ? [[getQuestionId(key, input), value]] : [];
    }),
  );
}

export function getCarriedValues(inputs: Inputs, { values, earlierFigures = {} }: CarriedFigures): InputValues {
  const earlierEntries = Object.entries(inputs).flatMap(([key, input]) => {
    const value = hasExample(input) ? earlierFigures[getQuestionId(key, input)] : undefined;
    return value === undefined ? [] : [[key, value] as const];
  });
  return { ...Object.fromEntries(earlierEntries), ...values };
}

/** Blanks every example, so that the user's own figures are never combined with made-up ones. */
function clearExamples(inputs: Inputs): Draft {
  const exampleInputs = Object.entries(inputs).filter(([, input]) => hasExample(input));
  return Object.fromEntries(exampleInputs.map(([key]) => [key, null]));
}

export function createOpeningDraft(inputs: Inputs, profileValues: InputValues, carried?: CarriedFigures): Draft {
  if (!carried) return profileValues;
  const blanks = carried.hasUserFigures ? clearExamples(inputs) : {};
  return { ...blanks, ...profileValues, ...getCarriedValues(inputs, carried) };
}

/** The values that a scenario stores. A hidden input is left out, so that it still opens on its initial value. */
export function getVisibleValues(inputs: Inputs, values: InputValues): InputValues {
  const isVisible = (key: string) => isConditionMet(inputs[key]?.showWhen, (otherKey) => values[otherKey]);
  return Object.fromEntries(Object.entries(values).filter(([key]) => isVisible(key)));
}
