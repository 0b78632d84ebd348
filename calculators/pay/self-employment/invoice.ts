import { createRateStep, type Notice, type Section } from '@/calculators/model';
import { createWorkingOption, OPTIONAL_DEDUCTION } from '@/calculators/pay/shared/lines';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { multiplyCents, subtractCents, toCents } from '@/engine/money';
import { addSalesTax, getSalesTaxRates } from '@/engine/sales-tax';
import { asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/pay/self-employment';
import { salesTaxTable } from '@/rates/sales-tax';

import type { SelfEmploymentValues } from './inputs';

const SMALL_SUPPLIER_THRESHOLD = toCents(salesTaxTable.smallSupplier.threshold);

function isRegistrationRequired({ revenue, salesTaxStatus }: SelfEmploymentValues): boolean {
  return salesTaxStatus === 'ifRequired' && revenue > SMALL_SUPPLIER_THRESHOLD;
}

export function createRegistrationNotices(values: SelfEmploymentValues): Notice[] {
  if (!isRegistrationRequired(values)) return [];
  const taxes = values.province === 'QC' ? messages.gstAndQst : messages.gstOrHst;
  return [
    { tone: 'warning', message: messages.mustRegister({ taxes, threshold: asShortMoney(SMALL_SUPPLIER_THRESHOLD) }) },
  ];
}

export function createInvoiceSection(values: SelfEmploymentValues, setAsideShare: number): Section {
  const { invoice, province } = values;
  const allRates = getSalesTaxRates(province);
  // Whether PST applies depends on what is sold, not on GST registration.
  const valueAddedRates = allRates.filter(({ kind }) => kind !== 'pst');
  const chargesSalesTax = values.salesTaxStatus === 'registered' || isRegistrationRequired(values);
  const billed = addSalesTax(invoice, chargesSalesTax ? valueAddedRates : []);
  const setAside = multiplyCents(invoice, setAsideShare);
  return {
    title: messages.invoiceSection({ amount: asShortMoney(invoice) }),
    lines: [
      createMoneyLine(messages, 'invoice', invoice),
      ...createSalesTaxLines(billed, province),
      ...(chargesSalesTax ? [createMoneyLine(messages, 'invoiceTotal', billed.total, { role: 'total' })] : []),
      createMoneyLine(messages, 'salesTaxToRemit', billed.totalTax, OPTIONAL_DEDUCTION),
      createMoneyLine(messages, 'invoiceSetAside', setAside, {
        role: 'subtract',
        ...createWorkingOption(createRateStep(setAsideShare, invoice, setAside)),
      }),
      createMoneyLine(messages, 'invoiceKept', subtractCents(invoice, setAside), { role: 'total' }),
    ],
    note: valueAddedRates.length < allRates.length ? messages.provincialSalesTaxNote : undefined,
  };
}
