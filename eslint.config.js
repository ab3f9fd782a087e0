import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import importX from 'eslint-plugin-import-x'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import reactNative from 'eslint-plugin-react-native'
import globals from 'globals'

const TESTS = ['**/*.test.{js,jsx}', 'test/**']
const ON_PHONES = [
  'src/**',
  'rules/**',
  'platform/phone/**',
  'platform/*.js',
  'index.js',
  'dev/phone/**'
]
const IN_BROWSERS = ['web/**', 'platform/browser/**', 'dev/browser/**']

// What Hermes, browsers and Node all have.
const portableGlobals = Object.fromEntries(
  `AbortController URL URLSearchParams cancelAnimationFrame clearInterval clearTimeout console fetch
   performance queueMicrotask requestAnimationFrame setInterval setTimeout`
    .split(/\s+/)
    .map(name => [name, 'readonly'])
)

const notOnHermes = 'Hermes lacks this, so it would fail on phones.'
const missingOnHermes = [
  ...[
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
    'supportedValuesOf'
  ].map(property => ({ object: 'Intl', property })),
  ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
  ...['timeout', 'any'].map(property => ({ object: 'AbortSignal', property })),
  { object: 'Array', property: 'fromAsync' },
  ...['toSorted', 'isWellFormed', 'toWellFormed'].map(property => ({ property }))
].map(entry => ({ ...entry, message: notOnHermes }))

const phoneSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: notOnHermes },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
    message: 'Hermes has no iterator helpers: spread into an array first.'
  },
  {
    selector:
      'Property[key.name=/^(wordBreak|wordWrap|overflowWrap|overflowX|overflowY|whiteSpace|textOverflow|backgroundImage|backdropFilter|visibility|gridTemplateColumns|scrollbarWidth|overscrollBehavior)$/]',
    message: 'This style works only in a browser.'
  },
  {
    selector:
      'Property[key.name=/^(position|display)$/] > Literal[value=/^(fixed|sticky|grid|block|inline.*)$/]',
    message: 'This style works only in a browser.'
  },
  {
    selector: 'Property > Literal[value=/^[0-9.]+(px|r?em|d?v[hw])$/]',
    message: 'Phones take plain numbers or percentages.'
  }
]

const barred = (target, from, message) => ({ target, from, message })
const importZones = [
  barred('./src', './server', 'The app and the server never import each other.'),
  barred('./server', ['./src', './platform'], 'The app and the server never import each other.'),
  barred('./rules', ['./src', './server', './platform'], 'Rules depend on nothing of ours.'),
  barred('./src', './platform', 'Entry points hand platform parts in.'),
  barred('./server/src', './server/delivery', 'Entry points hand delivery in.'),
  barred(
    ['./src/store', './src/services', './src/tools'],
    ['./src/screens', './src/ui', './src/navigation'],
    'Imports run from screens to store to services.'
  ),
  barred('./src/services', './src/store', 'Imports run from screens to store to services.'),
  barred(
    ['./src', './server', './rules', './platform', './web', './index.js'],
    ['./dev', './test', './bench'],
    'A release works with dev/, test/ and bench/ deleted.'
  )
]

export default defineConfig([
  globalIgnores(['android/', 'ios/', '**/dist/', 'test-results/', 'vendor/']),
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import-x/extensions': ['.js', '.jsx'], 'import-x/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error'
    }
  },
  {
    files: ['**/*.{js,jsx}'],
    ignores: TESTS,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: importZones }] }
  },
  {
    // A production install has only what these two packages declare.
    files: ['{server,rules}/**/*.js'],
    ignores: TESTS,
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] }
  },
  {
    files: ['**/*.jsx', 'src/**/*.js', 'platform/**/*.js'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react/no-danger': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-raw-text': ['error', { skip: ['Button', 'Chip', 'Badge', 'SectionTitle'] }]
    }
  },
  { ignores: [...ON_PHONES, ...IN_BROWSERS], languageOptions: { globals: globals.node } },
  {
    files: ON_PHONES,
    ignores: TESTS,
    languageOptions: { globals: portableGlobals },
    rules: {
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': ['error', ...phoneSyntax]
    }
  },
  {
    files: [...IN_BROWSERS, 'test/browser/**', 'bench/**'],
    languageOptions: { globals: globals.browser }
  },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['{src,platform}/**/*.test.{js,jsx}', 'test/app/**'],
    languageOptions: { globals: globals.jest }
  }
])
