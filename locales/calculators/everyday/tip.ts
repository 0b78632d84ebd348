import { defineMessages } from '@/locales/message';

export const messages = defineMessages('tip', {
  bill: { en: 'Bill', fr: 'Addition' },
  subtotal: { en: 'Bill before tax', fr: 'Addition avant taxes' },
  billTotal: { en: 'Bill with tax', fr: 'Addition avec taxes' },
  includesTax: { en: 'This amount includes tax', fr: 'Taxes déjà comprises' },
  tip: { en: 'Tip', fr: 'Pourboire' },
  good: { en: 'Good service', fr: 'Bon service' },
  great: { en: 'Great service', fr: 'Très bon service' },
  outstanding: { en: 'Outstanding', fr: 'Exceptionnel' },
  custom: { en: 'Other', fr: 'Autre' },
  customDescription: { en: 'In $ or %', fr: 'En $ ou en %' },
  customTip: { en: 'Your tip', fr: 'Votre pourboire' },
  tipBase: { en: 'Tip on the bill', fr: 'Pourboire calculé' },
  beforeTax: { en: 'Before tax', fr: 'Avant taxes' },
  afterTax: { en: 'After tax', fr: 'Après taxes' },
  roundUp: { en: 'Round up to the dollar', fr: 'Arrondir au dollar supérieur' },
  roundUpHelp: {
    en: 'Each share is rounded, and the extra goes to the tip.',
    fr: 'Chaque part est arrondie et la différence s’ajoute au pourboire.',
  },
  tax: { en: 'Sales tax', fr: 'Taxes' },
  billTax: { en: 'Tax on the bill', fr: 'Taxes sur l’addition' },
  billTaxHelp: {
    en: 'Fill in only if your bill shows a different amount.',
    fr: 'À remplir seulement si votre addition indique un autre montant.',
  },
  taxAboveBill: { en: 'The tax can’t be more than the bill.', fr: 'Les taxes ne peuvent pas dépasser l’addition.' },
  total: { en: 'Total to pay', fr: 'Total à payer' },
  rounding: { en: 'Rounding, added to the tip', fr: 'Arrondi ajouté au pourboire' },
  summary: {
    en: 'A tip of %{tip} is %{rate} of the bill before tax.',
    fr: 'Un pourboire de %{tip} représente %{rate} de l’addition avant taxes.',
  },
  otherRates: { en: 'The tip at other rates', fr: 'Le pourboire à d’autres taux' },
  generalRateAssumption: {
    en: 'Tax is at the general rate. Alcohol and small purchases can be taxed differently.',
    fr: 'Les taxes sont au taux général. L’alcool et les petits achats peuvent être taxés autrement.',
  },
  foodOnlyAssumption: {
    en: 'Restaurant food carries only GST in British Columbia. With alcohol or soft drinks, enter the tax on your bill.',
    fr: 'En Colombie-Britannique, seule la TPS s’applique aux repas. Avec de l’alcool ou des boissons gazeuses, entrez les taxes de votre addition.',
  },
});
