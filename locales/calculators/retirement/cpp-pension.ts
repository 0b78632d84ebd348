import { defineMessages } from '@/locales/message';

export const messages = defineMessages('cppPension', {
  source: { en: 'Estimate from', fr: 'Estimer à partir de' },
  career: { en: 'Your earnings', fr: 'Vos gains' },
  statement: { en: 'Your statement', fr: 'Votre relevé' },
  earnings: { en: 'Average yearly earnings', fr: 'Gains annuels moyens' },
  earningsHelp: {
    en: 'Over the years you work, at today’s wage levels.',
    fr: 'Sur vos années de travail, au niveau des salaires d’aujourd’hui.',
  },
  yearsWorked: { en: 'Total years of work, past and future', fr: 'Années de travail, passées et à venir' },
  retirementAge: { en: 'Age when you stop working', fr: 'Âge à la fin du travail' },
  birthYear: { en: 'Year of birth', fr: 'Année de naissance' },
  tooManyYears: {
    en: 'Only the %{years} years from age %{firstAge} to %{lastAge} can count.',
    fr: 'Seules les %{years} années entre %{firstAge} et %{lastAge} ans peuvent compter.',
  },
  headline: { en: 'Monthly %{plan} at %{age}', fr: '%{plan} par mois à %{age} ans' },
  summary: {
    en: 'That is before tax, for life. A pension started at %{age} in January %{year} paid at most %{maximum}.',
    fr: 'Ce montant avant impôt est versé à vie. À %{age} ans, le maximum était de %{maximum} en janvier %{year}.',
  },
  base: { en: 'Base plan', fr: 'Régime de base' },
  firstEnhancement: { en: 'Enhancement', fr: 'Régime supplémentaire' },
  secondEnhancement: { en: 'Enhancement on higher earnings', fr: 'Régime supplémentaire, gains élevés' },
  averageEarnings: { en: 'Average monthly earnings counted', fr: 'Gains mensuels moyens retenus' },
  statementAmount: { en: 'Amount on your statement', fr: 'Montant de votre relevé' },
  earlyReduction: { en: 'Reduction for starting early', fr: 'Réduction pour anticipation' },
  careerAssumption: {
    en: 'Assumes level earnings, unbroken years up to the age you stop, and a December birthday. The lowest-earning years are dropped as the plan allows.',
    fr: 'Le calcul suppose des gains stables, des années continues jusqu’à la fin du travail et un anniversaire en décembre. Les années de gains les plus faibles sont exclues selon les règles du régime.',
  },
  omissionsAssumption: {
    en: 'Leaves out the child-rearing and disability provisions and work after payments start, which can only raise the amount.',
    fr: 'Les mesures pour les parents de jeunes enfants, l’invalidité et le travail après le début des versements sont exclus; ils ne peuvent qu’augmenter le montant.',
  },
  statementAssumption: {
    en: 'Only the adjustment for age is applied. Stopping work earlier than your statement assumes can lower the amount.',
    fr: 'Seul l’ajustement selon l’âge est appliqué. Cesser de travailler plus tôt que ne le prévoit votre relevé peut réduire le montant.',
  },
});
