import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';
import { phoneRules } from './scripts/lib/phone-rules.js';

const TESTS = ['**/tests/**', 'e2e/**'];

const workspace = (name) => `^(@erp/|(\\.\\./)+)${name}/`;
const noTests = {
  regex: '(^|/)(tests|e2e|bench|demo)/',
  message: 'Production code imports no tests or demo.',
};
const noServer = {
  regex: workspace('server'),
  message: 'Share code with the server through core.',
};
const noApp = { regex: workspace('mobile'), message: 'Share code with the app through core.' };
const noIo = {
  regex: '^(node:|(pg|drizzle-orm|express|axios|react|react-native|expo)($|[/-]))',
  message: 'Core is pure: it does no I/O and draws nothing.',
};
const noDatabase = {
  regex: '^((\\.\\./)+db/|drizzle-orm|pg$)',
  message: 'A route calls a domain, which uses the database.',
};

const layer = (folder, ...patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [noTests, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'data/', '**/test-results/']),
  js.configs.recommended,
  ts.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    ...phoneRules,
    files: ['{core,mobile}/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
  },
  layer('core', noServer, noApp, noIo),
  layer('mobile', noServer),
  layer('server', noApp),
  layer('server/routes', noApp, noDatabase),
  {
    files: [...TESTS, '**/*.{js,cjs,mjs}', '*.config.ts'],
    extends: [ts.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
);
