import { defineMessages } from '@/locales/message';

export const messages = defineMessages('breakEven', {
  fixedCosts: { en: 'Fixed costs', fr: 'Frais fixes' },
  fixedCostsHelp: {
    en: 'Rent, salaries and the like, for a month or a year. The result is for the same period.',
    fr: 'Loyer, salaires, etc., pour un mois ou un an. Le résultat porte sur la même période.',
  },
  price: { en: 'Price per unit', fr: 'Prix unitaire' },
  unitCost: { en: 'Cost per unit', fr: 'Coût unitaire' },
  unitCostHelp: {
    en: 'Materials, shipping and other costs of each sale.',
    fr: 'Matières, livraison et autres frais propres à chaque vente.',
  },
  targetProfit: { en: 'Target profit', fr: 'Bénéfice visé' },
  priceTooLow: {
    en: 'Charge more than the unit cost of %{cost}, or you never break even.',
    fr: 'Demandez plus que le coût unitaire de %{cost}, sinon le seuil ne sera jamais atteint.',
  },
  unitsToSell: { en: 'Units to sell', fr: 'Unités à vendre' },
  summary: {
    en: 'Each sale leaves %{margin} toward fixed costs and profit.',
    fr: 'Chaque vente laisse %{margin} pour les frais fixes et le bénéfice.',
  },
  revenue: { en: 'Sales', fr: 'Ventes' },
  contributionMargin: { en: 'Margin per unit', fr: 'Marge par vente' },
  atThatVolume: { en: 'At that volume', fr: 'À ce volume' },
  variableCosts: { en: 'Variable costs', fr: 'Frais variables' },
  profit: { en: 'Profit', fr: 'Bénéfice' },
  chartTitle: { en: 'Sales and costs by volume', fr: 'Ventes et coûts selon le volume' },
  units: { en: 'Units', fr: 'Unités' },
  totalCosts: { en: 'Total costs', fr: 'Coûts totaux' },
  target: { en: 'Target', fr: 'Cible' },
  beforeTaxAssumption: {
    en: 'Amounts are before sales tax and income tax. Units are rounded up.',
    fr: 'Les montants sont avant taxes et avant impôt. Le nombre d’unités est arrondi à la hausse.',
  },
});
