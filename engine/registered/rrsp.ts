import { registeredAccountsTable } from '@/rates/registered-accounts';

import { addCents, type Cents, getExcess, minCents, multiplyCents, subtractCents, toCents, ZERO_CENTS } from '../money';

const { rrsp, rrspExcess, taxYear } = registeredAccountsTable;

interface RrspRoomInput {
  /** The year of the deduction. Defaults to the tax year. */
  year?: number;
  /** Earned income of the year before `year`. */
  earnedIncome: Cents;
  pensionAdjustment?: Cents;
  unusedRoom?: Cents;
}

export interface RrspRoom {
  incomeShare: Cents;
  dollarLimit: Cents;
  /** The lesser of `incomeShare` and `dollarLimit`. */
  earnedRoom: Cents;
  /** `earnedRoom` after the pension adjustment. */
  newRoom: Cents;
  deductionLimit: Cents;
}

function getRrspDollarLimit(year: number = taxYear): Cents {
  const limit = rrsp.limits.find((candidate) => candidate.year === year);
  if (!limit) throw new RangeError(`no RRSP dollar limit for year ${year}`);
  return toCents(limit.amount);
}

export function calculateRrspRoom(input: RrspRoomInput): RrspRoom {
  const { year, earnedIncome, pensionAdjustment = ZERO_CENTS, unusedRoom = ZERO_CENTS } = input;
  const incomeShare = multiplyCents(earnedIncome, rrsp.earnedIncomeRate);
  const dollarLimit = getRrspDollarLimit(year);
  const earnedRoom = minCents(incomeShare, dollarLimit);
  const newRoom = getExcess(earnedRoom, pensionAdjustment);
  return { incomeShare, dollarLimit, earnedRoom, newRoom, deductionLimit: addCents(newRoom, unusedRoom) };
}

/** `excess` is undeducted contributions above the deduction limit. The cushion is exempt from the tax. */
export function calculateRrspExcessTax(excess: Cents): { taxableExcess: Cents; monthlyTax: Cents } {
  const taxableExcess = getExcess(excess, toCents(rrspExcess.cushion));
  return { taxableExcess, monthlyTax: multiplyCents(taxableExcess, rrspExcess.monthlyTaxRate) };
}

export interface RrspValue {
  balance: Cents;
  taxRate: number;
  tax: Cents;
  afterTax: Cents;
}

/** What `balance` is worth once all of it has been withdrawn at an assumed `taxRate`. */
export function calculateRrspValue(balance: Cents, taxRate: number): RrspValue {
  const tax = multiplyCents(balance, taxRate);
  return { balance, taxRate, tax, afterTax: subtractCents(balance, tax) };
}
