// Inputs and wording shared by the calculators that apply employment standards.
import { type Condition, defineInputs, type Line, type Notice, provinceInput } from '@/calculators/model';
import { PROVINCE_CODES, type ProvinceCode } from '@/constants/provinces';
import type { IsoDate } from '@/engine/dates';
import { getVersionInForce, type Jurisdiction } from '@/engine/employment-standards/jurisdiction';
import { getMinimumWage } from '@/engine/employment-standards/minimum-wage';
import type { PaidHours } from '@/engine/employment-standards/paid-hours';
import { type Cents, maxCents } from '@/engine/money';
import { PAYROLL_YEAR_END } from '@/engine/payroll';
import { asDate, asDuration, asMoney, asNumber } from '@/lib/figure';
import { standardsMessages as messages } from '@/locales/calculators/pay/standards';
import type { Message } from '@/locales/message';
import { inProvince } from '@/locales/province-phrases';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';
import { employmentStandardsTable } from '@/rates/employment-standards';

import { createMoneyStep, createWorkingOption } from './lines';

export const JURISDICTIONS: readonly Jurisdiction[] = [...PROVINCE_CODES, 'FED'];

export const jurisdictionInputs = defineInputs({
  province: provinceInput,
  federallyRegulated: { type: 'switch', label: messages.federallyRegulated, help: messages.federallyRegulatedHelp },
});

export const coveredDateInput = {
  type: 'date',
  min: employmentStandardsTable.firstCoveredDate,
  max: employmentStandardsTable.lastCoveredDate,
  todayShortcut: true,
} as const;

interface Workplace {
  province: ProvinceCode;
  federallyRegulated?: boolean;
}

export function getJurisdiction({ province, federallyRegulated }: Workplace): Jurisdiction {
  return federallyRegulated ? 'FED' : province;
}

export function getJurisdictionName(jurisdiction: Jurisdiction): Message {
  return jurisdiction === 'FED' ? messages.federalName : provinceNames[jurisdiction];
}

export function getInJurisdiction(jurisdiction: Jurisdiction): Message {
  return jurisdiction === 'FED' ? messages.inFederal : inProvince[jurisdiction];
}

type ConditionTests = Exclude<Condition, readonly unknown[]>;

/** Holds in the jurisdictions that satisfy `predicate`, when `otherTests` hold too. */
export function createJurisdictionCondition(
  predicate: (jurisdiction: Jurisdiction) => boolean,
  otherTests: ConditionTests = {},
): ConditionTests[] {
  return [
    { federallyRegulated: false, province: PROVINCE_CODES.filter(predicate), ...otherTests },
    ...(predicate('FED') ? [{ federallyRegulated: true, ...otherTests }] : []),
  ];
}

/** A switch for the former version of a rule, shown where the rule changed during the year. */
export function createFormerRuleInput(versions: Readonly<Record<Jurisdiction, readonly { from: IsoDate }[]>>) {
  const hasChanged = (jurisdiction: Jurisdiction) => versions[jurisdiction].length > 1;
  const variants = JURISDICTIONS.filter(hasChanged).map((changed) => ({
    when: createJurisdictionCondition((jurisdiction) => jurisdiction === changed),
    help: messages.formerRuleHelp({ date: asDate(getVersionInForce(versions[changed], PAYROLL_YEAR_END).from) }),
  }));
  return {
    type: 'switch',
    label: messages.formerRule,
    showWhen: createJurisdictionCondition(hasChanged),
    variants,
  } as const;
}

export function getRuleDate(usesFormerRule: boolean): IsoDate {
  return usesFormerRule ? employmentStandardsTable.firstCoveredDate : PAYROLL_YEAR_END;
}

export function createMinimumWageNotices(hourlyRate: Cents, workplace: Workplace, date: IsoDate): Notice[] {
  const minimum = maxCents(getMinimumWage(workplace.province, date), getMinimumWage(getJurisdiction(workplace), date));
  if (hourlyRate >= minimum) return [];
  return [{ tone: 'warning', message: messages.belowMinimumWage({ minimum: asMoney(minimum), date: asDate(date) }) }];
}

export function asHours(hours: number) {
  return asDuration(hours, 'hours', { maxDecimals: 2 });
}

export function createPaidHoursLine(
  key: string,
  label: Message,
  { hours, baseRate, multiplier, amount }: PaidHours,
): Line {
  const straightTime = reportMessages.product({ left: asHours(hours), right: asMoney(baseRate) });
  const formula =
    multiplier === 1 ? straightTime : reportMessages.product({ left: straightTime, right: asNumber(multiplier) });
  return {
    key,
    label,
    figure: asMoney(amount),
    hideWhenZero: true,
    ...createWorkingOption(createMoneyStep(formula, amount)),
  };
}
