import { I18n } from 'i18n-js';

export const LANGUAGES = ['en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export const i18n = new I18n({ en: {}, fr: {} });

// French uses the singular below 2: "0 an", "1,5 an".
i18n.pluralization.register('fr', (_i18n, count) => [Math.abs(count) < 2 ? 'one' : 'other']);
i18n.pluralization.register('en', (_i18n, count) => [Math.abs(count) === 1 ? 'one' : 'other']);

// One pass, so that a placeholder inside user text, such as a scenario's name, is never expanded.
i18n.interpolate = (_i18n, template, params) =>
  template.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(params[name] ?? placeholder));
