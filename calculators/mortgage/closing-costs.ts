import {
  defineCalculator,
  defineInputs,
  type Line,
  provinceInput,
  rejectInput,
  type ValuesOf,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, getRatio, subtractCents, toDollars } from '@/engine/money';
import { calculateClosing, ESTIMATED_SERVICE_FEES } from '@/engine/mortgage/closing';
import { calculatePaymentPlan } from '@/engine/mortgage/repayment';
import { asDate, asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/closing-costs';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { reportMessages } from '@/locales/report';

import {
  createClosingBadge,
  createDownPaymentLine,
  createFinancingLines,
  createPremiumTaxLine,
} from './shared/financing-report';
import { createLink } from './shared/links';
import { amortizationInput, getCompounding, rateInput, rateTypeInputs } from './shared/loan-inputs';
import { buyerInput, buyerInputs, priceInputs, resolvePurchase, validatePurchase } from './shared/purchase-inputs';
import { createPaymentLine } from './shared/repayment-report';
import { localityInputs, transferDetailInputs } from './shared/transfer-inputs';
import {
  createQuebecCreditLine,
  createTransferLines,
  createTransferNotices,
  listTransferAssumptions,
} from './shared/transfer-report';

const COST_KEYS = ['legalFees', 'titleInsurance', 'inspection', 'adjustments', 'otherCosts'] as const;
const costInput = { type: 'money', group: messages.feesGroup } as const;
const { mortgageGroup } = messages;
const group = reportMessages.moreOptions;

const inputs = defineInputs({
  ...priceInputs,
  province: provinceInput,
  ...localityInputs,
  buyer: buyerInput,
  legalFees: { ...costInput, label: messages.legalFees, default: toDollars(ESTIMATED_SERVICE_FEES.legalFees) },
  titleInsurance: {
    ...costInput,
    label: messages.titleInsurance,
    default: toDollars(ESTIMATED_SERVICE_FEES.titleInsurance),
    halfWidth: true,
  },
  inspection: {
    ...costInput,
    label: messages.inspection,
    default: toDollars(ESTIMATED_SERVICE_FEES.inspection),
    halfWidth: true,
  },
  adjustments: { ...costInput, label: messages.adjustments, help: messages.adjustmentsHelp },
  otherCosts: { ...costInput, label: messages.otherCosts },
  deposit: { ...costInput, label: messages.deposit },
  rate: { type: 'percent', label: rateInput.label, nullable: true, halfWidth: true, group: mortgageGroup },
  amortizationYears: { ...amortizationInput, group: mortgageGroup },
  rateType: { ...rateTypeInputs.rateType, group: mortgageGroup },
  variableCompounding: { ...rateTypeInputs.variableCompounding, group: mortgageGroup },
  closingDate: { ...buyerInputs.closingDate, group },
  newBuild: { ...buyerInputs.newBuild, group },
  borrowedDownPayment: { ...buyerInputs.borrowedDownPayment, group },
  ...transferDetailInputs,
});

export const closingCosts = defineCalculator({
  id: 'closing-costs',
  inputs,
  compute(values, { today }) {
    const purchase = resolvePurchase(values, today);
    const rejection = validatePurchase(purchase);
    if (rejection) return rejection;
    if (values.deposit > purchase.downPayment)
      return rejectInput('deposit', messages.depositTooLarge({ max: asShortMoney(purchase.downPayment) }));

    const closing = calculateClosing(
      purchase,
      COST_KEYS.map((key) => values[key]),
    );
    const { financing, transferCosts } = closing;
    const downPaymentLine = createDownPaymentLine(purchase);
    const costsLine = createMoneyLine(purchaseMessages, 'closingCosts', closing.closingCosts);
    const cashLine = createMoneyLine(messages, 'cashToClose', subtractCents(closing.cashNeeded, values.deposit), {
      role: 'total',
    });
    const depositLine = createMoneyLine(messages, 'deposit', values.deposit, { role: 'subtract', hideWhenZero: true });
    const creditLines: Line[] = transferCosts.quebecCredit
      ? [{ ...createQuebecCreditLine(transferCosts.quebecCredit), role: 'info' }]
      : [];
    const costLines = [
      ...createTransferLines(purchase, transferCosts),
      createPremiumTaxLine(financing, closing.premiumTax),
      ...COST_KEYS.map((key) => ({ key, label: messages[key], figure: asMoney(values[key]), hideWhenZero: true })),
    ];

    return {
      headline: cashLine,
      summary: messages.summary({ share: asPercent(getRatio(closing.closingCosts, values.price), { maxDecimals: 1 }) }),
      sideFigures: [downPaymentLine, costsLine],
      badge: createClosingBadge(purchase.closingDate),
      notices: createTransferNotices(purchase, transferCosts),
      sections: [
        { title: purchaseMessages.closingCosts, lines: [...costLines, { ...costsLine, role: 'total' }] },
        {
          title: purchaseMessages.cashNeeded,
          lines: [downPaymentLine, costsLine, depositLine, cashLine, ...creditLines],
        },
        {
          title: purchaseMessages.financing,
          lines: [...createFinancingLines(purchase, financing), ...createPaymentLines(values, financing.principal)],
        },
      ],
      links: [
        createLink('mortgage-payment', values),
        ...(values.newBuild ? [createLink('new-home-rebate', values)] : []),
      ],
      assumptions: [messages.feesAssumption, ...listTransferAssumptions(purchase, transferCosts)],
      estimatedInputs: { closingDate: asDate(purchase.closingDate) },
    };
  },
});

function createPaymentLines(values: ValuesOf<typeof inputs>, principal: Cents): Line[] {
  const { rate, amortizationYears } = values;
  if (rate === null) return [];
  const plan = calculatePaymentPlan({ principal, rate, amortizationYears, compounding: getCompounding(values) });
  return [createPaymentLine(plan)];
}
