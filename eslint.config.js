import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.test.js'];
const size = (max) => ['error', { max, skipBlankLines: true, skipComments: true }];
const readonly = (...names) => Object.fromEntries(names.map((name) => [name, 'readonly']));
const banImports = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

/** An error that is caught without a name cannot have been reported. */
const SWALLOWED_ERRORS = [
  'CatchClause[param=null]',
  'CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  'MemberExpression[object.name="Promise"][property.name="allSettled"]',
].map((selector) => ({ selector, message: 'Hand the error to reportError, or throw it on.' }));

const APP_VIEWS = ['screens', 'components', 'navigation', 'hooks'];

/** The app's `folders` may not load any of the `banned` folders, whether by `import`, `import()` or `require`. */
function appLayer(folders, banned, morePatterns = []) {
  const message = `Imports run one way: ${APP_VIEWS.join(', ')} -> stores -> services.`;
  const path = `/^\\..*\\b(${banned.join('|')})\\b/`;
  const selector = `ImportExpression[source.value=${path}], CallExpression[callee.name="require"][arguments.0.value=${path}]`;
  const patterns = [{ group: ['node:*'] }, { regex: `^\\..*/(${banned.join('|')})/`, message }, ...morePatterns];
  return {
    files: folders.map((folder) => `frontend/src/${folder}/**/*.js`),
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', { selector, message }, ...SWALLOWED_ERRORS],
    },
  };
}

const TABLET_ITSELF = {
  group: ['**/stores/session.store'],
  importNames: ['act', 'currentSession', 'currentTablet'],
  message: 'Call a named action of a store, which returns an outcome.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': size(400),
      'max-lines-per-function': size(80),
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.js',
      '{backend,bench,e2e,scripts}/**/*.js',
      '**/tests/**/*.js',
      'frontend/{*.config,trimmingTransformer}.js',
      'frontend/plugins/*.js',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['{bench,e2e}/**/*.js', '**/*.web.js'], languageOptions: { globals: globals.browser } },

  // Core runs on every platform, so it gets no globals and no Node modules, and its imports run one way.
  { files: ['core/{sync,roster}/**/*.js'], rules: banImports('node:*', 'react*') },
  { files: ['core/{session,storage}/**/*.js'], rules: banImports('node:*', 'react*', '**/sync/*') },
  { files: ['core/rules/**/*.js'], rules: banImports('node:*', 'react*', '**/sync/*', '**/session/*') },

  {
    files: ['frontend/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      // What both Hermes and a browser have. Browser-only globals belong in `.web.js` files.
      globals: readonly(
        ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'requestAnimationFrame'],
        ...['fetch', 'AbortController', 'WebSocket', 'URL', 'process', 'require', '__DEV__'],
      ),
    },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  { files: ['frontend/src/**/*.js'], rules: banImports('node:*') },
  appLayer(APP_VIEWS, ['services'], [TABLET_ITSELF]),
  appLayer(['stores'], APP_VIEWS),
  appLayer(['services'], [...APP_VIEWS, 'stores']),
  appLayer(['reports', 'styles', 'text'], [...APP_VIEWS, 'stores', 'services']),
  // Browsers that cannot parse the app must parse this.
  {
    files: ['frontend/public/*.js'],
    languageOptions: { ecmaVersion: 5, sourceType: 'script', globals: globals.browser },
  },
  // Everything else logs through reportError, which takes the names out.
  { files: ['frontend/src/services/errorReports.js'], languageOptions: { globals: readonly('console') } },

  { files: ['frontend/tests/**/*.js', ...TESTS], languageOptions: { globals: globals.jest } },
  {
    files: TESTS,
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'max-lines-per-function': 'off',
    },
  },
];
