import { createRateStep, defineCalculator, type Line, rejectInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { type Cents, minCents, multiplyCents, subtractCents } from '@/engine/money';
import { calculateHelocLimit, type HelocLimit } from '@/engine/mortgage/equity';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asDate, asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/mortgage/heloc';
import { purchaseMessages } from '@/locales/calculators/mortgage/purchase';
import { repaymentMessages } from '@/locales/calculators/mortgage/repayment';
import { reportMessages } from '@/locales/report';
import { loansTable } from '@/rates/loans';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { createQualifyingRateLine } from './shared/assessment-report';
import { balanceInput } from './shared/loan-inputs';
import { priceInputs } from './shared/purchase-inputs';

const { prime } = loansTable;

export const heloc = defineCalculator({
  id: 'heloc',
  inputs: {
    homeValue: { ...priceInputs.price, label: purchaseMessages.homeValue, example: 750_000 },
    balance: { ...balanceInput, min: 0 },
    rate: {
      type: 'percent',
      label: messages.rate,
      help: messages.rateHelp({ prime: asRate(prime.rate), date: asDate(prime.effectiveDate) }),
      example: 5.2,
    },
    amountDrawn: { type: 'money', label: messages.amountDrawn, nullable: true },
  },
  compute({ homeValue, balance, rate, amountDrawn }) {
    const helocLimit = calculateHelocLimit(homeValue, balance);
    const { limit, combinedCap } = helocLimit;
    const drawn = amountDrawn ?? limit;
    if (drawn > limit) {
      const figure = asShortMoney(limit);
      return rejectInput('amountDrawn', messages.overLimit({ limit: figure }), {
        label: purchaseMessages.useValue({ value: figure }),
        value: limit,
      });
    }

    const limitLine: Line = {
      key: 'limit',
      label: messages.limit,
      note: messages.limitNote,
      figure: asMoney(limit),
      role: 'info',
    };
    const interestLine = createInterestLine(drawn, rate);
    return {
      headline: limitLine,
      summary:
        limit > 0
          ? messages.summary({ amount: asShortMoney(drawn), payment: interestLine.figure })
          : messages.noRoomSummary({ amount: asShortMoney(combinedCap) }),
      sideFigures: [
        { key: 'equity', label: messages.equity, figure: asShortMoney(subtractCents(homeValue, balance)) },
        interestLine,
      ],
      badge: null,
      sections: [
        { title: reportMessages.breakdown, lines: [...createCapLines(homeValue, balance, helocLimit), limitLine] },
        { title: repaymentMessages.interest, lines: [interestLine, createQualifyingRateLine(rate)] },
      ],
      assumptions: [messages.assumption],
      estimatedInputs: { amountDrawn: asMoney(limit) },
    };
  },
});

function createCapLines(
  homeValue: Cents,
  balance: Cents,
  { combinedCap, combinedRoom, revolvingCap }: HelocLimit,
): Line[] {
  const { maxCombinedLoanToValue, maxRevolvingLoanToValue } = mortgageRulesTable.heloc;
  const createCapLine = (key: 'combinedCap' | 'revolvingCap', loanToValue: number, cap: Cents): Line => ({
    key,
    label: messages[key],
    figure: asMoney(cap),
    working: { steps: [createRateStep(loanToValue, homeValue, cap)], rateGroup: 'mortgageRules' },
  });
  return [
    createCapLine('combinedCap', maxCombinedLoanToValue, combinedCap),
    createMoneyLine(messages, 'usedByMortgage', minCents(balance, combinedCap), { role: 'subtract' }),
    createMoneyLine(messages, 'combinedRoom', combinedRoom, { role: 'total' }),
    { ...createCapLine('revolvingCap', maxRevolvingLoanToValue, revolvingCap), role: 'info' },
  ];
}

function createInterestLine(drawn: Cents, rate: number): Line {
  const figure = asMoney(multiplyCents(drawn, rate / MONTHS_PER_YEAR));
  const label = reportMessages.quotient({
    left: reportMessages.product({ left: asRate(rate), right: asMoney(drawn) }),
    right: MONTHS_PER_YEAR,
  });
  return { key: 'interestPayment', label: messages.interestPayment, figure, working: { steps: [{ label, figure }] } };
}
