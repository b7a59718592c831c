import type { Peer } from '../../ports/udp';

export interface Example {
  label: string;
  request: string;
  note: string;
  lastsMs?: number;
}

export interface Snippet {
  tool: string;
  text: string;
}

/** Shell lines that send one request, and print what comes back. Some boards answer as a move ends. */
export function snippetsFor({ request, lastsMs = 0 }: Example, { host, port }: Peer): Snippet[] {
  const waitS = Math.ceil(lastsMs / 1000) + 1;
  const python = [
    'from socket import *',
    'from select import select',
    's = socket(AF_INET, SOCK_DGRAM)',
    `s.sendto(b'${request}', ('${host}', ${port}))`,
    // Many boards say nothing, and a timeout would end in a traceback.
    `select([s], [], [], ${waitS})[0] and print(s.recv(2048).decode())`,
  ];
  return [
    { tool: 'nc', text: `echo '${request}' | nc -u -w${waitS} ${host} ${port}` },
    { tool: 'Python', text: `python3 -c "${python.join('; ')}"` },
  ];
}
