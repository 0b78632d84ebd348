import { defineMessages } from '@/locales/message';
import { healthTable } from '@/rates/health';

export const messages = defineMessages('calories', {
  activity: { en: 'Activity', fr: 'Activité physique' },
  sedentary: { en: 'Sedentary', fr: 'Minimale' },
  light: { en: 'Light', fr: 'Légère' },
  moderate: { en: 'Moderate', fr: 'Modérée' },
  veryActive: { en: 'Very active', fr: 'Intense' },
  extraActive: { en: 'Extra active', fr: 'Très intense' },
  goal: { en: 'Weight goal', fr: 'Objectif de poids' },
  lose: { en: 'Lose', fr: 'Perte' },
  maintain: { en: 'Maintain', fr: 'Maintien' },
  gain: { en: 'Gain', fr: 'Prise' },
  pace: { en: 'Change per week', fr: 'Variation par semaine' },
  paceOption: { en: '%{pounds} (%{kilograms})', fr: '%{pounds} (%{kilograms})' },
  outsideEquation: {
    en: 'The equation has no answer for this age, height and weight together. Check all three.',
    fr: 'L’équation ne donne aucun résultat pour cet âge, cette taille et ce poids. Vérifiez les trois.',
  },
  target: { en: 'Calories a day', fr: 'Calories par jour' },
  resting: { en: 'At rest', fr: 'Au repos' },
  daily: { en: 'With activity', fr: 'Avec l’activité' },
  adjustment: { en: 'Adjustment', fr: 'Ajustement' },
  sexConstant: { en: 'Constant for your sex', fr: 'Constante selon le sexe' },
  summary: {
    en: 'You burn about %{daily} a day at this level of activity.',
    fr: 'À ce niveau d’activité, vous dépensez environ %{daily} par jour.',
  },
  deficitSummary: {
    en: 'That’s %{difference} less than the %{daily} or so that you burn in a day.',
    fr: 'C’est %{difference} de moins que votre dépense, d’environ %{daily} par jour.',
  },
  surplusSummary: {
    en: 'That’s %{difference} more than the %{daily} or so that you burn in a day.',
    fr: 'C’est %{difference} de plus que votre dépense, d’environ %{daily} par jour.',
  },
  byActivity: { en: 'Calories burned, by activity', fr: 'Dépense selon l’activité' },
  underweightNotice: {
    en: 'Your weight is already below the normal range, so no calories are taken off. Talk to a health professional.',
    fr: 'Votre poids est déjà sous la normale : aucune calorie n’est retranchée. Parlez-en à un professionnel de la santé.',
  },
  minimumNotice: {
    en: 'The target is held at %{minimum}, whatever the goal. Eating less calls for medical supervision.',
    fr: 'La cible est maintenue à %{minimum}, quel que soit l’objectif. Manger moins exige un suivi médical.',
  },
  ageNotice: {
    en: 'The equation was tested on people up to age %{maxStudiedAge}, so it is less certain for you.',
    fr: 'L’équation a été validée jusqu’à %{maxStudiedAge} ans : le résultat est moins sûr à votre âge.',
  },
  scopeAssumption: {
    en: 'An estimate for healthy adults. It doesn’t cover pregnancy or breastfeeding.',
    fr: 'Estimation pour adultes en bonne santé. Elle ne vaut pas pendant la grossesse ou l’allaitement.',
  },
  paceAssumption: {
    en: 'Activity factors and the weekly pace are rules of thumb, not Health Canada guidance.',
    fr: 'Les facteurs d’activité et le rythme hebdomadaire sont des repères usuels, et non des recommandations de Santé Canada.',
  },
  equationSource: healthTable.calories.source,
});

export const activityDescriptions = defineMessages('activityDescription', {
  sedentary: { en: 'Little exercise', fr: 'Peu d’exercice' },
  light: { en: '1–3 days a week', fr: '1 à 3 jours sur 7' },
  moderate: { en: '3–5 days a week', fr: '3 à 5 jours sur 7' },
  veryActive: { en: '6–7 days a week', fr: '6 à 7 jours sur 7' },
  extraActive: { en: 'Daily training and a physical job', fr: 'Sport quotidien et travail physique' },
});
