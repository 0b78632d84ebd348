import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createOptions, type Schedule } from '@/calculators/model';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { sumLedgerRows } from '@/engine/amortization';
import { asMoney } from '@/lib/figure';
import { scheduleMessages } from '@/locales/screens/schedule';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Segments } from '../ui/Segments';
import { getColumnLayout, listScheduleItems, type ScheduleView } from './schedule-items';
import { ROW_PADDING, ScheduleHeaderRow, ScheduleItemRow } from './ScheduleRows';

const VIEW_OPTIONS = createOptions(['byPayment', 'byYear'], scheduleMessages);

export function ScheduleTable({ schedule }: { schedule: Schedule }) {
  const styles = useStyles();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const [view, setView] = useState<ScheduleView>('byPayment');

  const availableWidth = Math.min(width - insets.left - insets.right, CONTENT_WIDTH.narrow) - 2 * ROW_PADDING;
  const items = useMemo(() => listScheduleItems(schedule, view), [schedule, view]);
  const layout = useMemo(
    () => getColumnLayout(items, availableWidth, fontScale, formatter),
    [items, availableWidth, fontScale, formatter],
  );
  const totals = useMemo(() => sumLedgerRows(schedule.rows), [schedule]);

  return (
    <View style={styles.page}>
      <View style={styles.controls}>
        <Segments label={scheduleMessages.view} options={VIEW_OPTIONS} value={view} onChange={setView} />
        <AppText
          variant="caption"
          content={scheduleMessages.summary({ paid: asMoney(totals.payment), interest: asMoney(totals.interest) })}
        />
      </View>
      <ScrollView
        horizontal
        bounces={false}
        style={styles.scroller}
        contentContainerStyle={[styles.table, { minWidth: layout.minWidth + 2 * ROW_PADDING }]}
      >
        <ScheduleHeaderRow layout={layout} />
        <FlashList
          key={view}
          testID="schedule-list"
          tabIndex={0}
          data={items}
          getItemType={(item) => item.type}
          renderItem={({ item }) => <ScheduleItemRow item={item} layout={layout} />}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  page: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH.narrow, alignSelf: 'center' },
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  scroller: { flex: 1, backgroundColor: theme.card },
  table: { width: '100%', flexDirection: 'column' },
}));
