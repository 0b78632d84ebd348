import { defineMessages } from '@/locales/message';

export const messages = defineMessages('investmentFees', {
  monthlyDeposit: { en: 'Monthly deposit', fr: 'Dépôt mensuel' },
  fee: { en: 'Yearly fee', fr: 'Frais annuels' },
  feeHelp: {
    en: 'The fund’s management expense ratio (MER), plus any advice fee.',
    fr: 'Le ratio des frais de gestion (RFG) du fonds, plus les honoraires de conseil.',
  },
  lowerFee: { en: 'Lower fee to compare', fr: 'Frais réduits à comparer' },
  lowerFeeTooHigh: {
    en: 'Enter at most %{fee}, the fee you pay now.',
    fr: 'Entrez au plus %{fee}, soit vos frais actuels.',
  },
  grossReturn: { en: 'Yearly return before fees', fr: 'Rendement annuel avant frais' },
  feeCost: { en: 'Cost of your fees', fr: 'Coût de vos frais' },
  feeCostNote: {
    en: 'The fees, and the growth they would have earned',
    fr: 'Les frais et le rendement qu’ils auraient produit',
  },
  summary: {
    en: 'Paying %{fee} instead would leave you %{savings} more after %{years}.',
    fr: 'Avec des frais de %{fee}, vous auriez %{savings} de plus après %{years}.',
  },
  atFee: { en: 'Balance at %{fee}', fr: 'Solde à %{fee}' },
  balanceWithoutFee: { en: 'Final balance with no fees', fr: 'Solde final sans frais' },
  balanceWithFee: { en: 'Final balance with your fees', fr: 'Solde final avec vos frais' },
});
