import { defineMessages } from '@/locales/message';

export const messages = defineMessages('salesTax', {
  direction: { en: 'Calculation', fr: 'Calcul' },
  add: { en: 'Add tax', fr: 'Ajouter les taxes' },
  remove: { en: 'Remove tax', fr: 'Retirer les taxes' },
  subtotal: { en: 'Price before tax', fr: 'Prix avant taxes' },
  total: { en: 'Total with tax', fr: 'Total, taxes comprises' },
  gstOnly: { en: 'GST only', fr: 'TPS seulement' },
  gstOnlyHelp: {
    en: 'For items your province doesn’t tax, such as printed books in most provinces.',
    fr: 'Pour les articles que votre province ne taxe pas, comme les livres imprimés dans la plupart des provinces.',
  },
  payingCash: { en: 'Paying cash', fr: 'Paiement comptant' },
  payingCashHelp: {
    en: 'Rounds the total to the nearest 5¢. The tax doesn’t change.',
    fr: 'Le total est arrondi à 5 cents près. Les taxes ne changent pas.',
  },
  summary: {
    en: 'Sales tax comes to %{tax} %{inProvince}.',
    fr: 'Les taxes s’élèvent à %{tax} %{inProvince}.',
  },
  combinedRate: { en: 'Total rate', fr: 'Taux total' },
  receipt: { en: 'Receipt', fr: 'Reçu' },
  cashRounding: { en: 'Cash rounding', fr: 'Arrondi' },
  cashTotal: { en: 'Total in cash', fr: 'Total au comptant' },
  totalAcrossCanada: { en: 'The same purchase across Canada', fr: 'Le même achat ailleurs au Canada' },
  generalRateAssumption: {
    en: 'Uses the general rate. Basic groceries carry no tax; alcohol, fuel, lodging and vehicles can have their own rates.',
    fr: 'Le taux général s’applique. Les aliments de base sont détaxés; l’alcool, le carburant, l’hébergement et les véhicules peuvent avoir leurs propres taux.',
  },
});
