import { defineMessages } from '@/locales/message';

export const corporationMessages = defineMessages('corporation', {
  profit: { en: 'Yearly profit', fr: 'Bénéfice annuel' },
  profitHelp: { en: 'Before your own pay and before tax.', fr: 'Avant votre rémunération et avant impôt.' },
  paidHours: {
    en: 'Hours paid to all employees in the year',
    fr: 'Heures rémunérées de tous les employés dans l’année',
  },
  paidHoursHelp: {
    en: 'Quebec’s small business rate needs %{hours} hours. Enter that many if you qualify as a primary or manufacturing company.',
    fr: 'Le taux réduit du Québec exige %{hours} heures. Entrez ce nombre si votre société y a droit comme entreprise primaire ou manufacturière.',
  },
  employerCost: { en: 'Employer contributions', fr: 'Cotisations de l’employeur' },
  corporateTax: { en: 'Corporate tax', fr: 'Impôt de la société' },
  personalTax: { en: 'Personal tax, net of credits', fr: 'Impôt personnel, après crédits' },
  kept: { en: 'In your pocket', fr: 'Dans vos poches' },
  salaryTooHigh: {
    en: 'After employer contributions, the profit covers a salary of at most %{max}.',
    fr: 'Après les cotisations de l’employeur, le bénéfice permet un salaire d’au plus %{max}.',
  },
  useSalary: { en: 'Use %{max}', fr: 'Utiliser %{max}' },
  ownerAssumption: {
    en: 'You are single, of working age and the only shareholder, with no other income. An owner pays no EI.',
    fr: 'Vous êtes l’unique actionnaire, en âge de travailler, sans conjoint ni autre revenu. Un propriétaire ne cotise pas à l’AE.',
  },
  pensionAssumption: {
    en: '%{plan} contributions count as a cost here, although they build your pension.',
    fr: 'Les cotisations au %{plan} comptent ici comme un coût, même si elles augmentent votre revenu de retraite.',
  },
  smallBusinessAssumption: {
    en: 'The company is a Canadian-controlled private corporation, and not a personal services business.',
    fr: 'Il s’agit d’une société privée sous contrôle canadien qui n’est pas une entreprise de prestation de services personnels.',
  },
});
