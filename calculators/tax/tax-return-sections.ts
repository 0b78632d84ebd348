import type { Section } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createReturnLine } from '@/calculators/shared/return-lines';
import { createReturnSections } from '@/calculators/shared/return-sections';
import type { Household, HouseholdReturn, ReturnTotals, TaxReturn } from '@/engine/income-tax';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { messages as rrspMessages } from '@/locales/calculators/tax/rrsp-tax-savings';
import { messages } from '@/locales/calculators/tax/tax-return';
import { federalTaxTable } from '@/rates/federal-tax';

import { createAllReturnsSections, createOutcomeLine, getRoleTowards, listAccounts } from './shared/balance-lines';
import { BENEFIT_KEYS, calculateFamilyBenefits } from './shared/family-benefits';
import { getT1Note, getT1OrTp1Note } from './shared/form-lines';
import type { HouseholdReading } from './shared/read-household';
import { getSpouseKey } from './shared/spouse-inputs';

function createAdultSections(
  taxReturn: TaxReturn,
  { hasSpouse, isWithholdingEstimated }: Record<'hasSpouse' | 'isWithholdingEstimated', boolean>,
): Section[] {
  const { province, quebec } = taxReturn;
  const isOnlyAccount = !hasSpouse && !quebec;
  const getNote = quebec ? getT1OrTp1Note : getT1Note;
  const balanceSections = listAccounts(taxReturn).map(({ government, authority, balance }): Section => {
    const lines = balance.lines.map((line) => {
      // Only these two lines appear in both accounts, so only their keys need telling apart.
      const needsPrefix = government === 'provincial' && (line.id === 'taxWithheld' || line.id === 'instalments');
      return {
        ...createReturnLine(line, province, needsPrefix ? government : undefined),
        note: getNote(government, line.id),
        role: getRoleTowards(balance.total, !line.isSubtracted),
      };
    });
    return {
      title: quebec ? authority : messages.balanceTitle,
      lines: [
        ...lines.filter(({ role }) => role !== 'subtract'),
        ...lines.filter(({ role }) => role === 'subtract'),
        {
          ...createOutcomeLine(balance.total, isOnlyAccount ? undefined : government),
          note: getNote(government, balance.total > 0 ? 'balanceOwing' : 'refund'),
          role: 'total',
        },
      ],
      note: isWithholdingEstimated ? messages.withholdingEstimated : undefined,
    };
  });
  return [...balanceSections, ...createReturnSections(taxReturn, getNote)];
}

function toSpouseSection({ title, lines, note }: Section): Section {
  return {
    title: inputMessages.ofSpouse({ label: title }),
    lines: lines.map((line) => ({ ...line, key: getSpouseKey(line.key) })),
    note,
  };
}

export function createHouseholdSections(
  result: HouseholdReturn,
  { isWithholdingEstimated }: HouseholdReading,
): Section[] {
  const hasSpouse = result.spouse !== null;
  return [
    ...createAllReturnsSections(result, messages.allReturns),
    ...createAdultSections(result.person, { hasSpouse, isWithholdingEstimated: isWithholdingEstimated.person }),
    ...(result.spouse
      ? createAdultSections(result.spouse, { hasSpouse, isWithholdingEstimated: isWithholdingEstimated.spouse }).map(
          toSpouseSection,
        )
      : []),
  ];
}

export function createFamilyBenefitsSection(household: Household, totals: ReturnTotals): Section {
  const benefits = calculateFamilyBenefits(household, totals);
  return {
    title: messages.benefitsTitle,
    lines: BENEFIT_KEYS.map((key) =>
      createMoneyLine(rrspMessages, key, benefits[key], { role: 'info', hideWhenZero: true }),
    ),
    note: rrspMessages.benefitsNote({ year: federalTaxTable.taxYear + 1 }),
  };
}
