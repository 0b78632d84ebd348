import { defineMessages } from '@/locales/message';

export const standardsMessages = defineMessages('employmentStandards', {
  federallyRegulated: { en: 'Federally regulated employer', fr: 'Employeur de compétence fédérale' },
  federallyRegulatedHelp: {
    en: 'Banks, airlines, railways, telecoms and interprovincial trucking.',
    fr: 'Banques, transport aérien et ferroviaire, télécoms et camionnage interprovincial.',
  },
  federalName: { en: 'Federally regulated', fr: 'Compétence fédérale' },
  inFederal: { en: 'under federal rules', fr: 'selon les règles fédérales' },
  formerRule: { en: 'Use the former rules', fr: 'Appliquer les anciennes règles' },
  formerRuleHelp: { en: 'The law changed on %{date}.', fr: 'La loi a changé le %{date}.' },
  rulesBadge: { en: '%{year} rules', fr: 'Règles de %{year}' },
  service: { en: 'Service', fr: 'Ancienneté' },
  doubleTime: { en: 'Double time', fr: 'Heures à taux double' },
  belowMinimumWage: {
    en: 'This is below the general minimum wage, which is %{minimum} an hour on %{date}.',
    fr: 'C’est moins que le salaire minimum général, soit %{minimum} l’heure au %{date}.',
  },
  minimumsAssumption: {
    en: 'These are the legal minimums for most employees. A contract can give more, and managers and some occupations have their own rules.',
    fr: 'Ce sont les minimums légaux de la plupart des salariés. Un contrat peut prévoir plus, et les cadres et certains métiers ont leurs propres règles.',
  },
});
