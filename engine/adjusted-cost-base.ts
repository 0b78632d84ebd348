import { dispositionsTable } from '@/rates/dispositions';

import { addCalendarDays, type IsoDate } from './dates';
import { addCents, type Cents, getExcess, getRatio, multiplyCents, subtractCents, ZERO_CENTS } from './money';

export const TRANSACTION_KINDS = ['buy', 'sell', 'returnOfCapital', 'reinvestedGain', 'split'] as const;

export interface Transaction {
  kind: (typeof TRANSACTION_KINDS)[number];
  date: IsoDate;
  /** Units bought or sold; for a split, the new units per old unit. */
  units: number;
  /** The value of the trade or distribution, before commission. */
  amount: Cents;
  commission: Cents;
}

/** A transaction with the position after it. */
interface Position extends Transaction {
  /** The transaction's index before sorting by date. */
  inputIndex: number;
  /** Negative when a sale exceeds the holding. */
  unitsHeld: number;
  /** The product of all splits so far, which makes unit counts comparable across them. */
  splitFactor: number;
}

interface CostBaseEffect {
  costBase: Cents;
  /** The cost of the units sold, or the part of a return of capital that the cost base absorbed. */
  costRemoved: Cents;
  deniedLoss: Cents;
  gain: Cents;
}

export type CostBaseEntry = Position & CostBaseEffect;

const UNIT_DECIMALS = 6;
const NO_DISPOSITION = { costRemoved: ZERO_CENTS, deniedLoss: ZERO_CENTS, gain: ZERO_CENTS };

/** Orders by date; transactions of the same date keep their order. */
export function listPositions(transactions: readonly Transaction[]): Position[] {
  let unitsHeld = 0;
  let splitFactor = 1;
  return transactions
    .map((transaction, inputIndex) => ({ ...transaction, inputIndex }))
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date) || a.inputIndex - b.inputIndex)
    .map((transaction) => {
      const { kind, units } = transaction;
      if (kind === 'buy') unitsHeld += units;
      if (kind === 'sell') unitsHeld -= units;
      if (kind === 'split') {
        unitsHeld *= units;
        splitFactor *= units;
      }
      // Removes floating-point residue, so that selling every unit leaves exactly zero.
      unitsHeld = Number(unitsHeld.toFixed(UNIT_DECIMALS)) || 0;
      return { ...transaction, unitsHeld, splitFactor };
    });
}

/** The least of the units sold, bought within the window and held at its end, as a share of the units sold. */
function getSuperficialShare(sale: Position, positions: readonly Position[]): number {
  const { windowDays } = dispositionsTable.superficialLoss;
  const windowStart = addCalendarDays(sale.date, -windowDays);
  const windowEnd = addCalendarDays(sale.date, windowDays);
  let unitsBought = 0;
  let unitsHeld = 0;
  for (const position of positions) {
    if (position.date < windowStart || position.date > windowEnd) continue;
    const toSaleUnits = getRatio(sale.splitFactor, position.splitFactor);
    if (position.kind === 'buy') unitsBought += position.units * toSaleUnits;
    unitsHeld = position.unitsHeld * toSaleUnits;
  }
  return getRatio(Math.min(sale.units, unitsBought, unitsHeld), sale.units);
}

function applySale(costBase: Cents, sale: Position, positions: readonly Position[]): CostBaseEffect {
  const costRemoved = multiplyCents(costBase, getRatio(sale.units, sale.units + sale.unitsHeld));
  const netProceeds = subtractCents(sale.amount, sale.commission);
  const loss = getExcess(costRemoved, netProceeds);
  const deniedLoss = loss > 0 ? multiplyCents(loss, getSuperficialShare(sale, positions)) : ZERO_CENTS;
  return {
    costBase: addCents(subtractCents(costBase, costRemoved), deniedLoss),
    costRemoved,
    deniedLoss,
    gain: addCents(subtractCents(netProceeds, costRemoved), deniedLoss),
  };
}

function applyTransaction(costBase: Cents, position: Position, positions: readonly Position[]): CostBaseEffect {
  const { kind, amount, commission } = position;
  switch (kind) {
    case 'buy':
    case 'reinvestedGain':
      return { ...NO_DISPOSITION, costBase: addCents(costBase, amount, commission) };
    case 'split':
      return { ...NO_DISPOSITION, costBase };
    case 'sell':
      return applySale(costBase, position, positions);
    case 'returnOfCapital': {
      // The part that would take the cost base below zero is a gain.
      const gain = getExcess(amount, costBase);
      return {
        ...NO_DISPOSITION,
        costBase: getExcess(costBase, amount),
        costRemoved: subtractCents(amount, gain),
        gain,
      };
    }
  }
}

/** Consecutive sales of one date are one disposition; otherwise each fill would count the same repurchased units. */
function mergeSameDaySales(positions: readonly Position[]): Position[] {
  const mergedPositions: Position[] = [];
  for (const position of positions) {
    const previous = mergedPositions[mergedPositions.length - 1];
    if (position.kind === 'sell' && previous?.kind === 'sell' && previous.date === position.date) {
      mergedPositions[mergedPositions.length - 1] = {
        ...position,
        units: previous.units + position.units,
        amount: addCents(previous.amount, position.amount),
        commission: addCents(previous.commission, position.commission),
      };
    } else {
      mergedPositions.push(position);
    }
  }
  return mergedPositions;
}

/** `positions` must have no negative `unitsHeld`. */
export function buildCostBaseLedger(positions: readonly Position[]): CostBaseEntry[] {
  let costBase = ZERO_CENTS;
  return mergeSameDaySales(positions).map((position) => {
    const effect = applyTransaction(costBase, position, positions);
    costBase = effect.costBase;
    return { ...position, ...effect };
  });
}
