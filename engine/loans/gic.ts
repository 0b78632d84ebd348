import { projectGrowth } from '../growth';
import { type Cents, multiplyCents, subtractCents } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

interface GicTerms {
  principal: Cents;
  annualRate: number;
  termMonths: number;
  /** Null when the interest is paid out instead of reinvested. */
  compoundingsPerYear: number | null;
}

/** The months after the last compounding date earn simple interest. */
function calculateValueAt(monthCount: number, { principal, annualRate, compoundingsPerYear }: GicTerms): Cents {
  if (compoundingsPerYear === null) return multiplyCents(principal, 1 + (annualRate * monthCount) / MONTHS_PER_YEAR);

  const monthsPerPeriod = MONTHS_PER_YEAR / compoundingsPerYear;
  const { closingBalance } = projectGrowth({
    openingBalance: principal,
    annualRate,
    compoundingsPerYear,
    periodsPerYear: compoundingsPerYear,
    periodCount: Math.floor(monthCount / monthsPerPeriod),
  });
  return multiplyCents(closingBalance, 1 + (annualRate * (monthCount % monthsPerPeriod)) / MONTHS_PER_YEAR);
}

/** The interest earned in each year of the term. The last year may be partial. */
export function calculateGicInterestByYear(terms: GicTerms): Cents[] {
  return Array.from({ length: Math.ceil(terms.termMonths / MONTHS_PER_YEAR) }, (_, yearIndex) =>
    subtractCents(
      calculateValueAt(Math.min(terms.termMonths, (yearIndex + 1) * MONTHS_PER_YEAR), terms),
      calculateValueAt(yearIndex * MONTHS_PER_YEAR, terms),
    ),
  );
}
