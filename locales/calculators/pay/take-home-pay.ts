import { defineMessages } from '@/locales/message';

export const messages = defineMessages('takeHomePay', {
  payBasis: { en: 'You are paid', fr: 'Votre rémunération' },
  salary: { en: 'A salary', fr: 'Annuelle' },
  hourly: { en: 'By the hour', fr: 'À l’heure' },
  hoursPerWeekHelp: { en: 'Paid every week of the year.', fr: 'Payées chaque semaine de l’année.' },
  summary: {
    en: 'You keep %{share} of %{salary} %{inProvince}, or %{monthly} a month on average.',
    fr: 'Vous gardez %{share} de %{salary} %{inProvince}, soit %{monthly} par mois en moyenne.',
  },
  creditsSummary: {
    en: 'Refundable credits more than cover the deductions on %{salary} %{inProvince}, leaving %{monthly} a month on average.',
    fr: 'Les crédits remboursables dépassent les retenues sur %{salary} %{inProvince}, ce qui laisse %{monthly} par mois en moyenne.',
  },
  averageCheque: { en: 'Average pay', fr: 'Paie moyenne' },
  firstCheque: { en: 'In January', fr: 'En janvier' },
  lastCheque: { en: 'In December', fr: 'En décembre' },
  contributionsStop: {
    en: 'A January cheque is %{first}, not the %{average} average. %{plan} and EI come off only until you reach each one’s yearly maximum, so early cheques are smaller. The average also counts any refund when you file.',
    fr: 'Une paie de janvier est de %{first}, alors que la moyenne est de %{average}. Le %{plan} et l’AE ne sont retenus que jusqu’à leur maximum annuel : les premières paies sont donc plus petites. La moyenne compte aussi un éventuel remboursement d’impôt.',
  },
  contributionsStopAndRatesChange: {
    en: 'A January cheque is %{first}, not the %{average} average. Withholding rates changed in July, and %{plan} and EI come off only until you reach each one’s yearly maximum. The average also counts what is settled when you file.',
    fr: 'Une paie de janvier est de %{first}, alors que la moyenne est de %{average}. Les taux de retenue ont changé en juillet, et le %{plan} et l’AE ne sont retenus que jusqu’à leur maximum annuel. La moyenne compte aussi le rajustement à la déclaration.',
  },
  ratesChange: {
    en: 'A January cheque is %{first}, not the %{average} average. Withholding rates changed in July, and the average also counts what is settled when you file.',
    fr: 'Une paie de janvier est de %{first}, alors que la moyenne est de %{average}. Les taux de retenue ont changé en juillet, et la moyenne compte aussi le rajustement à la déclaration.',
  },
  chequesAreEqual: {
    en: 'Every cheque is %{first}. The %{average} average also counts the refund or balance when you file, because withholding is only an estimate of your tax.',
    fr: 'Chaque paie est de %{first}. La moyenne de %{average} compte aussi le remboursement ou le solde à la déclaration, car les retenues ne font qu’estimer votre impôt.',
  },
  stopSection: { en: 'Last cheque with each contribution', fr: 'Dernière retenue de chaque cotisation' },
  toYearEnd: { en: 'To year end', fr: 'Fin d’année' },
  belowMaximum: { en: 'You stay under the %{maximum} maximum', fr: 'Vous restez sous le maximum de %{maximum}' },
  chequeNumber: { en: 'Cheque %{number} of %{total}', fr: 'Paie %{number} sur %{total}' },
  takenBefore: { en: 'Taken from earlier cheques', fr: 'Retenu sur les paies précédentes' },
  takenThatDay: { en: 'Taken from this cheque', fr: 'Retenu sur cette paie' },
  yearlyMaximum: { en: 'Yearly maximum', fr: 'Maximum annuel' },
  secondTierNote: {
    en: '%{name} is a second, smaller contribution that starts once the year’s pay passes %{ceiling}. Everything restarts in January.',
    fr: 'Le %{name} est une deuxième cotisation, plus faible, retenue quand le salaire de l’année dépasse %{ceiling}. Tout recommence en janvier.',
  },
  reconciliationSection: { en: 'From January’s cheque to the year', fr: 'De la paie de janvier à l’année' },
  atJanuaryRate: { en: 'If every cheque were like January’s', fr: 'Si chaque paie égalait celle de janvier' },
  chequeTotal: { en: 'Paid to you in the year', fr: 'Reçu pendant l’année' },
  chequeChart: { en: 'The year, cheque by cheque', fr: 'L’année, paie par paie' },
  chequeTable: { en: 'Every cheque', fr: 'Toutes les paies' },
  date: { en: 'Date', fr: 'Date' },
  chequeTableNote: {
    en: 'A contribution reaches its maximum on each highlighted cheque.',
    fr: 'Une cotisation atteint son maximum à chaque paie surlignée.',
  },
  stubLink: { en: 'Check a pay stub', fr: 'Vérifier un bulletin de paie' },
  stopChequeLink: { en: 'Open the %{date} cheque', fr: 'Ouvrir la paie du %{date}' },
  chequeAssumption: {
    en: 'The cheques split the year’s pay into %{total} equal parts from one employer, with the basic personal amounts claimed.',
    fr: 'Le salaire est réparti en %{total} paies égales d’un seul employeur, avec les montants personnels de base.',
  },
});
