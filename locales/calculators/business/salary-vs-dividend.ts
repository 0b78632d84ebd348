import { defineMessages } from '@/locales/message';

export const messages = defineMessages('salaryVsDividend', {
  mixSalary: { en: 'Salary for a mix', fr: 'Salaire d’une formule mixte' },
  mixSalaryHelp: {
    en: 'Adds a third option: this salary, and the rest in dividends.',
    fr: 'Ajoute une troisième option : ce salaire, et le reste en dividendes.',
  },
  bestOption: { en: 'Most cash this year', fr: 'Le plus payant' },
  allSalary: { en: 'Salary', fr: 'Salaire' },
  allDividends: { en: 'Dividends', fr: 'Dividendes' },
  mix: { en: 'Mix', fr: 'Mixte' },
  salarySummary: {
    en: 'Salary leaves you %{difference} more than dividends, and it builds %{plan} and RRSP room.',
    fr: 'Le salaire vous laisse %{difference} de plus que les dividendes et crée des droits au %{plan} et au REER.',
  },
  dividendSummary: {
    en: 'Dividends leave you %{difference} more than salary, but build no %{plan} or RRSP room.',
    fr: 'Les dividendes vous laissent %{difference} de plus que le salaire, mais sans droits au %{plan} ni au REER.',
  },
  mixSummary: {
    en: 'This mix leaves you at least %{difference} more than salary or dividends alone.',
    fr: 'Cette formule vous laisse au moins %{difference} de plus que le salaire ou les dividendes seuls.',
  },
  grossSalary: { en: 'Salary paid', fr: 'Salaire versé' },
  dividendsPaid: { en: 'Dividends paid', fr: 'Dividendes versés' },
  rrspRoom: { en: 'RRSP room for next year', fr: 'Droits REER pour l’an prochain' },
  payoutAssumption: {
    en: 'The whole profit is paid out this year. Dividends are eligible only for income taxed at the federal general rate.',
    fr: 'Tout le bénéfice est versé cette année. Seul le revenu imposé au taux général fédéral donne des dividendes déterminés.',
  },
});
