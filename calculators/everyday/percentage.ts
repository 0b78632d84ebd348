import {
  defineCalculator,
  isRejection,
  type Line,
  type Rejection,
  rejectInput,
  type WorkingStep,
} from '@/calculators/model';
import { asNumber, asPercent, asRate, type NumericFigure } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/percentage';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { createStep, createWorkedLine } from './shared/working';

const MAX_VALUE = 1_000_000_000;
const MAX_PERCENT = 10_000;

interface Solution {
  figure: NumericFigure;
  summary: Message;
  steps: WorkingStep[];
  relatedLines: Line[];
  bars: { label: Message; figure: NumericFigure }[];
}

export const percentage = defineCalculator({
  id: 'percentage',
  inputs: {
    mode: {
      type: 'choice',
      label: messages.mode,
      control: 'tiles',
      options: [
        { value: 'part', label: messages.partMode, description: messages.partQuestion },
        { value: 'share', label: messages.shareMode, description: messages.shareQuestion },
        { value: 'change', label: messages.change, description: messages.changeQuestion },
        { value: 'original', label: messages.before, description: messages.originalQuestion },
      ],
      default: 'part',
    },
    percent: {
      type: 'percent',
      label: messages.percent,
      example: 15,
      max: MAX_PERCENT,
      quickValues: [5, 10, 15, 25, 50],
      showWhen: { mode: 'part' },
    },
    part: { type: 'decimal', label: messages.part, example: 12, showWhen: { mode: 'share' } },
    whole: { type: 'decimal', label: messages.whole, example: 80, showWhen: { mode: ['part', 'share'] } },
    before: { type: 'decimal', label: messages.before, example: 80, min: -MAX_VALUE, showWhen: { mode: 'change' } },
    after: {
      type: 'decimal',
      label: messages.after,
      example: 92,
      min: -MAX_VALUE,
      showWhen: { mode: ['change', 'original'] },
    },
    change: {
      type: 'percent',
      label: messages.change,
      help: messages.changeHelp,
      example: 15,
      min: -100,
      max: MAX_PERCENT,
      showWhen: { mode: 'original' },
    },
  },
  compute({ mode, percent, part, whole, before, after, change }) {
    const solvers = {
      part: () => solvePart(percent, whole),
      share: () => solveShare(part, whole),
      change: () => solveChange(before, after),
      original: () => solveOriginal(after, change),
    };
    const solution = solvers[mode]();
    if (isRejection(solution)) return solution;

    const { figure, summary, steps, relatedLines, bars } = solution;
    const resultLine: Line = { key: 'result', label: everydayMessages.result, figure, working: { steps } };
    return {
      headline: resultLine,
      summary,
      badge: null,
      sections: [{ title: reportMessages.breakdown, lines: [resultLine, ...relatedLines] }],
      buildCharts: () =>
        bars.every((bar) => bar.figure.value > 0) ? [{ type: 'bars', title: messages.toScale, bars }] : [],
    };
  },
});

function asValue(value: number): NumericFigure {
  return asNumber(value, { maxDecimals: 4 });
}

function solvePart(rate: number, whole: number): Solution {
  const part = rate * whole;
  const figure = asValue(part);
  return {
    figure,
    summary: messages.partSummary({ rate: asRate(rate), whole: asValue(whole), part: figure }),
    steps: [createStep([asRate(rate), '×', asValue(whole)], figure)],
    relatedLines: [
      createWorkedLine(
        { key: 'increased', label: messages.increased({ rate: asRate(rate) }), figure: asValue(whole + part) },
        [asValue(whole), '+', figure],
      ),
      createWorkedLine(
        { key: 'decreased', label: messages.decreased({ rate: asRate(rate) }), figure: asValue(whole - part) },
        [asValue(whole), '−', figure],
      ),
    ],
    bars: createPartBars(part, whole),
  };
}

function solveShare(part: number, whole: number): Solution | Rejection {
  if (whole === 0) return rejectInput('whole', messages.zeroBase);
  const figure = asRate(part / whole);
  return {
    figure,
    summary: messages.shareSummary({ part: asValue(part), rate: figure, whole: asValue(whole) }),
    steps: [createStep([asValue(part), '÷', asValue(whole)], figure)],
    relatedLines: [createDifferenceLine(whole, part)],
    bars: createPartBars(part, whole),
  };
}

function solveChange(before: number, after: number): Solution | Rejection {
  if (before === 0) return rejectInput('before', messages.zeroBase);
  // Dividing by the magnitude makes a smaller loss a rise.
  const rate = (after - before) / Math.abs(before);
  const figure = asPercent(rate, { maxDecimals: 4, signed: true });
  const describeChange = rate > 0 ? messages.riseSummary : messages.fallSummary;
  return {
    figure,
    summary:
      rate === 0
        ? messages.unchangedSummary
        : describeChange({ before: asValue(before), after: asValue(after), rate: asRate(Math.abs(rate)) }),
    steps: [
      createStep([asValue(after), '−', asValue(before)], asValue(after - before)),
      createStep([asValue(after - before), '÷', asValue(Math.abs(before))], figure),
    ],
    relatedLines: [createDifferenceLine(after, before)],
    bars: createChangeBars(before, after),
  };
}

function solveOriginal(after: number, rate: number): Solution | Rejection {
  if (rate === -1) return rejectInput('change', messages.totalLoss);
  const before = after / (1 + rate);
  const figure = asValue(before);
  return {
    figure,
    summary: messages.originalSummary({
      before: figure,
      rate: { ...asRate(rate), signed: true },
      after: asValue(after),
    }),
    steps: [createStep([asValue(after), '÷', asRate(1 + rate)], figure)],
    relatedLines: [createDifferenceLine(after, before)],
    bars: createChangeBars(before, after),
  };
}

function createDifferenceLine(minuend: number, subtrahend: number): Line {
  const line = { key: 'difference', label: messages.difference, figure: asValue(minuend - subtrahend) };
  return createWorkedLine(line, [asValue(minuend), '−', asValue(subtrahend)]);
}

function createPartBars(part: number, whole: number): Solution['bars'] {
  return [
    { label: messages.part, figure: asValue(part) },
    { label: messages.whole, figure: asValue(whole) },
  ];
}

function createChangeBars(before: number, after: number): Solution['bars'] {
  return [
    { label: messages.before, figure: asValue(before) },
    { label: messages.after, figure: asValue(after) },
  ];
}
