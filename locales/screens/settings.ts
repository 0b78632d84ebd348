import { defineMessages } from '../message';

export const settingsMessages = defineMessages('settings', {
  preferences: { en: 'Preferences', fr: 'Préférences' },
  language: { en: 'Language', fr: 'Langue' },
  en: { en: 'English', fr: 'English' },
  fr: { en: 'Français', fr: 'Français' },
  system: { en: 'System', fr: 'Système' },
  numberFormat: { en: 'Number format', fr: 'Format des nombres' },
  followLanguage: { en: 'Follow the language', fr: 'Selon la langue' },
  englishNumbers: { en: '$1,234.50', fr: '$1,234.50' },
  frenchNumbers: { en: '1 234,50 $', fr: '1 234,50 $' },
  theme: { en: 'Theme', fr: 'Thème' },
  light: { en: 'Light', fr: 'Clair' },
  dark: { en: 'Dark', fr: 'Sombre' },
  haptics: { en: 'Haptic feedback', fr: 'Retour haptique' },
  hapticsHelp: {
    en: 'A light tap from your phone when you choose, star or save.',
    fr: 'Une légère vibration du téléphone quand vous choisissez une option ou enregistrez.',
  },

  myFigures: { en: 'My figures', fr: 'Mes chiffres' },
  myFiguresHelp: {
    en: 'Optional. Calculators start from these, so you enter them once. They stay on this device.',
    fr: 'Facultatif. Les calculateurs partent de ces chiffres : vous ne les entrez qu’une fois. Ils restent sur cet appareil.',
  },
  income: { en: 'Yearly income before tax', fr: 'Revenu annuel avant impôt' },
  birthYear: { en: 'Birth year', fr: 'Année de naissance' },
  spouseIncome: { en: 'Spouse’s yearly income', fr: 'Revenu annuel du conjoint' },
  spouseIncomeHelp: {
    en: 'Leave blank if you’re single. Enter 0 for a spouse with no income.',
    fr: 'Laissez vide si vous n’êtes pas en couple. Entrez 0 si votre conjoint n’a aucun revenu.',
  },
  childrenUnder6: { en: 'Children under 6', fr: 'Enfants de moins de 6 ans' },
  children6To17: { en: 'Children 6 to 17', fr: 'Enfants de 6 à 17 ans' },

  yourData: { en: 'Your data', fr: 'Vos données' },
  backupHelp: {
    en: 'A backup holds your scenarios, favourites, figures and settings, unencrypted. Restoring one adds to what’s here and replaces nothing.',
    fr: 'Une sauvegarde contient vos scénarios, favoris, chiffres et paramètres, sans chiffrement. La restaurer complète vos données sans rien remplacer.',
  },
  backUp: { en: 'Back up to a file', fr: 'Sauvegarder dans un fichier' },
  restore: { en: 'Restore from a file', fr: 'Restaurer à partir d’un fichier' },
  backupFailed: { en: 'The backup couldn’t be made. Try again.', fr: 'La sauvegarde a échoué. Réessayez.' },
  restoreFailed: {
    en: 'The restore didn’t finish. Nothing that was here has been lost. Check the file and your free space, then try again.',
    fr: 'La restauration n’a pas abouti. Aucune de vos données n’a été perdue. Vérifiez le fichier et l’espace libre, puis réessayez.',
  },
  restored: {
    en: { one: 'Backup restored: %{count} scenario added.', other: 'Backup restored: %{count} scenarios added.' },
    fr: {
      one: 'Sauvegarde restaurée : %{count} scénario ajouté.',
      other: 'Sauvegarde restaurée : %{count} scénarios ajoutés.',
    },
  },
  partlyRestored: {
    en: {
      one: '%{summary} One item in the file couldn’t be read.',
      other: '%{summary} %{count} items in the file couldn’t be read.',
    },
    fr: {
      one: '%{summary} Un élément du fichier est illisible.',
      other: '%{summary} %{count} éléments du fichier sont illisibles.',
    },
  },
  tooLarge: {
    en: '“%{name}” is over the %{limit} MB limit for a backup. Nothing was changed.',
    fr: '« %{name} » dépasse la limite de %{limit} Mo d’une sauvegarde. Rien n’a été modifié.',
  },
  notABackup: {
    en: '“%{name}” isn’t a Tuque backup. Nothing was changed.',
    fr: '« %{name} » n’est pas une sauvegarde de Tuque. Rien n’a été modifié.',
  },
  damaged: {
    en: '“%{name}” is damaged or incomplete. Nothing was changed.',
    fr: '« %{name} » est endommagé ou incomplet. Rien n’a été modifié.',
  },
  newerVersion: {
    en: '“%{name}” comes from a newer Tuque. Update the app, then try again.',
    fr: '« %{name} » provient d’une version plus récente de Tuque. Mettez l’application à jour, puis réessayez.',
  },
  erase: { en: 'Erase my data', fr: 'Effacer mes données' },
  eraseWarning: {
    en: 'This removes your scenarios, favourites, recents, figures and settings from this device. It can’t be undone. A Remove Ads purchase is kept.',
    fr: 'Vos scénarios, favoris, calculateurs récents, chiffres et paramètres seront supprimés de cet appareil. Cette action est irréversible. Si vous avez payé pour retirer les publicités, votre achat est conservé.',
  },
  eraseConfirm: { en: 'Erase everything', fr: 'Tout effacer' },
  erased: { en: 'Your data has been erased.', fr: 'Vos données ont été effacées.' },
  eraseFailed: {
    en: 'Some of your data couldn’t be erased. Try again.',
    fr: 'Certaines données n’ont pas pu être effacées. Réessayez.',
  },
});
