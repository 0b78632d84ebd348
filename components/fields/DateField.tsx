import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isTypedText } from '@/calculators/model/draft';
import type { DateInput } from '@/calculators/model/inputs';
import { getDateRange } from '@/calculators/model/limits';
import type { IsoDate } from '@/engine/dates';
import { asDate } from '@/lib/figure';
import { parseDate } from '@/lib/parse-date';
import { getToday } from '@/lib/today';
import { fieldMessages } from '@/locales/screens/fields';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { TextBox } from '../ui/TextBox';
import { Calendar } from './Calendar';
import type { FieldProps } from './field-props';
import { QuickChips } from './QuickChips';

export function DateField({ input, label, help, error, entry, isInitial, estimate, onChange }: FieldProps<DateInput>) {
  const { accent } = useTheme();
  const { formatFigure, formatMessage } = useFormatter();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const date = parseDate(isTypedText(entry) ? entry.text : String(entry)).value;
  const formattedDate = date ? formatFigure(asDate(date)) : '';
  const today = getToday();
  const { min, max } = getDateRange(input);

  function commitTypedText() {
    if (isTypedText(entry) && date) onChange(date);
  }

  function openCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(true);
  }

  function selectDate(selectedDate: IsoDate) {
    onChange(selectedDate);
    setIsCalendarOpen(false);
  }

  return (
    <View>
      <FieldFrame label={label} help={help} error={error}>
        <TextBox
          label={label}
          value={isTypedText(entry) ? entry.text : formattedDate}
          placeholder={estimate ? formatFigure(estimate) : formatMessage(fieldMessages.datePlaceholder)}
          onChangeText={(text) => onChange({ text })}
          onBlur={commitTypedText}
          autoCapitalize="none"
          selectTextOnFocus
          invalid={error !== undefined}
          muted={isInitial}
          suffix={
            <IconButton
              icon="calendar-outline"
              color={accent}
              label={fieldMessages.openCalendar}
              onPress={openCalendar}
            />
          }
          style={styles.box}
        />
      </FieldFrame>
      {input.todayShortcut && today >= min && today <= max && (
        <View style={styles.shortcut}>
          <QuickChips
            chips={[
              { text: formatMessage(fieldMessages.today), isSelected: date === today, onPress: () => onChange(today) },
            ]}
          />
        </View>
      )}
      {isCalendarOpen && (
        <Sheet title={label} onClose={() => setIsCalendarOpen(false)}>
          <Calendar min={min} max={max} selectedDate={date} today={today} onSelect={selectDate} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 1 }, shortcut: { alignSelf: 'flex-start', minWidth: 112 } });
