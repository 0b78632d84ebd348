import type { Line, Notice, Section } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createBeforeAfterWorking, createDifferenceLines } from '@/calculators/shared/return-difference';
import type { IsoDate } from '@/engine/dates';
import type { RrspPlan } from '@/engine/income-tax/rrsp-plan';
import { addCents, type Cents, subtractCents, sumCents } from '@/engine/money';
import { calculateRrspExcessTax } from '@/engine/registered/rrsp';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { messages } from '@/locales/calculators/tax/rrsp-tax-savings';
import { messages as returnMessages } from '@/locales/calculators/tax/tax-return';
import type { Message } from '@/locales/message';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createAllReturnsSections, createOutcomeLine, getRoleTowards } from './shared/balance-lines';
import { BENEFIT_KEYS, calculateFamilyBenefits, sumFamilyBenefits } from './shared/family-benefits';
import type { HouseholdReading } from './shared/read-household';

const TARGET_KEYS = ['clearingContribution', 'nextBracketContribution'] as const;

function createBalanceSection({ comparison, taxSaved }: RrspPlan, isWithholdingEstimated: boolean): Section {
  const before = comparison.before.household.balanceOwing;
  const after = comparison.after.household.balanceOwing;
  return {
    title: messages.balanceTitle,
    lines: [
      {
        ...createOutcomeLine(before, 'initial', messages.withoutContribution),
        role: getRoleTowards(after, before > 0),
      },
      createMoneyLine(messages, 'taxSaved', taxSaved, { role: getRoleTowards(after, false) }),
      // Advances offset any workers benefit that the deduction adds.
      createMoneyLine(returnLineNames, 'workersBenefitAdvances', addCents(comparison.change.balanceOwing, taxSaved), {
        role: getRoleTowards(after, true),
        hideWhenZero: true,
      }),
      { ...createOutcomeLine(after, undefined, messages.withContribution), role: 'total' },
    ],
    note: isWithholdingEstimated ? returnMessages.withholdingEstimated : undefined,
  };
}

function createBenefitsSection({ household, comparison }: RrspPlan): Section {
  const before = calculateFamilyBenefits(household, comparison.before.household);
  const after = calculateFamilyBenefits(household, comparison.after.household);
  const getIncrease = (key: keyof typeof after) => subtractCents(after[key], before[key]);
  return {
    title: messages.benefitsTitle,
    lines: [
      ...BENEFIT_KEYS.map((key) =>
        createMoneyLine(messages, key, getIncrease(key), {
          hideWhenZero: true,
          working: createBeforeAfterWorking(before[key], after[key], 'familyBenefits'),
        }),
      ),
      createMoneyLine(messages, 'benefitsAdded', sumCents(BENEFIT_KEYS.map(getIncrease)), {
        role: 'total',
        hideWhenZero: true,
      }),
    ],
    note: messages.benefitsNote({ year: registeredAccountsTable.taxYear + 1 }),
  };
}

function createTargetLines(plan: RrspPlan): Line[] {
  return TARGET_KEYS.flatMap((key) => {
    const amount = plan[key];
    if (amount === null) return [];
    const note = amount > (plan.room ?? Infinity) ? messages.aboveRoom : undefined;
    return [createMoneyLine(messages, key, amount, { role: 'info', note })];
  });
}

export function createPlanSections(plan: RrspPlan, { isWithholdingEstimated }: HouseholdReading): Section[] {
  return [
    {
      title: messages.savingTitle,
      lines: [
        ...createDifferenceLines(plan.comparison, { direction: 'saving', keyPrefix: 'saved' }),
        createMoneyLine(messages, 'taxSaved', plan.taxSaved, { role: 'total' }),
      ],
    },
    createBenefitsSection(plan),
    { title: messages.targetsTitle, lines: createTargetLines(plan) },
    createBalanceSection(plan, isWithholdingEstimated.person || isWithholdingEstimated.spouse),
    ...createAllReturnsSections(plan.comparison.after, messages.withContribution),
  ];
}

function createBalanceNotice({ household, comparison, clearingContribution, room }: RrspPlan): Notice {
  const balance = asMoney(comparison.before.household.balanceOwing);
  if (clearingContribution === null) {
    return {
      tone: 'warning',
      message: messages.cannotClearNotice({ balance, plan: getContributionLabels(household.province).plan }),
    };
  }
  const params = { amount: asShortMoney(clearingContribution), balance };
  return clearingContribution > (room ?? Infinity)
    ? { tone: 'warning', message: messages.clearingAboveRoomNotice(params) }
    : { tone: 'success', message: messages.clearingNotice(params) };
}

function isClearingContribution({ deduction, excess, clearingContribution }: RrspPlan): boolean {
  return deduction === clearingContribution && excess === 0;
}

export function createPlanSummary(plan: RrspPlan, contribution: Cents, netCost: Cents): Message {
  if (isClearingContribution(plan)) return createBalanceNotice(plan).message;
  const { household, comparison } = plan;
  const benefitsAdded = subtractCents(
    sumFamilyBenefits(household, comparison.after.household),
    sumFamilyBenefits(household, comparison.before.household),
  );
  const params = { contribution: asShortMoney(contribution), netCost: asMoney(netCost) };
  return benefitsAdded > 0
    ? messages.summaryWithBenefits({ ...params, benefits: asMoney(benefitsAdded, { decimals: 0 }) })
    : messages.summary(params);
}

export function listPlanNotices(plan: RrspPlan, today: IsoDate): Notice[] {
  const { rrsp, rrspDeadline, taxYear } = registeredAccountsTable;
  const { monthlyTax } = calculateRrspExcessTax(plan.excess);
  const warnings = [
    plan.excess > 0 && messages.overRoomNotice({ deduction: asShortMoney(plan.deduction) }),
    plan.hasIneffectiveDeduction && messages.ineffectiveDeductionNotice,
    monthlyTax > 0 && messages.excessTaxNotice({ amount: asMoney(monthlyTax) }),
    (plan.household.person.age ?? 0) >= rrsp.lastAge && messages.ageNotice({ age: rrsp.lastAge }),
    today > rrspDeadline.date && messages.deadlinePassedNotice({ date: asDate(rrspDeadline.date), year: taxYear }),
  ];
  return [
    ...(plan.comparison.before.household.balanceOwing > 0 && !isClearingContribution(plan)
      ? [createBalanceNotice(plan)]
      : []),
    ...warnings.flatMap((message): Notice[] => (message ? [{ tone: 'warning', message }] : [])),
  ];
}
