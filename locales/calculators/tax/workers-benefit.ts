import { defineMessages } from '@/locales/message';

export const messages = defineMessages('workersBenefit', {
  hasChildren: { en: 'Child under %{age} living at home', fr: 'Enfant de moins de %{age} ans vivant à la maison' },
  advances: { en: 'Advance payments received', fr: 'Versements anticipés reçus' },
  advancesHelp: { en: 'From your RC210 slip.', fr: 'Selon votre feuillet RC210.' },
  studiesAndDisability: { en: 'Studies and disability', fr: 'Études et handicap' },
  studyMonths: { en: 'Months of full-time study', fr: 'Mois d’études à temps plein' },
  spouseStudyMonths: { en: 'Spouse’s months of full-time study', fr: 'Mois d’études à temps plein du conjoint' },
  spouseHasDisability: {
    en: 'Spouse approved for the disability tax credit',
    fr: 'Conjoint admissible au crédit pour personnes handicapées',
  },
  summary: {
    en: 'You get this refundable credit by filing a return, even if you owe no tax.',
    fr: 'Vous recevez ce crédit remboursable en produisant une déclaration, même sans impôt à payer.',
  },
  noBenefitSummary: {
    en: 'No benefit is payable: your income, age or studies put you outside its limits.',
    fr: 'Aucune allocation n’est versée : votre revenu, votre âge ou vos études ne répondent pas aux critères.',
  },
  familyNetIncome: { en: 'Net income', fr: 'Revenu net' },
  basicMaximum: { en: 'Basic maximum', fr: 'Maximum de base' },
  workPremiumNotice: {
    en: 'You also qualify for %{amount} from Quebec’s work premium.',
    fr: 'Vous avez aussi droit à une prime au travail du Québec de %{amount}.',
  },
  eligibilityNote: {
    en: 'It takes over %{floor} of work income, and being %{age} or having a spouse or child. Over %{weeks} weeks of full-time study rules out someone with no child.',
    fr: 'Il faut plus de %{floor} de revenu de travail et avoir %{age} ans, un conjoint ou un enfant. Sans enfant, plus de %{weeks} semaines d’études à temps plein vous excluent.',
  },
  onSpouseReturn: { en: 'On your spouse’s return', fr: 'Dans la déclaration de votre conjoint' },
  excessAdvancesNote: {
    en: 'Advances above the benefit are not repaid',
    fr: 'L’excédent des versements n’est pas à rembourser',
  },
  paidWithReturn: { en: 'Paid with your return', fr: 'Versé avec la déclaration' },
  byEmploymentIncome: { en: 'Benefit by employment income', fr: 'Allocation selon le revenu d’emploi' },
  returnWithoutChildren: { en: 'Your return (add your children)', fr: 'Déclaration (ajoutez vos enfants)' },
  residenceAssumption: { en: 'You lived in Canada all year.', fr: 'Vous avez résidé au Canada toute l’année.' },
  provisionalAssumption: {
    en: 'The amounts are provisional: they are indexed from earlier forms and may be a few dollars off.',
    fr: 'Les montants sont provisoires : ils sont indexés à partir de formulaires antérieurs et peuvent différer de quelques dollars.',
  },
});
