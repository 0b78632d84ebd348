import { defineMessages } from '@/locales/message';

/** Tax withheld from an RRSP or RRIF withdrawal. */
export const withholdingMessages = defineMessages('planWithholding', {
  withheld: { en: 'Tax withheld', fr: 'Impôt retenu' },
  cashReceived: { en: 'Cash you receive', fr: 'Somme reçue' },
});
