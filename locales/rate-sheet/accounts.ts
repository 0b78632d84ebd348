import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateSheetAccounts', {
  rrsp: { en: 'RRSP', fr: 'REER' },
  tfsa: { en: 'TFSA', fr: 'CELI' },
  fhsa: { en: 'FHSA', fr: 'CELIAPP' },
  resp: { en: 'RESP', fr: 'REEE' },
  limitForYear: { en: 'Limit for %{year}', fr: 'Plafond de %{year}' },
  earnedIncomeShare: {
    en: 'Share of the previous year’s earned income',
    fr: 'Part du revenu gagné l’année précédente',
  },
  homeBuyersPlan: { en: 'Home Buyers’ Plan withdrawal limit', fr: 'Retrait maximal du RAP' },
  annualLimit: { en: 'Yearly limit', fr: 'Plafond annuel' },
  lifetimeLimit: { en: 'Lifetime limit', fr: 'Plafond à vie' },
  grantRate: { en: 'Federal grant (CESG)', fr: 'Subvention fédérale (SCEE)' },
  annualGrant: { en: 'Grant per year', fr: 'Subvention par année' },
  lifetimeGrant: { en: 'Lifetime grant', fr: 'Subvention à vie' },
});
