import { defineMessages } from '@/locales/message';

export const everydayMessages = defineMessages('everyday', {
  amount: { en: 'Amount', fr: 'Montant' },
  from: { en: 'From', fr: 'De' },
  to: { en: 'To', fr: 'Vers' },
  result: { en: 'Result', fr: 'Résultat' },
  price: { en: 'Price', fr: 'Prix' },
  quantity: { en: 'Quantity', fr: 'Quantité' },
  people: { en: 'People sharing', fr: 'Nombre de personnes' },
  perPerson: { en: 'Per person', fr: 'Par personne' },
  split: { en: 'Who pays what', fr: 'Qui paie quoi' },
  shareGroup: {
    en: { one: '%{count} person pays %{share}', other: '%{count} people pay %{share}' },
    fr: { one: '%{count} personne paie %{share}', other: '%{count} personnes paient %{share}' },
  },
  perYear: { en: 'Per year', fr: 'Par année' },
  perMonth: { en: 'Per month', fr: 'Par mois' },
  perDay: { en: 'Per day', fr: 'Par jour' },
  elapsedTime: { en: 'Time elapsed', fr: 'Temps écoulé' },
  salesTaxBadge: { en: '%{year} tax rates', fr: 'Taxes de %{year}' },
  pair: { en: '%{first} %{second}', fr: '%{first} %{second}' },
  source: { en: 'Source: %{source}.', fr: 'Source : %{source}.' },
});
