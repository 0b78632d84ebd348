import { defineMessages } from '@/locales/message';

export const messages = defineMessages('gic', {
  interestOption: { en: 'Interest', fr: 'Intérêts' },
  yearly: { en: 'Compounded yearly', fr: 'Composés chaque année' },
  semiAnnually: { en: 'Compounded twice a year', fr: 'Composés deux fois par année' },
  monthly: { en: 'Compounded monthly', fr: 'Composés chaque mois' },
  paidOut: { en: 'Paid out, not compounded', fr: 'Versés, non composés' },
  taxable: { en: 'Held in a taxable account', fr: 'Détenu dans un compte imposable' },
  taxableHelp: {
    en: 'Leave off for a TFSA, RRSP or FHSA.',
    fr: 'Laissez désactivé pour un CELI, un REER ou un CELIAPP.',
  },
  totalInterest: { en: 'Interest earned', fr: 'Intérêts gagnés' },
  totalReceived: { en: 'Total received', fr: 'Total reçu' },
  summary: {
    en: 'After %{term}, you will have received %{total} in principal and interest.',
    fr: 'Après %{term}, vous aurez reçu %{total} en capital et en intérêts.',
  },
  interestByYear: { en: 'Interest by year', fr: 'Intérêts par année' },
  tax: { en: 'Tax', fr: 'Impôt' },
  afterTaxInterest: { en: 'Net interest', fr: 'Intérêts nets' },
  taxAssumption: {
    en: 'Interest is taxed each year, even before it is paid. Every year uses the %{year} tax rates and the same income.',
    fr: 'Les intérêts sont imposés chaque année, même avant leur versement. Les taux d’imposition de %{year} et le même revenu servent pour toutes les années.',
  },
  partPeriodAssumption: {
    en: 'A part period earns simple interest. Amounts are in future dollars.',
    fr: 'Une période incomplète rapporte des intérêts simples. Les montants sont en dollars futurs.',
  },
});
