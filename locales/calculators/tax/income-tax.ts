import { defineMessages } from '@/locales/message';

export const messages = defineMessages('incomeTax', {
  totalTax: { en: 'Total income tax', fr: 'Impôt total' },
  summary: {
    en: 'You keep %{amount} after tax, %{contributions}.',
    fr: 'Il vous reste %{amount} après impôt, %{contributions}.',
  },
  summaryWithoutEi: {
    en: 'You keep %{amount} after tax and contributions.',
    fr: 'Il vous reste %{amount} après impôt et cotisations.',
  },
  summaryWithoutContributions: { en: 'You keep %{amount} after tax.', fr: 'Il vous reste %{amount} après impôt.' },
  summaryWithCredits: {
    en: 'You keep %{amount}, including %{credits} of refundable credits.',
    fr: 'Il vous reste %{amount}, dont %{credits} de crédits remboursables.',
  },
  lossSummary: {
    en: 'Your losses are larger than your income this year.',
    fr: 'Vos pertes dépassent vos revenus de l’année.',
  },
  averageRate: { en: 'Average rate', fr: 'Taux moyen' },
  marginalRate: { en: 'Marginal rate', fr: 'Taux marginal' },
  marginalRateNote: {
    en: 'On your next dollar of ordinary income',
    fr: 'Sur votre prochain dollar de revenu ordinaire',
  },
  leftOutOfRate: { en: '%{levy}, on top of this rate', fr: '%{levy}, en plus de ce taux' },
  whatYouKeep: { en: 'What you keep', fr: 'Ce qu’il vous reste' },
  cashIncome: { en: 'Income received', fr: 'Revenus reçus' },
  afterTaxIncome: { en: 'After-tax income', fr: 'Revenu après impôt' },
  whereItGoes: { en: 'Where it goes', fr: 'Où va votre revenu' },
  youKeep: { en: 'You keep', fr: 'Il vous reste' },
  kept: { en: 'kept', fr: 'pour vous' },
  otherLevies: { en: 'Other levies', fr: 'Autres prélèvements' },
  allProvinces: { en: 'All provinces', fr: 'Toutes les provinces' },
  singleAssumption: {
    en: 'For one person with no spouse or children, living in Canada all year. The tax refund calculator covers families, pensions and other credits.',
    fr: 'Pour une personne sans conjoint ni enfant, qui réside au Canada toute l’année. Le calculateur de remboursement d’impôt traite des familles, des pensions et des autres crédits.',
  },
  quebecAssumption: {
    en: 'Leaves out Quebec’s drug insurance premium and living-alone amount.',
    fr: 'La prime d’assurance médicaments du Québec et le montant pour personne vivant seule sont exclus.',
  },
  workersBenefitAssumption: {
    en: 'The Canada Workers Benefit is an estimate, from provisional amounts.',
    fr: 'L’Allocation canadienne pour les travailleurs est estimée à partir de montants provisoires.',
  },
});
