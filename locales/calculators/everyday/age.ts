import { defineMessages } from '@/locales/message';

export const messages = defineMessages('age', {
  birthDate: { en: 'Date of birth', fr: 'Date de naissance' },
  onDate: { en: 'Age on another date', fr: 'Âge à une autre date' },
  onDateHelp: { en: 'Leave blank for today.', fr: 'Laissez vide pour aujourd’hui.' },
  bornLater: {
    en: 'Enter a date of birth on or before %{date}.',
    fr: 'La date de naissance ne peut pas être postérieure au %{date}.',
  },
  summary: { en: 'Exactly %{exactAge} on %{date}.', fr: 'Exactement %{exactAge} le %{date}.' },
  nextBirthday: { en: 'Next birthday', fr: 'Anniversaire' },
  happyBirthday: { en: 'Happy birthday!', fr: 'Bonne fête!' },
  exactAge: { en: 'Exact age', fr: 'Âge exact' },
  milestones: { en: 'Money milestones', fr: 'Étapes financières' },
  birth: { en: 'Born', fr: 'Naissance' },
  turning: { en: 'Age %{years}', fr: '%{years} ans' },
  tfsaMilestone: {
    en: 'Old enough to earn TFSA room.',
    fr: 'Âge requis pour accumuler des droits de cotisation au CELI.',
  },
  tfsaLaunchMilestone: {
    en: 'Old enough to earn TFSA room from its first year, %{year}.',
    fr: 'Âge requis pour accumuler des droits de cotisation au CELI dès sa création, en %{year}.',
  },
  earlyPensionMilestone: {
    en: 'A reduced CPP or QPP pension can start the next month.',
    fr: 'Une rente réduite du RPC ou du RRQ peut débuter le mois suivant.',
  },
  oasMilestone: {
    en: 'Old Age Security can start the next month.',
    fr: 'La pension de la Sécurité de la vieillesse peut débuter le mois suivant.',
  },
  rrspMilestone: {
    en: 'Convert or close your RRSP by December 31, %{year}.',
    fr: 'Convertissez ou fermez votre REER au plus tard le 31 décembre %{year}.',
  },
  eligibilityAssumption: {
    en: 'Milestones use today’s age rules. Residence and contribution conditions also apply.',
    fr: 'Les étapes suivent les règles d’âge actuelles. Des conditions de résidence et de cotisation s’appliquent aussi.',
  },
  leapDayAssumption: {
    en: 'In a year without February 29, the birthday is counted on February 28. Some laws use March 1.',
    fr: 'Les années sans 29 février, l’anniversaire est compté le 28 février. Certaines lois retiennent le 1er mars.',
  },
});
