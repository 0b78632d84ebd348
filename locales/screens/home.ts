import { defineMessages } from '../message';

export const homeMessages = defineMessages('home', {
  searchLabel: { en: 'Search', fr: 'Rechercher' },
  searchPlaceholder: { en: 'Search %{total} calculators', fr: 'Chercher parmi %{total} calculateurs' },
  clearSearch: { en: 'Clear search', fr: 'Effacer la recherche' },
  resultCount: {
    en: { one: '%{count} result', other: '%{count} results' },
    fr: { one: '%{count} résultat', other: '%{count} résultats' },
  },
  showAllResults: { en: 'Show all results', fr: 'Afficher tous les résultats' },
  noMatches: { en: 'No calculators match', fr: 'Aucun calculateur ne correspond' },
  noMatchesHelp: {
    en: 'Try another word, in English or French, or browse the categories.',
    fr: 'Essayez un autre mot, en français ou en anglais, ou parcourez les catégories.',
  },
  browseCategories: { en: 'Browse categories', fr: 'Parcourir les catégories' },
  favourites: { en: 'Favourites', fr: 'Favoris' },
  recent: { en: 'Recent', fr: 'Récents' },
  categories: { en: 'Categories', fr: 'Catégories' },
  calculatorCount: {
    en: { one: '%{count} calculator', other: '%{count} calculators' },
    fr: { one: '%{count} calculateur', other: '%{count} calculateurs' },
  },
  provinceQuestion: { en: 'Where do you live?', fr: 'Où habitez-vous?' },
  provinceHelp: {
    en: 'Calculators open with the rates of your province or territory.',
    fr: 'Les calculateurs s’ouvrent avec les taux de votre province ou territoire.',
  },
  confirmProvince: { en: 'Confirm', fr: 'Confirmer' },
  ratesPurpose: {
    en: 'Brackets, limits and key dates, with their sources',
    fr: 'Tranches, plafonds et dates clés, avec leurs sources',
  },
});
