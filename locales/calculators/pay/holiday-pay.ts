import { defineMessages } from '@/locales/message';

export const messages = defineMessages('holidayPay', {
  steadyHours: { en: 'Same hours every workday', fr: 'Mêmes heures chaque jour de travail' },
  paidByCommission: { en: 'Paid partly or fully by commission', fr: 'Rémunération à commission, même en partie' },
  wages: { en: 'Wages before the holiday', fr: 'Salaire avant le jour férié' },
  wagesInDays: {
    en: 'Wages in the %{days} days before, without overtime',
    fr: 'Salaire des %{days} jours précédents, sans heures sup.',
  },
  endsBeforeHolidayWeek: {
    en: 'Count the full weeks that end before the week of the holiday.',
    fr: 'Comptez les semaines complètes qui précèdent celle du jour férié.',
  },
  includesVacationPay: {
    en: 'Include vacation pay for that period in your wages.',
    fr: 'Ajoutez au salaire l’indemnité de vacances de cette période.',
  },
  overtimePay: { en: 'Overtime pay in those days', fr: 'Heures sup. payées pour ces jours' },
  daysWorked: { en: 'Days worked in that time', fr: 'Jours travaillés pendant cette période' },
  tooManyDays: { en: 'Enter at most %{days} days.', fr: 'Entrez au plus %{days} jours.' },
  normalDayHours: { en: 'Length of a normal workday', fr: 'Durée d’une journée normale' },
  hoursWorked: { en: 'Hours worked on the holiday', fr: 'Heures travaillées le jour férié' },
  salary: { en: 'Yearly pay without this day', fr: 'Salaire annuel sans cette journée' },
  salaryHelp: { en: 'Sets the tax on the holiday’s pay.', fr: 'Sert à calculer l’impôt sur cette paie.' },
  taxAssumption: {
    en: 'Tax is what this day adds to a %{year} return with %{salary} of pay.',
    fr: 'L’impôt est celui que cette journée ajoute à une déclaration de %{year} avec un salaire de %{salary}.',
  },
  total: { en: 'Pay for the holiday', fr: 'Paie du jour férié' },
  dayOffSummary: {
    en: 'That is the legal minimum %{inJurisdiction} for a holiday taken off, before tax.',
    fr: 'C’est le minimum légal %{inJurisdiction} pour un jour férié chômé, avant impôt.',
  },
  workedSummary: {
    en: 'That is the minimum %{inJurisdiction} for %{hours} of work, before tax. Taking the day off pays %{dayOff}.',
    fr: 'C’est le minimum %{inJurisdiction} pour %{hours} de travail, avant impôt. En congé, vous recevez %{dayOff}.',
  },
  holidayPay: { en: 'Holiday pay', fr: 'Indemnité de jour férié' },
  workedPay: { en: 'Hours worked', fr: 'Heures travaillées' },
  normalDay: { en: 'A normal day’s pay', fr: 'Le salaire d’une journée normale' },
  share: { en: 'A set share of your recent wages', fr: 'Une part fixe de votre salaire récent' },
  average: { en: 'An average day’s pay', fr: 'Le salaire d’une journée moyenne' },
  replacedByPremium: {
    en: 'Replaced by the higher rate for a full shift',
    fr: 'Remplacée par le taux majoré pour un quart complet',
  },
  needsDaysEmployed: {
    en: 'To qualify, you must have been employed for %{days} days.',
    fr: 'Pour y avoir droit, il faut compter %{days} jours d’emploi.',
  },
  needsDaysWorked: {
    en: 'To qualify, you must have worked %{days} days for this employer in the past year.',
    fr: 'Pour y avoir droit, il faut avoir travaillé %{days} jours pour cet employeur au cours de la dernière année.',
  },
  needsDaysPaid: {
    en: 'You must have earned wages on %{days} of the %{outOf} days before the holiday.',
    fr: 'Il faut avoir gagné un salaire pendant %{days} des %{outOf} jours précédant le jour férié.',
  },
  needsUsualWeekday: {
    en: 'Holiday pay is owed only if you worked that weekday in %{weeksWorked} of the last %{outOf} weeks.',
    fr: 'L’indemnité n’est due que si vous avez travaillé ce jour-là pendant %{weeksWorked} des %{outOf} dernières semaines.',
  },
  needsBothShifts: {
    en: 'You can lose holiday pay by missing, without good cause, your shift before or after the holiday.',
    fr: 'Une absence sans motif valable au quart qui précède ou qui suit le jour férié peut faire perdre l’indemnité.',
  },
  needsEitherShift: {
    en: 'You lose holiday pay only by missing, without good cause, both your shift before and your shift after.',
    fr: 'Vous ne perdez l’indemnité qu’en manquant, sans motif valable, à la fois le quart précédent et le suivant.',
  },
  substituteDayAssumption: {
    en: 'Your employer may be allowed to give another paid day off instead.',
    fr: 'Votre employeur peut parfois accorder plutôt un autre jour de congé payé.',
  },
});
