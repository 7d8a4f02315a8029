const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only the layers after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'providers',
  'stores',
  'services',
  'lib',
  'domain',
];
const PRODUCT_PATHS = [...APP_LAYERS, 'functions', 'operator', 'index.ts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: APP_LAYERS, from: ['functions', 'operator'] },
  { target: ['functions', 'operator'], from: APP_LAYERS.filter((layer) => layer !== 'domain') },
  { target: PRODUCT_PATHS, from: ['dev', '__tests__', 'benchmarks'] },
];

const barrelImports = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
  '@expo/vector-icons',
  '@expo-google-fonts/poppins',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: the barrel bundles the whole package.',
}));
const firebaseImports = { regex: '^@?firebase', message: 'Only services/ imports Firebase.' };
const uiImports = { regex: '^(react|expo)', message: 'domain/ also runs in the functions.' };

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports, patterns }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.cache',
    'ios',
    'android',
    'screenshots',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['services/**', 'functions/src/**'], []),
  restrictImports(['{app,components,hooks,providers,stores,lib}/**'], [firebaseImports]),
  restrictImports(['domain/**'], [firebaseImports, uiImports]),
]);
