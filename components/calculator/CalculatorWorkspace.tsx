import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';

import type { CatalogueEntry } from '@/calculators/catalogue';
import type { Calculator, Link } from '@/calculators/model';
import { getVisibleValues } from '@/calculators/model/opening-draft';
import { runCalculator } from '@/calculators/model/run-calculator';
import { buildShareText } from '@/calculators/model/share-text';
import { isProvinceCode } from '@/constants/provinces';
import { shareText } from '@/lib/platform/share';
import { calculatorMessages } from '@/locales/screens/calculator';
import { frameMessages } from '@/locales/screens/frame';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { addTransfer } from '@/state/transfers';

import { OfflineRatesNotice } from '../exchange-rates/OfflineRatesNotice';
import { RateRefresh } from '../exchange-rates/RateRefresh';
import { InputForm } from '../fields/InputForm';
import { useFormatter } from '../FormatterProvider';
import { openCalculator } from '../frame/navigation';
import { Disclaimer } from '../report/Disclaimer';
import { ReportDetails } from '../report/ReportDetails';
import { ResultCard } from '../report/ResultCard';
import { SaveScenarioSheet } from '../saved/SaveScenarioSheet';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { showErrorToast, showSuccessToast } from '../ui/toast';
import { useStableCallback } from '../use-stable-callback';
import { ActionBar, type CalculatorAction } from './ActionBar';
import { CalculatorLayout } from './CalculatorLayout';
import { DraftOrigin } from './DraftOrigin';
import { describeProblem, joinInputLabels } from './field-summaries';
import { type DraftSource, useDraft } from './use-draft';
import { useRunContext } from './use-run-context';

interface CalculatorWorkspaceProps extends DraftSource {
  entry: CatalogueEntry;
  calculator: Calculator;
}

/** Connects one calculator's draft to its form, result and actions. */
export function CalculatorWorkspace({ entry, calculator, ...source }: CalculatorWorkspaceProps) {
  const { inputs } = calculator;
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const context = useRunContext();
  const { draft, profileKeys, hasUserFigures, scenarioId, editDraft, resetDraft, setScenarioId } = useDraft(
    inputs,
    source,
  );
  const scenario = useAppSelector((state) => state.scenarios.records[scenarioId ?? '']);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

  const calculation = useMemo(() => runCalculator(calculator, draft, context), [calculator, draft, context]);
  const { report, values } = calculation;
  // Charts and the breakdown render after the headline has been painted.
  const deferredReport = useDeferredValue(report, null);

  function createTransfer(link: Link): string {
    return dispatch(addTransfer({ calculatorId: link.calculatorId, values: link.values, hasUserFigures })).payload.id;
  }

  async function shareReport() {
    if (!report) return;
    try {
      const text = buildShareText({ title: entry.title, inputs, values, report }, formatter);
      if ((await shareText(`tuque-${entry.id}`, text)) === 'copied') showSuccessToast(calculatorMessages.copied);
    } catch {
      showErrorToast(frameMessages.shareFailed);
    }
  }

  const openLink = useStableCallback((link: Link) =>
    openCalculator(link.calculatorId, { transfer: createTransfer(link) }),
  );
  const handleAction = useStableCallback((action: CalculatorAction) => {
    if (action === 'save') setIsSaveSheetOpen(true);
    else if (action === 'share') void shareReport();
    else if (action === 'reset') resetDraft();
    else
      router.push({ pathname: '/schedule', params: { transfer: createTransfer({ calculatorId: entry.id, values }) } });
  });

  return (
    <>
      <CalculatorLayout
        headline={report?.headline}
        resultCard={
          <>
            <ResultCard report={report} problem={describeProblem(inputs, calculation, formatter)} />
            {calculator.usesExchangeRates && <OfflineRatesNotice />}
          </>
        }
        form={
          <Card>
            <DraftOrigin scenario={scenario} profileLabels={joinInputLabels(inputs, profileKeys, values, formatter)} />
            <InputForm inputs={inputs} draft={draft} calculation={calculation} context={context} onEdit={editDraft} />
          </Card>
        }
        details={
          <>
            {report?.notices?.map((notice, index) => (
              <Callout key={index} {...notice} />
            ))}
            {calculator.usesExchangeRates && <RateRefresh />}
            <ActionBar
              hasReport={report !== null}
              hasSchedule={report?.buildSchedule !== undefined}
              onAction={handleAction}
            />
            {report && deferredReport && (
              <ReportDetails
                report={deferredReport}
                province={isProvinceCode(values.province) ? values.province : context.province}
                onOpenLink={openLink}
              />
            )}
            <Disclaimer />
          </>
        }
      />
      {isSaveSheetOpen && (
        <SaveScenarioSheet
          calculatorId={entry.id}
          inputs={getVisibleValues(inputs, values)}
          openScenario={scenario}
          onSaved={setScenarioId}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
}
