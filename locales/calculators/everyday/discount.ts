import { defineMessages } from '@/locales/message';

export const messages = defineMessages('discount', {
  regularPrice: { en: 'Regular price', fr: 'Prix courant' },
  discount: { en: 'Discount', fr: 'Rabais' },
  secondDiscount: { en: 'Extra discount', fr: 'Rabais additionnel' },
  secondDiscountHelp: { en: 'Comes off the already reduced price.', fr: 'S’applique au prix déjà réduit.' },
  thirdDiscount: { en: 'Store coupon', fr: 'Bon de réduction du magasin' },
  tax: { en: 'Tax', fr: 'Taxes' },
  allTaxes: { en: 'Taxable', fr: 'Taxable' },
  gstOnly: { en: 'GST only', fr: 'TPS seule' },
  noTax: { en: 'No tax', fr: 'Détaxé' },
  abovePrice: {
    en: 'This is more than the %{price} left to pay.',
    fr: 'Ce rabais dépasse les %{price} qu’il reste à payer.',
  },
  salePrice: { en: 'Sale price', fr: 'Prix réduit' },
  total: { en: 'You pay', fr: 'Vous payez' },
  savings: { en: 'Savings', fr: 'Économie' },
  summary: {
    en: 'You save %{savings} before tax, or %{rate} of the regular price.',
    fr: 'Vous économisez %{savings} avant taxes, soit %{rate} du prix courant.',
  },
  atCheckout: { en: 'At the checkout', fr: 'À la caisse' },
  withoutDiscount: { en: 'Without the discount', fr: 'Sans rabais' },
  orderAssumption: {
    en: 'Discounts apply one after the other. A dollar discount comes off the whole purchase once.',
    fr: 'Les rabais s’appliquent l’un après l’autre. Un rabais en dollars est déduit une seule fois de l’achat.',
  },
  couponAssumption: {
    en: 'Tax is on the sale price. With a manufacturer’s coupon, the store may charge tax before the coupon.',
    fr: 'Les taxes portent sur le prix réduit. Avec un bon du fabricant, le magasin peut les calculer avant la réduction.',
  },
});
