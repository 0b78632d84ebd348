import { defineMessages } from '@/locales/message';

export const messages = defineMessages('netWorth', {
  cash: { en: 'Cash and bank accounts', fr: 'Liquidités et comptes bancaires' },
  registeredSavings: { en: 'RRSP, TFSA, FHSA and pensions', fr: 'REER, CELI, CELIAPP et régimes de retraite' },
  investments: { en: 'Other investments', fr: 'Autres placements' },
  realEstate: { en: 'Home and other real estate', fr: 'Résidence et autres immeubles' },
  otherAssets: { en: 'Vehicles and other assets', fr: 'Véhicules et autres biens' },
  mortgage: { en: 'Mortgages owing', fr: 'Prêts hypothécaires' },
  liabilityHelp: { en: 'Enter debts with or without a minus sign.', fr: 'Entrez les dettes avec ou sans signe moins.' },
  loans: { en: 'Car, student and personal loans', fr: 'Prêts auto, étudiants et personnels' },
  creditCards: { en: 'Credit cards and lines of credit', fr: 'Cartes et marges de crédit' },
  otherDebts: { en: 'Other debts', fr: 'Autres dettes' },
  netWorth: { en: 'Net worth', fr: 'Valeur nette' },
  owned: { en: 'What you own', fr: 'Ce que vous possédez' },
  owed: { en: 'What you owe', fr: 'Ce que vous devez' },
  totalAssets: { en: 'Total assets', fr: 'Actif total' },
  totalLiabilities: { en: 'Total debts', fr: 'Passif total' },
  summary: {
    en: 'Your debts equal %{ratio} of what you own.',
    fr: 'Vos dettes représentent %{ratio} de ce que vous possédez.',
  },
  noAssets: {
    en: 'Enter what you own to compare it with your debts.',
    fr: 'Entrez vos avoirs pour les comparer à vos dettes.',
  },
  assetMix: { en: 'Your assets', fr: 'Répartition de l’actif' },
  beforeTaxAssumption: {
    en: 'Values are before selling costs and before the tax due on RRSP withdrawals or capital gains.',
    fr: 'Les valeurs ne tiennent compte ni des frais de vente ni de l’impôt sur les retraits d’un REER ou les gains en capital.',
  },
});
