// Derives the spouse's inputs from the person's, so that each field is declared once.
import type { Condition, InputValues, ValuesOf } from '@/calculators/model';
import type { Input, Inputs } from '@/calculators/model/inputs';
import { joinKey } from '@/calculators/shared/return-lines';
import { groupNames, inputMessages } from '@/locales/calculators/tax/return-inputs';

type SpouseInputs<Declarations> = {
  [Key in keyof Declarations & string as `spouse${Capitalize<Key>}`]: Declarations[Key];
};

const SPOUSE_GROUPS = new Map([
  [groupNames.slips, groupNames.spouseSlips],
  [groupNames.income, groupNames.spouseIncome],
  [groupNames.benefits, groupNames.spouseBenefits],
  [groupNames.deductions, groupNames.spouseDeductions],
  [groupNames.credits, groupNames.spouseCredits],
  [groupNames.studies, groupNames.spouseCredits],
]);

export function getSpouseKey(key: string): string {
  return joinKey('spouse', key);
}

function createSpouseCondition(condition: Condition | undefined, personInputs: Inputs): Condition {
  return [condition ?? {}].flat().map((tests) => ({
    hasSpouse: true,
    ...Object.fromEntries(
      Object.entries(tests).map(([key, test]) => [key in personInputs ? getSpouseKey(key) : key, test]),
    ),
  }));
}

function createSpouseInput(input: Input, personInputs: Inputs): Input {
  return {
    ...input,
    ...(input.type === 'money' && { example: undefined, quickValues: undefined }),
    label: inputMessages.ofSpouse({ label: input.label }),
    variants: input.variants?.map((variant) => ({
      ...variant,
      label: variant.label && inputMessages.ofSpouse({ label: variant.label }),
    })),
    group: (input.group && SPOUSE_GROUPS.get(input.group)) ?? groupNames.family,
    showWhen: createSpouseCondition(input.showWhen, personInputs),
    profile: input.profile === 'income' ? 'spouseIncome' : undefined,
  };
}

export function createSpouseInputs<Declarations extends Inputs>(
  personInputs: Declarations,
): SpouseInputs<Declarations> {
  const entries = Object.entries(personInputs).map(([key, input]) => [
    getSpouseKey(key),
    createSpouseInput(input, personInputs),
  ]);
  return Object.fromEntries(entries);
}

/** The spouse's values under the keys of `personInputs`. */
export function readSpouseValues<Declarations extends Inputs>(
  personInputs: Declarations,
  values: InputValues,
): ValuesOf<Declarations> {
  const entries = Object.keys(personInputs).map((key) => [key, values[getSpouseKey(key)]]);
  return Object.fromEntries(entries);
}
