import { defineCalculator, type LabelledFigure, rejectInput, type Section } from '@/calculators/model';
import { calculateApr, calculateTermLoan, type TermLoan, type TermLoanTerms } from '@/engine/loans/term-loan';
import { addCents, type Cents, subtractCents } from '@/engine/money';
import { asMoney, asPercent, asText } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/loan-comparison';
import { loanMessages, paymentLabels } from '@/locales/calculators/loans/shared';

import { amountBorrowedInput } from './shared/loan-inputs';
import { createCriminalRateNotices } from './shared/loan-report';

type OfferLetter = 'A' | 'B';

interface Offer extends TermLoan {
  letter: OfferLetter;
  fees: Cents;
  cost: Cents;
  apr: number;
}

function createOfferInputs(letter: OfferLetter) {
  return {
    rate: { type: 'percent', label: messages.rate({ letter }), halfWidth: true },
    term: {
      type: 'integer',
      unit: 'months',
      label: messages.term({ letter }),
      default: 60,
      min: 1,
      max: 360,
      halfWidth: true,
    },
    fees: { type: 'money', label: messages.fees({ letter }) },
  } as const;
}

const inputsA = createOfferInputs('A');
const inputsB = createOfferInputs('B');

export const loanComparison = defineCalculator({
  id: 'loan-comparison',
  inputs: {
    amount: amountBorrowedInput,
    rateA: { ...inputsA.rate, example: 9.5 },
    termMonthsA: inputsA.term,
    feesA: inputsA.fees,
    rateB: { ...inputsB.rate, example: 8.5 },
    termMonthsB: inputsB.term,
    feesB: inputsB.fees,
  },
  compute({ amount, rateA, termMonthsA, feesA, rateB, termMonthsB, feesB }) {
    const offerA = priceOffer('A', { principal: amount, annualRate: rateA, termMonths: termMonthsA }, feesA);
    const offerB = priceOffer('B', { principal: amount, annualRate: rateB, termMonths: termMonthsB }, feesB);
    if (!offerA || !offerB) return rejectInput(offerA ? 'feesB' : 'feesA', messages.feesTooHigh);

    const offers = [offerA, offerB];
    const [cheaper, dearer] = offerA.cost <= offerB.cost ? [offerA, offerB] : [offerB, offerA];
    const savings = subtractCents(dearer.cost, cheaper.cost);
    const { letter } = cheaper;
    const isCheaperByTerm = savings > 0 && cheaper.apr > dearer.apr && cheaper.rows.length < dearer.rows.length;
    return {
      headline: {
        key: 'cheaperOffer',
        label: messages.cheaperOffer,
        figure: savings === 0 ? asText('tie', messages.tie) : asText(letter, messages.offer({ letter })),
      },
      summary: savings === 0 ? messages.tieSummary : messages.summary({ letter, savings: asMoney(savings) }),
      sideFigures: offers.map(createAprFigure),
      badge: null,
      notices: [
        ...createCriminalRateNotices(Math.max(offerA.apr, offerB.apr)),
        ...(isCheaperByTerm ? [{ tone: 'info', message: messages.shorterTermNotice({ letter }) } as const] : []),
      ],
      sections: offers.map(createOfferSection),
      assumptions: [messages.aprAssumption, messages.scheduleAssumption({ letter })],
      buildSchedule: () => ({ periodsPerYear: cheaper.periodsPerYear, rows: cheaper.rows }),
    };
  },
});

/** Null when the fees leave too little of the loan for an APR to exist. */
function priceOffer(letter: OfferLetter, terms: TermLoanTerms, fees: Cents): Offer | null {
  const loan = calculateTermLoan(terms);
  const apr = fees === 0 ? terms.annualRate : calculateApr(loan, subtractCents(terms.principal, fees));
  return apr === null ? null : { ...loan, letter, fees, apr, cost: addCents(loan.totalInterest, fees) };
}

function createAprFigure({ letter, apr }: Offer): LabelledFigure {
  return { key: `apr${letter}`, label: messages.apr({ letter }), figure: asPercent(apr) };
}

function createOfferSection({ letter, payment, totalInterest, fees, cost }: Offer): Section {
  return {
    title: messages.offer({ letter }),
    lines: [
      { key: `interest${letter}`, label: loanMessages.interest, figure: asMoney(totalInterest) },
      { key: `fees${letter}`, label: messages.upfrontFees, figure: asMoney(fees) },
      { key: `cost${letter}`, label: loanMessages.costOfBorrowing, figure: asMoney(cost), role: 'total' },
      { key: `payment${letter}`, label: paymentLabels.monthly, figure: asMoney(payment), role: 'info' },
    ],
  };
}
