import type { AmountMode, ScalarValue } from './inputs';

/** Text as typed, before it is parsed. `mode` is the state of an amount-or-percent field's switch. */
interface TypedText {
  text: string;
  mode?: AmountMode;
}

type ScalarEntry = ScalarValue | TypedText;
export type DraftEntry = ScalarEntry | readonly Draft[];

/** What the user has entered so far. An input without an entry has its initial value. */
export interface Draft {
  readonly [key: string]: DraftEntry | undefined;
}

export function isTypedText(entry: DraftEntry | undefined): entry is TypedText {
  return typeof entry === 'object' && entry !== null && 'text' in entry && typeof entry.text === 'string';
}

export function isRowList(entry: DraftEntry | undefined): entry is readonly Draft[] {
  return Array.isArray(entry) && entry.every((row) => typeof row === 'object' && row !== null);
}

export function isBlankEntry(entry: DraftEntry | undefined): boolean {
  return entry === null || entry === undefined || (isTypedText(entry) && entry.text.trim() === '');
}
