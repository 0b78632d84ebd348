import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrspGrowth', {
  summary: {
    en: 'Withdrawals are taxable. At a rate of %{rate}, you would keep %{amount}.',
    fr: 'Les retraits sont imposables. À un taux de %{rate}, il vous resterait %{amount}.',
  },
  roomAssumption: {
    en: 'Your income stays the same, and adds %{room} of room each year.',
    fr: 'Votre revenu reste le même et ajoute %{room} de droits chaque année.',
  },
  ageAssumption: {
    en: 'An RRSP must be converted or closed by the end of the year you turn %{age}.',
    fr: 'Le REER doit être converti ou fermé avant la fin de l’année de vos %{age} ans.',
  },
});
