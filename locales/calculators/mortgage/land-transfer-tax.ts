import { defineMessages } from '@/locales/message';

export const messages = defineMessages('landTransferTax', {
  mortgageAmountHelp: {
    en: 'Registering a mortgage has its own fee.',
    fr: 'L’inscription d’une hypothèque entraîne des frais distincts.',
  },
  total: { en: 'Total to pay', fr: 'Total à payer' },
  summary: {
    en: 'That is %{share} of the price, and it can’t be added to the mortgage.',
    fr: 'C’est %{share} du prix, et vous ne pouvez pas l’ajouter au prêt.',
  },
  feesOnlySummary: {
    en: 'There is no land transfer tax %{inProvince}, only registration fees.',
    fr: 'Il n’y a pas de droits de mutation %{inProvince}, seulement des frais d’inscription.',
  },
  transferTax: { en: 'Tax', fr: 'Droits' },
  rebates: { en: 'Rebates', fr: 'Allègements' },
  fees: { en: 'Fees', fr: 'Frais' },
  nonResidentTax: { en: 'Non-resident', fr: 'Non-résident' },
  netCost: { en: 'Cost after the credit', fr: 'Coût après le crédit' },
});
