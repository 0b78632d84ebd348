import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrspVsTfsa', {
  annualContribution: { en: 'Yearly RRSP contribution', fr: 'Cotisation annuelle au REER' },
  annualContributionHelp: {
    en: 'The TFSA gets this amount less the tax saved, so both cost you the same.',
    fr: 'Le CELI reçoit ce montant moins l’impôt économisé : les deux vous coûtent donc autant.',
  },
  rrspAdvantage: { en: 'RRSP ahead by', fr: 'Avantage du REER' },
  tfsaAdvantage: { en: 'TFSA ahead by', fr: 'Avantage du CELI' },
  noAdvantage: { en: 'Difference', fr: 'Écart' },
  summary: {
    en: 'The RRSP wins only if your withdrawals are taxed below %{rate}, the rate you save today.',
    fr: 'Le REER l’emporte seulement si vos retraits sont imposés à moins de %{rate}, le taux économisé aujourd’hui.',
  },
  tfsa: { en: 'TFSA', fr: 'CELI' },
  rrspBalance: { en: 'RRSP balance', fr: 'Solde du REER' },
  tfsaBalance: { en: 'TFSA balance, tax-free', fr: 'Solde du CELI, sans impôt' },
  tfsaContribution: { en: 'From %{amount} a year', fr: 'Avec %{amount} par année' },
  difference: { en: 'RRSP less TFSA', fr: 'REER moins CELI' },
  breakEvenRate: { en: 'Break-even tax rate', fr: 'Taux d’imposition d’équilibre' },
  roomAssumption: {
    en: 'Assumes you have enough room in both accounts, and no employer match.',
    fr: 'Le calcul suppose des droits suffisants dans les deux comptes et aucune cotisation de l’employeur.',
  },
});
