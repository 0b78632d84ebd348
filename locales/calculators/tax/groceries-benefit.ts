import { defineMessages } from '@/locales/message';

export const messages = defineMessages('groceriesBenefit', {
  children: { en: 'Children under %{age}', fr: 'Enfants de moins de %{age} ans' },
  quarterly: { en: 'Per quarter', fr: 'Par trimestre' },
  summary: {
    en: 'This tax-free benefit replaces the GST/HST credit. Filing your return is all it takes.',
    fr: 'Cette allocation non imposable remplace le crédit pour la TPS/TVH. Il suffit de produire votre déclaration.',
  },
  adultAmount: { en: 'Amount for you', fr: 'Montant pour vous' },
  coupleAmount: { en: 'Amount for you and your spouse', fr: 'Montant pour vous et votre conjoint' },
  childAmount: { en: 'Amount for children', fr: 'Montant pour enfants' },
  firstChildNote: {
    en: 'A single parent’s first child counts as an adult',
    fr: 'Le premier enfant d’un parent seul compte comme un adulte',
  },
  singleSupplement: { en: 'Single supplement', fr: 'Supplément pour célibataire' },
  payments: { en: 'Payments', fr: 'Versements' },
  month: { en: 'Month', fr: 'Mois' },
  amount: { en: 'Amount', fr: 'Montant' },
  proposedSupplement: {
    en: 'The federal budget proposes a one-time supplement in early %{year}, worth %{amount} to you. It is not in the total.',
    fr: 'Le budget fédéral propose un supplément unique au début de %{year}, soit %{amount} pour vous. Il n’est pas compris dans le total.',
  },
  scopeAssumption: {
    en: 'You are %{age} or older, or have a spouse or child. Provincial and territorial credits paid with this benefit are not included.',
    fr: 'Vous avez %{age} ans ou plus, ou vous avez un conjoint ou un enfant. Les crédits provinciaux et territoriaux versés avec l’allocation ne sont pas compris.',
  },
});
