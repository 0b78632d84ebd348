import { defineMessages } from '@/locales/message';

export const messages = defineMessages('tuitionCredit', {
  tuition: { en: 'Eligible tuition', fr: 'Frais de scolarité admissibles' },
  tuitionHelp: { en: 'The total on the student’s T2202 slip.', fr: 'Le total du feuillet T2202 de l’étudiant.' },
  studentIncome: { en: 'Student’s employment income', fr: 'Revenu d’emploi de l’étudiant' },
  transfersToParent: { en: 'Transfer to a parent', fr: 'Transférer à un parent' },
  transferHelp: {
    en: 'Or a grandparent. Only this year’s amount can be transferred.',
    fr: 'Ou à un grand-parent. Seul le montant de l’année est transférable.',
  },
  parentIncome: { en: 'Parent’s employment income', fr: 'Revenu d’emploi du parent' },
  saving: { en: 'Student’s tax saving', fr: 'Économie de l’étudiant' },
  summary: {
    en: 'The student must use %{used} of a federal amount of %{available} this year.',
    fr: 'L’étudiant doit utiliser cette année %{used} sur un montant fédéral de %{available}.',
  },
  transferableShort: { en: 'Transferable', fr: 'Transférable' },
  carriedForwardShort: { en: 'Carried forward', fr: 'Reporté' },
  parentSaving: { en: 'Parent saves', fr: 'Gain du parent' },
  noProvincialCredit: {
    en: 'This year’s fees earn no provincial credit %{inProvince}. Amounts from earlier years still do.',
    fr: 'Les frais de l’année ne donnent aucun crédit provincial %{inProvince}. Les montants des années passées restent utilisables.',
  },
  federalAmount: { en: 'Federal amount', fr: 'Montant fédéral' },
  provincialAmount: { en: '%{ofProvince} amount', fr: 'Montant %{ofProvince}' },
  available: { en: 'Amount available', fr: 'Montant disponible' },
  used: { en: 'Used by the student', fr: 'Utilisé par l’étudiant' },
  usedNote: { en: 'As much as it takes to bring tax to zero', fr: 'Autant qu’il en faut pour annuler l’impôt' },
  transferred: { en: 'Transferred', fr: 'Transféré' },
  transferable: { en: 'Could be transferred instead', fr: 'Pourrait plutôt être transféré' },
  carriedForward: { en: 'Carried forward', fr: 'Reporté aux années futures' },
  whatTheStudentSaves: { en: 'What the student saves', fr: 'Ce que l’étudiant économise' },
  whereTheAmountGoes: { en: 'Where the federal amount goes', fr: 'Répartition du montant fédéral' },
  feesAssumption: {
    en: 'Fees are over %{minimum} at each school and were not reimbursed. The Canada training credit is not included.',
    fr: 'Les frais dépassent %{minimum} par établissement et n’ont pas été remboursés. Le crédit canadien pour la formation n’est pas compris.',
  },
  householdAssumption: {
    en: 'The student is single, and a parent who takes the transfer lives in the same province or territory.',
    fr: 'L’étudiant n’a pas de conjoint et le parent qui reçoit le transfert habite la même province ou le même territoire.',
  },
});
