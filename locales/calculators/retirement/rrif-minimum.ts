import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrifMinimum', {
  balance: { en: 'Balance on January 1', fr: 'Solde au 1er janvier' },
  age: { en: 'Your age on January 1', fr: 'Votre âge au 1er janvier' },
  spouseAge: { en: 'Spouse’s age on January 1', fr: 'Âge du conjoint au 1er janvier' },
  spouseAgeHelp: {
    en: 'Only if you chose to use it when you opened the RRIF.',
    fr: 'Seulement si vous l’avez choisi à l’ouverture du FERR.',
  },
  isOpeningYear: { en: 'RRIF opened this year', fr: 'FERR ouvert cette année' },
  openingBalance: { en: 'Opening balance', fr: 'Solde à l’ouverture' },
  plannedWithdrawal: { en: 'Planned yearly withdrawal', fr: 'Retrait annuel prévu' },
  plannedWithdrawalHelp: { en: 'If you take more than the minimum.', fr: 'Si vous retirez plus que le minimum.' },
  withdrawalTooHigh: { en: 'This is more than the balance.', fr: 'Ce montant dépasse le solde.' },
  minimum: { en: 'Minimum this year', fr: 'Minimum de l’année' },
  factor: { en: 'Minimum rate', fr: 'Taux minimal' },
  summary: {
    en: 'No tax is withheld on the minimum, but all of it is taxable income.',
    fr: 'Aucun impôt n’est retenu sur le minimum, mais il est entièrement imposable.',
  },
  openingYearSummary: {
    en: 'No withdrawal is required in the year you open a RRIF.',
    fr: 'Aucun retrait n’est exigé l’année de l’ouverture du FERR.',
  },
  excess: { en: 'Above the minimum', fr: 'Excédent sur le minimum' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  closingBalance: { en: 'Year-end balance', fr: 'Solde en fin d’année' },
  timingAssumption: {
    en: 'Each year’s withdrawal is one payment at the end of the year.',
    fr: 'Chaque retrait annuel est fait en un seul versement, en fin d’année.',
  },
  lifAssumption: {
    en: 'A LIF has the same minimum. Its maximum isn’t shown.',
    fr: 'Le minimum est le même pour un FRV. Son maximum n’est pas indiqué.',
  },
});
