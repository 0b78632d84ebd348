import type { Report } from '@/calculators/model';
import type { ReturnTotals } from '@/engine/income-tax';
import { type Cents, getMagnitude, toCents } from '@/engine/money';
import { asDate, asMoney } from '@/lib/figure';
import { messages as incomeTaxMessages } from '@/locales/calculators/tax/income-tax';
import { messages } from '@/locales/calculators/tax/tax-return';
import type { Message } from '@/locales/message';
import { filingTable } from '@/rates/filing';

import { createOutcomeLine } from './shared/balance-lines';
import type { HouseholdReading, ReturnValues } from './shared/read-household';
import { hasSelfEmployment } from './tax-return-links';

function createEstimateSummary({ province }: ReturnValues, balanceOwing: Cents): Message {
  const slips = province === 'QC' ? messages.quebecSlips : messages.slips;
  const magnitude = getMagnitude(balanceOwing);
  if (magnitude < toCents(1)) return messages.enterWithholdingSummary({ slips });
  const createMessage = balanceOwing > 0 ? messages.likelyOwingSummary : messages.likelyRefundSummary;
  return createMessage({ amount: asMoney(magnitude, { decimals: 0 }), slips });
}

function createOutcomeSummary(values: ReturnValues, balanceOwing: Cents): Message {
  if (balanceOwing === 0) return messages.evenSummary;
  const { payment, filing, selfEmployedFiling } = filingTable.deadlines;
  if (balanceOwing < 0) {
    return messages.refundSummary({ date: asDate(hasSelfEmployment(values) ? selfEmployedFiling : filing) });
  }
  const boxes = [
    values.taxWithheld,
    values.quebecTaxWithheld,
    values.spouseTaxWithheld,
    values.spouseQuebecTaxWithheld,
  ];
  const createMessage = boxes.every((box) => box === null) ? messages.nothingWithheldSummary : messages.owingSummary;
  return createMessage({ date: asDate(payment) });
}

/** A refund that rests on the user's own estimated withholding is never the headline: the year's tax is. */
export function createHeadlineAndSummary(
  values: ReturnValues,
  { isWithholdingEstimated }: HouseholdReading,
  { totalTax, balanceOwing }: ReturnTotals,
): Pick<Report, 'headline' | 'summary'> {
  if (isWithholdingEstimated.person) {
    return {
      headline: { key: 'householdTotalTax', label: incomeTaxMessages.totalTax, figure: asMoney(totalTax) },
      summary: createEstimateSummary(values, balanceOwing),
    };
  }
  return {
    headline: createOutcomeLine(balanceOwing),
    summary: isWithholdingEstimated.spouse
      ? messages.spouseEstimateSummary
      : createOutcomeSummary(values, balanceOwing),
  };
}
