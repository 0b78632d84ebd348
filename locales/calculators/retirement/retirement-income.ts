import { defineMessages } from '@/locales/message';

export const messages = defineMessages('retirementIncome', {
  tfsaWithdrawals: { en: 'TFSA withdrawals', fr: 'Retraits de CELI' },
  coupleTfsaHelp: { en: 'For both of you.', fr: 'Pour vous deux.' },
  livesAlone: { en: 'Living alone', fr: 'Personne vivant seule' },
  splitPension: { en: 'Split pension income', fr: 'Fractionner le revenu de pension' },
  splitPensionHelp: { en: 'Uses the split that saves the most.', fr: 'Applique le partage le plus avantageux.' },
  spendableIncome: { en: 'After tax, per year', fr: 'Après impôt, par année' },
  cashIncome: { en: 'Income before tax', fr: 'Revenu avant impôt' },
  afterTaxIncome: { en: 'Income after tax', fr: 'Revenu après impôt' },
  netCharges: { en: 'Tax and other charges', fr: 'Impôt et prélèvements' },
  averageRate: { en: 'Average rate', fr: 'Taux moyen' },
  summary: {
    en: 'That is what is left of %{income} a year %{inProvince}.',
    fr: 'C’est ce qu’il reste d’un revenu annuel de %{income} %{inProvince}.',
  },
  clawbackNotice: {
    en: '%{amount} of OAS is clawed back at this income.',
    fr: 'À ce revenu, la SV est récupérée à hauteur de %{amount}.',
  },
  gisNotice: {
    en: 'At this income you may qualify for the Guaranteed Income Supplement. Estimate it, then add it to your other income.',
    fr: 'Ce revenu pourrait vous donner droit au Supplément de revenu garanti. Estimez-le, puis ajoutez-le à vos autres revenus.',
  },
  personReturn: { en: 'Your tax return', fr: 'Votre déclaration' },
  spouseReturn: { en: 'Your spouse’s tax return', fr: 'Déclaration du conjoint' },
  sourcesChart: { en: 'Where the income comes from', fr: 'Provenance du revenu' },
});
