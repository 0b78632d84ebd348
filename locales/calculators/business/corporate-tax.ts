import { defineMessages } from '@/locales/message';

export const messages = defineMessages('corporateTax', {
  activeIncome: { en: 'Taxable business income', fr: 'Revenu d’entreprise imposable' },
  activeIncomeHelp: {
    en: 'After all expenses, salaries included.',
    fr: 'Après toutes les dépenses, salaires compris.',
  },
  yearStart: { en: 'First day of the fiscal year', fr: 'Premier jour de l’exercice' },
  investmentGroup: { en: 'Investments and capital', fr: 'Placements et capital' },
  investmentIncome: { en: 'Investment income this year', fr: 'Revenu de placement de l’exercice' },
  investmentIncomeHelp: {
    en: 'Interest, rent and taxable capital gains.',
    fr: 'Intérêts, loyers et gains en capital imposables.',
  },
  priorPassiveIncome: { en: 'Investment income last year', fr: 'Revenu de placement de l’exercice précédent' },
  taxableCapital: { en: 'Taxable capital last year', fr: 'Capital imposable de l’exercice précédent' },
  associatedHelp: {
    en: 'Include associated companies. It can lower the business limit.',
    fr: 'Incluez les sociétés associées. Ce montant peut réduire le plafond des affaires.',
  },
  summary: {
    en: 'That is the tax on %{income} of corporate income %{inProvince}.',
    fr: 'C’est l’impôt sur un revenu de société de %{income} %{inProvince}.',
  },
  averageRate: { en: 'Average rate', fr: 'Taux moyen' },
  afterTaxIncome: { en: 'After tax', fr: 'Après impôt' },
  businessLimit: { en: 'Business limit of %{limit}', fr: 'Plafond des affaires de %{limit}' },
  refundableTax: { en: 'Refundable as dividends are paid', fr: 'Remboursable au versement de dividendes' },
  nextYearNotice: {
    en: 'This fiscal year ends in %{nextYear}. Its later months use the rates announced in %{year}.',
    fr: 'Cet exercice se termine en %{nextYear}. Ses derniers mois sont calculés aux taux annoncés en %{year}.',
  },
  scopeAssumption: {
    en: 'The year lasts 12 months, all income is earned in one province or territory, and the business limit is not shared. Tax credits, manufacturing rates and dividends received are left out.',
    fr: 'L’exercice dure 12 mois, tout le revenu est gagné au même endroit et le plafond des affaires n’est pas partagé. Les crédits d’impôt, les taux de fabrication et les dividendes reçus sont exclus.',
  },
});
