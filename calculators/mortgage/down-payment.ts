import { defineCalculator, type Table } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, getRatio, multiplyCents, toCents } from '@/engine/money';
import {
  calculateFinancing,
  calculateMinimumDownPayment,
  calculateUninsuredDownPayment,
  isInsurablePrice,
  type Purchase,
} from '@/engine/mortgage/financing';
import { calculatePaymentPlan } from '@/engine/mortgage/repayment';
import { asDuration, asMoney, asPercent, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/down-payment';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { createFinancingLines, createMinimumDownLine } from './shared/financing-report';
import { createLink } from './shared/links';
import { rateInput } from './shared/loan-inputs';
import { priceInputs } from './shared/purchase-inputs';

const COMPARED_SHARES = [0.1, 0.15, 0.2, 0.25];
const { priceLimit, maxAmortizationYears: amortizationYears } = mortgageRulesTable.insured;

export const downPayment = defineCalculator({
  id: 'down-payment',
  inputs: {
    price: priceInputs.price,
    // A default, because the minimum must not wait for a rate that only the comparison uses.
    rate: { type: 'percent', label: rateInput.label, default: rateInput.example },
  },
  compute(values) {
    const { price, rate } = values;
    const minimum = calculateMinimumDownPayment(price).amount;
    const uninsuredDown = calculateUninsuredDownPayment(price);
    const purchase = createStandardPurchase(price, minimum);
    const share = asPercent(getRatio(minimum, price), { maxDecimals: 2 });
    const minimumDownValues = { ...values, downPayment: { mode: 'amount', value: minimum } } as const;
    return {
      headline: { ...createMinimumDownLine(price), label: messages.minimum },
      summary: isInsurablePrice(price)
        ? messages.summary({ share, amount: asShortMoney(uninsuredDown) })
        : purchaseMessages.uninsurable({
            limit: asShortMoney(toCents(priceLimit)),
            rate: share,
            minimum: asShortMoney(minimum),
          }),
      sections: [
        {
          title: purchaseMessages.downPayment,
          lines: [
            createMinimumDownLine(price),
            createMoneyLine(messages, 'uninsuredDown', uninsuredDown, { role: 'info' }),
          ],
        },
        { title: messages.withMinimum, lines: createFinancingLines(purchase, calculateFinancing(purchase)) },
      ],
      links: [
        createLink('mortgage-payment', minimumDownValues),
        createLink('closing-costs', minimumDownValues),
        { calculatorId: 'fhsa', values: {} },
        { calculatorId: 'home-buyers-plan', values: {} },
      ],
      assumptions: [purchaseMessages.ownerOccupiedAssumption],
      buildTables: () => [createOptionsTable(price, minimum, rate)],
    };
  },
});

function createStandardPurchase(price: Cents, amount: Cents): Purchase {
  return {
    price,
    downPayment: amount,
    amortizationYears,
    buyer: 'repeat',
    newBuild: false,
    borrowedDownPayment: false,
  };
}

function createOptionsTable(price: Cents, minimum: Cents, rate: number): Table {
  const largerAmounts = COMPARED_SHARES.map((share) => multiplyCents(price, share)).filter(
    (amount) => amount > minimum,
  );
  const rows = [minimum, ...largerAmounts].map((amount) => {
    const { premium, principal } = calculateFinancing(createStandardPurchase(price, amount));
    const { payment } = calculatePaymentPlan({ principal, rate, amortizationYears });
    return {
      label: asPercent(getRatio(amount, price), { maxDecimals: 1 }),
      cells: [amount, premium, payment].map((cents) => asMoney(cents, { decimals: 0 })),
      highlighted: amount === minimum,
    };
  });
  return {
    title: messages.options,
    headings: [messages.share, messages.amount, purchaseMessages.shortPremium, messages.perMonth],
    rows,
    note: messages.optionsNote({ rate: asRate(rate), years: asDuration(amortizationYears, 'years') }),
  };
}
