import { defineMessages } from '@/locales/message';

export const inputMessages = defineMessages('paychequeInput', {
  grossPay: { en: 'Gross pay for the period', fr: 'Salaire brut de la période' },
  grossPayHelp: {
    en: 'With overtime and vacation pay, without any bonus.',
    fr: 'Avec les heures supplémentaires et l’indemnité de vacances, sans les primes.',
  },
  namedFrequency: { en: '%{name} (%{total})', fr: '%{name} (%{total})' },
  paysPerYear: { en: '%{total} pays a year', fr: '%{total} paies par année' },
  payDate: { en: 'Pay date', fr: 'Date de la paie' },
  province: { en: 'Province or territory of work', fr: 'Province ou territoire d’emploi' },

  extraPayGroup: { en: 'Bonus and taxable benefits', fr: 'Prime et avantages imposables' },
  bonus: { en: 'Bonus or retroactive pay', fr: 'Prime ou paiement rétroactif' },
  retroactivePeriods: { en: 'Pay periods it covers', fr: 'Périodes de paie visées' },
  retroactivePeriodsHelp: { en: 'For retroactive pay only.', fr: 'Pour un paiement rétroactif seulement.' },
  earlierBonuses: { en: 'Earlier bonuses this year', fr: 'Primes déjà versées cette année' },
  earlierBonusDeductions: { en: 'Deducted from those bonuses', fr: 'Déductions sur ces primes' },
  earlierBonusDeductionsHelp: {
    en: 'RRSP and pension contributions, and the enhanced part of CPP or QPP.',
    fr: 'Cotisations à un REER ou à un régime de retraite, et cotisations supplémentaires au RPC ou au RRQ.',
  },
  cashTaxableBenefits: { en: 'Taxable benefits paid in cash', fr: 'Avantages imposables en argent' },
  quebecOnlyBenefits: { en: 'Health plan paid by your employer', fr: 'Assurance maladie payée par l’employeur' },
  quebecOnlyBenefitsHelp: {
    en: 'Taxable in Quebec, but not federally.',
    fr: 'Imposable au Québec, mais pas au fédéral.',
  },

  deductionsGroup: { en: 'Other deductions on this cheque', fr: 'Autres retenues sur cette paie' },
  additionalTax: { en: 'Extra tax you asked for', fr: 'Impôt supplémentaire demandé' },

  yearToDateGroup: { en: 'Year to date, before this cheque', fr: 'Cumul annuel avant cette paie' },
  estimatesYearToDate: { en: 'Same pay since January', fr: 'Même paie depuis janvier' },
  estimatesYearToDateHelp: {
    en: 'Works out the totals from the pay date.',
    fr: 'Les cumuls sont calculés d’après la date de la paie.',
  },
  ytdPensionable: { en: 'Pensionable earnings', fr: 'Gains ouvrant droit à pension' },
  ytdPensionableQuebec: { en: 'Pensionable earnings', fr: 'Salaire admissible au RRQ' },
  ytdInsurable: { en: 'Insurable earnings', fr: 'Rémunération assurable' },
  paidSoFar: { en: '%{name} so far', fr: '%{name} à ce jour' },

  claimsGroup: { en: 'Tax credit forms (TD1)', fr: 'Crédits d’impôt personnels (TD1)' },
  federalClaimCode: { en: 'Federal claim code', fr: 'Code de demande fédéral' },
  provincialClaimCode: { en: 'Provincial or territorial claim code', fr: 'Code de demande provincial ou territorial' },
  noClaimCode: { en: 'Code 0 (no claim)', fr: 'Code 0 (aucun montant)' },
  claimCode: { en: 'Code %{code}', fr: 'Code %{code}' },
  basicClaimCode: { en: 'Code 1 (basic amount)', fr: 'Code 1 (montant de base)' },
  exemptClaimCode: { en: 'Code E (no tax withheld)', fr: 'Code E (aucun impôt retenu)' },
  federalClaim: { en: 'Federal TD1 total', fr: 'Total du TD1 fédéral' },
  provincialClaim: { en: 'Provincial or territorial TD1 total', fr: 'Total du TD1 provincial ou territorial' },
  quebecClaim: { en: 'Quebec TP-1015.3 total', fr: 'Total du TP-1015.3 du Québec' },
  claimHelp: { en: 'Replaces the claim code.', fr: 'Remplace le code de demande.' },
  quebecClaimHelp: { en: 'Leave blank for the basic amount.', fr: 'Laissez vide pour le montant de base.' },
  dependants: { en: 'Dependants', fr: 'Personnes à charge' },
  dependantsHelp: {
    en: 'Children and dependants with a disability, for Ontario’s tax reduction.',
    fr: 'Enfants et personnes à charge handicapées, pour la réduction d’impôt de l’Ontario.',
  },
  northernDeduction: { en: 'Northern deduction for the year', fr: 'Déduction annuelle pour région éloignée' },
  authorizedDeductions: { en: 'Authorized deductions for the year', fr: 'Déductions annuelles autorisées' },
  authorizedDeductionsHelp: {
    en: 'From a letter that lets your employer withhold less.',
    fr: 'Selon une lettre qui permet à votre employeur de réduire les retenues.',
  },
  labourFundPurchases: {
    en: 'Labour-sponsored fund shares for the year',
    fr: 'Actions de fonds de travailleurs pour l’année',
  },
  labourFundPurchasesHelp: {
    en: 'Bought through payroll. This gives the credit; enter the deduction under RRSP.',
    fr: 'Achetées par retenue sur la paie. Ce champ donne le crédit; entrez la retenue avec vos cotisations au REER.',
  },

  exemptionsGroup: { en: 'Exemptions', fr: 'Exemptions' },
  cppExempt: { en: 'Exempt from CPP', fr: 'Exemption du RPC' },
  qppExempt: { en: 'Exempt from QPP', fr: 'Exemption du RRQ' },
  cppExemptHelp: {
    en: 'Too young or too old to contribute, or drawing the pension and opted out.',
    fr: 'Vous n’avez pas ou plus l’âge de cotiser, ou vous touchez la rente et avez choisi de cesser.',
  },
  eiExempt: { en: 'Exempt from EI', fr: 'Exemption de l’AE' },
  qpipExempt: { en: 'Exempt from QPIP', fr: 'Exemption du RQAP' },
  pensionableMonths: { en: 'Months of contributions this year', fr: 'Mois de cotisation cette année' },
  pensionableMonthsHelp: {
    en: 'Fewer in the year you reach the age to start or stop contributing.',
    fr: 'À réduire l’année où vous atteignez l’âge de commencer ou de cesser de cotiser.',
  },
});
