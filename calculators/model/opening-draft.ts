import { isConditionMet } from './conditions';
import type { Draft } from './draft';
import { hasExample } from './initial-values';
import type { Inputs, InputValues } from './inputs';

interface CarriedFigures {
  values: InputValues;
  hasUserFigures: boolean;
}

/** Blanks every example, so that the user's own figures are never combined with made-up ones. */
function clearExamples(inputs: Inputs): Draft {
  const exampleInputs = Object.entries(inputs).filter(([, input]) => hasExample(input));
  return Object.fromEntries(exampleInputs.map(([key]) => [key, null]));
}

export function createOpeningDraft(inputs: Inputs, profileValues: InputValues, carried?: CarriedFigures): Draft {
  if (carried?.hasUserFigures) return { ...clearExamples(inputs), ...profileValues, ...carried.values };
  return { ...profileValues, ...carried?.values };
}

/** The values that a scenario stores. A hidden input is left out, so that it still opens on its initial value. */
export function getVisibleValues(inputs: Inputs, values: InputValues): InputValues {
  const isVisible = (key: string) => isConditionMet(inputs[key]?.showWhen, (otherKey) => values[otherKey]);
  return Object.fromEntries(Object.entries(values).filter(([key]) => isVisible(key)));
}
