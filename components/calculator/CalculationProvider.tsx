import { createContext, type ReactNode, use, useMemo } from 'react';

import type { Calculator } from '@/calculators/model';
import { type Calculation, runCalculator, type RunContext } from '@/calculators/model/run-calculator';

import { type DraftSource, useDraft } from './use-draft';
import { useRunContext } from './use-run-context';

type LiveCalculation = ReturnType<typeof useDraft> & {
  calculator: Calculator;
  calculation: Calculation;
  context: RunContext;
};

const CalculationContext = createContext<LiveCalculation | null>(null);

/** Subscribes a component to every keystroke. */
export function useCalculation(): LiveCalculation {
  const liveCalculation = use(CalculationContext);
  if (!liveCalculation) throw new Error('useCalculation must be called inside a CalculationProvider');
  return liveCalculation;
}

interface CalculationProviderProps extends DraftSource {
  calculator: Calculator;
  children: ReactNode;
}

/** Holds the draft and its result. A keystroke re-renders only the subscribers, not the layout around them. */
export function CalculationProvider({ calculator, scenario, transfer, children }: CalculationProviderProps) {
  const context = useRunContext();
  const draftState = useDraft(calculator.inputs, { scenario, transfer });
  const { draft } = draftState;
  const calculation = useMemo(() => runCalculator(calculator, draft, context), [calculator, draft, context]);
  return (
    <CalculationContext value={{ ...draftState, calculator, calculation, context }}>{children}</CalculationContext>
  );
}
