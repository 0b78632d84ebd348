import { createOptions, createRateStep, defineCalculator, type Line, provinceInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createSalesTaxLines } from '@/calculators/shared/sales-tax-lines';
import { clampDate } from '@/engine/dates';
import { subtractCents } from '@/engine/money';
import {
  calculateNewHomeCost,
  findPriceBeforeTax,
  type NewHomeAgreement,
  type NewHomeRebate,
} from '@/engine/mortgage/new-home-rebates';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/new-home-rebate';
import { transferMessages } from '@/locales/calculators/mortgage/transfer';
import type { Message } from '@/locales/message';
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
      createMoneyLine(messages, 'priceBeforeTax', price),
      ...createSalesTaxLines(purchase, values.province),
      ...rebates.map(createRebateLine),
      createMoneyLine(messages, 'netPrice', netPrice, { role: 'total' }),
    ];
    return {
      headline: createMoneyLine(messages, 'rebates', totalRebates),
      summary: messages.summary({ amount: asShortMoney(netPrice) }),
      sideFigures: [
        createMoneyLine(messages, 'salesTax', purchase.totalTax),
        createMoneyLine(messages, 'netTax', subtractCents(purchase.totalTax, totalRebates)),
      ],
      badge: messages.badge({ date: asDate(agreementDate, 'short') }),
      notices: listNoticeMessages(agreement, rebates).map((message) => ({ tone: 'info', message })),
      sections: [{ title: reportMessages.breakdown, lines }],
      links: [
        createLink('mortgage-payment', values, { price: netPrice, newBuild: true }),
        createLink('land-transfer-tax', values, { price, newBuild: true }),
      ],
      assumptions: [messages.assumption],
      estimatedInputs: { agreementDate: asDate(agreementDate) },
    };
  },
});

function listNoticeMessages({ province, buyer }: NewHomeAgreement, rebates: readonly NewHomeRebate[]): Message[] {
  return [
    ...rebates
      .filter(usesProvisionalFigures)
      .map(({ program }) => messages.provisionalNotice({ rebate: messages[program] })),
    ...(province === 'SK' ? [messages.saskatchewanNotice] : []),
    ...(province === 'NS' && buyer === 'notRecentOwner' ? [messages.novaScotiaNotice] : []),
  ];
}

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
