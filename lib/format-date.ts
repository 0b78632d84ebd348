import type { IsoDate } from '@/engine/dates';
import { MONTH_NAMES, SHORT_MONTH_NAMES, WEEKDAY_NAMES } from '@/locales/calendar-names';
import type { Language } from '@/locales/i18n';

import type { DateStyle } from './figure';
import { NO_BREAK_SPACE } from './format-number';

export function formatDate(isoDate: IsoDate, language: Language, style: DateStyle): string {
  const date = new Date(isoDate);
  const year = date.getUTCFullYear();
  const day = date.getUTCDate();
  const monthNames = style === 'short' || style === 'monthDay' ? SHORT_MONTH_NAMES : MONTH_NAMES;
  const month = monthNames[language][date.getUTCMonth()];
  if (style === 'monthYear') return `${month} ${year}`;

  const monthDay =
    language === 'fr' ? `${day === 1 ? '1er' : day}${NO_BREAK_SPACE}${month}` : `${month}${NO_BREAK_SPACE}${day}`;
  if (style === 'monthDay') return monthDay;

  const parts = style === 'weekday' ? [WEEKDAY_NAMES[language][date.getUTCDay()], monthDay, year] : [monthDay, year];
  return parts.join(language === 'fr' ? ' ' : ', ');
}
