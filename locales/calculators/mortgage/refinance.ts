import { defineMessages } from '@/locales/message';

export const messages = defineMessages('refinance', {
  penalty: { en: 'Penalty', fr: 'Pénalité' },
  fees: { en: 'Other fees', fr: 'Autres frais' },
  termTooLong: {
    en: 'The term can’t outlast the amortization.',
    fr: 'La durée du contrat ne peut pas dépasser l’amortissement.',
  },
  netSavings: { en: 'Net savings', fr: 'Économie nette' },
  worthwhileSummary: {
    en: 'The new rate repays your costs in %{breakEven}. Your term has %{remaining} left.',
    fr: 'Le nouveau taux rembourse vos frais en %{breakEven}, et il reste %{remaining} à votre contrat.',
  },
  unprofitableSummary: {
    en: 'The new rate doesn’t repay your costs before your current term ends.',
    fr: 'Le nouveau taux ne rembourse pas vos frais avant la fin du contrat actuel.',
  },
  restOfTerm: { en: 'Over the rest of your term', fr: 'D’ici la fin de votre contrat' },
  interestAtRate: { en: 'Interest at %{rate}', fr: 'Intérêts à %{rate}' },
  breakEven: { en: 'Break-even', fr: 'Seuil de rentabilité' },
  month: { en: 'Month', fr: 'Mois' },
  savingsByMonth: { en: 'Net savings by month', fr: 'Économie nette par mois' },
  assumption: {
    en: 'Costs are paid in cash, and the new mortgage has the same balance, amortization and monthly schedule. You must pass the stress test to refinance.',
    fr: 'Les frais sont payés comptant, et le nouveau prêt garde le même solde, le même amortissement et des versements mensuels. Un refinancement exige de réussir le test de résistance.',
  },
});
