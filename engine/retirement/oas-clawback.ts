import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { type Derivation, roundDerivation } from '../derivation';
import { calculateOasRepayment, type ReturnTotals } from '../income-tax';
import {
  addCents,
  ceilToDollars,
  type Cents,
  divideCents,
  getExcess,
  roundToCents,
  subtractCents,
  toCents,
} from '../money';

const { recoveryTax } = oldAgeSecurityTable;

export const OAS_CLAWBACK_THRESHOLD = toCents(recoveryTax.threshold);

export interface OasClawback {
  oasReceived: Cents;
  repayment: Derivation<Cents>;
  oasKept: Cents;
  /** The income that can be added before the repayment starts. */
  room: Cents;
  /** Rounded up to the dollar. */
  fullRepaymentIncome: Cents;
}

/** The repayment is tested on net income before its own deduction. */
export function getClawbackIncome({ netIncome, oasRepayment }: ReturnTotals): Cents {
  return addCents(netIncome, oasRepayment);
}

export function calculateOasClawback(income: Cents, oasReceived: Cents): OasClawback {
  const repayment = roundDerivation(calculateOasRepayment(income, oasReceived), roundToCents);
  return {
    oasReceived,
    repayment,
    oasKept: subtractCents(oasReceived, repayment.amount),
    room: getExcess(OAS_CLAWBACK_THRESHOLD, income),
    fullRepaymentIncome: addCents(OAS_CLAWBACK_THRESHOLD, ceilToDollars(divideCents(oasReceived, recoveryTax.rate))),
  };
}
