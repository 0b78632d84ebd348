import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrspTaxSavings', {
  contribution: { en: 'RRSP contribution', fr: 'Cotisation au REER' },
  rrspRoom: { en: 'RRSP deduction limit', fr: 'Maximum déductible au titre des REER' },
  rrspRoomHelp: {
    en: 'Optional. It’s on your last notice of assessment.',
    fr: 'Facultatif. Il figure sur votre dernier avis de cotisation.',
  },
  alreadyContributed: { en: 'RRSP contributions already made', fr: 'Cotisations au REER déjà versées' },
  hasChildDetails: { en: 'Enter each child’s age', fr: 'Préciser l’âge de chaque enfant' },
  hasChildDetailsHelp: {
    en: 'For child care expenses, a disability or a child who is nearly an adult.',
    fr: 'Pour les frais de garde, un handicap ou un enfant bientôt majeur.',
  },
  taxSaved: { en: 'Tax saved', fr: 'Économie d’impôt' },
  summary: {
    en: 'Contributing %{contribution} costs you %{netCost} after tax.',
    fr: 'Cotiser %{contribution} vous coûte %{netCost} après impôt.',
  },
  summaryWithBenefits: {
    en: 'Contributing %{contribution} costs you %{netCost} after tax, and adds about %{benefits} to your benefits.',
    fr: 'Cotiser %{contribution} vous coûte %{netCost} après impôt et hausse vos prestations d’environ %{benefits}.',
  },
  savingRate: { en: 'Share returned', fr: 'Part récupérée' },
  netCost: { en: 'Net cost', fr: 'Coût net' },
  deadline: { en: 'Deadline', fr: 'Date limite' },
  savingTitle: { en: 'What the contribution saves', fr: 'Ce que la cotisation fait économiser' },
  balanceTitle: { en: 'Effect on your return', fr: 'Effet sur votre déclaration' },
  withoutContribution: { en: 'Without this contribution', fr: 'Sans cette cotisation' },
  withContribution: { en: 'With this contribution', fr: 'Avec cette cotisation' },
  targetsTitle: { en: 'Contributions to aim for', fr: 'Cotisations à viser' },
  clearingContribution: { en: 'To clear your balance owing', fr: 'Pour effacer votre solde dû' },
  nextBracketContribution: { en: 'To drop to a lower bracket', fr: 'Pour descendre d’une tranche' },
  aboveRoom: { en: 'More than your room', fr: 'Dépasse vos droits' },
  clearingNotice: {
    en: 'A contribution of %{amount} clears your balance owing of %{balance}.',
    fr: 'Une cotisation de %{amount} efface votre solde dû de %{balance}.',
  },
  clearingAboveRoomNotice: {
    en: 'Clearing your balance owing of %{balance} would take %{amount}, which is more than your room.',
    fr: 'Il faudrait %{amount} pour effacer votre solde dû de %{balance}, ce qui dépasse vos droits.',
  },
  cannotClearNotice: {
    en: 'No contribution of yours clears the whole balance of %{balance}. An RRSP doesn’t reduce %{plan} on self-employment or a spouse’s own tax.',
    fr: 'Aucune cotisation de votre part n’efface tout le solde de %{balance}. Le REER ne réduit ni le %{plan} sur le travail autonome ni l’impôt propre au conjoint.',
  },
  overRoomNotice: {
    en: 'Only %{deduction} fits in your room, so only that much is deducted.',
    fr: 'Vos droits ne permettent de déduire que %{deduction}.',
  },
  ineffectiveDeductionNotice: {
    en: 'At this income, the last dollars deducted save no tax. You can keep some or all of the deduction for a later year.',
    fr: 'À ce revenu, les derniers dollars déduits ne réduisent plus l’impôt. Vous pouvez reporter la déduction, en tout ou en partie, à une année future.',
  },
  excessTaxNotice: {
    en: 'The over-contribution would be taxed %{amount} a month until you withdraw it or gain room.',
    fr: 'L’excédent serait imposé à raison de %{amount} par mois, jusqu’à son retrait ou à l’ajout de nouveaux droits.',
  },
  deadlinePassedNotice: {
    en: 'Contributions made after %{date} can’t be deducted for %{year}.',
    fr: 'Les cotisations versées après le %{date} ne sont pas déductibles pour %{year}.',
  },
  ageNotice: {
    en: 'After the year you turn %{age}, you can contribute only to a younger spouse’s RRSP.',
    fr: 'Après l’année de vos %{age} ans, vous ne pouvez cotiser qu’au REER d’un conjoint plus jeune.',
  },
  benefitsTitle: { en: 'Benefits it adds', fr: 'Prestations en plus' },
  benefitsNote: {
    en: 'Paid over the year from July %{year}, and estimated here at current amounts.',
    fr: 'Versées sur un an à partir de juillet %{year}, et estimées ici selon les montants actuels.',
  },
  childBenefit: { en: 'Canada Child Benefit', fr: 'Allocation canadienne pour enfants' },
  groceriesBenefit: {
    en: 'Groceries and Essentials Benefit',
    fr: 'Allocation pour l’épicerie et les besoins essentiels',
  },
  familyAllowance: { en: 'Quebec Family Allowance', fr: 'Allocation famille' },
  benefitsAdded: { en: 'Benefits added', fr: 'Hausse des prestations' },
  curveTitle: { en: 'Tax saved by contribution', fr: 'Économie d’impôt selon la cotisation' },
  withBenefits: { en: 'With benefits added', fr: 'Avec la hausse des prestations' },
  yours: { en: 'Yours', fr: 'La vôtre' },
  roomAssumption: {
    en: 'Assumes you have the room for the whole contribution.',
    fr: 'Vos droits de cotisation sont présumés suffisants.',
  },
  withdrawalAssumption: {
    en: 'The tax is deferred, not cancelled: withdrawals are taxed as income.',
    fr: 'L’impôt est reporté, et non annulé : les retraits s’ajoutent au revenu imposable.',
  },
});
