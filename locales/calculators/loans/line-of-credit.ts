import { defineMessages } from '@/locales/message';

export const messages = defineMessages('lineOfCredit', {
  plan: { en: 'Plan by', fr: 'Planifier selon' },
  byPayment: { en: 'Payment', fr: 'Le versement' },
  byTerm: { en: 'Payoff time', fr: 'La durée' },
  margin: { en: 'Added to prime', fr: 'Majoration du taux' },
  marginHelp: { en: 'For “prime + 3%”, enter 3.', fr: 'Pour « taux préférentiel + 3 % », entrez 3.' },
  thisMonth: { en: 'This month', fr: 'Ce mois-ci' },
  interestOnlyPayment: { en: 'Interest-only payment', fr: 'Paiement des intérêts seulement' },
  interestOnlyNote: { en: 'Paying only this never lowers the balance', fr: 'Ce paiement ne réduit jamais le solde' },
  steadyPrimeAssumption: {
    en: 'Prime stays the same and you borrow nothing more.',
    fr: 'Le taux préférentiel ne change pas et vous n’empruntez rien de plus.',
  },
});
