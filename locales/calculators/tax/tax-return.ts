import { defineMessages } from '@/locales/message';

export const messages = defineMessages('taxReturn', {
  refund: { en: 'Refund', fr: 'Remboursement' },
  balanceOwing: { en: 'Balance owing', fr: 'Solde dû' },
  refundSummary: {
    en: 'You should get this back. File by %{date}.',
    fr: 'Cette somme devrait vous revenir. Date limite de production : %{date}.',
  },
  owingSummary: {
    en: 'Pay it by %{date} to avoid interest.',
    fr: 'À payer au plus tard le %{date} pour éviter les intérêts.',
  },
  nothingWithheldSummary: {
    en: 'If no tax was withheld, pay this by %{date} to avoid interest.',
    fr: 'Si aucun impôt n’a été retenu, cette somme est à payer au plus tard le %{date}.',
  },
  evenSummary: { en: 'Nothing to pay and nothing to get back.', fr: 'Rien à payer, rien à recevoir.' },
  slips: { en: 'your T4', fr: 'votre T4' },
  quebecSlips: { en: 'your T4 and RL-1', fr: 'votre T4 et votre relevé 1' },
  enterWithholdingSummary: {
    en: 'Enter the tax withheld on %{slips} to see your refund or balance owing.',
    fr: 'Entrez l’impôt retenu selon %{slips} pour voir votre remboursement ou votre solde dû.',
  },
  likelyRefundSummary: {
    en: 'You may get about %{amount} back. Enter the tax withheld on %{slips} to find out.',
    fr: 'Vous pourriez recevoir environ %{amount}. Pour le savoir, entrez l’impôt retenu selon %{slips}.',
  },
  likelyOwingSummary: {
    en: 'You may still owe about %{amount}. Enter the tax withheld on %{slips} to find out.',
    fr: 'Il pourrait rester environ %{amount} à payer. Pour le savoir, entrez l’impôt retenu selon %{slips}.',
  },
  spouseEstimateSummary: {
    en: 'Your spouse’s tax withheld is estimated. Enter it for your real result.',
    fr: 'L’impôt retenu du conjoint est estimé. Entrez-le pour obtenir le résultat réel.',
  },
  benefitsTitle: { en: 'Benefits this return earns', fr: 'Prestations selon cette déclaration' },
  coupleSummary: { en: 'For both of you. %{summary}', fr: 'Pour le couple. %{summary}' },
  withholdingEstimated: {
    en: 'Tax withheld is estimated from employment income. Enter the amount on each slip for your real result.',
    fr: 'L’impôt retenu est estimé d’après le revenu d’emploi. Entrez le montant de chaque feuillet pour connaître votre résultat réel.',
  },
  rrspNotice: {
    en: 'An RRSP contribution of %{amount} by %{date} would clear this balance, if you have the room.',
    fr: 'Une cotisation de %{amount} au REER d’ici le %{date} effacerait ce solde, si vos droits le permettent.',
  },
  clearWithRrsp: { en: 'Clear it with an RRSP', fr: 'Effacer le solde avec un REER' },
  provincialTax: { en: '%{province} tax', fr: 'Impôt %{province}' },
  balanceTitle: { en: 'Refund or balance owing', fr: 'Remboursement ou solde dû' },
  cra: { en: 'Canada Revenue Agency', fr: 'Agence du revenu du Canada' },
  revenuQuebec: { en: 'Revenu Québec', fr: 'Revenu Québec' },
  qualifiedOutcome: { en: '%{outcome} · %{qualifier}', fr: '%{outcome} · %{qualifier}' },
  allReturns: { en: 'All returns together', fr: 'Ensemble des déclarations' },
  separateAccounts: {
    en: 'Each return is settled on its own, so a balance owing on one is due even with a refund on another.',
    fr: 'Chaque déclaration se règle séparément : un solde reste dû même si une autre donne un remboursement.',
  },
  t1Line: { en: 'T1 line %{line}', fr: 'T1, ligne %{line}' },
  t1Lines: { en: 'T1 lines %{first} to %{last}', fr: 'T1, lignes %{first} à %{last}' },
  tp1Line: { en: 'TP-1 line %{line}', fr: 'TP-1, ligne %{line}' },
  residencyAssumption: {
    en: 'For a full-year resident of Canada who works in the province or territory lived in on December 31.',
    fr: 'Pour une personne qui réside au Canada toute l’année et travaille dans sa province ou son territoire de résidence au 31 décembre.',
  },
  contributionsAssumption: {
    en: 'Blank boxes for %{contributions} are assumed to hold the correct amounts.',
    fr: 'Les cases laissées vides (%{contributions}) sont présumées contenir les bons montants.',
  },
  exclusionsAssumption: {
    en: 'Leaves out foreign tax credits, stock options, labour-sponsored funds, adult dependants, and credits for rent, property or sales tax, renovations or a particular job.',
    fr: 'Sont exclus : le crédit pour impôt étranger, les options d’achat d’actions, les fonds de travailleurs, les adultes à charge et les crédits liés au loyer, à l’impôt foncier, aux taxes de vente, aux rénovations ou à un métier.',
  },
  childrenAssumption: {
    en: 'Children live with you and have no income. Child benefits are paid separately and are not in the refund.',
    fr: 'Les enfants vivent avec vous et n’ont aucun revenu. Les allocations pour enfants, versées à part, ne font pas partie du remboursement.',
  },
});
