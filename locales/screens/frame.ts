import { defineMessages } from '../message';

export const frameMessages = defineMessages('frame', {
  tagline: { en: 'Canadian tax and money calculators', fr: 'Calculateurs d’impôt et de finances' },
  back: { en: 'Back', fr: 'Retour' },
  close: { en: 'Close', fr: 'Fermer' },
  cancel: { en: 'Cancel', fr: 'Annuler' },
  done: { en: 'Done', fr: 'Terminé' },
  choose: { en: 'Choose…', fr: 'Choisir…' },
  undo: { en: 'Undo', fr: 'Annuler' },
  retry: { en: 'Try again', fr: 'Réessayer' },
  loading: { en: 'Loading', fr: 'Chargement' },
  goHome: { en: 'Go to Home', fr: 'Aller à l’accueil' },
  saved: { en: 'Saved', fr: 'Scénarios' },
  settings: { en: 'Settings', fr: 'Paramètres' },
  rates: { en: '%{year} rates', fr: 'Taux de %{year}' },
  favourite: { en: 'Favourite: %{title}', fr: 'Favori : %{title}' },
  notFoundTitle: { en: 'Page not found', fr: 'Page introuvable' },
  notFoundHeading: { en: 'There’s nothing at this address', fr: 'Il n’y a rien à cette adresse' },
  notFoundHelp: {
    en: 'The link may be mistyped. You can search every calculator from Home.',
    fr: 'Le lien contient peut-être une erreur. Vous pouvez chercher un calculateur depuis l’accueil.',
  },
  errorTitle: { en: 'Error', fr: 'Erreur' },
  errorHeading: { en: 'Something went wrong', fr: 'Un problème est survenu' },
  errorHelp: {
    en: 'This screen couldn’t be shown. What you’ve saved is safe.',
    fr: 'Cet écran n’a pas pu s’afficher. Vos données enregistrées sont intactes.',
  },
  readFailed: {
    en: 'Your saved data couldn’t be read. It hasn’t been changed.',
    fr: 'Impossible de lire vos données enregistrées. Elles n’ont pas été modifiées.',
  },
  writeFailed: {
    en: 'That wasn’t saved. Storage on this device may be full or blocked.',
    fr: 'L’enregistrement a échoué. Le stockage de cet appareil est peut-être plein ou bloqué.',
  },
  shareFailed: { en: 'Sharing didn’t work. Try again.', fr: 'Le partage a échoué. Réessayez.' },
});
