import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { filesIn, PAGES, proseOf } from './pages';

/** As GitHub makes them from headings. */
const anchorsOf = (page: string) =>
  [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );

const LINKS = PAGES.flatMap((page) =>
  [...proseOf(page).matchAll(/(?:\]\(|src=")(?!https?:)([^)"#]*)(?:#([^)"]+))?/g)].map(
    ([, path, anchor]) => ({ page, target: path ? join(dirname(page), path) : page, anchor }),
  ),
);

test('every link, anchor and picture in the docs is there', () => {
  const broken = LINKS.filter(
    ({ target, anchor }) => !existsSync(target) || (anchor && !anchorsOf(target).includes(anchor)),
  );
  expect(broken).toEqual([]);
});

test('another page leads to every page and picture', () => {
  const reached = LINKS.filter(({ page, target }) => page !== target).map(({ target }) => target);
  const all = [...PAGES, ...filesIn('docs/images')].filter((path) => path !== 'README.md');
  expect(all.filter((path) => !reached.includes(path))).toEqual([]);
});

test('every page that the code names is there', () => {
  const named = [
    'eslint.config.mjs',
    ...['.github', 'examples', 'scripts', 'src', 'test'].flatMap(filesIn),
  ]
    .filter((path) => /\.(tsx?|m?js|py|sh|yml)$/.test(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/\bdocs\/[\w/-]+\.md/g) ?? []);
  expect(named).toContain('docs/scripting.md');
  expect(named.filter((page) => !existsSync(page))).toEqual([]);
});
