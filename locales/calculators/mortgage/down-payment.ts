import { defineMessages } from '@/locales/message';

export const messages = defineMessages('downPayment', {
  minimum: { en: 'Minimum down', fr: 'Minimum exigé' },
  summary: {
    en: 'That is %{share} of the price. With %{amount} you avoid mortgage insurance.',
    fr: 'C’est %{share} du prix. Avec %{amount}, vous évitez l’assurance prêt hypothécaire.',
  },
  uninsuredDown: { en: 'Down payment to avoid insurance', fr: 'Mise de fonds sans assurance' },
  withMinimum: { en: 'With the minimum down', fr: 'Avec la mise de fonds minimale' },
  options: { en: 'Down payments side by side', fr: 'Comparaison des mises de fonds' },
  share: { en: 'Share', fr: 'Part' },
  amount: { en: 'Amount', fr: 'Montant' },
  perMonth: { en: 'Monthly', fr: 'Par mois' },
  optionsNote: { en: 'Monthly payments at %{rate} over %{years}.', fr: 'Versements mensuels à %{rate} sur %{years}.' },
});
