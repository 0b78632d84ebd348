import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LabelledFigure } from '@/calculators/model';
import { SPACE, TWO_COLUMN_MIN_WIDTH } from '@/constants/theme';

import { ScrollBody } from '../frame/ScrollBody';
import { HeadlineStrip } from '../report/HeadlineStrip';

/** The scroll offset at which the result card's headline starts to leave the screen. */
const HEADLINE_OFFSET = 72;

interface CalculatorLayoutProps {
  headline: LabelledFigure | undefined;
  resultCard: ReactNode;
  form: ReactNode;
  details: ReactNode;
}

export function CalculatorLayout({ headline, resultCard, form, details }: CalculatorLayoutProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const [isHeadlineHidden, setIsHeadlineHidden] = useState(false);

  // Both layouts have the same tree, so that rotating a tablet keeps the focus and the open groups.
  return (
    <>
      <ScrollBody
        testID="calculator-scroll"
        width={hasTwoColumns ? 'wide' : 'narrow'}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsHeadlineHidden(nativeEvent.contentOffset.y > HEADLINE_OFFSET)}
      >
        <View style={hasTwoColumns ? styles.columns : styles.stack}>
          <View style={hasTwoColumns ? styles.formColumn : styles.stack}>
            {!hasTwoColumns && resultCard}
            {form}
          </View>
          <View style={hasTwoColumns ? styles.resultColumn : styles.stack}>
            {hasTwoColumns && resultCard}
            {details}
          </View>
        </View>
      </ScrollBody>
      {isHeadlineHidden && <HeadlineStrip headline={headline} />}
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.lg },
  formColumn: { flex: 5, gap: SPACE.md },
  resultColumn: { flex: 6, gap: SPACE.md },
});
