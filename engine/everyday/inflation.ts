import { consumerPriceTable } from '@/rates/consumer-prices';

import { getCalendarYear } from '../dates';
import { type Cents, multiplyCents } from '../money';

const { annual, latestMonth } = consumerPriceTable;

export const FIRST_INDEX_YEAR = annual.firstYear;
/** It has no annual average yet, so its latest month is used. */
export const LATEST_INDEX_YEAR = getCalendarYear(latestMonth.date);

function getPriceIndex(year: number): number {
  const index = year === LATEST_INDEX_YEAR ? latestMonth.index : annual.averages[year - FIRST_INDEX_YEAR];
  if (index === undefined) throw new RangeError(`no consumer price index for year ${year}`);
  return index;
}

/** `toYear` may precede `fromYear`. Both rates always run from the earlier year to the later. */
export function adjustForInflation(amount: Cents, fromYear: number, toYear: number) {
  const fromIndex = getPriceIndex(fromYear);
  const toIndex = getPriceIndex(toYear);
  const yearCount = Math.abs(toYear - fromYear);
  const growthFactor = toYear >= fromYear ? toIndex / fromIndex : fromIndex / toIndex;
  return {
    fromIndex,
    toIndex,
    equivalent: multiplyCents(amount, toIndex / fromIndex),
    totalChange: growthFactor - 1,
    averageRate: yearCount === 0 ? 0 : growthFactor ** (1 / yearCount) - 1,
  };
}

export function projectInflation(amount: Cents, annualRate: number, yearCount: number) {
  const growthFactor = (1 + annualRate) ** yearCount;
  return {
    growthFactor,
    futureCost: multiplyCents(amount, growthFactor),
    buyingPower: multiplyCents(amount, 1 / growthFactor),
  };
}
