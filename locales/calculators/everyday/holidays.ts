import { defineMessages } from '@/locales/message';

export const messages = defineMessages('holidays', {
  federallyRegulated: { en: 'Federally regulated work', fr: 'Emploi de compétence fédérale' },
  federallyRegulatedHelp: {
    en: 'Banks, airlines, railways and telecoms, for example.',
    fr: 'Banques, transport aérien ou ferroviaire, télécommunications, etc.',
  },
  year: { en: 'Year to list', fr: 'Année à afficher' },
  thisYear: { en: 'This year', fr: 'Cette année' },
  nextHoliday: { en: 'Next holiday', fr: 'Prochain jour férié' },
  summary: { en: '%{name}: %{date}.', fr: '%{name} : %{date}.' },
  weekendSummary: {
    en: '%{name}: %{date}. The day off is usually %{observedDate}.',
    fr: '%{name} : %{date}. Le congé est habituellement reporté au %{observedDate}.',
  },
  badge: { en: '%{year} law', fr: 'Loi de %{year}' },
  holidayCount: { en: 'Holidays in %{year}', fr: 'Fériés en %{year}' },
  holidaysIn: { en: 'Statutory holidays in %{year}', fr: 'Jours fériés en %{year}' },
  businessDaysIn: { en: 'Business days in %{year}', fr: 'Jours ouvrables en %{year}' },
  observedOn: { en: 'Usually taken on %{date}', fr: 'Habituellement reporté au %{date}' },
  minimumAssumption: {
    en: 'Only the paid holidays that the law requires are listed. Employers and collective agreements may add others.',
    fr: 'Seuls les jours fériés payés prévus par la loi sont indiqués. Un employeur ou une convention collective peut en ajouter.',
  },
  easterMondayNote: {
    en: 'Your employer may give Easter Monday instead of Good Friday.',
    fr: 'Votre employeur peut accorder le lundi de Pâques au lieu du Vendredi saint.',
  },
  orangeShirtNote: {
    en: 'In Manitoba, September 30 is called Orange Shirt Day.',
    fr: 'Au Manitoba, le 30 septembre s’appelle la Journée du chandail orange.',
  },
  remembranceNote: {
    en: 'Remembrance Day has its own law, with no pay for those who don’t work that day.',
    fr: 'Le jour du Souvenir relève d’une loi distincte et n’est pas payé s’il n’est pas travaillé.',
  },
});

export const holidayNames = defineMessages('holidayName', {
  newYear: { en: 'New Year’s Day', fr: 'Jour de l’An' },
  familyDay: { en: 'Family Day', fr: 'Jour de la Famille' },
  louisRielDay: { en: 'Louis Riel Day', fr: 'Journée Louis Riel' },
  heritageDayNS: { en: 'Nova Scotia Heritage Day', fr: 'Jour du patrimoine' },
  islanderDay: { en: 'Islander Day', fr: 'Fête des Insulaires' },
  goodFriday: { en: 'Good Friday', fr: 'Vendredi saint' },
  victoriaDay: { en: 'Victoria Day', fr: 'Fête de Victoria' },
  patriotsDay: { en: 'National Patriots’ Day', fr: 'Journée nationale des patriotes' },
  indigenousPeoplesDay: { en: 'National Indigenous Peoples Day', fr: 'Journée nationale des peuples autochtones' },
  feteNationale: { en: 'Fête nationale (Saint-Jean-Baptiste)', fr: 'Fête nationale du Québec' },
  canadaDay: { en: 'Canada Day', fr: 'Fête du Canada' },
  memorialDay: { en: 'Memorial Day (Canada Day)', fr: 'Jour commémoratif (fête du Canada)' },
  nunavutDay: { en: 'Nunavut Day', fr: 'Fête du Nunavut' },
  bcDay: { en: 'British Columbia Day', fr: 'Fête de la Colombie-Britannique' },
  nbDay: { en: 'New Brunswick Day', fr: 'Fête du Nouveau-Brunswick' },
  saskatchewanDay: { en: 'Saskatchewan Day', fr: 'Fête de la Saskatchewan' },
  civicHoliday: { en: 'Civic Holiday', fr: 'Congé civique' },
  discoveryDay: { en: 'Discovery Day', fr: 'Jour de la Découverte' },
  labourDay: { en: 'Labour Day', fr: 'Fête du Travail' },
  truthAndReconciliation: {
    en: 'National Day for Truth and Reconciliation',
    fr: 'Journée nationale de la vérité et de la réconciliation',
  },
  thanksgiving: { en: 'Thanksgiving', fr: 'Action de grâces' },
  remembranceDay: { en: 'Remembrance Day', fr: 'Jour du Souvenir' },
  christmas: { en: 'Christmas Day', fr: 'Noël' },
  boxingDay: { en: 'Boxing Day', fr: 'Lendemain de Noël' },
});
