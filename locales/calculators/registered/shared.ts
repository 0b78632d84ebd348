import { defineMessages } from '@/locales/message';

export const registeredMessages = defineMessages('registered', {
  contribution: { en: 'Contribution', fr: 'Cotisation' },
  contributions: { en: 'Contributions', fr: 'Cotisations' },
  pastContributions: { en: 'Contributed before this year', fr: 'Cotisations avant cette année' },
  frequency: { en: 'Frequency', fr: 'Fréquence' },
  weekly: { en: 'Weekly', fr: 'Chaque semaine' },
  biweekly: { en: 'Every two weeks', fr: 'Toutes les deux semaines' },
  monthly: { en: 'Monthly', fr: 'Chaque mois' },
  yearly: { en: 'Yearly', fr: 'Chaque année' },
  balance: { en: 'Balance today', fr: 'Solde actuel' },
  years: { en: 'Time invested', fr: 'Durée du placement' },
  pensionAdjustment: { en: 'Pension adjustment', fr: 'Facteur d’équivalence' },
  pensionAdjustmentHelp: {
    en: 'Box 52 of the T4 for that income, if you have a pension plan at work.',
    fr: 'Case 52 du T4 de ce revenu, si vous avez un régime de retraite au travail.',
  },
  firstYearTaxSaved: { en: 'Tax saved in the first year', fr: 'Économie d’impôt la première année' },
  contributionRoom: { en: 'Contribution room', fr: 'Droits de cotisation' },
  room: { en: 'Contribution room now', fr: 'Droits de cotisation actuels' },
  roomHelp: {
    en: 'Leave blank to count only one year’s new room.',
    fr: 'Laissez vide pour ne compter que les nouveaux droits d’une année.',
  },
  retirementTaxRate: { en: 'Tax rate on withdrawals', fr: 'Taux d’imposition des retraits' },
  retirementTaxRateHelp: {
    en: 'Your assumption for retirement, including any OAS or GIS you would lose.',
    fr: 'Votre hypothèse pour la retraite, y compris la SV ou le SRG que vous perdriez.',
  },
  balanceAfter: { en: 'Balance in %{duration}', fr: 'Solde dans %{duration}' },
  taxSaved: { en: 'Tax saved', fr: 'Impôt économisé' },
  taxOnWithdrawals: { en: 'Tax on withdrawals', fr: 'Impôt sur les retraits' },
  rrspAfterTax: { en: 'RRSP after tax', fr: 'REER après impôt' },
  roomLeft: { en: 'Room left', fr: 'Droits restants' },
  excess: { en: 'Over-contribution', fr: 'Cotisation excédentaire' },
  monthlyTax: { en: 'Monthly tax', fr: 'Impôt mensuel' },
  excessSummary: {
    en: 'You owe a tax of %{tax} for each month the excess stays in the account.',
    fr: 'Vous devez un impôt de %{tax} pour chaque mois où l’excédent reste dans le compte.',
  },
  roomNotice: {
    en: 'Your room doesn’t cover %{amount} of these contributions, so that part is left out. Enter your room if you have more.',
    fr: 'Ces cotisations dépassent vos droits de %{amount}; l’excédent est exclu du calcul. Entrez vos droits si vous en avez davantage.',
  },
  timingAssumption: {
    en: 'Each contribution is made at the end of its period.',
    fr: 'Chaque cotisation est versée à la fin de sa période.',
  },
  taxSavedNote: {
    en: 'Tax saved is for a single employee at %{year} rates. Any rise in income-tested benefits is extra.',
    fr: 'L’économie d’impôt est celle d’une personne salariée sans conjoint, aux taux de %{year}. Toute hausse des prestations fondées sur le revenu s’y ajoute.',
  },
});
