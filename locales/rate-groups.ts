import { defineMessages } from './message';

export const rateGroupNames = defineMessages('rateGroup', {
  federalBrackets: { en: 'Federal brackets', fr: 'Tranches fédérales' },
  provincialBrackets: { en: 'Provincial or territorial brackets', fr: 'Tranches provinciales ou territoriales' },
  combinedRates: { en: 'Combined rates', fr: 'Taux combinés' },
  personalAmounts: { en: 'Personal amounts', fr: 'Montants personnels' },
  dividendsAndGains: { en: 'Dividends and capital gains', fr: 'Dividendes et gains en capital' },
  pensionPlan: { en: 'CPP and QPP', fr: 'RPC et RRQ' },
  employmentInsurance: { en: 'Employment Insurance', fr: 'Assurance-emploi' },
  parentalInsurance: { en: 'Quebec Parental Insurance Plan', fr: 'Régime québécois d’assurance parentale' },
  payrollWithholding: { en: 'Payroll withholding', fr: 'Retenues à la source' },
  familyBenefits: { en: 'Family benefits', fr: 'Prestations familiales' },
  salesTax: { en: 'Sales tax rates', fr: 'Taux des taxes de vente' },
  accountLimits: { en: 'Account limits', fr: 'Plafonds des régimes' },
  oldAgeSecurity: { en: 'Old Age Security', fr: 'Sécurité de la vieillesse' },
  mortgageRules: { en: 'Mortgage rules', fr: 'Règles hypothécaires' },
  minimumWage: { en: 'Minimum wage', fr: 'Salaire minimum' },
  keyDates: { en: 'Key dates', fr: 'Dates clés' },
});
