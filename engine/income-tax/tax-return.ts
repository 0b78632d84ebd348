import type { ProvinceCode } from '@/constants/provinces';

import type { Contributions } from '../contributions';
import type { Derivation } from '../derivation';
import { type Cents, ZERO_CENTS } from '../money';
import type { LineId } from './line-ids';

export interface ReturnLine extends Derivation<Cents> {
  id: LineId;
  isSubtracted: boolean;
}

/** Consecutive lines of a return. Lines of zero are omitted. */
export interface ReturnPart {
  readonly lines: readonly ReturnLine[];
  readonly total: Cents;
}

/** `net` continues from the total of `total`, and `taxable` from that of `net`. */
export type IncomeParts = Record<'total' | 'net' | 'taxable', ReturnPart>;

/** Tuition amounts, before the credit rate. */
export interface TuitionUse {
  used: Cents;
  /** The most that a spouse or parent may claim. */
  transferable: Cents;
  /** Includes `transferable`. Whatever is not transferred carries forward. */
  unused: Cents;
}

export interface ReturnTotals {
  /** Income as received: dividends at cash value and capital gains in full. */
  cashIncome: Cents;
  totalIncome: Cents;
  netIncome: Cents;
  taxableIncome: Cents;
  /** TP-1 line 275 in Quebec; `netIncome` elsewhere. */
  provincialNetIncome: Cents;
  /** After minimum tax and the Quebec abatement. */
  federalTax: Cents;
  /** Includes Ontario's health premium. */
  provincialTax: Cents;
  /** `federalTax + provincialTax`. */
  totalTax: Cents;
  /** CPP or QPP: both tiers, on employment and self-employment. */
  cpp: Cents;
  ei: Cents;
  qpip: Cents;
  oasRepayment: Cents;
  eiRepayment: Cents;
  healthFund: Cents;
  drugPremium: Cents;
  refundableCredits: Cents;
  /** Tax, contributions, repayments and Quebec's levies, less refundable credits. */
  netCharges: Cents;
  /** `cashIncome − netCharges`. */
  afterTaxIncome: Cents;
  /** To both governments together; negative for a refund. */
  balanceOwing: Cents;
}

export interface TaxReturn extends ReturnTotals {
  province: ProvinceCode;
  contributions: Contributions;
  income: IncomeParts;
  federal: ReturnPart;
  provincial: ReturnPart;
  /** Federal and provincial refundable credits. */
  refundable: ReturnPart;
  /** The account with the Canada Revenue Agency. */
  balance: ReturnPart;
  /** The TP-1's own income lines, and the account with Revenu Québec. */
  quebec: { income: IncomeParts; balance: ReturnPart } | null;
  tuition: Record<'federal' | 'provincial', TuitionUse>;
}

export interface HouseholdReturn {
  person: TaxReturn;
  spouse: TaxReturn | null;
  /** Both returns added together. */
  household: ReturnTotals;
}

export function findLine(part: ReturnPart, id: LineId): ReturnLine | undefined {
  return part.lines.find((line) => line.id === id);
}

export function getLineAmount(part: ReturnPart, id: LineId): Cents {
  return findLine(part, id)?.amount ?? ZERO_CENTS;
}
