import type { IsoDate } from '@/engine/dates';
import type { Cents } from '@/engine/money';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';
import type { RateGroupId } from '@/rates/rate-groups';

import type { Chart, Tone } from './charts';
import type { InputValues, ScalarValue } from './inputs';

/** `key` names the figure for `npm run calc`, tests and comparisons. A repeated key must repeat its value. */
export interface LabelledFigure {
  key: string;
  label: Message;
  figure: Figure;
}

export interface WorkingStep {
  label: Message;
  figure?: Figure;
}

/** The operands that the engine used for a line, and the rates that they came from. */
export interface Working {
  steps: readonly WorkingStep[];
  rateGroup?: RateGroupId;
}

export interface Line extends LabelledFigure {
  /**
   * Without a role, a money line adds to the section's running sum. A `subtract` line holds a positive amount and
   * is shown with a minus sign. A `total` must equal the running sum, which then continues. `info` is outside it.
   */
  role?: 'subtract' | 'total' | 'info';
  /** Small print under the label, such as "T1 line 26000". */
  note?: Message;
  working?: Working;
  hideWhenZero?: boolean;
}

export interface Section {
  title: Message;
  lines: readonly Line[];
  note?: Message;
}

/** Up to four columns fit a phone, the row labels included. Long tables open folded. */
export interface Table {
  title: Message;
  /** The first heading is that of the row labels. */
  headings: readonly Message[];
  rows: readonly { label: Message | Figure; cells: readonly Figure[]; highlighted?: boolean }[];
  note?: Message;
}

export interface ScheduleRow {
  /** Interest plus principal, any prepayment included. */
  payment: Cents;
  interest: Cents;
  principal: Cents;
  balance: Cents;
  date?: IsoDate;
}

export interface Schedule {
  periodsPerYear: number;
  rows: readonly ScheduleRow[];
}

/** Opens another calculator with `values`, which are keyed by that calculator's inputs. */
export interface Link {
  calculatorId: string;
  values: InputValues;
  /** Defaults to the target's title. */
  label?: Message;
}

export interface Notice {
  tone: Tone;
  message: Message;
}

export interface Report {
  headline: LabelledFigure;
  /** One plain sentence, of about two lines on a phone. */
  summary: Message;
  /** At most three, with labels of one or two words. */
  sideFigures?: readonly LabelledFigure[];
  /** Defaults to the tax year. Null when the result rests on no dated figure. */
  badge?: Message | null;
  notices?: readonly Notice[];
  sections: readonly Section[];
  links?: readonly Link[];
  assumptions?: readonly Message[];
  /** What was assumed for blank nullable inputs, by input key. Each field shows it as its placeholder. */
  estimatedInputs?: Readonly<Record<string, Figure>>;
  // Deferred, so that curves and schedules never delay the headline.
  buildCharts?: () => readonly Chart[];
  buildTables?: () => readonly Table[];
  buildSchedule?: () => Schedule;
}

/** A value that would fix a rejected input, offered as a button under the error. */
export interface Correction {
  label: Message;
  value: ScalarValue;
}

/** The result of a rule across fields: an error on the input to fix. */
export interface Rejection {
  rejectedKey: string;
  message: Message;
  correction?: Correction;
}

export function rejectInput(rejectedKey: string, message: Message, correction?: Correction): Rejection {
  return { rejectedKey, message, correction };
}

export function isRejection(result: object): result is Rejection {
  return 'rejectedKey' in result;
}
