import {
  createOptions,
  createRateStep,
  defineCalculator,
  type Line,
  type Notice,
  provinceInput,
} from '@/calculators/model';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { clampDate } from '@/engine/dates';
import { subtractCents } from '@/engine/money';
import { calculateNewHomeCost, findPriceBeforeTax, type NewHomeRebate } from '@/engine/mortgage/new-home-rebates';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/new-home-rebate';
import { transferMessages } from '@/locales/calculators/mortgage/transfer';
import { reportMessages } from '@/locales/report';
import { newHomeRebateTable } from '@/rates/new-home-rebates';
import { isProvisional } from '@/rates/provenance';

import { createLink } from './shared/links';
import { buyerInput, priceInputs } from './shared/purchase-inputs';
import { createReliefLimitSteps } from './shared/transfer-report';

const { agreementDates } = newHomeRebateTable;

export const newHomeRebate = defineCalculator({
  id: 'new-home-rebate',
  inputs: {
    price: { ...priceInputs.price, example: 350_000 },
    priceBasis: {
      type: 'choice',
      label: messages.priceBasis,
      help: messages.priceBasisHelp,
      options: createOptions(['beforeTax', 'allIn'], messages),
      default: 'beforeTax',
    },
    province: provinceInput,
    buyer: buyerInput,
    agreementDate: { type: 'date', label: messages.agreementDate, min: agreementDates.from, max: agreementDates.to },
  },
  compute(values, { today }) {
    const agreementDate = values.agreementDate ?? clampDate(today, agreementDates.from, agreementDates.to);
    const agreement = { province: values.province, buyer: values.buyer, agreementDate };
    const price = values.priceBasis === 'allIn' ? findPriceBeforeTax(values.price, agreement) : values.price;
    const { purchase, rebates, totalRebates, netPrice } = calculateNewHomeCost(price, agreement);
    const lines: Line[] = [
      { key: 'priceBeforeTax', label: messages.priceBeforeTax, figure: asMoney(price) },
      ...createSalesTaxLines(purchase, values.province),
      ...rebates.map(createRebateLine),
      { key: 'netPrice', label: messages.netPrice, figure: asMoney(netPrice), role: 'total' },
    ];
    return {
      headline: { key: 'rebates', label: messages.rebates, figure: asMoney(totalRebates) },
      summary: messages.summary({ amount: asShortMoney(netPrice) }),
      sideFigures: [
        { key: 'salesTax', label: messages.salesTax, figure: asMoney(purchase.totalTax) },
        { key: 'netTax', label: messages.netTax, figure: asMoney(subtractCents(purchase.totalTax, totalRebates)) },
      ],
      badge: messages.badge({ date: asDate(agreementDate, 'short') }),
      notices: rebates
        .filter(usesProvisionalFigures)
        .map(({ program }): Notice => ({
          tone: 'info',
          message: messages.provisionalNotice({ rebate: messages[program] }),
        })),
      sections: [{ title: reportMessages.breakdown, lines }],
      links: [
        createLink('mortgage-payment', values, { price: netPrice, newBuild: true }),
        createLink('land-transfer-tax', values, { price, newBuild: true }),
      ],
      assumptions: [messages.assumption, ...(values.province === 'NS' ? [messages.novaScotiaAssumption] : [])],
      estimatedInputs: { agreementDate: asDate(agreementDate) },
    };
  },
});

function usesProvisionalFigures({ program, relief, amount }: NewHomeRebate): boolean {
  const isPhasedOutPayment = program === 'ontarioPayment' && relief.factor < 1;
  return amount > 0 && isProvisional(newHomeRebateTable[isPhasedOutPayment ? 'ontarioPaymentPhaseOut' : program]);
}

function createRebateLine({ program, share, tax, relief, offset, amount }: NewHomeRebate): Line {
  const steps = [
    share < 1
      ? createRateStep(share, tax, relief.eligibleTax)
      : { label: transferMessages.eligibleTax, figure: asMoney(tax) },
    ...createReliefLimitSteps(relief),
    ...(offset > 0 ? [{ label: messages.offset, figure: asMoney(offset) }] : []),
  ];
  return {
    key: `${program}Rebate`,
    label: messages[program],
    figure: asMoney(amount),
    role: 'subtract',
    working: { steps },
  };
}
