const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const PLATFORM_PACKAGES = { regex: '^(@?react|@?expo|@reduxjs|@shopify)', message: 'Rules must stay platform-free.' };

/** Forbids imports from the given top-level directories, by alias or by relative path. */
function forbidDirectories(directories) {
  return {
    regex: `^(@/|(\\.\\./)+|\\./(?=dev/|test/))(${['dev', 'test', ...directories].join('|')})(/|$)`,
    message: 'Imports run one way: app → components → calculators → engine → rates, and never into dev/ or test/.',
  };
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const UI_DIRECTORIES = ['app', 'components', 'state', 'services', 'server'];

module.exports = defineConfig([
  { ignores: ['**/dist/', 'dist-native/', '**/.expo/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  restrictImports(['index.tsx', 'app/**'], [forbidDirectories(['server'])]),
  restrictImports(['components/**'], [forbidDirectories(['app', 'server'])]),
  restrictImports(['{state,services,lib,locales,constants}/**'], [forbidDirectories(['app', 'components', 'server'])]),
  restrictImports(['server/**'], [forbidDirectories(['app', 'components', 'state'])]),
  restrictImports(['calculators/**'], [forbidDirectories(UI_DIRECTORIES), PLATFORM_PACKAGES]),
  restrictImports(['engine/**'], [forbidDirectories([...UI_DIRECTORIES, 'calculators', 'locales']), PLATFORM_PACKAGES]),
  restrictImports(['rates/**'], [forbidDirectories([...UI_DIRECTORIES, 'calculators', 'engine']), PLATFORM_PACKAGES]),
  {
    files: ['{calculators,engine,rates}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Rules must not read the clock: take today's date as an argument.",
        },
      ],
    },
  },
]);
