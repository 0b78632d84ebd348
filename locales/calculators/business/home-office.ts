import { defineMessages } from '@/locales/message';

export const messages = defineMessages('homeOffice', {
  worker: { en: 'Your status', fr: 'Votre statut' },
  selfEmployed: { en: 'Self-employed', fr: 'À votre compte' },
  employee: { en: 'Employee', fr: 'Salarié' },
  workArea: { en: 'Area of the work space', fr: 'Superficie de l’espace de travail' },
  homeArea: { en: 'Finished area of the home', fr: 'Superficie aménagée du domicile' },
  areaHelp: {
    en: 'In square feet or square metres, the same for both areas.',
    fr: 'En pieds carrés ou en mètres carrés, au choix, pour les deux superficies.',
  },
  isShared: { en: 'The space is also for personal use', fr: 'L’espace sert aussi à un usage personnel' },
  isSharedHelp: {
    en: 'Such as a dining table or a guest room.',
    fr: 'Par exemple, une table de cuisine ou une chambre d’amis.',
  },
  weeklyHours: { en: 'Time worked there each week', fr: 'Temps de travail par semaine' },
  rent: { en: 'Rent', fr: 'Loyer' },
  rentHelp: { en: 'Enter 0 if you own your home.', fr: 'Entrez 0 si vous êtes propriétaire.' },
  utilities: { en: 'Heat, power, water and internet', fr: 'Chauffage, électricité, eau et Internet' },
  maintenance: { en: 'Upkeep and minor repairs', fr: 'Entretien et petites réparations' },
  mortgageInterest: { en: 'Mortgage interest', fr: 'Intérêts hypothécaires' },
  taxAndInsurance: { en: 'Property tax and home insurance', fr: 'Impôt foncier et assurance habitation' },
  businessIncome: { en: 'Business profit before this deduction', fr: 'Bénéfice avant cette déduction' },
  employmentIncome: { en: 'Employment income', fr: 'Revenu d’emploi' },
  workAreaTooLarge: {
    en: 'The work space can’t be larger than the home.',
    fr: 'L’espace de travail ne peut pas être plus grand que le domicile.',
  },
  deduction: { en: 'Home office deduction', fr: 'Frais déductibles' },
  summary: {
    en: 'Work accounts for %{share} of your %{costs} in home costs.',
    fr: 'Le travail représente %{share} de vos %{costs} de frais de logement.',
  },
  workShare: { en: 'Work share of your costs', fr: 'Part des frais liée au travail' },
  carriedForward: { en: 'Above your income, carried forward', fr: 'Excédent sur le revenu, reporté' },
  savingsSection: { en: 'What the deduction saves', fr: 'Ce que la déduction fait économiser' },
  savings: { en: 'You save', fr: 'Économie' },
  selfEmployedAssumption: {
    en: 'The space is your main place of business, or is used only for work and to meet clients regularly. Depreciation of the home is left out.',
    fr: 'L’espace est votre principal lieu d’affaires, ou sert uniquement à travailler et à recevoir régulièrement des clients. L’amortissement du domicile est exclu.',
  },
  employeeAssumption: {
    en: 'You work from home more than half the time, aren’t reimbursed, and have form T2200 from your employer. Employees on commission may also claim property tax and insurance.',
    fr: 'Vous travaillez à domicile plus de la moitié du temps, sans remboursement de vos frais, et votre employeur vous a remis le formulaire T2200. Les employés à commission peuvent aussi déduire l’impôt foncier et l’assurance.',
  },
  quebecFormAssumption: {
    en: 'Revenu Québec also asks for form TP-64.3 from your employer.',
    fr: 'Revenu Québec exige aussi le formulaire TP-64.3, rempli par votre employeur.',
  },
  partYearAssumption: {
    en: 'If you worked from home for part of the year, enter only the costs of that period.',
    fr: 'Si vous avez travaillé à domicile une partie de l’année, n’entrez que les frais de cette période.',
  },
  returnAssumption: {
    en: 'Savings are for a single person with no other income.',
    fr: 'L’économie est celle d’une personne sans conjoint ni autre revenu.',
  },
  quebecNotice: {
    en: 'This is the federal deduction. Revenu Québec allows the self-employed only part of some costs, so the Quebec amount and the tax saved are not covered.',
    fr: 'Il s’agit de la déduction fédérale. Revenu Québec n’admet qu’une partie de certains frais des travailleurs autonomes; le montant du Québec et l’économie d’impôt ne sont pas calculés.',
  },
  perYear: { en: '/year', fr: '/an' },
});
