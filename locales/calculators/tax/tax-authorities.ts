import { defineMessages } from '@/locales/message';

export const taxAuthorityNames = defineMessages('taxAuthority', {
  federal: { en: 'Canada Revenue Agency', fr: 'Agence du revenu du Canada' },
  quebec: { en: 'Revenu Québec', fr: 'Revenu Québec' },
});

export type TaxAuthority = keyof typeof taxAuthorityNames;
