import { type Line, type Notice, type Rejection, rejectInput, type Section } from '@/calculators/model';
import { type Cents, multiplyCents, sumCents, toCents, ZERO_CENTS } from '@/engine/money';
import {
  getMaxUnusedGrantRoom,
  RESP_GRANT_RULES,
  type RespGrantKind,
  type RespPlan,
  type RespYears,
} from '@/engine/registered/resp';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/resp';
import { reportMessages } from '@/locales/report';
import { registeredAccountsTable } from '@/rates/registered-accounts';

const { cesg } = registeredAccountsTable;

export function createUnusedRoomInput(kind: RespGrantKind) {
  return {
    type: 'money',
    label: messages.unusedRoom({ grant: messages[kind] }),
    help: messages.unusedRoomHelp({ amount: asShortMoney(toCents(RESP_GRANT_RULES[kind].basic.annualRoom)) }),
    group: messages.earlierYears,
  } as const;
}

export function validateUnusedRoom(kind: RespGrantKind, plan: RespPlan): Rejection | null {
  const maxRoom = getMaxUnusedGrantRoom(kind, plan.childAge);
  if ((plan[kind]?.unusedRoom ?? 0) <= maxRoom) return null;
  return rejectInput(`${kind}UnusedRoom`, messages.unusedRoomTooHigh({ amount: asShortMoney(maxRoom) }));
}

export function createGrantSection(plan: RespPlan, years: RespYears, totalGrants: Cents): Section {
  return {
    title: messages.grantsToCome,
    lines: [
      ...createGrantLines('cesg', years),
      ...(plan.qesi ? createGrantLines('qesi', years) : []),
      { key: 'totalGrants', label: reportMessages.total, figure: asMoney(totalGrants), role: 'total' },
      {
        key: 'firstYearGrants',
        label: messages.firstYearGrants,
        figure: asMoney(years.accountYears[0]?.grant ?? ZERO_CENTS),
        role: 'info',
      },
    ],
  };
}

function createGrantLines(kind: RespGrantKind, years: RespYears): Line[] {
  const rules = RESP_GRANT_RULES[kind].basic;
  const grants = years[kind];
  const rule = messages.grantRule({
    rate: asRate(rules.rate),
    annual: asShortMoney(toCents(rules.annualRoom)),
    catchUp: asShortMoney(toCents(rules.annualMaxWithCatchUp)),
  });
  const steps = [
    { label: rule },
    { label: messages.thisYear, figure: asMoney(grants[0]?.basic ?? ZERO_CENTS) },
    { label: messages.lifetimeMax, figure: asMoney(toCents(rules.lifetimeMax)) },
  ];
  return [
    {
      key: kind,
      label: messages[`${kind}Basic`],
      figure: asMoney(sumCents(grants.map((grant) => grant.basic))),
      working: { steps, rateGroup: 'accountLimits' },
    },
    {
      key: `${kind}Additional`,
      label: messages[`${kind}Additional`],
      figure: asMoney(sumCents(grants.map((grant) => grant.additional))),
      hideWhenZero: true,
    },
  ];
}

export function createGrantNotices(plan: RespPlan, years: RespYears): Notice[] {
  if (!years.meetsLateStartRule) {
    const { age, minTotal, minPerYear, minYears } = cesg.lateStart;
    const total = asShortMoney(toCents(minTotal));
    const perYear = asShortMoney(toCents(minPerYear));
    return [{ tone: 'warning', message: messages.lateStartNotice({ age, total, perYear, years: minYears }) }];
  }
  const exceedsAnnualRoom = multiplyCents(plan.plannedAnnualContribution, cesg.rate) > toCents(cesg.annualRoom);
  const couldCatchUp = exceedsAnnualRoom && plan.childAge > 0 && plan.cesg.unusedRoom === 0;
  return couldCatchUp ? [{ tone: 'info', message: messages.catchUpNotice }] : [];
}
