import { memo } from 'react';

import type { CatalogueEntry } from '@/calculators/catalogue';

import { openCalculator } from '../frame/navigation';
import { AccentScope } from '../theme/AccentScope';
import { ListRow } from '../ui/ListRow';
import { FavouriteButton } from './FavouriteButton';

export const CalculatorRow = memo(function CalculatorRow({ entry }: { entry: CatalogueEntry }) {
  return (
    <AccentScope category={entry.category}>
      <ListRow
        icon={entry.icon}
        title={entry.title}
        description={entry.purpose}
        onPress={() => openCalculator(entry.id)}
        accessory={<FavouriteButton entry={entry} />}
      />
    </AccentScope>
  );
});
