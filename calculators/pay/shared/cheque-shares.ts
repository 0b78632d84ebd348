import { addCents, subtractCents, sumCents } from '@/engine/money';
import { CONTRIBUTION_KINDS, type Paycheque } from '@/engine/payroll';

import type { PayShares } from './take-home-report';

export function getChequeShares(cheque: Paycheque): PayShares {
  const incomeTax = addCents(cheque.federalTax.amount, cheque.provincialTax.amount, cheque.input.additionalTax);
  const contributions = sumCents(CONTRIBUTION_KINDS.map((kind) => cheque.contributions[kind].amount));
  const otherDeductions = subtractCents(cheque.totalDeductions, incomeTax, contributions);
  return { netPay: cheque.netPay, incomeTax, contributions, otherDeductions };
}
