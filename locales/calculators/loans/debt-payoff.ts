import { defineMessages } from '@/locales/message';

export const messages = defineMessages('debtPayoff', {
  debts: { en: 'Your debts', fr: 'Vos dettes' },
  debt: { en: 'Debt', fr: 'Dette' },
  numberedDebt: { en: 'Debt %{number}', fr: 'Dette %{number}' },
  addDebt: { en: 'Add a debt', fr: 'Ajouter une dette' },
  name: { en: 'Name', fr: 'Nom' },
  minimumPayment: { en: 'Monthly minimum', fr: 'Minimum par mois' },
  minimumTooLow: {
    en: 'Enter at least the month’s interest of %{interest}.',
    fr: 'Entrez au moins les intérêts du mois, soit %{interest}.',
  },
  extraPayment: { en: 'Extra each month', fr: 'Supplément mensuel' },
  extraPaymentHelp: {
    en: 'What you can pay on top of the minimums.',
    fr: 'Ce que vous pouvez payer en plus des minimums.',
  },
  strategy: { en: 'Method', fr: 'Méthode' },
  strategyHelp: {
    en: 'Avalanche pays the highest rate first; snowball, the smallest balance.',
    fr: 'L’avalanche vise d’abord le taux le plus élevé; la boule de neige, le plus petit solde.',
  },
  avalanche: { en: 'Avalanche', fr: 'Avalanche' },
  snowball: { en: 'Snowball', fr: 'Boule de neige' },
  debtFreeIn: { en: 'Debt-free in', fr: 'Sans dettes dans' },
  sameCost: {
    en: 'At %{payment} a month, both methods cost the same.',
    fr: 'À %{payment} par mois, les deux méthodes reviennent au même.',
  },
  avalancheSaves: {
    en: 'At %{payment} a month, the avalanche costs %{savings} less than the snowball.',
    fr: 'À %{payment} par mois, l’avalanche coûte %{savings} de moins que la boule de neige.',
  },
  snowballSaves: {
    en: 'At %{payment} a month, the snowball costs %{savings} less than the avalanche.',
    fr: 'À %{payment} par mois, la boule de neige coûte %{savings} de moins que l’avalanche.',
  },
  payoffOrder: { en: 'When each debt is cleared', fr: 'Délai de remboursement par dette' },
  bothStrategies: { en: 'Both methods', fr: 'Les deux méthodes' },
  time: { en: 'Time', fr: 'Durée' },
  rolloverAssumption: {
    en: 'You pay the same total every month: once a debt is cleared, its payment goes to the next.',
    fr: 'Vous payez le même total chaque mois : le paiement d’une dette réglée passe à la suivante.',
  },
});
