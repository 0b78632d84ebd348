import { countDaysBetween } from '@/engine/dates';
import { asDuration, type Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';

import type { LabelledFigure } from './report';

export interface ComparedFigure {
  key: string;
  /** The label on each side; they can differ, as "Ontario tax" and "Quebec tax" do. */
  labels: readonly Message[];
  first: Figure | undefined;
  second: Figure | undefined;
  isDifferent: boolean;
  /** Second less first, when they differ and can be subtracted. */
  difference: Figure | undefined;
}

function subtractFigures(second: Figure | undefined, first: Figure | undefined): Figure | undefined {
  if (first?.unit === 'date' && second?.unit === 'date') {
    return asDuration(countDaysBetween(first.value, second.value), 'days', { signed: true });
  }
  if (!first || !second || first.unit !== second.unit) return undefined;
  if (first.unit === 'text' || first.unit === 'date' || second.unit === 'text' || second.unit === 'date')
    return undefined;
  const haveSameMeasure = first.currency === second.currency && first.suffix?.key === second.suffix?.key;
  if (!haveSameMeasure || first.unit === 'calendarYear') return undefined;
  const decimals = first.decimals === second.decimals ? first.decimals : undefined;
  return { ...second, value: second.value - first.value, decimals, signed: true };
}

/** A key can repeat under another label further down a report; its first line names it. */
function indexByKey(figures: readonly LabelledFigure[]): Map<string, LabelledFigure> {
  const figuresByKey = new Map<string, LabelledFigure>();
  for (const labelled of figures) {
    if (!figuresByKey.has(labelled.key)) figuresByKey.set(labelled.key, labelled);
  }
  return figuresByKey;
}

/** Pairs figures by key. A figure that only one side has is paired with undefined. */
export function compareFigures(
  firstFigures: readonly LabelledFigure[],
  secondFigures: readonly LabelledFigure[],
): ComparedFigure[] {
  const firstByKey = indexByKey(firstFigures);
  const secondByKey = indexByKey(secondFigures);
  return [...new Map([...firstByKey, ...secondByKey]).values()].map(({ key, label }) => {
    const first = firstByKey.get(key)?.figure;
    const second = secondByKey.get(key)?.figure;
    const isDifferent = first?.value !== second?.value;
    const labels = [firstByKey.get(key)?.label ?? label, label];
    return {
      key,
      labels,
      first,
      second,
      isDifferent,
      difference: isDifferent ? subtractFigures(second, first) : undefined,
    };
  });
}
