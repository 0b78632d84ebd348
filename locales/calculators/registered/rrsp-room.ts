import { defineMessages } from '@/locales/message';

export const messages = defineMessages('rrspRoom', {
  year: { en: 'Tax year', fr: 'Année d’imposition' },
  earnedIncome: { en: 'Earned income in %{year}', fr: 'Revenu gagné en %{year}' },
  earnedIncomeHelp: {
    en: 'Pay, plus net business and rental income. Not pensions or investment income.',
    fr: 'Salaire et revenus nets d’entreprise et de location, sans les pensions ni les placements.',
  },
  unusedRoom: { en: 'Unused room carried forward', fr: 'Droits inutilisés reportés' },
  unusedRoomHelp: {
    en: 'The previous year’s deduction limit, less what you deducted that year.',
    fr: 'Le maximum déductible de l’année précédente, moins ce que vous avez alors déduit.',
  },
  contributions: { en: 'Contributions not yet deducted', fr: 'Cotisations non encore déduites' },
  contributionsHelp: {
    en: 'Include a group RRSP and what you put into your spouse’s RRSP.',
    fr: 'Incluez le REER collectif et vos cotisations au REER de votre conjoint.',
  },
  earnedRoom: { en: 'Room from earned income', fr: 'Droits tirés du revenu gagné' },
  dollarLimit: { en: 'Maximum for %{year}', fr: 'Plafond de %{year}' },
  deductionLimit: { en: 'Deduction limit', fr: 'Maximum déductible' },
  newRoom: { en: 'New room', fr: 'Nouveaux droits' },
  summary: {
    en: 'You can deduct up to %{limit} on your %{year} return.',
    fr: 'Vous pouvez déduire jusqu’à %{limit} dans votre déclaration de %{year}.',
  },
  cushionSummary: {
    en: 'An excess of up to %{cushion} isn’t penalized, but you can’t deduct it this year.',
    fr: 'Un excédent d’au plus %{cushion} n’est pas pénalisé, mais il n’est pas déductible cette année.',
  },
  deadline: { en: 'Deadline', fr: 'Date limite' },
  cushion: { en: 'Allowed without penalty', fr: 'Excédent permis sans pénalité' },
  assessmentAssumption: {
    en: 'Your notice of assessment has your official limit, including any pension adjustment reversal or past service adjustment.',
    fr: 'Votre avis de cotisation donne votre maximum officiel, qui tient compte des facteurs d’équivalence rectifiés ou pour services passés.',
  },
  cushionAssumption: {
    en: 'The %{cushion} allowed without penalty applies only if you were an adult in the previous year.',
    fr: 'L’excédent permis de %{cushion} s’applique seulement si vous étiez adulte l’année précédente.',
  },
});
