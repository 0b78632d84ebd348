import { defineMessages } from '@/locales/message';

export const messages = defineMessages('investmentFees', {
  monthlyDeposit: { en: 'Monthly deposit', fr: 'Dépôt mensuel' },
  fee: { en: 'Yearly fee', fr: 'Frais annuels' },
  feeHelp: {
    en: 'The fund’s management expense ratio (MER), plus any advice fee.',
    fr: 'Le ratio des frais de gestion (RFG) du fonds, plus les honoraires de conseil.',
  },
  grossReturn: { en: 'Yearly return before fees', fr: 'Rendement annuel avant frais' },
  feeCost: { en: 'Cost of your fees', fr: 'Coût de vos frais' },
  feeCostNote: {
    en: 'The fees, and the growth they would have earned',
    fr: 'Les frais et le rendement qu’ils auraient produit',
  },
  atFee: { en: 'Balance at %{fee}', fr: 'Solde à %{fee}' },
  balanceWithoutFee: { en: 'Final balance with no fees', fr: 'Solde final sans frais' },
  balanceWithFee: { en: 'Final balance with your fees', fr: 'Solde final avec vos frais' },
  otherFee: { en: 'Fee to compare', fr: 'Frais à comparer' },
  lowerFeeSummary: {
    en: 'Paying %{fee} instead would leave you %{difference} more after %{years}.',
    fr: 'Avec des frais de %{fee}, vous auriez %{difference} de plus après %{years}.',
  },
  higherFeeSummary: {
    en: 'Paying %{fee} instead would leave you %{difference} less after %{years}.',
    fr: 'Avec des frais de %{fee}, vous auriez %{difference} de moins après %{years}.',
  },
});
