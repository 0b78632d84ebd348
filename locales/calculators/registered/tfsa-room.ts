import { defineMessages } from '@/locales/message';

export const messages = defineMessages('tfsaRoom', {
  birthYear: { en: 'Year of birth', fr: 'Année de naissance' },
  contributions: { en: 'All contributions so far', fr: 'Cotisations versées à ce jour' },
  contributionsHelp: {
    en: 'To all your TFSAs, this year included. Don’t count growth or direct transfers.',
    fr: 'Dans tous vos CELI, cette année comprise, sans le rendement ni les transferts directs.',
  },
  pastWithdrawals: { en: 'Withdrawals before this year', fr: 'Retraits avant cette année' },
  currentWithdrawals: { en: 'Withdrawals this year', fr: 'Retraits de cette année' },
  currentWithdrawalsNote: {
    en: 'Added back to your room next January 1',
    fr: 'S’ajoutent à vos droits le 1er janvier prochain',
  },
  firstResidentYear: { en: 'Year you moved to Canada', fr: 'Année d’arrivée au Canada' },
  firstResidentYearHelp: {
    en: 'Leave blank if you lived here at %{age}.',
    fr: 'Laissez vide si vous viviez déjà ici à %{age} ans.',
  },
  badge: { en: 'Room for %{year}', fr: 'Droits pour %{year}' },
  summary: {
    en: 'You have built up room every year since %{year}, even without an account.',
    fr: 'Vous accumulez des droits chaque année depuis %{year}, même sans compte.',
  },
  noRoomSummary: {
    en: 'Your room starts to build in %{year}.',
    fr: 'Vos droits commenceront à s’accumuler en %{year}.',
  },
  totalLimits: { en: 'Sum of yearly limits', fr: 'Somme des plafonds annuels' },
  limitsByYear: { en: 'Your limits year by year', fr: 'Vos plafonds, année par année' },
  limit: { en: 'Limit', fr: 'Plafond' },
  uncoveredYearsNotice: {
    en: 'Limits after %{year} aren’t included, so you have more room than shown.',
    fr: 'Les plafonds postérieurs à %{year} ne sont pas inclus : vos droits réels sont plus élevés.',
  },
  residenceAssumption: {
    en: 'A year spent entirely as a non-resident adds no room. None is assumed after you first qualified.',
    fr: 'Une année complète de non-résidence ne donne aucun droit. Le calcul n’en compte aucune depuis votre admissibilité.',
  },
});
