import { Command } from 'commander';
import { HostSchema } from '../model/remoteConfig';
import { parserFor } from './arguments';
import { printable } from './remote/refusals';
import { searchNearby } from './remote/search';

async function runFind({ listen }: { listen?: string }): Promise<void> {
  const nearby = await searchNearby(listen);
  if (nearby.length === 0) {
    throw new Error(
      'No robot answered. Switch on its UDP server or sharing in the Remote tab, and join the same network.',
    );
  }
  const nameWidth = Math.max(...nearby.map(({ robot }) => printable(robot).length));
  for (const { robot, host, port, servesUdp, shares } of nearby) {
    const services = [servesUdp && 'UDP', shares && 'sharing'].filter(Boolean).join(', ');
    console.log(
      `${printable(robot).padEnd(nameWidth)}  ${`${host}:${port}`.padEnd(21)}  ${services}`,
    );
  }
}

export default new Command('find')
  .option(
    '--listen <address>',
    'look only on the network of this address of this computer',
    parserFor(HostSchema),
  )
  .action(runFind);
