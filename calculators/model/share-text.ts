import type { Figure } from '@/lib/figure';
import type { Formatter } from '@/lib/formatter';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { describeInputs } from './describe-inputs';
import type { Inputs, InputValues } from './inputs';
import type { Line, Report } from './report';
import { getBadge, getSignedFigure, getVisibleSections } from './report-content';

interface SharedCalculation {
  title: Message;
  inputs: Inputs;
  values: InputValues;
  report: Report;
}

export function buildShareText({ title, inputs, values, report }: SharedCalculation, formatter: Formatter): string {
  const { formatMessage } = formatter;
  const formatRow = (label: Message, value: Figure) => formatMessage(reportMessages.labelledValue({ label, value }));
  const formatLine = (line: Line) =>
    formatRow(line.label, getSignedFigure(line)) + (line.note ? ` (${formatMessage(line.note)})` : '');
  const badge = getBadge(report);

  const paragraphs = [
    [`Tuque · ${formatMessage(title)}`, ...(badge ? [formatMessage(badge)] : [])],
    [
      formatRow(report.headline.label, report.headline.figure),
      formatMessage(report.summary),
      ...(report.notices ?? []).map(({ message }) => formatMessage(message)),
    ],
    [
      formatMessage(reportMessages.inputsHeading),
      ...describeInputs(inputs, values).map(({ label, figure }) => formatRow(label, figure)),
    ],
    ...getVisibleSections(report).map((section) => [formatMessage(section.title), ...section.lines.map(formatLine)]),
    [formatMessage(reportMessages.disclaimer)],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
