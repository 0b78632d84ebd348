import { createOptions, defineCalculator, type Line, rejectInput, type WorkingStep } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { Cents } from '@/engine/money';
import { calculatePenalty, type EarlyRepayment, MORTGAGE_TYPES, type Penalty } from '@/engine/mortgage/penalty';
import { asDuration, asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/mortgage-penalty';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { createLink } from './shared/links';
import { balanceInput, monthsLeftInput, rateInput } from './shared/loan-inputs';

const { monthsOfInterest, rateDifferentialEndsAfterYears } = mortgageRulesTable.prepaymentCharge;
const hasDifferential = { mortgageType: 'fixed', isChargeCapped: false } as const;

export const mortgagePenalty = defineCalculator({
  id: 'mortgage-penalty',
  inputs: {
    mortgageType: {
      type: 'choice',
      label: messages.mortgageType,
      options: createOptions(MORTGAGE_TYPES, repaymentMessages),
      default: 'fixed',
    },
    balance: balanceInput,
    rate: rateInput,
    monthsLeft: { ...monthsLeftInput, showWhen: hasDifferential },
    method: {
      type: 'choice',
      label: messages.method,
      help: messages.methodHelp,
      options: createOptions(['standard', 'posted'], messages),
      default: 'standard',
      showWhen: hasDifferential,
    },
    lenderRate: {
      type: 'percent',
      label: messages.lenderRate,
      help: messages.lenderRateHelp,
      example: 4,
      showWhen: { ...hasDifferential, method: 'standard' },
    },
    postedRate: {
      type: 'percent',
      label: messages.postedRate,
      help: messages.lenderRateHelp,
      example: 6,
      showWhen: { ...hasDifferential, method: 'posted' },
    },
    postedRateAtSigning: {
      type: 'percent',
      label: messages.postedRateAtSigning,
      example: 7,
      showWhen: { ...hasDifferential, method: 'posted' },
    },
    privilege: {
      type: 'money',
      label: messages.privilege,
      help: messages.privilegeHelp,
      showWhen: { mortgageType: { not: ['open'] } },
      group: reportMessages.moreOptions,
    },
    isChargeCapped: {
      type: 'switch',
      label: messages.isChargeCapped({ years: asDuration(rateDifferentialEndsAfterYears, 'years') }),
      showWhen: { mortgageType: 'fixed' },
      group: reportMessages.moreOptions,
    },
  },
  compute(values) {
    const isPosted = values.method === 'posted';
    const discount = isPosted ? values.postedRateAtSigning - values.rate : 0;
    if (discount < 0)
      return rejectInput('postedRateAtSigning', messages.postedRateTooLow({ rate: asRate(values.rate) }));

    const repayment = { ...values, discount, lenderRate: isPosted ? values.postedRate : values.lenderRate };
    const penalty = calculatePenalty(repayment);
    const penaltyLine = createMoneyLine(messages, 'penalty', penalty.amount);
    const chargeLines = [createInterestLine(repayment, penalty), ...createDifferentialLines(repayment, penalty)];
    const balanceLine = createMoneyLine(messages, 'chargedBalance', penalty.chargedBalance, { role: 'info' });
    return {
      headline: penaltyLine,
      summary: describePenalty(repayment, penalty),
      sideFigures: penalty.differential ? chargeLines : [],
      badge: null,
      sections: [{ title: reportMessages.breakdown, lines: [balanceLine, ...chargeLines, penaltyLine] }],
      links: [
        createLink('refinance', values, {
          penalty: penalty.amount,
          monthsLeft: penalty.differential ? values.monthsLeft : null,
        }),
      ],
      assumptions: [messages.assumption],
    };
  },
});

function describePenalty({ mortgageType }: EarlyRepayment, { amount, interestCharge }: Penalty): Message {
  if (mortgageType === 'open') return messages.openSummary;
  return amount > interestCharge
    ? messages.differentialSummary
    : messages.interestSummary({ months: monthsOfInterest });
}

function createChargeStep(balance: Cents, rate: number, months: number, amount: Cents): WorkingStep {
  return {
    label: messages.chargeFormula({ balance: asShortMoney(balance), rate: asRate(rate), months }),
    figure: asMoney(amount),
  };
}

function createInterestLine({ rate }: EarlyRepayment, { chargedBalance, interestCharge }: Penalty): Line {
  return {
    key: 'interestCharge',
    label: messages.interestCharge({ months: monthsOfInterest }),
    figure: asMoney(interestCharge),
    role: 'info',
    working: { steps: [createChargeStep(chargedBalance, rate, monthsOfInterest, interestCharge)] },
  };
}

function createDifferentialLines(
  { rate, lenderRate, discount, monthsLeft }: EarlyRepayment,
  { chargedBalance, differential }: Penalty,
): Line[] {
  if (!differential) return [];
  const { comparisonRate, rateGap, amount } = differential;
  const comparisonLabel =
    discount > 0
      ? messages.lessDiscount({ rate: asRate(lenderRate), discount: asRate(discount) })
      : messages.comparisonRate;
  const steps = [
    { label: comparisonLabel, figure: asRate(comparisonRate) },
    {
      label: reportMessages.difference({ left: asRate(rate), right: asRate(comparisonRate) }),
      figure: asRate(rateGap),
    },
    createChargeStep(chargedBalance, rateGap, monthsLeft, amount),
  ];
  return [
    {
      key: 'rateDifferential',
      label: messages.rateDifferential,
      figure: asMoney(amount),
      role: 'info',
      working: { steps },
    },
  ];
}
