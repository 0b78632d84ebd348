import { projectGrowth } from '@/engine/growth';
import { type Cents, multiplyCents, subtractCents } from '@/engine/money';

interface GicTerms {
  principal: Cents;
  annualRate: number;
  termMonths: number;
  /** Null when the interest is paid out instead of reinvested. */
  compoundingsPerYear: number | null;
}

/** The months after the last compounding date earn simple interest. */
function calculateValueAt(monthCount: number, { principal, annualRate, compoundingsPerYear }: GicTerms): Cents {
  if (compoundingsPerYear === null) return multiplyCents(principal, 1 + (annualRate * monthCount) / 12);

  const monthsPerPeriod = 12 / compoundingsPerYear;
  const { closingBalance } = projectGrowth({
    openingBalance: principal,
    annualRate,
    compoundingsPerYear,
    periodsPerYear: compoundingsPerYear,
    periodCount: Math.floor(monthCount / monthsPerPeriod),
  });
  return multiplyCents(closingBalance, 1 + (annualRate * (monthCount % monthsPerPeriod)) / 12);
}

/** The interest earned in each year of the term. The last year may be partial. */
export function calculateGicInterestByYear(terms: GicTerms): Cents[] {
  return Array.from({ length: Math.ceil(terms.termMonths / 12) }, (_, yearIndex) =>
    subtractCents(
      calculateValueAt(Math.min(terms.termMonths, (yearIndex + 1) * 12), terms),
      calculateValueAt(yearIndex * 12, terms),
    ),
  );
}
