import { defineMessages } from '../message';

export const rateRefreshMessages = defineMessages('rateRefresh', {
  refresh: { en: 'Refresh rates', fr: 'Actualiser les taux' },
  offline: {
    en: 'You’re offline. The rates saved on this device are used.',
    fr: 'Vous êtes hors ligne. Les taux enregistrés sur cet appareil sont utilisés.',
  },
  failed: {
    en: 'The rates couldn’t be refreshed, so those saved on this device are used. Try again later.',
    fr: 'Impossible d’actualiser les taux : ceux de cet appareil sont utilisés. Réessayez plus tard.',
  },
  updated: { en: 'Rates updated.', fr: 'Les taux ont été actualisés.' },
  unchanged: { en: 'No newer rates are available.', fr: 'Aucun taux plus récent n’est disponible.' },
});
