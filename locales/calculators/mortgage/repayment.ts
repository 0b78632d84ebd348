import { defineMessages } from '@/locales/message';

export const frequencyNames = defineMessages('mortgageFrequency', {
  monthly: { en: 'Monthly', fr: 'Mensuel' },
  semiMonthly: { en: 'Twice a month', fr: 'Deux fois par mois' },
  biweekly: { en: 'Biweekly', fr: 'Aux deux semaines' },
  weekly: { en: 'Weekly', fr: 'Chaque semaine' },
  acceleratedBiweekly: { en: 'Accelerated biweekly', fr: 'Aux deux semaines, accéléré' },
  acceleratedWeekly: { en: 'Accelerated weekly', fr: 'Chaque semaine, accéléré' },
});

export const paymentLabels = defineMessages('mortgagePaymentLabel', {
  monthly: { en: 'Monthly payment', fr: 'Versement mensuel' },
  semiMonthly: { en: 'Twice-monthly payment', fr: 'Versement bimensuel' },
  biweekly: { en: 'Biweekly payment', fr: 'Versement aux 2 sem.' },
  weekly: { en: 'Weekly payment', fr: 'Versement par semaine' },
  acceleratedBiweekly: { en: 'Accelerated biweekly', fr: 'Aux 2 sem., accéléré' },
  acceleratedWeekly: { en: 'Accelerated weekly', fr: 'Par semaine, accéléré' },
});

export const repaymentMessages = defineMessages('mortgageRepayment', {
  principal: { en: 'Mortgage amount', fr: 'Montant du prêt' },
  balance: { en: 'Mortgage balance', fr: 'Solde du prêt' },
  rate: { en: 'Interest rate', fr: 'Taux d’intérêt' },
  currentRate: { en: 'Current rate', fr: 'Taux actuel' },
  newRate: { en: 'New rate', fr: 'Nouveau taux' },
  qualifyingRate: { en: 'Qualifying rate', fr: 'Taux admissible' },
  amortization: { en: 'Amortization', fr: 'Amortissement' },
  amortizationLeft: { en: 'Amortization left', fr: 'Amortissement restant' },
  amortizationLeftHelp: {
    en: 'The time until it’s fully repaid. Decimals are fine.',
    fr: 'Le temps qu’il reste pour tout rembourser. Les décimales sont acceptées.',
  },
  monthsLeft: { en: 'Time left in the term', fr: 'Temps restant au terme' },
  termsGroup: { en: 'Payments and term', fr: 'Versements et terme' },
  frequency: { en: 'Payment frequency', fr: 'Fréquence des versements' },
  frequencyHelp: {
    en: 'Accelerated adds up to one extra monthly payment a year.',
    fr: 'L’option accélérée équivaut à une mensualité de plus par année.',
  },
  term: { en: 'Term', fr: 'Terme' },
  termHelp: { en: 'How long the contract runs before you renew.', fr: 'La durée du contrat avant son renouvellement.' },
  rateType: { en: 'Rate type', fr: 'Type de taux' },
  fixed: { en: 'Fixed', fr: 'Fixe' },
  variable: { en: 'Variable', fr: 'Variable' },
  open: { en: 'Open', fr: 'Ouvert' },
  compounding: { en: 'Interest compounds', fr: 'Intérêts composés' },
  compoundingHelp: {
    en: 'It depends on the lender. Check your contract.',
    fr: 'Cela dépend du prêteur. Vérifiez votre contrat.',
  },
  monthly: { en: 'Every month', fr: 'Chaque mois' },
  semiAnnual: { en: 'Twice a year', fr: 'Deux fois par année' },
  everyPayment: { en: 'With every payment', fr: 'À chaque versement' },
  startDate: { en: 'Start date', fr: 'Date de début' },
  startDateHelp: {
    en: 'The first payment comes one period later.',
    fr: 'Le premier versement a lieu une période plus tard.',
  },
  prepayments: { en: 'Prepayments', fr: 'Remboursements anticipés' },
  extraPerPayment: { en: 'Extra with each payment', fr: 'Supplément à chaque versement' },
  annualLumpSum: { en: 'Lump sum every year', fr: 'Somme forfaitaire annuelle' },
  lumpSum: { en: 'One-time lump sum', fr: 'Somme forfaitaire unique' },

  payment: { en: 'Payment', fr: 'Versement' },
  currentPayment: { en: 'Current payment', fr: 'Versement actuel' },
  newPayment: { en: 'New payment', fr: 'Nouveau versement' },
  change: { en: 'Change', fr: 'Écart' },
  shortRate: { en: 'Rate', fr: 'Taux' },
  periodicRate: {
    en: {
      one: '%{rate} compounded once a year, per payment',
      other: '%{rate} compounded %{count} times a year, per payment',
    },
    fr: {
      one: '%{rate} composé une fois l’an, par versement',
      other: '%{rate} composé %{count} fois l’an, par versement',
    },
  },
  levelPayment: { en: '%{principal} in %{total} equal payments', fr: '%{principal} en %{total} versements égaux' },
  paymentCount: { en: 'Payments', fr: 'Versements' },
  numberOfPayments: { en: 'Number of payments', fr: 'Nombre de versements' },
  finalPayment: { en: 'Last payment', fr: 'Dernier versement' },
  payoffTime: { en: 'Paid off in', fr: 'Remboursé en' },
  payoffDate: { en: 'Payoff date', fr: 'Fin du prêt' },
  lifetime: { en: 'Over the whole mortgage', fr: 'Sur toute la durée du prêt' },
  totalInterest: { en: 'Total interest', fr: 'Intérêts totaux' },
  totalPaid: { en: 'Total paid', fr: 'Total versé' },
  overTerm: { en: 'Over a term of %{years}', fr: 'Pendant le terme de %{years}' },
  principalRepaid: { en: 'Principal repaid', fr: 'Capital remboursé' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  balanceAtTerm: { en: 'Owing at the end of the term', fr: 'Solde à la fin du terme' },
  interestWithout: { en: 'Interest without prepayments', fr: 'Intérêts sans remboursement anticipé' },
  interestWith: { en: 'Interest with prepayments', fr: 'Intérêts avec remboursements anticipés' },
  interestSaved: { en: 'Interest saved', fr: 'Intérêts économisés' },
  timeSaved: { en: 'Time saved', fr: 'Temps gagné' },
  balanceByYear: { en: 'Balance by year', fr: 'Solde par année' },
  withoutPrepayments: { en: 'Without prepayments', fr: 'Sans remboursement anticipé' },
  termEnd: { en: 'End of term', fr: 'Fin du terme' },
  nearbyRates: { en: 'If the rate were different', fr: 'Si le taux était différent' },

  constantRateAssumption: {
    en: 'Totals assume the same rate until the end. Interest is rounded to the cent each period, and the last payment clears the balance.',
    fr: 'Les totaux supposent le même taux jusqu’à la fin. Les intérêts sont arrondis au cent à chaque période, et le dernier versement règle le solde.',
  },
  fixedRateAssumption: {
    en: 'Interest compounds twice a year, as it does on fixed-rate mortgages.',
    fr: 'Les intérêts sont composés deux fois par année, comme pour les prêts à taux fixe.',
  },
  prepaymentAssumption: {
    en: 'Yearly lump sums are paid on each anniversary. Lenders limit how much you can prepay without a charge.',
    fr: 'Les sommes annuelles sont versées à chaque anniversaire du prêt. Les prêteurs limitent ce que vous pouvez rembourser sans frais.',
  },
});
