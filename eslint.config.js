const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE_DIRECTORY = path.join(__dirname, 'apps/mobile/src');

/** A directory may import from its own layer and from later layers. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'api', 'device', 'state', 'lib'],
  ['theme'],
];

const resolveSourcePath = (directory) => path.join(SOURCE_DIRECTORY, directory);

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(resolveSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(resolveSourcePath),
  message: 'A module may not import from a higher layer.',
}));

const featureZones = readdirSync(resolveSourcePath('features')).map((feature) => ({
  target: resolveSourcePath(`features/${feature}`),
  from: resolveSourcePath('features'),
  except: [`./${feature}`],
  message: 'Combine features in a screen, or move the shared code to a lower layer.',
}));

const componentZone = {
  target: resolveSourcePath('components'),
  from: ['api', 'state'].map(resolveSourcePath),
  except: ['./generated/endpoints.schemas.ts', './errors.ts'],
  message: 'A component receives its data through props.',
};

const productionZone = {
  target: path.join(__dirname, 'apps/mobile'),
  from: [path.join(__dirname, 'dev'), resolveSourcePath('testing')],
  message: 'Production code may not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', '**/generated', 'dev/.data']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/internal-regex': '^@kotsu/',
    },
    rules: {
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc' } }],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{test,spec}.{ts,tsx}', '**/testing/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, componentZone, productionZone] },
      ],
    },
  },
]);
