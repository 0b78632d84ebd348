import { defineMessages } from '@/locales/message';

export const messages = defineMessages('dueDate', {
  method: { en: 'Work it out from', fr: 'Point de départ' },
  lastPeriod: { en: 'Last period', fr: 'Dernières règles' },
  lastPeriodStart: { en: 'First day of your last period', fr: 'Premier jour des dernières règles' },
  conception: { en: 'Conception date', fr: 'Date de conception' },
  knownDueDate: { en: 'Ultrasound due date', fr: 'Date prévue à l’échographie' },
  cycleLength: { en: 'Usual cycle length', fr: 'Durée habituelle du cycle' },
  dueDate: { en: 'Due date', fr: 'Accouchement prévu' },
  standardLength: { en: 'Usual length', fr: 'Durée habituelle' },
  cycleAdjustment: { en: 'Adjustment for your cycle', fr: 'Ajustement selon le cycle' },
  progressSummary: {
    en: 'Today you’re %{progress} along.',
    fr: 'Aujourd’hui, vous en êtes à %{progress} de grossesse.',
  },
  pastSummary: { en: 'That date was %{days} ago.', fr: 'Cette date est passée depuis %{days}.' },
  futureSummary: {
    en: 'The weeks of pregnancy would count from %{date}.',
    fr: 'Les semaines de grossesse se compteraient à partir du %{date}.',
  },
  overdue: { en: 'Past due', fr: 'Après terme' },
  trimester: { en: 'Trimester', fr: 'Trimestre' },
  timeline: { en: 'Your pregnancy', fr: 'Votre grossesse' },
  firstTrimester: { en: 'First trimester', fr: 'Premier trimestre' },
  secondTrimester: { en: 'Second trimester', fr: 'Deuxième trimestre' },
  thirdTrimester: { en: 'Third trimester', fr: 'Troisième trimestre' },
  atWeeks: { en: 'At %{weeks}', fr: 'À %{weeks}' },
  estimateAssumption: {
    en: 'Few babies arrive on their due date. Go by the date that your doctor or midwife gives you.',
    fr: 'Peu de bébés naissent à la date prévue. Fiez-vous à celle que vous donne votre médecin ou votre sage-femme.',
  },
  weekCountAssumption: {
    en: 'Weeks count from about two weeks before conception. Sources differ a little on where trimesters begin.',
    fr: 'Le compte des semaines commence environ deux semaines avant la conception. Le début des trimestres varie un peu selon les sources.',
  },
});
