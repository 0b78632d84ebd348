import { defineMessages } from '@/locales/message';

export const messages = defineMessages('unitPrice', {
  packages: { en: 'Products to compare', fr: 'Produits à comparer' },
  packagesHelp: {
    en: 'For 12 cans of 355 mL, enter a pack of 12 and a size of 355.',
    fr: 'Pour 12 canettes de 355 ml, entrez un lot de 12 et un format de 355.',
  },
  product: { en: 'Product', fr: 'Produit' },
  numberedProduct: { en: 'Product %{number}', fr: 'Produit %{number}' },
  addProduct: { en: 'Add a product', fr: 'Ajouter un produit' },
  name: { en: 'Name', fr: 'Nom' },
  optional: { en: 'Optional', fr: 'Facultatif' },
  packCount: { en: 'Pack of', fr: 'Lot de' },
  size: { en: 'Size', fr: 'Format' },
  unit: { en: 'Unit', fr: 'Unité' },
  items: { en: 'items', fr: 'articles' },
  mixedDimensions: {
    en: 'Use the same kind of unit as the first product: weight, volume or items.',
    fr: 'Choisissez le même type d’unité que pour le premier produit : poids, volume ou articles.',
  },
  bestBuy: { en: 'Best buy', fr: 'Meilleur achat' },
  tie: { en: 'A tie', fr: 'Égalité' },
  summary: {
    en: 'For the same quantity, %{best} costs %{rate} less than %{runnerUp}.',
    fr: 'À quantité égale, « %{best} » coûte %{rate} de moins que « %{runnerUp} ».',
  },
  tieSummary: {
    en: 'For the same quantity, %{best} and %{runnerUp} cost the same.',
    fr: 'À quantité égale, « %{best} » et « %{runnerUp} » coûtent le même prix.',
  },
  unitPrice: { en: 'Unit price', fr: 'Prix unitaire' },
  savings: { en: 'Savings', fr: 'Économie' },
  ranking: { en: 'Cheapest first', fr: 'Du moins cher au plus cher' },
  premium: { en: '%{rate} more', fr: '%{rate} plus cher' },
  savingsAssumption: {
    en: 'Savings compare the best buy with the same quantity of the next cheapest, before tax and deposits.',
    fr: 'L’économie compare le meilleur achat à la même quantité du produit suivant, avant taxes et consigne.',
  },
});

export const basisSuffixes = defineMessages('pricingBasis', {
  weight: { en: '/100 g', fr: '/100 g' },
  volume: { en: '/100 mL', fr: '/100 ml' },
  count: { en: '/item', fr: '/article' },
});
