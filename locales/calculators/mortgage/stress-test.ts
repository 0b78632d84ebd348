import { defineMessages } from '@/locales/message';

export const messages = defineMessages('stressTest', {
  purpose: { en: 'You want to', fr: 'Vous voulez' },
  purchase: { en: 'Buy', fr: 'Acheter' },
  refinance: { en: 'Refinance', fr: 'Refinancer' },
  renewal: { en: 'Renew', fr: 'Renouveler' },
  refinanceTooLarge: {
    en: 'A refinance is limited to %{rate} of the home’s value: %{max}.',
    fr: 'Un refinancement est limité à %{rate} de la valeur de la propriété, soit %{max}.',
  },
  result: { en: 'Test result', fr: 'Résultat du test' },
  pass: { en: 'Passes', fr: 'Réussi' },
  fail: { en: 'Doesn’t pass', fr: 'Non réussi' },
  exempt: { en: 'Not required', fr: 'Non exigé' },
  gds: { en: 'housing costs (GDS)', fr: 'du logement (ABD)' },
  tds: { en: 'total debt (TDS)', fr: 'des dettes (ATD)' },
  passSummary: {
    en: 'You have %{amount} a month to spare under the tighter limit, on %{ratio}.',
    fr: 'Il vous reste %{amount} par mois sous la limite la plus serrée, celle %{ratio}.',
  },
  failSummary: {
    en: 'You are %{amount} a month over the limit on %{ratio}. A total income of %{income} would pass.',
    fr: 'Vous dépassez de %{amount} par mois la limite %{ratio}. Un revenu total de %{income} suffirait.',
  },
  exemptSummary: {
    en: 'There is no stress test when you renew, or switch lenders at renewal.',
    fr: 'Aucun test n’est exigé pour renouveler, même en changeant de prêteur.',
  },
  exemptNotice: {
    en: 'This holds only if you borrow no more and keep the same or a shorter amortization; otherwise choose Refinance. The ratios here use your own rate.',
    fr: 'Cela vaut seulement si vous n’empruntez pas davantage et n’allongez pas l’amortissement; sinon, choisissez Refinancer. Les rapports sont calculés ici à votre taux.',
  },
  remedies: { en: 'What would pass', fr: 'Ce qu’il faudrait pour réussir' },
  remediesNote: { en: 'Any one of these is enough on its own.', fr: 'Un seul de ces changements suffit.' },
  margins: { en: 'How far you could go', fr: 'Jusqu’où vous pourriez aller' },
  requiredIncome: { en: 'Lowest total income', fr: 'Revenu total minimal' },
  requiredDownPayment: { en: 'A larger down payment', fr: 'Une mise de fonds plus élevée' },
  requiredDebtReduction: { en: 'Cut monthly debt payments by', fr: 'Réduire les mensualités de dettes de' },
  requiredReductionAfterCards: {
    en: 'Clear cards and credit lines, then cut monthly payments by',
    fr: 'Solder cartes et marges, puis réduire les mensualités de',
  },
  requiredCardRepayment: {
    en: 'Pay down cards and credit lines by',
    fr: 'Réduire le solde des cartes et des marges de',
  },
  maxPrice: { en: 'Highest price', fr: 'Prix maximal' },
  sameShareNote: { en: 'With %{share} down, or %{amount}', fr: 'Avec une mise de fonds de %{share}, soit %{amount}' },
  sameAmountNote: { en: 'With the same %{amount} down', fr: 'Avec la même mise de fonds de %{amount}' },
  maxPrincipal: { en: 'Largest mortgage', fr: 'Prêt maximal' },
  increase: { en: '%{amount} more', fr: '%{amount} de plus' },
});
