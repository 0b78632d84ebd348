import { defineMessages } from '@/locales/message';

export const messages = defineMessages('pensionSplitting', {
  toSpouseSummary: {
    en: 'Report %{amount} of your pension income on your spouse’s return. No money has to move.',
    fr: 'Attribuez %{amount} de votre revenu de pension à votre conjoint, sans aucun transfert d’argent.',
  },
  fromSpouseSummary: {
    en: 'Report %{amount} of your spouse’s pension income on your return. No money has to move.',
    fr: 'Déclarez %{amount} du revenu de pension de votre conjoint, sans aucun transfert d’argent.',
  },
  noGainSummary: {
    en: 'Splitting wouldn’t lower your combined tax.',
    fr: 'Le fractionnement ne réduirait pas l’impôt du couple.',
  },
  ineligibleSummary: {
    en: 'None of the income entered can be split. It takes a workplace pension or, from %{age}, RRIF income.',
    fr: 'Aucun revenu indiqué ne se fractionne. Il faut une rente d’employeur ou, dès %{age} ans, un revenu de FERR.',
  },
  transfer: { en: 'Amount split', fr: 'Montant attribué' },
  share: { en: 'Share split', fr: 'Part attribuée' },
  savings: { en: 'Where the saving comes from', fr: 'Origine de l’économie' },
  comparison: { en: 'Before and after splitting', fr: 'Avant et après le fractionnement' },
  item: { en: 'For the year', fr: 'Pour l’année' },
  before: { en: 'Before', fr: 'Avant' },
  after: { en: 'After', fr: 'Après' },
  ownNetIncome: { en: 'Your net income', fr: 'Votre revenu net' },
  spouseNetIncome: { en: 'Spouse’s net income', fr: 'Revenu net du conjoint' },
  totalTax: { en: 'Combined income tax', fr: 'Impôt du couple' },
  afterTaxIncome: { en: 'Left after tax', fr: 'Reste après impôt' },
  savingByAmount: { en: 'Saving by amount split', fr: 'Économie selon le montant attribué' },
  best: { en: 'Best', fr: 'Optimal' },
  eligibilityAssumption: {
    en: 'Up to %{share} of a workplace pension can be split at any age, and of RRIF, LIF or annuity income from %{age}. OAS, CPP and QPP can’t. You both sign form T1032.',
    fr: 'Jusqu’à %{share} d’une rente d’employeur se fractionne à tout âge; un FERR, un FRV ou une rente viagère, dès %{age} ans. La SV, le RPC et le RRQ sont exclus. Vous signez tous deux le formulaire T1032.',
  },
  quebecAssumption: {
    en: 'Quebec allows the split only from age %{age}. The same amount is used on both returns, though you may choose a different one for Quebec.',
    fr: 'Le Québec ne permet le fractionnement qu’à partir de %{age} ans. Le même montant sert aux deux déclarations, mais vous pouvez en choisir un autre au Québec.',
  },
});
