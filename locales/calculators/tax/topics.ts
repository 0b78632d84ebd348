import { defineMessages } from '@/locales/message';

/** Wording shared by the calculators that measure one item's effect on the annual return. */
export const topicMessages = defineMessages('taxTopic', {
  situation: { en: 'Other income and situation', fr: 'Autres revenus et situation' },
  spouseEmploymentIncome: { en: 'Spouse’s employment income', fr: 'Revenu d’emploi du conjoint' },
  spouseOtherIncome: { en: 'Spouse’s other income', fr: 'Autres revenus du conjoint' },
  pensionIncome: { en: 'Workplace pension', fr: 'Rente d’employeur' },
  otherIncomeHelp: {
    en: 'Interest, CPP or QPP benefits, RRSP withdrawals and the like.',
    fr: 'Intérêts, rente du RPC ou du RRQ, retraits d’un REER, etc.',
  },
  ownershipShare: { en: 'Your share of ownership', fr: 'Votre part de propriété' },
  otherOwnersShare: { en: 'Other owners’ share', fr: 'Part des autres propriétaires' },
  effectOnReturn: { en: 'Effect on your return', fr: 'Effet sur votre déclaration' },
  differenceNote: {
    en: 'The difference between two full returns, so any surtax, abatement or income-tested credit is counted.',
    fr: 'C’est l’écart entre deux déclarations complètes : surtaxe, abattement et crédits liés au revenu sont pris en compte.',
  },
  tax: { en: 'Added tax', fr: 'Impôt supplémentaire' },
  saving: { en: 'Tax saved', fr: 'Économie d’impôt' },
  netCost: { en: 'Net cost', fr: 'Coût net' },
  afterTax: { en: 'After tax', fr: 'Après impôt' },
  taxRate: { en: 'Tax rate', fr: 'Taux d’impôt' },
  kept: { en: 'kept', fr: 'conservé' },
  recovered: { en: 'back', fr: 'récupéré' },
  exceedsExpenses: { en: 'This can’t be more than the expenses.', fr: 'Ce montant ne peut pas dépasser les frais.' },
  whatYouSave: { en: 'What you save', fr: 'Ce que vous économisez' },
  fullReturn: { en: 'Your full return', fr: 'Votre déclaration complète' },
  credits: { en: 'Credits', fr: 'Crédits' },
  federalCredit: { en: 'Federal credit', fr: 'Crédit fédéral' },
  provincialCredit: { en: '%{ofProvince} credit', fr: 'Crédit %{ofProvince}' },
  claimant: { en: 'Who claims', fr: 'Demandeur' },
  person: { en: 'You', fr: 'Vous' },
  spouse: { en: 'Your spouse', fr: 'Votre conjoint' },
  minimumTaxNotice: {
    en: 'This includes alternative minimum tax, which can be credited against regular tax over the next %{years} years.',
    fr: 'Ce résultat comprend un impôt minimum de remplacement, récupérable sur l’impôt ordinaire des %{years} prochaines années.',
  },
  benefitsAssumption: {
    en: 'A change in income also changes next year’s child, groceries and other income-tested benefits. That is not counted.',
    fr: 'Un changement de revenu modifie aussi les allocations et prestations de l’an prochain. Cet effet n’est pas compté.',
  },
});
