import type { Line, Section } from '@/calculators/model';
import { type Government, joinKey } from '@/calculators/shared/return-lines';
import type { HouseholdReturn, ReturnPart, TaxReturn } from '@/engine/income-tax';
import { type Cents, getMagnitude } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { messages } from '@/locales/calculators/tax/tax-return';
import type { Message } from '@/locales/message';

import { getSpouseKey } from './spouse-inputs';

/** One adult's balance with one tax authority. */
interface Account {
  government: Government;
  authority: Message;
  balance: ReturnPart;
}

export function listAccounts({ balance, quebec }: TaxReturn): Account[] {
  const federal: Account = { government: 'federal', authority: messages.cra, balance };
  return quebec
    ? [federal, { government: 'provincial', authority: messages.revenuQuebec, balance: quebec.balance }]
    : [federal];
}

/** A positive figure keyed `balanceOwing` or `refund`, according to the sign of `balanceOwing`. */
export function createOutcomeLine(balanceOwing: Cents, keyPrefix?: string, qualifier?: Message): Line {
  const outcome = balanceOwing > 0 ? 'balanceOwing' : 'refund';
  return {
    key: joinKey(keyPrefix, outcome),
    label: qualifier ? messages.qualifiedOutcome({ outcome: messages[outcome], qualifier }) : messages[outcome],
    figure: asMoney(getMagnitude(balanceOwing)),
  };
}

/** Lines are signed so that they add up to a positive balance owing, or to a positive refund. */
export function getRoleTowards(finalBalanceOwing: Cents, isCharge: boolean): Line['role'] {
  return isCharge === finalBalanceOwing > 0 ? undefined : 'subtract';
}

/** The household's result by return. Empty when there is only one return. */
export function createAllReturnsSections({ person, spouse, household }: HouseholdReturn, title: Message): Section[] {
  if (!spouse && !person.quebec) return [];
  const createLine = ({ balance }: Account, keyPrefix: string, qualifier: Message): Line => ({
    ...createOutcomeLine(balance.total, keyPrefix, qualifier),
    role: getRoleTowards(household.balanceOwing, balance.total > 0),
    hideWhenZero: true,
  });
  const lines: Line[] = [
    ...listAccounts(person).map((account) => createLine(account, account.government, account.authority)),
    ...(spouse ? listAccounts(spouse) : []).map((account) =>
      createLine(account, getSpouseKey(account.government), inputMessages.ofSpouse({ label: account.authority })),
    ),
    { ...createOutcomeLine(household.balanceOwing), role: 'total' },
  ];
  return [{ title, lines, note: messages.separateAccounts }];
}
