import { defineMessages } from './message';

export const categoryNames = defineMessages('categoryName', {
  tax: { en: 'Tax', fr: 'Impôt et taxes' },
  pay: { en: 'Pay', fr: 'Paie' },
  mortgage: { en: 'Mortgage', fr: 'Hypothèque' },
  registered: { en: 'Registered', fr: 'Régimes enregistrés' },
  retirement: { en: 'Retirement', fr: 'Retraite' },
  loans: { en: 'Loans & Investing', fr: 'Prêts et placements' },
  business: { en: 'Business', fr: 'Entreprise' },
  everyday: { en: 'Everyday', fr: 'Au quotidien' },
});
