import { readFileSync } from 'node:fs';
import { filesIn, PAGES, proseOf } from './pages';

const MANUAL = PAGES.filter((page) => !/readme|changelog|contributing|performance/i.test(page));

const sourceIn = (...folders: string[]) =>
  folders
    .flatMap(filesIn)
    .filter((path) => /(?<!\.test)\.(tsx?|kt)$/.test(path))
    .map((path) => readFileSync(path, 'utf8').replace(/\/\*[^]*?\*\/|^ *\/\/.*/gm, ''))
    .join('\n');

/** The screens work these out, so they stand nowhere in the source. */
const COMPOSED = [
  ...['Set minimum', 'Set maximum', 'Set home', 'Capture low', 'Capture high'],
  ...['Start show', 'End show', 'Relax all', 'Shows'],
];

test('every label that the manual prints in bold is in the app', () => {
  const source = sourceIn('src/screens', 'src/model', 'android/app/src/main/java');
  const isInApp = (label: string) =>
    COMPOSED.includes(label) || new RegExp(`['"\`>]${label.replace(/ \d$/, '')}\\b`).test(source);
  const labels = MANUAL.flatMap((page) =>
    [...proseOf(page).matchAll(/\*\*([^*]+)\*\*/g)]
      .map(([, bold]) => bold.replace(/\s+/g, ' '))
      // A sentence in bold is a warning.
      .filter((bold) => !/[.,]$/.test(bold))
      .flatMap((path) => path.split(' > ').map((label) => ({ page, label }))),
  );
  expect(labels.length).toBeGreaterThan(100);
  expect(labels.filter(({ label }) => !isInApp(label))).toEqual([]);
});

test('the command has every flag that the manual names', () => {
  const source = sourceIn('src/cli');
  const flags = MANUAL.flatMap((page) => proseOf(page).match(/(?<=`)--[a-z-]+(?=[ `])/g) ?? []);
  expect(flags).toContain('--serial');
  expect(flags.filter((flag) => flag !== '--help' && !source.includes(`'${flag}`))).toEqual([]);
});
