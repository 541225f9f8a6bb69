import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'apps/e2e/**'];

/** Forbids imports, named by a regular expression, in some files. */
function layer(files, regex, message, { allowTypeImports = false } = {}) {
  const patterns = [{ regex, message, allowTypeImports }];
  return {
    files,
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['dist', 'data', 'data-demo', '**/.expo', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['apps/*/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { console: false, process: false, module: false, require: false } },
  },
  { files: ['apps/mobile/**'], extends: [reactHooks.configs.flat.recommended] },

  layer(
    ['packages/core/**'],
    '^(@pet-friends/|@/|node:)',
    'core runs on both sides and imports no other workspace.',
  ),
  layer(
    ['packages/contracts/**'],
    '^(@pet-friends/(?!core/)|@/|node:)',
    'contracts import only core.',
  ),
  layer(
    ['apps/api/src/{routes,realtime}/**'],
    '(^@|\\.\\.)/db/|^kysely',
    'Routes and events call a service; only services run SQL.',
  ),
  layer(
    ['apps/api/src/{services,import}/**'],
    '^(@?fastify|@?socket\\.io)|(^@|\\.\\.)/(http|realtime|routes|search/index)/',
    'Services know nothing of HTTP or sockets, and reach the index through search/venue-index.',
  ),
  layer(
    ['apps/api/src/search/**'],
    '^(@?fastify|@?socket\\.io|kysely|@/)|\\.\\./(services|db|import|http|realtime|routes)/',
    'search imports no other part of the server: services hand it venues and ask it questions.',
  ),
  layer(
    ['apps/api/src/db/migrations/**'],
    '^(?!kysely$|node:|\\./)',
    'A migration must do the same for ever, so it calls no live code.',
  ),
  layer(
    ['apps/mobile/{screens,components}/**'],
    '(^@|\\.\\.)/lib/api/',
    'Screens and components reach the server through hooks.',
  ),
  layer(
    ['apps/mobile/lib/**'],
    '(^@|\\.\\.)/navigation/|^@react-navigation/',
    'lib never navigates: report what happened, and let a hook decide.',
  ),

  {
    files: ['apps/api/src/**'],
    ignores: [
      'apps/api/src/services/auth/credentials.ts',
      'apps/api/src/db/migrations/**',
      ...TESTS,
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/(^|[\\s.,"(])credentials\\b/i], TemplateElement[value.raw=/(^|[\\s.,"(])credentials\\b/i]',
          message: 'Only services/auth/credentials.ts touches the credentials table.',
        },
        {
          selector:
            'ImportSpecifier[imported.name="addressData"], ImportDeclaration[source.value=/\\Wcredentials$/] > ImportNamespaceSpecifier',
          message: "An address leaves the credentials table only for its member's own export.",
        },
      ],
    },
  },
);
