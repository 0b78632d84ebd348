import { defineMessages } from '@/locales/message';

export const messages = defineMessages('heloc', {
  rate: { en: 'Rate on the line', fr: 'Taux de la marge' },
  rateHelp: {
    en: 'Usually a little above prime, which was %{prime} on %{date}.',
    fr: 'En général un peu plus que le taux préférentiel, qui était de %{prime} le %{date}.',
  },
  amountDrawn: { en: 'Amount you would use', fr: 'Montant utilisé' },
  overLimit: { en: 'This is above your limit of %{limit}.', fr: 'Ce montant dépasse votre limite de %{limit}.' },
  limit: { en: 'Available limit', fr: 'Limite disponible' },
  summary: {
    en: 'Using %{amount} costs about %{payment} a month in interest alone.',
    fr: 'Utiliser %{amount} coûte environ %{payment} par mois en intérêts seulement.',
  },
  noRoomSummary: {
    en: 'A line opens up once your mortgage is below %{amount}.',
    fr: 'Une marge devient possible quand votre prêt passe sous %{amount}.',
  },
  equity: { en: 'Home equity', fr: 'Valeur nette' },
  interestPayment: { en: 'Monthly interest', fr: 'Intérêts mensuels' },
  combinedCap: { en: 'Most for mortgage and line together', fr: 'Maximum du prêt et de la marge réunis' },
  usedByMortgage: { en: 'Used by your mortgage', fr: 'Part prise par votre prêt' },
  combinedRoom: { en: 'Room left', fr: 'Reste disponible' },
  revolvingCap: { en: 'Most for the line alone', fr: 'Maximum de la marge seule' },
  limitNote: { en: 'The lower of the two', fr: 'Le moindre des deux' },
  assumption: {
    en: 'You must also pass the stress test. The rate is variable, and paying only interest never reduces the balance.',
    fr: 'Vous devez aussi réussir le test de résistance. Le taux est variable, et ne payer que les intérêts ne réduit jamais le solde.',
  },
});
