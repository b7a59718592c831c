import type { Peer } from '../../ports/udp';

export interface Snippet {
  tool: string;
  text: string;
}

/** Shell lines that send one request, and print what comes back within a second. */
export function snippetsFor(request: string, { host, port }: Peer): Snippet[] {
  const python = [
    'from socket import *',
    'from select import select',
    's = socket(AF_INET, SOCK_DGRAM)',
    `s.sendto(b'${request}', ('${host}', ${port}))`,
    // Many boards say nothing, and a timeout would end in a traceback.
    'select([s], [], [], 1)[0] and print(s.recv(2048).decode())',
  ];
  return [
    { tool: 'nc', text: `echo '${request}' | nc -u -w1 ${host} ${port}` },
    { tool: 'Python', text: `python3 -c "${python.join('; ')}"` },
  ];
}
