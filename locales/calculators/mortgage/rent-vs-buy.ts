import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rentVsBuy', {
  rent: { en: 'Rent for a similar home', fr: 'Loyer d’un logement semblable' },
  years: { en: 'Compare over', fr: 'Comparer sur' },
  ownerCostsGroup: { en: 'Costs of owning', fr: 'Frais de propriétaire' },
  upkeep: { en: 'Yearly upkeep and insurance', fr: 'Entretien et assurance par année' },
  sellingCosts: { en: 'Selling costs', fr: 'Frais de vente' },
  homeGrowth: { en: 'Home price growth', fr: 'Hausse des prix' },
  rentGrowth: { en: 'Rent growth', fr: 'Hausse du loyer' },
  buyingAhead: { en: 'Buying is ahead by', fr: 'Avantage de l’achat' },
  rentingAhead: { en: 'Renting is ahead by', fr: 'Avantage de la location' },
  buyingSummary: {
    en: 'In net worth after %{years}. Buying leads from year %{year} on.',
    fr: 'En valeur nette après %{years}. L’achat l’emporte à partir de l’année %{year}.',
  },
  rentingSummary: {
    en: 'In net worth after %{years}, if you invest all that renting saves.',
    fr: 'En valeur nette après %{years}, si vous placez tout ce que la location vous fait économiser.',
  },
  buying: { en: 'Buying', fr: 'Achat' },
  renting: { en: 'Renting', fr: 'Location' },
  netWorth: { en: 'Net worth', fr: 'Valeur nette' },
  netWorthByYear: { en: 'Net worth by year', fr: 'Valeur nette par année' },
  investments: { en: 'Investments', fr: 'Placements' },
  cashInvested: { en: 'Down payment and closing costs, invested', fr: 'Mise de fonds et frais de clôture placés' },
  savingsInvested: { en: 'Monthly savings, invested', fr: 'Économies mensuelles placées' },
  breakEvenYear: { en: 'Break-even year', fr: 'Année d’équilibre' },
  assumption: {
    en: 'Whichever option costs less in a month invests the difference, tax-free. Owning costs rise with inflation, and the home is sold at the end.',
    fr: 'Chaque mois, l’option la moins chère place la différence à l’abri de l’impôt. Les frais de propriétaire suivent l’inflation, et la propriété est vendue à la fin.',
  },
});
