const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'playwright.config.ts'];

/** Everyday words and vague names that have a technical term. */
const NON_TECHNICAL_NAMES = {
  regex:
    '^(patience|place|spot|want|wanted|got|eventually|thing|things|stuff|tmp|res|obj|val)$|(output|input|temp|cache)Folder',
  match: false,
};

module.exports = defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/nitrogen', '.cache', 'test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  { files: ['src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'variable', format: ['camelCase', 'PascalCase', 'UPPER_CASE'], custom: NON_TECHNICAL_NAMES },
        {
          selector: 'parameter',
          format: ['camelCase', 'PascalCase'],
          leadingUnderscore: 'allow',
          custom: NON_TECHNICAL_NAMES,
        },
        // A verb and a noun make at least two words. Components, in PascalCase, may have one.
        {
          selector: 'function',
          format: ['camelCase', 'PascalCase'],
          custom: { regex: '[A-Z]|^(clamp|mix)$', match: true },
        },
        { selector: 'typeLike', format: ['PascalCase'] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // A worklet captures its dependencies where it is defined, so function hoisting does not apply.
      '@typescript-eslint/no-use-before-define': ['error', { functions: true, variables: false, classes: false }],
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/max-expects': ['error', { max: 3 }],
      'jest/expect-expect': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { require: 'readonly', module: 'writable', __dirname: 'readonly', process: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['test/*.js'], languageOptions: { globals: jest.environments.globals.globals } },
);
