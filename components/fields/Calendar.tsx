import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { addCalendarMonths, clampDate, createIsoDate, getCalendarYear, type IsoDate } from '@/engine/dates';
import { SHORT_MONTH_NAMES } from '@/locales/calendar-names';
import { reportMessages } from '@/locales/report';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { IconButton } from '../ui/IconButton';
import { Select } from '../ui/Select';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

function toOption(value: number, text = String(value)) {
  return { value: String(value), label: reportMessages.verbatim({ value: text }) };
}

export function Calendar(props: Omit<MonthGridProps, 'monthStart'>) {
  const { min, max, selectedDate, today } = props;
  const { language } = useFormatter();
  const [requestedDate, setRequestedDate] = useState<IsoDate>(selectedDate ?? today);
  const visibleDate = clampDate(requestedDate, min, max);
  const year = getCalendarYear(visibleDate);
  const month = Number(visibleDate.slice(5, 7));
  const monthStart = createIsoDate(year, month, 1);
  const nextMonthStart = addCalendarMonths(monthStart, 1);

  const minYear = getCalendarYear(min);
  const yearOptions = Array.from({ length: getCalendarYear(max) - minYear + 1 }, (_, index) =>
    toOption(minYear + index),
  );
  const monthOptions = SHORT_MONTH_NAMES[language].map((name, index) => toOption(index + 1, name));

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={fieldMessages.previousMonth}
          disabled={monthStart <= min}
          onPress={() => setRequestedDate(addCalendarMonths(monthStart, -1))}
        />
        <View style={styles.select}>
          <Select
            label={fieldMessages.month}
            options={monthOptions}
            value={String(month)}
            onChange={(next) => setRequestedDate(createIsoDate(year, Number(next), 1))}
          />
        </View>
        <View style={styles.select}>
          <Select
            label={reportMessages.year}
            options={yearOptions}
            value={String(year)}
            onChange={(next) => setRequestedDate(createIsoDate(Number(next), month, 1))}
          />
        </View>
        <IconButton
          icon="chevron-forward"
          label={fieldMessages.nextMonth}
          disabled={nextMonthStart > max}
          onPress={() => setRequestedDate(nextMonthStart)}
        />
      </View>
      <MonthGrid {...props} monthStart={monthStart} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACE.xs, marginHorizontal: -SPACE.sm },
  select: { flex: 1 },
});
