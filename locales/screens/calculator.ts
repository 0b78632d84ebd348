import { defineMessages } from '../message';

export const calculatorMessages = defineMessages('calculator', {
  save: { en: 'Save', fr: 'Enregistrer' },
  share: { en: 'Share', fr: 'Partager' },
  reset: { en: 'Reset', fr: 'Réinitialiser' },
  schedule: { en: 'Schedule', fr: 'Échéancier' },
  resetDone: { en: 'Calculator reset', fr: 'Calculateur réinitialisé' },
  copied: { en: 'Result copied to the clipboard', fr: 'Résultat copié dans le presse-papiers' },
  waitingTitle: { en: 'No result yet', fr: 'Aucun résultat pour l’instant' },
  fillIn: { en: 'Fill in: %{fields}', fr: 'À remplir : %{fields}' },
  check: { en: 'Check: %{fields}', fr: 'À vérifier : %{fields}' },
  usedProfile: { en: 'From “My figures”: %{fields}', fr: 'Tiré de « Mes chiffres » : %{fields}' },
  openScenario: { en: 'Scenario: %{name}', fr: 'Scénario : %{name}' },
  olderRates: {
    en: 'This scenario was saved with rate table %{version}. The result uses the current one.',
    fr: 'Ce scénario a été enregistré avec la table de taux %{version}. Le résultat utilise la table actuelle.',
  },
  continueWith: { en: 'Continue with these figures', fr: 'Continuer avec ces chiffres' },
  assumes: { en: 'What this assumes', fr: 'Hypothèses du calcul' },
  showAllRows: { en: 'Show all %{total} rows', fr: 'Afficher les %{total} lignes' },
  showFewerRows: { en: 'Show fewer', fr: 'Afficher moins de lignes' },
  ratesLink: { en: '%{group}, %{year}', fr: '%{group}, %{year}' },
});
