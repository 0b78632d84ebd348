import type { Link } from '@/calculators/model';
import { getSpouseKey } from '@/calculators/tax/shared/spouse-inputs';
import type { Household } from '@/engine/income-tax';
import { topicMessages } from '@/locales/calculators/tax/topics';

/** Opens the full return, whose input keys are those of `Household` and `Taxpayer`. */
export function createReturnLink({ person, spouse, children, ...sharedValues }: Household): Link {
  const spouseValues = Object.entries(spouse ?? {}).map(([key, value]) => [getSpouseKey(key), value]);
  return {
    calculatorId: 'tax-return',
    label: topicMessages.fullReturn,
    values: {
      ...sharedValues,
      ...person,
      ...Object.fromEntries(spouseValues),
      hasSpouse: Boolean(spouse),
      ...(children && { children }),
    },
  };
}
