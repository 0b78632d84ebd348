import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { type Cents, getExcess, minCents, multiplyCents } from '../money';

const { heloc, lenderLimits } = mortgageRulesTable;

export interface HelocLimit {
  revolvingCap: Cents;
  /** The most that the mortgage and the line may total. */
  combinedCap: Cents;
  combinedRoom: Cents;
  limit: Cents;
}

export function calculateHelocLimit(homeValue: Cents, mortgageBalance: Cents): HelocLimit {
  const revolvingCap = multiplyCents(homeValue, heloc.maxRevolvingLoanToValue);
  const combinedCap = multiplyCents(homeValue, heloc.maxCombinedLoanToValue);
  const combinedRoom = getExcess(combinedCap, mortgageBalance);
  return { revolvingCap, combinedCap, combinedRoom, limit: minCents(revolvingCap, combinedRoom) };
}

export function calculateRefinanceLimit(homeValue: Cents): Cents {
  return multiplyCents(homeValue, lenderLimits.refinanceMaxLoanToValue);
}
