import { defineMessages } from '@/locales/message';

export const messages = defineMessages('selfEmployment', {
  revenue: { en: 'Yearly revenue', fr: 'Chiffre d’affaires annuel' },
  revenueHelp: { en: 'What you invoice, before sales tax.', fr: 'Ce que vous facturez, avant taxes.' },
  expenses: { en: 'Yearly business expenses', fr: 'Dépenses d’entreprise annuelles' },
  privateDrugPlan: { en: 'Covered by a group drug plan', fr: 'Assurance médicaments collective' },
  privateDrugPlanHelp: {
    en: 'Through a job, a spouse or an association. If not, the public plan’s premium applies.',
    fr: 'Par un emploi, un conjoint ou une association. Sinon, la prime du régime public s’applique.',
  },
  salary: { en: 'Salary from a job', fr: 'Salaire d’un emploi' },
  salaryHelp: { en: 'If you are also an employee.', fr: 'Si vous occupez aussi un emploi.' },
  invoiceGroup: { en: 'Your invoices', fr: 'Vos factures' },
  invoice: { en: 'Invoice before sales tax', fr: 'Facture avant taxes' },
  salesTaxStatus: { en: 'Sales tax', fr: 'Taxes de vente' },
  ifRequired: { en: 'Sales tax only if required', fr: 'Taxes perçues si obligatoires' },
  registered: { en: 'Registered for sales tax', fr: 'Inscription aux taxes déjà faite' },
  exempt: { en: 'Exempt or zero-rated sales', fr: 'Ventes exonérées ou détaxées' },

  setAside: { en: 'Set aside for the year', fr: 'À mettre de côté' },
  setAsideShare: { en: 'Per invoice', fr: 'Par facture' },
  summary: {
    en: 'Put away %{share} of each invoice, before sales tax, to cover income tax and contributions.',
    fr: 'Réservez %{share} de chaque facture, avant taxes, pour l’impôt et les cotisations de l’année.',
  },
  nothingOwedSummary: {
    en: 'You should have nothing to pay when you file.',
    fr: 'Vous ne devriez rien avoir à payer à la déclaration.',
  },
  exceedsRevenueSummary: {
    en: 'This is more than you invoice, because it includes what is due on your other income.',
    fr: 'C’est plus que ce que vous facturez, car ce montant comprend ce qui est dû sur vos autres revenus.',
  },
  gstOrHst: { en: 'GST/HST', fr: 'la TPS/TVH' },
  gstAndQst: { en: 'GST and QST', fr: 'la TPS et la TVQ' },
  mustRegister: {
    en: 'Once taxable sales pass %{threshold} within four calendar quarters, you must register and charge %{taxes}.',
    fr: 'Dès que vos ventes taxables dépassent %{threshold} en quatre trimestres civils, vous devez vous inscrire et percevoir %{taxes}.',
  },
  instalmentWarning: {
    en: 'This is over the instalment threshold. If you expect to be over it again in %{year}, quarterly instalments are due that year.',
    fr: 'Vous dépassez le seuil des acomptes provisionnels. Si vous prévoyez le dépasser encore en %{year}, des acomptes trimestriels sont dus dès cette année-là.',
  },

  owingSection: { en: 'What you owe', fr: 'Ce que vous devez' },
  bothHalves: {
    en: 'On your profit, you pay the employer’s half too',
    fr: 'Sur votre bénéfice, vous payez aussi la part de l’employeur',
  },
  withheld: { en: 'Already withheld from your salary', fr: 'Déjà retenu sur votre salaire' },
  balanceOwing: { en: 'Left to pay', fr: 'Reste à payer' },
  authoritySection: { en: 'Who you pay', fr: 'À qui vous payez' },
  beforeInstalments: {
    en: 'Before any instalments you have paid.',
    fr: 'Avant les acomptes provisionnels déjà versés.',
  },
  invoiceSection: { en: 'Out of a %{amount} invoice', fr: 'Sur une facture de %{amount}' },
  invoiceTotal: { en: 'Your client pays', fr: 'Votre client paie' },
  salesTaxToRemit: { en: 'Set aside for sales tax', fr: 'À réserver pour les taxes' },
  invoiceSetAside: { en: 'Set aside for tax and contributions', fr: 'À réserver pour l’impôt et les cotisations' },
  invoiceKept: { en: 'Left for you and your expenses', fr: 'Reste pour vous et vos dépenses' },
  provincialSalesTaxNote: {
    en: 'Provincial sales tax has its own rules and may also apply to what you sell.',
    fr: 'La taxe de vente provinciale a ses propres règles et peut aussi viser vos ventes.',
  },
  whereItGoes: { en: 'Where your income goes', fr: 'Où vont vos revenus' },
  deadlines: { en: 'Deadlines', fr: 'Dates limites' },
  paymentDue: { en: 'Balance due', fr: 'Paiement du solde' },
  paymentDueDetail: {
    en: 'Interest runs after this date, even if you file later.',
    fr: 'Les intérêts courent ensuite, même si vous produisez votre déclaration plus tard.',
  },
  returnDue: { en: 'Return due', fr: 'Production de la déclaration' },
  soleProprietorAssumption: {
    en: 'Assumes an unincorporated business, no spouse or dependants, and no optional EI coverage.',
    fr: 'Le calcul suppose une entreprise individuelle, sans conjoint, personne à charge ni adhésion facultative à l’assurance-emploi.',
  },
  salaryAssumption: {
    en: 'Your employer is taken to withhold exactly what the salary alone would owe.',
    fr: 'Votre employeur est présumé retenir exactement ce qui serait dû sur le seul salaire.',
  },
});
