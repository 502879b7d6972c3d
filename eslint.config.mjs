import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// `target` may not import `from`. Imports run one way: entry, screens, components, api.
const FORBIDDEN_IMPORTS = [
  { target: 'src/api', from: ['src/components', 'src/screens', 'src/App.tsx'] },
  { target: 'src/components', from: ['src/screens', 'src/App.tsx'] },
  { target: 'src/screens', from: 'src/App.tsx' },
  { target: 'src', from: '.', except: ['src', 'node_modules'] },
  { target: ['index.js', 'engine', 'web', 'plugin'], from: ['dev', 'test', 'bench'] },
];

export default defineConfig(
  globalIgnores(['**/build', 'dist', 'test-results', 'ios/Pods', 'vendor']),
  js.configs.recommended,
  tseslint.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Tests are not type-checked, so the linter reports their undefined names.
    files: ['test/**', 'bench/**'],
    languageOptions: {
      globals: { ...globals.node, ...globals.browser, ...globals.audioWorklet, ...globals.jest },
    },
    rules: { 'no-undef': 'error' },
  },
);
