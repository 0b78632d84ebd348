import { defineMessages } from '@/locales/message';

export const investingMessages = defineMessages('investing', {
  amountInvested: { en: 'Amount invested', fr: 'Montant placé' },
  years: { en: 'Time invested', fr: 'Durée du placement' },
  saved: { en: 'Already saved', fr: 'Épargne actuelle' },
  numberedYear: { en: 'Year %{year}', fr: 'Année %{year}' },
  beforeTaxAssumption: {
    en: 'No tax is taken off, as in a TFSA.',
    fr: 'Aucun impôt n’est retranché, comme dans un CELI.',
  },
  endOfPeriodAssumption: {
    en: 'Deposits are made at the end of each period.',
    fr: 'Les dépôts sont faits à la fin de chaque période.',
  },
});
