import { defineMessages } from '@/locales/message';

/** Wording shared by the calculators that run the annual return. */
export const returnMessages = defineMessages('annualReturn', {
  totalIncome: { en: 'Total income', fr: 'Revenu total' },
  netIncome: { en: 'Net income', fr: 'Revenu net' },
  taxableIncome: { en: 'Taxable income', fr: 'Revenu imposable' },
  taxableIncomeHelp: {
    en: 'Your yearly income less deductions such as RRSP contributions.',
    fr: 'Votre revenu annuel, moins les déductions comme les cotisations au REER.',
  },
  federalTaxableIncome: { en: 'Federal taxable income', fr: 'Revenu imposable au fédéral' },
  quebecTaxableIncome: { en: 'Quebec taxable income', fr: 'Revenu imposable au Québec' },
  federal: { en: 'Federal', fr: 'Fédéral' },
  employmentCredits: { en: 'CPP, EI, employment credits', fr: 'Crédits pour RPC, AE et emploi' },
  quebecEmploymentCredits: { en: 'QPP, EI, QPIP, employment credits', fr: 'Crédits pour RRQ, AE, RQAP et emploi' },
  refundableCredits: { en: 'Refundable credits', fr: 'Crédits remboursables' },
  refundableCreditsChange: { en: 'Effect on refundable credits', fr: 'Effet sur les crédits remboursables' },
  before: { en: 'For the year, before', fr: 'Pour l’année, avant' },
  after: { en: 'For the year, after', fr: 'Pour l’année, après' },
  cpp: { en: 'CPP', fr: 'RPC' },
  qpp: { en: 'QPP', fr: 'RRQ' },
  ei: { en: 'EI', fr: 'AE' },
  qpip: { en: 'QPIP', fr: 'RQAP' },
  planContributions: { en: '%{plan} contributions', fr: 'Cotisations au %{plan}' },
  allContributions: { en: 'CPP and EI', fr: 'RPC et AE' },
  allQuebecContributions: { en: 'QPP, EI and QPIP', fr: 'RRQ, AE et RQAP' },
  rateOnExcess: { en: '%{rate} × (%{base} − %{threshold})', fr: '%{rate} × (%{base} − %{threshold})' },
  forMonths: {
    en: { one: 'For %{count} month', other: 'For %{count} months' },
    fr: { one: 'Pour %{count} mois', other: 'Pour %{count} mois' },
  },
});

/** The named operands of a line's working. */
export const termNames = defineMessages('workingTerm', {
  maximum: { en: 'Limited to', fr: 'Limité à' },
  fullAmount: { en: 'Full amount', fr: 'Montant maximal' },
  incomeReduction: { en: 'Reduction for net income', fr: 'Réduction selon le revenu net' },
  unused: { en: 'Part that can’t be used', fr: 'Partie inutilisable' },
  withheld: { en: 'Limited to what was withheld', fr: 'Limité à la somme retenue' },
  basePensionPlan: { en: 'Base pension plan contributions', fr: 'Cotisations de base au régime public' },
  eiPremiums: { en: 'EI premiums', fr: 'Cotisations à l’AE' },
  qpipPremiums: { en: 'QPIP premiums', fr: 'Cotisations au RQAP' },
  employmentAmount: { en: 'Canada employment amount', fr: 'Montant canadien pour emploi' },
  expenses: { en: 'Expenses', fr: 'Frais payés' },
  medicalThreshold: { en: 'Threshold for your income', fr: 'Seuil selon le revenu' },
  adjustedTaxableIncome: { en: 'Adjusted taxable income', fr: 'Revenu imposable rajusté' },
  allowedCredits: { en: 'Credits allowed', fr: 'Crédits admis' },
  regularTax: { en: 'Tax before this line', fr: 'Impôt avant cette ligne' },
  livingAloneAmount: { en: 'Living-alone amount', fr: 'Montant pour personne vivant seule' },
  ageAmount: { en: 'Age amount', fr: 'Montant en raison de l’âge' },
  retirementIncomeAmount: { en: 'Retirement income amount', fr: 'Montant pour revenus de retraite' },
  topUp: { en: 'Top-up to the minimum', fr: 'Supplément jusqu’au minimum' },
});
