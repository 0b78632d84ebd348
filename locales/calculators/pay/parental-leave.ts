import { defineMessages } from '@/locales/message';

export const messages = defineMessages('parentalLeave', {
  birthParentSalary: { en: 'Birth parent’s yearly pay', fr: 'Salaire annuel du parent qui accouche' },
  firstParentSalary: { en: 'First parent’s yearly pay', fr: 'Salaire annuel du premier parent' },
  otherSalary: { en: 'Other parent’s yearly pay', fr: 'Salaire annuel de l’autre parent' },
  otherSalaryHelp: {
    en: 'Leave blank if only one parent takes leave.',
    fr: 'Laissez vide si un seul parent prend congé.',
  },
  otherWeeks: { en: 'Parental weeks for the other parent', fr: 'Semaines de congé parental de l’autre parent' },
  otherWeeksHelp: {
    en: 'Leave blank to count only the weeks reserved for them.',
    fr: 'Laissez vide pour ne compter que les semaines qui lui sont réservées.',
  },
  tooManyWeeks: {
    en: 'One parent can take at most %{weeks} parental weeks.',
    fr: 'Un parent peut prendre au plus %{weeks} semaines de congé parental.',
  },
  arrival: { en: 'Event', fr: 'Événement' },
  birth: { en: 'Birth', fr: 'Naissance' },
  multipleBirth: { en: 'Twins +', fr: 'Jumeaux +' },
  adoption: { en: 'Adoption', fr: 'Adoption' },
  soleParent: { en: 'Sole parent', fr: 'Parent seul' },
  soleParentHelp: {
    en: 'The only parent on the birth certificate.',
    fr: 'Le seul parent inscrit à l’acte de naissance.',
  },

  standard: { en: 'Standard benefits', fr: 'Prestations standards' },
  extended: { en: 'Extended benefits', fr: 'Prestations prolongées' },
  basic: { en: 'QPIP basic plan', fr: 'RQAP, régime de base' },
  special: { en: 'QPIP special plan', fr: 'RQAP, régime particulier' },
  eiSummary: {
    en: 'EI pays this over %{weeks}, before tax. Extended benefits pay %{otherTotal} over %{otherWeeks}.',
    fr: 'L’AE verse cette somme en %{weeks}, avant impôt. Les prestations prolongées donnent %{otherTotal} en %{otherWeeks}.',
  },
  qpipSummary: {
    en: 'This is paid over %{weeks}, before tax. The special plan pays %{otherTotal} over %{otherWeeks}.',
    fr: 'Cette somme est versée en %{weeks}, avant impôt. Le régime particulier donne %{otherTotal} en %{otherWeeks}.',
  },
  firstWeekly: { en: 'First week', fr: '1re semaine' },
  maternity: { en: 'Maternity', fr: 'Maternité' },
  paternity: { en: 'Paternity', fr: 'Paternité' },
  parental: { en: 'Parental', fr: 'Congé parental' },
  extra: { en: 'Extra weeks', fr: 'Semaines additionnelles' },
  forOtherParent: { en: '%{kind}, other parent', fr: '%{kind}, autre parent' },
  weeksAt: { en: '%{weeks} at %{weekly}', fr: '%{weeks} à %{weekly}' },
  tax: { en: 'Estimated tax', fr: 'Impôt estimé' },
  taxInYear: { en: 'On %{benefits} in %{year}', fr: 'Sur %{benefits} en %{year}' },
  taxAssumption: {
    en: 'Tax is what the benefits add to each parent’s returns at %{year} rates, without family credits. The weeks follow one another, with full pay before and after.',
    fr: 'L’impôt est celui que les prestations ajoutent aux déclarations de chaque parent, aux taux de %{year} et sans crédits familiaux. Les semaines se suivent, avec le plein salaire avant et après.',
  },
  weeklyChart: { en: 'Benefit week by week', fr: 'Prestation semaine par semaine' },
  start: { en: 'Start', fr: 'Début' },
  week: { en: 'Week', fr: 'Semaine' },
  taxableAssumption: {
    en: 'Benefits are taxable, and both parents must choose the same option. An employer’s top-up is extra.',
    fr: 'Les prestations sont imposables et les deux parents doivent choisir la même option. Un complément de l’employeur s’y ajoute.',
  },
  eiAssumption: {
    en: 'Each parent needs %{hours} insurable hours in the past year.',
    fr: 'Chaque parent doit compter %{hours} heures assurables au cours de la dernière année.',
  },
  qpipAssumption: {
    en: 'Each parent needs %{minEarnings} of insurable income. Low earners get a top-up, which is left out.',
    fr: 'Chaque parent doit avoir un revenu assurable de %{minEarnings}. La majoration pour faible revenu n’est pas comprise.',
  },
  qpipOrderAssumption: {
    en: 'The first parent takes the earliest shared weeks and any extra weeks earned by sharing.',
    fr: 'Le premier parent prend les premières semaines partageables et celles qu’ajoute le partage.',
  },
});
