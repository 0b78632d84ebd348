import { durationUnits } from '@/locales/durations';
import { i18n, type Language } from '@/locales/i18n';
import type { Message, MessageParam } from '@/locales/message';

import { asDuration, type Figure, type NumericFigure } from './figure';
import { formatDate } from './format-date';
import {
  addDollarSign,
  addPercentSign,
  formatMagnitude,
  MINUS_SIGN,
  NO_BREAK_SPACE,
  type NumberFormat,
  roundToDecimals,
} from './format-number';

export interface Formatter {
  language: Language;
  numberFormat: NumberFormat;
  formatMessage: (message: Message) => string;
  formatFigure: (figure: Figure) => string;
}

/** Turns messages and figures into text. The number format is independent of the language. */
export function createFormatter(language: Language, numberFormat: NumberFormat = language): Formatter {
  const translationCache = new Map<string, string | object>();

  /** The template, or its plural forms. A lookup costs more than the rest of formatting, so each is done once. */
  function getTranslation(key: string): string | object {
    const translation = translationCache.get(key) ?? i18n.t<object>(key, { locale: language });
    translationCache.set(key, translation);
    return translation;
  }

  function formatMessage({ key, params = {} }: Message): string {
    const translation = getTranslation(key);
    if (typeof translation === 'string' && !translation.includes('%{')) return translation;

    const options: Record<string, string | number> = { locale: language };
    for (const [name, param] of Object.entries(params)) {
      // i18n-js selects the plural form from a numeric `count`.
      options[name] = name === 'count' && typeof param === 'number' ? param : formatParam(param);
    }
    return typeof translation === 'string' ? i18n.interpolate(i18n, translation, options) : i18n.t(key, options);
  }

  function formatParam(param: MessageParam): string {
    if (typeof param === 'string') return param;
    if (typeof param === 'number') return numberFormat === 'fr' ? String(param).replace('.', ',') : String(param);
    return 'unit' in param ? formatFigure(param) : formatMessage(param);
  }

  function formatFigure(figure: Figure): string {
    if (figure.unit === 'text') return formatMessage(figure.message);
    if (figure.unit === 'date') return formatDate(figure.value, language, figure.style);

    const magnitude = formatUnsignedFigure(figure);
    const suffix = figure.suffix ? formatMessage(figure.suffix) : '';
    const spacedSuffix = suffix === '' || suffix.startsWith('/') ? suffix : `${NO_BREAK_SPACE}${suffix}`;
    return `${getSign(figure, magnitude)}${magnitude}${spacedSuffix}`;
  }

  function formatUnsignedFigure(figure: NumericFigure): string {
    const formatDigits = (value: number, defaultMin: number, defaultMax: number) =>
      formatMagnitude(
        value,
        numberFormat,
        figure.decimals ?? (figure.maxDecimals === undefined ? defaultMin : 0),
        figure.decimals ?? figure.maxDecimals ?? defaultMax,
      );
    const addCurrency = (digits: string) =>
      figure.currency ? `${digits}${NO_BREAK_SPACE}${figure.currency}` : addDollarSign(digits, numberFormat);

    switch (figure.unit) {
      case 'money':
        return addCurrency(formatDigits(figure.value / 100, 2, 2));
      case 'unitPrice':
        return addCurrency(formatDigits(figure.value, 2, 4));
      case 'percent':
        return addPercentSign(formatDigits(figure.value * 100, 2, 2), numberFormat);
      case 'number':
        return formatDigits(figure.value, 0, 2);
      case 'calendarYear':
        return String(figure.value);
      case 'yearsAndMonths':
        return formatYearsAndMonths(Math.round(Math.abs(figure.value)));
      default: {
        const count = roundToDecimals(figure.value, figure.decimals ?? figure.maxDecimals ?? 2);
        const unitName = formatMessage(durationUnits[figure.unit]({ count }));
        return `${formatDigits(figure.value, 0, 2)}${NO_BREAK_SPACE}${unitName}`;
      }
    }
  }

  function formatYearsAndMonths(monthCount: number): string {
    const years = formatFigure(asDuration(Math.floor(monthCount / 12), 'years'));
    const months = formatFigure(asDuration(monthCount % 12, 'months'));
    if (monthCount < 12) return months;
    return monthCount % 12 === 0 ? years : `${years} ${months}`;
  }

  return { language, numberFormat, formatMessage, formatFigure };
}

function getSign({ value, signed }: NumericFigure, magnitude: string): string {
  const roundsToZero = !/[1-9]/.test(magnitude);
  if (roundsToZero) return '';
  if (value < 0) return MINUS_SIGN;
  return signed ? '+' : '';
}
