import { defineMessages } from '@/locales/message';

export const messages = defineMessages('compoundInterest', {
  deposit: { en: 'Regular deposit', fr: 'Dépôt périodique' },
  depositFrequency: { en: 'Deposit frequency', fr: 'Fréquence des dépôts' },
  depositAtStart: { en: 'Deposit at the start of each period', fr: 'Déposer en début de période' },
  compounding: { en: 'Interest compounds', fr: 'Capitalisation des intérêts' },
  yearly: { en: 'Yearly', fr: 'Chaque année' },
  semiAnnually: { en: 'Twice a year', fr: 'Deux fois par année' },
  quarterly: { en: 'Quarterly', fr: 'Chaque trimestre' },
  daily: { en: 'Daily', fr: 'Chaque jour' },
  effectiveRate: { en: 'Effective rate', fr: 'Taux effectif' },
  summary: {
    en: 'In %{years}, that will buy what %{todaysDollars} buys today.',
    fr: 'Dans %{years}, cette somme vaudra %{todaysDollars} en dollars d’aujourd’hui.',
  },
});
