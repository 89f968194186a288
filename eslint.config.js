import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile';
const SERVER = 'apps/server/src';

const foldersIn = (path) =>
  readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

const everywhere = [
  { regex: '^@payables/[^/]+/', message: 'Import a package by its name alone.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon by its own path: the root adds 2 MB.',
  },
];

/** The imports that `files` may not make. A later entry replaces an earlier one for the same file. */
const boundary = (files, ...patterns) => ({
  files: [files],
  ignores: ['**/__tests__/**'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...everywhere, ...patterns] }] },
});

const noApps = { regex: '^@payables/(server|mobile)|/apps/', message: 'Packages never import apps.' };
const noServerCode = { regex: '^@payables/(server|reader)', message: 'The app shares only the domain package.' };
const noRoutes = { regex: '^(\\.\\./)+app/', message: 'src/ never imports app/.' };
const noFeatures = { regex: '^(@/|#|(\\.\\./)+)(features|demo)(/|$)', message: 'Shared code imports no feature.' };
const byIndex = 'Features meet only through their index.ts.';
const noFeatureInsides = { regex: '^(@/|#|(\\.\\.?/)+)features/[^/]+/', message: byIndex };

const featureBoundaries = (folder, ...patterns) =>
  foldersIn(folder).map((feature, _, all) => {
    const others = all.filter((name) => name !== feature).join('|');
    const noSiblings = { regex: `^(\\.\\./)+(${others})/`, message: byIndex };
    return boundary(`${folder}/${feature}/**`, noFeatureInsides, noSiblings, ...patterns);
  });

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'demo-data', 'test-results', `${APP}/{android,ios}`]),
  { files: [`${APP}/**/*.{js,ts,tsx}`], extends: [expo] },
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: { import: expo.find((config) => config.plugins?.import).plugins.import },
    extends: [typescript.configs.recommended],
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: `${APP}/tsconfig.json` } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import/no-cycle': 'error',
      // The compiler already checks these, and far faster.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: [`${APP}/**/*.js`],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  boundary('packages/*/src/**', noApps, {
    regex: '^(kysely|pg|better-sqlite3)$',
    message: 'Packages know no database.',
  }),
  boundary('packages/domain/src/**', noApps, { regex: '^(node:|@payables/)', message: 'The domain is pure: no I/O.' }),

  boundary(`${SERVER}/**`, noFeatureInsides),
  boundary(`${SERVER}/platform/**`, noFeatures),
  featureBoundaries(`${SERVER}/features`, { regex: '/demo/', message: 'Features never import the demo.' }),

  boundary(`${APP}/app/**`, {
    regex: '^(?!@/(features/[^/]+|screens/screen)$)',
    message: 'A route only names its screen.',
  }),
  boundary(`${APP}/src/**`, noServerCode, noRoutes, noFeatures),
  boundary(`${APP}/src/screens/**`, noServerCode, noRoutes),
  boundary(`${APP}/src/{data,platform}/**`, noServerCode, noRoutes, noFeatures, {
    regex: '^(@/|(\\.\\./)+)(components|theme)(/|$)',
    message: 'Data and platform code import no UI.',
  }),
  featureBoundaries(`${APP}/src/features`, noServerCode, noRoutes),
);
