import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import type { CategoryId } from '@/constants/categories';
import { ACCENTS, type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

export interface Theme extends Palette {
  scheme: ColorScheme;
  accent: string;
  onAccent: string;
  accentTint: string;
  accentBorder: string;
  gradient: readonly [string, string];
}

const themeCache = new Map<string, Theme>();

/** Themes are cached, so that their identity can key memoised styles. */
export function getTheme(scheme: ColorScheme, category: CategoryId = 'tax'): Theme {
  const cacheKey = `${scheme}:${category}`;
  const cached = themeCache.get(cacheKey);
  if (cached) return cached;

  const accents = ACCENTS[category];
  const accent = accents[scheme];
  const theme: Theme = {
    ...PALETTES[scheme],
    scheme,
    accent,
    onAccent: scheme === 'dark' ? PALETTES.dark.background : PALETTES.light.card,
    accentTint: `${accent}${scheme === 'dark' ? '22' : '12'}`,
    accentBorder: `${accent}40`,
    gradient: [accents.deep, accents.light],
  };
  themeCache.set(cacheKey, theme);
  return theme;
}

export const ThemeContext = createContext(getTheme('light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that builds a style sheet once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Theme, Styles>();

  function getStyleSheet(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
