const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const typeScriptFiles = ['**/*.{ts,tsx}'];
// tsconfig.json excludes these files, so they are linted without type information.
const testFiles = ['**/__tests__/**', 'test/**'];

const barrelImports = [
  {
    regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/inter)$',
    allowTypeImports: true,
    message: 'Import a subpath: Metro bundles every export of a barrel.',
  },
];
const appImports = [
  ...barrelImports,
  { regex: '^(\\.\\./|\\./)+(dev|test|e2e|bench)/', message: 'The app must not import development code.' },
  {
    regex: '^react-native$',
    importNames: ['Alert'],
    message: "Use the app's own dialog: Alert has no theme and does nothing in the preview.",
  },
];
const expoAdapterImports = {
  regex: '(^|/)platform/expo(/|$)',
  message: 'Only index.ts imports the Expo implementations; use the platform interfaces.',
};
const frameworkImports = {
  regex: '^(@?react|@?expo|zustand|@tanstack/)',
  message: 'This layer must run without React and Expo.',
};

function forbidLayers(layerNames, { allowTypeImports }) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})(/|$)`,
    allowTypeImports,
    message: 'Imports point one way: screen → hook → service or repository → database.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(layerName, patterns) {
  return restrictImports([`src/${layerName}/**`], [...appImports, expoAdapterImports, ...patterns]);
}

const viewLayers = ['screens', 'components', 'navigation', 'hooks', 'store'];

const missingInHermes = 'Hermes lacks this API.';
const hermesProperties = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts'].map((property) => ({ property })),
  ...['fromBase64', 'fromHex'].map((property) => ({ object: 'Uint8Array', property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: missingInHermes }));
const slowInHermes = { property: 'localeCompare', message: 'Use src/domain/text/compareText.ts.' };

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'playwright-report/']),
  expoConfig,
  {
    // The compiler checks module exports, and these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  { files: typeScriptFiles, extends: [typescriptEslint.configs.recommended] },
  {
    files: typeScriptFiles,
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Jest's module mocks are loaded with require().
    files: testFiles,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  restrictImports(['dev/**'], barrelImports),
  restrictImports(['index.ts'], appImports),
  restrictImports(['src/**'], [...appImports, expoAdapterImports]),
  restrictLayerImports('screens', [forbidLayers(['services', 'data'], { allowTypeImports: true })]),
  restrictLayerImports('components', [
    forbidLayers(['screens', 'services', 'data'], { allowTypeImports: true }),
  ]),
  restrictLayerImports('hooks', [
    forbidLayers(['screens', 'components', 'data/db'], { allowTypeImports: true }),
  ]),
  restrictLayerImports('services', [frameworkImports, forbidLayers(viewLayers, { allowTypeImports: false })]),
  restrictLayerImports('data', [
    frameworkImports,
    forbidLayers([...viewLayers, 'services'], { allowTypeImports: false }),
  ]),
  restrictLayerImports('platform', [
    forbidLayers([...viewLayers, 'services', 'data'], { allowTypeImports: false }),
  ]),
  restrictLayerImports('domain', [
    frameworkImports,
    forbidLayers([...viewLayers, 'services', 'data', 'theme'], { allowTypeImports: false }),
    forbidLayers(['platform', 'i18n'], { allowTypeImports: true }),
  ]),

  {
    files: ['index.ts', 'src/**'],
    ignores: testFiles,
    rules: { 'no-restricted-properties': ['error', ...hermesProperties, slowInHermes] },
  },
  {
    files: ['src/domain/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Domain rules take the current time as a parameter.',
        },
      ],
    },
  },
]);
