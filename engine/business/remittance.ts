import { addCents, type Cents, multiplyCents } from '../money';
import { sumAmounts } from '../money';
import { calculateEmployerShares, type Paycheque } from '../payroll';

type RemittedItem = 'federalTax' | 'provincialTax' | 'cpp' | 'ei' | 'qpip' | 'healthFund' | 'territorialPayrollTax';

export interface Remittance {
  recipient: 'cra' | 'revenuQuebec' | 'territory';
  items: { item: RemittedItem; amount: Cents }[];
  amount: Cents;
}

/** What the employer sends to each government for one cheque: the amounts withheld, plus its own shares. */
export function calculateRemittances(cheque: Paycheque, healthFundRate: number): Remittance[] {
  const { cpp, cpp2, ei, qpip } = cheque.contributions;
  const employer = calculateEmployerShares(cheque);
  const amounts: Record<RemittedItem, Cents> = {
    federalTax: cheque.federalTax.amount,
    provincialTax: cheque.provincialTax.amount,
    cpp: addCents(cpp.amount, cpp2.amount, employer.cpp, employer.cpp2),
    ei: addCents(ei.amount, employer.ei),
    qpip: addCents(qpip.amount, employer.qpip),
    healthFund: multiplyCents(cheque.grossPay, healthFundRate),
    territorialPayrollTax: cheque.payrollTax.amount,
  };
  const createRemittance = (recipient: Remittance['recipient'], itemNames: RemittedItem[]): Remittance => {
    const items = itemNames.map((item) => ({ item, amount: amounts[item] }));
    return { recipient, items, amount: sumAmounts(items) };
  };

  const remittances =
    cheque.input.province === 'QC'
      ? [
          createRemittance('cra', ['federalTax', 'ei']),
          createRemittance('revenuQuebec', ['provincialTax', 'cpp', 'qpip', 'healthFund']),
        ]
      : [
          createRemittance('cra', ['federalTax', 'provincialTax', 'cpp', 'ei']),
          createRemittance('territory', ['territorialPayrollTax']),
        ];
  return remittances.filter(({ amount }) => amount > 0);
}
