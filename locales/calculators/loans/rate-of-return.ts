import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateOfReturn', {
  startValue: { en: 'Starting value', fr: 'Valeur de départ' },
  startDate: { en: 'Start date', fr: 'Date de début' },
  endValue: { en: 'Ending value', fr: 'Valeur finale' },
  endDate: { en: 'End date', fr: 'Date de fin' },
  flows: { en: 'Deposits and withdrawals in between', fr: 'Dépôts et retraits entre ces dates' },
  flow: { en: 'Transaction', fr: 'Opération' },
  addFlow: { en: 'Add a transaction', fr: 'Ajouter une opération' },
  kind: { en: 'Type', fr: 'Type' },
  deposit: { en: 'Deposit', fr: 'Dépôt' },
  withdrawal: { en: 'Withdrawal', fr: 'Retrait' },
  amount: { en: 'Amount', fr: 'Montant' },
  date: { en: 'Date', fr: 'Date' },
  endBeforeStart: { en: 'Enter a date after the start date.', fr: 'Entrez une date postérieure à la date de début.' },
  dateOutsidePeriod: {
    en: 'Enter a date between the start and end dates.',
    fr: 'Entrez une date comprise entre le début et la fin.',
  },
  returnTooHigh: {
    en: 'This gain is too fast to state as a yearly rate. Check the values and dates.',
    fr: 'Ce gain est trop rapide pour être exprimé en taux annuel. Vérifiez les valeurs et les dates.',
  },
  summary: {
    en: 'Earned steadily for %{years}, this rate gives your result.',
    fr: 'Maintenu pendant %{years}, ce taux donne votre résultat.',
  },
  gain: { en: 'Gain or loss', fr: 'Gain ou perte' },
  totalReturn: { en: 'Total return', fr: 'Rendement total' },
  shortPeriodNotice: {
    en: 'The period is under a year, so the yearly rate supposes that the same pace continues.',
    fr: 'La période dure moins d’un an : le taux annuel suppose que le même rythme se maintient.',
  },
  methodAssumption: {
    en: 'The yearly return is money-weighted, as on your annual performance report, and is before tax and inflation. The total return is the gain over all the money put in.',
    fr: 'Le rendement annuel est pondéré en fonction des flux, comme dans votre rapport de rendement, avant impôt et inflation. Le rendement total est le gain divisé par toutes les sommes versées.',
  },
});
