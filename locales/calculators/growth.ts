import { defineMessages } from '@/locales/message';

/** Wording that every savings and investment projection shares. */
export const growthMessages = defineMessages('growth', {
  annualReturn: { en: 'Yearly return', fr: 'Rendement annuel' },
  annualReturnHelp: { en: 'Your assumption, after fees.', fr: 'Votre hypothèse, après les frais.' },
  inflation: { en: 'Yearly inflation', fr: 'Inflation annuelle' },
  openingBalance: { en: 'Starting balance', fr: 'Solde de départ' },
  deposits: { en: 'Deposits', fr: 'Dépôts' },
  grants: { en: 'Grants', fr: 'Subventions' },
  growth: { en: 'Growth', fr: 'Rendement' },
  withdrawals: { en: 'Withdrawals', fr: 'Retraits' },
  balance: { en: 'Balance', fr: 'Solde' },
  finalBalance: { en: 'Final balance', fr: 'Solde final' },
  inTodaysDollars: { en: 'In today’s dollars', fr: 'En dollars d’aujourd’hui' },
  inflationNote: { en: 'With inflation of %{rate} a year', fr: 'Avec une inflation de %{rate} par année' },
  moneyPutIn: { en: 'Money put in', fr: 'Sommes versées' },
  balanceOverTime: { en: 'Balance over time', fr: 'Évolution du solde' },
  yearByYear: { en: 'Year by year', fr: 'Année par année' },
  futureDollarsAssumption: {
    en: 'Amounts are in future dollars unless marked otherwise. The return is the same every year; real returns vary.',
    fr: 'Sauf indication contraire, les montants sont en dollars futurs. Le rendement est le même chaque année; en réalité, il varie.',
  },
});
