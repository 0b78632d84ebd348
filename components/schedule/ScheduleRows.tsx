import { memo } from 'react';
import { type StyleProp, type TextStyle, View } from 'react-native';

import { SCHEDULE_COLUMNS } from '@/calculators/model/schedule';
import { FONT_FAMILY, SPACE } from '@/constants/theme';
import { asDate, asMoney } from '@/lib/figure';
import { scheduleMessages } from '@/locales/screens/schedule';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { type ColumnLayout, formatAmount, type ScheduleItem } from './schedule-items';

export const ROW_PADDING = SPACE.sm;

export function ScheduleHeaderRow({ layout }: { layout: ColumnLayout }) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <View aria-hidden testID="schedule-header" style={[styles.row, styles.headerRow]}>
      <Cells
        numberText={layout.numberHeading ? formatMessage(layout.numberHeading) : ''}
        amountTexts={SCHEDULE_COLUMNS.map((column) => formatMessage(scheduleMessages[column]))}
        layout={layout}
        textStyle={styles.heading}
      />
    </View>
  );
}

interface ScheduleItemRowProps {
  item: ScheduleItem;
  layout: ColumnLayout;
}

export const ScheduleItemRow = memo(function ScheduleItemRow({ item, layout }: ScheduleItemRowProps) {
  const { type, number, amounts } = item;
  const styles = useStyles();
  const formatter = useFormatter();
  const { formatFigure, formatMessage } = formatter;
  const isTotal = type === 'yearTotal';
  const name = formatMessage(scheduleMessages[type]({ number }));
  const caption = amounts.date ? `${name} · ${formatFigure(asDate(amounts.date, 'short'))}` : name;
  const spokenCells = SCHEDULE_COLUMNS.map(
    (column) => `${formatMessage(scheduleMessages[column])} ${formatFigure(asMoney(amounts[column]))}`,
  );

  return (
    <View
      accessible
      role="group"
      aria-label={[caption, ...spokenCells].join(', ')}
      testID="schedule-row"
      style={[styles.row, isTotal && styles.totalRow]}
    >
      {(isTotal || !layout.numberHeading) && (
        <AppText variant="caption" style={[styles.caption, isTotal && styles.total]}>
          {caption}
        </AppText>
      )}
      <Cells
        numberText={isTotal ? '' : String(number)}
        amountTexts={SCHEDULE_COLUMNS.map((column) => formatAmount(amounts[column], formatter))}
        layout={layout}
        textStyle={isTotal && styles.total}
      />
    </View>
  );
});

interface CellsProps {
  numberText: string;
  amountTexts: readonly string[];
  layout: ColumnLayout;
  textStyle: StyleProp<TextStyle>;
}

function Cells({ numberText, amountTexts, layout: { fontSize, numberHeading, weights }, textStyle }: CellsProps) {
  const styles = useStyles();
  const texts = numberHeading ? [numberText, ...amountTexts] : amountTexts;
  return (
    <View style={styles.cells}>
      {texts.map((text, index) => (
        // The layout already includes the user's text scale.
        <AppText
          key={index}
          allowFontScaling={false}
          style={[
            (index > 0 || !numberHeading) && styles.amount,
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
