import { defineMessages } from '@/locales/message';

export const messages = defineMessages('personalLoan', {
  extraPayment: { en: 'Extra with each payment', fr: 'Supplément à chaque versement' },
  extraPaymentEffect: { en: 'What paying extra does', fr: 'Effet du supplément' },
  requiredPayment: { en: 'Payment without the extra', fr: 'Versement sans supplément' },
  interestSaved: { en: 'Interest saved', fr: 'Intérêts économisés' },
  feesAssumption: {
    en: 'Fees and loan insurance are not included.',
    fr: 'Les frais et l’assurance prêt ne sont pas compris.',
  },
});
