import { useLocales } from 'expo-localization';
import { Platform } from 'react-native';

import { type Language, LANGUAGES } from '@/locales/i18n';

function useNativeLanguageTags(): readonly string[] {
  return useLocales().map((locale) => locale.languageTag);
}

/** On the web, expo-localization also initialises Intl for each locale, which slows the launch. */
function useBrowserLanguageTags(): readonly string[] {
  return navigator.languages;
}

const useLanguageTags = Platform.OS === 'web' ? useBrowserLanguageTags : useNativeLanguageTags;

/** The first of the device's preferred languages that the app supports. */
export function useSystemLanguage(): Language {
  const supported = useLanguageTags().flatMap((tag) => LANGUAGES.filter((language) => language === tag.split('-')[0]));
  return supported[0] ?? 'en';
}
