// retirement-income, oas-clawback and pension-splitting use the same keys, so that a link carries every figure.
import { defineInputs } from '@/calculators/model';
import type { NumberInput, ValueTest } from '@/calculators/model/inputs';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import { joinKey } from '@/calculators/shared/return-lines';
import { householdMessages } from '@/locales/calculators/retirement/household';
import { returnLineNames } from '@/locales/calculators/return-lines';
import type { Message } from '@/locales/message';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

type ValueTests = Readonly<Record<string, ValueTest>>;
type PersonInputs = Readonly<Record<string, NumberInput & { showWhen?: ValueTests }>>;
export type SpouseKeyed<Fields> = { [Key in keyof Fields & string as `spouse${Capitalize<Key>}`]: Fields[Key] };

const { pensionRules, taxYear } = oldAgeSecurityTable;
const yearlyInput = { type: 'money', suffix: householdMessages.yearlySuffix } as const;

export const ageInput = { type: 'integer', label: householdMessages.age, min: 18, max: 120, example: 70 } as const;
export const netIncomeInput = { ...yearlyInput, label: householdMessages.netIncome };

export const oasReceivedInput = {
  ...yearlyInput,
  label: householdMessages.oasReceived,
  help: householdMessages.oasReceivedHelp({ year: taxYear }),
  nullable: true,
  max: 50_000,
  showWhen: { age: { atLeast: pensionRules.firstAge } },
} as const;

export const pensionSourceInputs = defineInputs({
  cppBenefits: {
    ...yearlyInput,
    label: householdMessages.cppBenefits,
    variants: [{ when: IN_QUEBEC, label: householdMessages.qppBenefits }],
  },
  pensionIncome: { ...yearlyInput, label: householdMessages.pensionIncome },
  rrifIncome: { ...yearlyInput, label: householdMessages.rrifIncome },
});

export const otherSourceInputs = defineInputs({
  employmentIncome: { ...yearlyInput, label: returnLineNames.employmentIncome },
  eligibleDividends: {
    ...yearlyInput,
    label: householdMessages.eligibleDividends,
    help: householdMessages.eligibleDividendsHelp,
  },
  capitalGains: { ...yearlyInput, label: householdMessages.capitalGains },
  gisBenefits: { ...yearlyInput, label: returnLineNames.gisBenefits },
});

export const drugPlanInput = {
  type: 'switch',
  label: householdMessages.hasDrugPlan,
  help: householdMessages.hasDrugPlanHelp,
  showWhen: IN_QUEBEC,
} as const;

export const retireeInputs = defineInputs({
  age: ageInput,
  oasReceived: oasReceivedInput,
  ...pensionSourceInputs,
  ...groupInputs(
    {
      ...otherSourceInputs,
      otherIncome: {
        ...yearlyInput,
        label: returnLineNames.otherIncome,
        help: householdMessages.otherIncomeHelp,
        showWhen: { netIncome: { atMost: 0 } },
      },
      netIncome: { ...netIncomeInput, help: householdMessages.netIncomeHelp },
    },
    { group: householdMessages.moreIncome },
  ),
});

interface Placement {
  group: Message;
  showWhen?: ValueTests;
}

export function groupInputs<const Fields extends PersonInputs>(inputs: Fields, placement: Placement): Fields {
  return Object.fromEntries(Object.entries(inputs).map(([key, input]) => [key, { ...input, ...placement }])) as Fields;
}

/** The same fields for the spouse: `age` becomes `spouseAge`. Grouped fields move to `group`. */
export function createSpouseInputs<const Fields extends PersonInputs>(
  inputs: Fields,
  { group, showWhen }: Placement,
): SpouseKeyed<Fields> {
  const getSpouseKey = (key: string) => (key in inputs ? joinKey('spouse', key) : key);
  const entries = Object.entries(inputs).map(([key, input]) => {
    const ownTests = Object.entries(input.showWhen ?? {}).map(([testedKey, test]) => [getSpouseKey(testedKey), test]);
    const spouseInput: NumberInput = {
      ...input,
      label: householdMessages.spouseLabel({ label: input.label }),
      variants: input.variants?.map(({ when, label = input.label }) => ({
        when,
        label: householdMessages.spouseLabel({ label }),
      })),
      help: undefined,
      group: input.group && group,
      showWhen: { ...Object.fromEntries(ownTests), ...showWhen },
    };
    return [getSpouseKey(key), spouseInput];
  });
  return Object.fromEntries(entries) as SpouseKeyed<Fields>;
}
