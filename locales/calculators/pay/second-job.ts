import { defineMessages } from '@/locales/message';

export const messages = defineMessages('secondJob', {
  salary: { en: 'Yearly pay, main job', fr: 'Salaire annuel, emploi principal' },
  secondSalary: { en: 'Yearly pay, second job', fr: 'Salaire annuel, deuxième emploi' },
  frequency: { en: 'Pay frequency, second job', fr: 'Fréquence de la paie, deuxième emploi' },
  claimsBasicTwice: { en: 'Basic amount claimed at both jobs', fr: 'Montant de base demandé aux deux emplois' },
  claimsBasicTwiceHelp: {
    en: 'It is, unless you checked “More than one employer” on your TD1.',
    fr: 'C’est le cas, sauf si vous avez coché « Plus d’un employeur » sur votre TD1.',
  },
  paysLeft: { en: 'Pays left this year', fr: 'Paies restantes cette année' },
  paysLeftHelp: { en: 'The extra tax is spread over these.', fr: 'L’impôt supplémentaire est réparti sur ces paies.' },
  balanceOwing: { en: 'Balance owing', fr: 'Solde dû' },
  refund: { en: 'Refund', fr: 'Remboursement' },
  owingSummary: {
    en: 'To owe nothing when you file, ask your second employer to withhold %{extra} more each pay.',
    fr: 'Pour ne rien devoir à la déclaration, faites retenir %{extra} de plus sur chaque paie du deuxième emploi.',
  },
  coveredSummary: {
    en: 'Together, your employers withhold enough to cover the year.',
    fr: 'Ensemble, vos employeurs retiennent assez pour couvrir l’année.',
  },
  extraPerPay: { en: 'Extra per pay', fr: 'Ajout par paie' },
  totalDue: { en: 'Due for the year', fr: 'Dû pour l’année' },
  totalWithheld: { en: 'Withheld', fr: 'Retenu' },
  returnSection: { en: 'Both jobs on one return', fr: 'Deux emplois, une déclaration' },
  withheldMain: { en: 'Withheld at the main job', fr: 'Retenu à l’emploi principal' },
  withheldSecond: { en: 'Withheld at the second job', fr: 'Retenu au deuxième emploi' },
  reasonNote: {
    en: 'Each employer withholds as if its pay were your only income, starting from the lowest bracket. Contributions above a yearly maximum are credited back.',
    fr: 'Chaque employeur retient l’impôt comme si sa paie était votre seul revenu, à partir de la première tranche. Les cotisations au-delà d’un maximum annuel vous sont créditées.',
  },
  extraSection: { en: 'Extra tax to ask for each pay', fr: 'Impôt supplémentaire à demander par paie' },
  extraOnTd1: { en: 'On the federal TD1 form', fr: 'Sur le formulaire fédéral TD1' },
  extraOnQuebecForm: { en: 'On Quebec’s TP-1015.3 form', fr: 'Sur le formulaire TP-1015.3 du Québec' },
  chequeLink: { en: 'See the second job’s cheque', fr: 'Voir la paie du deuxième emploi' },
  wholeYearAssumption: {
    en: 'Both jobs pay the same amount each period, all year.',
    fr: 'Chaque emploi verse le même salaire à chaque période, toute l’année.',
  },
});
