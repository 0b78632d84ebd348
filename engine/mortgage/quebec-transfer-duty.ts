import { landTransferTable } from '@/rates/land-transfer';

import { type Bracket, type BracketSlice, splitIntoBrackets, sumBracketSlices } from '../brackets';
import type { IsoDate } from '../dates';
import { type Cents, getExcess, multiplyCents, roundToCents, toCents } from '../money';

const { quebec, quebecIndexation, quebecCredit, quebecCreditReduction } = landTransferTable;

interface Locality {
  city: string;
  closingDate: IsoDate;
  municipalTopRate?: number;
}

export interface QuebecCredit {
  slices: readonly BracketSlice[];
  reductionRate: number;
  excessValue: Cents;
  reduction: Cents;
  amount: Cents;
}

function hasOwnTable(city: string): city is 'montreal' | 'quebecCity' {
  return city === 'montreal' || city === 'quebecCity';
}

function getUnindexedBrackets({ city, municipalTopRate }: Locality): readonly Bracket[] {
  if (hasOwnTable(city)) return landTransferTable[city].brackets;
  if (municipalTopRate === undefined) return quebec.brackets;
  const provincialBrackets = quebec.brackets.map(({ upTo, rate }) => ({
    upTo: upTo ?? quebec.municipalRateAbove,
    rate,
  }));
  return [...provincialBrackets, { upTo: null, rate: municipalTopRate }];
}

export function getQuebecBrackets(locality: Locality): readonly Bracket[] {
  const brackets = getUnindexedBrackets(locality);
  if (locality.closingDate < quebecIndexation.from) return brackets;
  return brackets.map(({ upTo, rate }, index) => ({ upTo: quebecIndexation.ceilings[index] ?? upTo, rate }));
}

/** True when the city's upper thresholds come from the year before the closing. */
export function usesEarlierCityThresholds({ city, closingDate }: Locality): boolean {
  return hasOwnTable(city) && closingDate >= quebecIndexation.from;
}

export function calculateQuebecCredit(duty: Cents, taxBase: Cents): QuebecCredit {
  const slices = splitIntoBrackets(duty, quebecCredit.sharesOfDuty);
  const excessValue = getExcess(taxBase, toCents(quebecCredit.reducedAbove));
  const reductionRate = quebecCreditReduction.rate;
  const reduction = multiplyCents(excessValue, reductionRate);
  return {
    slices,
    reductionRate,
    excessValue,
    reduction,
    amount: getExcess(roundToCents(sumBracketSlices(slices)), reduction),
  };
}
