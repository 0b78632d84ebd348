import { defineMessages } from '@/locales/message';

export const groupNames = defineMessages('returnInputGroup', {
  slips: { en: 'More slip boxes and instalments', fr: 'Autres cases et acomptes' },
  income: { en: 'Other income', fr: 'Autres revenus' },
  benefits: { en: 'Pensions and benefits', fr: 'Pensions et prestations' },
  deductions: { en: 'Deductions', fr: 'Déductions' },
  credits: { en: 'Credits', fr: 'Crédits' },
  studies: { en: 'Studies', fr: 'Études' },
  family: { en: 'You and your family', fr: 'Vous et votre famille' },
  deductionsAndCredits: { en: 'Deductions and credits', fr: 'Déductions et crédits' },
  spouseSlips: { en: 'Spouse’s other boxes and instalments', fr: 'Autres cases et acomptes du conjoint' },
  spouseIncome: { en: 'Spouse’s other income', fr: 'Autres revenus du conjoint' },
  spouseBenefits: { en: 'Spouse’s pensions and benefits', fr: 'Pensions et prestations du conjoint' },
  spouseDeductions: { en: 'Spouse’s deductions', fr: 'Déductions du conjoint' },
  spouseCredits: { en: 'Spouse’s credits and studies', fr: 'Crédits et études du conjoint' },
});

