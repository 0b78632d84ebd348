import type { ProvinceCode } from '@/constants/provinces';
import { getFederalInstalmentThreshold, listInstalmentDates } from '@/engine/instalments';
import { asDate, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/key-dates';
import { filingTable } from '@/rates/filing';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createLines, createSectionCard, type RateCard } from './cards';

export function listKeyDateCards(province: ProvinceCode): RateCard[] {
  const { taxYear, deadlines, instalmentDates, instalmentThresholds, lateFilingPenalty, overdueInterest } = filingTable;
  const { rrspDeadline } = registeredAccountsTable;
  const { baseRate, monthlyRate, maxMonths } = lateFilingPenalty.first;
  return [
    createSectionCard(
      messages.returnForYear({ year: taxYear }),
      createLines(rrspDeadline, [messages.rrspDeadline, asDate(rrspDeadline.date, 'short')]),
      createLines(
        deadlines,
        [messages.filing, asDate(deadlines.filing, 'short')],
        [messages.payment, asDate(deadlines.payment, 'short')],
        [messages.selfEmployedFiling, asDate(deadlines.selfEmployedFiling, 'short')],
      ),
    ),
    createSectionCard(
      messages.instalments,
      ...listInstalmentDates(taxYear + 1).map((date, index) =>
        createLines(instalmentDates, [messages.instalment({ number: index + 1 }), asDate(date, 'short')]),
      ),
      createLines(instalmentThresholds, [
        messages.instalmentThreshold,
        asShortMoney(getFederalInstalmentThreshold(province)),
      ]),
    ),
    createSectionCard(
      messages.lateFiling,
      createLines(
        lateFilingPenalty,
        [messages.basePenalty, asRate(baseRate)],
        [messages.monthlyPenalty({ months: maxMonths }), asRate(monthlyRate)],
      ),
      createLines(overdueInterest, [
        messages.overdueInterest({ date: asDate(overdueInterest.validUntil) }),
        asRate(overdueInterest.rate),
      ]),
    ),
  ];
}
