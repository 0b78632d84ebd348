import { defineMessages } from '@/locales/message';

export const messages = defineMessages('emergencyFund', {
  monthlyExpenses: { en: 'Essential monthly spending', fr: 'Dépenses essentielles par mois' },
  monthlyExpensesHelp: {
    en: 'Housing, food, transportation, bills and debt payments.',
    fr: 'Logement, épicerie, transport, factures et paiements de dettes.',
  },
  months: { en: 'Time to cover', fr: 'Période à couvrir' },
  monthlySaving: { en: 'What you can save each month', fr: 'Épargne possible par mois' },
  target: { en: 'Fund to aim for', fr: 'Fonds à viser' },
  savedTowardTarget: { en: 'Covered by your savings', fr: 'Couvert par votre épargne' },
  shortfall: { en: 'Still to save', fr: 'À épargner' },
  monthsCovered: { en: 'Covered now', fr: 'Déjà couvert' },
  summary: {
    en: 'At %{amount} a month, you get there in %{time}.',
    fr: 'À %{amount} par mois, vous y arriverez en %{time}.',
  },
  fullyFunded: { en: 'Your savings already cover it.', fr: 'Votre épargne suffit déjà.' },
  noMonthlySaving: {
    en: 'Enter a monthly amount to see how long it will take.',
    fr: 'Entrez une épargne mensuelle pour savoir quand vous y arriverez.',
  },
  todaysDollarsAssumption: {
    en: 'Amounts are in today’s dollars, and the fund earns no interest.',
    fr: 'Les montants sont en dollars d’aujourd’hui, et le fonds ne rapporte pas d’intérêts.',
  },
});
