import { defineCalculator, type LabelledFigure, type Line, provinceInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, getRatio, subtractCents } from '@/engine/money';
import { calculateTransferCosts, type TransferCosts } from '@/engine/mortgage/closing';
import { REGISTRATION_FEE_PROVINCES } from '@/engine/mortgage/registration-fees';
import { asDate, asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/land-transfer-tax';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import { inProvince } from '@/locales/province-phrases';
import { reportMessages } from '@/locales/report';

import { createClosingBadge } from './shared/financing-report';
import { createLink } from './shared/links';
import { buyerInput, closingDateInput, newBuildInput, priceInputs, resolveClosingDate } from './shared/purchase-inputs';
import { localityInputs, transferDetailInputs } from './shared/transfer-inputs';
import {
  createQuebecCreditLine,
  createTransferLines,
  createTransferNotices,
  listTransferAssumptions,
} from './shared/transfer-report';

export const landTransferTax = defineCalculator({
  id: 'land-transfer-tax',
  inputs: {
    price: priceInputs.price,
    province: provinceInput,
    ...localityInputs,
    buyer: { ...buyerInput, showWhen: { province: ['BC', 'ON', 'PE', 'QC'] } },
    newBuild: { ...newBuildInput, showWhen: { province: 'BC' } },
    mortgageAmount: {
      type: 'money',
      label: repaymentMessages.principal,
      help: messages.mortgageAmountHelp,
      showWhen: { province: REGISTRATION_FEE_PROVINCES },
    },
    closingDate: { ...closingDateInput, group: reportMessages.moreOptions },
    ...transferDetailInputs,
  },
  compute(values, { today }) {
    const transfer = { ...values, closingDate: resolveClosingDate(values.closingDate, today) };
    const costs = calculateTransferCosts(transfer);
    const totalLine = createMoneyLine(messages, 'total', costs.total, { role: 'total' });
    return {
      headline: totalLine,
      summary:
        costs.taxes.length > 0
          ? messages.summary({ share: asPercent(getRatio(costs.total, values.price)) })
          : messages.feesOnlySummary({ inProvince: inProvince[values.province] }),
      sideFigures: createSideFigures(costs, values.nonResident),
      badge: createClosingBadge(transfer.closingDate),
      notices: createTransferNotices(transfer, costs),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [...createTransferLines(transfer, costs), totalLine, ...createCreditLines(costs)],
        },
      ],
      links: [createLink('closing-costs', values), createLink('mortgage-payment', values)],
      assumptions: listTransferAssumptions(transfer, costs),
      estimatedInputs: { closingDate: asDate(transfer.closingDate) },
    };
  },
});

function createSideFigures(costs: TransferCosts, isNonResident: boolean): LabelledFigure[] {
  const createFigure = (key: 'transferTax' | 'rebates' | 'nonResidentTax' | 'fees', amount: Cents) => ({
    key,
    label: messages[key],
    figure: asShortMoney(amount),
  });
  const figures = [createFigure('transferTax', costs.totalTax), createFigure('rebates', costs.totalRebates)];
  if (isNonResident) return [...figures, createFigure('nonResidentTax', costs.totalNonResidentTax)];
  return costs.totalFees > 0 ? [...figures, createFigure('fees', costs.totalFees)] : figures;
}

function createCreditLines({ quebecCredit, total }: TransferCosts): Line[] {
  if (!quebecCredit) return [];
  return [
    { ...createQuebecCreditLine(quebecCredit), role: 'subtract' },
    createMoneyLine(messages, 'netCost', subtractCents(total, quebecCredit.amount), { role: 'total' }),
  ];
}
