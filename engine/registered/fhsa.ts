import { registeredAccountsTable } from '@/rates/registered-accounts';

import { addCents, type Cents, getExcess, minCents, subtractCents, toCents } from '../money';
import type { AccountYear } from './account-growth';

const { fhsa } = registeredAccountsTable;

/** Both amounts are zero in the year when the first account is opened. */
interface FhsaHistory {
  pastContributions: Cents;
  /** Left at the end of the year before the first projected year. */
  unusedRoom: Cents;
}

export function limitToFhsaRoom(planned: Cents, yearCount: number, history: FhsaHistory): AccountYear[] {
  let { unusedRoom } = history;
  let lifetimeRoom = getExcess(toCents(fhsa.lifetimeLimit), history.pastContributions);

  return Array.from({ length: yearCount }, () => {
    const carryForward = minCents(unusedRoom, toCents(fhsa.maxCarryForward));
    const room = minCents(addCents(toCents(fhsa.annualLimit), carryForward), lifetimeRoom);
    const contribution = minCents(planned, room);
    unusedRoom = subtractCents(room, contribution);
    lifetimeRoom = subtractCents(lifetimeRoom, contribution);
    return { contribution };
  });
}

/** The account must close by the end of this year, or sooner if its holder reaches the age limit. */
export function getFhsaClosingYear(openingYear: number): number {
  return openingYear + fhsa.maxYearsOpen;
}
