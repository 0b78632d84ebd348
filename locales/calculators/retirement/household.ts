import { defineMessages } from '@/locales/message';

/** The figures of a retired person or couple, which three calculators share. */
export const householdMessages = defineMessages('retiredHousehold', {
  person: { en: 'You', fr: 'Vous' },
  spouse: { en: 'Your spouse', fr: 'Votre conjoint' },
  hasSpouse: { en: 'Include a spouse or partner', fr: 'Inclure un conjoint' },
  spouseLabel: { en: 'Spouse · %{label}', fr: 'Conjoint · %{label}' },
  age: { en: 'Age on December 31', fr: 'Âge au 31 décembre' },
  yearlySuffix: { en: '/year', fr: '/an' },
  oasReceived: { en: 'OAS pension', fr: 'Pension de la SV' },
  oasReceivedHelp: {
    en: 'Before any clawback. Leave blank for the full %{year} pension.',
    fr: 'Avant récupération. Laissez vide pour la pleine pension de %{year}.',
  },
  cppBenefits: { en: 'CPP pension', fr: 'Pension du RPC' },
  qppBenefits: { en: 'QPP pension', fr: 'Rente du RRQ' },
  pensionIncome: { en: 'Workplace pension', fr: 'Rente d’employeur' },
  rrifIncome: { en: 'RRIF, LIF or annuity', fr: 'FERR, FRV ou rente viagère' },
  eligibleDividends: { en: 'Eligible dividends', fr: 'Dividendes déterminés' },
  eligibleDividendsHelp: { en: 'The cash received, before the gross-up.', fr: 'Le montant reçu, avant majoration.' },
  capitalGains: { en: 'Capital gains', fr: 'Gains en capital' },
  otherIncomeHelp: { en: 'Interest, net rent and RRSP withdrawals.', fr: 'Intérêts, loyers nets et retraits de REER.' },
  netIncome: { en: 'Net income, OAS included', fr: 'Revenu net, SV comprise' },
  netIncomeHelp: {
    en: 'Instead of other income. Whatever the amounts above don’t account for is then treated as other income.',
    fr: 'Remplace les autres revenus : tout ce que les montants ci-dessus n’expliquent pas compte alors comme autre revenu.',
  },
  netIncomeTooLow: {
    en: 'The other amounts entered, with OAS, already come to a net income of %{amount}.',
    fr: 'Les autres montants entrés, avec la SV, donnent déjà un revenu net de %{amount}.',
  },
  fixedNetIncomeNotice: {
    en: 'A net income is entered, so the amounts you add count as part of it. To add income on top, raise or clear it under other income.',
    fr: 'Un revenu net est indiqué : les montants que vous ajoutez en font partie. Pour un revenu en plus, haussez-le ou effacez-le sous les autres revenus.',
  },
  moreIncome: { en: 'Your other income', fr: 'Vos autres revenus' },
  spouseMoreIncome: { en: 'Your spouse’s other income', fr: 'Autres revenus du conjoint' },
  hasDrugPlan: { en: 'On Quebec’s public drug plan', fr: 'Assurance médicaments de la RAMQ' },
  hasDrugPlanHelp: {
    en: 'Adds the yearly premium that most retirees pay.',
    fr: 'Ajoute la prime annuelle que paient la plupart des retraités.',
  },
  clawback: { en: 'OAS clawback', fr: 'Récupération de la SV' },
  clawbackRoom: { en: 'Room before the OAS clawback', fr: 'Marge avant la récupération de la SV' },
  splitSaving: { en: 'Saved by splitting', fr: 'Gain du fractionnement' },
  creditsAssumption: {
    en: 'Includes the age, pension and spouse credits. Leaves out medical expenses, donations and benefits paid outside the return.',
    fr: 'Les crédits pour l’âge, le revenu de pension et le conjoint sont inclus. Les frais médicaux, les dons et les prestations versées hors déclaration sont exclus.',
  },
});
