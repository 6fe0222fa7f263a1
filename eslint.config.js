const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** For each directory of src/, the other directories that it may import besides `lib`. */
const ALLOWED_IMPORTS = {
  lib: [],
  domain: [],
  services: ['domain'],
  platform: ['services', 'domain'],
  theme: ['services', 'domain'],
  i18n: ['services', 'domain'],
  db: ['services', 'domain'],
  session: ['db', 'services', 'domain'],
  hooks: ['session', 'db', 'theme', 'i18n', 'services', 'domain'],
  components: ['hooks', 'theme', 'i18n', 'services', 'domain'],
  features: ['components', 'hooks', 'session', 'db', 'theme', 'i18n', 'services', 'domain'],
  app: ['features', 'components', 'hooks', 'session', 'db', 'theme', 'i18n', 'services', 'domain'],
};

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

const importZones = [
  { target: './src', from: ['./dev', './test'], message: 'The release works without them.' },
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, 'lib', ...allowedLayers])].map((directory) => `./${directory}`),
    message: `src/${layer} may import only: ${[...allowedLayers, 'lib'].join(', ')}.`,
  })),
  ...featureNames.map((featureName) => ({
    target: [
      './src/app',
      ...featureNames
        .filter((name) => name !== featureName)
        .map((name) => `./src/features/${name}`),
    ],
    from: `./src/features/${featureName}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const RESTRICTED_MODULES = [
  { name: '@expo/vector-icons', message: 'The barrel bundles every icon font. Use Icon.' },
  {
    name: 'react-native',
    importNames: ['Alert', 'AppState', 'I18nManager', 'Linking', 'Modal', 'Share'],
    message: 'Use a service, Sheet or Dialog. Native modals draw above the lock screen.',
  },
];

const DEVICE_MODULES = {
  group: [
    'expo',
    'expo-*',
    '!expo-blur',
    '!expo-font',
    '!expo-status-bar',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
  ],
  message: 'Only src/platform imports device APIs. Use a service.',
};

const PHYSICAL_STYLE = '^(left|right|(margin|padding)(Left|Right)|border\\w*(Left|Right)\\w*)$';
const PHYSICAL_CLASS =
  '(^|\\s)-?(m[lr]-|p[lr]-|left-|right-|rounded-[tb]?[lr]-|border-[lrse]\\b|space-x-|text-(start|end)\\b|rtl:|ltr:)';
const ROUNDED_FRACTION_CLASS = '\\b(w|basis)-[12]\\u002F(3|6|12)\\b';

const RESTRICTED_SYNTAX = [
  [`ObjectExpression > Property[key.name=/${PHYSICAL_STYLE}/]`, 'Use start and end.'],
  [
    `JSXAttribute[name.name=/lassName$/] :matches(Literal[value=/${PHYSICAL_CLASS}/], TemplateElement[value.raw=/${PHYSICAL_CLASS}/])`,
    'This class does not mirror on native. Use ms-, me-, ps-, pe-, start-, end- or gap-.',
  ],
  [
    `JSXAttribute[name.name=/lassName$/] :matches(Literal[value=/${ROUNDED_FRACTION_CLASS}/], TemplateElement[value.raw=/${ROUNDED_FRACTION_CLASS}/])`,
    'NativeWind rounds this fraction, so a full row can exceed 100% and wrap. Round down: w-[16.66%].',
  ],
  [
    "JSXOpeningElement[name.name='Svg'] > JSXAttribute[name.name='aria-hidden']",
    'Svg ignores aria-hidden on a phone. Use DecorativeSvg.',
  ],
  ['Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]', 'Use a colour of theme/tokens.json.'],
  ['JSXText[value=/[A-Za-z\u0621-\u064a]/]', 'Move this text to the catalogs in src/i18n.'],
  [
    'JSXAttribute[name.name=/^(aria-label|accessibilityLabel|accessibilityHint|label|message|placeholder|title)$/] > Literal',
    'Move this text to the catalogs in src/i18n.',
  ],
  [
    'MemberExpression[property.name=/^(toSorted|groupBy|formatToParts|toLocale\\w*String)$/]',
    'Hermes lacks this method, or its result differs between iOS and Android.',
  ],
  [
    "NewExpression[callee.object.name='Intl'] Property[key.name=/^(calendar|numberingSystem)$/]",
    'Hermes rejects or ignores this Intl option.',
  ],
  [
    'MemberExpression[property.name=/^with(Exclusive)?TransactionAsync$/]',
    'Use Database.transact. These methods bypass the queue or the encryption key.',
  ],
  ["Identifier[name='__DEV__']", 'Development behavior belongs in dev/.'],
].map(([selector, message]) => ({ selector, message }));

module.exports = defineConfig([
  globalIgnores(['ios/', 'android/', '**/dist/', '**/.expo/', 'coverage/']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Services and stores are closures, and none of their methods reads `this`.
      '@typescript-eslint/unbound-method': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'The app makes no network request.',
        })),
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: RESTRICTED_MODULES, patterns: [DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/{lib,domain,db}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'This layer runs in plain Node.',
            },
          ],
        },
      ],
    },
  },
]);
