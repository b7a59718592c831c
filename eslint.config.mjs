import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const LAYERS = ['ports', 'core', 'platforms', 'ui', 'screens', 'cli', 'entry'];
const REACT = ['react', 'react-*', '@react-*/*', 'jotai$', 'jotai/react'];
const TIMERS = ['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'];

/** Imports point one way: `layer` may reach only `allowed`, and none of `packages`. */
function direction(layer, allowed, packages = []) {
  const forbidden = LAYERS.filter((other) => other !== layer && !allowed.includes(other));
  const patterns = [
    { regex: `^(\\.\\./)+(${forbidden.join('|')})(/|$)`, message: 'See docs/architecture.md.' },
    ...packages.map((name) => ({
      regex: `^${name.replaceAll('*', '.*')}${name.endsWith('$') ? '' : '(/|$)'}`,
      message: `${layer} runs on every platform.`,
    })),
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
  direction('ports', [], [...REACT, 'node:*']),
  direction('core', ['ports'], [...REACT, 'node:*']),
  direction('platforms', ['ports']),
  direction('ui', [], ['node:*']),
  direction('screens', ['ui', 'core', 'ports'], ['node:*']),
  direction('cli', ['core', 'ports', 'platforms', 'entry'], REACT),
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
