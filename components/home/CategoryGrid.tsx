import { router } from 'expo-router';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { listCategoryEntries } from '@/calculators/catalogue';
import { CATEGORY_ICONS, CATEGORY_IDS, type CategoryId } from '@/constants/categories';
import { RADIUS, SPACE, TWO_COLUMN_MIN_WIDTH } from '@/constants/theme';
import { categoryNames } from '@/locales/categories';
import { homeMessages } from '@/locales/screens/home';

import { AccentScope } from '../theme/AccentScope';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { SectionHeading } from '../ui/SectionHeading';
import { Touchable } from '../ui/Touchable';

/** `scaledWidth` is the window width divided by the text scale, so that large text gets fewer columns. */
function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= TWO_COLUMN_MIN_WIDTH) return 4;
  if (scaledWidth >= 620) return 3;
  return scaledWidth >= 300 ? 2 : 1;
}

export const CategoryGrid = memo(function CategoryGrid() {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = `${100 / getColumnCount(width / fontScale)}%` as const;
  return (
    <View style={styles.section}>
      <SectionHeading title={homeMessages.categories} />
      <View style={styles.grid}>
        {CATEGORY_IDS.map((category) => (
          <View key={category} style={[styles.cell, { width: cellWidth }]}>
            <AccentScope category={category}>
              <CategoryTile category={category} previewCount={width < 375 ? 3 : 4} />
            </AccentScope>
          </View>
        ))}
      </View>
    </View>
  );
});

function CategoryTile({ category, previewCount }: { category: CategoryId; previewCount: number }) {
  const styles = useStyles();
  const entries = listCategoryEntries(category);
  return (
    <Touchable role="link" onPress={() => router.push(`/category/${category}`)} style={styles.tile}>
      <IconTile name={CATEGORY_ICONS[category]} size={48} />
      <AppText variant="strong" content={categoryNames[category]} style={styles.name} />
      <AppText variant="label" content={homeMessages.calculatorCount({ count: entries.length })} style={styles.count} />
      <View aria-hidden style={styles.preview}>
        {entries.slice(0, previewCount).map((entry) => (
          <IconTile key={entry.id} name={entry.icon} size={24} />
        ))}
        {entries.length > previewCount && <AppText variant="caption">{`+${entries.length - previewCount}`}</AppText>}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  section: { gap: SPACE.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { padding: SPACE.md / 2 },
  tile: {
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  name: { flexGrow: 1, marginTop: SPACE.xs, fontSize: 16 },
  count: { fontSize: 11 },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
}));
