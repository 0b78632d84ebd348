import { type StyleProp, type TextStyle, View } from 'react-native';

import { SCHEDULE_COLUMNS } from '@/calculators/model/schedule';
import { FONT_FAMILY, SPACE } from '@/constants/theme';
import { asDate } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { scheduleMessages } from '@/locales/screens/schedule';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { type ColumnLayout, formatAmount, type ScheduleItem } from './schedule-items';

export const ROW_PADDING = SPACE.sm;

interface RowProps {
  layout: ColumnLayout;
  numberHeading: Message;
}

function useHeadings(numberHeading: Message): string[] {
  const { formatMessage } = useFormatter();
  return [numberHeading, ...SCHEDULE_COLUMNS.map((column) => scheduleMessages[column])].map(formatMessage);
}

export function ScheduleHeaderRow({ layout, numberHeading }: RowProps) {
  const styles = useStyles();
  const headings = useHeadings(numberHeading);
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      <Cells texts={headings} layout={layout} textStyle={styles.heading} />
    </View>
  );
}

export function ScheduleItemRow({
  item: { type, number, amounts },
  layout,
  numberHeading,
}: RowProps & { item: ScheduleItem }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const headings = useHeadings(numberHeading);
  const isTotal = type === 'yearTotal';
  const texts = [
    isTotal ? '' : String(number),
    ...SCHEDULE_COLUMNS.map((column) => formatAmount(amounts[column], formatter)),
  ];
  const caption = isTotal
    ? formatter.formatMessage(scheduleMessages.yearTotal({ year: number }))
    : amounts.date && formatter.formatFigure(asDate(amounts.date, 'short'));
  const spokenCells = texts.map((text, index) => text && `${headings[index]} ${text}`);

  return (
    <View
      accessible
      role="group"
      aria-label={[caption, ...spokenCells].filter(Boolean).join(', ')}
      testID="schedule-row"
      style={[styles.row, isTotal && styles.totalRow]}
    >
      {caption ? (
        <AppText variant="caption" style={[styles.caption, isTotal && styles.total]}>
          {caption}
        </AppText>
      ) : null}
      <Cells texts={texts} layout={layout} textStyle={isTotal && styles.total} />
    </View>
  );
}

function Cells({
  texts,
  layout,
  textStyle,
}: {
  texts: readonly string[];
  layout: ColumnLayout;
  textStyle: StyleProp<TextStyle>;
}) {
  const styles = useStyles();
  const { fontSize, weights } = layout;
  return (
    <View style={styles.cells}>
      {texts.map((text, index) => (
        // The layout already includes the user's text scale.
        <AppText
          key={index}
          allowFontScaling={false}
          style={[
            index > 0 && styles.amount,
            textStyle,
            { flex: weights[index], fontSize, lineHeight: Math.round(fontSize * 1.5) },
          ]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  row: { paddingHorizontal: ROW_PADDING, paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: theme.hairline },
  headerRow: { borderTopWidth: 1, borderBottomColor: theme.controlBorder },
  totalRow: { backgroundColor: theme.accentTint },
  cells: { flexDirection: 'row' },
  caption: { fontSize: 11, lineHeight: 14 },
  amount: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  heading: { fontFamily: FONT_FAMILY.semibold, color: theme.mutedText },
  total: { fontFamily: FONT_FAMILY.bold, color: theme.text },
}));
