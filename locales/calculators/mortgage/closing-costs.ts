import { defineMessages } from '@/locales/message';

export const messages = defineMessages('closingCosts', {
  feesGroup: { en: 'Fees and deposit', fr: 'Honoraires et acompte' },
  legalFees: { en: 'Lawyer or notary', fr: 'Notaire ou avocat' },
  titleInsurance: { en: 'Title insurance', fr: 'Assurance titres' },
  inspection: { en: 'Inspection', fr: 'Inspection' },
  adjustments: { en: 'Adjustments', fr: 'Ajustements' },
  adjustmentsHelp: {
    en: 'Property tax or fees the seller paid in advance.',
    fr: 'Impôt foncier ou frais que le vendeur a payés d’avance.',
  },
  otherCosts: { en: 'Appraisal, moving and other', fr: 'Évaluation, déménagement et autres' },
  deposit: { en: 'Deposit already paid', fr: 'Acompte déjà versé' },
  depositTooLarge: {
    en: 'The deposit is part of the down payment, so it can’t exceed %{max}.',
    fr: 'L’acompte fait partie de la mise de fonds : il ne peut pas dépasser %{max}.',
  },
  mortgageGroup: { en: 'Mortgage', fr: 'Prêt hypothécaire' },
  cashToClose: { en: 'Cash to close', fr: 'Fonds à prévoir' },
  summary: {
    en: 'Closing costs add %{share} of the price to your down payment.',
    fr: 'Les frais de clôture ajoutent %{share} du prix à votre mise de fonds.',
  },
  feesAssumption: {
    en: 'Legal, title insurance and inspection fees start as typical prices. Replace them with your quotes, tax included.',
    fr: 'Les montants proposés pour les honoraires, l’assurance titres et l’inspection sont des prix habituels. Remplacez-les par ceux de vos soumissions, taxes comprises.',
  },
});
