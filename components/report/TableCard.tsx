import { dequal } from 'dequal/lite';
import { memo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Table } from '@/calculators/model';
import { FONT_FAMILY, SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { estimateTextWidth } from '../ui/text-width';
import { TextButton } from '../ui/TextButton';

const MAX_UNFOLDED_ROW_COUNT = 16;
const FOLDED_ROW_COUNT = 8;
const FONT_SIZE = 13;
const CELL_PADDING = 3;

/** The width that a column needs so that no word or figure in it has to break. */
function getMinColumnWidth(texts: readonly (string | undefined)[], fontScale: number): number {
  const words = texts.flatMap((text = '') => text.split(' '));
  return Math.max(...words.map((word) => estimateTextWidth(word, FONT_SIZE * fontScale))) + 2 * CELL_PADDING;
}

export const TableCard = memo(function TableCard({ table }: { table: Table }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { formatFigure, formatMessage } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFoldable = table.rows.length > MAX_UNFOLDED_ROW_COUNT;

  const headings = table.headings.map(formatMessage);
  const rows = table.rows
    .filter(({ highlighted }, index) => !isFoldable || isExpanded || highlighted || index < FOLDED_ROW_COUNT)
    .map(({ label, cells, highlighted }) => ({
      highlighted,
      texts: ['unit' in label ? formatFigure(label) : formatMessage(label), ...cells.map(formatFigure)],
    }));
  const minWidths = headings.map((heading, column) =>
    getMinColumnWidth([heading, ...rows.map(({ texts }) => texts[column])], fontScale),
  );
  const cellStyles = minWidths.map((flexBasis, column) => [
    styles.cell,
    column === 0 && styles.labelCell,
    { flexBasis },
  ]);
  const minTableWidth = minWidths.reduce((total, width) => total + width, 0);

  return (
    <Card title={table.title} style={styles.card}>
      {/* Scrolls sideways only when the columns cannot fit. */}
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={[styles.scrollContent, { minWidth: minTableWidth }]}
      >
        <View role="table" aria-label={formatMessage(table.title)} style={styles.table}>
          <View role="row" style={styles.headingRow}>
            {headings.map((heading, column) => (
              <AppText key={column} role="columnheader" style={[cellStyles[column], styles.heading]}>
                {heading}
              </AppText>
            ))}
          </View>
          {rows.map(({ texts, highlighted }, rowIndex) => (
            <View key={rowIndex} accessible role="row" style={[styles.row, highlighted && styles.highlightedRow]}>
              {texts.map((text, column) => (
                <AppText key={column} role="cell" style={[cellStyles[column], highlighted && styles.highlightedCell]}>
                  {text}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {isFoldable && (
        <TextButton
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={
            isExpanded ? calculatorMessages.showFewerRows : calculatorMessages.showAllRows({ total: table.rows.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {table.note && <AppText variant="caption" content={table.note} />}
    </Card>
  );
}, dequal);

const useStyles = createStyleHook((theme) => ({
  card: { gap: SPACE.xs },
  scroller: { marginHorizontal: -CELL_PADDING },
  scrollContent: { width: '100%' },
  table: { flex: 1 },
  headingRow: { flexDirection: 'row', alignItems: 'flex-end' },
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: theme.hairline },
  highlightedRow: { backgroundColor: theme.accentTint },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: SPACE.sm,
    fontSize: FONT_SIZE,
    lineHeight: 18,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  labelCell: { flexGrow: 2, textAlign: 'left' },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16, color: theme.mutedText },
  highlightedCell: { fontFamily: FONT_FAMILY.bold },
}));
