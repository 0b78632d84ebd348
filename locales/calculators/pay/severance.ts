import { defineMessages } from '@/locales/message';

export const messages = defineMessages('severance', {
  startDate: { en: 'First day with this employer', fr: 'Premier jour chez cet employeur' },
  endDate: { en: 'Last day of employment', fr: 'Dernier jour d’emploi' },
  largeEmployer: { en: 'Employer’s payroll is %{payroll} or more', fr: 'Masse salariale de %{payroll} ou plus' },
  largeEmployerHelp: {
    en: 'Also turn on if a closure ends %{employees} or more jobs.',
    fr: 'Activez aussi si une fermeture met fin à %{employees} emplois ou plus.',
  },
  offerGroup: { en: 'What your employer offers', fr: 'L’offre de votre employeur' },
  noticeGiven: { en: 'Working notice you were given', fr: 'Préavis travaillé déjà donné' },
  offer: { en: 'Total payment offered', fr: 'Somme totale offerte' },
  offerHelp: { en: 'Before tax, without vacation pay.', fr: 'Avant impôt, sans l’indemnité de vacances.' },
  taxGroup: { en: 'Tax for the year', fr: 'Impôt de l’année' },
  employmentIncome: { en: 'Pay from all jobs this year', fr: 'Salaire de tous vos emplois cette année' },
  employmentIncomeHelp: {
    en: 'Without this payment. Leave blank to use your salary up to your last day.',
    fr: 'Sans cette somme. Laissez vide pour compter votre salaire jusqu’au dernier jour.',
  },
  otherIncome: { en: 'Other income this year', fr: 'Autres revenus de l’année' },
  otherIncomeHelp: { en: 'Such as EI benefits.', fr: 'Par exemple, l’assurance-emploi.' },
  startAfterEnd: {
    en: 'The first day can’t be after the last day.',
    fr: 'Le premier jour ne peut pas suivre le dernier.',
  },
  rrspExceedsAllowance: {
    en: 'Enter at most %{amount}, the part that isn’t pay in lieu of notice.',
    fr: 'Entrez au plus %{amount}, soit la part qui ne tient pas lieu de préavis.',
  },
  legalMinimum: { en: 'Legal minimum', fr: 'Minimum légal' },
  summary: {
    en: 'That is the least you are owed %{inJurisdiction} after %{service} of service, before tax.',
    fr: 'C’est le minimum qui vous est dû %{inJurisdiction} après %{service} de service, avant impôt.',
  },
  notice: { en: 'Notice', fr: 'Préavis' },
  netNow: { en: 'Paid out', fr: 'Net versé' },
  netFinal: { en: 'After filing', fr: 'Net final' },
  mayBeOwedMore: {
    en: 'Your contract or a court may give you much more. Get legal advice before you sign a release.',
    fr: 'Votre contrat ou un tribunal peut vous accorder bien plus. Consultez un juriste avant de signer une quittance.',
  },
  offerBelowMinimum: {
    en: 'The offer is %{amount} below the legal minimum. The tax figures use the minimum.',
    fr: 'L’offre est inférieure de %{amount} au minimum légal. L’impôt est calculé sur ce minimum.',
  },
  largeEmployerNotice: {
    en: 'A large employer would also owe you %{amount} of severance pay. If yours is one, turn on the payroll option above.',
    fr: 'Un grand employeur vous devrait aussi une indemnité de départ de %{amount}. Si c’est le cas du vôtre, activez l’option de masse salariale.',
  },
  provisionalNotice: {
    en: 'These notice periods are provisional. Confirm them with your employment standards office.',
    fr: 'Ces délais de préavis sont provisoires. Confirmez-les auprès du bureau des normes du travail.',
  },
  minimumSection: { en: 'What the law requires', fr: 'Ce que la loi exige' },
  payInLieu: { en: 'Pay in lieu of notice', fr: 'Indemnité de préavis' },
  severancePay: { en: 'Severance pay', fr: 'Indemnité de départ' },
  weeksOfSalary: { en: '%{weeks} × %{salary} ÷ %{total}', fr: '%{weeks} × %{salary} ÷ %{total}' },
  payment: { en: 'Total payment', fr: 'Somme totale' },
  withheldOnNotice: { en: 'Deductions on pay in lieu', fr: 'Retenues sur l’indemnité de préavis' },
  withheldOnAllowance: { en: 'Tax withheld on severance', fr: 'Impôt retenu sur l’indemnité de départ' },
  deductionsWith: { en: 'On your last cheque, with it', fr: 'Sur la dernière paie, avec l’indemnité' },
  deductionsWithout: { en: 'On the same cheque without it', fr: 'Sur la même paie, sans l’indemnité' },
  noticeTable: { en: 'Minimum notice by service', fr: 'Préavis minimal selon l’ancienneté' },
  atLeast: { en: '%{service} or more', fr: '%{service} ou plus' },
  moreThan: { en: 'More than %{service}', fr: 'Plus de %{service}' },
  scopeAssumption: {
    en: 'Covers an individual dismissal without cause. Group layoffs can require more notice, and unpaid vacation pay is owed on top.',
    fr: 'Le calcul vise une fin d’emploi individuelle sans faute. Un licenciement collectif peut exiger un préavis plus long, et l’indemnité de vacances impayée s’ajoute.',
  },
  quebecTaxAssumption: {
    en: 'Quebec withholds tax at a flat rate on the whole payment, and no QPP. Pay in lieu also bears EI, QPIP and federal tax as on a bonus; the rest, federal tax at a flat rate.',
    fr: 'Le Québec retient l’impôt à taux fixe sur toute la somme, sans cotisation au RRQ. S’y ajoutent, sur l’indemnité de préavis, l’AE, le RQAP et l’impôt fédéral d’une prime; sur le reste, l’impôt fédéral à taux fixe.',
  },
  taxAssumption: {
    en: 'Pay in lieu is withheld like a bonus on a two-week cheque. The rest is a retiring allowance, withheld at a flat rate with no contributions.',
    fr: 'L’indemnité de préavis est traitée comme une prime sur une paie de deux semaines. Le reste est une allocation de retraite, retenue à taux fixe et sans cotisations.',
  },
});
