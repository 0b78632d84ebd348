import { defineMessages } from '@/locales/message';

export const messages = defineMessages('cppEi', {
  secondJobIncome: { en: 'Pay from a second employer', fr: 'Salaire d’un deuxième employeur' },
  secondJobHelp: {
    en: 'Each employer withholds as if it were the only one.',
    fr: 'Chaque employeur fait les retenues comme s’il était le seul.',
  },
  otherWork: { en: 'Second job or self-employment', fr: 'Deuxième emploi ou travail autonome' },
  ageAndExemptions: { en: 'Age and exemptions', fr: 'Âge et exemptions' },
  isEiExempt: { en: 'Exempt from EI', fr: 'Exemption de l’AE' },
  isEiExemptHelp: {
    en: 'Such as an owner paid by their own corporation.',
    fr: 'Par exemple, un propriétaire payé par sa propre société.',
  },
  total: { en: 'Your contributions', fr: 'Vos cotisations' },
  summary: {
    en: 'For the year. The employer’s share is a further %{amount}.',
    fr: 'Pour l’année. La part de l’employeur s’y ajoute : %{amount}.',
  },
  selfEmployedSummary: {
    en: 'For the year. On self-employment you pay both shares of the %{plan}.',
    fr: 'Pour l’année. Sur un travail autonome, vous payez les deux parts du %{plan}.',
  },
  noPensionSummary: {
    en: 'For the year. Nothing is due to the %{plan}.',
    fr: 'Pour l’année. Aucune cotisation n’est due au %{plan}.',
  },
  yourShare: { en: 'Your share', fr: 'Votre part' },
  secondTier: { en: 'Second tier (%{plan}2)', fr: 'Deuxième cotisation supplémentaire (%{plan}2)' },
  employerShare: { en: 'Employer’s share', fr: 'Part de l’employeur' },
  employerTotal: { en: 'Employer contributions', fr: 'Cotisations de l’employeur' },
  refundTitle: { en: 'Refunded on your return', fr: 'Remboursé dans votre déclaration' },
  withheld: { en: 'Withheld from your pay', fr: 'Retenu sur votre paie' },
  due: { en: 'Due for the year', fr: 'Dû pour l’année' },
  refund: { en: 'Total overpaid', fr: 'Total payé en trop' },
  refundNotice: {
    en: '%{amount} too much is withheld from your pay. You get it back when you file.',
    fr: 'Une somme de %{amount} est retenue en trop sur votre paie. Vous la récupérez dans votre déclaration.',
  },
  curveTitle: { en: 'An employee’s contributions by salary', fr: 'Cotisations d’un employé selon le salaire' },
  you: { en: 'You', fr: 'Vous' },
  assumption: {
    en: 'All pay is pensionable and earned where you live. The self-employed pay no EI unless they opt in.',
    fr: 'Tout le salaire ouvre droit à pension et est gagné là où vous résidez. Les travailleurs autonomes ne cotisent à l’AE que s’ils s’y inscrivent.',
  },
});
