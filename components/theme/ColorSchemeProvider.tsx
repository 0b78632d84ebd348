import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

import { getTheme, ThemeContext } from './theme';

export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const preference = useAppSelector((state) => selectSettings(state).theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getTheme(preference === 'system' ? systemScheme : preference);

  // Keyboards, pickers and scroll bars are drawn by the platform and must match.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = theme.scheme;
    else Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    void setBackgroundColorAsync(theme.background);
  }, [preference, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
