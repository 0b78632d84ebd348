import { defineMessages } from '@/locales/message';

export const messages = defineMessages('netToGross', {
  netPay: { en: 'Take-home you want', fr: 'Salaire net visé' },
  salary: { en: 'Yearly salary needed', fr: 'Salaire annuel requis' },
  summary: {
    en: 'This salary leaves %{net} a year %{inProvince}, after tax and deductions.',
    fr: 'Ce salaire laisse %{net} par année %{inProvince}, après l’impôt et les retenues.',
  },
  unreachable: {
    en: 'No salary within this calculator’s range leaves that much. Lower the amount or the deductions.',
    fr: 'Aucun salaire dans les limites du calculateur ne laisse autant. Réduisez le montant ou les retenues.',
  },
  averageAssumption: {
    en: 'The take-home is an average over the year. Cheques early in the year can be smaller.',
    fr: 'Le salaire net est une moyenne sur l’année. Les paies du début de l’année peuvent être plus petites.',
  },
});
