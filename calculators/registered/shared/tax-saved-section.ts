import type { Section } from '@/calculators/model';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import type { DeductionSaving } from '@/engine/registered/deduction-saving';
import { asMoney } from '@/lib/figure';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

/** The total is keyed `firstYearTaxSaved`. */
export function createTaxSavedSection(firstYear: DeductionSaving): Section {
  return {
    title: registeredMessages.firstYearTaxSaved,
    lines: [
      ...createDifferenceLines(firstYear, { direction: 'saving' }),
      { key: 'firstYearTaxSaved', label: reportMessages.total, figure: asMoney(firstYear.saving), role: 'total' },
    ],
    note: registeredMessages.taxSavedNote({ year: registeredAccountsTable.taxYear }),
  };
}
