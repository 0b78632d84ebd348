import { createAmount, type Derivation, type Operand, type Rounder } from '../derivation';
import { type Cents, ZERO_CENTS } from '../money';
import type { LineId } from './line-ids';
import type { ReturnLine, ReturnPart } from './tax-return';

type Entry = Derivation | number | null | undefined;

/** Builds a part of the return. Each line is rounded once, and the total is always the sum of the lines. */
export class Ledger implements ReturnPart {
  readonly lines: ReturnLine[] = [];
  total: Cents;
  private readonly round: Rounder;

  constructor(round: Rounder, openingTotal = ZERO_CENTS) {
    this.round = round;
    this.total = openingTotal;
  }

  /** Returns the rounded amount. */
  add(id: LineId, value: Entry): Cents {
    return value ? this.post(id, value, false, Infinity) : ZERO_CENTS;
  }

  /** Subtracts in full, so the total may become negative. */
  subtract(id: LineId, value: Entry): Cents {
    return value ? this.post(id, value, true, Infinity) : ZERO_CENTS;
  }

  /** Subtracts no more than the total, as for a deduction or a non-refundable credit. Returns the amount used. */
  deduct(id: LineId, value: Entry): Cents {
    return value ? this.post(id, value, true, this.total) : ZERO_CENTS;
  }

  private post(id: LineId, value: Derivation | number, isSubtracted: boolean, limit: number): Cents {
    const derivation = typeof value === 'number' ? createAmount(value) : value;
    if (derivation.amount === 0) return ZERO_CENTS;
    const fullAmount = this.round(derivation.amount);
    // Both operands are already rounded, here and in the total below.
    const amount = Math.min(fullAmount, limit) as Cents;
    if (amount === 0) return ZERO_CENTS;

    const operands: readonly Operand[] =
      amount < fullAmount
        ? [...derivation.operands, { kind: 'term', id: 'unused', amount: amount - fullAmount }]
        : derivation.operands;
    this.lines.push({ id, amount, operands, isSubtracted });
    this.total = (isSubtracted ? this.total - amount : this.total + amount) as Cents;
    return amount;
  }
}
