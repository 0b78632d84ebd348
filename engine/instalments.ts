import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';

import type { ProvinceCode } from '@/constants/provinces';
import { filingTable } from '@/rates/filing';

import { type IsoDate, toIsoDate, toUtcDate } from './dates';
import { getEvenShare } from './even-shares';
import { addCents, type Cents, getExcess, toCents, ZERO_CENTS } from './money';

export const INSTALMENT_METHODS = ['noCalculation', 'priorYear', 'currentYear'] as const;

export type InstalmentMethod = (typeof INSTALMENT_METHODS)[number];

/** Years are relative to the one in which the instalments are paid. */
export type YearlyAmounts = Record<'currentYear' | 'priorYear' | 'secondPriorYear', Cents>;

/** What is owed to one tax authority. */
export interface InstalmentAccount {
  threshold: Cents;
  netTaxOwing: YearlyAmounts;
  /** Contributions on self-employment income: paid by instalments, but outside the threshold test. */
  contributions?: YearlyAmounts;
}

export interface Instalment {
  baseYear: keyof YearlyAmounts;
  base: Cents;
  /** True when `amount` is half of what remains of `base`, rather than a quarter of it. */
  isCatchUp: boolean;
  amount: Cents;
}

const INSTALMENT_COUNT = filingTable.instalmentDates.monthDays.length;

export function getFederalInstalmentThreshold(province: ProvinceCode): Cents {
  const { general, quebecResident } = filingTable.instalmentThresholds;
  return toCents(province === 'QC' ? quebecResident : general);
}

export function listInstalmentDates(year: number): IsoDate[] {
  return filingTable.instalmentDates.monthDays.map((monthDay) => {
    const date = toUtcDate(`${year}-${monthDay}`);
    return toIsoDate(isWeekend(date) ? nextMonday(date) : date);
  });
}

export function areInstalmentsRequired({ threshold, netTaxOwing }: InstalmentAccount): boolean {
  const { currentYear, priorYear, secondPriorYear } = netTaxOwing;
  return currentYear > threshold && (priorYear > threshold || secondPriorYear > threshold);
}

function getQuarterlyInstalment(
  account: InstalmentAccount,
  baseYear: keyof YearlyAmounts,
  dateIndex: number,
): Instalment {
  const base = addCents(account.netTaxOwing[baseYear], account.contributions?.[baseYear] ?? ZERO_CENTS);
  return { baseYear, base, isCatchUp: false, amount: getEvenShare(base, INSTALMENT_COUNT, dateIndex) };
}

/** The payment for the date at `dateIndex` of `listInstalmentDates`, given that instalments are required. */
export function getInstalment(account: InstalmentAccount, method: InstalmentMethod, dateIndex: number): Instalment {
  if (method !== 'noCalculation') return getQuarterlyInstalment(account, method, dateIndex);

  // The first two reminders go out before the prior year is assessed; the last two make up the difference.
  const getEarlyInstalment = (index: number) => getQuarterlyInstalment(account, 'secondPriorYear', index);
  if (dateIndex < 2) return getEarlyInstalment(dateIndex);
  const { baseYear, base } = getQuarterlyInstalment(account, 'priorYear', dateIndex);
  const remainder = getExcess(base, addCents(getEarlyInstalment(0).amount, getEarlyInstalment(1).amount));
  return { baseYear, base, isCatchUp: true, amount: getEvenShare(remainder, 2, dateIndex - 2) };
}
