import type { ReactNode } from 'react';

import type { CategoryId } from '@/constants/categories';

import { getTheme, ThemeContext, useTheme } from './theme';

/** Gives its children the accent colour of a category. */
export function AccentScope({ category, children }: { category: CategoryId; children: ReactNode }) {
  const { scheme } = useTheme();
  return <ThemeContext value={getTheme(scheme, category)}>{children}</ThemeContext>;
}
