import { defineMessages } from '@/locales/message';

export const messages = defineMessages('percentage', {
  mode: { en: 'What to find', fr: 'Ce que vous cherchez' },
  partMode: { en: 'Percent of', fr: 'Part d’un total' },
  partQuestion: { en: '15% of 80', fr: '15 % de 80' },
  shareMode: { en: 'As a percent', fr: 'Proportion' },
  shareQuestion: { en: '12 out of 80', fr: '12 sur 80' },
  changeQuestion: { en: 'From 80 to 92', fr: 'De 80 à 92' },
  originalQuestion: { en: '92 after +15%', fr: '92 après +15 %' },
  percent: { en: 'Percentage', fr: 'Pourcentage' },
  part: { en: 'Part', fr: 'Part' },
  whole: { en: 'Whole', fr: 'Total' },
  before: { en: 'Starting value', fr: 'Valeur initiale' },
  after: { en: 'Final value', fr: 'Valeur finale' },
  change: { en: 'Change', fr: 'Variation' },
  changeHelp: { en: 'Negative for a decrease.', fr: 'Négative s’il s’agit d’une baisse.' },
  zeroBase: {
    en: 'Enter a value other than zero: the percentage is measured against it.',
    fr: 'Entrez une valeur autre que zéro : elle sert de base au pourcentage.',
  },
  totalLoss: {
    en: 'Any value becomes zero after −100%. Enter a smaller decrease.',
    fr: 'Toute valeur tombe à zéro après −100 %. Entrez une baisse moins forte.',
  },
  partSummary: { en: '%{rate} of %{whole} is %{part}.', fr: '%{rate} de %{whole}, c’est %{part}.' },
  shareSummary: { en: '%{part} is %{rate} of %{whole}.', fr: '%{part} représente %{rate} de %{whole}.' },
  riseSummary: {
    en: 'From %{before} to %{after} is a rise of %{rate}.',
    fr: 'De %{before} à %{after}, la hausse est de %{rate}.',
  },
  fallSummary: {
    en: 'From %{before} to %{after} is a drop of %{rate}.',
    fr: 'De %{before} à %{after}, la baisse est de %{rate}.',
  },
  unchangedSummary: { en: 'The value hasn’t changed.', fr: 'La valeur n’a pas changé.' },
  originalSummary: {
    en: '%{before} becomes %{after} after a change of %{rate}.',
    fr: '%{before} devient %{after} après une variation de %{rate}.',
  },
  increased: { en: 'Whole plus %{rate}', fr: 'Total plus %{rate}' },
  decreased: { en: 'Whole less %{rate}', fr: 'Total moins %{rate}' },
  difference: { en: 'Difference', fr: 'Écart' },
  toScale: { en: 'To scale', fr: 'À l’échelle' },
});
