import { defineMessages } from '../message';

export const fieldMessages = defineMessages('field', {
  increase: { en: 'Increase: %{label}', fr: 'Augmenter : %{label}' },
  decrease: { en: 'Decrease: %{label}', fr: 'Diminuer : %{label}' },
  changeSign: { en: 'Switch between plus and minus', fr: 'Changer de signe' },
  dollars: { en: 'Dollars', fr: 'Dollars' },
  percent: { en: 'Percent', fr: 'Pourcentage' },
  amountMode: { en: 'Dollars or percent', fr: 'Dollars ou pourcentage' },
  swap: { en: 'Swap', fr: 'Inverser' },
  required: { en: 'Required', fr: 'À remplir' },
  estimate: { en: '≈ %{value}', fr: '≈ %{value}' },
  datePlaceholder: { en: 'YYYY-MM-DD', fr: 'AAAA-MM-JJ' },
  today: { en: 'Today', fr: 'Aujourd’hui' },
  openCalendar: { en: 'Open the calendar', fr: 'Ouvrir le calendrier' },
  month: { en: 'Month', fr: 'Mois' },
  previousMonth: { en: 'Previous month', fr: 'Mois précédent' },
  nextMonth: { en: 'Next month', fr: 'Mois suivant' },
  rowTitle: { en: '%{label} %{number}', fr: '%{label} %{number}' },
  removeRow: { en: 'Remove: %{row}', fr: 'Retirer : %{row}' },
  rowRemoved: { en: 'Row removed', fr: 'Ligne retirée' },
});
