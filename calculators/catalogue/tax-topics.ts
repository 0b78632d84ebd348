import { defineEntries } from './entry';

export const taxTopicEntries = defineEntries('tax', [
  {
    id: 'sales-tax',
    icon: 'cart-outline',
    title: { en: 'Sales tax', fr: 'Taxes de vente' },
    purpose: { en: 'Add or remove GST, HST, PST and QST', fr: 'Ajoutez ou retirez la TPS, la TVH, la TVP et la TVQ' },
    keywords: [
      'HST',
      'GST',
      'PST',
      'QST',
      'RST',
      'reverse tax',
      'receipt',
      'TPS',
      'TVQ',
      'TVH',
      'TVP',
      'taxe inversée',
    ],
  },
]);
