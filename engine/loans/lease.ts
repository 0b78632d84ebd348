import { calculatePayment } from '../amortization';
import type { Cents } from '../money';
import { roundToCents } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

interface LeaseTerms {
  capitalizedCost: Cents;
  residualValue: Cents;
  annualRate: number;
  termMonths: number;
}

/** The payment before tax, due at the start of each month, that leaves `residualValue` owing at the end. */
export function calculateLeasePayment({ capitalizedCost, residualValue, annualRate, termMonths }: LeaseTerms): Cents {
  const monthlyRate = annualRate / MONTHS_PER_YEAR;
  const amountToRepay = capitalizedCost - residualValue / (1 + monthlyRate) ** termMonths;
  // Paying at the start of each month discounts every payment by one month.
  return calculatePayment(roundToCents(amountToRepay / (1 + monthlyRate)), monthlyRate, termMonths);
}
