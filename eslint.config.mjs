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

/** Imports point one way: each folder of src may reach `folders`, and none of `without`. */
const LAYERS = {
  ports: { folders: [], without: [...REACT, ...NODE] },
  core: { folders: ['ports'], without: [...REACT, ...NODE] },
  ui: { folders: [], without: NODE },
  screens: { folders: ['ui', 'core', 'ports'], without: NODE },
  'platforms/shared': { folders: ['ports'], without: [...REACT, ...NODE] },
  'platforms/virtual': { folders: ['ports', 'shared'], without: [...REACT, ...NODE] },
  'platforms/database': { folders: ['ports', 'shared'], without: [...REACT, ...NODE] },
  'platforms/android': { folders: ['ports', 'shared', 'virtual', 'database'], without: NODE },
  'platforms/node': { folders: ['ports', 'shared', 'virtual', 'database'], without: REACT },
  'platforms/web': { folders: ['ports', 'shared', 'virtual'], without: [...REACT, ...NODE] },
  entry: { folders: ['screens', 'ui', 'core', 'ports', 'platforms'], without: [] },
  cli: { folders: ['entry', 'core', 'ports', 'platforms'], without: REACT },
};
const FOLDERS = ['src', 'test', 'bench', ...Object.keys(LAYERS).flatMap((path) => path.split('/'))];

function direction([layer, { folders, without }]) {
  const allowed = [layer.split('/').at(-1), ...folders];
  const forbidden = FOLDERS.filter((folder) => !allowed.includes(folder));
  const message = 'See docs/architecture.md.';
  const patterns = [
    { regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`, message },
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
      ],
    },
  },
  Object.entries(LAYERS).map(direction),
  {
    files: ['src/core/**', 'src/platforms/virtual/**'],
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
