import type { Line, Working } from '@/calculators/model';
import type { ReturnComparison, ReturnTotals } from '@/engine/income-tax';
import { type Cents, multiplyCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import type { Message } from '@/locales/message';
import type { RateGroupId } from '@/rates/rate-groups';

import { CHARGE_KEYS, CHARGE_RATE_GROUPS, getChargeLabel, isIncomeTaxKey } from './return-charges';
import { joinKey } from './return-lines';

interface DifferenceOptions {
  /** With `cost` the figures add up to `change.netCharges`; with `saving`, to its negation. */
  direction: 'cost' | 'saving';
  role?: 'subtract' | 'info';
  /** Without it the keys are those of `ReturnTotals`: `federalTax`, `provincialTax`, `cpp`. */
  keyPrefix?: string;
}

export function createBeforeAfterWorking(before: Cents, after: Cents, rateGroup?: RateGroupId): Working {
  return {
    steps: [
      { label: returnMessages.before, figure: asMoney(before) },
      { label: returnMessages.after, figure: asMoney(after) },
    ],
    rateGroup,
  };
}

/** One line per total that differs between two returns. The working shows the total on each return. */
export function createDifferenceLines(
  { before, after, change }: ReturnComparison,
  { direction, role, keyPrefix }: DifferenceOptions,
): Line[] {
  const sign = direction === 'cost' ? 1 : -1;
  const createLine = (key: keyof ReturnTotals, label: Message, factor: number, rateGroup?: RateGroupId): Line => ({
    key: joinKey(keyPrefix, key),
    label,
    figure: asMoney(multiplyCents(change[key], factor)),
    role,
    hideWhenZero: !isIncomeTaxKey(key),
    working: createBeforeAfterWorking(before.household[key], after.household[key], rateGroup),
  });

  return [
    ...CHARGE_KEYS.map((key) =>
      createLine(key, getChargeLabel(key, after.person.province), sign, CHARGE_RATE_GROUPS[key]),
    ),
    createLine('refundableCredits', returnMessages.refundableCreditsChange, -sign),
  ];
}
