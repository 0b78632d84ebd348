import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import rateVersion from '@/rates/version.json';

import type { LabelledFigure, Line, Report, Section } from './report';

export function listFigures({ headline, sideFigures = [], sections }: Report): LabelledFigure[] {
  return [headline, ...sideFigures, ...sections.flatMap((section) => section.lines)];
}

export function getVisibleSections(report: Report): Section[] {
  return report.sections
    .map((section) => ({
      ...section,
      lines: section.lines.filter((line) => !(line.hideWhenZero && line.figure.value === 0)),
    }))
    .filter((section) => section.lines.length > 0);
}

/** The line's figure as it is displayed: negated when the line is subtracted. */
export function getSignedFigure({ figure, role }: Line): Figure {
  if (role !== 'subtract' || figure.unit === 'date' || figure.unit === 'text') return figure;
  return { ...figure, value: -figure.value };
}

export function getBadge({ badge }: Report): Message | null {
  return badge === undefined ? reportMessages.taxYearBadge({ year: rateVersion.taxYear }) : badge;
}
