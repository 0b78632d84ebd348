import rateVersion from '@/rates/version.json';

import type { Inputs, InputValues, ProfileKey } from './inputs';
import { readScalar } from './read-scalar';

/** "My figures" in Settings. Incomes are in cents. */
export interface Profile {
  income?: number;
  birthYear?: number;
  spouseIncome?: number;
  childrenUnder6?: number;
  children6To17?: number;
}

function deriveValues(profile: Profile): Record<ProfileKey, number | boolean | undefined> {
  const { income, birthYear, spouseIncome, childrenUnder6 = 0, children6To17 = 0 } = profile;
  const areChildrenGiven = profile.childrenUnder6 !== undefined || profile.children6To17 !== undefined;
  return {
    income,
    spouseIncome,
    familyIncome: income === undefined ? undefined : income + (spouseIncome ?? 0),
    hasSpouse: spouseIncome === undefined ? undefined : true,
    birthYear,
    // Tax rules use the age on December 31 of the tax year.
    age: birthYear === undefined ? undefined : rateVersion.taxYear - birthYear,
    childCount: areChildrenGiven ? childrenUnder6 + children6To17 : undefined,
    childrenUnder6: areChildrenGiven ? childrenUnder6 : undefined,
    children6To17: areChildrenGiven ? children6To17 : undefined,
  };
}

/** The profile's values for the inputs that ask for them, leaving out any that the input would reject. */
export function getProfileValues(inputs: Inputs, profile: Profile): InputValues {
  const derivedValues = deriveValues(profile);
  return Object.fromEntries(
    Object.entries(inputs).flatMap(([key, input]) => {
      const value = input.profile && derivedValues[input.profile];
      const isUsable = value !== undefined && input.type !== 'list' && !readScalar(input, value, 'en').error;
      return isUsable ? [[key, value]] : [];
    }),
  );
}
