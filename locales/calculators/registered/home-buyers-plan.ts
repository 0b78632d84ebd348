import { defineMessages } from '@/locales/message';

export const messages = defineMessages('homeBuyersPlan', {
  withdrawal: { en: 'Withdrawn from your RRSP', fr: 'Montant retiré du REER' },
  withdrawalHelp: { en: 'Up to %{limit} per person.', fr: 'Jusqu’à %{limit} par personne.' },
  withdrawalYear: { en: 'Year of the first withdrawal', fr: 'Année du premier retrait' },
  plannedRepayment: { en: 'What you plan to repay each year', fr: 'Remboursement annuel prévu' },
  plannedRepaymentHelp: {
    en: 'Leave blank for the minimum.',
    fr: 'Laissez vide pour le minimum.',
  },
  minimum: { en: 'Yearly minimum', fr: 'Minimum annuel' },
  monthly: { en: 'Per month', fr: 'Par mois' },
  firstYear: { en: 'First year', fr: 'Début' },
  lastYear: { en: 'Last year', fr: 'Fin' },
  summary: {
    en: 'Repayments start for %{year}. Whatever you miss of the minimum is taxed as income.',
    fr: 'Les remboursements commencent pour %{year}. Toute part impayée du minimum devient un revenu imposable.',
  },
  firstRepayment: { en: 'First repayment, for %{year}', fr: 'Premier remboursement, pour %{year}' },
  repaid: { en: 'Repaid', fr: 'Remboursé' },
  shortfall: { en: 'Added to income', fr: 'Ajouté au revenu' },
  taxOnShortfall: { en: 'Tax on that income', fr: 'Impôt sur ce revenu' },
  taxYearNote: { en: 'At %{year} rates', fr: 'Aux taux de %{year}' },
  repaymentAssumption: {
    en: 'You repay by contributing to your RRSP and designating it on Schedule 7. A repayment isn’t deductible and uses no room.',
    fr: 'Pour rembourser, cotisez à votre REER et désignez la somme à l’annexe 7. Un remboursement n’est pas déductible et n’utilise aucun droit.',
  },
  eligibilityAssumption: {
    en: 'Assumes you qualify as a first-time buyer. Money put in just before the withdrawal may not be deductible.',
    fr: 'Le calcul suppose que vous êtes admissible au Régime d’accession à la propriété (RAP). Une cotisation versée juste avant le retrait pourrait ne pas être déductible.',
  },
});
