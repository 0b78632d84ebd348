import type { CatalogueEntry } from '@/calculators/catalogue';
import type { Calculator } from '@/calculators/model';

import { OfflineRatesNotice } from '../exchange-rates/OfflineRatesNotice';
import { RateRefresh } from '../exchange-rates/RateRefresh';
import { InputForm } from '../fields/InputForm';
import { useFormatter } from '../FormatterProvider';
import { Disclaimer } from '../report/Disclaimer';
import { ResultCard } from '../report/ResultCard';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { CalculationProvider, useCalculation } from './CalculationProvider';
import { CalculatorActions } from './CalculatorActions';
import { CalculatorDetails } from './CalculatorDetails';
import { CalculatorLayout } from './CalculatorLayout';
import { DraftOrigin } from './DraftOrigin';
import { describeProblem, joinInputLabels } from './field-summaries';
import type { DraftSource } from './use-draft';

interface CalculatorWorkspaceProps extends DraftSource {
  entry: CatalogueEntry;
  calculator: Calculator;
}

/** Connects one calculator's draft to its form, result and actions. */
export function CalculatorWorkspace({ entry, calculator, ...source }: CalculatorWorkspaceProps) {
  return (
    <CalculationProvider calculator={calculator} {...source}>
      <CalculatorLayout
        resultCard={
          <>
            <CalculatorResult />
            {calculator.usesExchangeRates && <OfflineRatesNotice />}
          </>
        }
        form={
          <Card>
            <CalculatorForm />
          </Card>
        }
        details={
          <>
            <CalculatorNotices />
            {calculator.usesExchangeRates && <RateRefresh />}
            <CalculatorActions title={entry.title} />
            <CalculatorDetails />
            <Disclaimer />
          </>
        }
      />
    </CalculationProvider>
  );
}

function CalculatorResult() {
  const formatter = useFormatter();
  const { calculator, calculation } = useCalculation();
  return (
    <ResultCard report={calculation.report} problem={describeProblem(calculator.inputs, calculation, formatter)} />
  );
}

function CalculatorForm() {
  const formatter = useFormatter();
  const { calculator, calculation, context, draft, scenario, profileKeys, editDraft } = useCalculation();
  const { inputs } = calculator;
  return (
    <>
      {(scenario || profileKeys.length > 0) && (
        <DraftOrigin
          scenario={scenario}
          profileLabels={joinInputLabels(inputs, profileKeys, calculation.values, formatter)}
        />
      )}
      <InputForm inputs={inputs} draft={draft} calculation={calculation} context={context} onEdit={editDraft} />
    </>
  );
}

function CalculatorNotices() {
  const { report } = useCalculation().calculation;
  return report?.notices?.map((notice, index) => <Callout key={index} {...notice} />);
}
