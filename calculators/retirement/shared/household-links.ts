import type { InputValues, Link } from '@/calculators/model';
import { joinKey } from '@/calculators/shared/return-lines';
import type { HouseholdReturn } from '@/engine/income-tax';
import { getClawbackIncome } from '@/engine/retirement/oas-clawback';

import { retireeInputs } from './household-inputs';

const RETIREE_KEYS = Object.keys(retireeInputs);

function selectValues(values: InputValues, personKeys: readonly string[], hasSpouse: boolean): InputValues {
  const spouseKeys = hasSpouse ? personKeys.map((key) => joinKey('spouse', key)) : [];
  const keys = ['province', 'hasDrugPlan', ...personKeys, ...spouseKeys];
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));
}

export function createPensionSplittingLink(values: InputValues): Link {
  return { calculatorId: 'pension-splitting', values: selectValues(values, RETIREE_KEYS, true) };
}

export function createRetirementIncomeLink(
  values: InputValues,
  options: { hasSpouse: boolean; splitPension: boolean },
): Link {
  return {
    calculatorId: 'retirement-income',
    values: { ...selectValues(values, RETIREE_KEYS, options.hasSpouse), ...options },
  };
}

/** The returns are those before any pension split. Their net incomes already hold `otherIncome`. */
export function createOasClawbackLink(values: InputValues, { person, spouse }: HouseholdReturn): Link {
  const hasSpouse = spouse !== null;
  const sourceKeys = RETIREE_KEYS.filter((key) => key !== 'otherIncome');
  return {
    calculatorId: 'oas-clawback',
    values: {
      ...selectValues(values, sourceKeys, hasSpouse),
      hasSpouse,
      netIncome: getClawbackIncome(person),
      ...(spouse && { spouseNetIncome: getClawbackIncome(spouse) }),
    },
  };
}