export const inputMessages = defineMessages('returnInput', {
  t4Box: { en: '%{label} (box %{box})', fr: '%{label} (case %{box})' },
  rl1Box: { en: '%{label} (RL-1 box %{box})', fr: '%{label} (relevé 1, case %{box})' },
  ofSpouse: { en: 'Spouse · %{label}', fr: 'Conjoint · %{label}' },
  allSlipsHelp: { en: 'Add up all T4 slips for the year.', fr: 'Additionnez tous les feuillets T4 de l’année.' },
  federalTaxWithheld: { en: 'Federal tax withheld', fr: 'Impôt fédéral retenu' },
  quebecTaxWithheld: { en: 'Quebec tax withheld', fr: 'Impôt du Québec retenu' },
  taxWithheldHelp: {
    en: 'Add any tax withheld on pensions, EI or RRSP withdrawals.',
    fr: 'Ajoutez l’impôt retenu sur les pensions, l’AE ou les retraits de REER.',
  },
  quebecEmploymentIncomeHelp: {
    en: 'Higher than on the T4 when an employer pays for health insurance.',
    fr: 'Plus élevé qu’au T4 si l’employeur paie une assurance maladie.',
  },
  secondTier: { en: '%{plan}2', fr: '%{plan}2' },
  federalInstalments: { en: 'Federal instalments paid', fr: 'Acomptes versés au fédéral' },
  quebecInstalments: { en: 'Quebec instalments paid', fr: 'Acomptes versés au Québec' },

  afterExpensesHelp: { en: 'After expenses. A loss is negative.', fr: 'Après les dépenses. Une perte est négative.' },
  eligibleDividends: { en: 'Eligible dividends', fr: 'Dividendes déterminés' },
  eligibleDividendsHelp: {
    en: 'The cash received, usually from Canadian public companies.',
    fr: 'Le montant réel reçu, en général de sociétés canadiennes cotées en bourse.',
  },
  nonEligibleDividends: { en: 'Non-eligible dividends', fr: 'Dividendes non déterminés' },
  nonEligibleDividendsHelp: {
    en: 'The cash received, usually from a small business.',
    fr: 'Le montant réel reçu, en général d’une petite entreprise.',
  },
  capitalGains: { en: 'Capital gains', fr: 'Gains en capital' },
  capitalGainsHelp: {
    en: 'The whole gain, less this year’s capital losses.',
    fr: 'Le gain entier, moins les pertes en capital de l’année.',
  },
  otherIncomeHelp: {
    en: 'Such as RRSP withdrawals or taxable support.',
    fr: 'Par exemple, des retraits de REER ou une pension alimentaire imposable.',
  },

  pensionIncome: { en: 'Workplace pension', fr: 'Rente d’employeur' },
  rrifIncome: { en: 'RRIF, LIF and annuity income', fr: 'Revenus de FERR, de FRV et de rente' },
  pensionSplitHelp: {
    en: 'Up to %{share} of a workplace pension, and of RRIF income from age %{age}.',
    fr: 'Jusqu’à %{share} d’une rente d’employeur et, dès %{age} ans, des revenus de FERR.',
  },
  eiRegularBenefits: { en: 'Regular EI benefits', fr: 'Prestations régulières d’AE' },
  eiRegularBenefitsHelp: {
    en: 'Partly repaid at higher incomes. For a first claim, use the next field.',
    fr: 'Remboursables en partie si le revenu est élevé. Pour une première demande, utilisez le champ suivant.',
  },
  eiOtherBenefits: { en: 'Other EI or QPIP benefits', fr: 'Autres prestations d’AE ou du RQAP' },
  eiOtherBenefitsHelp: {
    en: 'Maternity, parental, sickness or caregiving.',
    fr: 'Prestations de maternité, parentales, de maladie ou pour proches aidants.',
  },

  capitalLossesHelp: {
    en: 'The whole loss, not only its deductible part.',
    fr: 'La perte entière, et non seulement sa partie déductible.',
  },
  exemptCapitalGains: { en: 'Gains under the lifetime exemption', fr: 'Gains visés par l’exonération cumulative' },
  exemptCapitalGainsHelp: {
    en: 'On qualified small business shares, or farm or fishing property.',
    fr: 'Sur des actions admissibles de petite entreprise, ou des biens agricoles ou de pêche.',
  },
  northernDeductionHelp: {
    en: '%{perDay} a day in a northern zone, or %{perDayAlone} for a home’s only claimant.',
    fr: '%{perDay} par jour en zone nordique, ou %{perDayAlone} si une seule personne du logement la demande.',
  },

  medicalExpenses: { en: 'Medical expenses', fr: 'Frais médicaux' },
  medicalExpensesHelp: {
    en: 'Not reimbursed. One spouse usually claims them all.',
    fr: 'Non remboursés. En général, un seul conjoint les demande tous.',
  },
  donations: { en: 'Charitable donations', fr: 'Dons de bienfaisance' },
  hasDisability: {
    en: 'Approved for the disability tax credit',
    fr: 'Admissible au crédit pour personnes handicapées',
  },
  isFirstHomeBuyer: { en: 'Bought a first home in %{year}', fr: 'Achat d’une première habitation en %{year}' },
  hasRelatedEmployer: {
    en: 'Paid by your own or a relative’s business',
    fr: 'Salaire de votre entreprise ou de celle d’un proche',
  },
  hasRelatedEmployerHelp: {
    en: 'This pay doesn’t earn the career extension credit.',
    fr: 'Ce salaire ne donne pas droit au crédit pour prolongation de carrière.',
  },
  tuition: { en: 'Tuition fees', fr: 'Frais de scolarité' },
  fullTimeStudyMonths: { en: 'Full-time months', fr: 'Mois à temps plein' },
  partTimeStudyMonths: { en: 'Part-time months', fr: 'Mois à temps partiel' },
  tuitionCarriedForward: { en: 'Unused federal tuition', fr: 'Frais de scolarité inutilisés au fédéral' },
  provincialTuitionCarriedForward: {
    en: 'Unused provincial or territorial tuition',
    fr: 'Frais de scolarité inutilisés (province ou territoire)',
  },
  carriedForwardHelp: { en: 'From last year’s notice of assessment.', fr: 'Selon le dernier avis de cotisation.' },
  tuitionFromChild: { en: 'Tuition transferred from a child', fr: 'Frais de scolarité transférés par un enfant' },
  tuitionFromChildHelp: { en: 'Up to %{max} for each child.', fr: 'Jusqu’à %{max} par enfant.' },
  studentLoanInterest: {
    en: 'Interest on government student loans',
    fr: 'Intérêts sur un prêt étudiant gouvernemental',
  },

  age: { en: 'Age on December 31, %{year}', fr: 'Âge au 31 décembre %{year}' },
  pensionableMonths: { en: 'Months contributing to the %{plan}', fr: 'Mois de cotisation au %{plan}' },
  pensionableMonthsHelp: {
    en: 'Fewer in the year that contributions start or stop.',
    fr: 'Moins de mois l’année où les cotisations commencent ou cessent.',
  },
  publicDrugPlan: { en: 'On Quebec’s public drug plan', fr: 'Assurance médicaments de la RAMQ' },
  publicDrugPlanHelp: {
    en: 'Without a group plan, you pay its premium on your return.',
    fr: 'Sans régime collectif, vous en payez la prime dans votre déclaration.',
  },
  drugPlanMonths: { en: 'Months on the public drug plan', fr: 'Mois d’assurance médicaments publique' },
  drugPlanMonthsHelp: { en: 'Leave out months of free coverage.', fr: 'Excluez les mois de couverture gratuite.' },
  hasSpouse: { en: 'Married or common-law', fr: 'Mariage ou union de fait' },
  livesAlone: { en: 'Lived alone all year', fr: 'Personne vivant seule toute l’année' },
  livesAloneHelp: { en: 'Or only with your minor children.', fr: 'Ou seulement avec vos enfants mineurs.' },
  children: { en: 'Dependent children', fr: 'Enfants à charge' },
  child: { en: 'Child', fr: 'Enfant' },
  addChild: { en: 'Add a child', fr: 'Ajouter un enfant' },
  childCareHelp: {
    en: 'In a couple, the lower earner deducts them.',
    fr: 'Dans un couple, le conjoint au revenu le plus bas les déduit.',
  },
  unsubsidizedChildCare: { en: 'Part paid for unsubsidized care', fr: 'Partie payée pour une garde non subventionnée' },
  unsubsidizedChildCareHelp: {
    en: 'Only this part earns Quebec’s credit.',
    fr: 'Seule cette partie donne droit au crédit du Québec.',
  },

  pensionSplitTooHigh: {
    en: 'At most %{max} of pension income can be moved.',
    fr: 'Au plus %{max} de revenu de pension peut être attribué.',
  },
  useAmount: { en: 'Use %{amount}', fr: 'Utiliser %{amount}' },
  onlyOneSpouse: { en: 'Only one spouse can claim this.', fr: 'Un seul conjoint peut faire cette demande.' },
  exceedsCapitalGains: {
    en: 'This can’t be more than the capital gains entered.',
    fr: 'Ce montant ne peut pas dépasser les gains en capital entrés.',
  },
  exceedsChildCare: {
    en: 'This can’t be more than the child care expenses entered.',
    fr: 'Ce montant ne peut pas dépasser les frais de garde entrés.',
  },
  childCareNeedsChild: {
    en: 'Add a child young enough for these expenses to count.',
    fr: 'Ajoutez un enfant dont l’âge donne droit à ces frais.',
  },
  tooManyStudyMonths: {
    en: 'Full-time and part-time months add up to more than a year.',
    fr: 'Les mois à temps plein et à temps partiel dépassent une année.',
  },
});
