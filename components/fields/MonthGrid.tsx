import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import { addCalendarDays, type IsoDate, toUtcDate } from '@/engine/dates';
import { asDate } from '@/lib/figure';
import { WEEKDAY_NAMES } from '@/locales/calendar-names';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

// Rounded down, so that seven cells never wrap.
const CELL_WIDTH_PERCENT = 14.28;
const MAX_WEEK_COUNT = 6;

export interface MonthGridProps {
  monthStart: IsoDate;
  min: IsoDate;
  max: IsoDate;
  today: IsoDate;
  selectedDate: IsoDate | undefined;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ monthStart, min, max, today, selectedDate, onSelect }: MonthGridProps) {
  const styles = useStyles();
  const { formatFigure, language } = useFormatter();
  const firstDay = toUtcDate(monthStart);
  const dates = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) => addCalendarDays(monthStart, index));

  return (
    <View style={styles.month}>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_NAMES[language].map((name) => (
          <AppText key={name} variant="label" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {name.slice(0, 3)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatFigure(asDate(monthStart, 'monthYear'))} style={styles.days}>
        <View style={{ width: `${getDay(firstDay) * CELL_WIDTH_PERCENT}%` }} />
        {dates.map((date, index) => (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            aria-label={formatFigure(asDate(date, 'weekday'))}
            disabled={date < min || date > max}
            haptic="selection"
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, date === selectedDate && styles.selectedDay]}
          >
            <AppText variant="strong" maxFontSizeMultiplier={1.5} style={date === selectedDate && styles.selectedText}>
              {index + 1}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  month: { gap: SPACE.xs, marginHorizontal: -10 },
  weekdays: { flexDirection: 'row' },
  weekday: { width: `${CELL_WIDTH_PERCENT}%`, textAlign: 'center' },
  // A constant height keeps the month buttons in one position.
  days: {
    minHeight: MAX_WEEK_COUNT * MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
  },
  day: {
    width: `${CELL_WIDTH_PERCENT}%`,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
  today: { borderWidth: 1, borderColor: theme.accent },
  selectedDay: { backgroundColor: theme.accent },
  selectedText: { color: theme.onAccent },
}));
