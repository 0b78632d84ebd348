import { defineMessages } from '@/locales/message';

export const messages = defineMessages('incorporation', {
  salary: { en: 'Salary you would take', fr: 'Salaire que vous vous verseriez' },
  salaryHelp: {
    en: 'What you need to live on, before tax. The rest stays in the company.',
    fr: 'Ce qu’il vous faut pour vivre, avant impôt. Le reste demeure dans la société.',
  },
  companyCosts: { en: 'Yearly cost of a company', fr: 'Frais annuels d’une société' },
  companyCostsHelp: {
    en: 'Extra accounting, legal and filing fees.',
    fr: 'Frais comptables, juridiques et administratifs supplémentaires.',
  },
  costsTooHigh: {
    en: 'These costs take the whole profit. Enter a smaller amount.',
    fr: 'Ces frais absorbent tout le bénéfice. Entrez un montant moins élevé.',
  },
  advantage: { en: 'Gain this year', fr: 'Gain cette année' },
  advantageIfPaidOut: { en: 'If all paid out', fr: 'Si tout est versé' },
  retained: { en: 'Left in the company', fr: 'Reste dans la société' },
  aheadSummary: {
    en: 'A company defers tax: the money left in it is taxed again when you take it out.',
    fr: 'Une société reporte l’impôt : l’argent qui y reste sera imposé à sa sortie.',
  },
  behindSummary: {
    en: 'At this profit and salary, a company doesn’t leave you with more.',
    fr: 'Avec ce bénéfice et ce salaire, une société ne vous laisse rien de plus.',
  },
  proprietorship: { en: 'As a sole proprietor', fr: 'En entreprise individuelle' },
  corporation: { en: 'With a company', fr: 'Avec une société' },
  keptWithRetained: { en: 'Kept by you and the company', fr: 'Gardé par vous et la société' },
});
