import { defineMessages } from '@/locales/message';

export const messages = defineMessages('savingsGoal', {
  goal: { en: 'Savings goal', fr: 'Objectif d’épargne' },
  months: { en: 'Time to reach it', fr: 'Délai pour l’atteindre' },
  inflationHelp: {
    en: 'Raises the goal each year. Leave blank for a fixed amount.',
    fr: 'Augmente l’objectif chaque année. Laissez vide pour un montant fixe.',
  },
  monthly: { en: 'Save each month', fr: 'Épargne par mois' },
  biweekly: { en: 'Save every two weeks', fr: 'Épargne toutes les deux semaines' },
  weekly: { en: 'Save each week', fr: 'Épargne par semaine' },
  summary: { en: 'That gets you to %{goal} in %{time}.', fr: 'Vous atteindrez ainsi %{goal} en %{time}.' },
  alreadyOnTrack: {
    en: 'Your savings alone will be worth at least %{goal} in %{time}.',
    fr: 'Votre épargne actuelle vaudra à elle seule au moins %{goal} dans %{time}.',
  },
});
