import { addCalendarDays } from '../dates';
import { type Cents, getMagnitude, roundToCents, sumCents, toCents, ZERO_CENTS } from '../money';
import { findEdition, getEdition } from './editions';
import { findAlternatePeriodCount } from './pay-dates';
import { CONTRIBUTION_KINDS, type ContributionKind } from './pay-year';
import { calculatePaycheque, type Paycheque } from './paycheque';

const TAX_LINES = ['federalTax', 'provincialTax'] as const;

type TaxLine = (typeof TAX_LINES)[number];
type StubLine = TaxLine | ContributionKind | 'netPay';

/** Null for a line that was not entered. */
type Stub = Readonly<Record<StubLine, Cents | null>>;

export type StubCause =
  | { kind: 'higherEarnings' | 'otherDeductions' | 'otherPay'; amount: Cents }
  | { kind: 'otherPeriodCount'; periodsPerYear: number }
  | {
      kind:
        | 'rounding'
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

/** One way that a stub can group amounts on a line. */
interface Layout {
  /** Null when the line holds its own amount only. */
  grouping: 'combinedTax' | 'includesAdditionalTax' | 'includesSecondTier' | null;
  getAmount: (cheque: Paycheque) => number;
}

/** The cheque recomputed under one common difference in payroll settings. */
interface Alternative {
  cause: StubCause;
  cheque: Paycheque;
}

export interface StubFinding {
  line: StubLine;
  grouping: Layout['grouping'];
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

export function isDiscrepancy({ difference }: StubFinding): boolean {
  return !isWithinRounding(difference);
}

function getLineAmount(line: StubLine, cheque: Paycheque): Cents {
  if (line === 'netPay') return cheque.netPay;
  return line === 'federalTax' || line === 'provincialTax' ? cheque[line].amount : cheque.contributions[line].amount;
}

/** A line can hold another line's amount only when that one was left blank. */
function listLayouts(line: StubLine, stub: Stub): Layout[] {
  const getAmount = (cheque: Paycheque) => getLineAmount(line, cheque);
  const layouts: Layout[] = [{ grouping: null, getAmount }];
  const addLayout = (grouping: Layout['grouping'], getExtra: Layout['getAmount']) =>
    layouts.push({ grouping, getAmount: (cheque) => getAmount(cheque) + getExtra(cheque) });

  if (line === 'cpp' && stub.cpp2 === null) addLayout('includesSecondTier', (cheque) => getLineAmount('cpp2', cheque));
  if (line === 'federalTax' || line === 'provincialTax') {
    addLayout('includesAdditionalTax', ({ input }) => input.additionalTax);
  }
  if (line === 'federalTax' && stub.provincialTax === null) {
    addLayout('combinedTax', ({ provincialTax }) => provincialTax.amount);
    addLayout('combinedTax', ({ provincialTax, input }) => provincialTax.amount + input.additionalTax);
  }
  return layouts;
}

function listAlternatives({ input, payDate }: Paycheque): Alternative[] {
  const alternatives: Alternative[] = [];
  const previousDate = addCalendarDays(getEdition(input.province, payDate).firstPayDate, -1);
  if (findEdition(input.province, previousDate)) {
    alternatives.push({ cause: { kind: 'previousEdition' }, cheque: calculatePaycheque(input, previousDate) });
  }
  const periodsPerYear = findAlternatePeriodCount(input.periodsPerYear);
  if (periodsPerYear) {
    const cheque = calculatePaycheque({ ...input, periodsPerYear }, payDate);
    alternatives.push({ cause: { kind: 'otherPeriodCount', periodsPerYear }, cheque });
  }
  const claim = { kind: 'amount', amount: ZERO_CENTS } as const;
  const cheque = calculatePaycheque({ ...input, federalClaim: claim, provincialClaim: claim }, payDate);
  return [...alternatives, { cause: { kind: 'noClaim' }, cheque }];
}

/**
 * Empty when `line` was not entered. `inferCause` is called only when neither the cheque nor an alternative reproduces
 * the stub's amount, with its difference from the closest layout.
 */
function checkLine(
  line: StubLine,
  stub: Stub,
  cheque: Paycheque,
  inferCause: (difference: Cents) => StubCause,
): StubFinding[] {
  const stubAmount = stub[line];
  if (stubAmount === null) return [];
  const layouts = listLayouts(line, stub);
  const compareWithLayout = ({ grouping, getAmount }: Layout) => ({
    line,
    grouping,
    stubAmount,
    difference: roundToCents(stubAmount - getAmount(cheque)),
  });
  const closest = layouts
    .map(compareWithLayout)
    .reduce((best, next) => (Math.abs(next.difference) < Math.abs(best.difference) ? next : best));
  if (isWithinRounding(closest.difference)) {
    return [{ ...closest, cause: closest.difference === 0 ? null : { kind: 'rounding' } }];
  }
  for (const alternative of listAlternatives(cheque)) {
    const layout = layouts.find(({ getAmount }) => isWithinRounding(stubAmount - getAmount(alternative.cheque)));
    if (layout) return [{ ...compareWithLayout(layout), cause: alternative.cause }];
  }
  return [{ ...closest, cause: inferCause(closest.difference) }];
}

function inferContributionCause(difference: Cents, kind: ContributionKind, cheque: Paycheque): StubCause {
  const { rate, amount, uncappedAmount } = cheque.contributions[kind];
  if (rate === 0) return { kind: 'notExempt' };
  if (kind === 'cpp2' || amount < uncappedAmount) return { kind: 'yearToDate' };
  if (difference < 0) return { kind: 'maximumReached' };
  return { kind: 'higherEarnings', amount: roundToCents(difference / rate) };
}

function inferTaxCause(difference: Cents, contributionFindings: readonly StubFinding[]): StubCause {
  if (contributionFindings.some(isDiscrepancy)) return { kind: 'followsContributions' };
  return { kind: difference > 0 ? 'moreTax' : 'lessTax' };
}

function inferNetPayCause(difference: Cents, deductionFindings: readonly StubFinding[]): StubCause {
  const unexplained = difference + sumCents(deductionFindings.map((finding) => finding.difference));
  if (isWithinRounding(unexplained)) return { kind: 'followsLines' };
  return { kind: unexplained < 0 ? 'otherDeductions' : 'otherPay', amount: getMagnitude(unexplained) };
}

export function checkStub(cheque: Paycheque, stub: Stub): StubFinding[] {
  const contributions = CONTRIBUTION_KINDS.flatMap((kind) =>
    checkLine(kind, stub, cheque, (difference) => inferContributionCause(difference, kind, cheque)),
  );
  const taxes = TAX_LINES.flatMap((line) =>
    checkLine(line, stub, cheque, (difference) => inferTaxCause(difference, contributions)),
  );
  const deductions = [...taxes, ...contributions];
  const netPay = checkLine('netPay', stub, cheque, (difference) => inferNetPayCause(difference, deductions));
  return [...deductions, ...netPay];
}
