import type { Line, WorkingStep } from '@/calculators/model';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

const OPERATION_MESSAGES = {
  '+': reportMessages.sum,
  '−': reportMessages.difference,
  '×': reportMessages.product,
  '÷': reportMessages.quotient,
};

/** A nested left operand is printed without parentheses, so it must bind at least as tightly as `operator`. */
type Expression = [left: Figure | Expression, operator: keyof typeof OPERATION_MESSAGES, right: Figure];

function describeExpression([left, operator, right]: Expression): Message {
  return OPERATION_MESSAGES[operator]({ left: Array.isArray(left) ? describeExpression(left) : left, right });
}

export function createStep(expression: Expression, figure: Figure): WorkingStep {
  return { label: describeExpression(expression), figure };
}

/** Adds a one-step working whose result is the line's own figure. */
export function createWorkedLine(line: Line, expression: Expression): Line {
  return { ...line, working: { steps: [createStep(expression, line.figure)] } };
}
