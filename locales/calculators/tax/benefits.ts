import { defineMessages } from '@/locales/message';

/** Wording that the income-tested benefits share. */
export const benefitMessages = defineMessages('incomeTestedBenefit', {
  familyNetIncome: { en: 'Family net income', fr: 'Revenu familial net' },
  familyNetIncomeInYear: { en: 'Family net income in %{year}', fr: 'Revenu familial net de %{year}' },
  familyNetIncomeHelp: {
    en: 'Line 23600 of your return, plus your spouse’s. A later year’s income gives a rough idea of later payments.',
    fr: 'Ligne 23600 de votre déclaration, plus celle de votre conjoint. Un revenu plus récent donne une idée des versements futurs.',
  },
  sharedCustody: { en: 'Shared custody', fr: 'Garde partagée' },
  sharedCustodyHelp: {
    en: 'All these children live with you about half the time.',
    fr: 'Tous ces enfants vivent avec vous environ la moitié du temps.',
  },
  period: { en: '%{from} to %{to}', fr: 'De %{from} à %{to}' },
  yearlyBenefit: { en: 'Benefit for the year', fr: 'Allocation annuelle' },
  incomeReduction: { en: 'Reduction for income', fr: 'Réduction selon le revenu' },
  incomeOver: { en: 'Income over %{threshold}', fr: 'Revenu au-delà de %{threshold}' },
  reductionUpTo: { en: 'Reduction on income up to %{threshold}', fr: 'Réduction sur le revenu jusqu’à %{threshold}' },
  limitedTo: { en: 'Limited to', fr: 'Montant limité à' },
  byFamilyIncome: { en: 'Yearly amount by family income', fr: 'Montant annuel selon le revenu familial' },
  you: { en: 'You', fr: 'Vous' },
  incomeTooHigh: {
    en: 'At this income, the benefit is reduced to nothing.',
    fr: 'À ce niveau de revenu, l’allocation est réduite à zéro.',
  },
  lumpSum: {
    en: 'The CRA pays an amount this small in a single payment.',
    fr: 'L’ARC verse un montant aussi faible en une seule fois.',
  },
  filingAssumption: {
    en: 'You, and your spouse if you have one, live in Canada and filed a %{year} return.',
    fr: 'Vous et votre conjoint, s’il y a lieu, résidez au Canada et avez produit une déclaration pour %{year}.',
  },
});
