import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const banned = (names, message) => names.map((name) => ({ name, message }));
const network = banned(
  ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'],
  'Tallyslip never uses the network.',
);
const notOnHermes = banned(
  ['Buffer', 'process', 'window', 'document', 'localStorage', '__DEV__'],
  'The phone lacks it, or it would pick a stand-in. Ask for a service instead.',
);
const toolingImports = {
  group: ['**/dev/**', '**/test/**', '@tallyslip/dev', 'node:*', 'expo/fetch'],
  message: 'What ships may not import dev tooling, tests, Node or the network.',
};
const appImports = {
  group: ['react', 'react-native*', 'expo*', '@expo/*', '@/*', '**/apps/**', '@tallyslip/mobile'],
  message: 'Packages are plain TypeScript: imports point from the app to them.',
};
const ocrImports = { group: ['@tallyslip/ocr'], message: 'Imports point from ocr to core.' };
const restrict = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tests = ['**/*.test.*'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', 'test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['{apps,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  prettier,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/index.ts', 'apps/mobile/{src,modules}/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: tests,
    rules: {
      // A log line could carry receipt content off the phone.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { globals: [...network, ...notOnHermes], checkGlobalObject: true },
      ],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'createUploadTask', 'upload', 'openURL'].map(
          (property) => ({ property, message: 'Tallyslip never uses the network.' }),
        ),
      ],
      ...restrict(toolingImports),
    },
  },
  { files: ['packages/**/*.ts'], ignores: tests, rules: restrict(toolingImports, appImports) },
  {
    files: ['packages/core/**/*.ts'],
    ignores: tests,
    rules: restrict(toolingImports, appImports, ocrImports),
  },
);
