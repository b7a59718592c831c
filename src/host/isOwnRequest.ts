import type { IncomingMessage } from 'node:http';

/**
 * Any web page can make the browser call a loopback port. The Host header exposes another name
 * that points here; Origin and Sec-Fetch-Site expose another site's script, frame or link.
 */
export function isOwnRequest({ headers, socket }: IncomingMessage): boolean {
  const ownOrigins = ['127.0.0.1', 'localhost'].map(
    (name) => new URL(`http://${name}:${socket.localPort}`).origin,
  );
  const origin = `http://${headers.host}`;
  const needsOrigin = headers.upgrade !== undefined;
  return (
    ownOrigins.includes(origin) &&
    (headers.origin === undefined ? !needsOrigin : headers.origin === origin) &&
    ['none', 'same-origin', undefined].includes(headers['sec-fetch-site'])
  );
}
