import { expect, test } from 'vitest';

import { readConfig } from './config';

const DATABASE_URL = 'postgres://localhost/tuque';

test.each([undefined, '', 'localhost:5432'])('explains how to set DATABASE_URL when it is %j', (value) => {
  expect(() => readConfig({ DATABASE_URL: value })).toThrow('DATABASE_URL: Set it to a PostgreSQL URL');
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['CORS_ORIGINS', 'https://app.example.com/'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is %j', (name, value) => {
  expect(() => readConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});

test('splits a list on commas', () => {
  const { corsOrigins } = readConfig({ DATABASE_URL, CORS_ORIGINS: 'https://a.example.com, https://b.example.com' });
  expect(corsOrigins).toEqual(['https://a.example.com', 'https://b.example.com']);
});

test('allows no origin and trusts no proxy by default', () => {
  expect(readConfig({ DATABASE_URL })).toMatchObject({ corsOrigins: [], trustedProxies: [] });
});
