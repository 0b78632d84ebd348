import { defineMessages } from '@/locales/message';

export const messages = defineMessages('eiBenefits', {
  kind: { en: 'Type of claim', fr: 'Type de demande' },
  regular: { en: 'Job loss', fr: 'Perte d’emploi' },
  sickness: { en: 'Sickness', fr: 'Maladie' },
  earningsVary: { en: 'Pay is seasonal or varies by week', fr: 'Salaire saisonnier ou variable' },
  weeklyEarnings: { en: 'Average pay in your best weeks', fr: 'Salaire moyen de vos meilleures semaines' },
  insurableHours: { en: 'Insurable hours', fr: 'Heures assurables' },
  insurableHoursHelp: {
    en: 'Worked in the past year, or since your last claim.',
    fr: 'Travaillées au cours de la dernière année, ou depuis votre dernière demande.',
  },
  unemploymentRate: { en: 'Unemployment rate in your region', fr: 'Taux de chômage de votre région' },
  unemploymentRateHelp: {
    en: 'Service Canada lists it by postal code.',
    fr: 'Service Canada l’indique par code postal.',
  },
  claimDate: { en: 'Start of the claim', fr: 'Début de la demande' },
  longTenured: { en: 'Long-tenured worker', fr: 'Travailleur de longue date' },
  longTenuredHelp: {
    en: 'Paid %{premiumShare} of the maximum premium in %{premiumYears} of the last %{outOfYears} years, with under %{benefitWeeksUnder} weeks of regular benefits in %{benefitYears} years.',
    fr: 'Au moins %{premiumShare} de la cotisation maximale versée %{premiumYears} années sur %{outOfYears}, et moins de %{benefitWeeksUnder} semaines de prestations régulières en %{benefitYears} ans.',
  },
  earningsOnClaim: { en: 'Weekly earnings while on claim', fr: 'Gains par semaine pendant les prestations' },
  taxGroup: { en: 'Tax on benefits', fr: 'Impôt sur les prestations' },
  otherIncome: { en: 'Pay from work that year', fr: 'Revenus d’emploi de l’année' },
  otherIncomeHelp: {
    en: 'Leave blank to use your usual pay for the rest of the year.',
    fr: 'Laissez vide pour compter votre salaire habituel le reste de l’année.',
  },
  hadEarlierClaim: {
    en: 'Regular benefits in the past ten years',
    fr: 'Prestations régulières reçues dans les dix dernières années',
  },
  hadEarlierClaimHelp: {
    en: 'With a high income, part must then be repaid.',
    fr: 'Avec un revenu élevé, une partie est alors à rembourser.',
  },

  badge: { en: '%{year} claim', fr: 'Demande de %{year}' },
  weeklyBenefit: { en: 'Weekly benefit', fr: 'Prestation par semaine' },
  summary: {
    en: 'You could receive this for up to %{weeks}, before tax.',
    fr: 'Vous pourriez la recevoir pendant %{weeks} au plus, avant impôt.',
  },
  cappedSummary: {
    en: 'You could receive this for up to %{weeks}, before tax. Your pay reaches the insurable maximum.',
    fr: 'Vous pourriez la recevoir pendant %{weeks} au plus, avant impôt. Votre salaire atteint le maximum assurable.',
  },
  ineligibleSummary: {
    en: 'You are %{missing} short of qualifying.',
    fr: 'Il vous manque %{missing} pour être admissible.',
  },
  weeks: { en: 'Duration', fr: 'Durée' },
  total: { en: 'Maximum total', fr: 'Total maximal' },
  extraWeeksIncluded: {
    en: 'Includes the %{weeks} extra weeks of a temporary measure for long-tenured workers.',
    fr: 'Comprend les %{weeks} semaines de plus d’une mesure temporaire pour les travailleurs de longue date.',
  },
  extraWeeksEnded: {
    en: 'Extra weeks for long-tenured workers are counted only for claims starting by %{date}. Ask Service Canada whether the measure was extended.',
    fr: 'Les semaines de plus des travailleurs de longue date ne sont comptées que pour les demandes débutant au plus tard le %{date}. Demandez à Service Canada si la mesure a été prolongée.',
  },
  weeklySection: { en: 'Each week', fr: 'Chaque semaine' },
  insuredEarnings: { en: 'Weekly insurable earnings', fr: 'Rémunération assurable par semaine' },
  atMaximum: { en: 'Limited to the insurable maximum', fr: 'Limitée au maximum assurable' },
  fullBenefit: { en: 'Basic benefit', fr: 'Prestation de base' },
  roundedToDollar: { en: 'Rounded to the nearest dollar', fr: 'Arrondi au dollar près' },
  earningsDeduction: { en: 'Reduction for earnings', fr: 'Réduction pour vos gains' },
  deductedInFull: { en: 'Further earnings, deducted in full', fr: 'Gains excédentaires, déduits en entier' },
  durationSection: { en: 'Your claim', fr: 'Votre demande' },
  hoursRequired: { en: 'Needed to qualify', fr: 'Seuil d’admissibilité' },
  waitingWeeks: { en: 'Unpaid waiting period', fr: 'Délai de carence' },
  waitingWaiver: {
    en: 'Waived for claims starting by %{date}',
    fr: 'Supprimé pour les demandes débutant d’ici le %{date}',
  },
  taxSection: { en: 'Tax on benefits paid in %{year}', fr: 'Impôt sur les prestations de %{year}' },
  benefitsInYear: { en: 'Benefits to December 31', fr: 'Prestations jusqu’au 31 décembre' },
  taxNote: {
    en: 'At %{year} rates, on top of %{income} of pay. The tax withheld from benefits is often less than this.',
    fr: 'Aux taux de %{year}, en plus d’un salaire de %{income}. L’impôt retenu sur les prestations est souvent inférieur.',
  },
  weeksChart: { en: 'Weeks of benefits by hours worked', fr: 'Semaines de prestations selon les heures' },
  weeksOfBenefits: { en: 'Weeks of benefits', fr: 'Semaines de prestations' },
  yourHours: { en: 'You', fr: 'Vous' },
  bestWeeksAssumption: {
    en: 'In your region, pay is averaged over your %{weeks} highest-paid weeks.',
    fr: 'Dans votre région, la moyenne porte sur vos %{weeks} semaines les mieux payées.',
  },
  regularAssumption: {
    en: 'Assumes you lost your job through no fault of your own and are available for work. Any delay for severance pay is left out.',
    fr: 'Vous avez perdu votre emploi sans en être responsable et vous êtes disponible pour travailler. Tout report dû à une indemnité de départ est exclu.',
  },
  sicknessAssumption: {
    en: 'Assumes a medical certificate shows that you can’t work.',
    fr: 'Un certificat médical atteste votre incapacité à travailler.',
  },
  supplementAssumption: {
    en: 'Leaves out the supplement for low-income families with children.',
    fr: 'Le supplément pour les familles à faible revenu avec enfants n’est pas compris.',
  },
});
