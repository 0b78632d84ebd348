import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateSheetBenefits', {
  childBenefit: {
    en: 'Canada Child Benefit, per year from %{from}',
    fr: 'Allocation canadienne pour enfants, par année dès %{from}',
  },
  childBenefitReduction: {
    en: 'Child benefit reduction by family income',
    fr: 'Réduction de l’allocation selon le revenu familial',
  },
  children: { en: 'Children', fr: 'Enfants' },
  orMore: { en: '%{value} or more', fr: '%{value} ou plus' },
  groceriesBenefit: {
    en: 'Groceries benefit, per year from %{from}',
    fr: 'Allocation pour l’épicerie, par année dès %{from}',
  },
  maximumPerAdult: { en: 'Maximum per adult', fr: 'Maximum par adulte' },
  maximumPerChild: { en: 'Maximum per child', fr: 'Maximum par enfant' },
  minimumPerChild: { en: 'Minimum per child', fr: 'Minimum par enfant' },
  threshold: { en: 'Reduced above', fr: 'Seuil de réduction' },
  coupleThreshold: { en: 'Reduced above, for a couple', fr: 'Seuil de réduction, couple' },
  singleParentThreshold: { en: 'Reduced above, for a single parent', fr: 'Seuil de réduction, parent seul' },
  reductionRate: { en: 'Reduction rate', fr: 'Taux de réduction' },
  monthlyHandicapSupplement: {
    en: 'Monthly supplement for a handicapped child',
    fr: 'Supplément mensuel pour enfant handicapé',
  },
  workersBenefit: { en: 'Canada Workers Benefit', fr: 'Allocation canadienne pour les travailleurs' },
  household: { en: 'Household', fr: 'Ménage' },
  maximum: { en: 'Maximum', fr: 'Maximum' },
  single: { en: 'Single', fr: 'Personne seule' },
  singleParent: { en: 'Single parent', fr: 'Parent seul' },
  couple: { en: 'Couple', fr: 'Couple' },
  coupleWithChildren: { en: 'Couple with children', fr: 'Couple avec enfants' },
  monthlyMaximums: { en: 'Monthly maximums', fr: 'Maximums mensuels' },
  from: { en: 'From', fr: 'Dès le' },
  pensionFromAge: { en: 'OAS at %{age}', fr: 'SV à %{age} ans' },
  gisSingle: { en: 'GIS, single', fr: 'SRG, pers. seule' },
  recoveryTax: { en: 'Recovery tax', fr: 'Impôt de récupération' },
  recoveryThreshold: { en: 'On net income over', fr: 'Sur le revenu net au-delà de' },
});
