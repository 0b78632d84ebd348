import { defineMessages } from '@/locales/message';

export const messages = defineMessages('mortgageInsurance', {
  summary: {
    en: 'It is added to your mortgage, which comes to %{principal}.',
    fr: 'Elle s’ajoute à votre prêt, qui passe à %{principal}.',
  },
  uninsuredSummary: {
    en: 'With %{rate} down or more, you don’t need insurance.',
    fr: 'Avec une mise de fonds de %{rate} ou plus, l’assurance n’est pas exigée.',
  },
  premiumRate: { en: 'Premium rate', fr: 'Taux de prime' },
  tax: { en: 'Sales tax', fr: 'Taxe' },
  tiers: { en: 'Standard premium rates', fr: 'Taux de prime de base' },
  orMore: { en: '%{share} or more', fr: '%{share} ou plus' },
  tiersNote: {
    en: 'Add %{surcharge} for an amortization over %{years}.',
    fr: 'Ajoutez %{surcharge} pour un amortissement de plus de %{years}.',
  },
});
