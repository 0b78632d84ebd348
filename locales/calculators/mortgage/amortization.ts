import { defineMessages } from '@/locales/message';

export const messages = defineMessages('amortization', {
  summary: {
    en: 'The first payment is %{interest} of interest and %{principal} of principal.',
    fr: 'Le premier versement comprend %{interest} d’intérêts et %{principal} de capital.',
  },
  duration: { en: 'To pay off', fr: 'Amortissement' },
  shortYear: { en: 'Yr %{year}', fr: 'An %{year}' },
  yearlySplit: { en: 'Principal and interest by year', fr: 'Capital et intérêts par année' },
});
