import type { IsoDate } from '@/engine/dates';
import type { Figure, NumericFigure, NumericUnit } from '@/lib/figure';
import type { Message } from '@/locales/message';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

interface Axis {
  /** Values on the axis follow the conventions of figures: cents for money, fractions for percent. */
  unit: NumericUnit;
  label: Message;
}

/** Parts of a whole. Slices that are not positive are left out. */
export interface DonutChart {
  type: 'donut';
  title: Message;
  slices: readonly { label: Message; figure: NumericFigure }[];
  centre?: { figure: Figure; label: Message };
}

/** One to three curves over the same x values. A single series is filled. */
export interface LineChart {
  type: 'line';
  title: Message;
  xAxis: Axis;
  yUnit: NumericUnit;
  xValues: readonly number[];
  series: readonly { label: Message; values: readonly number[] }[];
  /** Holds each value until the next x, as a marginal rate does. */
  stepped?: boolean;
  marker?: { x: number; label: Message };
}

/** Stacked columns, one per period. Values must not be negative. */
export interface ColumnChart {
  type: 'columns';
  title: Message;
  yUnit: NumericUnit;
  columnLabels: readonly Figure[];
  series: readonly { label: Message; values: readonly number[] }[];
}

/** Labelled horizontal bars, for a ranking or a comparison. */
export interface BarChart {
  type: 'bars';
  title: Message;
  bars: readonly { label: Message; figure: NumericFigure; highlighted?: boolean }[];
}

/** A value on a scale of bands. The scale runs from `min` to the last band's `upTo`. */
export interface GaugeChart {
  type: 'gauge';
  title: Message;
  figure: NumericFigure;
  min: number;
  bands: readonly { upTo: number; label: Message; tone: Tone }[];
  /** The band that the value falls in. The calculator decides, because the side that an edge belongs to varies. */
  activeBandIndex: number;
}

/** Dated events in ascending order, with today's position among them. */
export interface TimelineChart {
  type: 'timeline';
  title: Message;
  events: readonly { date: IsoDate; label: Message; detail?: Message; highlighted?: boolean }[];
  today?: IsoDate;
}

export type Chart = DonutChart | LineChart | ColumnChart | BarChart | GaugeChart | TimelineChart;
