import { defineMessages } from '../message';

export const savedMessages = defineMessages('saved', {
  title: { en: 'Saved scenarios', fr: 'Scénarios enregistrés' },
  emptyTitle: { en: 'Save a calculation to find it here', fr: 'Enregistrez un calcul pour le retrouver ici' },
  emptyHelp: {
    en: 'Every calculator has a Save button. Scenarios stay on this device.',
    fr: 'Chaque calculateur a un bouton Enregistrer. Les scénarios restent sur cet appareil.',
  },
  browse: { en: 'Browse calculators', fr: 'Parcourir les calculateurs' },
  unreadable: {
    en: {
      one: 'One scenario can’t be opened by this version of Tuque. It has been kept as it is.',
      other: '%{count} scenarios can’t be opened by this version of Tuque. They have been kept as they are.',
    },
    fr: {
      one: 'Cette version de Tuque ne peut pas ouvrir un scénario. Il est conservé tel quel.',
      other: 'Cette version de Tuque ne peut pas ouvrir %{count} scénarios. Ils sont conservés tels quels.',
    },
  },
  needsReview: { en: 'Open it to review its figures', fr: 'Ouvrez-le pour vérifier ses chiffres' },
  saveTitle: { en: 'Save scenario', fr: 'Enregistrer le scénario' },
  name: { en: 'Name', fr: 'Nom' },
  nameLength: { en: 'Enter a name of 1 to %{max} characters.', fr: 'Entrez un nom de 1 à %{max} caractères.' },
  update: { en: 'Update this scenario', fr: 'Mettre à jour ce scénario' },
  saveAsNew: { en: 'Save as new', fr: 'Enregistrer comme nouveau' },
  savedToast: { en: 'Saved “%{name}”', fr: 'Scénario « %{name} » enregistré' },
  view: { en: 'View', fr: 'Voir' },
  actionsFor: { en: 'Actions for %{name}', fr: 'Actions pour %{name}' },
  rename: { en: 'Rename', fr: 'Renommer' },
  delete: { en: 'Delete', fr: 'Supprimer' },
  deletedToast: { en: 'Deleted “%{name}”', fr: 'Scénario « %{name} » supprimé' },
  compare: { en: 'Compare', fr: 'Comparer' },
  compareHelp: {
    en: 'Save a second scenario from the same calculator to compare the two.',
    fr: 'Enregistrez un deuxième scénario du même calculateur pour les comparer.',
  },
  nothingToCompare: { en: 'Nothing to compare yet', fr: 'Rien à comparer pour l’instant' },
  firstScenario: { en: 'Scenario A', fr: 'Scénario A' },
  secondScenario: { en: 'Scenario B', fr: 'Scénario B' },
  difference: { en: 'Difference: %{value}', fr: 'Écart : %{value}' },
  differencesOnly: { en: 'Show differences only', fr: 'Afficher seulement les écarts' },
  result: { en: 'Result', fr: 'Résultat' },
  identical: { en: 'These two scenarios have the same figures.', fr: 'Ces deux scénarios ont les mêmes chiffres.' },
  noResult: {
    en: '“%{name}” has no result. Open it to review its figures.',
    fr: '« %{name} » n’a pas de résultat. Ouvrez-le pour vérifier ses chiffres.',
  },
});
