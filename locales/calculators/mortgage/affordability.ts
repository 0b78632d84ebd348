import { defineMessages } from '@/locales/message';

export const messages = defineMessages('affordability', {
  downPaymentHelp: { en: 'Closing costs come on top of this.', fr: 'Les frais de clôture s’ajoutent à ce montant.' },
  maxPrice: { en: 'Highest price', fr: 'Prix maximal' },
  gds: {
    en: 'Income sets the limit: housing costs can take at most %{rate} of it.',
    fr: 'Votre revenu fixe la limite : le logement peut en prendre au plus %{rate}.',
  },
  tds: {
    en: 'Debts set the limit: with housing, they can take at most %{rate} of income.',
    fr: 'Vos dettes fixent la limite : avec le logement, elles peuvent prendre au plus %{rate} du revenu.',
  },
  belowMinimumDown: {
    en: 'Your down payment sets the limit: it is the minimum for this price.',
    fr: 'Votre mise de fonds fixe la limite : c’est le minimum exigé à ce prix.',
  },
  uninsurable: {
    en: 'Your down payment sets the limit: homes of %{limit} or more need %{rate} down.',
    fr: 'Votre mise de fonds fixe la limite : il faut %{rate} du prix à partir de %{limit}.',
  },
  amortizationTooLong: {
    en: 'Your down payment sets the limit: this amortization needs %{rate} down.',
    fr: 'Votre mise de fonds fixe la limite : cet amortissement exige %{rate} du prix.',
  },
  noMortgage: { en: 'No mortgage', fr: 'Aucun prêt' },
  noRoom: {
    en: 'Debts and housing costs already reach the lender’s limit for this income.',
    fr: 'Les dettes et les frais de logement atteignent déjà la limite permise pour ce revenu.',
  },
  shortenedAmortization: {
    en: 'This price uses %{years}, the longest insured amortization unless you are a first-time buyer or the home is newly built.',
    fr: 'Ce prix suppose %{years}, l’amortissement maximal d’un prêt assuré, sauf pour un premier achat ou une habitation neuve.',
  },
  perMonth: { en: 'Payment', fr: 'Mensualité' },
  cash: { en: 'Cash needed', fr: 'Fonds requis' },
  shortShare: { en: 'Of net pay', fr: 'Du salaire net' },
  payUse: { en: 'Where your monthly pay would go', fr: 'Où irait votre paie du mois' },
  net: { en: 'net', fr: 'net' },
  budget: { en: 'Your monthly budget', fr: 'Votre budget mensuel' },
  takeHomePay: { en: 'Take-home pay', fr: 'Salaire net' },
  netOfSalary: { en: 'Yearly net on a salary of %{salary}', fr: 'Net annuel d’un salaire de %{salary}' },
  otherHousingCosts: { en: 'Property tax, heating and fees', fr: 'Impôt foncier, chauffage et frais' },
  debts: { en: 'Debt payments', fr: 'Paiements de dettes' },
  leftOver: { en: 'Left for everything else', fr: 'Reste pour les autres dépenses' },
  paymentShare: { en: 'Payment as a share of take-home pay', fr: 'Part du versement dans le salaire net' },
  takeHomeAssumption: {
    en: 'Take-home pay treats each income as a salary with basic credits only, and leaves out rent received.',
    fr: 'Pour le salaire net, chaque revenu compte comme un salaire, avec les seuls crédits de base. Les loyers reçus sont exclus.',
  },
});
