import { defineMessages } from '@/locales/message';

export const messages = defineMessages('carLease', {
  residual: { en: 'Residual value', fr: 'Valeur résiduelle' },
  residualHelp: {
    en: 'The buyout price in your quote. Enter it in dollars if the price is discounted.',
    fr: 'Le prix de rachat prévu au contrat. Entrez-le en dollars si le prix est réduit.',
  },
  residualTooHigh: {
    en: 'The residual value must be less than the price.',
    fr: 'La valeur résiduelle doit être inférieure au prix.',
  },
  downPaymentTooHigh: {
    en: 'Enter at most %{max}, the price less the residual value.',
    fr: 'Entrez au plus %{max}, soit le prix moins la valeur résiduelle.',
  },
  summary: {
    en: 'Tax is included. At the end, return the vehicle or buy it for %{residual} plus tax.',
    fr: 'Taxes comprises. À la fin, rendez le véhicule ou rachetez-le pour %{residual}, plus taxes.',
  },
  dueAtSigning: { en: 'At signing', fr: 'À la signature' },
  eachMonth: { en: 'Each month', fr: 'Chaque mois' },
  depreciation: { en: 'Depreciation', fr: 'Dépréciation' },
  averageInterest: { en: 'Interest, on average', fr: 'Intérêts, en moyenne' },
  wholeLease: { en: 'Over the whole lease', fr: 'Pour toute la location' },
  payments: {
    en: { one: '%{count} payment', other: '%{count} payments' },
    fr: { one: '%{count} versement', other: '%{count} versements' },
  },
  upfrontTax: { en: 'Sales tax paid up front', fr: 'Taxes payées à la signature' },
  financeInstead: { en: 'Finance it instead', fr: 'Comparer avec un prêt auto' },
  timingAssumption: {
    en: 'Payments are due at the start of each month, and any luxury tax at signing. Charges for wear and extra kilometres are left out.',
    fr: 'Les versements sont dus en début de mois et toute taxe de luxe, à la signature. Les frais d’usure et de kilométrage excédentaire sont exclus.',
  },
});
