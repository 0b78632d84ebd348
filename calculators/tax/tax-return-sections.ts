import type { Section } from '@/calculators/model';
import { createReturnLine } from '@/calculators/shared/return-lines';
import { createReturnSections } from '@/calculators/shared/return-sections';
import type { HouseholdReturn, TaxReturn } from '@/engine/income-tax';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { messages } from '@/locales/calculators/tax/tax-return';

import { createAllReturnsSections, createOutcomeLine, getRoleTowards, listAccounts } from './shared/balance-lines';
import { getT1Note, getT1OrTp1Note } from './shared/form-lines';
import { getSpouseKey } from './shared/spouse-inputs';

function createAdultSections(taxReturn: TaxReturn): Section[] {
  const { province, quebec } = taxReturn;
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
          ...createOutcomeLine(balance.total, government),
          note: getNote(government, balance.total > 0 ? 'balanceOwing' : 'refund'),
          role: 'total',
        },
      ],
    };
  });
  return [...balanceSections, ...createReturnSections(taxReturn, getNote)];
}

function toSpouseSection({ title, lines }: Section): Section {
  return {
    title: inputMessages.ofSpouse({ label: title }),
    lines: lines.map((line) => ({ ...line, key: getSpouseKey(line.key) })),
  };
}

export function createHouseholdSections(result: HouseholdReturn): Section[] {
  return [
    ...createAllReturnsSections(result, messages.allReturns),
    ...createAdultSections(result.person),
    ...(result.spouse ? createAdultSections(result.spouse).map(toSpouseSection) : []),
  ];
}
