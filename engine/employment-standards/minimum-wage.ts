import { minimumWageTable } from '@/rates/minimum-wage';

import type { IsoDate } from '../dates';
import { type Cents, toCents } from '../money';
import { getVersionInForce, type Jurisdiction } from './jurisdiction';

/** The general hourly minimum. Federally regulated workers get their province's when it is higher. */
export function getMinimumWage(jurisdiction: Jurisdiction, date: IsoDate): Cents {
  const { jurisdictions, lastCoveredDate } = minimumWageTable;
  if (date > lastCoveredDate) throw new RangeError(`date ${date} is after the last covered date ${lastCoveredDate}`);
  return toCents(getVersionInForce(jurisdictions[jurisdiction].steps, date).hourly);
}
