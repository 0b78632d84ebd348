import { createOptions, defineInputs, provinceInput, type ValuesOf } from '@/calculators/model';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import {
  getFederalInstalmentThreshold,
  INSTALMENT_METHODS,
  type InstalmentAccount,
  type YearlyAmounts,
} from '@/engine/instalments';
import { type Cents, toCents } from '@/engine/money';
import type { TaxAuthority } from '@/locales/calculators/tax/tax-authorities';
import { messages } from '@/locales/calculators/tax/tax-instalments';
import { filingTable } from '@/rates/filing';

const { taxYear } = filingTable;

/** The tax year's return decides the instalments of the year after it. */
export const CALENDAR_YEARS = { currentYear: taxYear + 1, priorYear: taxYear, secondPriorYear: taxYear - 1 };

export interface AuthorityAccount extends InstalmentAccount {
  authority: TaxAuthority;
}

const estimateOptions = { nullable: true, help: messages.estimateHelp({ year: taxYear }) } as const;

function createOwingInput(year: number) {
  const variants = [{ when: IN_QUEBEC, label: messages.federalOwing({ year }) }];
  return { type: 'money', label: messages.owing({ year }), variants } as const;
}

function createQuebecOwingInput(year: number) {
  return { type: 'money', label: messages.quebecOwing({ year }), showWhen: IN_QUEBEC } as const;
}

function createContributionInput(year: number) {
  const variants = [{ when: IN_QUEBEC, label: messages.quebecContributions({ year }) }];
  return { type: 'money', label: messages.cppPayable({ year }), variants, group: messages.contributionGroup } as const;
}

export const instalmentInputs = defineInputs({
  province: provinceInput,
  owingTaxYear: {
    ...createOwingInput(taxYear),
    help: messages.owingHelp,
    example: 8000,
    quickValues: [2000, 4000, 8000, 15_000, 30_000],
  },
  owingPreviousYear: { ...createOwingInput(taxYear - 1), example: 6000 },
  owingNextYear: { ...createOwingInput(taxYear + 1), ...estimateOptions },
  quebecOwingTaxYear: { ...createQuebecOwingInput(taxYear), example: 9000 },
  quebecOwingPreviousYear: { ...createQuebecOwingInput(taxYear - 1), example: 7000 },
  quebecOwingNextYear: { ...createQuebecOwingInput(taxYear + 1), ...estimateOptions },
  method: {
    type: 'choice',
    label: messages.method,
    help: messages.methodHelp,
    options: createOptions(INSTALMENT_METHODS, messages),
    default: 'noCalculation',
    control: 'picker',
  },
  cppPayableTaxYear: createContributionInput(taxYear),
  cppPayablePreviousYear: createContributionInput(taxYear - 1),
  cppPayableNextYear: { ...createContributionInput(taxYear + 1), ...estimateOptions },
});

function toYearlyAmounts(secondPriorYear: Cents, priorYear: Cents, estimate: Cents | null): YearlyAmounts {
  return { secondPriorYear, priorYear, currentYear: estimate ?? priorYear };
}

export function listAccounts(values: ValuesOf<typeof instalmentInputs>): AuthorityAccount[] {
  const contributions = toYearlyAmounts(
    values.cppPayablePreviousYear,
    values.cppPayableTaxYear,
    values.cppPayableNextYear,
  );
  const federalAccount: AuthorityAccount = {
    authority: 'federal',
    threshold: getFederalInstalmentThreshold(values.province),
    netTaxOwing: toYearlyAmounts(values.owingPreviousYear, values.owingTaxYear, values.owingNextYear),
  };
  if (values.province !== 'QC') return [{ ...federalAccount, contributions }];
  return [
    federalAccount,
    {
      authority: 'quebec',
      threshold: toCents(filingTable.quebec.instalmentThreshold),
      netTaxOwing: toYearlyAmounts(
        values.quebecOwingPreviousYear,
        values.quebecOwingTaxYear,
        values.quebecOwingNextYear,
      ),
      contributions,
    },
  ];
}
