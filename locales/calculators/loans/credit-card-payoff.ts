import { defineMessages } from '@/locales/message';

export const messages = defineMessages('creditCardPayoff', {
  payment: { en: 'Monthly payment', fr: 'Paiement mensuel' },
  paymentHelp: {
    en: 'A fixed amount, or a percentage of each month’s balance (at least %{floor}).',
    fr: 'Un montant fixe, ou un pourcentage du solde de chaque mois (au moins %{floor}).',
  },
  quebecMinimum: {
    en: 'In Quebec, the minimum payment is %{rate} of the balance: %{minimum} this month.',
    fr: 'Au Québec, le paiement minimum est de %{rate} du solde, soit %{minimum} ce mois-ci.',
  },
  targetTable: { en: 'To clear it in a set time', fr: 'Pour rembourser dans un délai donné' },
  noPurchasesAssumption: {
    en: 'You make no new purchases and pay no fees.',
    fr: 'Vous ne faites aucun nouvel achat et ne payez aucuns frais.',
  },
});
