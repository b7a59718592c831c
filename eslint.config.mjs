import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import { builtinModules, createRequire } from 'node:module';
import typescript from 'typescript-eslint';

const manifest = createRequire(import.meta.url)('./package.json');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const TIMERS = ['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'];

// Patterns for package names.
const REACT = ['@?react.*', 'jotai$', 'jotai/react'];
const NODE = ['node:.*', ...builtinModules, ...Object.keys(manifest.dependencies)];
const PLAIN = [...REACT, ...NODE];

/**
 * Imports point one way: each folder of src may reach `support` and `folders`, only types of
 * `typesFrom`, and no package of `without`.
 */
const LAYERS = {
  support: { folders: [], without: PLAIN },
  ports: { folders: [], without: PLAIN },
  model: { folders: ['ports'], without: PLAIN },
  formats: { folders: ['model'], without: PLAIN },
  engine: { folders: ['formats', 'model', 'ports'], without: PLAIN },
  api: { folders: ['engine', 'formats', 'model', 'ports'], without: PLAIN },
  client: { folders: [], typesFrom: ['api'], without: PLAIN },
  host: { folders: ['client', 'ports'], without: REACT },
  ui: { folders: [], without: NODE },
  screens: { folders: ['ui', 'model'], typesFrom: ['api', 'client', 'ports'], without: NODE },
  'platforms/shared': { folders: ['ports'], without: PLAIN },
  'platforms/virtual': { folders: ['ports', 'shared'], without: PLAIN },
  'platforms/database': { folders: ['ports', 'shared'], without: PLAIN },
  'platforms/android': { folders: ['ports', 'shared', 'virtual', 'database'], without: NODE },
  'platforms/node': { folders: ['ports', 'shared', 'virtual', 'database'], without: REACT },
  'platforms/web': { folders: ['ports'], without: PLAIN },
  entry: {
    folders: ['screens', 'ui', 'client', 'api', 'engine', 'ports', 'platforms'],
    without: [],
  },
  cli: {
    folders: ['host', 'client', 'api', 'engine', 'formats', 'model', 'ports', 'platforms'],
    without: REACT,
  },
};
const FOLDERS = ['src', 'test', 'bench', ...Object.keys(LAYERS).flatMap((path) => path.split('/'))];

function direction([layer, { folders, typesFrom = [], without }]) {
  const allowed = [layer.split('/').at(-1), 'support', ...folders, ...typesFrom];
  const forbidden = FOLDERS.filter((folder) => !allowed.includes(folder));
  const message = 'See docs/contributing/architecture.md.';
  const patterns = [
    { regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`, message },
    ...typesFrom.map((name) => ({
      regex: `^(\\.\\./)+${name}(/|$)`,
      allowTypeImports: true,
      message,
    })),
    ...without.map((name) => ({ regex: `^${name}(/|$)`, message })),
  ];
  return {
    files: [`src/${layer}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['dist', 'build', 'android/**/build'] },
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // A platform's twin takes the same arguments, needed or not.
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[importKind="value"][source.value="lucide-react-native"]',
          message: 'Metro would bundle every icon. Import lucide-react-native/icons/NAME.',
        },
        {
          selector: 'ImportSpecifier[imported.name="useEffectEvent"]',
          message: 'Under memo(), React 19.2 keeps its first function for ever. Use useLatest.',
        },
      ],
    },
  },
  // A factory's type is inferred from the object that it returns, so each member is declared once.
  {
    files: ['src/{api,engine,cli/remote,cli/connect}/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  Object.entries(LAYERS).map(direction),
  {
    files: ['src/{engine,api,model,formats}/**', 'src/platforms/virtual/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...TIMERS, 'performance'].map((name) => ({ name, message: 'Use the Clock port.' })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use the Clock port.' },
      ],
    },
  },
);
