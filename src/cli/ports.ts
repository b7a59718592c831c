import { Command } from 'commander';
import { access, constants } from 'node:fs/promises';
import {
  connectsByItself,
  listSystemPorts,
  type FoundPort,
} from '../platforms/node/serial/findPorts';
import { permissionAdvice } from '../platforms/node/serial/openPort';
import { usbNameOf } from '../ports/usbIds';
import { messageOf } from '../support/result';

const hex = (id: number | null): string => id?.toString(16).padStart(4, '0') ?? '----';

const isForbidden = ({ path }: FoundPort): Promise<boolean> =>
  access(path, constants.R_OK | constants.W_OK).then(
    () => false,
    (error: NodeJS.ErrnoException) => error.code === 'EACCES',
  );

function describe(port: FoundPort, pathWidth: number): string {
  const maker = usbNameOf(port) ?? port.manufacturer ?? '';
  const name = connectsByItself(port) ? `${maker}, connects by itself` : maker;
  return `${port.path.padEnd(pathWidth)}  ${hex(port.vendorId)}:${hex(port.productId)}  ${name}`;
}

export async function printPorts({ all }: { all?: boolean }): Promise<void> {
  const found = await listSystemPorts().catch((error: unknown) => {
    throw new Error(`Cannot list ports (${messageOf(error)}). Name yours with --serial.`);
  });
  const ports = found.filter(({ vendorId }) => all || vendorId !== null);
  const pathWidth = Math.max(...ports.map(({ path }) => path.length));
  for (const port of ports) console.log(describe(port, pathWidth).trimEnd());
  for (const port of ports) if (await isForbidden(port)) console.error(permissionAdvice(port.path));
  if (ports.length > 0) return;
  console.error(
    `No ${all ? '' : 'USB '}serial port was found. Check the cable: some carry only power.`,
  );
  if (found.length > 0) console.error('Add --all to list the ports that are built in.');
}

export default new Command('ports')
  .option('--all', 'also list ports that are not USB')
  .action(printPorts);
