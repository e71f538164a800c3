const { readdirSync } = require('node:fs');

const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const noBareText = require('./scripts/lint/noBareText');

// Top to bottom. A layer imports from its own line and from those below it.
const LAYERS = [
  ['features'],
  ['providers', 'hooks'],
  ['actions'],
  ['formats'],
  ['repositories'],
  ['services'],
  ['db'],
  ['ui', 'i18n'],
  ['core'],
];
// Top to bottom as well. A feature folder imports only those after it.
const FEATURES = [
  'shell',
  'share',
  'settings',
  'detail',
  'editor',
  'recovery',
  'backup',
  'discover',
  'importing',
  'reports',
  'finding',
  'search',
  'assistant',
  'reminders',
  'lending',
  'places',
  'organize',
  'capture',
  'premium',
  'entry',
  'drafts',
  'items',
];
const WITHOUT_REACT = ['actions', 'formats', 'repositories', 'db', 'i18n', 'core'];
const SHIPPED = ['app/**', 'src/**', 'server/**'];
const NOT_SHIPPED = ['**/__tests__/**', 'src/testing/**'];

const EVERYWHERE = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon by its own path.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web.' },
];

const refusePackages = (files, packages) => ({
  files,
  ignores: NOT_SHIPPED,
  rules: { 'no-restricted-imports': ['error', ...packages] },
});

/** Closes to each folder the lines above its own. */
const zonesOf = (root, lines, message) =>
  lines.slice(1).map((line, index) => ({
    target: line.map((folder) => `${root}/${folder}`),
    from: lines.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
    message,
  }));

const ZONES = [
  ...zonesOf('src', LAYERS, 'Imports point down the layers.'),
  ...zonesOf(
    'src/features',
    FEATURES.map((folder) => [folder]),
    'Imports point down the list of feature folders.',
  ),
  { target: ['app', 'src'], from: 'src/testing', message: 'No release build may contain it.' },
  { target: 'server', from: 'src', except: ['./core'], message: 'The server shares only core.' },
];

for (const folder of readdirSync(`${__dirname}/src/features`)) {
  if (!FEATURES.includes(folder))
    throw new Error(`Give src/features/${folder} a place in FEATURES.`);
}

const missingFromHermes = (selector) => ({ selector, message: 'Hermes lacks this.' });
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

module.exports = [
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results', 'playwright-report'] },
  ...expo,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: './tsconfig.lint.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['*.js', '**/*.mjs', 'src/testing/jest/**'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
    // That rule is for code that Metro bundles.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  refusePackages(SHIPPED, EVERYWHERE),
  refusePackages(
    WITHOUT_REACT.map((layer) => `src/${layer}/**`),
    [...EVERYWHERE, { name: 'react' }],
  ),
  {
    files: SHIPPED,
    ignores: NOT_SHIPPED,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ZONES }] },
  },
  {
    files: ['**/*.tsx'],
    plugins: { phone: { rules: { 'no-bare-text': noBareText } } },
    rules: { 'phone/no-bare-text': 'error' },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: [...NOT_SHIPPED, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'document', 'window'],
      'no-restricted-syntax': [
        'error',
        missingFromHermes(
          'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|formatToParts)$/]',
        ),
        {
          selector: 'CallExpression[callee.name=/^use(LiveRead|LivePages|QueryRead)$/] > :function',
          message: 'A read is known by its identity: declare it outside the component.',
        },
        missingFromHermes('Literal[regex.flags=/v/]'),
        missingFromHermes(
          'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
        ),
        missingFromHermes(
          `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/]` +
            '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[object.callee.object.name!="Object"]',
        ),
      ],
    },
  },
];
