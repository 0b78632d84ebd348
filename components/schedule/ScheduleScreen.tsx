import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { findCatalogueEntry } from '@/calculators/catalogue';
import { runCalculator } from '@/calculators/model/run-calculator';
import { buildScheduleCsv } from '@/calculators/model/schedule-csv';
import { findCalculator } from '@/calculators/registry';
import { shareFile } from '@/lib/platform/share';
import { calculatorMessages } from '@/locales/screens/calculator';
import { frameMessages } from '@/locales/screens/frame';
import { scheduleMessages } from '@/locales/screens/schedule';
import { useAppSelector } from '@/state/hooks';
import { selectTransfer } from '@/state/transfers';

import { useRunContext } from '../calculator/use-run-context';
import { useFormatter } from '../FormatterProvider';
import { goHome } from '../frame/navigation';
import { Screen } from '../frame/Screen';
import { AccentScope } from '../theme/AccentScope';
import { IconButton } from '../ui/IconButton';
import { StatusPanel } from '../ui/StatusPanel';
import { showErrorToast } from '../ui/toast';
import { ScheduleTable } from './ScheduleTable';

export function ScheduleScreen() {
  const params = useLocalSearchParams<{ transfer?: string }>();
  const formatter = useFormatter();
  const context = useRunContext();
  const transfer = useAppSelector((state) => selectTransfer(state, params.transfer));
  const entry = transfer && findCatalogueEntry(transfer.calculatorId);
  const schedule = useMemo(() => {
    const calculator = transfer && findCalculator(transfer.calculatorId);
    return calculator && runCalculator(calculator, transfer.values, context).report?.buildSchedule?.();
  }, [transfer, context]);

  if (!entry || !schedule) {
    return (
      <Screen title={calculatorMessages.schedule}>
        <StatusPanel
          icon="list-outline"
          title={scheduleMessages.emptyTitle}
          help={scheduleMessages.emptyHelp}
          action={{ label: frameMessages.goHome, onPress: goHome }}
        />
      </Screen>
    );
  }

  const shareCsv = () =>
    shareFile({
      baseName: `tuque-${entry.id}`,
      extension: 'csv',
      contents: buildScheduleCsv(schedule, formatter),
    }).catch(() => showErrorToast(frameMessages.shareFailed));

  return (
    <AccentScope category={entry.category}>
      <Screen
        title={calculatorMessages.schedule}
        headerAction={<IconButton icon="share-outline" label={scheduleMessages.shareCsv} onPress={shareCsv} />}
      >
        <ScheduleTable schedule={schedule} />
      </Screen>
    </AccentScope>
  );
}
