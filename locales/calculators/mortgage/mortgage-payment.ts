import { defineMessages } from '@/locales/message';

export const messages = defineMessages('mortgagePayment', {
  basis: { en: 'Start from', fr: 'Point de départ' },
  price: { en: 'Home price', fr: 'Prix d’achat' },
  loan: { en: 'Loan amount', fr: 'Montant du prêt' },
  lumpSumYear: { en: 'Paid after', fr: 'Versée après' },
  lumpSumTooLate: {
    en: 'The mortgage ends after %{years}. Choose an earlier year.',
    fr: 'Le prêt prend fin après %{years}. Choisissez une année plus proche.',
  },
  summary: {
    en: 'For a mortgage of %{principal} over %{duration}.',
    fr: 'Pour un prêt de %{principal} sur %{duration}.',
  },
  noPremium: { en: 'None', fr: 'Aucune' },
  triggerRate: { en: 'Trigger rate', fr: 'Taux de déclenchement' },
  triggerRateNote: {
    en: 'If your payment stays fixed, it covers only interest at this rate',
    fr: 'À ce taux, un versement fixe ne couvre plus que les intérêts',
  },
  asAnnualRate: { en: '%{payment} ÷ %{principal}, as a yearly rate', fr: '%{payment} ÷ %{principal}, en taux annuel' },
  frequencies: { en: 'Frequencies side by side', fr: 'Comparaison des fréquences' },
  frequency: { en: 'Frequency', fr: 'Fréquence' },
  years: { en: 'Years', fr: 'Ans' },
});
