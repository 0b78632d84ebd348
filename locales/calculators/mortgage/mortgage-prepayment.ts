import { defineMessages } from '@/locales/message';

export const messages = defineMessages('mortgagePrepayment', {
  lumpSumHelp: { en: 'Paid with your next payment.', fr: 'Payée avec votre prochain versement.' },
  regularPayment: { en: 'Regular payment', fr: 'Versement de base' },
  summary: {
    en: 'You are mortgage-free in %{after} instead of %{before}.',
    fr: 'Votre prêt est remboursé en %{after} au lieu de %{before}.',
  },
  sameEndSummary: {
    en: 'The mortgage still takes %{duration}. Prepay more to end it sooner.',
    fr: 'Le prêt dure toujours %{duration}. Versez davantage pour le rembourser plus tôt.',
  },
});
