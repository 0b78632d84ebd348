import { type Cents, multiplyCents, subtractCents } from './money';

export interface RentalProperty {
  rent: Cents;
  /** Expenses of the whole building, deductible in proportion to `rentedShare`. */
  sharedExpenses: Cents;
  /** Expenses of the rented part alone, deductible in full. */
  directExpenses: Cents;
  rentedShare: number;
  ownershipShare: number;
}

export type RentalStatement = ReturnType<typeof calculateRentalStatement>;

/** Form T776, before capital cost allowance. Both incomes are negative for a loss. */
export function calculateRentalStatement({
  rent,
  sharedExpenses,
  directExpenses,
  rentedShare,
  ownershipShare,
}: RentalProperty) {
  const personalShare = 1 - rentedShare;
  const personalPortion = multiplyCents(sharedExpenses, personalShare);
  const propertyIncome = subtractCents(rent, subtractCents(sharedExpenses, personalPortion), directExpenses);
  return { personalShare, personalPortion, propertyIncome, ownerIncome: multiplyCents(propertyIncome, ownershipShare) };
}
