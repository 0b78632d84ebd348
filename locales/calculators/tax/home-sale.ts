import { defineMessages } from '@/locales/message';

export const messages = defineMessages('homeSale', {
  purchasePrice: { en: 'Purchase price', fr: 'Prix d’achat' },
  purchaseDate: { en: 'Purchase date', fr: 'Date d’achat' },
  saleDate: { en: 'Sale date', fr: 'Date de vente' },
  yearsDesignated: { en: 'Years as principal residence', fr: 'Années comme résidence principale' },
  yearsDesignatedHelp: {
    en: 'Calendar years, even partial ones. Leave blank for all of them.',
    fr: 'Années civiles, même incomplètes. Laissez vide pour les compter toutes.',
  },
  costsAndOwnership: { en: 'Costs and ownership', fr: 'Frais et part de propriété' },
  improvements: { en: 'Purchase costs and improvements', fr: 'Frais d’achat et améliorations' },
  improvementsHelp: {
    en: 'Land transfer tax, legal fees and major renovations, but not upkeep.',
    fr: 'Droits de mutation, frais juridiques et rénovations majeures, mais pas l’entretien.',
  },
  hasLifeEvent: { en: 'Sold because of a life event', fr: 'Vente due à un événement de la vie' },
  lifeEventHelp: {
    en: 'Such as a death, separation or job move. It matters if you owned the home under %{days} days.',
    fr: 'Décès, séparation ou mutation, par exemple. Utile si vous avez été propriétaire moins de %{days} jours.',
  },
  purchaseAfterSale: {
    en: 'The purchase can’t come after the sale.',
    fr: 'L’achat ne peut pas être postérieur à la vente.',
  },
  tooManyYears: {
    en: 'This can’t be more than the calendar years you owned the home (%{max}).',
    fr: 'Ce nombre ne peut pas dépasser celui des années civiles de propriété (%{max}).',
  },
  tax: { en: 'Tax on the sale', fr: 'Impôt sur la vente' },
  exemptSummary: {
    en: 'The whole gain is exempt, but you must still report the sale on your return.',
    fr: 'Tout le gain est exempté, mais vous devez quand même déclarer la vente.',
  },
  partialSummary: {
    en: 'The principal residence exemption covers %{share} of your gain.',
    fr: 'L’exemption pour résidence principale couvre %{share} de votre gain.',
  },
  notExemptSummary: {
    en: 'With no year as your principal residence, none of the gain is exempt.',
    fr: 'Sans année comme résidence principale, aucune partie du gain n’est exemptée.',
  },
  flippedSummary: {
    en: 'You owned the home under %{days} days, so the whole profit is taxed as business income.',
    fr: 'Vous avez été propriétaire moins de %{days} jours : tout le bénéfice est imposé comme un revenu d’entreprise.',
  },
  noGainSummary: {
    en: 'There is no gain to tax. A loss on a home you lived in is not deductible.',
    fr: 'Il n’y a aucun gain à imposer. La perte sur une habitation à usage personnel n’est pas déductible.',
  },
  laterYearNotice: {
    en: 'A sale in %{saleYear} is estimated with %{taxYear} tax rates.',
    fr: 'Une vente en %{saleYear} est estimée avec les taux d’imposition de %{taxYear}.',
  },
  exemptShare: { en: 'Exempt', fr: 'Exempté' },
  yearsOwned: { en: 'Years owned', fr: 'Détention (ans)' },
  gainOnSale: { en: 'Gain on the sale', fr: 'Gain à la vente' },
  exemptGain: { en: 'Principal residence exemption', fr: 'Exemption pour résidence principale' },
  exemptionFormula: {
    en: '(%{bonusYears} + %{yearsDesignated}) ÷ %{yearsOwned}, up to the whole gain',
    fr: '(%{bonusYears} + %{yearsDesignated}) ÷ %{yearsOwned}, sans dépasser le gain',
  },
  reportedGain: { en: 'Capital gain to report', fr: 'Gain en capital à déclarer' },
  taxByYears: { en: 'Tax by years designated', fr: 'Impôt selon les années désignées' },
  designationAssumption: {
    en: 'A family can designate only one home for each year. You lived in Canada the whole time.',
    fr: 'Une famille ne peut désigner qu’une habitation par année. Vous avez résidé au Canada pendant toute la période.',
  },
  flippedAssumption: {
    en: 'The profit is treated as self-employment income, so it counts toward contributions and credits based on work income.',
    fr: 'Le bénéfice est traité comme un revenu de travail autonome : il entre dans le calcul des cotisations et des crédits liés au travail.',
  },
  scopeAssumption: {
    en: 'Past elections, changes of use, recaptured depreciation and provincial flipping taxes are not covered.',
    fr: 'Les choix fiscaux antérieurs, les changements d’usage, la récupération d’amortissement et les taxes provinciales sur la revente ne sont pas pris en compte.',
  },
});
