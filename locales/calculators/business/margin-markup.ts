import { defineMessages } from '@/locales/message';

export const messages = defineMessages('marginMarkup', {
  cost: { en: 'Your cost', fr: 'Votre coût' },
  known: { en: 'What you know', fr: 'Donnée connue' },
  price: { en: 'Price', fr: 'Prix' },
  sellingPrice: { en: 'Selling price', fr: 'Prix de vente' },
  margin: { en: 'Margin', fr: 'Marge' },
  markup: { en: 'Markup', fr: 'Majoration' },
  profit: { en: 'Profit', fr: 'Bénéfice' },
  marginTooHigh: { en: 'A margin must be less than 100%.', fr: 'La marge doit être inférieure à 100 %.' },
  summary: {
    en: 'Margin is profit as a share of the price; markup, as a share of the cost.',
    fr: 'La marge rapporte le bénéfice au prix de vente; la majoration, au coût.',
  },
});
