import type { ProvinceCode } from '@/constants/provinces';

import type { IsoDate } from '../dates';

/** `FED` is federally regulated work, in any province. */
export type Jurisdiction = ProvinceCode | 'FED';

/** The last of `items` that satisfies `predicate`. Tables are ordered so that this is the step in force. */
export function findLastStep<Item>(items: readonly Item[], predicate: (item: Item) => boolean): Item | undefined {
  return items.filter(predicate).pop();
}

export function getVersionInForce<Version extends { from: IsoDate }>(
  versions: readonly Version[],
  date: IsoDate,
): Version {
  const version = findLastStep(versions, ({ from }) => from <= date);
  if (!version) throw new RangeError(`date ${date} precedes the first version of the rule`);
  return version;
}
