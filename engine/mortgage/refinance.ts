import { sumLedgerRows } from '../amortization';
import { type Cents, roundToCents, subtractCents } from '../money';
import type { MonthlyTerms } from './qualification';
import { amortizeMortgage } from './repayment';

export interface RefinanceComparison {
  currentPayment: Cents;
  newPayment: Cents;
  /** Interest over the months left in the term. */
  currentInterest: Cents;
  newInterest: Cents;
  /** Interest saved less the costs, indexed by months elapsed. */
  netSavingsByMonth: readonly Cents[];
  netSavings: Cents;
  breakEvenMonth: number | null;
}

/** `costs` are paid in cash, and the new loan keeps the balance and amortization of `terms`. */
export function compareRefinance(
  terms: MonthlyTerms,
  newRate: number,
  monthsLeft: number,
  costs: Cents,
): RefinanceComparison {
  const current = amortizeMortgage(terms);
  const refinanced = amortizeMortgage({ ...terms, rate: newRate });
  const currentInterest = sumLedgerRows(current.rows.slice(0, monthsLeft)).interest;
  const newInterest = sumLedgerRows(refinanced.rows.slice(0, monthsLeft)).interest;
  const netSavings = subtractCents(currentInterest, newInterest, costs);

  let interestSaved = 0;
  const netSavingsByMonth = Array.from({ length: monthsLeft + 1 }, (_, month) => {
    interestSaved += (current.rows[month - 1]?.interest ?? 0) - (refinanced.rows[month - 1]?.interest ?? 0);
    return roundToCents(interestSaved - costs);
  });
  const breakEvenMonth = netSavings > 0 ? netSavingsByMonth.findIndex((savings) => savings > 0) : null;
  return {
    currentPayment: current.payment,
    newPayment: refinanced.payment,
    currentInterest,
    newInterest,
    netSavingsByMonth,
    netSavings,
    breakEvenMonth,
  };
}
