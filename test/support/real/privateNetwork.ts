import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { findProgram } from '../../../scripts/programs';
import { onCleanUp } from '../cleanUp';
import { describeUnless } from './programs';
import { startCli } from './runCli';

const IP = findProgram('ip') ?? 'ip';

const newName = () => `servo-terminal-${randomUUID()}`;
const ip = (words: string) => execFileSync(IP, words.split(' '));

/** Making a network namespace takes Linux and root. Without them these checks are skipped, in CI too. */
export function describeWithNamespaces(title: string, checks: () => void) {
  const name = newName();
  const canMake = spawnSync(IP, ['netns', 'add', name]).status === 0;
  const canEnter = canMake && spawnSync(IP, ['netns', 'exec', name, 'true']).status === 0;
  if (canMake) ip(`netns delete ${name}`);
  describeUnless(canEnter ? null : 'network namespaces cannot be made here', title, checks);
}

function createNamespace() {
  const name = newName();
  ip(`netns add ${name}`);
  onCleanUp(() => ip(`netns delete ${name}`));
  const within = [IP, 'netns', 'exec', name];
  return {
    name,
    within,
    ip: (words: string) => ip(`-n ${name} ${words}`),
    spawn(...words: string[]) {
      const child = spawn(IP, [...within.slice(1), ...words]);
      onCleanUp(() => child.kill('SIGKILL'));
      return child;
    },
  };
}

/** Computers at 10.9.0.1, 10.9.0.2 and so on, which are joined to each other and to nothing else. */
export async function createPrivateNetwork(hostCount: number) {
  const middle = createNamespace();
  const hosts = Array.from({ length: hostCount }, (_, index) => {
    const own = createNamespace();
    middle.ip(`link add name port${index} type veth peer name eth0 netns ${own.name}`);
    middle.ip(`link set port${index} up`);
    for (const link of ['lo', 'eth0']) own.ip(`link set ${link} up`);
    const host = {
      address: '',
      setAddress(address: string) {
        own.ip('address flush dev eth0');
        own.ip(`address add ${(host.address = address)}/24 dev eth0`);
      },
      startCli: (args: string[]) => startCli(args, { within: own.within }),
      /** A connection to one of its own loopback ports. */
      connect(port: number | string) {
        const { stdin, stdout } = own.spawn('nc', '-N', '127.0.0.1', String(port));
        return Duplex.from({ readable: stdout, writable: stdin });
      },
    };
    host.setAddress(`10.9.0.${index + 1}`);
    return host;
  });

  const hub = middle.spawn(
    'python3',
    `${__dirname}/hub.py`,
    ...hosts.map((_, index) => `port${index}`),
  );
  async function setLink({ loss = 0, leastMs = 0, mostMs = 0 }) {
    hub.stdin.write(`${loss} ${leastMs} ${mostMs}\n`);
    await once(hub.stdout, 'data');
  }
  await setLink({});
  return { hosts, setLink };
}
