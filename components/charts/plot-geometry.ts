import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { asRate, type NumericUnit } from '@/lib/figure';
import { formatCompactNumber } from '@/lib/format-number';
import type { Formatter } from '@/lib/formatter';

import { estimateTextWidth } from '../ui/text-width';

export const PLOT_HEIGHT = 176;
export const TICK_FONT_SIZE = 11;

const MARGIN = { top: 20, right: 8, bottom: 22 };
const Y_TICK_COUNT = 4;

export interface Tick {
  position: number;
  text: string;
}

export interface PlotGeometry {
  left: number;
  right: number;
  top: number;
  bottom: number;
  yScale: ScaleLinear<number, number>;
  yTicks: Tick[];
}

export function estimateTickWidth(text: string): number {
  return estimateTextWidth(text, TICK_FONT_SIZE);
}

export function formatTick(value: number, unit: NumericUnit, { formatFigure, numberFormat }: Formatter): string {
  if (unit === 'money') return formatCompactNumber(value / 100, numberFormat, true);
  if (unit === 'percent') return formatFigure(asRate(value));
  if (unit === 'calendarYear') return String(value);
  return formatCompactNumber(value, numberFormat);
}

/** A y axis that includes zero and all of `values`, and the area left for the data. */
export function createPlotGeometry(
  width: number,
  values: readonly number[],
  unit: NumericUnit,
  formatter: Formatter,
): PlotGeometry {
  const bottom = PLOT_HEIGHT - MARGIN.bottom;
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const emptyMax = unit === 'money' ? 100 : 1;
  const yScale = scaleLinear([min, min === max ? emptyMax : max], [bottom, MARGIN.top]).nice(Y_TICK_COUNT);
  const yTicks = yScale
    .ticks(Y_TICK_COUNT)
    .map((value) => ({ position: yScale(value), text: formatTick(value, unit, formatter) }));
  const left = Math.max(...yTicks.map(({ text }) => estimateTickWidth(text))) + 8;
  return { left, right: width - MARGIN.right, top: MARGIN.top, bottom, yScale, yTicks };
}

/** At most `maxCount` evenly spaced indexes into a list, starting with the first. */
export function sampleIndexes(length: number, maxCount: number): number[] {
  const stride = Math.max(1, Math.ceil(length / Math.max(1, maxCount)));
  return Array.from({ length: Math.ceil(length / stride) }, (_, index) => index * stride);
}
