import type { CatalogueEntry } from '@/calculators/catalogue';
import { frameMessages } from '@/locales/screens/frame';
import { setFavourite } from '@/state/favourites';
import { useAppSelector } from '@/state/hooks';

import { useTheme } from '../theme/theme';
import { IconButton } from '../ui/IconButton';
import { usePersist } from '../use-persist';

export function FavouriteButton({ entry }: { entry: CatalogueEntry }) {
  const theme = useTheme();
  const persist = usePersist();
  const isFavourite = useAppSelector((state) => entry.id in state.favourites.records);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? theme.star : theme.mutedText}
      label={frameMessages.favourite({ title: entry.title })}
      haptic="confirmation"
      onPress={() => void persist(setFavourite(entry.id, !isFavourite))}
    />
  );
}
