import { readInputs } from '@/calculators/model/read-inputs';
import type { Report } from '@/calculators/model/report';
import { getSignedFigure, listFigures } from '@/calculators/model/report-content';
import { buildReportDetails } from '@/calculators/model/run-calculator';
import { findCalculator } from '@/calculators/registry';
import { createFormatter } from '@/lib/formatter';

import { TEST_TODAY } from './calculate';

const FORMATTERS = [createFormatter('en'), createFormatter('fr')];
const BROKEN_TEXT_PATTERN = /NaN|Infinity|undefined|\[missing|\[object|%\{|\de[+-]\d/;

/** Walks any report data and formats each figure and message in both languages. */
export function findTextDefects(node: any): string[] {
  if (typeof node === 'number') return Number.isFinite(node) ? [] : [`non-finite number ${node}`];
  if (typeof node !== 'object' || node === null) return [];

  const isFigure = 'unit' in node && 'value' in node;
  const isMessage = typeof node.key === 'string' && !('figure' in node);
  if (!isFigure && !isMessage) return Object.values(node).flatMap(findTextDefects);
  if (node.unit === 'money' && !Number.isSafeInteger(node.value)) return [`${node.value} is not whole cents`];
  return FORMATTERS.map((formatter) =>
    isFigure ? formatter.formatFigure(node) : formatter.formatMessage(node),
  ).filter((text) => BROKEN_TEXT_PATTERN.test(text));
}

function findTotalDefects({ sections }: Report): string[] {
  const defects: string[] = [];
  for (const { lines } of sections) {
    let runningSum = 0;
    for (const line of lines.filter(({ figure, role }) => figure.unit === 'money' && role !== 'info')) {
      const value = Number(getSignedFigure(line).value);
      if (line.role === 'total' && value !== runningSum) {
        defects.push(`total ${line.key} is ${value} but the lines above it sum to ${runningSum}`);
      }
      runningSum = line.role === 'total' ? value : runningSum + value;
    }
  }
  return defects;
}

function findKeyDefects(report: Report): string[] {
  const figures = listFigures(report);
  const valuesByKey = new Map(figures.map(({ key, figure }) => [key, figure.value]));
  return figures
    .filter(({ key, figure }) => valuesByKey.get(key) !== figure.value)
    .map(({ key }) => `key ${key} has two values`);
}

function findLinkDefects({ links = [] }: Report): string[] {
  return links.flatMap(({ calculatorId, values }) => {
    const target = findCalculator(calculatorId);
    if (!target) return [`link to unknown calculator ${calculatorId}`];
    return Object.keys(values)
      .filter((key) => !(key in target.inputs))
      .map((key) => `link to ${calculatorId} carries unknown input ${key}`);
  });
}

export function findReportDefects(report: Report): string[] {
  const scheduleRows = report.buildSchedule?.().rows ?? [];
  return [
    ...findTextDefects([report, buildReportDetails(report), scheduleRows]),
    ...findTotalDefects(report),
    ...findKeyDefects(report),
    ...findLinkDefects(report),
    ...((report.sideFigures?.length ?? 0) > 3 ? ['more than three side figures'] : []),
    ...(scheduleRows.some((row) => row.payment !== row.interest + row.principal) ? ['unbalanced schedule row'] : []),
  ];
}

/** The inputs that a report's links fill with a value that the target rejects. */
export function findRejectedLinkValues({ links = [] }: Report): string[] {
  return links.flatMap(({ calculatorId, values }) => {
    const context = { today: TEST_TODAY, province: 'ON', numberFormat: 'en' } as const;
    const { errors } = readInputs(findCalculator(calculatorId)?.inputs ?? {}, values, context);
    return Object.keys(errors).map((key) => `${calculatorId}.${key}`);
  });
}
