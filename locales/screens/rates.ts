import { defineMessages } from '@/locales/message';

export const ratesMessages = defineMessages('rates', {
  groups: { en: 'Rate groups', fr: 'Groupes de taux' },
  source: { en: 'Source', fr: 'Source' },
  sources: { en: 'Sources', fr: 'Sources' },
  provisional: { en: 'Provisional', fr: 'Provisoire' },
  provisionalLabel: { en: '%{label} (provisional)', fr: '%{label} (provisoire)' },
  provisionalNotice: {
    en: 'A provisional figure was worked out from other figures, or could not be checked against an official document. It may differ a little from the final one.',
    fr: 'Un chiffre provisoire a été calculé à partir d’autres données ou n’a pas pu être vérifié dans un document officiel. Il peut différer un peu du chiffre définitif.',
  },
  federal: { en: 'Federal', fr: 'Fédéral' },
  rate: { en: 'Rate', fr: 'Taux' },
  upTo: { en: 'Up to %{amount}', fr: 'Jusqu’à %{amount}' },
  range: { en: '%{from} to %{to}', fr: '%{from} à %{to}' },
  over: { en: 'Over %{amount}', fr: 'Plus de %{amount}' },
});
