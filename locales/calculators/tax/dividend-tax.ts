import { defineMessages } from '@/locales/message';

export const messages = defineMessages('dividendTax', {
  eligibleDividends: { en: 'Eligible dividends', fr: 'Dividendes déterminés' },
  nonEligibleDividends: { en: 'Non-eligible dividends', fr: 'Dividendes non déterminés' },
  capitalGains: { en: 'Capital gains', fr: 'Gains en capital' },
  interestIncome: { en: 'Interest', fr: 'Intérêts' },
  tax: { en: 'Tax on dividends', fr: 'Impôt à payer' },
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
