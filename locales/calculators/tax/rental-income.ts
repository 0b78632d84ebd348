import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rentalIncome', {
  rent: { en: 'Rent for the year', fr: 'Loyers de l’année' },
  mortgageInterest: { en: 'Mortgage interest', fr: 'Intérêts hypothécaires' },
  mortgageInterestHelp: {
    en: 'For the whole building. Principal is not an expense.',
    fr: 'Pour tout l’immeuble. Le capital n’est pas une dépense.',
  },
  propertyTax: { en: 'Property tax', fr: 'Impôt foncier' },
  otherExpenses: { en: 'Other expenses', fr: 'Autres dépenses' },
  insurance: { en: 'Insurance', fr: 'Assurances' },
  utilities: { en: 'Utilities', fr: 'Services publics' },
  maintenance: { en: 'Building upkeep and condo fees', fr: 'Entretien et frais de copropriété' },
  directExpenses: { en: 'Expenses of the rented part only', fr: 'Dépenses propres à la partie louée' },
  directExpensesHelp: {
    en: 'Advertising, management and repairs inside the unit.',
    fr: 'Publicité, gestion et réparations dans le logement.',
  },
  shares: { en: 'Personal use and co-owners', fr: 'Usage personnel et copropriétaires' },
  rentedShare: { en: 'Part of the building rented', fr: 'Part de l’immeuble en location' },
  rentedShareHelp: {
    en: 'By floor area, if you live in the rest.',
    fr: 'Selon la superficie, si vous habitez le reste.',
  },
  tax: { en: 'Tax on the rent', fr: 'Impôt sur les loyers' },
  summary: {
    en: 'After expenses, %{income} is taxed on top of your other income.',
    fr: 'Après les dépenses, une somme de %{income} s’ajoute à vos autres revenus.',
  },
  lossSummary: {
    en: 'Your rental loss of %{loss} is deducted from your other income.',
    fr: 'Votre perte de location de %{loss} est déduite de vos autres revenus.',
  },
  netRent: { en: 'Net rent', fr: 'Loyers nets' },
  statement: { en: 'Rental statement', fr: 'État des loyers' },
  personalPortion: { en: 'Personal portion of these expenses', fr: 'Part personnelle de ces dépenses' },
  whereNetRentGoes: { en: 'Where the net rent goes', fr: 'Répartition des loyers nets' },
  marketRentAssumption: {
    en: 'You rent long term at a market price, without hotel-like services.',
    fr: 'Vous louez à long terme au prix du marché, sans services de type hôtelier.',
  },
  depreciationAssumption: {
    en: 'No capital cost allowance (depreciation) is claimed.',
    fr: 'Aucune déduction pour amortissement n’est demandée.',
  },
});
