import { defineMessages } from '@/locales/message';

export const messages = defineMessages('marginalRate', {
  summary: {
    en: 'This rate holds for the next %{room} of income, then becomes %{nextRate}.',
    fr: 'Ce taux vaut pour les prochains %{room} de revenu, puis passe à %{nextRate}.',
  },
  topSummary: {
    en: 'This rate applies to all further income %{inProvince}.',
    fr: 'Ce taux s’applique à tout revenu additionnel %{inProvince}.',
  },
  nextDollar: { en: 'Tax on your next dollar', fr: 'Impôt sur votre prochain dollar' },
  ordinary: { en: 'Salary, interest or pension', fr: 'Salaire, intérêts ou pension' },
  negativeRateNote: {
    en: 'A negative rate means the dividend credit also lowers the tax on your other income.',
    fr: 'Un taux négatif signifie que le crédit pour dividendes réduit aussi l’impôt sur vos autres revenus.',
  },
  nextChange: { en: 'Next change of rate', fr: 'Prochain changement de taux' },
  nextThreshold: { en: 'Next threshold', fr: 'Prochain seuil' },
  roomToNextRate: { en: 'Room at this rate', fr: 'Marge à ce taux' },
  nextRate: { en: 'Rate above it', fr: 'Taux au-delà du seuil' },
  healthPremiumNotice: {
    en: 'At this income the Ontario Health Premium takes a further %{rate} of your next dollar.',
    fr: 'À ce revenu, la contribution-santé de l’Ontario prélève en plus %{rate} de votre prochain dollar.',
  },
  healthFundNotice: {
    en: 'On income other than salary, Quebec’s health services fund can take a further %{rate}.',
    fr: 'Sur les revenus autres qu’un salaire, le Fonds des services de santé peut prélever %{rate} de plus.',
  },
  tableNote: {
    en: 'Each rate holds up to the next threshold.',
    fr: 'Chaque taux vaut jusqu’au seuil suivant.',
  },
  curveTitle: { en: 'Marginal rate by income', fr: 'Taux marginal selon le revenu' },
  you: { en: 'You', fr: 'Vous' },
  tableTitle: { en: 'Combined rates %{inProvince}', fr: 'Taux combinés %{inProvince}' },
  incomeOver: { en: 'Income over', fr: 'Revenu au-delà de' },
  ordinaryHeading: { en: 'Ordinary income', fr: 'Revenu ordinaire' },
  definitionAssumption: {
    en: 'As in published tables: one person with ordinary income and the basic personal amount. Surtax, low-income reductions and phase-outs are included.',
    fr: 'Comme dans les tables publiées : une personne ayant un revenu ordinaire et le montant personnel de base. La surtaxe, les réductions pour faible revenu et leur retrait progressif sont compris.',
  },
  exclusionsAssumption: {
    en: 'Leaves out %{contributions}, health premiums, refundable credits and benefits that shrink as income rises.',
    fr: 'Sont exclus : les cotisations (%{contributions}), les contributions santé, les crédits remboursables et les prestations qui diminuent avec le revenu.',
  },
});
