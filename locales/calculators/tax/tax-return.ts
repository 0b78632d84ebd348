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
  evenSummary: {
    en: 'The tax withheld covers exactly what you owe.',
    fr: 'L’impôt retenu couvre exactement ce que vous devez.',
  },
  estimateSummary: {
    en: 'Tax withheld is estimated. Enter the amount on your slips for your real result.',
    fr: 'L’impôt retenu est estimé. Saisissez celui de vos feuillets pour un résultat réel.',
  },
  coupleSummary: { en: 'For both of you. %{summary}', fr: 'Pour le couple. %{summary}' },
  withholdingEstimated: {
    en: 'Tax withheld is estimated from employment income. Enter the amount on each slip for your real result.',
    fr: 'L’impôt retenu est estimé d’après le revenu d’emploi. Saisissez le montant de chaque feuillet pour connaître votre résultat réel.',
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
    en: 'Children live with you and have no income. Child benefits are paid separately and are not in this result.',
    fr: 'Les enfants vivent avec vous et n’ont aucun revenu. Les allocations pour enfants, versées à part, ne sont pas comprises.',
  },
});
