import { fileURLToPath } from 'node:url';
import type { Served } from '../host/serveHttp';
import { startHost, type Host, type Page } from '../host/startHost';
import { PAGE_FOLDER } from './builtFiles';

export interface PageOptions {
  httpPort?: number;
  open: boolean;
}

export const USUAL_HTTP_PORT = 6600;

export async function servePage(
  { httpPort }: PageOptions,
  readRecording: Served['readRecording'],
  onPage: (page: Page) => void,
): Promise<Host> {
  const start = (port: number) =>
    startHost(port, { pageFolder: fileURLToPath(PAGE_FOLDER), readRecording }, onPage);
  try {
    return await start(httpPort ?? USUAL_HTTP_PORT);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    if (httpPort === undefined) return start(0);
    throw new Error(`HTTP port ${httpPort} is in use. Pass --http-port 0 to pick a free one.`, {
      cause: error,
    });
  }
}

export async function announce({ url }: Host, options: PageOptions): Promise<void> {
  console.log(url);
  console.error('Open that address in a browser on this computer. Ctrl-C stops the app.');
  // The address is on the screen, so a computer with no browser to start loses nothing.
  if (options.open) await import('open').then(({ default: open }) => open(url)).catch(() => {});
}
