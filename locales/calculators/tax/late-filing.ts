import { defineMessages } from '@/locales/message';

export const messages = defineMessages('lateFiling', {
  balance: { en: 'Balance owing', fr: 'Solde dû' },
  federalBalance: { en: 'Federal balance owing', fr: 'Solde dû au fédéral' },
  quebecBalance: { en: 'Quebec balance owing', fr: 'Solde dû au Québec' },
  filingDate: { en: 'Date you file', fr: 'Date de production de la déclaration' },
  paymentDate: { en: 'Date you pay', fr: 'Date du paiement' },
  paymentDateHelp: {
    en: 'Leave blank if you pay when you file.',
    fr: 'Laissez vide si vous payez en produisant la déclaration.',
  },
  selfEmployed: {
    en: 'Self-employed (you or your spouse)',
    fr: 'Travail autonome (vous ou votre conjoint)',
  },
  selfEmployedHelp: {
    en: 'You can file until %{filing}, but payment is still due %{payment}.',
    fr: 'Vous avez jusqu’au %{filing} pour produire la déclaration, mais le paiement reste dû le %{payment}.',
  },
  interestRate: { en: 'Estimated interest rate', fr: 'Taux d’intérêt estimé' },
  federalInterestRate: { en: 'Estimated CRA interest rate', fr: 'Taux d’intérêt estimé de l’ARC' },
  quebecInterestRate: { en: 'Estimated Revenu Québec interest rate', fr: 'Taux d’intérêt estimé de Revenu Québec' },
  interestRateHelp: {
    en: 'The rate is reset every quarter. It was %{rate} on %{date}.',
    fr: 'Le taux est révisé chaque trimestre. Il était de %{rate} le %{date}.',
  },
  repeatPenalty: { en: 'Repeated late filing', fr: 'Retards répétés' },
  repeatPenaltyHelp: {
    en: 'The CRA charged this penalty in one of the last three years and has sent you a demand to file.',
    fr: 'L’ARC a imposé cette pénalité l’une des trois dernières années et vous a envoyé une mise en demeure.',
  },
  cost: { en: 'Cost of being late', fr: 'Coût du retard' },
  penalty: { en: 'Penalty', fr: 'Pénalité' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  totalOwing: { en: 'Total owing', fr: 'Total dû' },
  penaltySummary: {
    en: 'Filing by %{deadline} avoids the penalty, even if you can’t pay yet. Interest is an estimate.',
    fr: 'Produire la déclaration au plus tard le %{deadline} évite la pénalité, même sans payer. Les intérêts sont estimés.',
  },
  interestSummary: {
    en: 'There is no penalty, but interest, estimated here, runs after %{deadline}.',
    fr: 'Il n’y a pas de pénalité, mais des intérêts, estimés ici, courent après le %{deadline}.',
  },
  noChargeSummary: {
    en: 'There is no penalty and no interest to pay.',
    fr: 'Il n’y a ni pénalité ni intérêts à payer.',
  },
  monthlyPenalty: {
    en: { one: '%{rate} × %{count} full month', other: '%{rate} × %{count} full months' },
    fr: { one: '%{rate} × %{count} mois complet', other: '%{rate} × %{count} mois complets' },
  },
  balanceInterest: { en: 'Interest on the balance', fr: 'Intérêts sur le solde' },
  penaltyInterest: { en: 'Interest on the penalty', fr: 'Intérêts sur la pénalité' },
  dailyInterest: {
    en: '%{principal} at %{rate}, compounded daily for %{days}',
    fr: '%{principal} à %{rate}, intérêts composés quotidiennement pendant %{days}',
  },
  costByDate: { en: 'Cost by the date you file and pay', fr: 'Coût selon la date de production et de paiement' },
  paymentAssumption: {
    en: 'The balance is paid in one payment, and the interest rate holds for the whole period.',
    fr: 'Le solde est réglé en un seul paiement et le taux d’intérêt reste le même toute la période.',
  },
  benefitsAssumption: {
    en: 'Filing late can also interrupt benefits, even when you owe nothing.',
    fr: 'Un retard peut aussi interrompre vos prestations, même si vous ne devez rien.',
  },
});
