import type { CategoryId } from '@/constants/categories';

import { findCatalogueEntry } from './catalogue';
import type { Calculator } from './model';
import { businessCalculators } from './business';
import { everydayCalculators } from './everyday';
import { loanCalculators } from './loans';
import { mortgageCalculators } from './mortgage';
import { payCalculators } from './pay';
import { registeredCalculators } from './registered';
import { retirementCalculators } from './retirement';
import { taxCalculators } from './tax';
import { taxTopicCalculators } from './tax/topics';

// Metro inlines each import at its first use, so a category's modules are evaluated only when its loader is called.
const CATEGORY_LOADERS: Record<CategoryId, () => readonly Calculator[]> = {
  tax: () => [...taxCalculators, ...taxTopicCalculators],
  pay: () => payCalculators,
  mortgage: () => mortgageCalculators,
  registered: () => registeredCalculators,
  retirement: () => retirementCalculators,
  loans: () => loanCalculators,
  business: () => businessCalculators,
  everyday: () => everydayCalculators,
};

export function findCalculator(id: string): Calculator | undefined {
  const entry = findCatalogueEntry(id);
  return entry && CATEGORY_LOADERS[entry.category]().find((calculator) => calculator.id === id);
}
