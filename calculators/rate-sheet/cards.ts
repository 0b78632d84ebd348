import type { Section, Table } from '@/calculators/model';
import type { Bracket } from '@/engine/brackets';
import { toCents } from '@/engine/money';
import { asRate, asShortMoney, type Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { ratesMessages } from '@/locales/screens/rates';
import { isProvisional, type Provenance } from '@/rates/provenance';

/** A section or table, with the rate-table groups that its figures come from. */
export interface RateCard {
  content: Section | Table;
  provenances: readonly Provenance[];
}

export interface RateLine {
  label: Message;
  figure: Figure;
  provenance: Provenance;
}

export function asDollars(dollars: number): Figure {
  return asShortMoney(toCents(dollars));
}

/** Builds lines for figures that come from the same rate-table group. */
export function createLines(provenance: Provenance, ...figures: [label: Message, figure: Figure][]): RateLine[] {
  return figures.map(([label, figure]) => ({ label, figure, provenance }));
}

export function createSectionCard(title: Message, ...lineGroups: RateLine[][]): RateCard {
  const rateLines = lineGroups.flat();
  const lines = rateLines.map(({ label, figure, provenance }, index) => ({
    key: `${label.key}.${index}`,
    label,
    figure,
    note: isProvisional(provenance) ? ratesMessages.provisional : undefined,
  }));
  return { content: { title, lines }, provenances: rateLines.map(({ provenance }) => provenance) };
}

export function markIfProvisional(label: Message, ...provenances: Provenance[]): Message {
  return provenances.some(isProvisional) ? ratesMessages.provisionalLabel({ label }) : label;
}

export function createTableCard(table: Table, ...provenances: Provenance[]): RateCard {
  return { content: { ...table, title: markIfProvisional(table.title, ...provenances) }, provenances };
}

export function describeRange(lowerBound: number, upperBound: number | null): Message {
  if (upperBound === null) return ratesMessages.over({ amount: asDollars(lowerBound) });
  if (lowerBound === 0) return ratesMessages.upTo({ amount: asDollars(upperBound) });
  return ratesMessages.range({ from: asDollars(lowerBound), to: asDollars(upperBound) });
}

export function createBracketRows(brackets: readonly Bracket[]): Table['rows'] {
  return brackets.map(({ upTo, rate }, index) => ({
    label: describeRange(brackets[index - 1]?.upTo ?? 0, upTo),
    cells: [asRate(rate)],
  }));
}
