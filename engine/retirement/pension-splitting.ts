import { federalTaxTable } from '@/rates/federal-tax';

import {
  calculateReturn,
  compareReturns,
  getMaxPensionSplit,
  type Household,
  type ReturnComparison,
  type Taxpayer,
} from '../income-tax';
import { type Cents, getExcess, roundToCents, subtractCents, toCents, ZERO_CENTS } from '../money';

export type Couple = Household & { spouse: Taxpayer };

export interface PensionSplit extends ReturnComparison {
  transferor: 'person' | 'spouse';
  amount: Cents;
  saving: Cents;
}

const GRID_INTERVAL_COUNT = 12;
const PENSION_AMOUNT = toCents(federalTaxTable.pensionAmount.max);
const RESOLUTION = toCents(10);

/** A nominal cost per dollar moved, so that the smallest of several equally good transfers wins. */
const TIE_BREAK_RATE = 0.0001;

/** A positive `transfer` moves pension income from `person` to `spouse`, and a negative one the other way. */
export function applyPensionSplit(couple: Couple, transfer: Cents): Couple {
  return {
    ...couple,
    person: { ...couple.person, pensionSplit: getExcess(transfer, ZERO_CENTS) },
    spouse: { ...couple.spouse, pensionSplit: getExcess(ZERO_CENTS, transfer) },
  };
}

export function evaluatePensionSplit(couple: Couple, transfer: Cents): PensionSplit {
  const comparison = compareReturns(couple, applyPensionSplit(couple, transfer));
  return {
    ...comparison,
    transferor: transfer < 0 ? 'spouse' : 'person',
    amount: roundToCents(Math.abs(transfer)),
    saving: subtractCents(ZERO_CENTS, comparison.change.netCharges),
  };
}

/**
 * The transfer, to the nearest `RESOLUTION`, with the lowest combined tax and repayments. Phase-outs give the cost
 * several local minima, so each one on a coarse grid is refined.
 */
export function findBestPensionSplit(couple: Couple): Cents {
  const min = subtractCents(ZERO_CENTS, getMaxPensionSplit(couple.spouse));
  const max = getMaxPensionSplit(couple.person);
  const toTransfer = (amount: number) =>
    roundToCents(Math.min(max, Math.max(min, Math.round(amount / RESOLUTION) * RESOLUTION)));
  const getCost = createCostFunction(couple);
  const selectCheaper = (first: Cents, second: Cents) => (getCost(second) < getCost(first) ? second : first);

  const gridStep = (max - min) / GRID_INTERVAL_COUNT;
  const gridAmounts = Array.from({ length: GRID_INTERVAL_COUNT - 1 }, (_, index) => min + (index + 1) * gridStep);
  // Giving the other spouse a pension credit makes a minimum too narrow for the grid to find.
  const candidates = [...gridAmounts, PENSION_AMOUNT, -PENSION_AMOUNT].map(toTransfer);
  const grid = [...new Set([min, ZERO_CENTS, max, ...candidates])].sort((a, b) => a - b);
  const localMinima = grid.filter((transfer, index) =>
    [grid[index - 1], grid[index + 1]].every((neighbour) => getCost(neighbour ?? transfer) >= getCost(transfer)),
  );

  function refineMinimum(start: Cents): Cents {
    let best = start;
    for (let step = gridStep / 2; step >= RESOLUTION / 2; step /= 2) {
      const lower = selectCheaper(best, toTransfer(best - step));
      best = lower === best ? selectCheaper(best, toTransfer(best + step)) : lower;
    }
    return best;
  }

  return localMinima.map(refineMinimum).reduce(selectCheaper, ZERO_CENTS);
}

function createCostFunction(couple: Couple): (transfer: Cents) => number {
  const costs = new Map<Cents, number>();
  return (transfer) => {
    const cost =
      costs.get(transfer) ??
      calculateReturn(applyPensionSplit(couple, transfer)).household.netCharges + Math.abs(transfer) * TIE_BREAK_RATE;
    costs.set(transfer, cost);
    return cost;
  };
}
