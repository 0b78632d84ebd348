import { router } from 'expo-router';
import { useState } from 'react';

import { getVisibleValues } from '@/calculators/model/opening-draft';
import { buildShareText } from '@/calculators/model/share-text';
import { shareText } from '@/lib/platform/share';
import type { Message } from '@/locales/message';
import { calculatorMessages } from '@/locales/screens/calculator';
import { frameMessages } from '@/locales/screens/frame';
import { useAppDispatch } from '@/state/hooks';
import { addTransfer } from '@/state/transfers';

import { useFormatter } from '../FormatterProvider';
import { SaveScenarioSheet } from '../saved/SaveScenarioSheet';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { useStableCallback } from '../use-stable-callback';
import { ActionBar, type CalculatorAction } from './ActionBar';
import { useCalculation } from './CalculationProvider';

export function CalculatorActions({ title }: { title: Message }) {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { calculator, calculation, scenario, hasUserFigures, resetDraft, setScenarioId } = useCalculation();
  const { id, inputs } = calculator;
  const { report, values } = calculation;
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

  async function shareReport() {
    if (!report) return;
    try {
      const text = buildShareText({ title, inputs, values, report }, formatter);
      if ((await shareText(`tuque-${id}`, text)) === 'copied') showSuccessToast(calculatorMessages.copied);
    } catch {
      showErrorToast(frameMessages.shareFailed);
    }
  }

  function openSchedule() {
    const transfer = dispatch(addTransfer({ calculatorId: id, values, hasUserFigures })).payload;
    router.push({ pathname: '/schedule', params: { transfer: transfer.id } });
  }

  const handleAction = useStableCallback((action: CalculatorAction) => {
    const handlers = {
      save: () => setIsSaveSheetOpen(true),
      share: shareReport,
      reset: resetDraft,
      schedule: openSchedule,
    };
    void handlers[action]();
  });

  return (
    <>
      <ActionBar
        hasReport={report !== null}
        hasSchedule={report?.buildSchedule !== undefined}
        onAction={handleAction}
      />
      {isSaveSheetOpen && (
        <SaveScenarioSheet
          calculatorId={id}
          inputs={getVisibleValues(inputs, values)}
          openScenario={scenario}
          onSaved={setScenarioId}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
}
