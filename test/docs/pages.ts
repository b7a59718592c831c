import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const filesIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

export const PAGES = [...readdirSync('.'), ...filesIn('docs')].filter((path) =>
  path.endsWith('.md'),
);

export const proseOf = (page: string) =>
  readFileSync(page, 'utf8').replace(/^ *```[^]*?^ *```/gm, '');
