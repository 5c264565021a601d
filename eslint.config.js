import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

// Each of these is imported only by its adapter in `services`, or by a component with a web twin.
const DEVICE_LIBRARIES = [
  'axios',
  'socket.io-client',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@notifee/react-native',
  'react-native-image-crop-picker',
  'react-native-webview',
  'expo-location',
];
const ICON_INDEX = {
  name: '@fortawesome/free-solid-svg-icons',
  message: 'Import each icon from its own file.',
};

// Hermes, the phones' engine, lacks these, and no test here would notice.
const NOT_IN_HERMES = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'groupBy', 'formatToParts'].map((property) => ({ property })),
];

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '.cache',
      'data*',
      'screenshots',
      'test-results',
      'frontend/{android,ios,.expo}',
    ],
  },
  {
    files: ['frontend/**'],
    extends: [
      expo.map(({ plugins: { '@typescript-eslint': _own, ...plugins } = {}, ...config }) => ({
        ...config,
        plugins,
      })),
    ],
  },
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      'no-control-regex': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['frontend/**', 'contract/**'],
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['frontend/**'],
    // TypeScript and dependency-cruiser check imports already, and far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['frontend/app/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', ICON_INDEX, ...DEVICE_LIBRARIES] },
  },
  { files: ['frontend/app.config.ts'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  // These two are for React Compiler, which is not used, and take a submit handler for render code.
  { files: ['frontend/**'], rules: { 'react-hooks/purity': 'off', 'react-hooks/refs': 'off' } },
  {
    files: ['frontend/app/services/**'],
    rules: { 'no-restricted-imports': ['error', ICON_INDEX] },
  },
  {
    files: ['frontend/*.js', 'frontend/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
