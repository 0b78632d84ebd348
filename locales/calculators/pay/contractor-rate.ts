import { defineMessages } from '@/locales/message';

export const messages = defineMessages('contractorRate', {
  salary: { en: 'Salary to match', fr: 'Salaire à égaler' },
  weeksOff: { en: 'Time off each year', fr: 'Temps non travaillé par année' },
  weeksOffHelp: {
    en: 'Vacation, holidays, sick days and gaps between contracts.',
    fr: 'Vacances, jours fériés, maladie et creux entre les contrats.',
  },
  billableShare: { en: 'Share of hours billed', fr: 'Part des heures facturées' },
  billableShareHelp: {
    en: 'The rest goes to finding clients and paperwork.',
    fr: 'Le reste va à la prospection et à l’administration.',
  },
  benefitsGroup: { en: 'Benefits to replace', fr: 'Avantages à remplacer' },
  employerRrsp: {
    en: 'Employer’s pension or RRSP contribution',
    fr: 'Part de l’employeur au REER ou au régime de retraite',
  },
  insurance: { en: 'Health and disability insurance', fr: 'Assurances maladie et invalidité' },
  insuranceHelp: {
    en: 'The yearly cost of buying your own, after tax.',
    fr: 'Le coût annuel de votre propre protection, après impôt.',
  },
  unreachable: { en: 'Enter a smaller amount to match.', fr: 'Entrez un montant à égaler moins élevé.' },
  hourlyRate: { en: 'Hourly rate to charge', fr: 'Tarif horaire' },
  summary: {
    en: 'Billing %{hours} a year at this rate, before sales tax, leaves as much as a %{salary} salary.',
    fr: 'Facturer %{hours} par année à ce taux, avant taxes, vous laisse autant qu’un salaire de %{salary}.',
  },
  revenue: { en: 'To invoice', fr: 'À facturer' },
  employeeHourly: { en: 'Employee rate', fr: 'Taux du salarié' },
  netYearly: { en: 'Yearly take-home', fr: 'Revenu après impôt' },
  contractorSection: { en: 'As a contractor', fr: 'À votre compte' },
  employeeSection: { en: 'As an employee', fr: 'En emploi' },
  billableTable: { en: 'If you bill more or fewer hours', fr: 'Selon la part facturée' },
  riskAssumption: {
    en: 'This is a break-even rate. It adds nothing for giving up EI, notice and severance.',
    fr: 'C’est un taux d’équivalence. Il ne compense pas la perte de l’assurance-emploi, du préavis et de l’indemnité de départ.',
  },
});
