import { findLine, type TaxReturn } from '@/engine/income-tax';
import { messages } from '@/locales/calculators/tax/income-tax';
import type { Message } from '@/locales/message';

export function listWorkersBenefitAssumptions(returns: readonly TaxReturn[]): Message[] {
  return returns.some(({ refundable }) => findLine(refundable, 'workersBenefit'))
    ? [messages.workersBenefitAssumption]
    : [];
}
