import type { LabelledFigure, Section } from '@/calculators/model';
import { getLargestShare, splitEvenly } from '@/engine/everyday/bill';
import type { Cents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { reportMessages } from '@/locales/report';

export const peopleInput = {
  type: 'integer',
  label: everydayMessages.people,
  default: 1,
  min: 1,
  max: 100,
  step: 1,
} as const;

export function createShareFigure(total: Cents, personCount: number): LabelledFigure {
  return { key: 'perPerson', label: everydayMessages.perPerson, figure: asMoney(getLargestShare(total, personCount)) };
}

/** Empty for one person. */
export function createSplitSections(total: Cents, personCount: number): Section[] {
  if (personCount === 1) return [];
  const groupLines = splitEvenly(total, personCount).map((group, index) => ({
    key: `shareGroup${index + 1}`,
    label: everydayMessages.shareGroup({ count: group.personCount, share: asMoney(group.share) }),
    figure: asMoney(group.subtotal),
  }));
  return [
    {
      title: everydayMessages.split,
      lines: [...groupLines, { key: 'total', label: reportMessages.total, figure: asMoney(total), role: 'total' }],
    },
  ];
}
