import { type GrowthProjection, projectGrowth } from '../growth';
import { addCents, type Cents, getExcess, minCents, multiplyCents, subtractCents, ZERO_CENTS } from '../money';

export interface SavingsPlan {
  openingBalance: Cents;
  /** Planned for the end of each period. */
  contribution: Cents;
  periodsPerYear: number;
  annualRate: number;
}

/** What an account's rules allow in one calendar year. */
export interface AccountYear {
  contribution: Cents;
  grant?: Cents;
}

export function getPlannedAnnualContribution({ contribution, periodsPerYear }: SavingsPlan): Cents {
  return multiplyCents(contribution, periodsPerYear);
}

interface ContributionRoom {
  firstYearRoom: Cents;
  /** Added at the start of each later year. */
  annualRoom: Cents;
}

/** Limits each year's contribution to room that carries forward without limit, as RRSP and TFSA room does. */
export function limitToRoom(planned: Cents, yearCount: number, room: ContributionRoom): AccountYear[] {
  let availableRoom = room.firstYearRoom;
  return Array.from({ length: yearCount }, () => {
    const contribution = minCents(planned, availableRoom);
    availableRoom = addCents(subtractCents(availableRoom, contribution), room.annualRoom);
    return { contribution };
  });
}

/** Contributions follow `plan` until the year's allowed amount is reached. Grants arrive at the end of the year. */
export function projectAccount(plan: SavingsPlan, years: readonly AccountYear[]): GrowthProjection {
  const { openingBalance, annualRate, periodsPerYear } = plan;
  return projectGrowth({
    openingBalance,
    annualRate,
    periodsPerYear,
    periodCount: years.length * periodsPerYear,
    cashFlow: ({ yearIndex, indexInYear }) => {
      const year = years[yearIndex];
      const remaining = getExcess(year?.contribution ?? ZERO_CENTS, multiplyCents(plan.contribution, indexInYear));
      return {
        deposit: minCents(plan.contribution, remaining),
        grant: indexInYear === periodsPerYear - 1 ? year?.grant : ZERO_CENTS,
      };
    },
  });
}

/** The planned contributions that the account's limits kept out of `projection`. */
export function getExcludedContributions(plan: SavingsPlan, projection: GrowthProjection): Cents {
  return subtractCents(multiplyCents(getPlannedAnnualContribution(plan), projection.years.length), projection.deposits);
}
