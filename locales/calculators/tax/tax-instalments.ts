import { defineMessages } from '@/locales/message';

export const messages = defineMessages('taxInstalments', {
  owing: { en: 'Net tax owing for %{year}', fr: 'Impôt net à payer pour %{year}' },
  federalOwing: { en: 'Federal net tax owing for %{year}', fr: 'Impôt fédéral net à payer pour %{year}' },
  quebecOwing: { en: 'Quebec net tax owing for %{year}', fr: 'Impôt net du Québec à payer pour %{year}' },
  owingHelp: {
    en: 'Income tax less tax withheld and refundable credits, before any instalments.',
    fr: 'L’impôt, moins les retenues et les crédits remboursables, avant tout acompte.',
  },
  estimateHelp: {
    en: 'Your estimate. Leave blank if it will be like %{year}.',
    fr: 'Votre estimation. Laissez vide si l’année ressemblera à %{year}.',
  },
  contributionGroup: { en: 'Contributions owed on your return', fr: 'Cotisations à payer dans la déclaration' },
  cppPayable: { en: 'CPP on self-employment for %{year}', fr: 'RPC sur le travail autonome pour %{year}' },
  quebecContributions: {
    en: 'QPP, QPIP, health fund and drug premium for %{year}',
    fr: 'RRQ, RQAP, FSS et assurance médicaments pour %{year}',
  },
  method: { en: 'Method', fr: 'Méthode' },
  noCalculation: { en: 'No calculation', fr: 'Sans calcul' },
  priorYear: { en: 'Prior year', fr: 'Année précédente' },
  currentYear: { en: 'Current year', fr: 'Année en cours' },
  methodHelp: {
    en: '“No calculation” gives the amounts on the reminders you are sent.',
    fr: '« Sans calcul » donne les montants des rappels que vous recevez.',
  },
  total: { en: 'Instalments for %{year}', fr: 'Acomptes de %{year}' },
  required: { en: 'Required', fr: 'Exigés' },
  nextPayment: { en: 'Next payment', fr: 'Prochain acompte' },
  nextDate: { en: 'Due', fr: 'Échéance' },
  requiredSummary: {
    en: 'You owe enough to have to pay %{year} tax in advance, on four dates.',
    fr: 'Votre solde est assez élevé pour que l’impôt de %{year} soit exigé d’avance, en quatre échéances.',
  },
  notRequiredSummary: {
    en: 'No instalments are due. They start when you owe over %{threshold} in %{year} and in one of the two years before.',
    fr: 'Aucun acompte n’est exigé. Il faudrait devoir plus de %{threshold} en %{year} et l’une des deux années précédentes.',
  },
  testNote: {
    en: 'Required when net tax owing is over %{threshold} in %{year} and in one of the two years before.',
    fr: 'Exigés si l’impôt net à payer dépasse %{threshold} en %{year} et l’une des deux années précédentes.',
  },
  base: { en: 'Tax and contributions for %{year}', fr: 'Impôt et cotisations de %{year}' },
  oneQuarter: { en: 'One quarter', fr: 'Le quart' },
  halfOfRemainder: {
    en: 'Half of what the first two payments leave',
    fr: 'La moitié du reste après les deux premiers acomptes',
  },
  methodTable: { en: 'The three methods', fr: 'Les trois méthodes' },
  dueDates: { en: 'Due dates', fr: 'Échéances' },
  underestimateWarning: {
    en: 'If your estimate for %{year} proves too low, interest is charged on the shortfall.',
    fr: 'Si votre estimation pour %{year} se révèle trop basse, des intérêts s’appliquent à l’écart.',
  },
  rulesAssumption: {
    en: 'Uses the thresholds and dates in force in %{year}. Farmers and fishers follow other rules.',
    fr: 'Les seuils et les dates sont ceux en vigueur en %{year}. Les agriculteurs et les pêcheurs suivent d’autres règles.',
  },
  interestAssumption: {
    en: 'Interest and penalties on late instalments are not included.',
    fr: 'Les intérêts et pénalités sur les acomptes en retard ne sont pas compris.',
  },
});
