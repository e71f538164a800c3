const { readdirSync } = require('node:fs');

const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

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
const TESTS = ['**/__tests__/**', 'e2e/**'];

const EVERYWHERE = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import each icon by its own path.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'It does nothing on the web.' },
];

function imports(files, forbiddenFolders, packages = [], patterns = []) {
  const folders = [...forbiddenFolders, 'testing'].join('|');
  const upwards = { regex: `^@/(${folders})(/|$)`, message: 'Imports point down the layers.' };
  return {
    files,
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...EVERYWHERE, ...packages], patterns: [upwards, ...patterns] },
      ],
    },
  };
}

function featureImports(folder) {
  if (!FEATURES.includes(folder))
    throw new Error(`Give src/features/${folder} a place in FEATURES.`);
  const above = FEATURES.slice(0, FEATURES.indexOf(folder)).map((name) => ({
    regex: `^(@/features/|(\\.\\./)+)${name}/`,
    message: 'Imports point down the list of feature folders.',
  }));
  return imports([`src/features/${folder}/**`], [], [], above);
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
  ...LAYERS.flatMap((line, index) =>
    line.map((layer) =>
      imports(
        [`src/${layer}/**`],
        LAYERS.slice(0, index).flat(),
        WITHOUT_REACT.includes(layer) ? [{ name: 'react' }] : [],
      ),
    ),
  ),
  ...readdirSync(`${__dirname}/src/features`).map(featureImports),
  imports(['app/**'], []),
  imports(['server/**'], LAYERS.slice(0, -1).flat()),
  {
    files: ['app/**', 'src/**'],
    ignores: [...TESTS, '**/*.web.*', 'src/testing/**'],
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
