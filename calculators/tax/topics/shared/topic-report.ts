import type { DonutChart, LabelledFigure, Line, Notice, Section } from '@/calculators/model';
import { createWorking } from '@/calculators/shared/derivation-working';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { type Government, joinKey } from '@/calculators/shared/return-lines';
import { findLine, getLineAmount, type LineId, type ReturnComparison, type TaxReturn } from '@/engine/income-tax';
import { type Cents, getRatio, negateCents, subtractCents } from '@/engine/money';
import { asMoney, asPercent, asText } from '@/lib/figure';
import { topicMessages } from '@/locales/calculators/tax/topics';
import type { Message } from '@/locales/message';
import { ofProvince } from '@/locales/province-phrases';
import { federalTaxTable } from '@/rates/federal-tax';

export type Claimant = 'person' | 'spouse';

export function getSaving({ change }: ReturnComparison): Cents {
  return negateCents(change.netCharges);
}

export function createAddedTaxSection(comparison: ReturnComparison): Section {
  return {
    title: topicMessages.effectOnReturn,
    lines: [
      ...createDifferenceLines(comparison, { direction: 'cost' }),
      createMoneyLine(topicMessages, 'tax', comparison.change.netCharges, { role: 'total' }),
    ],
    note: topicMessages.differenceNote,
  };
}

export function createSavingSection(comparison: ReturnComparison): Section {
  return {
    title: topicMessages.whatYouSave,
    lines: [
      ...createDifferenceLines(comparison, { direction: 'saving' }),
      createMoneyLine(topicMessages, 'saving', getSaving(comparison), { role: 'total' }),
    ],
    note: topicMessages.differenceNote,
  };
}

/** One government's non-refundable credit, shown even when it is zero. */
export function createCreditLine(taxReturn: TaxReturn, government: Government, id: LineId): Line {
  return {
    key: joinKey(government, 'credit'),
    label:
      government === 'federal'
        ? topicMessages.federalCredit
        : topicMessages.provincialCredit({ ofProvince: ofProvince[taxReturn.province] }),
    figure: asMoney(getLineAmount(taxReturn[government], id)),
    role: 'info',
    working: createWorking(
      findLine(taxReturn[government], id),
      id === 'dividendCredit' ? 'dividendsAndGains' : 'personalAmounts',
    ),
  };
}

export function createKeptFigures(income: Cents, tax: Cents): LabelledFigure[] {
  return [
    createMoneyLine(topicMessages, 'afterTax', subtractCents(income, tax)),
    { key: 'taxRate', label: topicMessages.taxRate, figure: asPercent(getRatio(tax, income)) },
  ];
}

export function createClaimantFigure(claimant: Claimant): LabelledFigure {
  return { key: 'claimant', label: topicMessages.claimant, figure: asText(claimant, topicMessages[claimant]) };
}

/** Empty unless `tax` is a part of `income`. */
export function listKeptCharts(title: Message, income: Cents, tax: Cents): DonutChart[] {
  if (tax <= 0 || tax > income) return [];
  const kept = subtractCents(income, tax);
  const slices = [
    { label: topicMessages.afterTax, figure: asMoney(kept) },
    { label: topicMessages.tax, figure: asMoney(tax) },
  ];
  return [
    {
      type: 'donut',
      title,
      slices,
      centre: { figure: asPercent(kept / income, { decimals: 0 }), label: topicMessages.kept },
    },
  ];
}

/** Empty unless `saving` is a part of `expense`. */
export function listNetCostCharts(title: Message, expense: Cents, saving: Cents): DonutChart[] {
  if (saving <= 0 || saving > expense) return [];
  const slices = [
    { label: topicMessages.netCost, figure: asMoney(subtractCents(expense, saving)) },
    { label: topicMessages.saving, figure: asMoney(saving) },
  ];
  return [
    {
      type: 'donut',
      title,
      slices,
      centre: { figure: asPercent(saving / expense, { decimals: 0 }), label: topicMessages.recovered },
    },
  ];
}

export function listMinimumTaxNotices({ federal, provincial }: TaxReturn): Notice[] {
  const isPayable = [federal, provincial].some((part) => findLine(part, 'minimumTax'));
  const years = federalTaxTable.minimumTax.carryForwardYears;
  return isPayable ? [{ tone: 'warning', message: topicMessages.minimumTaxNotice({ years }) }] : [];
}
