import { defineMessages } from '@/locales/message';

export const messages = defineMessages('dividendTax', {
  eligibleDividends: { en: 'Eligible dividends', fr: 'Dividendes déterminés' },
  eligibleHelp: {
    en: 'The cash received, usually from Canadian public companies.',
    fr: 'Le montant reçu, en général de sociétés canadiennes cotées en bourse.',
  },
  nonEligibleDividends: { en: 'Non-eligible dividends', fr: 'Dividendes autres que déterminés' },
  nonEligibleHelp: {
    en: 'The cash received, usually from a small private company.',
    fr: 'Le montant reçu, en général d’une petite société privée.',
  },
  capitalGains: { en: 'Capital gains', fr: 'Gains en capital' },
  interestIncome: { en: 'Interest', fr: 'Intérêts' },
  tax: { en: 'Tax on dividends', fr: 'Impôt sur les dividendes' },
  summary: {
    en: 'You would need %{interest} of interest to keep as much after tax.',
    fr: 'Il faudrait %{interest} d’intérêts pour qu’il vous en reste autant après impôt.',
  },
  equivalentInterest: { en: 'As interest', fr: 'En intérêts' },
  negativeTaxNotice: {
    en: 'The credits exceed the tax on these dividends, so they also lower the tax on your other income.',
    fr: 'Les crédits dépassent l’impôt sur ces dividendes : ils réduisent donc aussi l’impôt sur vos autres revenus.',
  },
  grossUpAndCredits: { en: 'Gross-up and credits', fr: 'Majoration et crédits' },
  dividends: { en: 'Dividends received', fr: 'Dividendes reçus' },
  grossUp: { en: 'Gross-up', fr: 'Majoration' },
  taxableDividends: { en: 'Taxable amount', fr: 'Montant imposable' },
  keptByKind: { en: 'What you keep of %{amount}', fr: 'Ce qu’il vous reste sur %{amount}' },
  scopeAssumption: {
    en: 'The dividends are from Canadian companies, outside a registered account. Foreign dividends are taxed like interest.',
    fr: 'Les dividendes proviennent de sociétés canadiennes, hors d’un compte enregistré. Les dividendes étrangers sont imposés comme des intérêts.',
  },
});
