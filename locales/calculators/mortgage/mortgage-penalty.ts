import { defineMessages } from '@/locales/message';

export const messages = defineMessages('mortgagePenalty', {
  mortgageType: { en: 'Mortgage type', fr: 'Type de prêt' },
  method: { en: 'Your lender compares with', fr: 'Taux de comparaison du prêteur' },
  methodHelp: {
    en: 'Big banks usually use posted rates.',
    fr: 'Les grandes banques utilisent en général les taux affichés.',
  },
  standard: { en: 'Actual rates', fr: 'Taux réels' },
  posted: { en: 'Posted rates', fr: 'Taux affichés' },
  lenderRate: { en: 'Lender’s rate today', fr: 'Taux du prêteur aujourd’hui' },
  postedRate: { en: 'Posted rate today', fr: 'Taux affiché aujourd’hui' },
  lenderRateHelp: {
    en: 'For the term closest to the time you have left.',
    fr: 'Pour la durée la plus proche du temps qu’il vous reste.',
  },
  postedRateAtSigning: { en: 'Posted rate when you signed', fr: 'Taux affiché à la signature' },
  postedRateTooLow: {
    en: 'This can’t be below your own rate of %{rate}.',
    fr: 'Ce taux ne peut pas être inférieur au vôtre, soit %{rate}.',
  },
  privilege: { en: 'Amount you can repay free', fr: 'Montant remboursable sans frais' },
  privilegeHelp: {
    en: 'Your unused prepayment privilege, if the lender applies it.',
    fr: 'Votre privilège de remboursement inutilisé, si le prêteur l’applique.',
  },
  isChargeCapped: { en: 'More than %{years} into the term', fr: 'Contrat commencé il y a plus de %{years}' },
  penalty: { en: 'Estimated penalty', fr: 'Pénalité estimée' },
  interestCharge: { en: '%{months} months’ interest', fr: '%{months} mois d’intérêts' },
  rateDifferential: { en: 'Rate differential', fr: 'Différentiel de taux' },
  chargedBalance: { en: 'Amount charged on', fr: 'Montant visé' },
  comparisonRate: { en: 'Comparison rate', fr: 'Taux de comparaison' },
  lessDiscount: { en: '%{rate} less your discount of %{discount}', fr: '%{rate} moins votre rabais de %{discount}' },
  chargeFormula: { en: '%{balance} × %{rate} × %{months}/12', fr: '%{balance} × %{rate} × %{months}/12' },
  openSummary: {
    en: 'You can repay an open mortgage at any time without a charge.',
    fr: 'Un prêt ouvert se rembourse en tout temps, sans frais.',
  },
  interestSummary: {
    en: 'You owe %{months} months of interest on the amount repaid.',
    fr: 'Vous devez %{months} mois d’intérêts sur le montant remboursé.',
  },
  differentialSummary: {
    en: 'The interest rate differential applies, as it is the larger charge.',
    fr: 'Le différentiel de taux d’intérêt s’applique, car il est le plus élevé.',
  },
  assumption: {
    en: 'Each lender has its own formula, and may add a discharge fee or take back a cash bonus. Ask for a payout statement before you decide.',
    fr: 'Chaque prêteur a sa formule et peut ajouter des frais de quittance ou reprendre une remise en argent. Demandez un relevé de remboursement avant de décider.',
  },
});
