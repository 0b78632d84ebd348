import { defineMessages } from '@/locales/message';

export const messages = defineMessages('raise', {
  currentSalary: { en: 'Current yearly salary', fr: 'Salaire annuel actuel' },
  raise: { en: 'Yearly raise', fr: 'Augmentation annuelle' },
  keptYearly: { en: 'Extra take-home a year', fr: 'Gain net par année' },
  keptPerCheque: { en: 'Per cheque', fr: 'Par paie' },
  realGain: { en: 'After inflation', fr: 'Après inflation' },
  summary: {
    en: 'That is what’s left of a %{raise} raise, which takes your salary to %{salary}.',
    fr: 'C’est ce qui reste d’une augmentation de %{raise}, qui porte votre salaire à %{salary}.',
  },
  belowInflation: {
    en: 'This raise is below inflation, so your new pay buys less than your old pay did.',
    fr: 'Cette augmentation est inférieure à l’inflation : votre pouvoir d’achat diminue.',
  },
  raiseSection: { en: 'Where the raise goes', fr: 'Où va l’augmentation' },
  inflationSection: { en: 'Buying power', fr: 'Pouvoir d’achat' },
  raiseToKeepPace: { en: 'Raise needed to match inflation', fr: 'Augmentation requise pour suivre l’inflation' },
  realSalary: { en: 'New salary at the old prices', fr: 'Nouveau salaire aux anciens prix' },
  netBefore: { en: 'Take-home before', fr: 'Salaire net avant' },
  netAfter: { en: 'Take-home after', fr: 'Salaire net après' },
  realNet: { en: 'Take-home after, at the old prices', fr: 'Salaire net après, aux anciens prix' },
  indexingNote: {
    en: 'Allows for one year of inflation, with tax brackets rising at the same pace.',
    fr: 'Compte une année d’inflation et des tranches d’imposition indexées au même rythme.',
  },
});
