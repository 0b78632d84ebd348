import type { CategoryId } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import type { Language } from '@/locales/i18n';
import { defineMessages, type Message } from '@/locales/message';

interface EntryDeclaration {
  id: string;
  icon: IconName;
  title: Record<Language, string>;
  /** One line that says what the calculator answers. */
  purpose: Record<Language, string>;
  /** What people type to find it, in both languages. */
  keywords: readonly string[];
}

export interface CatalogueEntry {
  id: string;
  category: CategoryId;
  icon: IconName;
  title: Message;
  purpose: Message;
  keywords: readonly string[];
}

export function defineEntries(category: CategoryId, declarations: readonly EntryDeclaration[]): CatalogueEntry[] {
  return declarations.map(({ id, icon, title, purpose, keywords }) => ({
    id,
    category,
    icon,
    keywords,
    ...defineMessages(`catalogue:${id}`, { title, purpose }),
  }));
}
