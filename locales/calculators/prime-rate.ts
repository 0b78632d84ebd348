import { defineMessages } from '@/locales/message';

export const primeRateMessages = defineMessages('primeRate', {
  label: { en: 'Prime rate', fr: 'Taux préférentiel' },
  help: {
    en: 'It was %{rate} on %{date}. Check your lender’s current rate.',
    fr: 'Il était de %{rate} le %{date}. Vérifiez le taux actuel de votre prêteur.',
  },
});
