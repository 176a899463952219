import { createRequire } from 'node:module';
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/tests/**', '**/testing/**', 'reliability/**'];
const APP_FILES = ['mobile/index.js', 'mobile/src/**/*.{js,jsx}'];
const HERMES_FILES = [...APP_FILES, 'domain/src/**/*.js'];

// Only `npm run benchmark` installs these.
const BENCHMARK_PACKAGE_PATTERNS = Object.keys(
  createRequire(import.meta.url)('./benchmarks/package.json').dependencies,
).map(name => `^${name}($|/)`);

// React Native's globals. DOM and Node globals are absent, so no-undef reports them, along with
// Buffer, crypto, structuredClone, Temporal, TextDecoder and the incomplete URL implementation.
const REACT_NATIVE_GLOBALS = {
  __DEV__: 'readonly',
  AbortController: 'readonly',
  atob: 'readonly',
  btoa: 'readonly',
  cancelAnimationFrame: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  FormData: 'readonly',
  performance: 'readonly',
  queueMicrotask: 'readonly',
  requestAnimationFrame: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly',
  TextEncoder: 'readonly',
};

const UNSUPPORTED_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

const UNSUPPORTED_HERMES_SYNTAX = {
  selector: 'Literal[regex.flags=/v/]',
  message: 'Hermes does not implement the regular expression flag v.',
};

const SQL_PATTERN =
  /^\s*(SELECT\s|INSERT INTO|UPDATE \w+\s+SET|DELETE FROM|WITH \w+ AS|(CREATE|ALTER|DROP) [A-Z]+)/;
const SQL_SYNTAX = {
  selector: `Literal[value=${SQL_PATTERN}], TemplateElement[value.raw=${SQL_PATTERN}]`,
  message: 'SQL belongs in server/src/repositories or server/migrations.',
};

const XLSX_READ_SYNTAX = {
  selector: [
    'MemberExpression[object.name=/^xlsx$/i][property.name=/^read/]',
    'ImportDeclaration[source.value=/^xlsx/] > ImportSpecifier[imported.name=/^read/]',
    'VariableDeclarator[init.argument.source.value=/^xlsx/] Property[key.name=/^read/]',
  ].join(', '),
  message: 'The parser of xlsx 0.18.5 has known vulnerabilities. Use xlsx only for writing.',
};

// Metro does not tree-shake.
const WHOLE_PACKAGE_IMPORTS = [
  { name: 'date-fns', message: "Import one function, for example 'date-fns/format'." },
  { name: 'lucide-react-native', message: "Import 'lucide-react-native/icons/<name>'." },
  { name: 'lucide-react-native/icons', message: "Import 'lucide-react-native/icons/<name>'." },
  { name: 'xlsx', message: "Import 'xlsx/dist/xlsx.mini.min.js'." },
];

const DEVICE_LIBRARY_IMPORTS = [
  { name: 'react-native', importNames: ['AppState', 'Clipboard', 'Linking', 'Share'] },
  { name: '@env' },
  { name: '@notifee/react-native' },
  { name: '@react-native-async-storage/async-storage' },
  { name: '@react-native-clipboard/clipboard' },
  { name: '@react-native-community/datetimepicker' },
  { name: '@react-native-community/netinfo' },
  { name: '@react-native-documents/picker' },
  { name: 'react-native-background-fetch' },
  { name: 'react-native-bootsplash' },
  { name: 'react-native-haptic-feedback' },
  { name: 'react-native-keychain' },
  { name: 'react-native-share' },
].map(restriction => ({ ...restriction, message: 'Use the services that index.js passes in.' }));

// Each zone forbids the files in `target` to import the files in `from`.
const IMPORT_ZONES = [
  { target: 'domain', from: ['mobile', 'server'] },
  { target: 'mobile', from: 'server' },
  { target: 'server', from: 'mobile' },
  { target: ['domain', 'mobile', 'server'], from: ['benchmarks', 'dev', 'e2e', 'reliability'] },
  { target: 'mobile/src/design-system', from: 'mobile/src/features' },
  { target: 'mobile/src/!(native)/**', from: 'mobile/src/native' },
];

export default [
  { ignores: ['**/build/', '**/coverage/', '**/test-results/', 'mobile/{android,ios,vendor}/'] },
  js.configs.recommended,
  {
    name: 'all code',
    files: ['**/*.{js,jsx,cjs,mjs}'],
    plugins: { 'import-x': importX },
    languageOptions: { ecmaVersion: 2025, parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      // These packages publish Flow or platform-specific files, which the parser cannot follow.
      'import-x/ignore': ['node_modules/@?react-native'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.json', '.ts'] })],
      'import-x/core-modules': ['@env'],
    },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Prettier's line breaks conflict with this rule.
      'no-unexpected-multiline': 'off',
      'no-var': 'error',
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/export': 'error',
      'import-x/named': 'error',
      'import-x/namespace': ['error', { allowComputed: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': 'error',
    },
  },
  {
    name: 'React',
    files: [...APP_FILES, '**/*.jsx'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-duplicate-props': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    name: 'product code',
    files: ['{domain,mobile,server}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'no-restricted-imports': ['error', ...WHOLE_PACKAGE_IMPORTS],
      'no-restricted-syntax': ['error', SQL_SYNTAX, XLSX_READ_SYNTAX],
    },
  },
  {
    name: 'development tools',
    files: ['dev/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', SQL_SYNTAX] },
  },
  {
    name: 'benchmarks',
    files: ['benchmarks/**/*.js'],
    rules: { 'import-x/no-unresolved': ['error', { ignore: BENCHMARK_PACKAGE_PATTERNS }] },
  },
  {
    name: 'database access',
    files: [
      'server/src/{database,repositories}/**/*.js',
      'server/migrations/*.js',
      'dev/database/**/*.js',
    ],
    rules: { 'no-restricted-syntax': ['error', XLSX_READ_SYNTAX] },
  },
  {
    name: 'code that runs on Hermes',
    files: HERMES_FILES,
    ignores: TEST_FILES,
    languageOptions: { globals: REACT_NATIVE_GLOBALS },
    rules: {
      'import-x/no-nodejs-modules': ['error', { allow: ['@env'] }],
      'no-restricted-properties': ['error', ...UNSUPPORTED_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', SQL_SYNTAX, XLSX_READ_SYNTAX, UNSUPPORTED_HERMES_SYNTAX],
    },
  },
  {
    name: 'app code outside the native adapters',
    files: ['mobile/src/**/*.{js,jsx}'],
    ignores: [...TEST_FILES, 'mobile/src/native/**'],
    rules: {
      'no-restricted-imports': ['error', ...WHOLE_PACKAGE_IMPORTS, ...DEVICE_LIBRARY_IMPORTS],
    },
  },
  {
    name: 'code that runs on Node',
    ignores: HERMES_FILES,
    languageOptions: { globals: globals.nodeBuiltin },
  },
  { name: 'tests', files: TEST_FILES, languageOptions: { globals: globals.nodeBuiltin } },
  { name: 'CommonJS', files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  {
    name: 'code that runs in or drives a browser',
    files: ['dev/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    name: 'Jest',
    files: [...TEST_FILES.map(pattern => `mobile/${pattern}`), 'mobile/jest.setup.cjs'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
