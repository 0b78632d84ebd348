import { startTransition, useEffect, useState } from 'react';

import type { Link, Report } from '@/calculators/model';
import { collectEnteredFigures } from '@/calculators/model/opening-draft';
import { isProvinceCode } from '@/constants/provinces';
import { useAppDispatch } from '@/state/hooks';
import { addTransfer } from '@/state/transfers';

import { openCalculator } from '../frame/navigation';
import { ReportDetails } from '../report/ReportDetails';
import { useStableCallback } from '../use-stable-callback';
import { useCalculation } from './CalculationProvider';

const DEBOUNCE_MS = 120;

/** Lags `report` until typing pauses, so that charts never compete with the headline. Null as soon as `report` is. */
function useDebouncedReport(report: Report | null): Report | null {
  const [debouncedReport, setDebouncedReport] = useState<Report | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDebouncedReport(report)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [report]);
  return report && debouncedReport;
}

export function CalculatorDetails() {
  const dispatch = useAppDispatch();
  const { calculator, calculation, context, draft, hasUserFigures, earlierFigures } = useCalculation();
  const { report, values } = calculation;
  const debouncedReport = useDebouncedReport(report);

  const openLink = useStableCallback((pressedLink: Link) => {
    const { calculatorId } = pressedLink;
    // The pressed link belongs to the debounced report, so its values are taken from the current one.
    const link = report?.links?.[debouncedReport?.links?.indexOf(pressedLink) ?? -1];
    if (link?.calculatorId !== calculatorId) return;
    const transfer = addTransfer({
      calculatorId,
      values: link.values,
      hasUserFigures,
      earlierFigures: hasUserFigures
        ? { ...earlierFigures, ...collectEnteredFigures(calculator.inputs, draft, values) }
        : {},
    });
    openCalculator(calculatorId, { transfer: dispatch(transfer).payload.id });
  });

  if (!debouncedReport) return null;
  const province = isProvinceCode(values.province) ? values.province : context.province;
  return <ReportDetails report={debouncedReport} province={province} onOpenLink={openLink} />;
}
