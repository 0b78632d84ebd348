import { defineMessages } from '@/locales/message';

export const messages = defineMessages('donationCredit', {
  donations: { en: 'Donations to claim', fr: 'Dons à déclarer' },
  donationsHelp: {
    en: 'Include your spouse’s, and unclaimed gifts from earlier years.',
    fr: 'Incluez ceux de votre conjoint et les dons passés non encore déclarés.',
  },
  summary: {
    en: 'After tax credits, giving %{donations} costs you %{cost}.',
    fr: 'Après les crédits d’impôt, un don de %{donations} vous coûte %{cost}.',
  },
  creditRate: { en: 'Share returned', fr: 'Part récupérée' },
  limitNotice: {
    en: 'A year’s federal claim is limited to %{share} of net income. The rest can be carried forward %{years} years.',
    fr: 'Au fédéral, les dons d’une année sont limités à %{share} du revenu net. Le reste peut être reporté sur %{years} ans.',
  },
  noTaxNotice: {
    en: 'You have no federal tax left to reduce. Gifts can be kept for up to %{years} years and claimed when you do.',
    fr: 'Il ne vous reste plus d’impôt fédéral à réduire. Vous pouvez reporter vos dons sur %{years} ans.',
  },
  spouseNotice: {
    en: 'Your family would save %{amount} more if your spouse claimed these gifts.',
    fr: 'Votre famille économiserait %{amount} de plus si votre conjoint déclarait ces dons.',
  },
  whoPays: { en: 'Who pays for the gift', fr: 'Qui paie le don' },
  pooling: { en: 'Claim each year, or pool the years?', fr: 'Déclarer chaque année ou regrouper?' },
  givingFor: { en: 'Giving for', fr: 'Durée' },
  claimedYearly: { en: 'Each year', fr: 'Chaque année' },
  claimedOnce: { en: 'Pooled', fr: 'Dons regroupés' },
  difference: { en: 'Gain', fr: 'Écart' },
  poolingNote: {
    en: 'Tax saved on the same gift every year, at today’s income and rates. Pooling delays the credit.',
    fr: 'Économie d’impôt pour un même don chaque année, au revenu et aux taux actuels. Regrouper retarde le crédit.',
  },
  scopeAssumption: {
    en: 'Gifts are in money, to registered charities. Gifts of securities and political contributions follow other rules.',
    fr: 'Les dons sont faits en argent à des organismes enregistrés. Les dons de titres et les contributions politiques suivent d’autres règles.',
  },
});
