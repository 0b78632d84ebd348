import { addCalendarDays } from '../dates';
import { type Cents, roundToCents, subtractCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { findEdition, getEdition } from './editions';
import { CONTRIBUTION_KINDS, type ContributionKind } from './pay-year';
import { computePaycheque, type Paycheque } from './paycheque';

const TAX_LINES = ['federalTax', 'provincialTax'] as const;

type TaxLine = (typeof TAX_LINES)[number];
type StubLine = TaxLine | ContributionKind | 'netPay';

/** Null for a line that was not entered. */
type Stub = Readonly<Record<StubLine, Cents | null>>;

export type StubCause =
  | { kind: 'higherEarnings' | 'otherDeductions' | 'otherPay'; amount: Cents }
  | {
      kind:
        | 'rounding'
        | 'combinedTax'
        | 'includesAdditionalTax'
        | 'includesSecondTier'
        | 'previousEdition'
        | 'noClaim'
        | 'followsContributions'
        | 'moreTax'
        | 'lessTax'
        | 'notExempt'
        | 'maximumReached'
        | 'yearToDate'
        | 'followsLines';
    };

export interface StubFinding {
  line: StubLine;
  stubAmount: Cents;
  /** The stub's amount less the expected one. */
  difference: Cents;
  /** The likeliest explanation, or null for a plain match. */
  cause: StubCause | null;
}

/** Payroll software may lawfully round each step differently from the government's calculator. */
const ROUNDING_TOLERANCE = toCents(0.02);

function isWithinRounding(difference: number): boolean {
  return Math.abs(difference) <= ROUNDING_TOLERANCE;
}

function createFinding(line: StubLine, stubAmount: Cents, expected: number, cause: StubCause | null): StubFinding {
  const difference = roundToCents(stubAmount - expected);
  return { line, stubAmount, difference, cause: cause ?? (difference === 0 ? null : { kind: 'rounding' }) };
}

export function isDiscrepancy({ difference }: StubFinding): boolean {
  return !isWithinRounding(difference);
}

function recomputeWithPreviousEdition({ input, payDate }: Paycheque): Paycheque | null {
  const previousDate = addCalendarDays(getEdition(input.province, payDate).firstPayDate, -1);
  return findEdition(input.province, previousDate) ? computePaycheque(input, previousDate) : null;
}

function explainContribution(kind: ContributionKind, stubAmount: Cents, cheque: Paycheque): StubCause | null {
  const { rate, amount, uncappedAmount } = cheque.contributions[kind];
  if (isWithinRounding(stubAmount - amount)) return null;
  if (rate === 0) return { kind: 'notExempt' };
  const outdatedAmount = recomputeWithPreviousEdition(cheque)?.contributions[kind].amount;
  if (stubAmount === outdatedAmount) return { kind: 'previousEdition' };
  if (kind === 'cpp2' || amount < uncappedAmount) return { kind: 'yearToDate' };
  if (stubAmount < amount) return { kind: 'maximumReached' };
  return { kind: 'higherEarnings', amount: roundToCents((stubAmount - amount) / rate) };
}

function checkContribution(kind: ContributionKind, stubAmount: Cents, cheque: Paycheque): StubFinding {
  const { cpp, cpp2 } = cheque.contributions;
  const cause = explainContribution(kind, stubAmount, cheque);
  return cause && kind === 'cpp' && isWithinRounding(stubAmount - cpp.amount - cpp2.amount)
    ? createFinding(kind, stubAmount, cpp.amount + cpp2.amount, { kind: 'includesSecondTier' })
    : createFinding(kind, stubAmount, cheque.contributions[kind].amount, cause);
}

/** Recomputes the cheque under each common mistake, to see whether one reproduces the stub. */
function explainTax(line: TaxLine, stubAmount: Cents, cheque: Paycheque, doContributionsDiffer: boolean): StubCause {
  const { input, payDate } = cheque;
  const isReproducedBy = (candidate: Paycheque) => isWithinRounding(stubAmount - candidate[line].amount);
  const outdatedCheque = recomputeWithPreviousEdition(cheque);
  if (outdatedCheque && isReproducedBy(outdatedCheque)) return { kind: 'previousEdition' };
  const claim = { kind: 'amount', amount: ZERO_CENTS } as const;
  if (isReproducedBy(computePaycheque({ ...input, federalClaim: claim, provincialClaim: claim }, payDate))) {
    return { kind: 'noClaim' };
  }
  if (doContributionsDiffer) return { kind: 'followsContributions' };
  return { kind: stubAmount > cheque[line].amount ? 'moreTax' : 'lessTax' };
}

function checkTax(line: TaxLine, stubAmount: Cents, cheque: Paycheque, doContributionsDiffer: boolean): StubFinding {
  const { amount } = cheque[line];
  const { additionalTax } = cheque.input;
  const combinedTax = cheque.federalTax.amount + cheque.provincialTax.amount;
  // Stubs group the tax lines in several ways.
  const layouts: [number, StubCause | null][] = [
    [amount, null],
    [amount + additionalTax, { kind: 'includesAdditionalTax' }],
    [combinedTax, { kind: 'combinedTax' }],
    [combinedTax + additionalTax, { kind: 'combinedTax' }],
  ];
  const layout = layouts.find(([expected]) => isWithinRounding(stubAmount - expected));
  if (layout) return createFinding(line, stubAmount, ...layout);
  return createFinding(line, stubAmount, amount, explainTax(line, stubAmount, cheque, doContributionsDiffer));
}

function explainNetPay(difference: Cents, deductionFindings: readonly StubFinding[]): StubCause | null {
  if (isWithinRounding(difference)) return null;
  const unexplained = difference + sumCents(deductionFindings.map((finding) => finding.difference));
  if (isWithinRounding(unexplained)) return { kind: 'followsLines' };
  return { kind: unexplained < 0 ? 'otherDeductions' : 'otherPay', amount: roundToCents(Math.abs(unexplained)) };
}

export function checkStub(cheque: Paycheque, stub: Stub): StubFinding[] {
  function checkLines<Line extends StubLine>(
    lines: readonly Line[],
    check: (line: Line, amount: Cents) => StubFinding,
  ) {
    return lines.flatMap((line) => {
      const amount = stub[line];
      return amount === null ? [] : [check(line, amount)];
    });
  }
  const contributions = checkLines(CONTRIBUTION_KINDS, (kind, amount) => checkContribution(kind, amount, cheque));
  const taxes = checkLines(TAX_LINES, (line, amount) =>
    checkTax(line, amount, cheque, contributions.some(isDiscrepancy)),
  );
  const deductions = [...taxes, ...contributions];
  const netPay = checkLines(['netPay'], (line, amount) =>
    createFinding(line, amount, cheque.netPay, explainNetPay(subtractCents(amount, cheque.netPay), deductions)),
  );
  return [...deductions, ...netPay];
}
