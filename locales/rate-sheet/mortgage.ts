import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateSheetMortgage', {
  minimumDownPayment: { en: 'Minimum down payment', fr: 'Mise de fonds minimale' },
  partOfPrice: { en: 'Part of the price', fr: 'Tranche du prix' },
  uninsuredNote: {
    en: 'From %{price}, insurance is unavailable and the minimum is %{rate} of the whole price.',
    fr: 'À partir de %{price}, l’assurance n’est pas offerte et le minimum est de %{rate} du prix total.',
  },
  insurance: { en: 'Mortgage insurance', fr: 'Assurance prêt hypothécaire' },
  premium: { en: 'Premium on a loan of up to %{ratio} of the price', fr: 'Prime, prêt d’au plus %{ratio} du prix' },
  surcharge: {
    en: 'Added for an amortization over %{years} years',
    fr: 'Surprime, amortissement de plus de %{years} ans',
  },
  premiumTax: { en: 'Tax on the premium from %{date}', fr: 'Taxe sur la prime au %{date}' },
  maxAmortization: { en: 'Longest amortization', fr: 'Amortissement maximal' },
  extendedAmortization: {
    en: 'Longest for a first home or a new build',
    fr: 'Maximum, premier achat ou habitation neuve',
  },
  stressTest: { en: 'Stress test', fr: 'Test de résistance' },
  buffer: { en: 'Added to the contract rate', fr: 'Ajout au taux du contrat' },
  floor: { en: 'Lowest qualifying rate', fr: 'Taux admissible minimal' },
  maxGds: { en: 'Highest housing costs to income (GDS)', fr: 'Part maximale du revenu pour le logement (ABD)' },
  maxTds: { en: 'Highest housing and debts to income (TDS)', fr: 'Part maximale du revenu avec les dettes (ATD)' },
});
