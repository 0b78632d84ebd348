import { dispositionsTable } from '@/rates/dispositions';

import { countDaysBetween, getCalendarYear, type IsoDate } from './dates';

const { bonusYears, flippedIfHeldUnderDays } = dispositionsTable.principalResidence;

/** Calendar years, counting those of the purchase and the sale. */
export function countYearsOwned(purchaseDate: IsoDate, saleDate: IsoDate): number {
  return getCalendarYear(saleDate) - getCalendarYear(purchaseDate) + 1;
}

/** The profit on a flipped property is business income, unless a life event caused the sale. */
export function isFlippedProperty(purchaseDate: IsoDate, saleDate: IsoDate): boolean {
  return countDaysBetween(purchaseDate, saleDate) < flippedIfHeldUnderDays;
}

/** The share of a gain that the principal residence exemption covers. */
export function getExemptShare(yearsDesignated: number, yearsOwned: number): number {
  return yearsDesignated === 0 ? 0 : Math.min(1, (bonusYears + yearsDesignated) / yearsOwned);
}
