import type { IsoDate } from '../dates';
import { type Cents, sumCents, ZERO_CENTS } from '../money';
import { advanceYearToDate, calculateChequeContributions } from './contributions';
import { getEdition } from './editions';
import { countEarlierCheques } from './pay-dates';
import { createPayInput, EMPTY_YEAR_TO_DATE, type PayInput, type PayTerms, type YearToDate } from './pay-input';
import { calculatePaycheque, type Paycheque } from './paycheque';

export const CONTRIBUTION_KINDS = ['cpp', 'cpp2', 'ei', 'qpip'] as const;

export type ContributionKind = (typeof CONTRIBUTION_KINDS)[number];

/** A cheque for each date, carrying the year's totals forward. `changesByIndex` alters single cheques. */
export function projectPayYear(
  terms: PayTerms,
  payDates: readonly IsoDate[],
  changesByIndex: Readonly<Record<number, Partial<PayInput>>> = {},
): Paycheque[] {
  let yearToDate = terms.yearToDate ?? EMPTY_YEAR_TO_DATE;
  return payDates.map((payDate, index) => {
    const cheque = calculatePaycheque({ ...terms, ...changesByIndex[index], yearToDate }, payDate);
    yearToDate = advanceYearToDate(yearToDate, cheque.contributions);
    return cheque;
  });
}

export function sumCheques(cheques: readonly Paycheque[], getAmount: (cheque: Paycheque) => Cents): Cents {
  return sumCents(cheques.map(getAmount));
}

/** The cheque that takes a contribution to its annual maximum. */
export function findFinalContributionCheque(
  cheques: readonly Paycheque[],
  kind: ContributionKind,
): Paycheque | undefined {
  return cheques.find(({ contributions }) => {
    const { amount, remainingRoom } = contributions[kind];
    return amount > 0 && amount === remainingRoom;
  });
}

/** The totals before `payDate` for someone who has had the same regular pay since January, or since a later `hireDate`. */
export function estimateYearToDate(terms: PayTerms, payDate: IsoDate, hireDate?: IsoDate): YearToDate {
  const { contributionRates } = getEdition(terms.province, payDate);
  const input = createPayInput({ ...terms, bonus: ZERO_CENTS });
  const missedChequeCount = hireDate ? countEarlierCheques(hireDate, input.periodsPerYear) : 0;
  let yearToDate = EMPTY_YEAR_TO_DATE;
  for (let count = countEarlierCheques(payDate, input.periodsPerYear); count > missedChequeCount; count--) {
    yearToDate = advanceYearToDate(
      yearToDate,
      calculateChequeContributions({ ...input, yearToDate }, contributionRates),
    );
  }
  return yearToDate;
}
