import { createBracketSteps, createRateStep, type Line, type Notice, type WorkingStep } from '@/calculators/model';
import type { Closing, TransferCosts } from '@/engine/mortgage/closing';
import { type QuebecCredit, usesEarlierCityThresholds } from '@/engine/mortgage/quebec-transfer-duty';
import { REGISTRATION_FEE_PROVINCES } from '@/engine/mortgage/registration-fees';
import type { Relief } from '@/engine/mortgage/rule-tables';
import type { Levy, Transfer, TransferRebate } from '@/engine/mortgage/transfer-tax';
import { asDate, asMoney, asRate } from '@/lib/figure';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { transferMessages as messages } from '@/locales/calculators/mortgage/transfer';
import type { Message } from '@/locales/message';
import { inProvince } from '@/locales/province-phrases';
import { landTransferTable } from '@/rates/land-transfer';

/** The steps that take a relief from its eligible tax to its amount. */
export function createReliefLimitSteps({ eligibleTax, fullAmount, factor, amount }: Relief): WorkingStep[] {
  return [
    ...(fullAmount < eligibleTax ? [{ label: messages.reliefMax, figure: asMoney(fullAmount) }] : []),
    ...(factor < 1 ? [createRateStep(factor, fullAmount, amount)] : []),
  ];
}

function createLevyLine({ kind, slices, amount }: Levy): Line {
  return { key: kind, label: messages[kind], figure: asMoney(amount), working: { steps: createBracketSteps(slices) } };
}

function createRebateLine(rebate: TransferRebate): Line {
  const steps = [
    { label: messages.eligibleTax, figure: asMoney(rebate.eligibleTax) },
    ...createReliefLimitSteps(rebate),
  ];
  return {
    key: rebate.kind,
    label: messages[rebate.kind],
    figure: asMoney(rebate.amount),
    role: 'subtract',
    hideWhenZero: true,
    working: { steps },
  };
}

export function createTransferLines({ province }: Transfer, costs: TransferCosts): Line[] {
  return [
    ...costs.taxes.map((tax) => ({
      ...createLevyLine(tax),
      note: province === 'QC' ? messages.billedLater : undefined,
    })),
    ...costs.rebates.map(createRebateLine),
    ...costs.nonResidentTaxes.map(createLevyLine),
    ...costs.fees.map(({ kind, amount }) => ({
      key: kind,
      label: messages[kind],
      figure: asMoney(amount),
      hideWhenZero: true,
    })),
  ];
}

export function createQuebecCreditLine({ slices, reductionRate, excessValue, reduction, amount }: QuebecCredit): Line {
  const reductionStep = {
    label: messages.creditReduction({ rate: asRate(reductionRate), excess: asMoney(excessValue) }),
    figure: asMoney(reduction),
  };
  return {
    key: 'quebecCredit',
    label: messages.quebecCredit,
    note: messages.quebecCreditNote,
    figure: asMoney(amount),
    working: { steps: [...createBracketSteps(slices), ...(reduction > 0 ? [reductionStep] : [])] },
  };
}

/** Closing costs as one line, for calculators that estimate the service fees. */
export function createClosingCostsLine({ transferCosts, premiumTax, serviceFees, closingCosts }: Closing): Line {
  const steps = [
    { label: messages.transferCosts, figure: asMoney(transferCosts.total) },
    ...(premiumTax.amount > 0 ? [{ label: purchaseMessages.premiumTax, figure: asMoney(premiumTax.amount) }] : []),
    { label: messages.typicalFees, figure: asMoney(serviceFees) },
  ];
  return {
    key: 'closingCosts',
    label: purchaseMessages.closingCosts,
    figure: asMoney(closingCosts),
    working: { steps },
  };
}

export function createTransferNotices(transfer: Transfer, costs: TransferCosts): Notice[] {
  const { province, buyer, nonResident } = transfer;
  const notices: Notice[] = [];
  if (usesEarlierCityThresholds(transfer)) {
    notices.push({ tone: 'info', message: messages.earlierThresholds({ year: landTransferTable.taxYear }) });
  }
  if (buyer === 'notRecentOwner' && costs.rebates.length > 0 && costs.totalRebates === 0) {
    notices.push({ tone: 'info', message: messages.lifetimeTestNotMet({ inProvince: inProvince[province] }) });
  }
  if (costs.rebates.some(({ kind, factor }) => kind === 'municipalRebate' && factor > 0 && factor < 1)) {
    notices.push({ tone: 'info', message: messages.proratedTorontoRebate });
  }
  if (nonResident && province !== 'NS') {
    notices.push({
      tone: 'warning',
      message: messages.foreignBuyerBan({ date: asDate(landTransferTable.foreignBuyerBan.scheduledEnd) }),
    });
  }
  return notices;
}

export function listTransferAssumptions({ province }: Transfer, costs: TransferCosts): Message[] {
  return [
    messages.residentialAssumption,
    ...(costs.totalRebates > 0 ? [messages.rebateAssumption] : []),
    ...(REGISTRATION_FEE_PROVINCES.includes(province)
      ? []
      : [messages.registrationAssumption({ inProvince: inProvince[province] })]),
    ...(province === 'NU' ? [messages.nunavutAssumption] : []),
  ];
}
