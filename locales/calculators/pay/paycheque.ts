import { defineMessages } from '@/locales/message';

export const messages = defineMessages('paycheque', {
  summary: {
    en: '%{deductions} comes off %{gross} paid on %{date} %{inProvince}.',
    fr: 'Les retenues sont de %{deductions} sur %{gross} versés le %{date} %{inProvince}.',
  },
  provisionalBadge: { en: '%{year}, provisional', fr: '%{year}, provisoire' },
  provisionalNotice: {
    en: 'Uses the %{year} rates. They are provisional until compared with the CRA’s own calculator.',
    fr: 'Les taux de %{year} sont provisoires tant qu’ils n’ont pas été comparés au calculateur de l’ARC.',
  },
  dateNotCovered: {
    en: '%{date} isn’t covered %{inProvince}. Enter a pay date from %{first} to %{last}.',
    fr: 'Le %{date} n’est pas pris en charge %{inProvince}. Entrez une date de paie du %{first} au %{last}.',
  },
  yearNotCovered: {
    en: '%{date} isn’t covered %{inProvince}. A pay date from %{first} to %{last} gives an estimate, which won’t match your stub exactly.',
    fr: 'Le %{date} n’est pas pris en charge %{inProvince}. Une date de paie du %{first} au %{last} donne une estimation, qui différera un peu de votre bulletin.',
  },
  useDate: { en: 'Use %{date}', fr: 'Utiliser le %{date}' },
  claimCodeNotCovered: {
    en: 'This code isn’t covered for %{year}. Enter the TD1 total instead.',
    fr: 'Ce code n’est pas pris en charge pour %{year}. Entrez plutôt le total du TD1.',
  },
  bonusOnlyNotice: {
    en: 'This treats the bonus as your only pay of the year. For a bonus on its own cheque, enter your usual pay and open the Bonus calculator below.',
    fr: 'La prime est traitée comme votre seul salaire de l’année. Pour une prime versée à part, entrez votre paie habituelle et ouvrez le calculateur Prime plus bas.',
  },
  maximumLikelyReached: {
    en: 'On this pay since January, a contribution would have reached its maximum by now. Fill in “Year to date” to allow for it.',
    fr: 'Avec cette paie depuis janvier, une cotisation aurait déjà atteint son maximum. Remplissez le « Cumul annuel » pour en tenir compte.',
  },

  notInPdoc: { en: 'The CRA’s calculator leaves this out', fr: 'Absent du calculateur de l’ARC' },
  chequeSection: { en: 'This cheque', fr: 'Cette paie' },
  yearToDateSection: { en: 'Year to date, with this cheque', fr: 'Cumul annuel avec cette paie' },
  ofMaximum: { en: 'Maximum %{maximum}', fr: 'Maximum de %{maximum}' },
  employerSection: { en: 'Your employer also pays', fr: 'Votre employeur verse aussi' },
  sameAsYours: { en: 'The same as your contribution', fr: 'Autant que votre cotisation' },

  lessExemption: {
    en: '%{earnings} less the %{exemption} exemption',
    fr: '%{earnings} moins l’exemption de %{exemption}',
  },
  aboveCeiling: {
    en: 'Part of this pay above %{ceiling} for the year',
    fr: 'Part de cette paie au-delà de %{ceiling} pour l’année',
  },
  remainingRoom: { en: 'Left before the %{maximum} maximum', fr: 'Solde avant le maximum de %{maximum}' },
  enhancedDeduction: { en: 'Enhanced %{plan} deducted each pay', fr: 'Part du %{plan} déduite à chaque paie' },
  workersDeduction: { en: 'Deduction for workers each pay', fr: 'Déduction pour travailleur à chaque paie' },
  annualizedIncome: { en: 'Taxable income over %{total} pays', fr: 'Revenu imposable sur %{total} paies' },
  bracketConstant: { en: 'Adjustment for lower brackets', fr: 'Rajustement pour les tranches inférieures' },
  personalCredit: { en: 'Personal credit, %{rate} × %{claim}', fr: 'Crédit personnel, %{rate} × %{claim}' },
  contributionCredit: { en: 'Credit for contributions', fr: 'Crédit pour cotisations' },
  employmentCredit: { en: 'Canada employment credit', fr: 'Crédit canadien pour emploi' },
  labourFundCredit: { en: 'Labour-sponsored fund credit', fr: 'Crédit pour fonds de travailleurs' },
  exemptClaim: { en: 'Claim code E: no basic tax is withheld', fr: 'Code E : aucun impôt de base n’est retenu' },
  annualTax: { en: 'Tax for a year of such pay', fr: 'Impôt pour une année de cette paie' },
  annualTaxWithBonus: { en: 'Tax for the year with the bonus', fr: 'Impôt annuel avec la prime' },
  annualTaxWithoutBonus: { en: 'Tax for the year without it', fr: 'Impôt annuel sans la prime' },
  bonusTax: { en: 'Tax on the bonus', fr: 'Impôt sur la prime' },
  includesBonusTax: { en: 'Includes %{amount} on the bonus', fr: 'Dont %{amount} sur la prime' },

  formulaAssumption: {
    en: 'Follows the CRA’s payroll formulas of %{edition}, with the rounding of its online calculator (PDOC).',
    fr: 'Le calcul suit les formules de paie de l’ARC de %{edition}, avec les arrondis de son calculateur en direct (CDRP).',
  },
  quebecFormulaAssumption: {
    en: 'Quebec tax, QPP and QPIP follow Revenu Québec’s formulas, which WebRAS uses.',
    fr: 'L’impôt du Québec, le RRQ et le RQAP suivent les formules de Revenu Québec, celles de WebRAS.',
  },
  firstChequeAssumption: {
    en: 'With no year-to-date amounts, this is treated as your first cheque of the year from this employer.',
    fr: 'Sans cumul annuel, cette paie est traitée comme la première de l’année chez cet employeur.',
  },
  scopeAssumption: {
    en: 'Commission pay (TD1X), cumulative averaging and a transfer into or out of Quebec aren’t covered.',
    fr: 'Les commissions (TD1X), la méthode de la moyenne cumulative et les mutations vers le Québec ou hors de celui-ci ne sont pas prises en compte.',
  },
  wholeYearLink: { en: 'See the whole year', fr: 'Voir toute l’année' },
});
