import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const otherApps = {
  regex: '^@romp/(backend|mobile|web|e2e)|/(apps|packages)/|\\.\\./(backend|mobile|web)/src',
  message: 'Apps import @romp/shared, never each other.',
}
const wholeIconSet = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/NAME: the root adds 2.5 MB.',
}
const database = {
  regex: '^(drizzle-orm|pg$)|/db/',
  allowTypeImports: true,
  message: 'A route calls a service, never the database.',
}
const outerLayers = {
  regex: '^(\\.\\./)+(routes|middleware|cli|demo)/',
  allowTypeImports: true,
  message: 'A service does not know who calls it.',
}
const platform = {
  regex: '^(node:|react|expo)',
  message: 'The shared package runs on the server, on phones and in browsers.',
}
const forbidImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns: [otherApps, ...patterns] }],
})

const colourLiteral = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}){1,2}$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from the theme.',
}
const ownClock = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Time comes from ctx.clock.',
}

/** Node and browsers have these, so neither the types nor any test would object. */
const NOT_ON_HERMES = 'Hermes, the engine on phones, lacks this.'
const hermesLacks = [
  { property: 'toSorted', message: `${NOT_ON_HERMES} Sort a copy.` },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property, message: NOT_ON_HERMES })),
  ...['formatRange', 'formatToParts', 'throwIfAborted'].map((property) => ({
    property,
    message: 'Phones lack this, in whole or in part.',
  })),
]
const browserOnly = [
  'addEventListener',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'navigator',
  'sessionStorage',
  'window',
].map((name) => ({ name, message: 'Phones lack this. Use it in a .web twin.' }))

/** Parts of the web map, which only .web twins import. */
const WEB_MAP = ['apps/mobile/src/components/map/base/{leaflet-map,local-tiles}.ts']

const TESTS = ['**/*.test.{ts,tsx}']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'data', 'demo-data']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 350],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...forbidImports(),
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // A wrong `!` in a test fails that test.
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['packages/shared/src/**/*.ts'], ignores: TESTS, rules: forbidImports(platform) },
  { files: ['apps/backend/src/routes/**/*.ts'], rules: forbidImports(database) },
  {
    files: ['apps/backend/src/services/**/*.ts'],
    ignores: TESTS,
    rules: { ...forbidImports(outerLayers), 'no-restricted-syntax': ['error', ownClock] },
  },
  {
    files: ['apps/{mobile,web}/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbidImports(wholeIconSet),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/{mobile,web}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/theme/**', '**/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', colourLiteral] },
  },
  {
    files: ['{apps/mobile,packages/shared}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', ...WEB_MAP],
    rules: {
      'no-restricted-properties': ['error', ...hermesLacks],
      'no-restricted-globals': ['error', ...browserOnly],
    },
  },
  {
    // Metro and Jest load their configuration, mocks and images with `require`.
    files: ['apps/mobile/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
)
