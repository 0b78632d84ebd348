import { defineMessages } from '@/locales/message';

export const messages = defineMessages('loanComparison', {
  offer: { en: 'Offer %{letter}', fr: 'Offre %{letter}' },
  rate: { en: 'Offer %{letter} rate', fr: 'Taux de l’offre %{letter}' },
  term: { en: 'Offer %{letter} term', fr: 'Durée de l’offre %{letter}' },
  fees: { en: 'Offer %{letter} up-front fees', fr: 'Frais initiaux de l’offre %{letter}' },
  feesTooHigh: {
    en: 'The fees take up nearly all of the loan, or more. Enter a smaller amount.',
    fr: 'Les frais absorbent presque tout le prêt, ou le dépassent. Entrez un montant moins élevé.',
  },
  cheaperOffer: { en: 'Lowest total cost', fr: 'Coût total le plus bas' },
  tie: { en: 'Same cost', fr: 'Même coût' },
  tieSummary: {
    en: 'Interest and fees come to the same amount for both offers.',
    fr: 'Les intérêts et les frais des deux offres reviennent au même.',
  },
  summary: {
    en: 'Offer %{letter} costs %{savings} less in interest and fees.',
    fr: 'L’offre %{letter} coûte %{savings} de moins en intérêts et en frais.',
  },
  apr: { en: 'Offer %{letter} APR', fr: 'TAC de l’offre %{letter}' },
  upfrontFees: { en: 'Up-front fees', fr: 'Frais initiaux' },
  shorterTermNotice: {
    en: 'Offer %{letter} costs less only because it is repaid sooner. Its APR is higher.',
    fr: 'L’offre %{letter} coûte moins cher seulement parce qu’elle est remboursée plus vite. Son TAC est plus élevé.',
  },
  aprAssumption: {
    en: 'The annual percentage rate (APR) counts interest and fees together. Fees are paid at the start, and payments monthly.',
    fr: 'Le taux annuel du coût d’emprunt (TAC) réunit les intérêts et les frais. Les frais sont payés au départ et les versements, chaque mois.',
  },
  scheduleAssumption: {
    en: 'The schedule is that of offer %{letter}.',
    fr: 'L’échéancier est celui de l’offre %{letter}.',
  },
});
