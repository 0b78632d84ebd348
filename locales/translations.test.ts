import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import '@/calculators/catalogue';

import { i18n } from './i18n';

const modulePaths = Object.keys(import.meta.glob(['./**/*.ts', '!./**/*.test.ts'], { eager: true }));

function listTemplates(language: string): Map<string, string> {
  return new Map(
    Object.entries<any>(i18n.translations[language]).flatMap(([namespace, templates]) =>
      Object.entries<any>(templates).map(([name, template]) => [`${namespace}.${name}`, template?.other ?? template]),
    ),
  );
}

function listPlaceholders(template = ''): string {
  return [...new Set(template.match(/%\{\w+\}/g))].sort().join();
}

const english = listTemplates('en');
const french = listTemplates('fr');

test('every key has text in both languages', () => {
  const keys = [...new Set([...english.keys(), ...french.keys()])];
  expect(keys.filter((key) => !english.get(key) || !french.get(key))).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const mismatches = [...english].filter(([key, text]) => listPlaceholders(text) !== listPlaceholders(french.get(key)));
  expect(mismatches).toEqual([]);
});

test('no namespace is defined twice', () => {
  const namespaces = modulePaths.flatMap((path) =>
    [...readFileSync(join(import.meta.dirname, path), 'utf8').matchAll(/defineMessages\(\s*'([^']+)'/g)].map(
      (match) => match[1],
    ),
  );
  expect(namespaces.filter((namespace, index) => namespaces.indexOf(namespace) !== index)).toEqual([]);
});

test('text uses typographic apostrophes and only glyphs that Space Grotesk has', () => {
  expect([...english, ...french].filter(([, text]) => /['\u202F\u2011✓ᵉʳ]/.test(text))).toEqual([]);
});

test('French has no space before ? ! or ;', () => {
  expect([...french].filter(([, text]) => /\s[?!;]/.test(text))).toEqual([]);
});
