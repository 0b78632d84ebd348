import { defineMessages } from '@/locales/message';

export const messages = defineMessages('dividendIncome', {
  dividendYield: { en: 'Dividend yield', fr: 'Rendement en dividendes' },
  dividendsPaidOut: { en: 'Dividends paid out', fr: 'Dividendes versés' },
  dividendYieldHelp: {
    en: 'A year’s dividends divided by the share price.',
    fr: 'Les dividendes d’une année divisés par le cours de l’action.',
  },
  dividendGrowth: { en: 'Yearly dividend growth', fr: 'Croissance annuelle des dividendes' },
  reinvest: { en: 'Reinvest the dividends', fr: 'Réinvestir les dividendes' },
  firstYearDividends: { en: 'Dividends in year 1', fr: 'Dividendes de l’année 1' },
  summary: {
    en: 'Over %{years}, your dividends add up to %{total}.',
    fr: 'En %{years}, vos dividendes totalisent %{total}.',
  },
  portfolio: { en: 'Your portfolio', fr: 'Votre portefeuille' },
  dividends: { en: 'Dividends', fr: 'Dividendes' },
  dividendsByYear: { en: 'Dividends by year', fr: 'Dividendes par année' },
  steadyYieldAssumption: {
    en: 'Share prices rise as fast as the dividends, which are paid at the end of each year.',
    fr: 'Le cours des actions monte au même rythme que les dividendes, versés à la fin de chaque année.',
  },
});
