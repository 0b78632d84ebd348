import { defineMessages } from '@/locales/message';

export const messages = defineMessages('provinceComparison', {
  summary: {
    en: 'That’s %{inProvince}. You’d keep the most %{inBestProvince}: %{difference} more.',
    fr: 'C’est ce qu’il vous reste %{inProvince}. Vous auriez %{difference} de plus %{inBestProvince}.',
  },
  bestSummary: {
    en: 'No other province or territory leaves you more than you keep %{inProvince}.',
    fr: 'C’est %{inProvince} qu’il vous en reste le plus.',
  },
  rank: { en: 'Your rank', fr: 'Votre rang' },
  outOf: { en: 'of %{total}', fr: 'sur %{total}' },
  highest: { en: 'Highest', fr: 'Maximum' },
  lowest: { en: 'Lowest', fr: 'Minimum' },
  ranking: { en: 'Tax and contributions across Canada', fr: 'Impôt et cotisations partout au Canada' },
  differenceTitle: { en: 'What you’d gain or lose each year', fr: 'En plus ou en moins par année' },
  ownProvince: { en: 'Where you live', fr: 'Votre lieu de résidence' },
  keepNote: { en: 'You’d keep %{amount}', fr: 'Il vous resterait %{amount}' },
  costOfLivingAssumption: {
    en: 'Compares income tax, contributions and refundable credits only. Sales tax, housing, wages and public services differ too.',
    fr: 'Seuls l’impôt, les cotisations et les crédits remboursables sont comparés. Les taxes, le logement, les salaires et les services publics varient aussi.',
  },
});
