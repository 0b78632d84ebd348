import { defineMessages } from '@/locales/message';

export const messages = defineMessages('studentLoan', {
  provinceHelp: { en: 'The one that granted your student aid.', fr: 'Là où votre aide financière a été accordée.' },
  federalBalance: { en: 'Canada Student Loan balance', fr: 'Solde du prêt d’études canadien' },
  provincialBalance: { en: 'Provincial or territorial loan balance', fr: 'Solde du prêt provincial ou territorial' },
  provincialRate: { en: 'Provincial or territorial rate', fr: 'Taux provincial ou territorial' },
  provincialRateHelp: {
    en: 'Leave blank for the standard rate, or enter the one on your statement.',
    fr: 'Laissez vide pour le taux habituel, ou entrez celui de votre relevé.',
  },
  noBalance: { en: 'Enter a balance above zero.', fr: 'Entrez un solde supérieur à zéro.' },
  badge: { en: '%{year} rates', fr: 'Taux de %{year}' },
  residenceNotice: {
    en: 'The loan is interest-free only for eligible borrowers who live %{inProvince}. Otherwise, enter your rate.',
    fr: 'Le prêt est sans intérêt seulement pour les personnes admissibles qui vivent %{inProvince}. Sinon, entrez votre taux.',
  },
  paymentByLoan: { en: 'Payment by loan', fr: 'Versement par prêt' },
  federalPayment: { en: 'Canada Student Loan', fr: 'Prêt d’études canadien' },
  provincialPayment: { en: 'Provincial or territorial loan', fr: 'Prêt provincial ou territorial' },
  interestFree: { en: 'Interest-free', fr: 'Sans intérêt' },
  atRate: { en: 'At %{rate}', fr: 'À %{rate}' },
  gracePeriodAssumption: {
    en: 'Balances are those on the day repayment starts. Add any interest charged during the grace period.',
    fr: 'Les soldes sont ceux du début du remboursement. Ajoutez-y les intérêts courus pendant le délai de grâce, s’il y a lieu.',
  },
  assistanceAssumption: {
    en: 'Rates stay the same. Repayment assistance and the tax credit for interest are not included.',
    fr: 'Les taux ne changent pas. L’aide au remboursement et le crédit d’impôt pour intérêts ne sont pas compris.',
  },
});
