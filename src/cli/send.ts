import { Command } from 'commander';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { ANY_BOARD } from '../model/commands/anyBoard';
import { parseCommand, quote, splitLines } from '../model/commands/parseCommand';
import { wholeNumber } from '../support/check';
import { MAX_DATAGRAM_BYTES } from '../ports/udp';
import { numberParserFor } from './arguments';
import { HOST_HELP, locate, portOption } from './remote/address';
import { trackDelivery, type Delivery } from './remote/delivery';
import { askToStop, isRefusal, openLink, type Link } from './remote/link';
import { printable } from './remote/refusals';

/** Few enough datagrams for the device's socket to hold, however fast the input comes. */
const MAX_UNCHECKED = 100;

function isStop(line: string): boolean {
  const command = parseCommand(line, ANY_BOARD);
  return command.ok && command.value.kind === 'stop';
}

async function sendAll(link: Link, delivery: Delivery, texts: string[]): Promise<void> {
  for await (const text of texts.length > 0 ? texts : createInterface(process.stdin)) {
    for (const line of splitLines(text)) {
      if (Buffer.byteLength(line) > MAX_DATAGRAM_BYTES) {
        throw new Error(`The line that starts ${quote(line)} is over ${MAX_DATAGRAM_BYTES} bytes.`);
      }
      if (isStop(line)) await askToStop(link);
      else {
        link.send(line);
        delivery.noteSent(line);
      }
      if (delivery.uncheckedCount() >= MAX_UNCHECKED) await delivery.check();
    }
  }
}

async function runSend(
  host: string,
  texts: string[],
  { port, wait }: { port: number; wait: number },
): Promise<void> {
  const address = await locate(host, port);
  const link = await openLink(address);
  const delivery = trackDelivery(await openLink(address));
  link.onMessage((text) => {
    console.log(printable(text));
    if (isRefusal(text)) process.exitCode = 1;
  });

  await Promise.race([sendAll(link, delivery, texts), delivery.broken]);
  const { lagMs } = await delivery.check();
  await sleep(lagMs + wait);
  delivery.throwOnLoss();
}

export default new Command('send')
  .argument('<host>', HOST_HELP)
  .argument('[lines...]', 'lines to send (default: standard input, as each line comes)')
  .addOption(portOption())
  .option(
    '--wait <ms>',
    "how long to wait for the board's replies after the last line",
    numberParserFor(wholeNumber('wait', { min: 0, max: 3_600_000 })),
    300,
  )
  .addHelpText(
    'after',
    `
Quote each line, since a shell takes # for a comment:
  servo-terminal send 192.168.1.20 '#1P1500T500' STATUS

It exits with 1 on an ERR, when nothing answers, or when a line did not reach the board.
It does not wait for a move to end: for a file of moves, use "play".`,
  )
  .action(runSend);
