import type { RequestListener, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import sirv from 'sirv';
import { RECORDINGS_PATH } from '../client/protocol';
import { isOwnRequest } from './isOwnRequest';

export interface Served {
  pageFolder: string;
  /** The piece that starts there. An empty one is the last. */
  readRecording(name: string, offset: number): Promise<Uint8Array>;
}

const HEADERS = new Map([
  ['Content-Security-Policy', "frame-ancestors 'none'"],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

function refuse(response: ServerResponse, status: number, message: string): void {
  if (response.headersSent) response.destroy();
  else response.writeHead(status, { 'Content-Type': 'text/plain' }).end(`${message}\n`);
}

/** Serves the built page, and recordings as downloads. */
export function serveHttp({ pageFolder, readRecording }: Served): RequestListener {
  const servePage = sirv(pageFolder, { etag: true });

  async function download(encodedName: string, response: ServerResponse): Promise<void> {
    const name = decodeURIComponent(encodedName);
    let piece = await readRecording(name, 0);
    async function* pieces(): AsyncGenerator<Uint8Array> {
      for (
        let offset = 0;
        piece.length > 0;
        piece = await readRecording(name, (offset += piece.length))
      )
        yield piece;
    }
    response.setHeader('Content-Type', 'application/octet-stream');
    response.setHeader('Content-Disposition', 'attachment');
    await pipeline(pieces, response);
  }

  return (request, response) => {
    response.setHeaders(HEADERS);
    response.setHeader('Cache-Control', 'no-cache');
    if (!isOwnRequest(request)) {
      refuse(response, 403, 'Type or paste the address that servo-terminal printed.');
    } else if (request.url?.startsWith(RECORDINGS_PATH)) {
      download(request.url.slice(RECORDINGS_PATH.length), response).catch(() =>
        refuse(response, 404, 'No such recording.'),
      );
    } else {
      servePage(request, response);
    }
  };
}
