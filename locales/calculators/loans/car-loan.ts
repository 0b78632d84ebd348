import { defineMessages } from '@/locales/message';

export const messages = defineMessages('carLoan', {
  saleType: { en: 'Type of sale', fr: 'Type de vente' },
  new: { en: 'New, from a dealer', fr: 'Neuf, chez un concessionnaire' },
  used: { en: 'Used, from a dealer', fr: 'D’occasion, chez un marchand' },
  private: { en: 'Private sale', fr: 'Entre particuliers' },
  tradeInGroup: { en: 'Trade-in', fr: 'Reprise d’un véhicule' },
  tradeInValue: { en: 'Trade-in value', fr: 'Valeur de reprise' },
  tradeInValueHelp: { en: 'Lowers the amount that sales tax applies to.', fr: 'Elle réduit le montant taxable.' },
  tradeInOwing: { en: 'Still owing on the trade-in', fr: 'Solde dû sur le véhicule repris' },
  nothingToFinance: {
    en: 'This covers the whole cost, so there is nothing to borrow. Enter a smaller amount.',
    fr: 'Ce montant couvre tout le coût : il n’y a rien à emprunter. Entrez un montant moins élevé.',
  },
  purchase: { en: 'Purchase', fr: 'Achat' },
  privateSaleAssumption: {
    en: 'A private sale carries no GST. Most provinces tax the book value instead when it is higher than the price.',
    fr: 'Il n’y a pas de TPS entre particuliers. La plupart des provinces taxent la valeur estimative si elle dépasse le prix.',
  },
});
