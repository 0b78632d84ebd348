import { defineMessages } from '@/locales/message';

export const messages = defineMessages('canadaChildBenefit', {
  under6: { en: 'Children under 6', fr: 'Enfants de moins de 6 ans' },
  age6to17: { en: 'Children 6 to 17', fr: 'Enfants de 6 à 17 ans' },
  schoolAgeChildren: { en: 'Of these, aged %{minAge} to %{maxAge}', fr: 'Dont enfants de %{minAge} à %{maxAge} ans' },
  schoolAgeHelp: {
    en: 'Age on September 30, for the school supplies supplement.',
    fr: 'Âge au 30 septembre, pour le supplément pour fournitures scolaires.',
  },
  custodyAndDisability: { en: 'Custody and disability', fr: 'Garde et handicap' },
  disabledChildren: { en: 'Children with a disability', fr: 'Enfants handicapés' },
  disabledChildrenHelp: {
    en: 'Approved for the federal disability tax credit.',
    fr: 'Admissibles au crédit d’impôt fédéral pour personnes handicapées.',
  },
  handicappedChildren: {
    en: 'Children with Quebec’s disability supplement',
    fr: 'Enfants donnant droit au supplément du Québec',
  },
  handicappedChildrenHelp: {
    en: 'Retraite Québec applies its own criteria.',
    fr: 'Retraite Québec évalue le handicap selon ses propres critères.',
  },
  noChildren: { en: 'Enter at least one child.', fr: 'Entrez au moins un enfant.' },
  tooManyChildren: {
    en: 'This can’t be more than your number of children (%{max}).',
    fr: 'Ce nombre ne peut pas dépasser celui de vos enfants (%{max}).',
  },
  monthly: { en: 'Each month', fr: 'Par mois' },
  monthlyAverage: { en: 'Monthly average', fr: 'Moyenne mensuelle' },
  yearly: { en: 'Per year', fr: 'Par année' },
  perChild: { en: 'Per child, per year', fr: 'Par enfant, par année' },
  federalMonthly: { en: 'Federal', fr: 'Fédéral' },
  summary: {
    en: 'Your family gets %{yearly} a year, tax-free.',
    fr: 'Votre famille reçoit %{yearly} par année, sans impôt.',
  },
  quebecSummary: {
    en: 'With Quebec’s Family Allowance, your family gets %{yearly} a year, tax-free.',
    fr: 'Avec l’Allocation famille, votre famille reçoit %{yearly} par année, sans impôt.',
  },
  childBenefit: { en: 'Canada Child Benefit', fr: 'Allocation canadienne pour enfants' },
  disabilityBenefit: { en: 'Child disability benefit', fr: 'Prestation pour enfants handicapés' },
  disabilityReduction: { en: 'Reduction of the disability benefit', fr: 'Réduction de cette prestation' },
  familyAllowance: { en: 'Quebec Family Allowance', fr: 'Allocation famille du Québec' },
  allowanceForChildren: { en: 'Maximum for your children', fr: 'Maximum pour vos enfants' },
  singleParentAmount: { en: 'Single-parent supplement', fr: 'Supplément pour famille monoparentale' },
  schoolSupplies: { en: 'School supplies supplement', fr: 'Supplément pour fournitures scolaires' },
  handicappedSupplement: { en: 'Supplement for handicapped children', fr: 'Supplément pour enfant handicapé' },
  provisionalAmount: { en: 'Provisional amount', fr: 'Montant provisoire' },
  agesAssumption: {
    en: 'Ages are taken as fixed for the year. Payments change the month after a child turns 6 or 18.',
    fr: 'Les âges sont tenus pour fixes toute l’année. Les versements changent le mois suivant le 6e ou le 18e anniversaire.',
  },
  provincialAssumption: {
    en: 'Provincial and territorial child benefits are not included.',
    fr: 'Les prestations provinciales et territoriales pour enfants ne sont pas comprises.',
  },
  quebecAssumption: {
    en: 'The Family Allowance uses %{year} amounts, which are indexed each January. It is based on Quebec net income (line 275), often a little lower than the federal figure.',
    fr: 'L’Allocation famille est calculée avec les montants de %{year}, indexés chaque janvier. Elle dépend du revenu net du Québec (ligne 275), souvent un peu inférieur au revenu net fédéral.',
  },
});
