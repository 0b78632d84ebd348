// Home and search load this directory at launch, so it imports no definition, engine or rate table.
import type { CategoryId } from '@/constants/categories';

import { businessEntries } from './business';
import { everydayEntries } from './everyday';
import { loanEntries } from './loans';
import { mortgageEntries } from './mortgage';
import { payEntries } from './pay';
import { registeredEntries } from './registered';
import { retirementEntries } from './retirement';
import { taxEntries } from './tax';
import { taxTopicEntries } from './tax-topics';
import type { CatalogueEntry } from './entry';

export type { CatalogueEntry };

export const CATALOGUE: readonly CatalogueEntry[] = [
  ...taxEntries,
  ...taxTopicEntries,
  ...payEntries,
  ...mortgageEntries,
  ...registeredEntries,
  ...retirementEntries,
  ...loanEntries,
  ...businessEntries,
  ...everydayEntries,
];

const entriesById = new Map(CATALOGUE.map((entry) => [entry.id, entry]));

export function findCatalogueEntry(id: string): CatalogueEntry | undefined {
  return entriesById.get(id);
}

export function listCategoryEntries(category: CategoryId): CatalogueEntry[] {
  return CATALOGUE.filter((entry) => entry.category === category);
}
