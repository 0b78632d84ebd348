import { defineMessages } from '@/locales/message';

export const messages = defineMessages('jobOffers', {
  offer: { en: 'Offer %{letter}', fr: 'Offre %{letter}' },
  salary: { en: '%{name}: yearly salary', fr: '%{name} : salaire annuel' },
  province: { en: '%{name}: province or territory', fr: '%{name} : province ou territoire' },
  detailsGroupA: { en: 'More about offer A', fr: 'Détails de l’offre A' },
  detailsGroupB: { en: 'More about offer B', fr: 'Détails de l’offre B' },
  bonus: { en: 'Yearly bonus', fr: 'Prime annuelle' },
  costs: { en: 'Yearly costs of the job', fr: 'Coûts annuels liés à l’emploi' },
  costsHelp: {
    en: 'Such as commuting, parking or higher rent.',
    fr: 'Par exemple, le transport, le stationnement ou un loyer plus élevé.',
  },
  vacationWeeks: { en: 'Paid vacation', fr: 'Vacances payées' },
  difference: { en: 'Yearly difference', fr: 'Écart annuel' },
  lead: { en: '%{name} leads by', fr: '%{name} : avantage' },
  summary: {
    en: 'Offer %{letter} leaves that much more a year after tax, or %{monthly} a month.',
    fr: 'L’offre %{letter} vous laisse cette somme de plus par année après impôt, soit %{monthly} par mois.',
  },
  tieSummary: { en: 'Both offers leave the same after tax.', fr: 'Les deux offres se valent après impôt.' },
  betterPerHour: {
    en: 'Offer %{letter} pays more for each hour that you work.',
    fr: 'L’offre %{letter} rapporte plus par heure travaillée.',
  },
  value: { en: 'Value to you', fr: 'Valeur pour vous' },
  valuePerHour: { en: 'Per hour worked', fr: 'Par heure travaillée' },
  sideBySide: { en: 'Side by side', fr: 'Côte à côte' },
  chequesLink: { en: 'Cheques for offer %{letter}', fr: 'Paies de l’offre %{letter}' },
  fullYearAssumption: {
    en: 'Compares a full year in each job. In the year of a move, you are taxed where you live on December 31.',
    fr: 'La comparaison porte sur une année complète dans chaque emploi. L’année d’un déménagement, l’impôt est celui de votre lieu de résidence au 31 décembre.',
  },
  rrspAssumption: {
    en: 'An RRSP match counts in full, although it is taxed when withdrawn.',
    fr: 'La part de l’employeur au REER compte en entier, même si elle sera imposée au retrait.',
  },
});
