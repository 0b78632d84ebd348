import { createContext, type ReactNode, use, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { createFormatter, type Formatter } from '@/lib/formatter';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import { useSystemLanguage } from './use-system-language';

const FormatterContext = createContext(createFormatter('en'));

export function useFormatter(): Formatter {
  return use(FormatterContext);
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
