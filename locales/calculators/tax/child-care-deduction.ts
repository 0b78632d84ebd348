import { defineMessages } from '@/locales/message';

export const messages = defineMessages('childCareDeduction', {
  expenses: { en: 'Child care paid', fr: 'Frais de garde payés' },
  expensesHelp: {
    en: 'Daycare, nannies, after-school care and day camps, for the year.',
    fr: 'Garderie, gardienne, service de garde et camps de jour, pour l’année.',
  },
  children: { en: 'All your children', fr: 'Tous vos enfants' },
  childNumber: { en: 'Child %{number}', fr: 'Enfant %{number}' },
  deduction: { en: 'Deduction', fr: 'Déduction' },
  singleSummary: {
    en: 'You can deduct %{amount} from your income.',
    fr: 'Vous pouvez déduire %{amount} de votre revenu.',
  },
  personSummary: {
    en: 'You have the lower net income, so you are the one who deducts %{amount}.',
    fr: 'Votre revenu net est le moins élevé : c’est vous qui déduisez %{amount}.',
  },
  spouseSummary: {
    en: 'Your spouse has the lower net income, so they are the one who deducts %{amount}.',
    fr: 'Le revenu net de votre conjoint est le moins élevé : c’est lui qui déduit %{amount}.',
  },
  noDeductionSummary: {
    en: 'There is nothing to deduct. It takes expenses, a child young enough, and work income for the lower earner.',
    fr: 'Il n’y a rien à déduire. Il faut des frais, un enfant d’âge admissible et un revenu de travail pour le parent qui gagne le moins.',
  },
  quebecNotice: {
    en: 'In Quebec, the deduction lowers federal tax only. Quebec gives a refundable credit for unsubsidized care instead.',
    fr: 'Au Québec, la déduction ne réduit que l’impôt fédéral. Le Québec accorde plutôt un crédit remboursable pour la garde non subventionnée.',
  },
  childBenefitNotice: {
    en: 'The lower net income also adds about %{amount} to a year of your Canada Child Benefit.',
    fr: 'La baisse du revenu net ajoute aussi environ %{amount} à une année d’Allocation canadienne pour enfants.',
  },
  allowedDeduction: { en: 'Allowed deduction', fr: 'Déduction permise' },
  childLimit: { en: 'Limit for your children', fr: 'Plafond pour vos enfants' },
  incomeLimit: { en: 'Limit for earned income', fr: 'Plafond selon le revenu gagné' },
  incomeLimitRule: { en: '%{numerator}/%{denominator} × %{income}', fr: '%{numerator}/%{denominator} × %{income}' },
  leastOfThree: { en: 'The least of the three', fr: 'Le moindre des trois' },
  whoPays: { en: 'Who pays for child care', fr: 'Qui paie les frais de garde' },
  purposeAssumption: {
    en: 'The care let you work or study, and you have receipts. Overnight camps have lower weekly limits.',
    fr: 'La garde vous a permis de travailler ou d’étudier et vous avez des reçus. Les colonies de vacances ont des plafonds hebdomadaires.',
  },
  exceptionsAssumption: {
    en: 'The higher earner may claim when the other parent is in school, infirm or in prison. That case is not covered.',
    fr: 'Le parent qui gagne le plus peut déduire les frais si l’autre est aux études, invalide ou détenu. Ce cas n’est pas pris en compte.',
  },
});
