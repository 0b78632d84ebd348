import { registeredAccountsTable } from '@/rates/registered-accounts';

import {
  addCents,
  type Cents,
  getExcess,
  minCents,
  multiplyCents,
  subtractCents,
  sumCents,
  toCents,
  ZERO_CENTS,
} from '../money';
import { type AccountYear, limitToRoom } from './account-growth';

const { resp, cesg, additionalCesg, qesi, additionalQesi } = registeredAccountsTable;

export const RESP_GRANT_RULES = {
  cesg: { basic: cesg, additional: additionalCesg },
  qesi: { basic: qesi, additional: additionalQesi },
};

export type RespGrantKind = keyof typeof RESP_GRANT_RULES;

interface GrantHistory {
  /** Basic and additional amounts together. */
  received: Cents;
  /** Basic grant that earlier years left unclaimed. */
  unusedRoom: Cents;
}

export interface RespPlan {
  /** The age that the child turns in the first projected year. */
  childAge: number;
  plannedAnnualContribution: Cents;
  /** Null leaves out the income-tested additional grants. */
  familyIncome: Cents | null;
  pastContributions: Cents;
  /** Earlier years whose contributions reached the yearly minimum of the late-start rule. */
  pastContributionYears: number;
  cesg: GrantHistory;
  /** Null outside Quebec. */
  qesi: GrantHistory | null;
}

interface RespGrant {
  basic: Cents;
  additional: Cents;
}

export interface RespYears extends Record<RespGrantKind, RespGrant[]> {
  accountYears: AccountYear[];
  /** Without it, no grant is paid from the year in which the child reaches the late-start age. */
  meetsLateStartRule: boolean;
}

/** Contributions and grants for each year up to the last one in which grants are paid. */
export function calculateRespYears(plan: RespPlan): RespYears {
  const contributions = limitToRoom(plan.plannedAnnualContribution, cesg.lastAge - plan.childAge + 1, {
    firstYearRoom: getExcess(toCents(resp.lifetimeLimit), plan.pastContributions),
    annualRoom: ZERO_CENTS,
  }).map((year) => year.contribution);

  const earlyContributions = contributions.slice(0, Math.max(0, cesg.lateStart.age - plan.childAge));
  const meetsLateStartRule = isLateStartRuleMet(plan, earlyContributions);
  const eligibleContributions = meetsLateStartRule ? contributions : earlyContributions;
  const cesgGrants = listGrants('cesg', plan, eligibleContributions);
  const qesiGrants = listGrants('qesi', plan, eligibleContributions);

  const accountYears = contributions.map((contribution, index) => ({
    contribution,
    grant: addCents(getGrantTotal(cesgGrants[index]), getGrantTotal(qesiGrants[index])),
  }));
  return { accountYears, cesg: cesgGrants, qesi: qesiGrants, meetsLateStartRule };
}

/** The grant room of a child who has never received the grant: one year's room for each earlier year of life. */
export function getMaxUnusedGrantRoom(kind: RespGrantKind, childAge: number): Cents {
  return toCents(RESP_GRANT_RULES[kind].basic.annualRoom * childAge);
}

function getGrantTotal(grant: RespGrant | undefined): Cents {
  return grant ? addCents(grant.basic, grant.additional) : ZERO_CENTS;
}

function isLateStartRuleMet(plan: RespPlan, earlyContributions: readonly Cents[]): boolean {
  const { minTotal, minPerYear, minYears } = cesg.lateStart;
  const total = addCents(plan.pastContributions, sumCents(earlyContributions));
  const yearCount = earlyContributions.filter((contribution) => contribution >= toCents(minPerYear)).length;
  return total >= toCents(minTotal) || plan.pastContributionYears + yearCount >= minYears;
}

function getAdditionalRate(kind: RespGrantKind, familyIncome: Cents | null): number {
  if (familyIncome === null) return 0;
  const { tiers } = RESP_GRANT_RULES[kind].additional;
  return tiers.find(({ upTo }) => upTo === null || familyIncome <= toCents(upTo))?.rate ?? 0;
}

function listGrants(kind: RespGrantKind, plan: RespPlan, contributions: readonly Cents[]): RespGrant[] {
  const history = plan[kind];
  if (!history) return [];
  const rules = RESP_GRANT_RULES[kind];
  const additionalRate = getAdditionalRate(kind, plan.familyIncome);
  let basicRoom = history.unusedRoom;
  let lifetimeRoom = getExcess(toCents(rules.basic.lifetimeMax), history.received);

  return contributions.map((contribution) => {
    basicRoom = addCents(basicRoom, toCents(rules.basic.annualRoom));
    const annualMax = minCents(basicRoom, toCents(rules.basic.annualMaxWithCatchUp));
    const basic = minCents(multiplyCents(contribution, rules.basic.rate), annualMax, lifetimeRoom);
    const additionalBase = minCents(contribution, toCents(rules.additional.maxContribution));
    const additional = minCents(multiplyCents(additionalBase, additionalRate), subtractCents(lifetimeRoom, basic));
    basicRoom = subtractCents(basicRoom, basic);
    lifetimeRoom = subtractCents(lifetimeRoom, basic, additional);
    return { basic, additional };
  });
}
