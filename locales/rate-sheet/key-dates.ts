import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rateSheetKeyDates', {
  returnForYear: { en: '%{year} return', fr: 'Déclaration de %{year}' },
  rrspDeadline: { en: 'Last RRSP contribution', fr: 'Dernière cotisation au REER' },
  filing: { en: 'Filing deadline', fr: 'Date limite de production' },
  payment: { en: 'Balance due', fr: 'Paiement du solde' },
  selfEmployedFiling: { en: 'Filing deadline, self-employed', fr: 'Date limite, travailleurs autonomes' },
  instalments: { en: 'Instalments', fr: 'Acomptes provisionnels' },
  instalment: { en: 'Instalment %{number}', fr: 'Acompte %{number}' },
  instalmentThreshold: { en: 'Net tax owing threshold', fr: 'Seuil d’impôt net à payer' },
  lateFiling: { en: 'Filing late', fr: 'En cas de retard' },
  basePenalty: { en: 'Penalty on the balance', fr: 'Pénalité sur le solde' },
  monthlyPenalty: {
    en: 'Added for each full month, up to %{months}',
    fr: 'Ajout par mois complet, jusqu’à %{months} mois',
  },
  overdueInterest: { en: 'Interest rate on %{date}', fr: 'Taux d’intérêt au %{date}' },
});
