import { findCatalogueEntry } from '@/calculators/catalogue';
import { listFigures } from '@/calculators/model/report-content';
import { type Calculation, runCalculator } from '@/calculators/model/run-calculator';
import { buildShareText } from '@/calculators/model/share-text';
import { findCalculator } from '@/calculators/registry';
import { DEFAULT_PROVINCE } from '@/constants/provinces';
import { getToday } from '@/lib/today';
import { toDollars } from '@/engine/money';
import type { Figure } from '@/lib/figure';
import { roundToDecimals } from '@/lib/format-number';
import { createFormatter } from '@/lib/formatter';
import type { Language } from '@/locales/i18n';

import { findUnknownKeys, type RequestInputs, toDraft } from './request-inputs';

export interface CalcRequest {
  calculator: string;
  inputs?: RequestInputs;
  language?: Language;
  today?: string;
}

export interface CalcAnswer {
  values: Record<string, number | string | boolean>;
  errors: Record<string, string>;
  text: string;
  /** For tests; the command does not print it. */
  calculation?: Calculation;
}

export function createErrorAnswer(errors: Record<string, string>): CalcAnswer {
  return { values: {}, errors, text: '' };
}

function toAnswerValue(figure: Figure): number | string | boolean {
  if (figure.unit === 'money') return toDollars(figure.value);
  return figure.unit === 'percent' ? roundToDecimals(figure.value * 100, 8) : figure.value;
}

export function answerRequest(request: CalcRequest): CalcAnswer {
  const { calculator: id, inputs = {}, language = 'en', today = getToday() } = request;
  const entry = findCatalogueEntry(id);
  const calculator = findCalculator(id);
  if (!entry || !calculator) return createErrorAnswer({ calculator: `unknown calculator "${id}"` });

  const unknownKeys = findUnknownKeys(calculator.inputs, inputs);
  if (unknownKeys.length > 0) {
    return createErrorAnswer(Object.fromEntries(unknownKeys.map((key) => [key, `unknown input "${key}" for ${id}`])));
  }

  const formatter = createFormatter(language);
  const context = { today, province: DEFAULT_PROVINCE, numberFormat: language };
  const calculation = runCalculator(calculator, toDraft(calculator.inputs, inputs), context);
  const { values, errors, report } = calculation;
  if (!report) {
    const messages = Object.entries(errors).map(([key, error]) => [key, formatter.formatMessage(error)]);
    return { ...createErrorAnswer(Object.fromEntries(messages)), calculation };
  }
  return {
    values: Object.fromEntries(listFigures(report).map(({ key, figure }) => [key, toAnswerValue(figure)])),
    errors: {},
    text: buildShareText({ title: entry.title, inputs: calculator.inputs, values, report }, formatter),
    calculation,
  };
}
