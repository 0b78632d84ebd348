import { defineMessages } from '@/locales/message';

export const messages = defineMessages('medicalExpenses', {
  expenses: { en: 'Family medical expenses', fr: 'Frais médicaux de la famille' },
  expensesHelp: {
    en: 'For any 12 months ending in %{year}. Private health plan premiums count.',
    fr: 'Pour une période de 12 mois se terminant en %{year}, primes d’assurance privée comprises.',
  },
  reimbursed: { en: 'Reimbursed by insurance', fr: 'Remboursé par une assurance' },
  summary: {
    en: 'This is what you get back by claiming %{expenses} of expenses.',
    fr: 'C’est ce que vous récupérez en déclarant %{expenses} de frais.',
  },
  personSummary: {
    en: 'Claim the expenses on your return: it saves %{amount} more than on your spouse’s.',
    fr: 'Déclarez vous-même les frais : vous économisez %{amount} de plus que votre conjoint.',
  },
  spouseSummary: {
    en: 'Claim the expenses on your spouse’s return: it saves %{amount} more than on yours.',
    fr: 'Laissez votre conjoint déclarer les frais : votre famille économise %{amount} de plus.',
  },
  eitherSummary: {
    en: 'The saving is the same whichever of you claims the expenses.',
    fr: 'L’économie est la même, peu importe qui déclare les frais.',
  },
  noSavingSummary: {
    en: 'The expenses are under the threshold, or there is no tax for the credit to reduce.',
    fr: 'Les frais sont sous le seuil, ou il n’y a aucun impôt à réduire.',
  },
  federalClaim: { en: 'Federal claim', fr: 'Demande au fédéral' },
  outOfPocket: { en: 'Paid out of pocket', fr: 'Frais non remboursés' },
  threshold: { en: 'Threshold', fr: 'Seuil' },
  thresholdRule: {
    en: '%{rate} of a net income of %{income}, up to %{cap}',
    fr: '%{rate} d’un revenu net de %{income}, jusqu’à %{cap}',
  },
  claimable: { en: 'Expenses above the threshold', fr: 'Frais au-delà du seuil' },
  savingByClaimant: { en: 'Saving by who claims', fr: 'Économie selon le demandeur' },
  scopeAssumption: {
    en: 'Expenses are for you, your spouse and your minor children. Other dependants are claimed separately.',
    fr: 'Les frais sont les vôtres et ceux de votre conjoint et de vos enfants mineurs. Ceux des autres personnes à charge se déclarent à part.',
  },
  provincialAssumption: {
    en: 'Your province or territory applies its own threshold.',
    fr: 'Votre province ou territoire applique son propre seuil.',
  },
  quebecAssumption: {
    en: 'Quebec’s threshold is based on family income and has no cap. Include any public drug plan premium in the expenses.',
    fr: 'Le seuil du Québec dépend du revenu familial et n’est pas plafonné. Incluez dans les frais votre prime du régime public d’assurance médicaments.',
  },
});
