import { defineMessages } from '@/locales/message';

export const messages = defineMessages('hourlySalary', {
  daysPerWeek: { en: 'Days a week', fr: 'Jours par semaine' },
  unpaidWeeks: { en: 'Unpaid weeks', fr: 'Semaines non payées' },
  tooManyHours: {
    en: 'That many hours don’t fit in the days entered.',
    fr: 'Ces heures dépassent la durée des jours indiqués.',
  },
  summary: {
    en: 'Before tax, at %{hours} a week for %{weeks} a year.',
    fr: 'Avant impôt, à raison de %{hours} par semaine, %{weeks} par année.',
  },
  netYearly: { en: 'Yearly net', fr: 'Net annuel' },
  minimumWage: { en: 'Minimum wage, for comparison', fr: 'Salaire minimum, pour comparer' },
  generalRate: { en: 'General hourly rate on %{date}', fr: 'Taux horaire général au %{date}' },
  unpaidWeeksNote: {
    en: 'The monthly figure is an average that includes the unpaid weeks.',
    fr: 'Le montant mensuel est une moyenne qui comprend les semaines non payées.',
  },
  overtimeAssumption: {
    en: 'Every hour is paid at the same rate, with no overtime.',
    fr: 'Toutes les heures sont payées au même taux, sans majoration.',
  },
});
