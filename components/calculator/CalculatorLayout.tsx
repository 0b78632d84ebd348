import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native';

import { CONTENT_WIDTH, RADIUS, SPACE, TWO_COLUMN_MIN_WIDTH } from '@/constants/theme';

import { ScrollBody } from '../frame/ScrollBody';
import { HeadlineStrip } from './HeadlineStrip';

/** The scroll offset at which the result card's headline starts to leave the screen. */
const HEADLINE_OFFSET = 72;
const FORM_WIDTH = 512;
const RESULT_WIDTH = CONTENT_WIDTH.wide - FORM_WIDTH;

interface CalculatorLayoutProps {
  resultCard: ReactNode;
  form: ReactNode;
  details: ReactNode;
}

/** The body of a `horizontal` Screen: one column on a phone, or a form and a result that scroll separately. */
export function CalculatorLayout({ resultCard, form, details }: CalculatorLayoutProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;

  // The form has the same ancestors in both layouts, so that rotating a tablet keeps the focus and the open groups.
  return (
    <>
      <Column
        style={hasTwoColumns ? styles.formColumn : styles.singleColumn}
        contentContainerStyle={hasTwoColumns && styles.formContent}
        renderStrip={() => !hasTwoColumns && <HeadlineStrip />}
      >
        {!hasTwoColumns && resultCard}
        {form}
        {!hasTwoColumns && details}
      </Column>
      {hasTwoColumns && (
        <Column
          style={styles.resultColumn}
          contentContainerStyle={styles.resultContent}
          renderStrip={(left) => <HeadlineStrip style={[styles.resultStrip, { left }]} />}
        >
          {resultCard}
          {details}
        </Column>
      )}
    </>
  );
}

interface ColumnProps extends Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'> {
  /** Overlays the column, whose x position is `left`, once it has scrolled past HEADLINE_OFFSET. */
  renderStrip: (left: number) => ReactNode;
}

function Column({ renderStrip, ...scrollProps }: ColumnProps) {
  const [left, setLeft] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollBody
        {...scrollProps}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setLeft(nativeEvent.layout.x)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADLINE_OFFSET)}
      />
      {isScrolled && renderStrip(left)}
    </>
  );
}

const styles = StyleSheet.create({
  singleColumn: { flex: 1 },
  formColumn: { flexGrow: 1, flexShrink: 1, flexBasis: FORM_WIDTH },
  formContent: { maxWidth: FORM_WIDTH, marginRight: 0, paddingRight: SPACE.sm },
  resultColumn: { flexGrow: 1, flexShrink: 1, flexBasis: RESULT_WIDTH },
  resultContent: { maxWidth: RESULT_WIDTH, marginLeft: 0, paddingLeft: SPACE.sm },
  resultStrip: {
    marginLeft: SPACE.sm,
    marginRight: SPACE.lg,
    maxWidth: RESULT_WIDTH - SPACE.sm - SPACE.lg,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});
