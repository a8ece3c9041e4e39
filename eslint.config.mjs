import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** The directories of src/, highest layer first. A layer never imports an earlier one. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['components'],
  ['store'],
  ['api'],
  ['hooks'],
  ['services'],
  ['theme', 'i18n'],
];

const devAndTestImports = {
  regex: '^(\\.{1,2}/)+(dev|test|e2e)/|^@test/',
  message: 'Release code must not import from dev/, test/ or e2e/.',
};

const nativeServiceImports = {
  regex: '(^@|\\.\\.)/services/native/',
  message: 'Only the entry points import native services. Use useServices().',
};

function createLayerConfig(directories, layerIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flat();
  const higherLayerImports = higherDirectories.map((directory) => ({
    regex: `^(@/|(\\.\\./){2,})${directory}/`,
    // Screens take their route parameter types from the navigator.
    allowTypeImports: directory === 'navigation',
    message: `src/${directories[0]} must not import from the higher layer src/${directory}.`,
  }));

  return {
    files: directories.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devAndTestImports, nativeServiceImports, ...higherLayerImports] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/generated.ts',
    'test-results/',
  ]),
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devAndTestImports] }] },
  },
  LAYERS.map(createLayerConfig),
);
