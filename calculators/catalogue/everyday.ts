import { defineEntries } from './entry';

export const everydayEntries = defineEntries('everyday', [
  {
    id: 'currency',
    icon: 'globe-outline',
    title: { en: 'Currency converter', fr: 'Convertisseur de devises' },
    purpose: { en: 'Convert at Bank of Canada rates', fr: 'Convertissez aux taux de la Banque du Canada' },
    keywords: ['exchange rate', 'USD', 'US dollar', 'euro', 'peso', 'forex', 'taux de change', 'monnaie', 'voyage'],
  },
]);
