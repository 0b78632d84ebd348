import { defineMessages } from '@/locales/message';

export const messages = defineMessages('mortgageRenewal', {
  balance: { en: 'Balance at renewal', fr: 'Solde au renouvellement' },
  currentPaymentHelp: {
    en: 'Leave blank to work it out from your current rate.',
    fr: 'Laissez vide pour le calculer d’après votre taux actuel.',
  },
  higher: { en: 'You will pay %{amount} more each payment.', fr: 'Vous paierez %{amount} de plus par versement.' },
  lower: { en: 'You will pay %{amount} less each payment.', fr: 'Vous paierez %{amount} de moins par versement.' },
  unchanged: { en: 'Your payment stays the same.', fr: 'Votre versement reste le même.' },
  yearlyChange: { en: 'Yearly change', fr: 'Écart par année' },
  stressTestAssumption: {
    en: 'There is no stress test to renew or switch lenders, if you borrow no more and don’t lengthen the amortization.',
    fr: 'Aucun test de résistance n’est exigé pour renouveler ou changer de prêteur, si vous n’empruntez pas davantage et n’allongez pas l’amortissement.',
  },
});
