import { defineMessages } from '@/locales/message';

export const messages = defineMessages('retirementSavings', {
  age: { en: 'Your age', fr: 'Votre âge' },
  retirementAge: { en: 'Retirement age', fr: 'Âge de la retraite' },
  retirementAgeTooLow: {
    en: 'Enter %{age} or more. If you’re already retired, enter your age.',
    fr: 'Entrez %{age} ou plus. Si vous êtes déjà à la retraite, entrez votre âge.',
  },
  spending: { en: 'Monthly spending in retirement', fr: 'Dépenses mensuelles à la retraite' },
  spendingHelp: { en: 'At today’s prices.', fr: 'Aux prix d’aujourd’hui.' },
  pensions: { en: 'Monthly pensions', fr: 'Pensions et rentes mensuelles' },
  pensionsHelp: {
    en: 'CPP or QPP, OAS and any workplace pension, before tax.',
    fr: 'RPC ou RRQ, SV et régime de l’employeur, avant impôt.',
  },
  pensionAge: { en: 'Age when pensions start', fr: 'Âge au début des pensions' },
  savings: { en: 'Savings today', fr: 'Épargne actuelle' },
  contribution: { en: 'Saved each month until you retire', fr: 'Épargne mensuelle d’ici la retraite' },
  taxRate: { en: 'Average tax rate in retirement', fr: 'Taux moyen d’imposition à la retraite' },
  taxRateHelp: {
    en: 'Lower if much of your savings is in a TFSA.',
    fr: 'Plus bas si une bonne part de l’épargne est dans un CELI.',
  },
  requiredSavings: { en: 'Savings needed at %{age}', fr: 'Épargne requise à %{age} ans' },
  projectedSavings: { en: 'Projected savings', fr: 'Épargne prévue' },
  surplus: { en: 'Surplus', fr: 'Surplus' },
  shortfall: { en: 'Shortfall', fr: 'Déficit' },
  lastsUntil: { en: 'Lasts to age', fr: 'Dure jusqu’à' },
  extraContribution: { en: 'Extra to save each month', fr: 'À épargner en plus chaque mois' },
  fundedSummary: {
    en: 'You’re on track: your savings last to at least age %{age}.',
    fr: 'Vous êtes en bonne voie : votre épargne dure au moins jusqu’à %{age} ans.',
  },
  shortSummary: {
    en: 'Your savings run out at %{age}. Saving %{amount} more a month closes the gap.',
    fr: 'Votre épargne s’épuise à %{age} ans. Épargnez %{amount} de plus par mois pour combler l’écart.',
  },
  retiredSummary: {
    en: 'At this level of spending, your savings run out at %{age}.',
    fr: 'À ce niveau de dépenses, votre épargne s’épuise à %{age} ans.',
  },
  atRetirement: { en: 'When you retire', fr: 'Au départ à la retraite' },
  eachMonth: { en: 'Each month in retirement', fr: 'Chaque mois, à la retraite' },
  incomeTax: { en: 'Income tax', fr: 'Impôt sur le revenu' },
  coveredByPensions: { en: 'Covered by pensions', fr: 'Part couverte par les pensions' },
  withdrawal: { en: 'Drawn from savings', fr: 'Retrait de l’épargne' },
  bridgeNote: {
    en: 'Until pensions start at %{age}, savings cover the full %{amount}.',
    fr: 'Avant le début des pensions, à %{age} ans, l’épargne couvre la totalité, soit %{amount}.',
  },
  realRate: { en: 'Return above inflation', fr: 'Rendement après inflation' },
  retirementLength: { en: 'Length of retirement', fr: 'Durée de la retraite' },
  indexationAssumption: {
    en: 'Contributions, spending and pensions all rise with inflation. Many workplace pensions don’t.',
    fr: 'L’épargne mensuelle, les dépenses et les pensions suivent l’inflation. Bien des régimes d’employeur ne sont pas indexés.',
  },
  returnAssumption: {
    en: 'The return is the same every year, and the savings needed leave nothing at the end. Poor early years would shorten how long they last.',
    fr: 'Le rendement est constant et l’épargne requise ne laisse aucun solde. De mauvaises années au début l’épuiseraient plus tôt.',
  },
});
