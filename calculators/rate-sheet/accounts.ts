import { asRate } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/accounts';
import type { Provenance } from '@/rates/provenance';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { asDollars, createLines, createSectionCard, type RateCard, type RateLine } from './cards';

function listYearlyLimitLines(
  account: Provenance & { limits: readonly { year: number; amount: number }[] },
): RateLine[] {
  return account.limits
    .filter(({ year }) => year >= registeredAccountsTable.taxYear)
    .flatMap(({ year, amount }) => createLines(account, [messages.limitForYear({ year }), asDollars(amount)]));
}

export function listAccountLimitCards(): RateCard[] {
  const { rrsp, homeBuyersPlan, tfsa, fhsa, resp, cesg } = registeredAccountsTable;
  return [
    createSectionCard(
      messages.rrsp,
      listYearlyLimitLines(rrsp),
      createLines(rrsp, [messages.earnedIncomeShare, asRate(rrsp.earnedIncomeRate)]),
      createLines(homeBuyersPlan, [messages.homeBuyersPlan, asDollars(homeBuyersPlan.limit)]),
    ),
    createSectionCard(messages.tfsa, listYearlyLimitLines(tfsa)),
    createSectionCard(
      messages.fhsa,
      createLines(
        fhsa,
        [messages.annualLimit, asDollars(fhsa.annualLimit)],
        [messages.lifetimeLimit, asDollars(fhsa.lifetimeLimit)],
      ),
    ),
    createSectionCard(
      messages.resp,
      createLines(resp, [messages.lifetimeLimit, asDollars(resp.lifetimeLimit)]),
      createLines(
        cesg,
        [messages.grantRate, asRate(cesg.rate)],
        [messages.annualGrant, asDollars(cesg.annualRoom)],
        [messages.lifetimeGrant, asDollars(cesg.lifetimeMax)],
      ),
    ),
  ];
}
