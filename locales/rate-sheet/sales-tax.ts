import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateSheetSalesTax', {
  gst: { en: 'GST', fr: 'TPS' },
  hst: { en: 'HST', fr: 'TVH' },
  pst: { en: 'Provincial sales tax', fr: 'Taxe de vente provinciale' },
  qst: { en: 'QST', fr: 'TVQ' },
  smallSupplier: { en: 'Small supplier threshold', fr: 'Seuil de petit fournisseur' },
});
