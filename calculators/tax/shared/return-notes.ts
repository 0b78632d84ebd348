import type { Notice } from '@/calculators/model';
import { findLine, type TaxReturn } from '@/engine/income-tax';
import { messages } from '@/locales/calculators/tax/income-tax';
import type { Message } from '@/locales/message';
import { federalTaxTable } from '@/rates/federal-tax';

export function listMinimumTaxNotices(returns: readonly TaxReturn[]): Notice[] {
  const paysMinimumTax = returns.some(
    ({ federal, provincial }) => findLine(federal, 'minimumTax') ?? findLine(provincial, 'minimumTax'),
  );
  const message = messages.minimumTaxNotice({ years: federalTaxTable.minimumTax.carryForwardYears });
  return paysMinimumTax ? [{ tone: 'warning', message }] : [];
}

export function listWorkersBenefitAssumptions(returns: readonly TaxReturn[]): Message[] {
  return returns.some(({ refundable }) => findLine(refundable, 'workersBenefit'))
    ? [messages.workersBenefitAssumption]
    : [];
}
