import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { type Language, LANGUAGES } from '@/locales/i18n';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

const FormatterContext = createContext(createFormatter('en'));

export function useFormatter(): Formatter {
  return use(FormatterContext);
}

/** The first of the device's preferred languages that the app supports. */
function useSystemLanguage(): Language {
  const supported = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}

export function FormatterProvider({ children }: { children: ReactNode }) {
  const settings = useAppSelector(selectSettings);
  const systemLanguage = useSystemLanguage();
  const language = settings.language === 'system' ? systemLanguage : settings.language;
  const numberFormat = settings.numberFormat === 'language' ? language : settings.numberFormat;
  const formatter = useMemo(() => createFormatter(language, numberFormat), [language, numberFormat]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = `${language}-CA`;
  }, [language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
