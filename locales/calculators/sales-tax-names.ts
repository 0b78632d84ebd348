import { defineMessages } from '@/locales/message';

export const salesTaxNames = defineMessages('salesTaxName', {
  gst: { en: 'GST (%{rate})', fr: 'TPS (%{rate})' },
  hst: { en: 'HST (%{rate})', fr: 'TVH (%{rate})' },
  pst: { en: 'PST (%{rate})', fr: 'TVP (%{rate})' },
  qst: { en: 'QST (%{rate})', fr: 'TVQ (%{rate})' },
  rst: { en: 'RST (%{rate})', fr: 'TVD (%{rate})' },
});
