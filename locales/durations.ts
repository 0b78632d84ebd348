import { defineMessages } from './message';

export const durationUnits = defineMessages('durationUnit', {
  years: { en: { one: 'year', other: 'years' }, fr: { one: 'an', other: 'ans' } },
  months: { en: { one: 'month', other: 'months' }, fr: { one: 'mois', other: 'mois' } },
  weeks: { en: { one: 'week', other: 'weeks' }, fr: { one: 'semaine', other: 'semaines' } },
  days: { en: { one: 'day', other: 'days' }, fr: { one: 'jour', other: 'jours' } },
  hours: { en: { one: 'hour', other: 'hours' }, fr: { one: 'heure', other: 'heures' } },
});
