import { defineMessages } from '@/locales/message';

export const messages = defineMessages('oasPension', {
  monthsDeferred: { en: 'Start delayed past %{age} by', fr: 'Report du début après %{age} ans' },
  monthsDeferredHelp: {
    en: 'Each month of waiting adds %{rate} for life.',
    fr: 'Chaque mois de report ajoute %{rate} à vie.',
  },
  livesAbroad: { en: 'Living outside Canada', fr: 'Résidence hors du Canada' },
  summary: {
    en: 'Your years in Canada earn %{years}/%{fullYears} of the full pension. The amount is before tax.',
    fr: 'Vos années au Canada donnent droit à %{years}/%{fullYears} de la pleine pension. Le montant est avant impôt.',
  },
  fullSummary: {
    en: 'You qualify for the full pension. The amount is before tax.',
    fr: 'Vous avez droit à la pleine pension. Le montant est avant impôt.',
  },
  ineligibleSummary: {
    en: 'You need at least %{years} years in Canada as an adult to qualify.',
    fr: 'Il faut au moins %{years} années de vie adulte au Canada pour y avoir droit.',
  },
  fullPension: { en: 'Full pension', fr: 'Pleine pension' },
  residenceReduction: { en: 'Fewer than %{years} years in Canada', fr: 'Moins de %{years} ans au Canada' },
  residenceShare: { en: '%{years}/%{fullYears} of the full pension', fr: '%{years}/%{fullYears} de la pleine pension' },
  ageIncrease: { en: 'Increase at %{age}', fr: 'Majoration à %{age} ans' },
  extraYearsNotice: {
    en: 'Waiting earns either more years of residence or the deferral increase. Here, the extra years are used.',
    fr: 'Le report donne soit des années de résidence de plus, soit une majoration. Ici, ce sont les années de plus qui comptent.',
  },
  clawbackAssumption: {
    en: 'Before the clawback on net income above %{threshold}. The yearly figure is 12 payments at this period’s rate.',
    fr: 'Avant la récupération sur le revenu net au-delà de %{threshold}. Le montant annuel correspond à 12 versements au taux de cette période.',
  },
  agreementAssumption: {
    en: 'A social security agreement with another country can help you qualify with fewer years.',
    fr: 'Un accord de sécurité sociale avec un autre pays peut vous rendre admissible avec moins d’années.',
  },
});
