import { defineMessages } from '@/locales/message';
import { healthTable } from '@/rates/health';

export const messages = defineMessages('bmi', {
  bmi: { en: 'BMI', fr: 'IMC' },
  yourBmi: { en: 'Your BMI', fr: 'Votre IMC' },
  waist: { en: 'Waist size', fr: 'Tour de taille' },
  summary: {
    en: 'At your height, the normal range is %{min} to %{max}.',
    fr: 'Pour votre taille, le poids normal va de %{min} à %{max}.',
  },
  weightClass: { en: 'Class', fr: 'Catégorie' },
  underweight: { en: 'Underweight', fr: 'Poids insuffisant' },
  normal: { en: 'Normal weight', fr: 'Poids normal' },
  overweight: { en: 'Overweight', fr: 'Excès de poids' },
  obeseClass1: { en: 'Obese, class\u00A0I', fr: 'Obésité, classe\u00A0I' },
  obeseClass2: { en: 'Obese, class\u00A0II', fr: 'Obésité, classe\u00A0II' },
  obeseClass3: { en: 'Obese, class\u00A0III', fr: 'Obésité, classe\u00A0III' },
  risk: { en: 'Health risk', fr: 'Risque' },
  leastRisk: { en: 'Least', fr: 'Moindre' },
  increasedRisk: { en: 'Increased', fr: 'Accru' },
  highRisk: { en: 'High', fr: 'Élevé' },
  veryHighRisk: { en: 'Very high', fr: 'Très élevé' },
  extremelyHighRisk: { en: 'Extremely high', fr: 'Extrêmement élevé' },
  normalWeightMin: { en: 'Lowest normal weight', fr: 'Poids normal minimal' },
  normalWeightMax: { en: 'Highest normal weight', fr: 'Poids normal maximal' },
  fromBmi: { en: 'BMI of %{bmi}', fr: 'IMC de %{bmi}' },
  underBmi: { en: 'BMI just under %{bmi}', fr: 'IMC tout juste sous %{bmi}' },
  gaugeTitle: { en: 'Where you stand', fr: 'Où vous vous situez' },
  classTableTitle: { en: 'Health Canada’s classes', fr: 'Les catégories de Santé Canada' },
  rangeUnder: { en: 'Under %{end}', fr: 'Sous %{end}' },
  range: { en: '%{start}–%{last}', fr: '%{start}–%{last}' },
  rangeFrom: { en: '%{start} and up', fr: '%{start} et plus' },
  waistAtRisk: {
    en: 'A waist of %{threshold} or more is linked to increased health risk.',
    fr: 'Un tour de taille de %{threshold} ou plus est associé à un risque accru pour la santé.',
  },
  waistBelowThreshold: {
    en: 'Your waist is under %{threshold}, where increased health risk begins.',
    fr: 'Votre tour de taille est sous le seuil de risque accru, soit %{threshold}.',
  },
  scopeAssumption: {
    en: 'For adults %{minAge} and over who aren’t pregnant or breastfeeding. BMI is not a diagnosis.',
    fr: 'Pour les adultes de %{minAge} ans et plus, hors grossesse et allaitement. L’IMC n’est pas un diagnostic.',
  },
  limitAssumption: {
    en: 'It is less reliable for very muscular or very lean people. From age %{olderAdultAge}, the normal range may sit a little higher.',
    fr: 'Il est moins fiable chez les personnes très musclées ou très minces. Dès %{olderAdultAge} ans, l’intervalle normal peut être un peu plus élevé.',
  },
  classSource: healthTable.bmi.source,
});
