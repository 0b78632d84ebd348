import { defineMessages } from '@/locales/message';

export const messages = defineMessages('vacationPay', {
  wages: { en: 'Gross wages earned', fr: 'Salaire brut gagné' },
  wagesHelp: {
    en: 'Over the period that the vacation pay is for, usually a year.',
    fr: 'Pendant la période de référence, en général une année.',
  },
  yearsOfService: { en: 'Full years with this employer', fr: 'Années complètes chez cet employeur' },
  contractRate: { en: 'Your contract’s rate', fr: 'Taux prévu à votre contrat' },
  alreadyPaid: { en: 'Already paid to you', fr: 'Indemnité déjà versée' },
  salary: { en: 'Other pay this year', fr: 'Autre salaire de l’année' },
  salaryHelp: {
    en: 'Everything but this vacation pay. Sets the tax on it.',
    fr: 'Tout sauf cette indemnité. Sert à calculer l’impôt.',
  },
  paidExceedsEarned: {
    en: 'That is more than the %{amount} earned, so nothing more is owed.',
    fr: 'C’est plus que l’indemnité acquise de %{amount} : rien d’autre n’est dû.',
  },
  vacationPay: { en: 'Vacation pay owed', fr: 'Indemnité de vacances' },
  earned: { en: 'Vacation pay earned', fr: 'Indemnité acquise' },
  summary: {
    en: 'With your service, the minimum %{inJurisdiction} is %{rate} of wages and %{weeks} off for a full year worked.',
    fr: 'Avec votre ancienneté, le minimum %{inJurisdiction} est de %{rate} du salaire et de %{weeks} de congé par année complète.',
  },
  rate: { en: 'Rate', fr: 'Taux' },
  timeOff: { en: 'Time off', fr: 'Congé' },
  contractBelowMinimum: {
    en: 'Your contract’s rate is below the legal minimum, so the minimum applies.',
    fr: 'Le taux de votre contrat est inférieur au minimum légal, qui s’applique donc.',
  },
  tierTable: { en: 'Legal minimum by service', fr: 'Minimum légal selon l’ancienneté' },
  toStart: { en: 'To start', fr: 'Au départ' },
  afterYears: { en: 'After %{years}', fr: 'Après %{years}' },
  payoutLink: { en: 'Withholding on a payout', fr: 'Retenues sur un versement unique' },
  taxAssumption: {
    en: 'Tax is what the vacation pay adds to your return for the year, on top of your other pay.',
    fr: 'L’impôt est celui que l’indemnité ajoute à votre déclaration de l’année, en plus de votre salaire.',
  },
});
