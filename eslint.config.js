import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

import { phoneLintConfig } from './scripts/phoneLintConfig.js';

/** Each layer may import the layers after it, never those before it. */
const appLayers = [
  ['app'],
  ['components'],
  ['hooks', 'context'],
  ['apis', 'store', 'lib'],
  ['constants'],
  ['domain'],
];
const serviceLayers = [
  ['modules/dashboard', 'modules/scans', 'modules/sync', 'modules/system', 'modules/todos'],
  ['modules/spreadsheetImports', 'modules/reports'],
  ['modules/imports'],
  ['workflows'],
  ['modules/planning'],
  ['modules/deliveries'],
  ['modules/dispatch', 'modules/returns'],
  ['modules/orders', 'modules/purchasing'],
  ['modules/picking', 'modules/stocktakes'],
  ['modules/inventory'],
  ['modules/incidents', 'modules/notifications', 'modules/customers', 'modules/positions'],
  ['modules/company', 'modules/locations', 'modules/printing', 'modules/csvExports'],
  ['modules/users'],
  ['modules/auth'],
  ['modules/audit'],
].map((layer) => layer.map((directory) => `server/${directory}`));

const appDirectories = ['app', 'components', 'hooks', 'context', 'apis', 'store', 'lib', 'constants'];
const testFiles = ['**/*.test.{ts,tsx}', 'tests/**', 'bench/**'];
const browserOnlyFiles = [
  '**/*.{web,worker}.{ts,tsx}',
  'components/map/leaflet/**',
  'lib/keyboard/**',
  'lib/scanner/{browserCamera,frameDecoder}.ts',
];

function createLayerZones(layers, { targetSuffix = '', sourceSuffix = '' } = {}) {
  return layers.slice(1).map((layer, layerIndex) => ({
    target: layer.map((directory) => `./${directory}${targetSuffix}`),
    from: layers
      .slice(0, layerIndex + 1)
      .flat()
      .map((directory) => `./${directory}${sourceSuffix}`),
    message: 'Imports go downward only; see docs/architecture.md.',
  }));
}

const importZones = [
  ...createLayerZones(appLayers),
  // Routes and jobs are entry points and may call any service. Any module may read any table.
  ...createLayerZones(serviceLayers, {
    targetSuffix: '/**/!(routes|*Routes|jobs|index).ts',
    sourceSuffix: '/**/!(tables|*Tables|queries|*Queries).ts',
  }),
  { target: [...appDirectories, 'domain'], from: 'server' },
  { target: ['server', 'domain'], from: appDirectories },
  {
    target: [...appDirectories, 'domain', 'server', 'scripts', 'index.tsx', 'AppRoot.tsx'],
    from: ['dev', 'tests', 'bench'],
  },
];

export default defineConfig(
  globalIgnores(['dist/', '**/.expo/', 'test-results/', 'expo-env.d.ts']),
  expoConfig,
  {
    // The type checker reports these; the import plugin would parse every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-empty': 'error',
    },
  },
  {
    files: [...appDirectories, 'domain'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: [...testFiles, ...browserOnlyFiles],
    ...phoneLintConfig,
  },
  {
    files: ['components/**/index.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration',
          message: 'Name the exports: `export *` defeats inline requires.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*', 'pg', 'drizzle-orm*'] }],
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
          'CallExpression[callee.name="dayjs"][arguments.length=0]',
        ].map((selector) => ({ selector, message: 'domain/ reads no clock: pass the time as a parameter.' })),
      ],
    },
  },
  {
    // Playwright's fixture callback is named `use`, and requires a destructured first parameter.
    files: testFiles,
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
