import { defineMessages } from '../message';

export const adMessages = defineMessages('ads', {
  title: { en: 'Ads', fr: 'Publicités' },
  help: {
    en: 'One banner on Home keeps Tuque free. Ads never see your figures.',
    fr: 'L’application reste gratuite grâce à une bannière à l’accueil. Les publicités n’ont jamais accès à vos chiffres.',
  },
  watchVideo: { en: 'Watch video for %{hours} h ad-free', fr: 'Voir une vidéo : %{hours} h sans pub' },
  timeLeft: {
    en: 'Ad-free: %{hours}:%{minutes} remaining',
    fr: 'Sans publicité pendant encore %{hours}\u00A0h\u00A0%{minutes}',
  },
  videoFailed: {
    en: 'No video is available right now. Try again later.',
    fr: 'Aucune vidéo n’est disponible pour le moment. Réessayez plus tard.',
  },
  consent: { en: 'Allow ad tracking', fr: 'Autoriser le suivi publicitaire' },
  consentHelp: {
    en: 'Lets ads be personalized using this device’s advertising identifier.',
    fr: 'Permet de personnaliser les publicités à l’aide de l’identifiant publicitaire de cet appareil.',
  },
});
