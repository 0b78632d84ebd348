import { defineMessages } from '@/locales/message';

export const messages = defineMessages('capitalGains', {
  proceeds: { en: 'Sale price', fr: 'Prix de vente' },
  cost: { en: 'Adjusted cost base', fr: 'Prix de base rajusté' },
  costHelp: {
    en: 'What you paid, with purchase fees and improvements.',
    fr: 'Le prix payé, frais d’achat et améliorations compris.',
  },
  sellingCosts: { en: 'Selling costs', fr: 'Frais de vente' },
  sellingCostsHelp: { en: 'Commissions and legal fees.', fr: 'Commissions et frais juridiques.' },
  lossesAndExemption: { en: 'Losses and exemption', fr: 'Pertes et exonération' },
  currentLosses: { en: 'Other capital losses this year', fr: 'Autres pertes en capital de l’année' },
  earlierLosses: { en: 'Unused losses from other years', fr: 'Pertes inutilisées d’autres années' },
  earlierLossesHelp: {
    en: 'The full losses. Your notice of assessment shows only their deductible part.',
    fr: 'Le montant total des pertes. L’avis de cotisation n’en indique que la partie déductible.',
  },
  isExemptProperty: { en: 'Claim the lifetime exemption', fr: 'Demander l’exonération cumulative' },
  exemptionHelp: {
    en: 'Up to %{limit} of gains on qualified small business shares, or farm or fishing property.',
    fr: 'Jusqu’à %{limit} de gains sur des actions de petite entreprise ou des biens agricoles ou de pêche admissibles.',
  },
  exemptionUsed: { en: 'Gains already exempted', fr: 'Gains déjà exonérés' },
  tax: { en: 'Tax on the gain', fr: 'Impôt sur le gain' },
  summary: {
    en: '%{rate} of your %{gain} gain counts as income, on top of what you already earn.',
    fr: 'Votre gain de %{gain} s’ajoute à vos autres revenus dans une proportion de %{rate}.',
  },
  deductionSummary: {
    en: 'After the losses or exemption you claim, %{amount} is added to your taxable income.',
    fr: 'Après les pertes ou l’exonération demandées, votre revenu imposable augmente de %{amount}.',
  },
  noGainSummary: { en: 'There is no gain to tax.', fr: 'Il n’y a aucun gain à imposer.' },
  lossSummary: {
    en: 'You have a capital loss of %{loss}. It can offset gains of other years, but not other income.',
    fr: 'Vous avez une perte en capital de %{loss}. Elle peut réduire les gains d’autres années, mais pas vos autres revenus.',
  },
  capitalGain: { en: 'Capital gain', fr: 'Gain en capital' },
  gain: { en: 'Gain', fr: 'Gain' },
  taxablePart: { en: 'Taxable part', fr: 'Partie imposable' },
  taxableGain: { en: 'Taxable capital gain', fr: 'Gain en capital imposable' },
  addedIncome: { en: 'Added to taxable income', fr: 'Ajout au revenu imposable' },
  whereTheGainGoes: { en: 'Where the gain goes', fr: 'Répartition du gain' },
  scopeAssumption: {
    en: 'The property is held outside a registered account and is not your principal residence.',
    fr: 'Le bien est détenu hors d’un compte enregistré et n’est pas votre résidence principale.',
  },
  exemptionAssumption: {
    en: 'No past investment losses reduce your lifetime exemption.',
    fr: 'Aucune perte de placement antérieure ne réduit votre exonération cumulative.',
  },
});
