import { defineMessages } from '@/locales/message';

export const messages = defineMessages('quickMethod', {
  sales: { en: 'Yearly sales before tax', fr: 'Ventes annuelles avant taxes' },
  salesHelp: {
    en: 'Taxable sales in your own province or territory, without exports or exempt sales.',
    fr: 'Vos ventes taxables dans votre province ou territoire, sans les exportations ni les ventes exonérées.',
  },
  expenses: { en: 'Yearly taxable expenses, before tax', fr: 'Dépenses taxables annuelles, avant taxes' },
  expensesHelp: {
    en: 'Include goods for resale. Leave out wages, insurance and equipment.',
    fr: 'Incluez les biens à revendre, mais pas les salaires, l’assurance ni l’équipement.',
  },
  business: { en: 'Type of business', fr: 'Type d’entreprise' },
  businessHelp: {
    en: 'Choose resale if the goods you buy to resell cost at least %{share} of your sales.',
    fr: 'Choisissez la revente si les biens achetés pour être revendus coûtent au moins %{share} de vos ventes.',
  },
  services: { en: 'Services', fr: 'Services' },
  resale: { en: 'Resale', fr: 'Revente' },
  otherSalesGroup: { en: 'Sales elsewhere in Canada', fr: 'Ventes ailleurs au Canada' },
  otherSales: { en: 'By where the customer is', fr: 'Selon le lieu du client' },
  destination: { en: 'Destination', fr: 'Destination' },
  addDestination: { en: 'Add a destination', fr: 'Ajouter une destination' },
  quickRemittance: { en: 'Quick method remittance', fr: 'Méthode rapide' },
  regularRemittance: { en: 'Regular method', fr: 'Méthode habituelle' },
  savings: { en: 'You save', fr: 'Économie' },
  quickSaves: {
    en: 'You remit %{difference} less a year than with the regular method.',
    fr: 'Vous versez %{difference} de moins par année qu’avec la méthode habituelle.',
  },
  regularSaves: {
    en: 'You remit %{difference} more a year than with the regular method.',
    fr: 'Vous versez %{difference} de plus par année qu’avec la méthode habituelle.',
  },
  salesLimitNotice: {
    en: 'With sales above %{limit} a year, GST/HST included, you can’t choose the quick method or stay on it.',
    fr: 'Au-delà de %{limit} de ventes par année, TPS/TVH comprise, vous ne pouvez ni choisir ni conserver la méthode rapide.',
  },
  gstHst: { en: 'GST/HST', fr: 'TPS/TVH' },
  qst: { en: 'QST', fr: 'TVQ' },
  quickSection: { en: '%{tax}, quick method', fr: '%{tax}, méthode rapide' },
  regularSection: { en: '%{tax}, regular method', fr: '%{tax}, méthode habituelle' },
  shareOfSales: { en: 'Share of sales, tax included', fr: 'Part des ventes, taxe comprise' },
  credit: { en: 'Credit on your first sales', fr: 'Crédit sur les premières ventes' },
  collected: { en: 'Tax collected', fr: 'Taxe perçue' },
  inputCredits: { en: 'Tax paid on expenses', fr: 'Taxe payée sur les dépenses' },
  remittance: { en: 'To remit', fr: 'À verser' },
  excludedBusinesses: {
    en: 'Not open to legal, accounting, bookkeeping, actuarial, tax or financial services, or to charities.',
    fr: 'Cette méthode n’est pas offerte aux services juridiques, comptables, actuariels, fiscaux, financiers ou de tenue de livres, ni aux organismes de bienfaisance.',
  },
  creditAssumption: {
    en: 'The quick method election is in force all year. Tax on equipment is recovered under either method, so it is left out.',
    fr: 'Le choix de la méthode rapide est en vigueur toute l’année. La taxe sur l’équipement se récupère avec les deux méthodes; elle est donc exclue.',
  },
  incomeAssumption: {
    en: 'What the quick method saves you is taxable income.',
    fr: 'L’économie que procure la méthode rapide est un revenu imposable.',
  },
});
