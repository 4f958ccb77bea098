const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/NAME'; the package root adds 2 MB to the bundle.",
};
const NODE_MODULES = { regex: '^node:', message: 'src/ runs on Hermes.' };
const DEVICE_MODULES = {
  regex: '^expo-(?!router|font|status-bar|splash-screen)|/modules/field-ar',
  message: 'Only src/platform imports device modules.',
};
const FRAMEWORK_MODULES = {
  regex: '^(react|react-native|expo|expo-.*)$',
  message: 'src/core imports neither React nor Expo.',
};

const UNSUPPORTED = 'It may be missing on a phone, which tests in Node and Chromium do not show.';
const UNSUPPORTED_GLOBALS = [
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'window',
];
const UNSUPPORTED_PROPERTIES = [
  ...['toSorted', 'throwIfAborted'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'signal', property: 'reason' },
];
const SET_IMMEDIATE = {
  name: 'setImmediate',
  message: 'React Native runs it as a microtask, so it does not yield. Use TimeSlice.',
};
const ITERATOR_HELPER = {
  selector:
    'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(entries|keys|values)$/]',
  message: 'Hermes may lack iterator helpers. Spread the iterator into an array first.',
};
const IGNORED_ARIA_PROP = {
  selector:
    'JSXOpeningElement[name.name=/^(ActivityIndicator|Slider|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
  message: 'This component ignores aria-* on a phone. Use the accessibility* prop.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(layer, allowedLayers) {
  const except = [layer, ...allowedLayers].map((name) => `./${name}`);
  return { target: `./src/${layer}`, from: './src', except };
}

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', '**/.expo'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './server'] },
            restrictLayer('app', ['screens']),
            restrictLayer('screens', ['ui', 'core']),
            restrictLayer('ui', ['core']),
            restrictLayer('platform', ['core']),
            restrictLayer('core', []),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        SET_IMMEDIATE,
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: UNSUPPORTED })),
      ],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: UNSUPPORTED })),
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER, IGNORED_ARIA_PROP],
    },
  },
  restrictImports(['src/**'], [ICON_BARREL, NODE_MODULES, DEVICE_MODULES]),
  restrictImports(['src/core/**'], [NODE_MODULES, DEVICE_MODULES, FRAMEWORK_MODULES]),
  restrictImports(['src/platform/**'], [NODE_MODULES]),
]);
