import { transformSync } from '@babel/core';
import { transform } from 'esbuild';

/** Rewrites the syntax that Hermes 0.12 lacks: classes, async arrows and a loop's own variables. */
export async function lower(code: string) {
  const older = await transform(code, {
    target: 'es2020',
    supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
  });
  return transformSync(older.code, {
    ...{ configFile: false, babelrc: false, sourceType: 'script', compact: false },
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  }).code;
}
