import { defineMessages } from '@/locales/message';

export const messages = defineMessages('tfsaGrowth', {
  summary: {
    en: 'You can withdraw all of it tax-free. It would buy what %{amount} buys today.',
    fr: 'Vous pourrez tout retirer sans impôt. Ce solde équivaut à %{amount} d’aujourd’hui.',
  },
  limitAssumption: {
    en: 'Each later year adds %{limit} of room, the %{year} limit. Future limits rise with inflation.',
    fr: 'Chaque année suivante ajoute %{limit} de droits, soit le plafond de %{year}. Les plafonds futurs suivront l’inflation.',
  },
});
