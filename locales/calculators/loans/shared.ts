import { defineMessages } from '@/locales/message';

export const loanMessages = defineMessages('loans', {
  amountBorrowed: { en: 'Amount borrowed', fr: 'Montant emprunté' },
  balanceOwing: { en: 'Balance owing', fr: 'Solde dû' },
  interestRate: { en: 'Interest rate', fr: 'Taux d’intérêt' },
  term: { en: 'Term', fr: 'Durée' },
  frequency: { en: 'Frequency', fr: 'Fréquence' },
  monthly: { en: 'Monthly', fr: 'Chaque mois' },
  biweekly: { en: 'Every two weeks', fr: 'Toutes les deux semaines' },
  weekly: { en: 'Weekly', fr: 'Chaque semaine' },
  payment: { en: 'Payment number', fr: 'Numéro du versement' },
  perMonth: { en: 'Per month', fr: 'Par mois' },
  paidOffIn: { en: 'Paid off in', fr: 'Remboursé en' },
  principal: { en: 'Principal', fr: 'Capital' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  totalPaid: { en: 'Total paid', fr: 'Total payé' },
  costOfBorrowing: { en: 'Cost of borrowing', fr: 'Coût d’emprunt' },
  summary: {
    en: {
      one: 'You make %{count} payment and pay %{interest} in interest.',
      other: 'You make %{count} payments and pay %{interest} in interest.',
    },
    fr: {
      one: 'Vous faites %{count} versement et payez %{interest} d’intérêts.',
      other: 'Vous faites %{count} versements et payez %{interest} d’intérêts.',
    },
  },
  neverPaidOff: {
    en: 'Balance never paid off. Pay more than the month’s interest of %{interest}.',
    fr: 'Solde jamais remboursé. Payez plus que les intérêts du mois, soit %{interest}.',
  },
  payoffTooLong: {
    en: 'Paying this off would take more than %{years} years. Enter a larger payment.',
    fr: 'Le remboursement prendrait plus de %{years} ans. Entrez un montant plus élevé.',
  },
  criminalRate: {
    en: 'Charging more than %{rate} APR is a criminal offence in Canada, except on certain payday, pawn and business loans.',
    fr: 'Exiger un taux annuel de plus de %{rate} est une infraction criminelle au Canada, sauf pour certains prêts sur salaire, sur gage ou commerciaux.',
  },
  fixedRateAssumption: {
    en: 'The rate stays the same. The last payment is adjusted to clear the balance.',
    fr: 'Le taux ne change pas. Le dernier versement est ajusté pour régler le solde.',
  },
  monthlyInterestAssumption: {
    en: 'Interest is worked out monthly. Lenders count it by the day, so statements differ slightly.',
    fr: 'Les intérêts sont calculés par mois. Les prêteurs les comptent par jour; vos relevés peuvent donc différer un peu.',
  },
  vehiclePrice: { en: 'Price before tax', fr: 'Prix avant taxes' },
  vehiclePriceHelp: {
    en: 'Include freight, options and dealer fees.',
    fr: 'Incluez le transport, les options et les frais du concessionnaire.',
  },
  downPayment: { en: 'Down payment', fr: 'Mise de fonds' },
  vehicleType: { en: 'Type of vehicle', fr: 'Type de véhicule' },
  passenger: { en: 'Car, SUV or light truck', fr: 'Auto, VUS ou camionnette' },
  zeroEmission: { en: 'Zero-emission vehicle', fr: 'Véhicule zéro émission' },
  nonPassenger: { en: 'Heavy truck or motorhome', fr: 'Camion lourd ou autocaravane' },
  luxuryTax: { en: 'Federal luxury tax', fr: 'Taxe de luxe fédérale' },
  luxuryTaxNote: {
    en: 'The lesser of %{rateOnPrice} of the price and %{rateOnExcess} of the part above %{threshold}',
    fr: 'Le moindre de %{rateOnPrice} du prix et de %{rateOnExcess} de la partie qui dépasse %{threshold}',
  },
  vehicleCostsAssumption: {
    en: 'Insurance, registration and rebates are not included.',
    fr: 'L’assurance, l’immatriculation et les rabais ne sont pas compris.',
  },
  repayment: { en: 'Repayment', fr: 'Remboursement' },
  vehicleBadge: { en: '%{year} sales taxes', fr: 'Taxes de %{year}' },
});

export const paymentLabels = defineMessages('loanPayment', {
  monthly: { en: 'Monthly payment', fr: 'Versement mensuel' },
  biweekly: { en: 'Biweekly payment', fr: 'Versement toutes les 2 sem.' },
  weekly: { en: 'Weekly payment', fr: 'Versement par semaine' },
});
