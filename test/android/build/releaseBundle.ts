import { cached, hashFiles } from './cache';
import { filesIn, runNode } from './project';

const SETTINGS = [
  'index.js',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

const sources = () =>
  filesIn('src', /(?<!\.test)\.(tsx?|json)$/).filter(
    (path) => !/^src\/(cli|platforms\/(node|web))\//.test(path),
  );

/** The folder of `index.js` and `index.map`, made with the options that Gradle uses for a release. */
export const releaseBundle = () =>
  cached(
    'bundle',
    hashFiles([...sources(), ...filesIn('patches', /\.patch$/), ...SETTINGS, __filename]),
    (folder) =>
      runNode(
        'react-native/cli.js',
        ...['bundle', '--platform', 'android', '--dev', 'false', '--minify', 'false'],
        ...['--entry-file', 'index.js', '--bundle-output', `${folder}/index.js`],
        ...['--sourcemap-output', `${folder}/index.map`],
      ),
  );
