const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/',
  message: 'src/ must work with dev/, test/, e2e/ and bench/ deleted.',
};
const ADAPTER_IMPORTS = {
  regex: '^\\..*/(ios|Ios|Native)[A-Z]\\w*$',
  message: 'Only entry points import adapters. Use the Services object.',
};
const UI_LIBRARY_IMPORTS = {
  regex: '^(react|react-redux|react-native.*|@react-nav.*|@react-native.*)$',
  message: 'This layer must not depend on React or React Native.',
};
const STATE_LIBRARY_IMPORTS = {
  regex: '^(react-redux|@react-navigation/.*)$',
  message: 'Containers own state and navigation. Take props instead.',
};
const UI_LAYERS = [
  'components',
  'containers',
  'contexts',
  'hooks',
  'navigation',
  'screens',
];

/** Returns the config that stops src/`layer` from importing `forbiddenLayers`. */
function restrictLayer(layer, forbiddenLayers, extraPatterns = []) {
  const layerImports = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
    message: `${layer}/ must not import ${forbiddenLayers.join(', ')}.`,
  };
  const patterns = [TOOLING_IMPORTS, layerImports, ...extraPatterns];
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const HERMES_INTL_SYNTAX = [
  "MemberExpression[property.name='formatToParts']",
  "MemberExpression[object.name='Intl'][property.name=/^(DisplayNames|PluralRules|RelativeTimeFormat|ListFormat|Segmenter)$/]",
  'Property[key.name=/^(notation|signDisplay)$/]',
  "Literal[value='narrowSymbol']",
].map(selector => ({
  selector,
  message: 'Hermes on iOS lacks or ignores this Intl feature.',
}));

const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Take colours from the theme in src/styles.',
};

module.exports = [
  {ignores: ['build/', 'coverage/', 'ios/', 'vendor/']},
  // The project has no Flow code, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': [
        'error',
        {patterns: [TOOLING_IMPORTS, ADAPTER_IMPORTS]},
      ],
      'no-restricted-syntax': [
        'error',
        ...HERMES_INTL_SYNTAX,
        COLOR_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['src/styles/**', 'src/data/**'],
    rules: {'no-restricted-syntax': ['error', ...HERMES_INTL_SYNTAX]},
  },
  restrictLayer(
    'domain',
    [...UI_LAYERS, 'database', 'services', 'store', 'styles'],
    [UI_LIBRARY_IMPORTS],
  ),
  restrictLayer(
    'database',
    [...UI_LAYERS, 'services', 'store'],
    [UI_LIBRARY_IMPORTS],
  ),
  restrictLayer('services', [...UI_LAYERS, 'store'], [ADAPTER_IMPORTS]),
  {
    ...restrictLayer('services', [...UI_LAYERS, 'store']),
    files: ['src/services/**/{ios,Ios,iCloud}*'],
  },
  restrictLayer('store', UI_LAYERS, [ADAPTER_IMPORTS]),
  restrictLayer(
    'components',
    ['containers', 'database', 'navigation', 'screens', 'store'],
    [ADAPTER_IMPORTS, STATE_LIBRARY_IMPORTS],
  ),
  restrictLayer(
    'screens',
    ['containers', 'database', 'navigation', 'store'],
    [ADAPTER_IMPORTS, STATE_LIBRARY_IMPORTS],
  ),
  ...['hooks', 'contexts'].map(layer =>
    restrictLayer(
      layer,
      [
        'components',
        'containers',
        'database',
        'navigation',
        'screens',
        'store',
      ],
      [ADAPTER_IMPORTS, STATE_LIBRARY_IMPORTS],
    ),
  ),
  restrictLayer('containers', ['database'], [ADAPTER_IMPORTS]),
];
