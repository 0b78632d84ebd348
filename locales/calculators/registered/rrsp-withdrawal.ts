import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrspWithdrawal', {
  amount: { en: 'Amount withdrawn', fr: 'Montant retiré' },
  otherIncomeHelp: {
    en: 'Pensions, interest and the like, without this withdrawal or OAS.',
    fr: 'Pensions, intérêts, etc., sans ce retrait ni la SV.',
  },
  oasPensionHelp: {
    en: 'For the year. A withdrawal can trigger the clawback.',
    fr: 'Pour l’année. Un retrait peut en déclencher la récupération.',
  },
  ageHelp: { en: 'Needed only from %{age}.', fr: 'Utile seulement à partir de %{age} ans.' },
  amountKept: { en: 'You keep after tax', fr: 'Il vous reste' },
  taxOwed: { en: 'Tax finally owed', fr: 'Impôt réellement dû' },
  taxRate: { en: 'Actual rate', fr: 'Taux réel' },
  balanceOwing: { en: 'Still to pay', fr: 'Reste à payer' },
  refund: { en: 'Withheld in excess', fr: 'Retenu en trop' },
  owingSummary: {
    en: 'You receive %{cash} now. Set aside %{amount} of it for when you file.',
    fr: 'Vous recevez %{cash} maintenant. Gardez-en %{amount} pour votre déclaration de revenus.',
  },
  refundSummary: {
    en: 'You receive %{cash} now, and get %{amount} back when you file.',
    fr: 'Vous recevez %{cash} maintenant et récupérez %{amount} avec votre déclaration de revenus.',
  },
  atWithdrawal: { en: 'When you withdraw', fr: 'Au moment du retrait' },
  atFiling: { en: 'When you file', fr: 'Dans votre déclaration' },
  roomAssumption: {
    en: 'You don’t get the contribution room back. The added income can also lower the child benefit, GIS and other income-tested benefits.',
    fr: 'Vous ne récupérez pas vos droits de cotisation. Ce revenu de plus peut aussi réduire l’allocation pour enfants, le SRG et d’autres prestations.',
  },
  scopeAssumption: {
    en: 'For one withdrawal by a single person. Home Buyers’ Plan and Lifelong Learning Plan withdrawals aren’t taxed this way.',
    fr: 'Pour un seul retrait fait par une personne sans conjoint. Les retraits pour l’accession à la propriété (RAP) ou l’éducation permanente (REEP) ne sont pas imposés ainsi.',
  },
});
