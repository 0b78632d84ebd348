import type { Figure } from '@/lib/figure';

import { i18n, type Language } from './i18n';

/** A string is shown verbatim; a number is shown ungrouped, which suits years, ages and small counts. */
export type MessageParam = Figure | Message | string | number;

/** A language-independent reference to a translation. */
export interface Message {
  key: string;
  params?: Readonly<Record<string, MessageParam>>;
}

type PluralForms = { one: string; other: string };
type Translation = Record<Language, string> | Record<Language, PluralForms>;

type PlaceholderNames<Template> = Template extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | PlaceholderNames<Rest>
  : never;

type MessageFor<Template> = Template extends PluralForms
  ? (params: Record<PlaceholderNames<Template['other']>, MessageParam> & { count: number }) => Message
  : [PlaceholderNames<Template>] extends [never]
    ? Message
    : (params: Record<PlaceholderNames<Template>, MessageParam>) => Message;

/** Turns the spaces that French typography keeps unbroken into U+00A0, so that source text can use plain spaces. */
function applyFrenchSpacing(text: string): string {
  return text
    .replace(/ (?=[:$»]|%(?!\{))/g, '\u00A0')
    .replace(/« /g, '«\u00A0')
    .replace(/(\d) (?=(\d{3}|ans?|mois|semaines?|jours?|heures?)\b)/g, '$1\u00A0');
}

/**
 * Registers translations with i18n-js and returns a typed reference to each.
 * A translation with `%{placeholders}` or plural forms becomes a function of its parameters.
 */
export function defineMessages<const Translations extends Record<string, Translation>>(
  namespace: string,
  translations: Translations,
): { readonly [Name in keyof Translations]: MessageFor<Translations[Name]['en']> } {
  const english: Record<string, string | PluralForms> = {};
  const french: Record<string, string | PluralForms> = {};
  const messages: Record<string, Message | ((params: Message['params']) => Message)> = {};

  for (const [name, { en, fr }] of Object.entries(translations)) {
    const key = `${namespace}.${name}`;
    english[name] = en;
    french[name] =
      typeof fr === 'string'
        ? applyFrenchSpacing(fr)
        : { one: applyFrenchSpacing(fr.one), other: applyFrenchSpacing(fr.other) };
    messages[name] = typeof en === 'string' && !en.includes('%{') ? { key } : (params) => ({ key, params });
  }

  // Assigned directly: the deep merge of i18n.store() is slow, and the catalogue registers 120 namespaces at launch.
  i18n.translations.en[namespace] = english;
  i18n.translations.fr[namespace] = french;
  return messages as { [Name in keyof Translations]: MessageFor<Translations[Name]['en']> };
}
