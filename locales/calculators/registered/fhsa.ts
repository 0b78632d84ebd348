import { defineMessages } from '@/locales/message';

export const messages = defineMessages('fhsa', {
  years: { en: 'Years of saving, this one included', fr: 'Années d’épargne, celle-ci comprise' },
  isAlreadyOpen: { en: 'Opened before this year', fr: 'Compte ouvert avant cette année' },
  openingYear: { en: 'Year opened', fr: 'Année d’ouverture' },
  unusedRoom: { en: 'Room left unused last year', fr: 'Droits inutilisés l’an dernier' },
  unusedRoomHelp: { en: 'Up to %{max} carries forward.', fr: 'Vous pouvez reporter jusqu’à %{max}.' },
  openingYearTooLate: { en: 'Enter a year before %{year}.', fr: 'Entrez une année antérieure à %{year}.' },
  pastClosingYear: {
    en: 'This account must close by the end of %{year}.',
    fr: 'Ce compte doit être fermé au plus tard à la fin de %{year}.',
  },
  summary: {
    en: 'You can withdraw all of it tax-free for a first home, with nothing to repay.',
    fr: 'Vous pourrez tout retirer sans impôt pour une première propriété, sans rien rembourser.',
  },
  limitNotice: {
    en: 'Contributions are capped at %{annual} a year, plus room carried forward, and %{lifetime} in all. %{excluded} is left out.',
    fr: 'Les cotisations sont plafonnées à %{annual} par année, plus les droits reportés, et à %{lifetime} à vie. Le calcul exclut donc %{excluded}.',
  },
  rulesAssumption: {
    en: 'Room starts only once the account is open, and the deadline is December 31. The account must close %{years} years after opening, or in the year you turn %{age}.',
    fr: 'Les droits commencent à l’ouverture du compte et la date limite est le 31 décembre. Le compte doit être fermé %{years} ans après son ouverture ou l’année de vos %{age} ans.',
  },
});
