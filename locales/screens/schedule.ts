import { defineMessages } from '../message';

export const scheduleMessages = defineMessages('schedule', {
  view: { en: 'View', fr: 'Affichage' },
  byPayment: { en: 'Every payment', fr: 'Par versement' },
  byYear: { en: 'By year', fr: 'Par année' },
  number: { en: 'No.', fr: 'Nº' },
  shortYear: { en: 'Year', fr: 'An' },
  date: { en: 'Date', fr: 'Date' },
  payment: { en: 'Payment', fr: 'Versement' },
  interest: { en: 'Interest', fr: 'Intérêts' },
  principal: { en: 'Principal', fr: 'Capital' },
  balance: { en: 'Balance', fr: 'Solde' },
  paymentRow: { en: 'No. %{number}', fr: 'Nº %{number}' },
  yearRow: { en: 'Year %{number}', fr: 'Année %{number}' },
  yearTotal: { en: 'Year %{number} total', fr: 'Total de l’année %{number}' },
  summary: {
    en: 'You pay %{paid} in all, including %{interest} of interest.',
    fr: 'Vous payez %{paid} en tout, dont %{interest} d’intérêts.',
  },
  shareCsv: { en: 'Share as a spreadsheet (CSV)', fr: 'Partager le fichier CSV' },
  emptyTitle: { en: 'No schedule to show', fr: 'Aucun échéancier à afficher' },
  emptyHelp: {
    en: 'Open a mortgage or loan calculator, then choose Schedule.',
    fr: 'Ouvrez un calculateur d’hypothèque ou de prêt, puis choisissez Échéancier.',
  },
});
