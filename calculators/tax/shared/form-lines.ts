import type { Government } from '@/calculators/shared/return-lines';
import { messages } from '@/locales/calculators/tax/tax-return';
import type { Message } from '@/locales/message';
import { taxFormsTable } from '@/rates/tax-forms';

const T1_LINES: Partial<Record<string, string>> = taxFormsTable.t1.lines;
const TP1_LINES: Partial<Record<string, string>> = taxFormsTable.tp1.lines;

/** The number of a federal line on the T1. */
export function getT1Note(government: Government, id: string): Message | undefined {
  if (government !== 'federal') return undefined;
  if (id === 'payrollCredits') return messages.t1Lines(taxFormsTable.t1.payrollCreditLines);
  const line = T1_LINES[id];
  return line === undefined ? undefined : messages.t1Line({ line });
}

/** For Quebec residents, whose provincial lines are on the TP-1. */
export function getT1OrTp1Note(government: Government, id: string): Message | undefined {
  if (government === 'federal') return getT1Note(government, id);
  const line = TP1_LINES[id];
  return line === undefined ? undefined : messages.tp1Line({ line });
}
