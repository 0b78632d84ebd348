import { defineMessages } from '@/locales/message';

export const purchaseMessages = defineMessages('homePurchase', {
  price: { en: 'Home price', fr: 'Prix de la propriété' },
  homeValue: { en: 'Home value', fr: 'Valeur de la propriété' },
  downPayment: { en: 'Down payment', fr: 'Mise de fonds' },
  buyerGroup: { en: 'Buyer and home', fr: 'Acheteur et propriété' },
  buyer: { en: 'First-time buyer?', fr: 'Premier achat?' },
  buyerHelp: {
    en: 'Count your spouse’s homes too. “Recent” means this year or the %{years} years before.',
    fr: 'Comptez aussi les propriétés de votre conjoint. « Récent » veut dire cette année ou les %{years} précédentes.',
  },
  repeat: { en: 'Current or recent owner', fr: 'Propriétaire actuel ou récent' },
  neverOwned: { en: 'Never owned a home', fr: 'Jamais été propriétaire' },
  notRecentOwner: { en: 'Owned, but not recently', fr: 'Propriétaire il y a longtemps' },
  newBuild: { en: 'Newly built home', fr: 'Habitation neuve' },
  borrowedDownPayment: { en: 'Borrowed down payment', fr: 'Mise de fonds empruntée' },
  borrowedDownPaymentHelp: {
    en: 'From a loan or line of credit. A family gift isn’t borrowed.',
    fr: 'Tirée d’un prêt ou d’une marge de crédit. Un don familial n’est pas un emprunt.',
  },
  closingDate: { en: 'Closing date', fr: 'Date de clôture' },
  closingDateHelp: { en: 'The day the home becomes yours.', fr: 'Le jour où vous devenez propriétaire.' },
  closingBadge: { en: 'Closing %{date}', fr: 'Clôture le %{date}' },
  propertyTax: { en: 'Yearly property tax', fr: 'Impôt foncier annuel' },
  propertyTaxHelp: {
    en: 'Estimated as a share of the price. Choose $ to enter the real bill.',
    fr: 'Estimé en pourcentage du prix. Choisissez $ pour entrer le montant réel.',
  },
  condoFees: { en: 'Condo fees', fr: 'Frais de copropriété' },
  perMonth: { en: '/month', fr: '/mois' },
  perYear: { en: '/year', fr: '/an' },

  noLoan: {
    en: 'This covers the whole price, so there is no mortgage. Enter less than the price.',
    fr: 'Ce montant couvre tout le prix : il ne reste rien à emprunter. Entrez moins que le prix.',
  },
  uninsurable: {
    en: 'Mortgage insurance is unavailable on a home of %{limit} or more, so the minimum is %{rate}: %{minimum}.',
    fr: 'L’assurance prêt hypothécaire n’est pas offerte à partir de %{limit}. Le minimum est donc de %{rate}, soit %{minimum}.',
  },
  belowMinimumDown: {
    en: 'The minimum down payment at this price is %{minimum}.',
    fr: 'À ce prix, la mise de fonds minimale est de %{minimum}.',
  },
  amortizationTooLong: {
    en: 'With less than %{rate} down, the limit is %{years}, unless you are a first-time buyer or the home is newly built.',
    fr: 'Avec moins de %{rate} de mise de fonds, la limite est de %{years}, sauf pour un premier achat ou une habitation neuve.',
  },
  useValue: { en: 'Use %{value}', fr: 'Utiliser %{value}' },

  financing: { en: 'What you borrow', fr: 'Ce que vous empruntez' },
  downPaymentShare: { en: '%{share} of the price', fr: '%{share} du prix' },
  minimumDown: { en: 'Minimum down payment', fr: 'Mise de fonds minimale' },
  premium: { en: 'Insurance premium', fr: 'Prime d’assurance prêt' },
  shortPremium: { en: 'Premium', fr: 'Assurance' },
  loanToValue: { en: 'Loan-to-value', fr: 'Prêt-valeur' },
  tierRate: { en: 'Rate for a loan of %{share} of the price', fr: 'Taux pour un prêt de %{share} du prix' },
  surcharge: { en: 'Surcharge past %{years}', fr: 'Surprime au-delà de %{years}' },
  premiumTax: { en: 'Sales tax on the premium', fr: 'Taxe sur la prime' },
  premiumTaxNote: { en: 'Paid in cash at closing', fr: 'Payable comptant à la clôture' },
  closingCosts: { en: 'Closing costs', fr: 'Frais de clôture' },
  cashNeeded: { en: 'Cash needed', fr: 'Fonds requis' },
  ownerOccupiedAssumption: {
    en: 'For a home of one or two units that you will live in. Rentals and larger buildings need more down.',
    fr: 'Pour une propriété d’un ou deux logements que vous habiterez. Un immeuble locatif ou plus grand exige une mise de fonds plus élevée.',
  },
});
