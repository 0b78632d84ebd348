import { AmountOverflowError } from '@/engine/money';
import { inputErrors } from '@/locales/input-errors';

import type { Chart } from './charts';
import type { Calculator, ComputeContext } from './definition';
import type { Draft } from './draft';
import { type InputReading, type ReadContext, readInputs } from './read-inputs';
import { isRejection, type Rejection, type Report, type Table } from './report';
import { listFigures } from './report-content';

/** The key of an error that belongs to no single input. */
export const RESULT_ERROR_KEY = 'result';

export type RunContext = ReadContext & ComputeContext;

export interface Calculation extends InputReading {
  /** Null exactly when `errors` is not empty. */
  report: Report | null;
  rejection?: Rejection;
}

function hasOversizedFigure(report: Report): boolean {
  return listFigures(report).some(
    ({ figure }) => typeof figure.value === 'number' && Math.abs(figure.value) > Number.MAX_SAFE_INTEGER,
  );
}

/** The one path from entries to a report, shared by the screen, saved scenarios and `npm run calc`. */
export function runCalculator(calculator: Calculator, draft: Draft, context: RunContext): Calculation {
  const { values, errors } = readInputs(calculator.inputs, draft, context);
  if (Object.keys(errors).length > 0) return { values, errors, report: null };

  const result = catchOverflow(() => calculator.compute(values, context));
  if (result && isRejection(result)) {
    return { values, errors: { [result.rejectedKey]: result.message }, report: null, rejection: result };
  }
  if (!result || hasOversizedFigure(result)) {
    return { values, errors: { [RESULT_ERROR_KEY]: inputErrors.resultTooLarge }, report: null };
  }
  return { values, errors, report: result };
}

/** Builds the deferred parts. A curve that runs past the money limit is left out, as the headline still holds. */
export function buildReportDetails(report: Report): { charts: readonly Chart[]; tables: readonly Table[] } {
  return {
    charts: catchOverflow(() => report.buildCharts?.()) ?? [],
    tables: catchOverflow(() => report.buildTables?.()) ?? [],
  };
}

function catchOverflow<Result>(compute: () => Result): Result | null {
  try {
    return compute();
  } catch (error) {
    if (error instanceof AmountOverflowError) return null;
    throw error;
  }
}
