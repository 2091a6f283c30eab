import { readdirSync } from 'node:fs'
import expo from 'eslint-config-expo/flat.js'
import prettier from 'eslint-config-prettier'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'
import { TRANSLATION_NAMES, ZOD_NAMES } from './apps/mobile/build/libraries.js'

const APP = 'apps/mobile/src'
const SERVER = 'apps/server/src'
const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

const foldersIn = (path) =>
  readdirSync(new URL(path, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: patterns.map(([regex, message, more]) => ({ regex, message, ...more })) }],
  },
})

const BY_INDEX = 'Use another feature through its index.ts.'
const NO_PARENTS = ['^\\.\\./', 'Import from another folder by its alias.']
const APP_RULES = [
  NO_PARENTS,
  ['^(date-fns|@expo/vector-icons)$', 'Import the one module: Metro bundles all that is imported.'],
  ['^react-i18next$', 'List it in build/libraries.js first.', { allowImportNames: TRANSLATION_NAMES }],
]

/** Imports point one way: app, then features, then the shared folders, then core. A feature uses another through its index.ts. */
const boundaries = [
  forbid([`${APP}/**`], ...APP_RULES, ['^@/(app|features)/', 'Shared code cannot import a feature.']),
  forbid([`${APP}/app/**`], ...APP_RULES, ['^@/features/[^/]+/(?!\\w+Screen$|wording$)', BY_INDEX]),
  ...foldersIn(`${APP}/features`).map((name) =>
    forbid(
      [`${APP}/features/${name}/**`],
      ...APP_RULES,
      ['^@/app/', 'A feature cannot import the app.'],
      [`^@/features/(?!${name}/)[^/]+/`, BY_INDEX]
    )
  ),
  forbid([`${SERVER}/**`], NO_PARENTS, ['^#server/features/', BY_INDEX]),
  forbid([`${SERVER}/{db,http,plumbing}/**`], NO_PARENTS, [
    '^#(server/features|features/(?!players$))',
    'Plumbing knows of players and no other feature.',
  ]),
  ...foldersIn(`${SERVER}/features`).map((name) =>
    forbid([`${SERVER}/features/${name}/**`], NO_PARENTS, [`^#server/features/(?!${name}/)`, BY_INDEX])
  ),
  forbid(['packages/core/src/**'], ['^(node:|react|@/|#)', 'Core is pure TypeScript, for the server and the app alike.']),
]

const PALETTE =
  'slate|gray|zinc|neutral|stone|red|orange|amber|yellow|lime|green|emerald|teal|cyan|sky|blue|indigo|violet|purple|fuchsia|pink|rose'
const RAW_COLOR = `/#[0-9a-f]{3,8}\\b|\\b(rgba?|hsla?|oklch)\\(|-(${PALETTE})-\\d{2,3}\\b|\\b(bg|text|border|outline|shadow)-(white|black)\\b/i`
const TOKENS_ONLY = {
  selector: `Literal[value=${RAW_COLOR}], TemplateElement[value.raw=${RAW_COLOR}]`,
  message: 'Take colours from the tokens in styles/.',
}
const KIT_PRESSABLE = {
  selector: 'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Pressable|Button|Touchable.*)$/]',
  message: "Use the kit's Pressable, which guards against a stray second tap.",
}
const refuse = (files, ...rules) => ({ files, ignores: TESTS, rules: { 'no-restricted-syntax': ['error', ...rules] } })

const kitRules = [
  // React Compiler silently skips a component that breaks one of these.
  {
    files: [`${APP}/**`],
    ignores: TESTS,
    rules: { 'react-hooks/todo': 'error', 'react-hooks/hooks': 'error', 'react-hooks/invariant': 'error' },
  },
  refuse([`${APP}/**`], TOKENS_ONLY, KIT_PRESSABLE),
  refuse([`${APP}/components/Pressable.tsx`], TOKENS_ONLY),
  // The tints of item pictures and players' banners are data.
  refuse([`${APP}/features/items/{art/**/*.ts,components/ItemTile.tsx}`, `${APP}/**/BannerField.tsx`], KIT_PRESSABLE),
]

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.expo',
    '.data',
    'apps/mobile/{android,ios}',
    'test-results',
    'playwright-report',
  ]),
  { files: ['apps/mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx,js}'], extends: [typescript.configs.eslintRecommended] },
  { files: ['**/*.{ts,tsx}'], ignores: ['apps/mobile/**'], extends: [typescript.configs.recommended] },
  { rules: { eqeqeq: 'error', 'prefer-const': 'error', 'no-var': 'error', 'no-unused-vars': 'error', 'no-debugger': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'no-unused-vars': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'interface'],
    },
  },
  {
    files: ['apps/mobile/**'],
    // tsc resolves imports, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off'])
    ),
  },
  { files: ['apps/mobile/{*.js,build/*.js}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: [`${APP}/**/*.tsx`], ignores: TESTS, rules: { 'react/jsx-no-literals': 'error' } },
  {
    // Screens are required when first opened, and fonts are assets.
    files: [`${APP}/app/routes.ts`, `${APP}/styles/fonts.ts`, ...TESTS],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${APP}/**`, 'packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'z',
          allowProperties: ZOD_NAMES,
          message: 'Add it to apps/mobile/build/libraries.js, or the app will lack it.',
        },
        { property: 'toSorted', message: 'Hermes lacks it, so it would crash on a phone alone.' },
      ],
    },
  },
  boundaries,
  kitRules,
  prettier
)
