import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/e2e/**', 'test/native/**'],
    setupFiles: ['test/support/seed-property-tests.ts'],
    testTimeout: 60_000,
  },
});
