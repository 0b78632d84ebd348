import { defineMessages } from '@/locales/message';

export const messages = defineMessages('bonus', {
  bonus: { en: 'Bonus', fr: 'Prime' },
  salaryHelp: { en: 'Without the bonus.', fr: 'Sans la prime.' },
  bonusRrspHelp: {
    en: 'This part isn’t taxed until you withdraw it.',
    fr: 'Cette part ne sera imposée qu’au retrait.',
  },
  bonusDate: { en: 'Date paid', fr: 'Date du versement' },
  scheduleGroup: { en: 'Pay schedule', fr: 'Calendrier de paie' },
  netFinal: { en: 'Left after filing', fr: 'Prime nette finale' },
  netNow: { en: 'On payday', fr: 'Net versé' },
  taxWithheld: { en: 'Tax withheld', fr: 'Impôt retenu' },
  finalTax: { en: 'Tax owed', fr: 'Impôt réel' },
  summary: {
    en: 'The bonus adds %{now} to your cheque of %{date}, and %{final} to your year once you file.',
    fr: 'La prime ajoute %{now} à votre paie du %{date}. Une fois la déclaration produite, elle vous laisse %{final} en tout.',
  },
  smallerChequeWarning: {
    en: 'Contributions are still due on the part sent to your RRSP, so this cheque will be smaller than usual.',
    fr: 'Les cotisations s’appliquent aussi à la part versée au REER : cette paie sera donc plus petite que d’habitude.',
  },
  withBonus: { en: 'On the cheque with the bonus', fr: 'Sur la paie avec la prime' },
  withoutBonus: { en: 'On the same cheque without it', fr: 'Sur la même paie sans la prime' },
  reconciliationSection: { en: 'From payday to filing', fr: 'De la paie à la déclaration' },
  laterChequesNote: {
    en: 'The bonus takes you to the contribution ceilings sooner',
    fr: 'La prime vous fait atteindre plus tôt les plafonds de cotisation',
  },
  rrspChart: { en: 'What you keep, in cash and RRSP', fr: 'Ce que vous gardez, en argent et au REER' },
  shareToRrsp: { en: '%{share} to RRSP', fr: '%{share} au REER' },
  methodAssumption: {
    en: 'The bonus is paid with a regular cheque and withheld by the government’s bonus method. An employer that treats it as regular pay may withhold more, which comes back when you file.',
    fr: 'La prime est versée avec une paie habituelle et l’impôt est retenu selon la méthode officielle des primes. Un employeur qui la traite comme du salaire ordinaire peut retenir davantage; vous récupérez alors l’excédent dans votre déclaration.',
  },
});
