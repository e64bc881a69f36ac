const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const hermesFeatures = require('./dev/eslint/hermesFeatures');

const localDateGetters = {
  selector:
    'CallExpression[callee.property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)?String)$/]',
  message: 'On Hermes, Date keeps the old offset after a zone change. Use diary/time/instant.',
};

const webBranch = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'The dev entry hands browser stand-ins in.',
};

/** An XML namespace on w3.org is never loaded. A selector cannot contain a literal slash. */
const WEB_URL = String.raw`/\b(https?|wss?):\x2f\x2f(?!www\.w3\.org)/`;

const networkAccess = [
  'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)$/]',
  // expo-file-system transfers and op-sqlite remote databases.
  'Identifier[name=/^(upload|uploadAsync|download(File)?Async|(create)?(Up|Down)loadTask)$/]',
  'Identifier[name=/^(openRemote|openSync)$/]',
  'Literal[value=/^(expo.fetch|expo-updates)$/]',
  // An image source or a printed page would load a URL.
  `Literal[value=${WEB_URL}]`,
  `TemplateElement[value.raw=${WEB_URL}]`,
].map((selector) => ({ selector, message: 'The app must not use the network.' }));

const pushRegistration = {
  selector: 'Identifier[name=/PushToken|^subscribeToTopicAsync$|^setAutoServerRegistration/]',
  message: 'The app must not register for push notifications.',
};

const iconBarrel = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons singly.',
};

const rawControls = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'Button', 'Modal', 'Alert'],
  message: 'Use the labelled, themed one in ui/.',
};

module.exports = defineConfig([
  globalIgnores(['build', 'dev/dist', '**/.expo', 'android', 'ios']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // The type check covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['index.tsx', '{src,modules,dev,bench}/**/*.{ts,tsx}'],
    // It is built on the tests' untyped stubs.
    ignores: ['bench/screens/**'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Navigation types its plain functions as methods.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.tsx', '{src,modules}/**/*.{ts,tsx}'],
    plugins: { local: { rules: { 'hermes-features': hermesFeatures } } },
    rules: {
      'local/hermes-features': 'error',
      'no-restricted-syntax': [
        'error',
        localDateGetters,
        webBranch,
        ...networkAccess,
        pushRegistration,
      ],
      'no-restricted-imports': ['error', { paths: [iconBarrel, rawControls] }],
      'react/jsx-no-literals': ['error', { allowedStrings: [''] }],
    },
  },
  { files: ['src/ui/**'], rules: { 'no-restricted-imports': ['error', { paths: [iconBarrel] }] } },
  // `async` turns a synchronous native exception into the rejection that callers expect.
  { files: ['src/phone/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  // gjs provides these modules.
  {
    files: ['test/webkit/*.mjs'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^gi:', '^system$'] }] },
  },
  // The root install does not include the dependencies of test/detox.
  {
    files: ['test/detox/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^detox$'] }] },
  },
]);
