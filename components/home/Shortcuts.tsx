import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { homeMessages } from '@/locales/screens/home';
import { selectFavourites } from '@/state/favourites';
import { useAppSelector } from '@/state/hooks';
import { selectRecents } from '@/state/recents';

import { CalculatorChip } from '../catalogue/CalculatorChip';
import { openCalculator } from '../frame/navigation';
import { SectionHeading } from '../ui/SectionHeading';

function renderChip({ calculatorId }: { calculatorId: string }) {
  return <CalculatorChip key={calculatorId} calculatorId={calculatorId} onPress={openCalculator} />;
}

/** Favourites and recently used calculators. */
export const Shortcuts = memo(function Shortcuts() {
  const favourites = useAppSelector(selectFavourites);
  const recents = useAppSelector(selectRecents);
  return (
    <>
      {favourites.length > 0 && (
        <View testID="favourites" style={styles.section}>
          <SectionHeading title={homeMessages.favourites} />
          <View style={styles.wrappingRow}>{favourites.map(renderChip)}</View>
        </View>
      )}
      {recents.length > 0 && (
        <View testID="recents" style={styles.section}>
          <SectionHeading title={homeMessages.recent} />
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.scrollingRow}
          >
            {recents.map(renderChip)}
          </ScrollView>
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  scroller: { marginHorizontal: -SPACE.lg },
  scrollingRow: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: 2 },
});
